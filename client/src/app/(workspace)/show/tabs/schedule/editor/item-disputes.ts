import { changedFields, FIELD_NAMES } from '@crew/core/schedule/items';
import type { ItemField, ItemFields, ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatExactTime } from '@crew/core/time/exact-time';
import type { HourCycle } from '@crew/core/time/format';
import { disputesOf, type Dispute } from '@/components/ConflictSheet/disputes';

export function itemDisputes(
  { day, cycle }: { day: ShowDay; cycle: HourCycle },
  edit: Partial<ItemFields>,
  base: ScheduleItem,
  theirs: ScheduleItem,
): Dispute<Partial<ItemFields>>[] {
  const time = (instant: string | null): string => (instant ? formatExactTime(instant, day, cycle) : '');
  const compareWith = (seen: ItemFields): Dispute<Partial<ItemFields>>[] =>
    disputesOf<ItemField, ItemFields>(
      {
        names: FIELD_NAMES,
        describe: {
          startsAt: ({ startsAt }) => time(startsAt),
          endsAt: ({ endsAt }) => time(endsAt),
          locked: ({ locked }) => (locked ? 'On' : 'Off'),
          tbc: ({ tbc }) => (tbc ? 'On' : 'Off'),
        },
        paragraphs: ['note'],
        tied: { startsAt: ['endsAt'] },
      },
      edit,
      seen,
      theirs,
    );
  const bothChanged = changedFields(theirs, edit).some((field) => base[field] !== theirs[field]);
  // They may have changed a field and changed it back, which is still theirs to keep.
  return compareWith(bothChanged ? base : { ...base, ...edit });
}
