import { sameValue } from '@crew/core/edits';
import { describeAudience } from '@crew/core/schedule/audience';
import { changedFields, FIELD_NAMES } from '@crew/core/schedule/items';
import { formatItemEnd, formatItemStart } from '@crew/core/schedule/journeys';
import type { ItemField, ItemFields, ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import type { HourCycle } from '@crew/core/time/format';
import { zoneLabel } from '@crew/core/time/zones';
import { disputesOf, type Dispute } from '@/components/ConflictSheet/disputes';
import { rosterQuery } from '@/lib/subjects/roster';
import { queryClient } from '@/lib/sync/queries';

export function itemDisputes(
  { day, cycle }: { day: ShowDay; cycle: HourCycle },
  edit: Partial<ItemFields>,
  base: ScheduleItem,
  theirs: ScheduleItem,
): Dispute<Partial<ItemFields>>[] {
  const roster = queryClient.getQueryData(rosterQuery.queryKey) ?? [];
  const people = roster.map(({ id, displayName }) => ({ memberId: id, displayName }));
  const compareWith = (seen: ItemFields): Dispute<Partial<ItemFields>>[] =>
    disputesOf<ItemField, ItemFields>(
      {
        names: FIELD_NAMES,
        describe: {
          startsAt: (item) => formatItemStart(item, day, cycle),
          endsAt: (item) => formatItemEnd(item, day, cycle),
          startTimezone: ({ startTimezone }) => zoneLabel(startTimezone ?? day.timezone),
          endTimezone: ({ endTimezone }) => zoneLabel(endTimezone ?? day.timezone),
          departments: ({ departments }) => describeAudience({ departments }, people),
          memberIds: ({ memberIds }) => describeAudience({ memberIds }, people),
          locked: ({ locked }) => (locked ? 'On' : 'Off'),
          tbc: ({ tbc }) => (tbc ? 'On' : 'Off'),
        },
        paragraphs: ['note'],
        tied: { startsAt: ['endsAt', 'startTimezone'] },
      },
      edit,
      seen,
      theirs,
    );
  const bothChanged = changedFields(theirs, edit).some((field) => !sameValue(base[field], theirs[field]));
  // They may have changed a field and changed it back, which is still theirs to keep.
  return compareWith(bothChanged ? base : { ...base, ...edit });
}
