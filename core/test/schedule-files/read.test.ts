import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { previewOf } from '../../src/schedule-files/preview';
import { readScheduleFile } from '../../src/schedule-files/read';
import { previewSchema, type HalfDay } from '../../src/schedule-files/schemas';
import { formatMarkedClock } from '../../src/time/format';
import { day, tabOf } from './reading';

function read(text: string, assume?: HalfDay, on = day) {
  const { rows, problems, assumed, details } = readScheduleFile(tabOf(text), on, { assume });
  const items = rows.map(({ row: { start, end, label, stage } }) => {
    const times = [start, ...(end ? [end] : [])].map((clock) => formatMarkedClock(clock, 24));
    return `${times.join('-')} ${label}${stage ? ` @ ${stage}` : ''}`;
  });
  return { items, problems, assumed, details };
}

describe('a sheet without AM or PM', () => {
  test('says what it assumed when either half of the day fits, and takes the other', () => {
    const text = '7:00 Doors\n8:00 Support\n9:15 Headliner';
    expect(read(text)).toMatchObject({
      items: ['07:00 Doors', '08:00 Support', '09:15 Headliner'],
      assumed: 'am',
    });
    expect(read(text, 'pm').items).toEqual(['19:00 Doors', '20:00 Support', '21:15 Headliner']);
  });

  test('starts each stage afresh when it lists them in turn', () => {
    const text = 'MAIN STAGE\n12:00 Opener\n10:30 Headliner\n\nTENT\n12:20 Folk\n11:00 DJ';
    expect(read(text).items).toEqual([
      '12:00 Opener @ MAIN STAGE',
      '22:30 Headliner @ MAIN STAGE',
      '12:20 Folk @ TENT',
      '23:00 DJ @ TENT',
    ]);
  });

  test('may be all lone numbers', () => {
    expect(read('8 Load In\n1 Lunch\n7 Doors\n11 Out').items).toEqual([
      '08:00 Load In',
      '13:00 Lunch',
      '19:00 Doors',
      '23:00 Out',
    ]);
  });
});

test.each([
  ['7:00pm Doors\n8:15pm Support\n9:30pm Headliner\n11 Curfew', '23:00 Curfew'],
  ['- 7:00pm Doors\n\n- 8 Support\n\n- 9:30pm Headliner\n\n- 10:45pm Out', '20:00 Support'],
  ['8 Load In\n12:30 Lunch\n4:30 Soundcheck\n7:30 Doors', '08:00 Load In'],
  ['Doors 7pm\nSupport 8pm\nHeadliner 9:30pm\nBus call 1', '01:00 +1 Bus call'],
  ['19:00 Doors\n2000 Support\n21:30 Headliner\n23:00 Curfew', '20:00 Support'],
  ['19:00 Doors\n20:00 Support\n21:30 Headliner\n11 Curfew', '23:00 Curfew'],
])('a lone hour among full times is read: %j', (text, item) => {
  const { items, problems } = read(text);
  expect(problems).toEqual([]);
  expect(items).toContain(item);
});

test.each(['10 stagehands', '4 Riggers', 'Dressing room 10'])(
  '%j among full times is listed instead',
  (line) => {
    expect(read(`8am Load In\n${line}\n1pm Lunch`)).toMatchObject({
      items: ['08:00 Load In', '13:00 Lunch'],
      problems: [{ line: 2 }],
    });
  },
);

test('facts under a 12-hour list are not taken for 24-hour times', () => {
  const { items, details } = read('Load In 8am\nLunch 1pm\nDoors 7pm\nCapacity 2000\nWifi code 1234');
  expect(items).toHaveLength(3);
  expect(details).toEqual([
    { label: 'Capacity', text: '2000' },
    { label: 'Wifi', text: 'code 1234' },
  ]);
});

test.each([
  ['Support 8 - 8:45', '20:00-20:45 Support'],
  ['Support 8 - 9pm', '20:00-21:00 Support'],
  ['Support 2 - 8:45', '20:45 Support 2'],
  ['Band 8 - 8:45', '20:45 Band 8'],
  ['Support.......8:10 PM', '20:10 Support'],
  ['Support|8:10 PM', '20:10 Support'],
])('%j in a list is %s', (line, item) => {
  expect(read(`Doors @ 7p\n${line}\nHeadliner 9:15-10:45`)).toMatchObject({
    items: ['19:00 Doors', item, '21:15-22:45 Headliner'],
    problems: [],
  });
});

test('the minutes of a time that touches its label are not taken for an hour', () => {
  expect(read('Lunch12:10pm')).toMatchObject({ items: [], problems: [{ line: 1 }] });
});

