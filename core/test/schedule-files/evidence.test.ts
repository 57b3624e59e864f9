import { describe, expect, test } from 'vitest';
import { previewOfTabs } from '../../src/schedule-files/preview';
import { formatMarkedClock } from '../../src/time/format';
import { day, readText, tabOf } from './reading';

/** Each row as "19:00 Doors @ Main ?half", with what was guessed after the question marks. */
function rowsOf(text: string, choices?) {
  return readText(text, choices).rows.map(({ row: { start, end, label, stage }, guesses }) => {
    const times = [start, ...(end ? [end] : [])].map((clock) => formatMarkedClock(clock, 24)).join('-');
    return [times, label, stage && `@ ${stage}`, ...guesses.map(({ about }) => `?${about}`)]
      .filter(Boolean)
      .join(' ');
  });
}

test.each([
  ['9am Load In\n7pm Doors\n1am Bus call', ['09:00 Load In', '19:00 Doors', '01:00 +1 Bus call']],
  ['9am Load In\n4:00 Soundcheck', ['09:00 Load In', '16:00 Soundcheck ?half']],
  ['11pm Load Out\n5am Bus call', ['23:00 Load Out', '05:00 +1 Bus call ?day']],
  ['11pm Curfew\n7am Load In\n1pm Lunch', ['23:00 Curfew', '07:00 Load In ?day', '13:00 Lunch ?day']],
  ['3:30am Crew call\n8:30am On air', ['03:30 Crew call ?day', '08:30 On air']],
  ['1pm Lunch\n4am Soundcheck\n7pm Doors', ['13:00 Lunch', '04:00 Soundcheck ?half', '19:00 Doors']],
  ['00:30 Late DJ\n23:00 Headliner\n21:30 Support', ['00:30 +1 Late DJ', '23:00 Headliner', '21:30 Support']],
  ['Load In was 2pm, now 3pm', ['15:00 Load In was 2pm, now ?time']],
  ['The bar closes at 11pm sharp', ['23:00 The bar closes sharp ?time']],
  ['2:00 PM   3:00 PM   Focus', ['14:00-15:00 Focus ?time']],
  ['12:00 NOON Backline\n13u00-13u50 Opener', ['12:00 Backline', '13:00-13:50 Opener']],
  ['7pm Doors\n\nTomorrow\n2pm Load In', ['19:00 Doors', '14:00 Load In ?day']],
  ['Friday evening\n7pm Doors\nSaturday evening\n6pm Doors', ['19:00 Doors']],
  ['Set times for 13 March\n6pm Doors\npetek 12. 03.\n7pm Doors', ['19:00 Doors']],
  ['Doors: 7pm\n\nSCHEDULE\n2pm Load In\n7-8pm Doors', ['14:00 Load In', '19:00-20:00 Doors']],
  ['Time|Activity|Name\n7pm|Doors|House', ['19:00 Doors ?column']],
  ['Time|Who|Description\n7pm|House|Doors', ['19:00 Doors ?column']],
  [
    '11pm Curfew\n3:30am Crew call\n9am On air',
    ['23:00 Curfew', '03:30 +1 Crew call ?day', '09:00 On air ?day'],
  ],
  ['Curfew 23:00\n\nSCHEDULE\n06:30 Rigging', ['23:00 Curfew', '06:30 Rigging']],
  ['Sat 13 March: 2pm Load In\n7pm Doors', ['19:00 Doors ?day']],
  ['搬入１３：００〜１４：００\n18:00開場', ['13:00-14:00 搬入', '18:00 開場']],
  ['Doors 19:00\nTickets 21.50', ['19:00 Doors', '21:50 Tickets ?time']],
  ['Opener|2100|2200\nHeadliner|2230|2345', ['21:00-22:00 Opener ?column', '22:30-23:45 Headliner ?column']],
  ['Time|Item|Day\n7pm|Doors|Two', ['19:00 Doors ?day']],
  ['Load In\n2:00 PM\nDoors\n7:00 PM', ['14:00 Load In', '19:00 Doors']],
  ['Spring tour\n2:00 PM\nLoad In\n7:00 PM\nDoors', ['14:00 Load In ?name', '19:00 Doors ?name']],
  ['2:00 PM\n7:00 PM\nLoad In\nDoors', []],
  [
    'Time|Act\n19:00|A\n20:00|B\nTime|Act\n19:00|C\n20:00|D',
    ['19:00 A', '20:00 B', '19:00 C ?day', '20:00 D ?day'],
  ],
  [
    'Start|Item|Duration\n13:00|Talk|30\n|Break|soon 5\n|Panel|30',
    ['13:00-13:30 Talk', '13:30-14:00 Panel ?time'],
  ],
])('%j is read as %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test.each([
  [
    'Main Stage\n7pm Opener\nSecond Stage\n8pm Folk',
    ['19:00 Opener @ Main Stage', '20:00 Folk @ Second Stage'],
  ],
  ['"Bowl Stage" (by the lake)\n7pm Opener', ['19:00 Opener @ Bowl Stage']],
  ['Time|Act\nMain Stage|\n7pm|Opener', ['19:00 Opener @ Main Stage']],
  [
    'The Barn\n7pm A\n8pm B\n\nThe Field\n7pm C\n9pm D',
    [
      '19:00 A @ The Barn ?stage',
      '20:00 B @ The Barn ?stage',
      '19:00 C @ The Field ?stage',
      '21:00 D @ The Field ?stage',
    ],
  ],
  ['Harbour Lights\n7pm Doors\n8pm Show', ['19:00 Doors', '20:00 Show']],
  ['MAIN STAGE\n8pm Show\n\nTRAVEL\n11pm Bus call', ['20:00 Show @ MAIN STAGE', '23:00 Bus call']],
])('the stages of %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test.each([
  ['Promoter Jo 555-0100', 'Promoter', 'Jo 555-0100'],
  ['Promoter Jo 830-1200', 'Promoter', 'Jo 830-1200'],
  ['Hotel check-out 11am', 'Hotel', 'check-out 11am'],
  ['Hotel: The Larch\n  Check-in: 3:00 PM', 'Hotel', 'The Larch\nCheck-in: 3:00 PM'],
  ['HOTEL\nThe Larch\n1200 Main St', 'HOTEL', 'The Larch\n1200 Main St'],
  ['Wi-Fi password: 1030-1145', 'Wi-Fi password', '1030-1145'],
  ['Tour manager: Sam, +44 7700 900123', 'Tour manager', 'Sam, +44 7700 900123'],
])('%j is a detail', (line, label, text) => {
  expect(readText(`7pm Doors\n\n${line}`)).toMatchObject({
    rows: [{ row: { label: 'Doors' } }],
    details: [{ label, text }],
    problems: [],
  });
});

