import type { ColorName } from '../colors';
import { isPlatform, SHAPES } from './geometry';
import type { PlotItem, ShapeType } from './schemas';

function box(type: ShapeType): string {
  const { width, height } = SHAPES[type];
  return `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
}

/** Each symbol is drawn around its centre, in canvas units. Unturned, a monitor or mic faces upstage. */
export const SYMBOLS: Record<ShapeType, { outline: string; fill: ColorName | null; ink: ColorName }> = {
  stage: { outline: box('stage'), fill: null, ink: 'text' },
  riser: { outline: box('riser'), fill: 'line', ink: 'muted' },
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
};

// In canvas units.
export const RING = 4;
export const LABEL = { width: 72, fontSize: 10, lineHeight: 11 };

/** How far below its centre a shape's label starts: under gear, and inside a platform's edge if that is level. */
export function labelOffset({ type, rotation }: PlotItem): number {
  const { width, height } = SHAPES[type];
  const angle = (rotation * Math.PI) / 180;
  const halfHeight = (Math.abs(width * Math.sin(angle)) + Math.abs(height * Math.cos(angle))) / 2;
  if (!isPlatform(type)) return halfHeight + RING;
  return rotation % 90 === 0 ? RING - halfHeight : -LABEL.lineHeight / 2;
}
