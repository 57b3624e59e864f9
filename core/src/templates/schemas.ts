import { z } from 'zod';
import { clientId, id, line } from '../fields';
import { dayRows } from '../sheets/schemas';
import { settledTimes } from '../time/settle';
import { showIds } from '../tours/schemas';

export const templateSchema = z.object({ id: z.string(), name: z.string(), itemCount: z.number() });
export type Template = z.infer<typeof templateSchema>;

export const fullTemplateSchema = templateSchema.extend({ rows: dayRows });
export type FullTemplate = z.infer<typeof fullTemplateSchema>;

export const templateInput = z.object({
  name: line('Template name'),
  showId: id,
  clientId: clientId.optional(),
});
export type TemplateInput = z.infer<typeof templateInput>;

export const templateUseInput = z.object({
  showIds,
  /** Also removes the items that the template does not have. */
  removeOthers: z.boolean().optional(),
  settled: settledTimes.optional(),
});
export type TemplateUseInput = z.infer<typeof templateUseInput>;
