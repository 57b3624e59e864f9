import { setImmediate } from 'node:timers/promises';
import ical, { foldLines, type ICalEventData } from 'ical-generator';

const PRODUCT = { company: 'Crew Manager', product: 'Schedule', language: 'EN' };
const LAST_LINE = 'END:VCALENDAR';
const LINE_LIMIT_BYTES = 74;
const EVENTS_PER_TURN = 50;

export interface CalendarContents {
  name?: string;
  /** Seconds between refreshes. */
  ttl?: number;
  events: ICalEventData[];
}

function folded(line: string): string {
  return Buffer.byteLength(line) > LINE_LIMIT_BYTES ? foldLines(line) : line;
}

/**
 * The library's own `toString` measures every character of every line, which holds up the whole server for a
 * second on a long tour. So only the long lines are folded, and other requests get a turn in between.
 */
export async function calendarText({ events, ...heading }: CalendarContents): Promise<string> {
  const calendar = ical({ prodId: PRODUCT, ...heading });
  let text = calendar.toString().slice(0, -LAST_LINE.length);
  for (const [index, event] of events.entries()) {
    if (index % EVENTS_PER_TURN === 0) await setImmediate();
    text += calendar.createEvent(event).toString().split('\r\n').map(folded).join('\r\n');
  }
  return `${text}${LAST_LINE}\r\n`;
}
