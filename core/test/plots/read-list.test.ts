import { expect, test } from 'vitest';
import { shapesOfLines, withLine, withLines, withoutLine } from '../../src/plots/lists';
import { readList } from '../../src/plots/read-list';
import { contentOf, type PlotItem } from '../../src/plots/schemas';

const tabOf = (...lines: string[]) => ({
  lines,
  rows: lines.map((text, index) => ({ line: index + 1, cells: text.split('\t') })),
});
const cells = ({ lines }) => lines.map((line) => Object.values(line).filter(Boolean).join('|'));

test('a rider gives each list from under its own headings, and names what it left out', () => {
  const rider = tabOf(
    'Input\tInstrument\tMic/DI\tStand\t48 V\tInsert',
    'DRUMS',
    'Ch 1\tKick\tD6\tShort\t\tGate',
    'Input\tInstrument\tMic/DI\tStand\t48 V\tInsert',
    '17-18\tKeys\tDI\t\t48V\t',
    '19\tHarp\tDI\t\tif active\t',
    'Mix\tMusician\tType\tNotes',
    '1\tAna\tIEM\tOwn pack',
  );
  const inputs = readList(rider, 'inputs');
  expect(cells(inputs)).toEqual(['1|Kick|D6|Short|Gate', '17-18|Keys|DI|true', '19|Harp|DI|48 V: if active']);
  expect(inputs.remarks).toEqual(['DRUMS', 'Musician', 'Ana'].map((word) => expect.stringContaining(word)));
  expect(cells(readList(rider, 'mixes'))).toEqual(['1|Ana|IEM|Own pack']);
});

test.each([
  [['1. Kick - Beta 52 - short boom', '2. Snare top - SM57 - clip']],
  [['1\tKick\tBeta 52\tshort boom', '2\tSnare top\tSM57\tclip']],
  [['Kick\tBeta 52\tshort boom', 'Snare top\tSM57\tclip']],
])('a list without headings is read by what its columns hold: %j', (lines) => {
  expect(cells(readList(tabOf(...lines), 'inputs'))).toEqual([
    '1|Kick|Beta 52|short boom',
    '2|Snare top|SM57|clip',
  ]);
});

test('a ruled table among a rider’s sentences keeps its sources', () => {
  const sentences = ['Our van is 7 m long', '1. Send the contract', '2. Book the hotel', '3. Call us'];
  const rider = tabOf(
    '\t#\tWhat we play\tMic\tStand\t',
    '\t---\t:---\t---\t---\t',
    '\t1\tCajón - front\tPZM\t—\t',
    '\t2\tFiddle\tDPA 4099\tClip\t',
    ...sentences,
  );
  const reading = readList(rider, 'inputs');
  expect(cells(reading)).toEqual(['1|Cajón - front|PZM', '2|Fiddle|DPA 4099|Clip']);
  expect(reading.remarks).toEqual(sentences.map((text) => expect.stringContaining(text)));
});

test('a printed table’s wrapped cells and crowded numbers are put back', () => {
  const page = tabOf(
    'Ch\tInstrument\tInput',
    '9\tBanjo\tKM 184 or',
    '\t\tC451',
    '10 Tuba\t\tRE20',
    '\tVOICES',
  );
  const reading = readList(page, 'inputs');
  expect(cells(reading)).toEqual(['9|Banjo|KM 184 or C451', '10|Tuba|RE20']);
  expect(reading.remarks).toEqual([
    expect.stringMatching(/^Joined “C451”/),
    expect.stringMatching(/^Left out “VOICES”/),
  ]);
});

test('a column that is not read is named, unless that was chosen', () => {
  const tab = tabOf('Ch\tSource\tStage box', '1\tKick\tA1');
  expect(readList(tab, 'inputs').remarks).toEqual([expect.stringContaining('the column “Stage box”')]);
  expect(readList(tab, 'inputs', [{ position: 2, field: null }]).remarks).toEqual([]);
});

test('a chosen column is read as chosen', () => {
  const choices = [
    { position: 1, field: 'mic' },
    { position: 2, field: 'source' },
  ];
  expect(readList(tabOf('1\tSM57\tSnare'), 'inputs', choices).lines).toMatchObject([
    { source: 'Snare', mic: 'SM57' },
  ]);
});

test('lines and shapes stay tied by their channel', () => {
  const shape = (type, label, channel?): PlotItem => ({ type, label, channel, x: 0.5, y: 0.5, rotation: 0 });
  const items = [shape('drums', '', '1-2'), shape('mic', 'KICK'), shape('monitor', '', '1')];
  const lines = ['Kick', 'Snare', 'Bass'].map((source, index) => ({ channel: `${index + 1}`, source }));
  const pasted = withLines(contentOf({ title: '', items }), 'inputs', lines);
  expect(shapesOfLines(pasted.items, 'inputs', pasted.inputs)).toEqual([1, 0, null]);

  const renumbered = withLine(pasted, 'inputs', { channel: '10', source: 'Kick' }, 0);
  expect(renumbered.inputs.map(({ channel }) => channel)).toEqual(['2', '3', '10']);
  expect(renumbered.items.map(({ channel }) => channel)).toEqual(['1-2', '10', '1']);
  expect(withoutLine(renumbered, 'inputs', 2).items.map(({ channel }) => channel)).toEqual(['1-2', '', '1']);
});
