import { z } from 'zod';
import { id, line, optionalLine, storableText } from '../fields';
import { repeatFields } from '../repeats';
import { homeSchema } from '../tours/homes';

export const PLOT_ITEM_LIMIT = 200;
export const PLOT_LABEL_LIMIT = 40;
export const PLOT_FULL_MESSAGE = `A plot holds at most ${PLOT_ITEM_LIMIT} shapes`;
export const CHANNEL_LIMIT = 9;
export const LINE_LIMITS = { inputs: 128, mixes: 48 };
export const CELL_LIMIT = 60;
export const LINE_NOTE_LIMIT = 200;
/** A shape's width and height, in the canvas's units. */
export const SIZE_LIMITS = { least: 8, most: 400 };

/** In drawing order: later types lie on top of earlier ones. */
export const SHAPE_TYPES = [
  'stage',
  'riser',
  'drums',
  'keyboard',
  'amp',
  'person',
  'monitor',
  'mic',
  'di',
  'power',
  'text',
] as const;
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
  /** In units of which the canvas has 400 by 300. Without them a shape has its type's size. */
  width: z.number().optional(),
  height: z.number().optional(),
  /** Its line of the input list, or a range such as 17-18. A monitor's or a person's is a line of the mix list. */
  channel: z.string().optional(),
});
export type PlotItem = z.infer<typeof plotItemSchema>;

const cell = (label: string, limit: number = CELL_LIMIT): z.ZodType<string, string | null | undefined> =>
  optionalLine(label, limit).transform((text) => text ?? '');

const inputSchema = z.object({
  channel: z.string(),
  source: z.string(),
  /** The mic or DI. */
  mic: z.string(),
  stand: z.string(),
  /** Whether it needs 48 V. */
  phantom: z.boolean(),
  note: z.string(),
});
export type Input = z.infer<typeof inputSchema>;

const mixSchema = z.object({
  channel: z.string(),
  listener: z.string(),
  monitor: z.string(),
  note: z.string(),
});
export type Mix = z.infer<typeof mixSchema>;

export const lineInputs = {
  inputs: z.object({
    channel: line('Channel', CHANNEL_LIMIT),
    source: cell('Source'),
    mic: cell('Mic or DI'),
    stand: cell('Stand'),
    phantom: z.boolean('48 V is true or false').default(false),
    note: cell('Note', LINE_NOTE_LIMIT),
  }),
  mixes: z.object({
    channel: line('Mix', CHANNEL_LIMIT),
    listener: cell('For'),
    monitor: cell('Monitor'),
    note: cell('Note', LINE_NOTE_LIMIT),
  }),
};

const LENGTH_MESSAGE = 'Enter a length from 1 to 500';
const length = z.number(LENGTH_MESSAGE).min(1, LENGTH_MESSAGE).max(500, LENGTH_MESSAGE);
export const stageSize = z.object({
  width: length,
  depth: length,
  unit: z.enum(['m', 'ft'], 'The unit is m or ft'),
});
export type StageSize = z.infer<typeof stageSize>;

export const plotSchema = z.object({
  id: z.string(),
  ...homeSchema.shape,
  title: z.string(),
  items: z.array(plotItemSchema),
  stage: stageSize.nullable(),
  inputs: z.array(inputSchema),
  mixes: z.array(mixSchema),
  /** Whom the venue should ask about it. */
  contact: z.string(),
  /** The tour's plot that this one stands in for, on its day. */
  replacesId: z.string().nullable(),
  updatedAt: z.string(),
  version: z.number(),
});
export type StagePlot = z.infer<typeof plotSchema>;
export type PlotContent = Pick<StagePlot, 'title' | 'items' | 'stage' | 'inputs' | 'mixes' | 'contact'>;

/** The part that is edited. A device's copy in format 1 has only the title and the shapes. */
export function contentOf(plot: Pick<PlotContent, 'title' | 'items'> & Partial<PlotContent>): PlotContent {
  const { title, items, stage = null, inputs = [], mixes = [], contact = '' } = plot;
  return { title, items, stage, inputs, mixes, contact };
}

const POSITION_MESSAGE = 'A position is a number from 0 to 1';
const ROTATION_MESSAGE = 'A rotation is from -360 to 360 degrees';
const position = z.number(POSITION_MESSAGE).min(0, POSITION_MESSAGE).max(1, POSITION_MESSAGE);

const SIZE_MESSAGE = `A width or height is from ${SIZE_LIMITS.least} to ${SIZE_LIMITS.most}`;
const size = z.number(SIZE_MESSAGE).min(SIZE_LIMITS.least, SIZE_MESSAGE).max(SIZE_LIMITS.most, SIZE_MESSAGE);

const itemsInput = z
  .array(
    z.object({
      type: z.enum(SHAPE_TYPES, `A shape is one of ${SHAPE_TYPES.join(', ')}`),
      label: cell('Label', PLOT_LABEL_LIMIT),
      x: position,
      y: position,
      rotation: z.number(ROTATION_MESSAGE).min(-360, ROTATION_MESSAGE).max(360, ROTATION_MESSAGE).default(0),
      width: size.optional(),
      height: size.optional(),
      channel: storableText('Channel', CHANNEL_LIMIT).optional(),
    }),
  )
  .max(PLOT_ITEM_LIMIT, PLOT_FULL_MESSAGE);

export const CONTACT_LIMIT = 200;
export const LIST_FULL_MESSAGES = {
  inputs: `An input list holds at most ${LINE_LIMITS.inputs} lines`,
  mixes: `A mix list holds at most ${LINE_LIMITS.mixes} lines`,
};

/** Whatever an edit leaves out stays as it is. */
const besideShapes = {
  stage: stageSize.nullable().optional(),
  inputs: z.array(lineInputs.inputs).max(LINE_LIMITS.inputs, LIST_FULL_MESSAGES.inputs).optional(),
  mixes: z.array(lineInputs.mixes).max(LINE_LIMITS.mixes, LIST_FULL_MESSAGES.mixes).optional(),
  contact: storableText('Contact', CONTACT_LIMIT).optional(),
};

export const plotInput = z.object({
  title: line('Title'),
  items: itemsInput.default([]),
  ...besideShapes,
  /** Makes it the day's own copy of this plot of the tour, which the day then no longer lists. */
  replacesId: id.nullish(),
  /** Puts it on every day of the show's tour. */
  wholeTour: z.boolean().optional(),
  ...repeatFields,
});
export type NewPlotInput = z.infer<typeof plotInput>;

export const plotPatch = z.object({
  title: plotInput.shape.title.optional(),
  items: itemsInput.optional(),
  ...besideShapes,
  version: z.int('Give the version of the plot that you edited'),
});
export type PlotPatch = z.infer<typeof plotPatch>;
