import { expect, test } from 'vitest';
import { previewFile } from '../../src/features/schedule-files/preview';
import { tabsOf } from '../../src/features/schedule-files/tabs';

// The clocks in Chicago go forward on 14 March.
const day = { date: '2027-03-15', timezone: 'America/Chicago' };

const WINDOWS_EASTERN = `BEGIN:VTIMEZONE|TZID:Eastern Standard Time
BEGIN:STANDARD|DTSTART:16010101T020000|TZOFFSETFROM:-0400|TZOFFSETTO:-0500|RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11|END:STANDARD
BEGIN:DAYLIGHT|DTSTART:16010101T020000|TZOFFSETFROM:-0500|TZOFFSETTO:-0400|RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3|END:DAYLIGHT
END:VTIMEZONE`;

function calendarOf(...events: string[]) {
  const body = events.map((event) => `BEGIN:VEVENT|${event}|END:VEVENT`);
  return Buffer.from(
    ['BEGIN:VCALENDAR', WINDOWS_EASTERN, ...body, 'END:VCALENDAR'].join('|').replace(/[|\n]/g, '\r\n'),
  );
}

async function read(...events: string[]) {
  const bytes = calendarOf(...events);
  const { rows } = await previewFile({ bytes, day });
  const [{ omitted, lines }] = await tabsOf(bytes, { from: day.date, until: day.date });
  const times = rows.map(({ label, start, end }) => [label, start / 60, end && end / 60]);
  return { rows, times, omitted, lines };
}

test("each way of giving a zone comes to the show's clock", async () => {
  const { times } = await read(
    'SUMMARY:Bus call|DTSTART:20270316T060000Z|DURATION:PT1H',
    'SUMMARY:Named|DTSTART;TZID=America/Chicago:20270315T053000',
    'SUMMARY:Flight|DTSTART;TZID=America/New_York:20270315T100000|DTEND;TZID=America/Denver:20270315T110000',
    'SUMMARY:Outlook|DTSTART;TZID=Eastern Standard Time:20270315T150000',
    'SUMMARY:Anywhere|DTSTART:20270315T190000|DTEND:20270315T200000',
  );
  expect(times).toEqual([
    ['Named', 5.5, null],
    ['Flight', 9, 12],
    ['Outlook', 14, null],
    ['Anywhere', 19, 20],
    ['Bus call', 25, 26],
  ]);
});

test('a repeat keeps its clock time over a clock change, and its exceptions hold', async () => {
  const daily = (name: string, time: string) =>
    `UID:${name}|SUMMARY:${name}|DTSTART;TZID=America/Chicago:20270301T${time}00|RRULE:FREQ=DAILY`;
  const moved = (name: string, from: string, to: string) =>
    `UID:${name}|SUMMARY:${name}|RECURRENCE-ID;TZID=America/Chicago:${from}00|DTSTART;TZID=America/Chicago:${to}00`;
  const { times } = await read(
    daily('Lunch', '1200'),
    `${daily('Yoga', '0800')}|EXDATE;TZID=America/Chicago:20270315T080000`,
    daily('Doors', '1900'),
    moved('Doors', '20270315T1900', '20270315T1930'),
    daily('Dinner', '1700'),
    `UID:Dinner|SUMMARY:Dinner|RECURRENCE-ID:20270315T220000Z|DTSTART:20270315T230000Z`,
    moved('Lunch', '20270420T1200', '20270315T1400'),
  );
  expect(times).toEqual([
    ['Lunch', 12, null],
    ['Lunch', 14, null],
    ['Dinner', 18, null],
    ['Doors', 19.5, null],
  ]);
});

test('what has no known time gets none, and is named', async () => {
  const { rows, omitted, lines } = await read(
    'SUMMARY:Laundry|DTSTART;VALUE=DATE:20270315',
    'SUMMARY:Call home|DTSTART;TZID=Olympus Mons:20270315T090000',
    'SUMMARY:Radio|DTSTART:20270315T140000|STATUS:CANCELLED',
    'SUMMARY:Signing|DTSTART:20270315T160000|STATUS:TENTATIVE|LOCATION:1 Main St|DESCRIPTION:Bring pens',
    'SUMMARY:Next tour|DTSTART:20271001T190000',
    'SUMMARY:Tick|DTSTART:20270101T000000|RRULE:FREQ=MINUTELY',
  );
  expect(rows).toMatchObject([{ label: 'Signing', tbc: true, note: '1 Main St Bring pens' }]);
  expect(lines.join()).toMatch(/All day\t\tLaundry.*15\t\t\tCall home/);
  expect(omitted).toEqual([
    '“Tick” repeats too often to read',
    '1 event on other dates was not read',
    '“Radio” on 2027-03-15 is cancelled, and was left out',
    '“Call home” is at 09:00 in a time zone that is not known, so it has no time',
  ]);
});

test('a damaged calendar is refused', async () => {
  await expect(tabsOf(Buffer.from('BEGIN:VCALENDAR\nBEGIN:VEVENT\nnonsense'))).rejects.toThrow('damaged');
});
