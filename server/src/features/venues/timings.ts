import { groupedBy } from '@crew/core/grouped-by';
import { clockMinutesBetween } from '@crew/core/schedule/stamps';
import { dateIn } from '@crew/core/time/zones';
import type { TimedVisit } from '@crew/core/venues/schemas';
import { isLoadInOrOut, TIMED_VISITS } from '@crew/core/venues/timings';
import type { Actor } from '../../access/actor';
import { readVenue } from '../../access/venues';
import type { Db } from '../../store/store';

/** Keeps the answer quick at a venue that is played every night. */
const STAMPS_READ = 2_000;

/** The latest visits whose load in or load out has both stamps, newest first. Like notes, any member may read them. */
export async function listTimings(db: Db, actor: Actor, venueId: string): Promise<TimedVisit[]> {
  const { timezone } = await readVenue(db, actor.orgId, venueId);
  const items = await db
    .selectFrom('scheduleItems')
    .select(['showId', 'label', 'startsAt', 'endsAt', 'happenedAt', 'endedAt'])
    .where('stampedVenueId', '=', venueId)
    .where('happenedAt', 'is not', null)
    .where('endedAt', 'is not', null)
    .$narrowType<{ happenedAt: string; endedAt: string }>()
    .orderBy('happenedAt', 'desc')
    .orderBy('id')
    .limit(STAMPS_READ)
    .execute();
  const loads = items.filter(({ label }) => isLoadInOrOut(label));
  return [...groupedBy(loads, ({ showId }) => showId)].slice(0, TIMED_VISITS).map(([showId, latestFirst]) => {
    const timings = latestFirst.reverse();
    return {
      showId,
      // Not the show's date, which may have been changed since.
      date: dateIn(timings[0]?.happenedAt ?? 0, timezone),
      timings: timings.map(({ label, startsAt, endsAt, happenedAt, endedAt }) => ({
        label,
        minutes: clockMinutesBetween(happenedAt, endedAt),
        plannedMinutes: endsAt ? clockMinutesBetween(startsAt, endsAt) : null,
      })),
    };
  });
}
