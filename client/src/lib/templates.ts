import type { ImportResult } from '@crew/core/sheets/schemas';
import type {
  FullTemplate,
  Template,
  TemplateInput,
  TemplatePreview,
  TemplateUseInput,
} from '@crew/core/templates/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';
import { WHOLE_TOUR } from '@/lib/tours';

export const templatesQuery: UseQueryOptions<Template[]> = {
  queryKey: ['templates'],
  queryFn: () => fetchAll('GET /templates'),
};

export function fetchTemplate(templateId: string): Promise<FullTemplate> {
  return call('GET /templates/:id', { id: templateId });
}

export async function saveTemplate(input: TemplateInput): Promise<void> {
  await call('POST /templates', { body: input });
  await applyChange({ subject: 'templates' });
}

export async function deleteTemplate(templateId: string): Promise<void> {
  await call('DELETE /templates/:id', { id: templateId });
  void applyChange({ subject: 'templates' });
}

export async function previewTemplate(templateId: string, showIds: string[]): Promise<TemplatePreview[]> {
  return (await call('POST /templates/:id/previews', { id: templateId, body: { showIds } }, WHOLE_TOUR))
    .items;
}

export async function applyTemplate(templateId: string, input: TemplateUseInput): Promise<ImportResult> {
  const result = await call('POST /templates/:id/uses', { id: templateId, body: input }, WHOLE_TOUR);
  for (const subject of ['schedule', 'crew'] as const) void applyChange({ subject });
  return result;
}