test.each(['Hotel lobby call: 9am', '9am Hotel check-out', 'Promoter dinner 9am', 'Hotel: 9am'])(
  '%j is an item',
  (line) => {
    expect(readText(line)).toMatchObject({ rows: [{ row: { start: 9 * 60 } }], details: [] });
  },
);

test('neither the title of the schedule nor a pair of times is taken for a detail', () => {
  expect(readText('Hotel: The Larch\nSchedule\n7pm Doors\nOpener 2100 2200')).toMatchObject({
    details: [{ label: 'Hotel', text: 'The Larch' }],
    problems: [{ line: 4 }],
  });
});

test('a line indented under an item is its note', () => {
  expect(readText('2pm Load In\n    Dock B only\n7pm Doors').rows[0].row.note).toBe('Dock B only');
});

describe('a person’s choices', () => {
  test('give a line a time, or make it a note, a detail or nothing', () => {
    const text = '2pm Load In\nDock B only\nSoundcheck TBD\n7pm Doors\nThe bar closes at 11pm\n9pm Raffle';
    const lines = [
      { line: 2, role: 'note' },
      { line: 3, role: 'item', start: 16 * 60 },
      { line: 5, role: 'detail' },
      { line: 6, role: 'left-out' },
    ];
    const { source, details, problems, rows } = readText(text, { lines });
    expect(rowsOf(text, { lines })).toEqual(['14:00 Load In', '16:00 Soundcheck', '19:00 Doors']);
    expect(source.map(({ role }) => role)).toEqual(['item', 'note', 'item', 'item', 'detail', 'left-out']);
    expect([rows[0].row.note, details, problems]).toEqual([
      'Dock B only',
      [{ label: 'Note', text: 'The bar closes at 11pm' }],
      [],
    ]);
  });

  test('give a table’s row a time, and bring in a row of another day', () => {
    const lines = [
      { line: 2, role: 'item', start: 16 * 60, end: 17 * 60 },
      { line: 3, role: 'item' },
    ];
    expect(rowsOf('Date|Time|Item\n12 March|TBD|Soundcheck\n13 March|7pm|Doors', { lines })).toEqual([
      '16:00-17:00 Soundcheck',
      '19:00 Doors',
    ]);
  });

  test('say which column is which', () => {
    const text = 'Time|Activity|Name|Ref\n7pm|Set|Marigold|k1';
    const columns = [
      { position: 1, field: null },
      { position: 2, field: 'label' },
    ];
    expect(rowsOf(text, { columns })).toEqual(['19:00 Marigold']);
    expect(readText(text, { columns }).source[1].cells.map(({ field }) => field)).toEqual([
      'start',
      null,
      'label',
      null,
    ]);
    expect(readText(text).table.key).toBe(readText('TIME|activity|Name|Ref\n8pm|a|b|c').table.key);
  });

  test('pick the tab', () => {
    const tabs = [
      { ...tabOf('7pm Doors\n8pm Show'), name: 'Band' },
      { ...tabOf('2pm Load In'), name: 'Crew' },
    ];
    expect(previewOfTabs(tabs, day)).toMatchObject({
      tab: 0,
      problems: [{ message: expect.stringContaining('Crew') }],
    });
    expect(previewOfTabs(tabs, day, { tab: 1 })).toMatchObject({
      items: [{ label: 'Load In' }],
      problems: [],
    });
  });
});