test('after an evening row, a time before 8:00 AM is the next morning', () => {
  expect(read('11pm Load Out\n7:59am Bus').items).toEqual(['23:00 Load Out', '07:59 +1 Bus']);
  expect(read('11pm Load Out\n8:00am Bus').items).toEqual(['23:00 Load Out', '08:00 Bus']);
});

test('a count in a sentence is not taken for a time', () => {
  const { items, problems } = read('8am Load In\n3 trucks this time\n1pm Lunch\n7pm Doors');
  expect(items).toHaveLength(3);
  expect(problems).toEqual([{ line: 2, message: '“3 trucks this time” has no time that can be read' }]);
});

test('columns without headings are found by what they hold', () => {
  expect(read('1|Keynote|11:00|10:00\n2|Lunch|13:00|12:00').items).toEqual([
    '10:00-11:00 Keynote',
    '12:00-13:00 Lunch',
  ]);
  expect(read('13:00|0:30|Talk\n|0:15|Questions').items).toEqual([
    '13:00-13:30 Talk',
    '13:30-13:45 Questions',
  ]);
});

test.each([
  ['Doors 7pm / Support 8pm / Headliner 9pm', ['19:00 Doors', '20:00 Support', '21:00 Headliner']],
  ['2pm Load in, 4-5pm soundcheck', ['14:00 Load in', '16:00-17:00 soundcheck']],
  ['9:00am Keynote, Room 2.14', ['09:00 Keynote, Room 2.14']],
  ['Stream 9pm ET / 8pm CT', ['20:00 Stream / 9pm ET']],
  ['Stream 8-9pm CT/9-10pm ET', ['20:00-21:00 Stream / 9-10pm ET']],
  ['All times CT\nDoors 7pm (CST)\n8pm CT - Support', ['19:00 Doors', '20:00 Support']],
  ['Time|Item|Notes\n7pm CT|Doors|Stream from 9pm ET', ['19:00 Doors']],
  ['All times are Central Time\nDoors 7pm Central\n9pm Mountain', ['19:00 Doors', '21:00 Mountain']],
  ['19h et plus Dîner', ['19:00 et plus Dîner']],
  ['Doors 19.00, tickets 10.00 EUR', ['19:00 Doors tickets 10.00 EUR']],
  ['Runner 2pm 312-555-0142', ['14:00 Runner 312-555-0142']],
  ['Pat Lee, (312) 555-0142', []],
  ['🚪7pm Doors\n🍽️ 7:30pm Dinner', ['19:00 Doors', '19:30 Dinner']],
  ['[3/10/27, 9:14:22 AM] Pat: 8am Load In\n7pm Doors', ['08:00 Load In', '19:00 Doors']],
  ['Start|Item\n2027-03-13T01:00:00Z|Doors\n2027-03-12T21:00-05:00|Show', ['19:00 Doors', '20:00 Show']],
])('%j is read as %j', (text, items) => {
  expect(read(text)).toMatchObject({ items, problems: [] });
});

test.each([
  ['7pm Doors\nStream 9pm ET', '“Stream 9pm ET” is in another time zone. Use Chicago time'],
  ['7pm Doors\nStream 9pm BRT', '“Stream 9pm BRT” is in another time zone. Use Chicago time'],
  ['7pm Doors\n02:00 (UTC) Stream', '“02:00 (UTC) Stream” is in another time zone. Use Chicago time'],
  ['Time|Item\n9pm ET|Stream\n7pm|Doors', expect.stringMatching(/^“9pm ET Stream” .* Use Chicago time$/)],
  ['7pm Doors\nGuest list 10.00 each', '“Guest list 10.00 each” has no time that can be read'],
])('the second line of %j is not taken for a time of the show’s', (text, message) => {
  const { items, problems } = read(text);
  expect(items).toEqual(['19:00 Doors']);
  expect(problems).toContainEqual({ line: 2, message });
});

test.each([
  ['7pm Doors\nAll times are in ET', 2, []],
  ['7pm Doors\nAll times AEST', 2, []],
  ['7pm Doors\nAll times Eastern', 2, []],
  ['Start (UTC)|Item\n19:00|Doors', 1, []],
  ['Times CT\n7pm Doors\nTimes PT\n7pm Stream', 3, ['19:00 Doors']],
])('in %j, line %i names another zone for its items', (text, line, items) => {
  const reading = read(text);
  expect(reading.items).toEqual(items);
  expect(reading.problems).toContainEqual({
    line,
    message: expect.stringContaining('names another time zone'),
  });
});

test('a Vancouver sheet that says Pacific time means its own clocks, in winter too', () => {
  const day = { date: '2027-01-20', timezone: 'America/Vancouver' };
  expect(read('All times PT\nLoad In 9:00 AM PST\nDoors 7pm Pacific', undefined, day)).toMatchObject({
    items: ['09:00 Load In', '19:00 Doors'],
    problems: [],
  });
});

