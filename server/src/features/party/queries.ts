import { groupedBy } from '@crew/core/grouped-by';
import { isManager } from '@crew/core/members/roles';
import type { PartyMember, TourCalls } from '@crew/core/party/schemas';
import { notFound } from '@crew/core/refusal';
import { labelKey } from '@crew/core/schedule/items';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isOneOf } from '../../store/plans';
import type { Db } from '../../store/store';
import type { Tables } from '../../store/tables';
import { listCallRules, listParty } from '../crew/party-queries';
import { readTour } from '../tours/queries';

const LABELS_OFFERED = 100;

export function selectComingDays(
  db: Db,
  tourId: string,
  now: string,
): SelectQueryBuilder<Tables, 'shows', { id: string }> {
  return db.selectFrom('shows').select('shows.id').where('tourId', '=', tourId).where('overAt', '>', now);
}

/** For production managers and the party itself. A local hand sees only who is on their own day. */
export async function readParty(db: Db, actor: Actor, tourId: string): Promise<PartyMember[]> {
  await readTour(db, actor, tourId);
  const party = await listParty(db, tourId);
  if (!isManager(actor.role) && !party.some(({ memberId }) => memberId === actor.memberId))
    throw notFound('party');
  return party;
}

export async function readTourCalls(db: Db, actor: Actor, tourId: string, now: Date): Promise<TourCalls> {
  await readTour(db, actor, tourId);
  const onComingDay = isOneOf(db, 'showId', selectComingDays(db, tourId, now.toISOString()));
  const { dayCallCount } = await db
    .selectFrom('assignments')
    .select((eb) => eb.fn.countAll<number>().as('dayCallCount'))
    .where(onComingDay)
    .where('partyRole', 'is not', null)
    .where('tourCallLabel', 'is', null)
    .executeTakeFirstOrThrow();
  const spellings = await db
    .selectFrom('scheduleItems')
    .select('label')
    .where(onComingDay)
    .groupBy('label')
    .orderBy((eb) => eb.fn.countAll(), 'desc')
    .orderBy((eb) => eb.fn.min('startsAt'))
    .limit(LABELS_OFFERED)
    .execute();
  const labels = [...groupedBy(spellings, ({ label }) => labelKey(label)).values()].flatMap(
    ([first]) => first?.label ?? [],
  );
  return { rules: await listCallRules(db, tourId), dayCallCount, labels };
}
