import { expect, test } from 'vitest';
import { rowsOfPages } from '../../src/features/schedule-files/pdf-layout';
import { previewFile } from '../../src/features/schedule-files/preview';
import { tabsOf } from '../../src/features/schedule-files/tabs';
import { pdfOf } from './pdf';

const day = { date: '2027-03-12', timezone: 'America/Chicago' };
const rowsOf = async (bytes) => (await tabsOf(bytes))[0].rows.map(({ cells }) => cells);
const across = (y: number, ...texts: string[]) =>
  texts.flatMap((text, column) => (text ? [[[50, 120, 190, 350][column], y, text]] : [])) as any;

const TABLE = [
  [
    [230, 40, 'Spring tour'],
    ...across(80, 'Start', 'End', 'Item', 'Notes'),
    ...across(100, '9:00 AM', '11:00 AM', 'Load In', 'Dock B, behind the'),
    ...across(112, '', '', '', 'Main Street gate'),
    ...across(132, '4:00 PM', '', 'Soundcheck'),
    ...across(152, '5:30 PM', '', 'Dinner', 'Upstairs'),
  ].reverse(),
  [...across(40, '7:00 PM', '', 'Doors'), ...across(60, '8:00 PM', '9:30 PM', 'Show')],
] as any;

test('columns are rebuilt from positions, with empty and wrapped cells, over several pages', async () => {
  expect((await rowsOf(pdfOf(TABLE))).slice(1)).toEqual([
    ['Start', 'End', 'Item', 'Notes'],
    ['9:00 AM', '11:00 AM', 'Load In', 'Dock B, behind the Main Street gate'],
    ['4:00 PM', '', 'Soundcheck'],
    ['5:30 PM', '', 'Dinner', 'Upstairs'],
    ['7:00 PM', '', 'Doors'],
    ['8:00 PM', '9:30 PM', 'Show'],
  ]);
  const { rows } = await previewFile({ bytes: pdfOf(TABLE), day });
  expect(rows.map(({ label, start, end }) => [label, start / 60, end && end / 60])).toEqual([
    ['Load In', 9, 11],
    ['Soundcheck', 16, null],
    ['Dinner', 17.5, null],
    ['Doors', 19, null],
    ['Show', 20, 21.5],
  ]);
});

test('a line without a time is not joined to the row above when it is spaced like any other', async () => {
  const page = [
    ...across(100, '7:00 PM', 'Doors'),
    ...across(112, '', 'Merch'),
    ...across(124, '8:00 PM', 'Support'),
    ...across(136, '9:00 PM', 'Show'),
  ];
  expect((await rowsOf(pdfOf([page]))).map((cells) => cells[1])).toEqual([
    'Doors',
    'Merch',
    'Support',
    'Show',
  ]);
});

test('a centred heading stays over its short values, and a time centred beside a wrapped name keeps it', async () => {
  const page = [
    [50, 80, 'Start'],
    [150, 80, 'Item'],
    [300, 80, 'Stage'],
    [120, 100, 'Soundcheck with the'],
    [50, 106, '4:00 PM'],
    [260, 106, 'Main'],
    [120, 112, 'Strings'],
    [120, 132, 'Meet and greet in'],
    [50, 138, '5:00 PM'],
    [120, 144, 'Room 2'],
    [50, 164, '7:00 PM'],
    [120, 164, 'Doors'],
    [260, 164, 'Foyer'],
  ] as any;
  expect(await rowsOf(pdfOf([page]))).toEqual([
    ['Start', 'Item', 'Stage'],
    ['4:00 PM', 'Soundcheck with the Strings', 'Main'],
    ['5:00 PM', 'Meet and greet in Room 2'],
    ['7:00 PM', 'Doors', 'Foyer'],
  ]);
});

test('a panel beside the schedule is read apart from it', async () => {
  const panel = [
    'Hotel: The Larch',
    '12 Dock Street',
    'Chicago',
    'Check-out 11:00 AM',
    'Ask for Jo',
    'Room 4',
  ];
  const schedule = [
    ['9:00 AM', 'Load In'],
    ['4:00 PM', 'Soundcheck'],
    ['7:00 PM', 'Doors'],
    ['11:00 PM', 'Curfew'],
  ];
  const page = [
    ...panel.map((text, row) => [50, 100 + 12 * row, text]),
    ...schedule.flatMap((cells, row) =>
      cells.map((text, column) => [300 + 70 * column, 100 + 19 * row, text]),
    ),
  ] as any;
  expect(await rowsOf(pdfOf([page]))).toEqual([...panel.map((text) => [text]), ...schedule]);
});

test('a panel is read apart when its lines are level with the schedule’s, and a column of notes is not', async () => {
  const schedule = [
    ['9:00 AM', 'Load In'],
    ['4:00 PM', 'Soundcheck'],
    ['7:00 PM', 'Doors'],
    ['11:00 PM', 'Curfew'],
  ];
  const beside = (texts: string[]) =>
    pdfOf([schedule.flatMap(([time, name], row) => across(100 + 19 * row, time, name, '', texts[row]))]);
  const panel = await previewFile({
    bytes: beside(['HOTEL', 'The Larch', 'Wi-Fi: Backstage', 'Password: owl']),
    day,
  });
  expect(panel.details.map(({ label }) => label)).toEqual(['HOTEL', 'Wi-Fi']);
  expect(panel.rows.map(({ label, note }) => [label, note])).toEqual(
    schedule.map(([, name]) => [name, null]),
  );
  const notes = await previewFile({ bytes: beside(['Dock B', 'Contact: Jo', 'Parking: rear', 'Hard']), day });
  expect(notes.rows.map(({ note }) => note)).toEqual(['Dock B', 'Contact: Jo', 'Parking: rear', 'Hard']);
});

test('times in larger type keep the names that their tops are level with', () => {
  const piece = (left: number, baseline: number, size: number, text: string) => ({
    left,
    right: left + (text.length * size) / 2,
    baseline,
    size,
    text,
  });
  const page = ['Rig', 'Focus', 'Lunch'].flatMap((name, row) => [
    piece(40, 104.7 + 60 * row, 14, `${9 + row}:00 AM`),
    piece(200, 100 + 60 * row, 9, name),
    piece(200, 111 + 60 * row, 9, 'Hall'),
  ]);
  const timed = rowsOfPages([page]).filter(([time]) => time);
  expect(timed.map(([time, name]) => `${time} ${name.split(' ')[0]}`)).toEqual([
    '9:00 AM Rig',
    '10:00 AM Focus',
    '11:00 AM Lunch',
  ]);
});

test('a page without text is named', async () => {
  const [{ omitted }] = await tabsOf(pdfOf([across(100, '7:00 PM', 'Doors'), []]));
  expect(omitted).toEqual(['Page 2 is blank or a picture, and was not read']);
});

test.each([
  ['a scan', pdfOf([[]]), 'That PDF is a scan or a picture'],
  ['a locked file', pdfOf(TABLE, { locked: true }), 'That PDF is locked with a password'],
  ['a file that was cut short', pdfOf(TABLE).subarray(0, 60), 'That PDF is damaged'],
  ['a book', pdfOf(Array.from({ length: 201 }, () => [])), 'at most 200 pages'],
])('%s is refused with its cause', async (_kind, bytes, message) => {
  await expect(tabsOf(bytes)).rejects.toThrow(message);
});
