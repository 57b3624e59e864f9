import { Readable } from 'node:stream';
import ical, { foldLines, type ICalEventData } from 'ical-generator';
import { inTurns } from '../../in-turns';

export const CALENDAR_TYPE = 'text/calendar; charset=utf-8';

const PRODUCT = { company: 'Crew Manager', product: 'Schedule', language: 'EN' };
const LAST_LINE = 'END:VCALENDAR';
const LINE_LIMIT_BYTES = 74;
const EVENTS_A_TURN = 100;

export interface CalendarContents {
  name?: string;
  /** Seconds between refreshes. */
  ttl?: number;
  /** In batches. */
  events: AsyncIterable<ICalEventData[]> | ICalEventData[][];
}

// RFC 5545 allows no control character in text but a tab, and the library escapes only line breaks.
const CONTROLS = /[^\P{Cc}\t\r\n]/gu;

const withoutControls = (text: string): string => text.replace(CONTROLS, '');

function folded(line: string): string {
  return Buffer.byteLength(line) > LINE_LIMIT_BYTES ? foldLines(line) : line;
}

/**
 * The library's own `toString` measures every character of every line, which holds up the whole server for a
 * second on a long tour. So only the long lines are folded, and other requests get a turn in between.
 */
async function* calendarParts({ events, ...heading }: CalendarContents): AsyncGenerator<string> {
  const calendar = ical({ prodId: PRODUCT, ...heading });
  yield withoutControls(calendar.toString()).slice(0, -LAST_LINE.length);
  for await (const batch of events) {
    for await (const some of inTurns(batch, EVENTS_A_TURN)) {
      const text = some.map((event) => calendar.createEvent(event).toString()).join('');
      calendar.clear();
      yield withoutControls(text).split('\r\n').map(folded).join('\r\n');
    }
  }
  yield `${LAST_LINE}\r\n`;
}

export function calendarStream(contents: CalendarContents): Readable {
  return Readable.from(calendarParts(contents));
}
