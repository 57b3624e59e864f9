import { z } from 'zod';
import { detailLabelSchema } from '../details/schemas';
import { clientId, id, line } from '../fields';
import { repeatFields } from '../repeats';
import { removalSchema } from '../schedule-files/removals';
import { dayRows, importResultSchema } from '../schedule-files/schemas';
import { settledTimes } from '../time/settle';
import { showIds, WRITE_BATCH_LIMIT } from '../tours/schemas';

export const templateSchema = z.object({ id: z.string(), name: z.string(), itemCount: z.number() });
export type Template = z.infer<typeof templateSchema>;

export const fullTemplateSchema = templateSchema.extend({
  rows: dayRows,
  /** Each becomes a blank detail on a day that lacks it. */
  detailLabels: z.array(detailLabelSchema),
});
export type FullTemplate = z.infer<typeof fullTemplateSchema>;

export const templateInput = z.object({
  name: line('Template name'),
  showId: id,
  ...repeatFields,
});
export type TemplateInput = z.infer<typeof templateInput>;

export const templateUseInput = z.object({
  showIds,
  /** Also removes the items that the template does not have. */
  removeOthers: z.boolean().optional(),
  /** Removes only these of them, so that an item added since a preview stays. */
  removeIds: z.array(id).max(WRITE_BATCH_LIMIT).optional(),
  settled: settledTimes.optional(),
  clientId: clientId.optional(),
});
export type TemplateUseInput = z.infer<typeof templateUseInput>;

export const templatePreviewInput = z.object({ showIds });

/** What a template would do to one show, with `removeOthers`. */
export const templatePreviewSchema = importResultSchema.extend({
  showId: z.string(),
  removals: z.array(removalSchema),
});
export type TemplatePreview = z.infer<typeof templatePreviewSchema>;
