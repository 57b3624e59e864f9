// A message or a day as plain words, for a text message or another app. Each says where and when it is from.
import { describeZone, joined } from '../details/sheet-parts';
import { signedWords } from '../passes/names';
import { formatItemTimes, formatRoute } from '../schedule/journeys';
import { sortedByTime } from '../schedule/order';
import type { Schedule } from '../schedule/schemas';
import type { Show } from '../shows/schemas';
import { dayTitle, type ThreadDescription } from '../talkback/description';
import { excerpt } from '../talkback/rules';
import type { Message } from '../talkback/schemas';
import { formatDayAndTime, type HourCycle } from '../time/format';

const lines = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join('\n');

export function messageAsText(message: Message, { title }: Pick<ThreadDescription, 'title'>): string {
  const words = message.body || excerpt(message);
  return lines(
    title,
    signedWords(message.senderName, words),
    message.answers && `Answer: ${message.answers.join(' / ')}`,
  );
}

/** The schedule alone, since details, notes and calls are not for whoever the text is passed on to. */
export function dayAsText(show: Show, schedule: Schedule, cycle: HourCycle): string {
  const { items, revisedAt } = schedule;
  const itemLines = sortedByTime(items).map((item) =>
    joined(
      `${formatItemTimes(item, show, cycle)}  ${item.label}${item.tbc ? ' (TBC)' : ''}`,
      item.stage,
      formatRoute(item),
    ),
  );
  return lines(
    joined(
      dayTitle(show),
      show.city,
      show.status === 'cancelled' && 'CANCELLED',
      show.status === 'draft' && 'Draft',
    ),
    ...(itemLines.length > 0 ? itemLines : ['No times yet']),
    joined(
      describeZone(items, show),
      revisedAt && `Revised ${formatDayAndTime(revisedAt, show.timezone, cycle)}`,
    ),
  );
}
