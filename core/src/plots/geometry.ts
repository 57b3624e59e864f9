import { SHAPE_TYPES, SIZE_LIMITS, type PlotItem, type ShapeType } from './schemas';

/** The drawing's own units. Every screen scales them by one factor, so a plot looks the same on all. */
export const CANVAS = { width: 400, height: 300, grid: 20 } as const;

export const SHAPES: Record<ShapeType, { name: string; width: number; height: number }> = {
  stage: { name: 'Stage', width: 360, height: 240 },
  riser: { name: 'Riser', width: 80, height: 60 },
  drums: { name: 'Drum kit', width: 64, height: 48 },
  keyboard: { name: 'Keyboard', width: 54, height: 18 },
  amp: { name: 'Amp', width: 34, height: 18 },
  person: { name: 'Person', width: 26, height: 16 },
  monitor: { name: 'Monitor', width: 30, height: 18 },
  mic: { name: 'Mic', width: 16, height: 26 },
  di: { name: 'DI', width: 20, height: 16 },
  power: { name: 'Power', width: 20, height: 20 },
  text: { name: 'Text', width: 72, height: 16 },
};

export interface Size {
  width: number;
  height: number;
}

export function sizeOf({ type, width, height }: Pick<PlotItem, 'type' | 'width' | 'height'>): Size {
  return { width: width ?? SHAPES[type].width, height: height ?? SHAPES[type].height };
}

export const between = (least: number, value: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** The nearest size that a shape can have. */
export function allowedSize({ width, height }: Size): Size {
  const allowed = (length: number): number =>
    between(SIZE_LIMITS.least, Math.round(length), SIZE_LIMITS.most);
  return { width: allowed(width), height: allowed(height) };
}

/** An offset turned clockwise. */
export function turned([right, down]: Offset, degrees: number): Offset {
  const angle = (degrees * Math.PI) / 180;
  return [right * Math.cos(angle) - down * Math.sin(angle), right * Math.sin(angle) + down * Math.cos(angle)];
}

/** In canvas units. */
export type Offset = [right: number, down: number];

/** From 0 to 1 on both axes. */
export interface Position {
  x: number;
  y: number;
}

const withinCanvas = (value: number): number => Math.round(between(0, value, 1) * 10_000) / 10_000;

/** Moved by canvas units, and never off the canvas. */
export function movedBy({ x, y }: Position, right: number, down: number): Position {
  return { x: withinCanvas(x + right / CANVAS.width), y: withinCanvas(y + down / CANVAS.height) };
}

export function turnedBy(rotation: number, degrees: number): number {
  return (((rotation + degrees) % 360) + 360) % 360;
}

export const layerOf = (type: ShapeType): number => SHAPE_TYPES.indexOf(type);

/** Stages and risers: what the other shapes stand on. */
export const isPlatform = (type: ShapeType): boolean => type === 'stage' || type === 'riser';

export function offset(from: Position, to: Position): Offset {
  return [(to.x - from.x) * CANVAS.width, (to.y - from.y) * CANVAS.height];
}

function covers(item: PlotItem, point: Position): boolean {
  const [along, across] = turned(offset(item, point), -item.rotation);
  const { width, height } = sizeOf(item);
  return Math.abs(along) <= width / 2 && Math.abs(across) <= height / 2;
}

/**
 * The index of the shape meant by a touch: the nearest piece of gear within `tolerance` canvas units, since gear
 * is smaller than a finger, or else the topmost platform under it.
 */
export function shapeAt(items: readonly PlotItem[], point: Position, tolerance: number): number | null {
  const touched = items
    .map((item, index) => ({ item, index, distance: Math.hypot(...offset(item, point)) }))
    .filter(({ item, distance }) => covers(item, point) || (!isPlatform(item.type) && distance <= tolerance))
    .reverse();
  const gear = touched.filter(({ item }) => !isPlatform(item.type)).sort((a, b) => a.distance - b.distance);
  const topmost = touched.sort((a, b) => layerOf(b.item.type) - layerOf(a.item.type));
  return (gear[0] ?? topmost[0])?.index ?? null;
}

const CENTRE: Position = { x: 0.5, y: 0.5 };
const SPACING = 2 * CANVAS.grid;

const SPOTS = [0, 1, -1, 2, -2]
  .flatMap((row) => [0, 1, -1, 2, -2, 3, -3, 4, -4].map((column) => ({ row, column })))
  .sort((a, b) => Math.hypot(a.row, a.column) - Math.hypot(b.row, b.column))
  .map(({ row, column }) => movedBy(CENTRE, column * SPACING, row * SPACING));

/** The nearest position at which all of a level shape is on the canvas, with room for its outline. */
function whollyOnCanvas(type: ShapeType, { x, y }: Position): Position {
  function inset(value: number, size: number, canvasSize: number): number {
    const margin = (size + CANVAS.grid) / 2 / canvasSize;
    return Math.min(1 - margin, Math.max(margin, value));
  }
  const { width, height } = SHAPES[type];
  return { x: inset(x, width, CANVAS.width), y: inset(y, height, CANVAS.height) };
}

/** A new shape, as near the centre as it can be without hiding another. */
export function newShape(type: ShapeType, items: readonly PlotItem[]): PlotItem {
  const rivals = items.filter((item) => (isPlatform(type) ? item.type === type : !isPlatform(item.type)));
  const free = SPOTS.find((spot) => rivals.every((item) => Math.hypot(...offset(item, spot)) >= SPACING - 1));
  return {
    type,
    label: type === 'text' ? SHAPES.text.name : '',
    rotation: 0,
    ...whollyOnCanvas(type, free ?? CENTRE),
  };
}

/** "Mic 12: Lead vocal" */
export function nameOf({ type, label, channel }: PlotItem): string {
  const name = channel ? `${SHAPES[type].name} ${channel}` : SHAPES[type].name;
  return label ? `${name}: ${label}` : name;
}

function third(value: number, [low, middle, high]: [string, string, string]): string {
  if (value < 1 / 3) return low;
  return value > 2 / 3 ? high : middle;
}

/** "Downstage right". The audience is at the foot, so stage right is the left of the drawing. */
export function placeOf({ x, y }: Position): string {
  return `${third(y, ['Upstage', 'Midstage', 'Downstage'])} ${third(x, ['right', 'centre', 'left'])}`;
}
