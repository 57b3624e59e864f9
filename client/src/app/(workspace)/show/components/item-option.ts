import { formatOwnStart } from '@crew/core/schedule/journeys';
import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import type { HourCycle } from '@crew/core/time/format';
import type { PickOption } from '@/components/PickSheet';

/** A schedule item in a list to pick from. */
export function itemOption(item: ScheduleItem, day: ShowDay, cycle: HourCycle): PickOption {
  const detail = [formatOwnStart(item, day, cycle), item.stage].filter(Boolean).join(' · ');
  return { value: item.id, label: item.label, detail };
}
