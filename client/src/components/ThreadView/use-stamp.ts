import { wasDeliveredLate } from '@crew/core/talkback/rules';
import { formatDayAndTime } from '@crew/core/time/format';
import { dateIn } from '@crew/core/time/zones';
import { useHourCycle } from '@/lib/preferences';
import type { ListedMessage } from '@/lib/talkback/outgoing';
import { useThreadClock, useThreadTools } from './context';

/** "4:33 PM", "sending", or both times of a message that waited for a signal. */
export function useStamp(message: ListedMessage): string {
  const { queued, writtenAt, createdAt } = message;
  const { timezone } = useThreadTools().description;
  const clock = useThreadClock();
  const cycle = useHourCycle();
  if (queued) return queued.refusal ? `written ${clock(writtenAt)}` : 'sending';
  if (!wasDeliveredLate(message)) return clock(createdAt);
  const sameDay = dateIn(writtenAt, timezone) === dateIn(createdAt, timezone);
  const written = sameDay ? clock(writtenAt) : formatDayAndTime(writtenAt, timezone, cycle);
  return `written ${written}, delivered ${clock(createdAt)}`;
}
