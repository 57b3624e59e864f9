// Where each label and channel number goes. The app, the guest page and the PDF all draw this one result.
import { between, CANVAS, isPlatform, SHAPES, sizeOf, turned, type Offset, type Size } from './geometry';
import { widthOfText, wrapped } from './label-text';
import { numberOn } from './lists';
import type { PlotContent, PlotItem } from './schemas';
import { formatStageSize, measuredStage } from './stage';

// All lengths are in canvas units.
export const LINE_HEIGHT = 1.1;
/** How far below a line's middle its baseline is, in ems. */
export const BASELINE = 0.35;
const GAP = 4;
const LINE_WIDTH = 78;
const FONT_SIZE = 10;
const NUMBER = { fontSize: 8, height: 12, padding: 3 };
const DISTANCES = [0, 8, 16, 26, 38, 52, 70];
const DIRECTIONS: Offset[] = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [1, 1],
  [-1, 1],
  [1, -1],
  [-1, -1],
];

interface Point {
  x: number;
  y: number;
}
/** `x` and `y` are its centre. */
export type Box = Point & Size;

export interface PlacedLabel extends Box {
  /** Its shape's, among the items. */
  index: number;
  kind: 'number' | 'name' | 'size';
  lines: string[];
  fontSize: number;
  /** A line from it to its shape, when it could not stay in its usual place. */
  leader: [from: Point, to: Point] | null;
}

export interface Labelling {
  labels: PlacedLabel[];
  /** The shapes whose label or number found no room, which must be listed beside the drawing. */
  crowdedOut: number[];
}

type Text = Pick<PlacedLabel, 'lines' | 'fontSize' | 'width' | 'height'>;

interface Request extends Pick<PlacedLabel, 'index' | 'kind'> {
  /** What it is about. */
  subject: Box;
  home: Point;
  text: Text;
  smaller: () => Text;
}

const CELL = 2;
const COLUMNS = CANVAS.width / CELL;
const TAKEN = { byLabel: 1, byDrawing: 2, byEither: 3, byEdge: 4, byAny: 7 };

/** Which cells of the canvas are taken, so that trying a place costs the same however full the plot is. */
class Floor {
  private readonly cells = new Uint8Array((COLUMNS * CANVAS.height) / CELL);

  private everyCell({ x, y, width, height }: Box, visit: (cell: number) => boolean): boolean {
    const left = Math.max(0, Math.floor((x - width / 2) / CELL));
    const right = Math.min(CANVAS.width, x + width / 2) / CELL;
    const bottom = Math.min(CANVAS.height, y + height / 2) / CELL;
    for (let row = Math.max(0, Math.floor((y - height / 2) / CELL)); row < bottom; row++) {
      for (let column = left; column < right; column++) if (!visit(row * COLUMNS + column)) return false;
    }
    return true;
  }

  isFree(box: Box, of: number): boolean {
    return this.everyCell(box, (cell) => ((this.cells[cell] ?? 0) & of) === 0);
  }

  occupy(box: Box, by: number): void {
    this.everyCell(box, (cell) => (this.cells[cell] = (this.cells[cell] ?? 0) | by) > 0);
  }
}

/** The level box around a shape. */
function boundsOf(item: PlotItem): Box {
  const { width, height } = sizeOf(item);
  const [cos, sin] = turned([1, 0], item.rotation).map(Math.abs) as Offset;
  return {
    x: item.x * CANVAS.width,
    y: item.y * CANVAS.height,
    width: width * cos + height * sin,
    height: width * sin + height * cos,
  };
}

const edgesOf = (box: Box): Box[] =>
  [-0.5, 0.5].flatMap((side) => [
    { ...box, x: box.x + side * box.width, width: 1 },
    { ...box, y: box.y + side * box.height, height: 1 },
  ]);

function textOf(words: string, fontSize: number, lineWidth: number): Text {
  const lines = wrapped(words, fontSize, lineWidth);
  const width = Math.max(...lines.map((line) => widthOfText(line, fontSize)));
  return { lines, fontSize, width, height: lines.length * fontSize * LINE_HEIGHT };
}

/** On a mic's head, in a monitor's middle, and at the corner of anything else. */
function numberRequest(item: PlotItem, index: number): Request[] {
  const number = numberOn(item);
  if (!number) return [];
  const { fontSize, height, padding } = NUMBER;
  const text = {
    lines: [number],
    fontSize,
    height,
    width: Math.max(height, widthOfText(number, fontSize) + padding),
  };
  const subject = boundsOf(item);
  const head = turned(
    [0, item.type === 'mic' ? (5 * sizeOf(item).height) / SHAPES.mic.height : 2],
    item.rotation,
  );
  const corner: Offset = [subject.width / 2 + text.width / 2 - padding, -subject.height / 2];
  const [right, down] = item.type === 'mic' || item.type === 'monitor' ? head : corner;
  const home = { x: subject.x + right, y: subject.y + down };
  return [{ index, kind: 'number', subject, home, text, smaller: () => text }];
}

