import { readCrewList } from '@crew/core/crew-lists/read';
import { checkRouting } from '@crew/core/routings/check';
import { readRouting } from '@crew/core/routings/read';
import { addDays, dayParts } from '@crew/core/time/dates';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOSTILE_UNITS } from '../../../core/test/hostile-text';
import { gazetteerAt } from '../../src/features/places/find';
import { previewCrewList, previewRouting } from '../../src/features/schedule-files/lists';

const seeded = { seed: 20270311, numRuns: 150 };
const gazetteer = gazetteerAt(new Date('2027-01-20'));
const CHICAGO = 'America/Chicago';
const venues = [
  { id: 'hall', name: 'Harbour Hall', city: 'Chicago', timezone: CHICAGO },
  { id: 'detroit', name: 'The Foundry', city: 'Detroit', timezone: 'America/Detroit' },
  { id: 'philly', name: 'The Foundry', city: 'Philadelphia', timezone: 'America/New_York' },
  { id: 'off', name: 'Off Broadway', city: 'St. Louis', timezone: CHICAGO },
  { id: 'bay', name: 'Bayside Hall', city: 'Clearwater, FL', timezone: 'America/New_York' },
  { id: 'wharf', name: 'Wharf Room', city: 'Portland', timezone: 'America/Los_Angeles' },
];
const tour = { startDate: '2027-03-12', endDate: '2027-03-20' };
const read = (text: string, query = {}, booked = []) =>
  previewRouting({
    bytes: Buffer.from(text),
    query,
    known: { tour, venues, booked },
    now: new Date('2027-01-20'),
  });
const daysOf = async (text: string, query?) => (await read(text, query)).days;
const datesOf = async (text: string, query?) => (await daysOf(text, query)).map(({ date }) => date.slice(2));

