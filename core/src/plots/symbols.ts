import type { ColorName } from '../colors';
import { CANVAS, layerOf, SHAPES, sizeOf } from './geometry';
import type { PlotItem, ShapeType } from './schemas';

function box(type: ShapeType): string {
  const { width, height } = SHAPES[type];
  return `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
}

const circle = (x: number, y: number, radius: number): string =>
  `M${x} ${y - radius}a${radius} ${radius} 0 1 0 0 ${2 * radius}a${radius} ${radius} 0 1 0 0 ${-2 * radius}z`;

const DRUMS = [
  circle(4, -12, 8),
  circle(6, 4, 6),
  circle(-7, 4, 6),
  circle(-16, -13, 9),
  circle(21, -17, 6),
  circle(24, 5, 8),
  circle(-24, 7, 8),
];
const KEYS = Array.from({ length: 8 }, (_, key) => `M${6 * key - 21} -9v12`);

/** Each symbol is drawn around its centre, in canvas units. Unturned, a monitor or mic faces upstage. */
export const SYMBOLS: Record<ShapeType, { outline: string; fill: ColorName | null; ink: ColorName }> = {
  stage: { outline: box('stage'), fill: null, ink: 'text' },
  riser: { outline: box('riser'), fill: 'line', ink: 'muted' },
  drums: { outline: `M-11 11h22v13h-22z${DRUMS.join('')}`, fill: 'surface', ink: 'muted' },
  keyboard: { outline: `${box('keyboard')}M-27 3h54${KEYS.join('')}`, fill: 'surface', ink: 'text' },
  amp: { outline: `${box('amp')}M-17 4h34M-11 -3h2M-4 -3h2M3 -3h2M10 -3h2`, fill: 'surface', ink: 'text' },
  person: {
    outline: `M-5 -5h-3a5 5 0 0 0 0 10h3M5 5h3a5 5 0 0 0 0 -10h-3${circle(0, 0, 7)}`,
    fill: 'surface',
    ink: 'text',
  },
  monitor: { outline: 'M-15 -9h30l-5 18h-20zM-15 -9l3 6h24l3 -6', fill: 'actionTint', ink: 'actionText' },
  mic: {
    outline: 'M0 -1a6 6 0 1 0 0 12a6 6 0 1 0 0 -12zM0 -1v-11M-4 -8l4 -4M4 -8l-4 -4',
    fill: 'dangerTint',
    ink: 'danger',
  },
  di: { outline: `${box('di')}M-6 -4h2a4 4 0 0 1 0 8h-2zM5 -4v8`, fill: 'successTint', ink: 'success' },
  power: {
    outline: 'M0 -10a10 10 0 1 0 0 20a10 10 0 1 0 0 -20zM2 -6l-5 6M-3 0h6M3 0l-5 6',
    fill: 'warningTint',
    ink: 'warning',
  },
  text: { outline: '', fill: null, ink: 'text' },
};

export const STROKE_WIDTH = 1.4;

/** For each command of an outline, the axis along which each of its numbers lies. */
const AXES: Record<string, string> = { M: 'xy', l: 'xy', h: 'x', v: 'y', a: 'xy---xy' };

/** A shape's symbol at its size. The path itself is stretched, since a transform would thicken its line too. */
export function outlineOf(item: Pick<PlotItem, 'type' | 'width' | 'height'>): string {
  const { width, height } = sizeOf(item);
  const usual = SHAPES[item.type];
  const { outline } = SYMBOLS[item.type];
  if (width === usual.width && height === usual.height) return outline;
  const factors: Record<string, number> = { x: width / usual.width, y: height / usual.height };
  return outline.replace(/([Mlhva])([-\d. ]+)/g, (_, command: string, numbers: string) => {
    const stretched = numbers
      .split(' ')
      .map((number, index) => Number(number) * (factors[AXES[command]?.[index] ?? ''] ?? 1));
    return command + stretched.map((number) => Number(number.toFixed(2))).join(' ');
  });
}

/** The SVG transform that puts a symbol in its place. */
export const transformOf = ({ x, y, rotation }: PlotItem): string =>
  `translate(${(x * CANVAS.width).toFixed(1)} ${(y * CANVAS.height).toFixed(1)}) rotate(${rotation})`;

export const inDrawingOrder = (items: readonly PlotItem[]): PlotItem[] =>
  [...items].sort((a, b) => layerOf(a.type) - layerOf(b.type));