/** Under gear, inside a platform's upper edge if that is level, and otherwise in the middle. */
function nameRequest(item: PlotItem, index: number): Request[] {
  if (!item.label.trim()) return [];
  const bounds = boundsOf(item);
  const isText = item.type === 'text';
  const fontSize = isText
    ? between(6, (FONT_SIZE * sizeOf(item).height) / SHAPES.text.height, 20)
    : FONT_SIZE;
  const lineWidth = isText ? Math.min(sizeOf(item).width, SHAPES.stage.width) : LINE_WIDTH;
  const text = textOf(item.label, fontSize, lineWidth);
  const smaller = (): Text => textOf(item.label, Math.min(fontSize, 8), lineWidth);
  const request = { index, kind: 'name', text, smaller } as const;
  if (!isText && !isPlatform(item.type)) {
    const home = { x: bounds.x, y: bounds.y + bounds.height / 2 + GAP + text.height / 2 };
    return [{ ...request, subject: bounds, home }];
  }
  const isAtEdge = !isText && item.rotation % 90 === 0;
  const home = { x: bounds.x, y: bounds.y + (isAtEdge ? GAP + (text.height - bounds.height) / 2 : 0) };
  return [{ ...request, subject: item.type === 'riser' ? bounds : { ...home, width: 0, height: 0 }, home }];
}

function sizeRequest(drawing: Pick<PlotContent, 'items' | 'stage'>): Request[] {
  const floor = measuredStage(drawing);
  if (!floor || !drawing.stage) return [];
  const { x, y, height } = boundsOf(floor);
  const text = textOf(formatStageSize(drawing.stage), 9, CANVAS.width);
  const home = { x, y: y + height / 2 + GAP + text.height / 2 };
  const subject = { ...home, width: 0, height: 0 };
  return [{ index: drawing.items.indexOf(floor), kind: 'size', subject, home, text, smaller: () => text }];
}

const onCanvas = ({ x, y }: Point, { width, height }: Size): Box => ({
  x: between(width / 2 + 1, x, CANVAS.width - width / 2 - 1),
  y: between(height / 2 + 1, y, CANVAS.height - height / 2 - 1),
  width,
  height,
});

const nearestIn = ({ x, y, width, height }: Box, to: Point): Point => ({
  x: between(x - width / 2, to.x, x + width / 2),
  y: between(y - height / 2, to.y, y + height / 2),
});

/** The nearest free place around the subject. */
function placeNear(
  subject: Box,
  text: Size,
  distances: number[],
  isFree: (box: Box) => boolean,
): Box | undefined {
  for (const distance of distances) {
    for (const [right, down] of DIRECTIONS) {
      const x = subject.x + right * ((subject.width + text.width) / 2 + GAP + distance);
      const y = subject.y + down * ((subject.height + text.height) / 2 + GAP + distance);
      const box = onCanvas({ x, y }, text);
      if (isFree(box)) return box;
    }
  }
  return undefined;
}

/** No two of the boxes overlap, and all lie on the canvas. A label leaves its usual place only if it must. */
export function placeLabels(drawing: Pick<PlotContent, 'items' | 'stage'>): Labelling {
  const { items } = drawing;
  const floor = new Floor();
  const labels: PlacedLabel[] = [];
  const crowdedOut = new Set<number>();
  for (const item of items) {
    if (!isPlatform(item.type) && item.type !== 'text') floor.occupy(boundsOf(item), TAKEN.byDrawing);
    if (item.type === 'stage') for (const edge of edgesOf(boundsOf(item))) floor.occupy(edge, TAKEN.byEdge);
  }

  function put({ index, kind }: Request, text: Text, box: Box, leader: PlacedLabel['leader']): void {
    floor.occupy(box, TAKEN.byLabel);
    labels.push({ index, kind, ...text, ...box, leader });
  }

  function putAtHome(request: Request): boolean {
    const box = onCanvas(request.home, request.text);
    // A number lies on its shape, and text is where it was put.
    const mayCover = request.kind === 'number' || items[request.index]?.type === 'text';
    const isFree = floor.isFree(box, mayCover ? TAKEN.byLabel : TAKEN.byEither);
    if (isFree) put(request, request.text, box, null);
    return isFree;
  }

  function putNear(request: Request, text: Text, avoided: number, distances: number[] = DISTANCES): boolean {
    const { subject, home, kind } = request;
    const box = placeNear(subject, text, distances, (each) => floor.isFree(each, avoided));
    if (!box) return false;
    const to = kind === 'number' ? home : nearestIn(subject, box);
    const from = nearestIn(box, to);
    const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / CELL);
    for (let step = 0; step < steps; step++) {
      const [x, y] = [from.x + ((to.x - from.x) * step) / steps, from.y + ((to.y - from.y) * step) / steps];
      floor.occupy({ x, y, width: 1, height: 1 }, TAKEN.byDrawing);
    }
    put(request, text, box, subject.width > 0 && steps > 0 ? [from, to] : null);
    return true;
  }

  for (const requests of [
    items.flatMap(numberRequest),
    [...sizeRequest(drawing), ...items.flatMap(nameRequest)],
  ]) {
    for (const request of requests.filter((each) => !putAtHome(each))) {
      // Crossing the stage's edge is better than straying far from the shape.
      if (putNear(request, request.text, TAKEN.byAny, DISTANCES.slice(0, 2))) continue;
      if (putNear(request, request.text, TAKEN.byEither)) continue;
      const smaller = request.smaller();
      if (!putNear(request, smaller, TAKEN.byEither) && !putNear(request, smaller, TAKEN.byLabel)) {
        crowdedOut.add(request.index);
      }
    }
  }
  return { labels, crowdedOut: [...crowdedOut] };
}

/** The middle of each of a label's lines, from the top of the canvas. */
export const lineMiddles = ({ y, lines, fontSize }: PlacedLabel): number[] =>
  lines.map((_, row) => y + (row - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT);
