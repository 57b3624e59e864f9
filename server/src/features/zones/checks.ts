import { isFixed } from '@crew/core/crew/calls';
import type { Assignment } from '@crew/core/crew/schemas';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { CheckedTimes, DoubtfulTime, ZoneCheck } from '@crew/core/shows/zone-checks';
import { clockTimeOf, type ClockTime, type ShowDay } from '@crew/core/time/clock';
import { addMinutes, minutesBetween } from '@crew/core/time/instants';
import { dayLabel } from '../../access/day-labels';
import type { LockedShow } from '../../access/show-locks';
import { publish } from '../../realtime/publish';
import { rooms } from '../../realtime/signals';
import type { Db } from '../../store/store';
import { listAssignments } from '../calls/queries';
import { retimeCalls } from '../calls/retime';
import { changeSchedule, openSchedule } from '../schedule/change';
import { readItems } from '../schedule/rows';

type CheckedShow = ShowDay & { id: string };

/** By item or assignment: the reading in doubt, and how far off its alternative is. Both outlast a move of the show. */
type Doubts = Record<string, { clock: ClockTime; minutes: number }>;

/** The times that were set one by one. A call that follows an item goes wherever that does. */
export function openTimes(items: ScheduleItem[], calls: Assignment[]): Omit<DoubtfulTime, 'alternative'>[] {
  return [
    ...items.map(({ id, label, startsAt }) => ({ id, name: label, instant: startsAt })),
    ...calls
      .filter(isFixed)
      .map(({ id, displayName, callTime }) => ({ id, name: `${displayName}'s call`, instant: callTime })),
  ];
}

async function readDoubts(db: Db, showId: string): Promise<Doubts> {
  const row = await db
    .selectFrom('zoneChecks')
    .select('doubts')
    .where('showId', '=', showId)
    .executeTakeFirst();
  return JSON.parse(row?.doubts ?? '{}') as Doubts;
}

export async function addDoubts(
  db: Db,
  show: CheckedShow,
  times: Omit<DoubtfulTime, 'name'>[],
): Promise<void> {
  if (times.length === 0) return;
  const all = await readDoubts(db, show.id);
  for (const { id, instant, alternative } of times) {
    all[id] = { clock: clockTimeOf(instant, show), minutes: minutesBetween(instant, alternative) };
  }
  const doubts = JSON.stringify(all);
  await db
    .insertInto('zoneChecks')
    .values({ showId: show.id, doubts })
    .onConflict((conflict) => conflict.column('showId').doUpdateSet({ doubts }))
    .execute();
}

/** A time that somebody has set again since is no longer in doubt. */
async function doubtfulTimes(db: Db, show: CheckedShow): Promise<DoubtfulTime[]> {
  const doubts = await readDoubts(db, show.id);
  return openTimes(await readItems(db, show.id), await listAssignments(db, show.id)).flatMap((time) => {
    const doubt = doubts[time.id];
    if (doubt?.clock !== clockTimeOf(time.instant, show)) return [];
    return { ...time, alternative: addMinutes(time.instant, doubt.minutes) };
  });
}

export async function listZoneChecks(db: Db, orgId: string, now: Date): Promise<ZoneCheck[]> {
  const shows = await db
    .selectFrom('zoneChecks')
    .innerJoin('shows', 'shows.id', 'zoneChecks.showId')
    .select(['shows.id', 'shows.date', 'shows.timezone', ...dayLabel])
    .where('shows.orgId', '=', orgId)
    .where('shows.overAt', '>', now.toISOString())
    .where('shows.status', '!=', 'cancelled')
    .orderBy('shows.date')
    .orderBy('shows.id')
    .execute();
  const checks: ZoneCheck[] = [];
  for (const show of shows) checks.push({ ...show, times: await doubtfulTimes(db, show) });
  return checks.filter(({ times }) => times.length > 0);
}

/** A move is an ordinary edit, with its post and notifications. Answering again moves nothing. */
export async function answerZoneCheck(locked: LockedShow, move: string[]): Promise<CheckedTimes> {
  const { tx, show } = locked;
  const chosen = new Set(move);
  const times = (await doubtfulTimes(tx.db, show)).filter(({ id }) => chosen.has(id));
  const alternatives = new Map(times.map(({ id, alternative }) => [id, alternative]));

  const schedule = await openSchedule(locked);
  const edit = schedule.items.flatMap(({ id }) => {
    const startsAt = alternatives.get(id);
    return startsAt ? { id, startsAt } : [];
  });
  if (edit.length > 0) await changeSchedule(schedule, { cause: 'edit', edit });
  const calls = (await listAssignments(tx.db, show.id)).flatMap((call) => {
    const callTime = alternatives.get(call.id);
    return callTime ? { call, callTime } : [];
  });
  await retimeCalls(locked, calls);

  await tx.db.deleteFrom('zoneChecks').where('showId', '=', show.id).execute();
  publish(tx, [rooms.managers(show.orgId)], { subject: 'zone-checks' });
  const after = openTimes(await readItems(tx.db, show.id), await listAssignments(tx.db, show.id));
  return { instants: Object.fromEntries(after.map(({ id, instant }) => [id, instant])) };
}
