import { z } from 'zod';
import { basedOnSchema } from '../edits';
import { id, line, storableText } from '../fields';
import { pageQuery } from '../paging';
import { repeatFields } from '../repeats';
import { showIdsQuery } from '../shows/schemas';
import { AUDIENCES } from './audience';

export const DETAIL_LIMIT = 60;
export const DETAIL_LABEL_LIMIT = 60;
export const DETAIL_TEXT_LIMIT = 2_000;
const NIGHTS_LIMIT = 90;

const audience = z.enum(AUDIENCES, `An audience is one of ${AUDIENCES.join(', ')}`);

export const detailSchema = z.object({
  id: z.string(),
  /** The day that it was written on, which for a hotel is the first night. */
  showId: z.string(),
  /** That day's date. */
  date: z.string(),
  label: z.string(),
  /** Empty while it is still to be filled in. */
  text: z.string(),
  audience,
  /** It is also on the tour's following days, until it has been on this many dates. */
  nights: z.number(),
});
export type Detail = z.infer<typeof detailSchema>;

/** What a template keeps of a detail. */
export const detailLabelSchema = detailSchema.pick({ label: true, audience: true });
export type DetailLabel = z.infer<typeof detailLabelSchema>;

export const dayDetailsSchema = z.object({ showId: z.string(), details: z.array(detailSchema) });
export type DayDetails = z.infer<typeof dayDetailsSchema>;

export const dayDetailsQuery = pageQuery
  .extend({ tourId: id.optional(), among: showIdsQuery.shape.among.optional() })
  .refine(({ tourId, among }) => tourId ?? among, 'Give a tourId, or the ids of some days as among');
export type DayDetailsQuery = z.infer<typeof dayDetailsQuery>;

const NIGHTS_MESSAGE = `Nights must be a whole number from 1 to ${NIGHTS_LIMIT}`;

export const detailValues = z.object({
  label: line('Label', DETAIL_LABEL_LIMIT),
  text: storableText('Text', DETAIL_TEXT_LIMIT),
  /** `party` when left out. */
  audience: audience.optional(),
  nights: z.int(NIGHTS_MESSAGE).min(1, NIGHTS_MESSAGE).max(NIGHTS_LIMIT, NIGHTS_MESSAGE).optional(),
});
export type DetailValues = z.infer<typeof detailValues>;

export const detailInput = detailValues.extend(repeatFields);
export type DetailInput = z.infer<typeof detailInput>;

export const DETAIL_FIELDS = { label: 'label', text: 'text', audience: 'audience', nights: 'nights' };

export const detailPatch = detailValues
  .partial()
  .extend({ basedOn: basedOnSchema(detailSchema, DETAIL_FIELDS) });
export type DetailPatch = z.infer<typeof detailPatch>;
