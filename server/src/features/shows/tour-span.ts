import { invalid, notFound } from '@crew/core/refusal';
import { nounOfDay } from '@crew/core/shows/names';
import { formatDay } from '@crew/core/time/dates';
import type { Tour } from '@crew/core/tours/schemas';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { publishToOrganisation } from '../../realtime/publish';
import { lockedIn } from '../../store/dialect';
import type { Db, Tx } from '../../store/store';

// A tour's dates cover all its days, unless they are cancelled.

/** Locks one of the organisation's tours and widens it to cover these dates, or refuses with 404. */
export async function fitTourAround(tx: Tx, actor: Actor, id: string, dates: string[]): Promise<void> {
  const before = await tx.db
    .selectFrom('tours')
    .select(['startDate', 'endDate'])
    .where((eb) => eb.and({ id, orgId: actor.orgId }))
    .$call(lockedIn(tx))
    .executeTakeFirstOrThrow(() => notFound('tour'));
  const inOrder = [before.startDate, before.endDate, ...dates].sort();
  const [startDate, endDate] = [inOrder[0], inOrder.at(-1)];
  if (startDate === before.startDate && endDate === before.endDate) return;
  await tx.db.updateTable('tours').set({ startDate, endDate }).where('id', '=', id).execute();
  publishToOrganisation(tx, actor, ['tours', 'shows']);
}

export async function refuseDatesLeftOut(db: Db, { id, startDate, endDate }: Tour): Promise<void> {
  const isLeftOut = sql<SqlBool>`"tourId" = ${id} and date not between ${startDate} and ${endDate}`;
  const day = await db
    .selectFrom('shows')
    .select(['date', 'kind'])
    .where(isLeftOut)
    .where('status', '!=', 'cancelled')
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  if (!day) return;
  throw invalid(
    `Those dates leave out the ${nounOfDay(day)} on ${formatDay(day.date)}. Include it, or take it off the tour first`,
  );
}
