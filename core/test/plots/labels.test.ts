import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CANVAS } from '../../src/plots/geometry';
import { placeLabels } from '../../src/plots/labels';
import { numberOn } from '../../src/plots/lists';
import { SHAPE_TYPES, type PlotItem } from '../../src/plots/schemas';

const place = fc.oneof(fc.constantFrom(0, 0.5, 1), fc.double({ min: 0, max: 1, noNaN: true }));
const size = fc.option(fc.integer({ min: 8, max: 400 }), { nil: undefined, freq: 2 });
const shape = fc.record({
  type: fc.constantFrom(...SHAPE_TYPES),
  label: fc.oneof(
    fc.constantFrom('', 'W'.repeat(40), '東'.repeat(40)),
    fc.lorem().map((words) => words.slice(0, 40)),
    fc.string({ unit: 'grapheme', maxLength: 10 }),
  ),
  channel: fc.constantFrom('', '7', '32', '101-128'),
  x: place,
  y: place,
  rotation: fc.integer({ min: -360, max: 360 }),
  width: size,
  height: size,
});

test('labels never cover each other or leave the canvas, and none is lost or cut', () => {
  fc.assert(
    fc.property(fc.array(shape, { maxLength: 200, size: 'max' }), (items) => {
      const { labels, crowdedOut } = placeLabels({ items, stage: { width: 10, depth: 7.5, unit: 'm' } });
      const outside = labels.filter(
        ({ x, y, width, height }) =>
          Math.min(x, CANVAS.width - x) < width / 2 || Math.min(y, CANVAS.height - y) < height / 2,
      );
      const covering = labels.filter((a, index) =>
        labels
          .slice(0, index)
          .some(
            (b) =>
              Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 1e-9 &&
              Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 1e-9,
          ),
      );
      const drawn = (index, kind) =>
        labels.find((label) => label.index === index && label.kind === kind)?.lines.join('') ?? '';
      const lost = items.filter(
        (item, index) =>
          !crowdedOut.includes(index) &&
          (drawn(index, 'name').replace(/\s/g, '') !== item.label.replace(/\s/g, '') ||
            drawn(index, 'number') !== numberOn(item)),
      );
      expect({ outside, covering, lost }).toEqual({ outside: [], covering: [], lost: [] });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('ten drum mics in a pile each keep a full-size label and number', () => {
  const items = Array.from({ length: 10 }, (_, index): PlotItem => ({
    type: 'mic',
    label: `Rack tom ${index}`,
    channel: `${index + 1}`,
    x: 0.45 + (index % 4) * 0.02,
    y: 0.3 + Math.floor(index / 4) * 0.03,
    rotation: 0,
  }));
  const { labels, crowdedOut } = placeLabels({ items, stage: null });
  expect(crowdedOut).toEqual([]);
  expect(labels.filter(({ kind, fontSize }) => kind === 'name' && fontSize === 10)).toHaveLength(10);
});

test('a label with room is where format 1 drew it', () => {
  const items: PlotItem[] = [
    { type: 'riser', label: 'Drums', x: 0.5, y: 0.3, rotation: 0 },
    { type: 'mic', label: 'Vox 1', x: 0.25, y: 0.66, rotation: 0 },
    { type: 'monitor', label: 'Mix 1', x: 0.25, y: 0.8, rotation: 0 },
  ];
  const { labels } = placeLabels({ items, stage: null });
  expect(labels.map(({ x, y, height, fontSize, leader }) => [x, y - height / 2, fontSize, leader])).toEqual([
    [200, 64, 10, null],
    [100, 215, 10, null],
    [100, 253, 10, null],
  ]);
});