test('a zone’s name is the show’s wherever the clocks agree on that day', () => {
  const inJuly = (timezone: string, text: string) => read(text, undefined, { date: '2027-07-09', timezone });
  expect(inJuly('America/Toronto', 'Doors 7pm EST').items).toEqual(['19:00 Doors']);
  expect(inJuly('America/Phoenix', 'Doors 7pm MST').items).toEqual(['19:00 Doors']);
  expect(inJuly('America/Chicago', 'Doors 7pm EST').items).toEqual([]);
  expect(inJuly('America/Phoenix', 'Doors 7pm MDT').items).toEqual([]);
  expect(inJuly('America/Denver', '9PM MT. JOY').items).toEqual(['21:00 MT. JOY']);
});

test("a calendar's export keeps its other days out, and its end date out of the notes", () => {
  const text =
    'Subject|Start Date|Start Time|End Date\nDoors|3/12/2027|7 PM|3/12/2027\nDoors|3/13/2027|6 PM|3/13/2027';
  expect(readScheduleFile(tabOf(text), day)).toMatchObject({
    rows: [{ row: { label: 'Doors', start: 19 * 60, note: null } }],
    problems: [{ line: 3, message: expect.stringContaining('is on Sat Mar 13') }],
  });
});

test('a grid with a column for each stage gives an item for each act', () => {
  const text =
    'Time|Main Stage|Stage 2|Barn\n12:00|Opener|DJ|\n1:00|||\n2:00|||Folk\n|SATURDAY||\n12:00|Choir||';
  expect(read(text)).toMatchObject({
    items: ['12:00 Opener @ Main Stage', '12:00 DJ @ Stage 2', '14:00 Folk @ Barn'],
    problems: [{ line: 6, message: expect.stringContaining('is on Sat Mar 13') }],
  });
  expect(read('Time|Who|Stage|Dressing room\n19:00|Opener|Main|B').items).toEqual(['19:00 Opener @ Main']);
});

test('a second table beside the first is not dropped unsaid', () => {
  expect(read('Time|Item|Time|Item\n8am|Load In|7pm|Doors')).toMatchObject({
    items: ['08:00 Load In'],
    problems: [{ line: 1, message: expect.stringContaining('side by side') }],
  });
});

test('a row that cannot be used is quoted with its line', () => {
  const text = `Start|End|Item|Duration|Stage\n||Intro|0:10\n19:00|soon|Doors|\n20:00|||\n21:00||Show||${'x'.repeat(121)}`;
  const { items, problems } = read(text);
  expect(items).toEqual([]);
  expect(problems.sort((a, b) => a.line - b.line)).toEqual([
    { line: 2, message: expect.stringContaining('only a duration') },
    { line: 3, message: '“19:00 soon Doors” has an end that cannot be read' },
    { line: 4, message: expect.stringContaining('no name') },
    { line: 5, message: expect.stringContaining('at most 120 characters') },
  ]);
});

test('past 500 problems the rest are counted', () => {
  const { problems } = previewOf(readScheduleFile(tabOf('- Meet TBC\n'.repeat(600)), day), day);
  expect(problems).toHaveLength(501);
  expect(problems.at(-1)).toEqual({ line: 501, message: expect.stringContaining('100 more') });
});

test('a duration is elapsed time across a clock change', () => {
  const text = 'Start|Item|Duration\n01:30|Load Out|1:00';
  expect(read(text, undefined, { ...day, date: '2027-03-13' }).items).toEqual(['01:30 +1-03:30 +1 Load Out']);
});

test('the reader never throws, and its answer is a valid preview', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'Start',
      'End',
      'Item',
      'Date',
      'Duration',
      '7pm',
      '12:00',
      '25:00',
      '0:30',
      '10-2',
      '20 min',
      'TBC',
      '-',
      '',
    ),
    fc.constantFrom(
      '12 March',
      '31/02/2027',
      '0000-01-01',
      '9999-12-31 23:59',
      '2027/03/13 01:30',
      'Friday',
      '1/2/99',
    ),
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ unit: fc.constantFrom(...'0123456789:./-hapm '), maxLength: 12 }),
  );
  const line = fc
    .tuple(fc.array(piece, { maxLength: 5 }), fc.constantFrom('|', ' '))
    .map(([cells, between]) => cells.join(between));
  const property = fc.property(fc.array(line, { maxLength: 8 }), (lines) => {
    previewSchema.parse(previewOf(readScheduleFile(tabOf(lines.join('\n')), day), day));
  });
  fc.assert(property, { seed: 20270312, numRuns: 3_000 });
});
