import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { labelKey } from '../src/schedule/items';
import { previewOf } from '../src/schedule-files/preview';
import { readScheduleFile } from '../src/schedule-files/read';
import { previewSchema } from '../src/schedule-files/schemas';
import { readField } from '../src/typed-time/field';
import { readQuickEntry } from '../src/typed-time/line';
import { HOSTILE_UNITS } from './hostile-text';

const seeded = { seed: 20270314, numRuns: 150 };
const day = { date: '2027-03-12', timezone: 'America/Chicago' };
const unit = fc.constantFrom(...HOSTILE_UNITS, 'Doors ', '8:30', ' PT', 'Travel ', '\t');
const run = fc.tuple(unit, fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 400 })));
const hostile = fc
  .array(run, { maxLength: 5 })
  .map((runs) => runs.map(([piece, count]) => piece.repeat(count)).join(''));

afterEach(() => vi.restoreAllMocks());

/** How many characters go through `normalize`, the dearest step of any reader. */
function charactersNormalised(work: () => unknown): number {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  normalize.mockClear();
  work();
  return normalize.mock.contexts.reduce((sum: number, text) => sum + String(text).length, 0);
}

test('any typed text gives a forward span, a question or a reason', () => {
  const property = fc.property(hostile, fc.option(fc.nat(2_000)), (text, after) => {
    const line = readQuickEntry(text, { day, after });
    if (line.kind === 'unreadable') expect(line.message).not.toBe('');
    else {
      expect(line.label).not.toBe('');
      for (const { start, end } of line.kind === 'ask' ? line.choices : [line]) {
        expect(end ?? Infinity).toBeGreaterThan(start);
      }
    }
    const endOf = '2027-03-13T01:00:00.000Z';
    const end = readField({ text }, { day, endOf });
    expect(end.kind === 'set' ? end.instant > endOf : end.message !== '').toBe(true);
  });
  fc.assert(property, { ...seeded, numRuns: 1_000 });
});

test('a hostile row costs a sheet no other row, and work in proportion to its length', () => {
  const property = fc.property(hostile, hostile, (label, note) => {
    const cells = [
      ['Time', 'Item', 'Notes'],
      ['6pm', 'Dinner'],
      ['7pm', label, note],
      ['9pm', 'Show'],
    ];
    const rows = cells.map((each, index) => ({ line: index + 1, cells: each }));
    const contents = { rows, lines: cells.map((each) => each.join(',')) };
    const work = charactersNormalised(() => {
      const { items, problems } = previewSchema.parse(previewOf(readScheduleFile(contents, day), day));
      // "Times PT" rightly holds for the whole sheet.
      fc.pre(!problems.some(({ message }) => message.includes('names another time zone')));
      expect([items[0].label, items.at(-1).label]).toEqual(['Dinner', 'Show']);
      expect(items.length + problems.length).toBeGreaterThanOrEqual(3);
    });
    expect(work).toBeLessThan(4 * (label.length + note.length) + 1_000);
  });
  fc.assert(property, seeded);
});

test('a list of hostile lines gives a valid preview, with work in proportion to its length', () => {
  const property = fc.property(fc.array(hostile, { maxLength: 4 }), (lines) => {
    const contents = { lines, rows: lines.map((text, index) => ({ line: index + 1, cells: [text] })) };
    const work = charactersNormalised(() =>
      previewSchema.parse(previewOf(readScheduleFile(contents, day), day)),
    );
    expect(work).toBeLessThan(6 * lines.join('').length + 1_000);
  });
  fc.assert(property, seeded);
});

test('labels are one whatever their spaces and hyphens, unless those part two numbers', () => {
  expect(new Set(['Load In', 'Load-in', 'LOADIN', 'load \u2013 in.'].map(labelKey)).size).toBe(1);
  expect(labelKey('Set 1')).toBe(labelKey('set1'));
  expect(labelKey('Set 1-2')).not.toBe(labelKey('Set 12'));
});
