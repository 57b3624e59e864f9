import { invalid, notFound } from '@crew/core/refusal';
import { formatDay } from '@crew/core/time/dates';
import { TOUR_DAY_NAMES, type Tour } from '@crew/core/tours/schemas';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../access/actor';
import { publishToOrganisation } from '../../realtime/publish';
import { lockedIn } from '../../store/dialect';
import type { Db, Tx } from '../../store/store';

// A tour's dates cover its travel days, its days off and its shows, unless they are cancelled.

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
  const shows = db.selectFrom('shows').select('date').where(isLeftOut).where('status', '!=', 'cancelled');
  const days = db.selectFrom('tourDays').select(['date', 'kind']).where(isLeftOut);
  const leavesOut = (what: string, date: string): Error =>
    invalid(
      `Those dates leave out the ${what} on ${formatDay(date)}. Include it, or take it off the tour first`,
    );

  const show = await shows.orderBy('date').limit(1).executeTakeFirst();
  if (show) throw leavesOut('show', show.date);
  const day = await days.orderBy('date').limit(1).executeTakeFirst();
  if (day) throw leavesOut(TOUR_DAY_NAMES[day.kind].toLowerCase(), day.date);
}