describe('a routing', () => {
  test.each([
    'Mar 12 Harbour Hall',
    'Fri 12 March: harbor hall',
    'March 12, 2027, Harbour Hall, Chicago',
    '2027-03-12\tChicago\tHarbour Hall',
    '3/12 Harbour Hall',
    '12/03/2027;Harbour Hall',
    '12-Mar-27 | Chicago, IL | Harbour Hall',
    '• March 12th (Fri) @ Harbour Hall, Chicago, Illinois, USA **',
    'Chicago, IL – Harbour Hall – March 12',
    'Mar 12 Chicago, IL Harbour Hall',
    'Mar 12 Harbour Hall in Chicago',
    'March\n12 - Chicago - Harbour Hall',
    'Fri Mar 12\nHarbour Hall\nChicago, IL',
  ])('%j is a show at the saved venue', async (text) => {
    expect(await daysOf(text)).toMatchObject([{ kind: 'show', date: '2027-03-12', venueId: 'hall' }]);
  });

  test.each([
    ['Mar 19-20 Harbour Hall\nMar 22 Off', ['27-03-19', '27-03-20', '27-03-22']],
    ['19-21 March Harbour Hall', ['27-03-19', '27-03-20', '27-03-21']],
    ['Mar 19, 21 & 22 Harbour Hall', ['27-03-19', '27-03-21', '27-03-22']],
    ['Mar 31 - Apr 1 Harbour Hall', ['27-03-31', '27-04-01']],
    ['3/19-20 Harbour Hall', ['27-03-19', '27-03-20']],
    ['19.-20.3. Harbour Hall', ['27-03-19', '27-03-20']],
    ['Mar 12 - 20 Monroe Live - Grand Rapids, MI', ['27-03-12']],
    ['Mar 12 - 9:30 Club - Washington, DC', ['27-03-12']],
    ['Jul 1 Off\nDec 30 Off\nJan 2 Off', ['27-07-01', '27-12-30', '28-01-02']],
    ['Mar 12 Off\nMar 13, 2020 Off\nMar 14 Off', ['27-03-12', '20-03-13', '27-03-14']],
    ['1/4 Off\n2/4 Off\n3/4 Off', ['27-04-01', '27-04-02', '27-04-03']],
    ['Feb 30 Off', []],
  ])('%j is on %j', async (text, dates) => {
    expect(await datesOf(text)).toEqual(dates);
  });

  test('dates that can be read both ways say which was taken, and can be turned round', async () => {
    expect(await read('4/5 Off\n4/6 Off')).toMatchObject({ dateOrder: 'month-first' });
    expect(await read('4/5 Off\n4/16 Off')).toMatchObject({ dateOrder: null });
    expect(await datesOf('4/5 Off\n4/6 Off', { dateOrder: 'day-first' })).toEqual(['27-05-04', '27-06-04']);
  });

  test('other days keep their city, and a venue may start with Off', async () => {
    const text =
      'Mar 13 Travel to Toronto\n\nMar 14 off\nMar 15 Day off, Denver\nMar 16 Off Broadway\nMar 17 Leeds, UK - Rehearsal';
    expect(await daysOf(text)).toMatchObject([
      { line: 1, kind: 'travel', city: 'Toronto' },
      { line: 3, kind: 'off', city: null },
      { line: 4, kind: 'off', city: 'Denver', timezone: 'America/Denver' },
      { line: 5, venueId: 'off' },
      { kind: 'work', title: 'Rehearsal', timezone: 'Europe/London' },
    ]);
  });

  test('a day off is where the party last arrived, also after a correction', async () => {
    const days = await daysOf(
      'Mar 12 Springfield - Barn\nMar 13 Off\nMar 14 Travel to Denver\nMar 15 Off\nMar 16 Denver - Loft',
    );
    const corrected = checkRouting([{ ...days[0], timezone: CHICAGO }, ...days.slice(1)], {
      tour,
      venues,
      booked: [],
    });
    expect(corrected.map(({ timezone }) => timezone)).toEqual([
      CHICAGO,
      CHICAGO,
      CHICAGO,
      'America/Denver',
      'America/Denver',
    ]);
  });

  test('a venue is matched by its name and city, and a likely duplicate is named', async () => {
    const lines = [
      'Clearwater, FL - Bayside Hall',
      'Bayside Hall, Clearwater',
      'The Foundry',
      'Foundry, Detroit, MI',
      'Portland, ME - Wharf Room',
      'Chicago - Harbour',
    ];
    expect(await daysOf(lines.map((line, index) => `Mar ${12 + index} ${line}`).join('\n'))).toMatchObject([
      { venueId: 'bay' },
      { venueId: 'bay' },
      { venueId: null, missing: 'city' },
      { venueId: 'detroit' },
      { venueId: null, timezone: 'America/New_York' },
      { venueId: null, similarVenue: { id: 'hall' }, warnings: [expect.stringContaining('Harbour Hall')] },
    ]);
  });

  test('a zone is asked for only between namesakes that the rest of the route does not settle', async () => {
    const [, birmingham] = await daysOf('Mar 12 Glasgow - Barn\nMar 13 Birmingham - Barn');
    expect(birmingham).toMatchObject({
      timezone: 'Europe/London',
      guesses: [expect.stringContaining('United Kingdom')],
    });
    expect(await daysOf('Mar 12 Springfield - Barn')).toMatchObject([{ timezone: null, missing: 'zone' }]);
  });

  test('a far date, a clash and a wrong weekday are each pointed out', async () => {
    const booked = [
      { date: '2027-03-13', kind: 'off', title: null, status: 'confirmed', timezone: CHICAGO, city: null },
    ];
    const { days } = await read(
      'Thu Mar 12 Harbour Hall\nMar 13 Harbour Hall\nMar 13 Off\nSep 14 Harbour Hall',
      {},
      booked,
    );
    expect(days).toMatchObject([
      { guesses: [expect.stringContaining('weekday')] },
      { warnings: [expect.stringContaining('already has Day off')] },
      { repeated: true },
      { warnings: [expect.stringContaining('far')] },
    ]);
  });

  test('what is not a date is listed, and the rest of a line is its note', async () => {
    const { days, problems } = await read(
      'Spring tour\nMar 12 Austin, TX @ Clive Hall w/ The Owls\nMar 13 Dallas, TX @ Barn CANCELLED\nTickets go on sale Feb 26',
    );
    expect(days).toMatchObject([{ venueName: 'Clive Hall', note: 'w/ The Owls' }]);
    expect(problems.map(({ line }) => line)).toEqual([1, 3, 4]);
  });

  test('a starred “sold out” is a note, and a shortened weekday is not', async () => {
    const { days } = await read('Weds 3/17 OFF\nThurs Mar 18th Toronto, ON – Danforth Hall *SOLD OUT*');
    expect(days).toMatchObject([
      { kind: 'off', note: null },
      { venueName: 'Danforth Hall', note: 'SOLD OUT' },
    ]);
  });

  test('a column can be named', async () => {
    const text = 'Date,Room,Billed as\nMar 12,Studio B,"Dallas, TX"';
    expect(await daysOf(text, { columns: 'date,venue,city' })).toMatchObject([
      { venueName: 'Studio B', timezone: CHICAGO },
    ]);
  });

  test('is read the same however it is laid out', async () => {
    const stops = [
      ['Cedar Hall', 'El Paso', 'TX', 'America/Denver'],
      ['The Phoenix', 'Pensacola', 'FL', CHICAGO],
      ['Paradiso', 'Knoxville', 'TN', 'America/New_York'],
      ['40 Lamps', 'Saskatoon', 'SK', 'America/Regina'],
    ];
    const spellings = [
      ({ month, day }) => `${month} ${day}`,
      ({ weekday, month, day, year }) => `${weekday} ${day} ${month.toUpperCase()} ${year}`,
      ({ date }) => date,
      ({ date, day }) => `${date.slice(5, 7)}/${day}`,
      ({ date, day, year }) => `${day}.${date.slice(5, 7)}.${year}`,
    ];
    const layout = fc.record({
      spell: fc.constantFrom(...spellings),
      separator: fc.constantFrom('\t', ';', ' | ', ' – ', ' - ', '    ', ' / '),
      order: fc.constantFrom([0, 1, 2], [0, 2, 1]),
      hasHeader: fc.boolean(),
      title: fc.constantFrom([], ['Spring routing', '']),
      start: fc.integer({ min: 1, max: 16 }),
    });
    const property = fc.asyncProperty(
      layout,
      async ({ spell, separator, order, hasHeader, title, start }) => {
        const dateOf = (index) => addDays(tour.startDate, start + index);
        const rows = stops.map(([venue, city, state], index) => [
          spell({ ...dayParts(dateOf(index)), date: dateOf(index) }),
          venue,
          `${city}, ${state}`,
        ]);
        const lines = [...(hasHeader ? [['Date', 'Venue', 'City']] : []), ...rows].map((row) =>
          order.map((each) => row[each]).join(separator),
        );
        expect(
          (await daysOf([...title, ...lines].join('\r\n'))).map(({ date, venueName, timezone }) => [
            date,
            venueName,
            timezone,
          ]),
        ).toEqual(stops.map(([venue, , , zone], index) => [dateOf(index), venue, zone]));
      },
    );
    await fc.assert(property, seeded);
  });
});

