import { expect, test } from 'vitest';
import { alternativeTo, noCorrections } from '../../src/schedule-files/corrections';
import { splitDaysAcross } from '../../src/schedule-files/days-across';
import { narrowingOf } from '../../src/schedule-files/near-day';
import { previewOfTabs } from '../../src/schedule-files/preview';
import { reviewOf } from '../../src/schedule-files/review';
import { choicesWith } from '../../src/tables/choices';
import { day, readText, tabOf } from './reading';

const hours = (rows) => rows.map(({ label, start }) => [label, start / 60]);
const itemsOf = (text: string, choices?) => hours(readText(text, choices).rows.map(({ row }) => row));
const forgetful = () => undefined;

test('a heading that names the half of the day settles bare times, which stay marked as guesses', () => {
  const text = 'Friday morning\n9:00 Load In\n10:00 Focus\n\nFriday evening\n6:40 Opener\n8:00 Headliner';
  expect(itemsOf(text).map(([, start]) => Math.floor(start))).toEqual([9, 10, 18, 20]);
  expect(itemsOf('Evening:\n\nMain Stage\n7:00 Opener\n8:00 Headliner')[0]).toEqual(['Opener', 19]);
  expect(readText(text).rows[2].guesses.map(({ about }) => about)).toEqual(['half']);
});

test('an evening does not reach the next stage’s list', () => {
  const text = 'Friday evening\n7:00 Opener\n8:00 Headliner\n\nWorkshop Tent\n10:00 Banjo\n11:00 Fiddle';
  expect(itemsOf(text).map(([, start]) => start)).toEqual([19, 20, 10, 11]);
});

test.each(['March 11 -12, 2027 | Park Hotel', '11-12 March', 'March 11 & 12'])(
  'the footer “%s” does not end the day above it',
  (footer) => {
    expect(itemsOf(`Friday 12 March\n9am Load In\n${footer}\n7pm Doors`)).toEqual([
      ['Load In', 9],
      ['Doors', 19],
    ]);
  },
);

test('a span of days heads what is below it when the day above is not among them', () => {
  expect(itemsOf('March 11\n9am Rig\nMarch 12-13\n7pm Doors')).toEqual([['Doors', 19]]);
  expect(readText('March 11-13\n7pm Doors').rows[0].guesses[0].about).toBe('day');
});

test('a column of dates such as “Fr, 12.3.” keeps the days apart', () => {
  const text = ['Fr, 12.3.|18:00|Ash', 'Fr, 12.3.|20:00|Elm', 'Sa, 13.3.|18:00|Oak', 'Sa, 13.3.|20:00|Yew'];
  expect(itemsOf(text.join('\n')).map(([label]) => label)).toEqual(['Ash', 'Elm']);
  expect(itemsOf('Doors 7.10.\nShow 8.10.').map(([label]) => label)).toEqual(['Doors', 'Show']);
});

test('a time that runs into its name is read', () => {
  expect(itemsOf('08:00Bus call\n7:00pmDoors')).toEqual([
    ['Bus call', 8],
    ['Doors', 19],
  ]);
});

test('a slash inside a name does not cut a run of times into wrong items', () => {
  const { rows } = readText('Day 1 7:45am - Registration / Breakfast 8:45am - Welcome');
  expect(rows.map(({ guesses }) => guesses[0]?.about)).toEqual(['time']);
});

test('a long name after its time is cut and marked, with the whole in its note', () => {
  const name = 'A panel on touring '.repeat(8).trim();
  const [{ row, guesses }] = readText(`9:30 AM ${name}`).rows;
  expect([row.start, row.note, guesses[0].about]).toEqual([570, name, 'name']);
});

test('a gear list is not preferred to the schedule for having more numbers', () => {
  const gear = tabOf(['0|1|Mixer', '0|2|Speaker', '0|4|Stand', '0|6|Cable'].join('\n'));
  expect(previewOfTabs([gear, tabOf('7pm Doors\n8pm Show')], day).tab).toBe(1);
});

test.each([
  'Thu 11 March|||Fri 12 March\nStart|Title|Room|Start|Title|Room\n9:00 AM|Rig|Hall|7:00 PM|Doors|Foyer',
  'Time|Thursday|Friday\n9:00 AM|Rig|\n7:00 PM||Doors',
])('days side by side are each a tab', (text) => {
  const preview = previewOfTabs(splitDaysAcross(tabOf(text), day.date), day);
  expect(hours(preview.rows)).toEqual([['Doors', 19]]);
  expect(preview.tabs.map(({ dates }) => dates)).toEqual([['2027-03-11'], ['2027-03-12']]);
});

test('a hotel’s two dates do not split a sheet', () => {
  const tab = tabOf('Hotel|11 March|13 March\n9:00 AM|10:00 AM|11:00 AM');
  expect(splitDaysAcross(tab, day.date)).toEqual([tab]);
});

test.each([
  ['7pm Doors then show 8pm', { label: 'Doors then show', start: 20 * 60 }],
  ['7:00 PM 8:00 PM Doors', { end: null }],
  ['Tickets are held until 6pm', { leftOut: true }],
  ['Rig\n9am\nFocus\n1pm\nLunch', { label: 'Rig' }],
  ['Time|Act\n18:00|Ash\n|18:30-19:15', { start: 18.5 * 60, end: 19.25 * 60 }],
])('the guess in “%s” has its other reading ready', (text, patch) => {
  const [{ row, guesses }] = readText(text).rows;
  expect(alternativeTo(guesses[0], row, 'h12').patch).toMatchObject(patch);
});

test('a guessed column has the other one ready', () => {
  const text = '6:00 PM|Folk|Ash\n7:00 PM|Punk|Elm\n8:00 PM|Jazz|Oak';
  const { rows, table } = readText(text);
  const { choice, name } = rows[0].guesses[0].instead as any;
  expect([name, rows[0].guesses[0].message]).toEqual([
    'Ash',
    'Taken: Column A as the start, Column B as the name',
  ]);
  const columns = choicesWith(table.columns, choice, false);
  expect(itemsOf(text, { columns }).map(([label]) => label)).toEqual(['Ash', 'Elm', 'Oak']);
});

test.each([
  ['a date on each row', (date) => `${date}|9:00 AM|Rig\n${date}|11:00 PM|Curfew\n${date}|1:00 AM|Bus`],
  ['a date on its first row', (date) => `${date}|9:00 AM|Rig\n|11:00 PM|Curfew\n|1:00 AM|Bus`],
  ['a heading', (date) => `${date}\n|9:00 AM|Rig\n|11:00 PM|Curfew\n|1:00 AM|Bus`],
])('a day with %s reads the same without the far-off days of its tab', (_kind, write) => {
  const dates = [10, 11, 12, 13, 14, 15].map((each) => `2027-03-${each}`);
  const tab = tabOf(['Date|Start|Item', ...dates.map(write)].join('\n'));
  const narrow = narrowingOf(tab, day, forgetful);
  for (const date of dates) {
    const rowsIn = (each) => reviewOf([each], { ...day, date }, noCorrections(0), forgetful).rows;
    expect(narrow(date).rows.length).toBeLessThan(tab.rows.length);
    expect(rowsIn(narrow(date))).toEqual(rowsIn(tab));
    expect(rowsIn(tab).length).toBeGreaterThan(1);
  }
});
