import { allowedSize, movedBy, newShape, offset, SHAPES, sizeOf } from './geometry';
import { PLOT_ITEM_LIMIT, type PlotContent, type PlotItem, type StageSize } from './schemas';

type Drawing = Pick<PlotContent, 'items' | 'stage'>;

/** The shape that a plot's size is about: its first stage. */
export const measuredStage = ({ items, stage }: Drawing): PlotItem | undefined =>
  stage ? items.find(({ type }) => type === 'stage') : undefined;

export const formatStageSize = ({ width, depth, unit }: StageSize): string =>
  `${width} ${unit} wide × ${depth} ${unit} deep`;

/** Draws the stage in these proportions, as large as fits. The other shapes keep their places on it. */
export function withStageSize(items: PlotItem[], stage: StageSize | null): Drawing {
  if (!stage) return { items, stage };
  const before = measuredStage({ items, stage });
  if (!before) {
    return items.length < PLOT_ITEM_LIMIT
      ? withStageSize([...items, newShape('stage', [])], stage)
      : { items, stage };
  }
  const fit = Math.min(SHAPES.stage.width / stage.width, SHAPES.stage.height / stage.depth);
  const size = allowedSize({ width: stage.width * fit, height: stage.depth * fit });
  const { width, height } = sizeOf(before);
  const carried = (item: PlotItem): PlotItem => {
    const [right, down] = offset(before, item);
    return { ...item, ...movedBy(before, (right * size.width) / width, (down * size.height) / height) };
  };
  return { stage, items: items.map((item) => (item === before ? { ...item, ...size } : carried(item))) };
}

/** "2.4 × 1.8 m". Null until the stage has a size. */
export function realSizeOf(item: PlotItem, drawing: Drawing): string | null {
  const floor = measuredStage(drawing);
  if (!floor || !drawing.stage) return null;
  const { width, depth, unit } = drawing.stage;
  const real = (side: 'width' | 'height', whole: number): number =>
    Number(((sizeOf(item)[side] / sizeOf(floor)[side]) * whole).toFixed(1));
  return `${real('width', width)} × ${real('height', depth)} ${unit}`;
}
