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

/** The same, where all the entries that could overlap are at hand. */
export function overlapsAmong(shifts: Shift[], nearby: (Shift & Overlap)[]): Map<string, Overlap> {
  const others = nearby.filter(isCounted).sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  return new Map(
    shifts.filter(isCounted).flatMap(({ id, memberId, start, end }) => {
      const other = others.find(
        (each) => each.start < end && each.end > start && each.memberId === memberId && each.id !== id,
      );
      return other ? [[id, other] as const] : [];
    }),
  );
}

export async function refuseOverlap(db: Db, shift: Shift, writerId: string): Promise<void> {
  const other = (await findOverlaps(db, [shift])).get(shift.id);
  const whose = shift.memberId === writerId ? 'your' : 'their';
  if (other) throw invalid(`These hours overlap ${whose} entry for ${describeShift(other)}`);
}
