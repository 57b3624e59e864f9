import { counted } from '@crew/core/counted';
import { fold } from '@crew/core/fold';
import { invalid, Refusal } from '@crew/core/refusal';
import { ITEM_NOTE_LIMIT } from '@crew/core/schedule/schemas';
import { tidy, type SourceRow, type Tab } from '@crew/core/tables/source';
import { earliestInstant } from '@crew/core/time/clock';
import { addDays, MINUTE_MS } from '@crew/core/time/dates';
import { isKnownZone, offsetMinutes } from '@crew/core/time/zones';
import ICAL from 'ical.js';
import { refuseTooManyRows } from './limits';

const REPEAT_LIMIT = 20_000;
const LONGEST_STAGE = 60;
const HAS_OFFSET = /(?:Z|[+-]\d\d:\d\d)$/;

/** The first and last dates that are wanted. */
export interface DateSpan {
  from: string;
  until: string;
}

type TimeProperty = 'dtstart' | 'dtend' | 'recurrence-id';

interface Occurrence {
  event: ICAL.Event;
  start: ICAL.Time;
  end: ICAL.Time;
}

const dateOf = (time: ICAL.Time): string => time.toString().slice(0, 10);
const nameOf = (event: ICAL.Event): string => event.summary || 'Untitled event';
const statusOf = ({ component }: ICAL.Event): string =>
  String(component.getFirstPropertyValue('status')).toUpperCase();

function zoneNameOf({ component }: ICAL.Event, property: TimeProperty): string | undefined {
  const written = component.getFirstProperty(property) ?? component.getFirstProperty('dtstart');
  return written?.getFirstParameter('tzid');
}

/**
 * An ISO 8601 time with its offset, or without one where the calendar means any place's own clock. A zone's rules
 * are the server's if it knows the name, and else the file's. Null when neither has them.
 */
function isoOf(time: ICAL.Time, zoneName: string | undefined): string | null {
  const wall = time.toString().slice(0, 16);
  if (time.zone === ICAL.Timezone.utcTimezone) return `${wall}Z`;
  if (!zoneName) return wall;
  if (isKnownZone(zoneName)) {
    const instant = earliestInstant(time.hour * 60 + time.minute, { date: dateOf(time), timezone: zoneName });
    const offset = offsetMinutes(instant, zoneName);
    return withOffset(new Date(Date.parse(instant) + offset * MINUTE_MS).toISOString().slice(0, 16), offset);
  }
  return time.zone === ICAL.Timezone.localTimezone ? null : withOffset(wall, time.utcOffset() / 60);
}

function withOffset(wall: string, minutes: number): string {
  return wall + ICAL.UtcOffset.fromSeconds(minutes * 60).toString();
}

/** For putting times in order and comparing them. One without a zone counts as UTC. */
function momentOf(time: ICAL.Time, event: ICAL.Event, property: TimeProperty): number {
  const iso = time.isDate ? null : isoOf(time, zoneNameOf(event, property));
  return iso && HAS_OFFSET.test(iso) ? Date.parse(iso) : time.toUnixTime() * 1000;
}

/** A repeat that was changed is an event of its own in the file, and takes the place of the one that it names. */
function eventsOf(calendar: ICAL.Component): ICAL.Event[] {
  const components = calendar.getAllSubcomponents('vevent').filter((each) => each.hasProperty('dtstart'));
  const changed = components.filter((each) => each.hasProperty('recurrence-id'));
  return components.map((component) => {
    const uid = component.getFirstPropertyValue('uid');
    const exceptions = changed.includes(component)
      ? []
      : changed.filter((each) => each.getFirstPropertyValue('uid') === uid);
    return new ICAL.Event(component, { exceptions });
  });
}

function occurrencesOf(event: ICAL.Event, until: string | undefined, omitted: string[]): Occurrence[] {
  const first = { event, start: event.startDate, end: event.endDate };
  if (!event.isRecurring() || event.isRecurrenceException()) return [first];
  if (!until) {
    omitted.push(`“${nameOf(event)}” repeats, and only its first date was read`);
    return [first];
  }
  const occurrences: Occurrence[] = [];
  const changed = Object.values(event.exceptions).map((each) =>
    momentOf(each.recurrenceId, each, 'recurrence-id'),
  );
  const repeats = event.iterator();
  for (let count = 0, next = repeats.next(); next && dateOf(next) <= until; next = repeats.next()) {
    if (++count > REPEAT_LIMIT) {
      omitted.push(`“${nameOf(event)}” repeats too often to read`);
      return [];
    }
    const { item, startDate, endDate, recurrenceId } = event.getOccurrenceDetails(next);
    if (!changed.includes(momentOf(recurrenceId, event, 'dtstart')))
      occurrences.push({ event: item, start: startDate, end: endDate });
  }
  return occurrences;
}

