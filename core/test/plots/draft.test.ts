import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftOf, isUnsaved, reduceDraft, UNDO_LIMIT, type DraftAction } from '../../src/plots/draft';
import { CANVAS, placeOf, shapeAt, SHAPES } from '../../src/plots/geometry';
import {
  PLOT_ITEM_LIMIT,
  plotInput,
  SHAPE_TYPES,
  type PlotItem,
  type ShapeType,
} from '../../src/plots/schemas';
import { realSizeOf } from '../../src/plots/stage';
import { panned, positionUnder, WHOLE_CANVAS, zoomedAbout } from '../../src/plots/viewport';

const shape = (type: ShapeType, x = 0.5, y = 0.5, rotation = 0): PlotItem => ({
  type,
  label: '',
  x,
  y,
  rotation,
});
const open = (items: PlotItem[] = []) =>
  draftOf({ id: 'p', showId: 's', title: 'Main', items, updatedAt: '', version: 1 });
const after = (actions: DraftAction[], draft = open()) => actions.reduce(reduceDraft, draft);

test('a touch takes the nearest gear, then the topmost platform', () => {
  const items = [shape('mic', 0.5), shape('di', 0.55), shape('riser', 0.3), shape('stage')];
  const at = (x: number, y = 0.5) => shapeAt(items, { x, y }, 26);
  expect([at(0.51), at(0.54), at(0.6), at(0.3), at(0.8), at(0.01)]).toEqual([0, 1, 1, 2, 3, null]);
});

test('a turned shape is touched where it is drawn', () => {
  const point = { x: 0.5, y: 0.5 + 38 / 300 };
  expect(shapeAt([shape('riser')], point, 0)).toBeNull();
  expect(shapeAt([shape('riser', 0.5, 0.5, 90)], point, 0)).toBe(0);
});

test('stage right is the left of the drawing', () => {
  expect(placeOf({ x: 0.1, y: 0.9 })).toBe('Downstage right');
});

test('new shapes do not hide each other, and stop at the limit', () => {
  const { items } = after(Array(PLOT_ITEM_LIMIT + 1).fill({ type: 'add', shape: 'mic' })).content;
  expect(items).toHaveLength(PLOT_ITEM_LIMIT);
  expect(new Set(items.slice(0, 40).map(({ x, y }) => `${x} ${y}`)).size).toBe(40);
});

test.each(SHAPE_TYPES)('each new %s lies clear of the canvas’s edge', (type) => {
  const { items } = after(Array(50).fill({ type: 'add', shape: type })).content;
  const overhangs = items.flatMap(({ x, y }) => [
    SHAPES[type].width / 2 - Math.min(x, 1 - x) * CANVAS.width,
    SHAPES[type].height / 2 - Math.min(y, 1 - y) * CANVAS.height,
  ]);
  expect(Math.max(...overhangs)).toBeLessThan(0.01 - CANVAS.grid / 2);
  expect(items[1]).not.toEqual(items[0]);
});

test('a stage takes its real proportions, and what is on it stays on it', () => {
  const size = { width: 6, depth: 6, unit: 'm' } as const;
  const { content } = after([{ type: 'stage', size }], open([shape('stage'), shape('riser', 0.95)]));
  expect(content.items).toMatchObject([
    { width: 240, height: 240 },
    { x: 0.8, y: 0.5 },
  ]);
  expect(realSizeOf(content.items[1], content)).toBe('2 × 1.5 m');
});

test('a pinch keeps its point in place, and the view stays on the canvas', () => {
  const point = { x: 0.25, y: 0.75 };
  const view = zoomedAbout(WHOLE_CANVAS, point, 2);
  expect(positionUnder(view, point)).toEqual(point);
  expect(panned(view, [900, 900])).toEqual({ x: 0.25, y: 0.25, zoom: 2 });
});

test('a typed label is undone in one step', () => {
  const typing = ['L', 'Le', 'Lead'].map((label): DraftAction => ({ type: 'label', label }));
  const draft = after([{ type: 'select', index: 0 }, ...typing, { type: 'undo' }], open([shape('mic')]));
  expect(draft.content.items).toEqual([shape('mic')]);
  expect(isUnsaved(draft)).toBe(false);
});

test('an edit made while a save travels stays unsaved', () => {
  const sent = after([{ type: 'add', shape: 'mic' }]);
  const saved: DraftAction = { type: 'saved', content: sent.content, version: 2 };
  expect(isUnsaved(after([saved], sent))).toBe(false);
  expect(isUnsaved(after([{ type: 'turn', degrees: 15 }, saved], sent))).toBe(true);
});

test('any edits leave a plot that the server takes, and all can be undone', () => {
  const distance = fc.integer({ min: -900, max: 900 });
  const action = fc.oneof(
    fc.constantFrom(...SHAPE_TYPES).map((type) => ({ type: 'add', shape: type })),
    fc.tuple(distance, distance).map(([right, down]) => ({ type: 'moveBy', right, down })),
    distance.map((degrees) => ({ type: 'turn', degrees })),
    fc.tuple(distance, distance).map(([wider, deeper]) => ({ type: 'growBy', wider, deeper })),
    fc
      .integer({ min: 1, max: 500 })
      .map((width) => ({ type: 'stage', size: { width, depth: 6, unit: 'ft' } })),
    fc.constantFrom(
      { type: 'duplicate' },
      { type: 'remove' },
      { type: 'undo' },
      { type: 'select-next', step: -1 },
    ),
  ) as fc.Arbitrary<DraftAction>;
  fc.assert(
    fc.property(fc.array(action, { maxLength: 60, size: 'max' }), (actions) => {
      const draft = after(actions);
      expect(plotInput.parse(draft.content)).toEqual(draft.content);
      expect(draft.selected ?? -1).toBeLessThan(draft.content.items.length);
      expect(isUnsaved(after(Array(UNDO_LIMIT).fill({ type: 'undo' }), draft))).toBe(false);
    }),
    { seed: 1 },
  );
});