test('every line of any text is a day or a person, or is said to be left out', () => {
  const unit = fc.constantFrom(...HOSTILE_UNITS, 'Mar 12 ', 'Dallas, TX ', 'Travel ', '\t', 'a@b.co ');
  const hostile = fc.array(fc.tuple(unit, fc.integer({ min: 1, max: 60 })), { maxLength: 4 });
  const property = fc.property(hostile, (runs) => {
    const tab = {
      lines: [
        `${runs
          .map(([piece, count]) => piece.repeat(count))
          .join('')
          .replace(/[\r\n]/g, ' ')}x`,
      ],
      rows: [],
    };
    const routing = readRouting(tab, { gazetteer, venueKeys: new Set() }, tour.startDate);
    expect(routing.source).toMatchObject([{ leftOut: routing.days.length > 0 ? null : expect.any(String) }]);
    const list = readCrewList(tab, []);
    expect(list.source).toMatchObject([{ leftOut: list.people.length > 0 ? null : expect.any(String) }]);
  });
  fc.assert(property, seeded);
});

describe('a crew list', () => {
  const roster = [
    {
      id: 'jo',
      displayName: 'Jo Park',
      email: 'jo@example.com',
      phone: null,
      department: 'Video',
      status: 'active' as const,
    },
  ];
  const peopleOf = async (text: string) =>
    (await previewCrewList({ bytes: Buffer.from(text), query: {}, roster })).people;
  const sam = {
    displayName: 'Sam Lee',
    email: 'sam@example.com',
    phone: '+1 312 555 0142',
    department: 'Audio',
    job: 'Monitors',
    missing: null,
  };

  test.each([
    'Crew 2027\n\nName,Dept,Position,Mobile,E-mail\nSam Lee,Audio,Monitors,+1 312 555 0142,Sam@Example.com',
    'First name;Last name;Email;Phone;Department;Role\nSam;Lee;sam@example.com;+1 312 555 0142;Audio;Monitors',
    'Monitors\tSam Lee\tsam@example.com\tAudio\t+1 312 555 0142',
    'Sam Lee, Audio, Monitors, sam@example.com, +1 312 555 0142',
    'Audio:\nMonitors - Sam Lee <sam@example.com> m: +1 312 555 0142',
  ])('%j is one person', async (text) => {
    expect(await peopleOf(text)).toMatchObject([sam]);
  });

  test('takes the recipients of a mail, and checks each against the roster', async () => {
    const text =
      'Ana Ruiz <ana@example.com>, "Bo Li" <bo@example.com>\nJo Park, Audio\nAna R ana@example.com\nKit Moss 555 010 0199\nTour manager: Lu Chen lu@example';
    expect(await peopleOf(text)).toMatchObject([
      { displayName: 'Ana Ruiz', email: 'ana@example.com', memberId: null },
      { displayName: 'Bo Li', email: 'bo@example.com' },
      { memberId: 'jo', email: 'jo@example.com', warnings: [expect.stringContaining('Video')] },
      { repeated: true },
      { displayName: 'Kit Moss', missing: 'email' },
      { displayName: 'Lu Chen', job: 'Tour manager', role: 'crew', missing: 'email' },
    ]);
  });
});