function timesOf({ event, start, end }: Occurrence, omitted: string[]): [start: string, end: string] {
  if (start.isDate) return ['All day', ''];
  const zoneName = zoneNameOf(event, 'dtstart');
  const from = isoOf(start, zoneName);
  // The library gives a repeat's end in the zone of its start.
  const until = isoOf(end, end === event.endDate ? zoneNameOf(event, 'dtend') : zoneName);
  if (from === null || until === null) {
    const clock = start.toString().slice(11, 16);
    omitted.push(`“${nameOf(event)}” is at ${clock} in a time zone that is not known, so it has no time`);
    return ['', ''];
  }
  return [from, until === from ? '' : until];
}

function noteOf(event: ICAL.Event, place: string, omitted: string[]): string {
  const note = [place, event.description].filter(Boolean).join('\n');
  if (note.length <= ITEM_NOTE_LIMIT) return note;
  omitted.push(`The description of “${nameOf(event)}” was cut short to fit a note`);
  return `${note.slice(0, ITEM_NOTE_LIMIT - 1)}…`;
}

/** An event as a line of a routing. Its name is an aside where its location already has the venue. */
function routingRowOf({ event, start, end }: Occurrence, index: number): SourceRow {
  const [date, place] = [dateOf(start), tidy(event.location || '')];
  const last = start.isDate ? addDays(dateOf(end), -1) : date;
  const name = tidy(nameOf(event));
  const [venue = '', ...town] = place.split(',');
  const isAside = town.length > 1 && fold(name).includes(fold(venue));
  const words = isAside ? `(${name.replace(/[()]/g, '').replace(/\s*[,:;|@\u2013\u2014-]\s+/g, ' ')})` : name;
  const iso = start.isDate ? null : isoOf(start, zoneNameOf(event, 'dtstart'));
  return {
    line: index + 1,
    cells: [[last > date ? `${date} to ${last}` : date, place, words].filter(Boolean).join('\t')],
    instant: iso && HAS_OFFSET.test(iso) ? iso : undefined,
  };
}

function tabOfEvents(events: ICAL.Event[], span: DateSpan | undefined): Tab {
  if (events.length === 0) throw invalid('That calendar has no events');
  const omitted: string[] = [];
  // The calendar's dates may be those of another zone, and a show's night runs past midnight.
  const [from, until] = span ? [addDays(span.from, -1), addDays(span.until, 2)] : [];
  const isNear = ({ start, end }: Occurrence): boolean =>
    !from || !until || (dateOf(end) >= from && dateOf(start) <= until);
  const all = events.map((event) => occurrencesOf(event, until, omitted));
  const farOff = all.filter((occurrences) => occurrences.length > 0 && !occurrences.some(isNear)).length;
  if (farOff > 0)
    omitted.push(`${counted(farOff, 'event')} on other dates ${farOff > 1 ? 'were' : 'was'} not read`);

  const held = all
    .flat()
    .filter(isNear)
    .filter(({ event, start }) => {
      if (statusOf(event) !== 'CANCELLED') return true;
      omitted.push(`“${nameOf(event)}” on ${dateOf(start)} is cancelled, and was left out`);
      return false;
    });
  refuseTooManyRows(held.length);
  if (!span) {
    const rows = held.sort((a, b) => dateOf(a.start).localeCompare(dateOf(b.start))).map(routingRowOf);
    return { rows, lines: rows.flatMap(({ cells }) => cells), omitted: [...new Set(omitted)] };
  }
  const places = new Set(held.flatMap(({ event }) => event.location || []));
  // One place for all is the venue, and a long one is an address.
  const areStages = places.size > 1 && [...places].every(({ length }) => length <= LONGEST_STAGE);

  const body = held
    .map((occurrence) => {
      const { event, start } = occurrence;
      const label = statusOf(event) === 'TENTATIVE' ? `${nameOf(event)} TBC` : nameOf(event);
      const place = event.location || '';
      const times = timesOf(occurrence, omitted);
      const note = noteOf(event, areStages ? '' : place, omitted);
      const order = momentOf(start, event, 'dtstart');
      return { order, cells: [dateOf(start), ...times, label, areStages ? place : '', note] };
    })
    .sort((a, b) => a.order - b.order);
  const rows = [['Date', 'Start', 'End', 'Item', 'Stage', 'Notes'], ...body.map(({ cells }) => cells)];
  return {
    rows: rows.map((cells, index) => ({ line: index + 1, cells })),
    lines: rows.map((cells) => cells.join('\t')),
    omitted: [...new Set(omitted)],
  };
}

/** An iCalendar file as a table of its events. Those that repeat are listed on each of their dates in `span`. Without one, it is a routing's lines. */
export function tabOfCalendar(text: string, span?: DateSpan): Tab {
  try {
    const parsed = ICAL.parse(text) as unknown[];
    const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed) as unknown[][];
    return tabOfEvents(
      calendars.flatMap((calendar) => eventsOf(new ICAL.Component(calendar))),
      span,
    );
  } catch (error) {
    // Whatever the library throws here is about the file.
    throw error instanceof Refusal ? error : invalid('That calendar file is damaged. Export it again');
  }
}
