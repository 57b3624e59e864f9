import { z } from 'zod';
import { line, optionalLine } from '../fields';
import { repeatFields } from '../repeats';
import { homeSchema } from '../tours/homes';

export const PLOT_ITEM_LIMIT = 200;
export const PLOT_LABEL_LIMIT = 40;
export const PLOT_FULL_MESSAGE = `A plot holds at most ${PLOT_ITEM_LIMIT} shapes`;

/** In drawing order: later types lie on top of earlier ones. */
export const SHAPE_TYPES = ['stage', 'riser', 'monitor', 'mic', 'di', 'power'] as const;
export type ShapeType = (typeof SHAPE_TYPES)[number];

const plotItemSchema = z.object({
  type: z.enum(SHAPE_TYPES),
  label: z.string(),
  /** The shape's centre, from 0 at the left of the canvas to 1 at its right. */
  x: z.number(),
  /** From 0 upstage to 1 at the audience. */
  y: z.number(),
  /** Degrees clockwise. */
  rotation: z.number(),
});
export type PlotItem = z.infer<typeof plotItemSchema>;

export const plotSchema = z.object({
  id: z.string(),
  ...homeSchema.shape,
  title: z.string(),
  items: z.array(plotItemSchema),
  updatedAt: z.string(),
  version: z.number(),
});
export type StagePlot = z.infer<typeof plotSchema>;
export type PlotContent = Pick<StagePlot, 'title' | 'items'>;

const POSITION_MESSAGE = 'A position is a number from 0 to 1';
const ROTATION_MESSAGE = 'A rotation is from -360 to 360 degrees';
const position = z.number(POSITION_MESSAGE).min(0, POSITION_MESSAGE).max(1, POSITION_MESSAGE);

const itemsInput = z
  .array(
    z.object({
      type: z.enum(SHAPE_TYPES, `A shape is one of ${SHAPE_TYPES.join(', ')}`),
      label: optionalLine('Label', PLOT_LABEL_LIMIT).transform((label) => label ?? ''),
      x: position,
      y: position,
      rotation: z.number(ROTATION_MESSAGE).min(-360, ROTATION_MESSAGE).max(360, ROTATION_MESSAGE).default(0),
    }),
  )
  .max(PLOT_ITEM_LIMIT, PLOT_FULL_MESSAGE);

export const plotInput = z.object({
  title: line('Title'),
  items: itemsInput.default([]),
  /** Puts it on every day of the show's tour. */
  wholeTour: z.boolean().optional(),
  ...repeatFields,
});
export type NewPlotInput = z.infer<typeof plotInput>;

export const plotPatch = z.object({
  title: plotInput.shape.title.optional(),
  items: itemsInput.optional(),
  version: z.int('Give the version of the plot that you edited'),
});
export type PlotPatch = z.infer<typeof plotPatch>;
