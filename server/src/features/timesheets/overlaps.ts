import { invalid } from '@crew/core/refusal';
import { addMinutes } from '@crew/core/time/instants';
import { describeShift } from '@crew/core/timesheets/day';
import { ENTRY_LIMIT_MINUTES } from '@crew/core/timesheets/hours';
import type { Overlap, TimeEntry } from '@crew/core/timesheets/schemas';
import { isCounted } from '@crew/core/timesheets/sheet';
import type { Db } from '../../store/store';

type Shift = Pick<TimeEntry, 'id' | 'memberId' | 'start' | 'end' | 'status'>;

/** By id, the earliest other entry of the same person that each shares time with. Rejected hours count nowhere. */
export async function findOverlaps(db: Db, shifts: Shift[]): Promise<Map<string, Overlap>> {
  const counted = shifts.filter(isCounted);
  if (counted.length === 0) return new Map();
  const nearby = await db
    .selectFrom('timeEntries')
    .select(['id', 'memberId', 'start', 'end', 'status', 'showDate', 'timezone', 'venueName'])
    .where((eb) =>
      eb.or(
        counted.map(({ memberId, start, end }) =>
          eb.and([
            eb('memberId', '=', memberId),
            // No entry is longer than the limit, so the index need not be read from a person's first day.
            eb('start', '>', addMinutes(start, -ENTRY_LIMIT_MINUTES)),
            eb('start', '<', end),
          ]),
        ),
      ),
    )
    .execute();
  return overlapsAmong(counted, nearby);
}

const countedByStart = <Each extends Shift>(shifts: Each[]): Each[] =>
  shifts.filter(isCounted).sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start));

/** The same, where all the entries that could overlap are at hand. */
export function overlapsAmong(shifts: Shift[], nearby: (Shift & Overlap)[]): Map<string, Overlap> {
  const others = countedByStart(nearby);
  const overlaps = new Map<string, Overlap>();
  // Those that end before one shift starts do so before every later one, so they are passed only once.
  let first = 0;
  for (const { id, memberId, start, end } of countedByStart(shifts)) {
    for (let at = first; at < others.length && !overlaps.has(id); at += 1) {
      const other = others[at] as Shift & Overlap;
      if (other.start >= end) break;
      if (other.end <= start) first += Number(at === first);
      else if (other.memberId === memberId && other.id !== id) overlaps.set(id, other);
    }
  }
  return overlaps;
}

export async function refuseOverlap(db: Db, shift: Shift, writerId: string): Promise<void> {
  const other = (await findOverlaps(db, [shift])).get(shift.id);
  const whose = shift.memberId === writerId ? 'your' : 'their';
  if (other) throw invalid(`These hours overlap ${whose} entry for ${describeShift(other)}`);
}
