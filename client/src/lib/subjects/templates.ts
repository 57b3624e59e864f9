import type { ImportResult } from '@crew/core/schedule-files/schemas';
import type {
  FullTemplate,
  Template,
  TemplateInput,
  TemplatePreview,
  TemplateUseInput,
} from '@crew/core/templates/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { WHOLE_TOUR } from '@/lib/subjects/tours';
import { call, fetchAll } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

export const templatesQuery: UseQueryOptions<Template[]> = {
  ...declareQuery(['templates'], { subjects: ['templates'], version: 1 }),
  queryFn: () => fetchAll('GET /templates'),
};

export function fetchTemplate(templateId: string): Promise<FullTemplate> {
  return call('GET /templates/:id', { id: templateId });
}

export async function saveTemplate(input: TemplateInput): Promise<void> {
  await call('POST /templates', { body: input });
}

export async function deleteTemplate(templateId: string): Promise<void> {
  await call('DELETE /templates/:id', { id: templateId });
}

export async function previewTemplate(templateId: string, showIds: string[]): Promise<TemplatePreview[]> {
  return (await call('POST /templates/:id/previews', { id: templateId, body: { showIds } }, WHOLE_TOUR))
    .items;
}

export function applyTemplate(templateId: string, input: TemplateUseInput): Promise<ImportResult> {
  return call('POST /templates/:id/uses', { id: templateId, body: input }, WHOLE_TOUR);
}
