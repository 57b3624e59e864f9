import type { Page } from '@crew/core/paging';
import type { ImportResult } from '@crew/core/sheets/schemas';
import type {
  FullTemplate,
  Template,
  TemplateInput,
  TemplatePreview,
  TemplateUseInput,
} from '@crew/core/templates/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { api, fetchAll } from '@/lib/api';
import { applyChange } from '@/lib/queries/changes';
import { WHOLE_TOUR } from '@/lib/tours';

export const templatesQuery: UseQueryOptions<Template[]> = {
  queryKey: ['templates'],
  queryFn: () => fetchAll<Template>('/templates'),
};

export function fetchTemplate(templateId: string): Promise<FullTemplate> {
  return api.get<FullTemplate>(`/templates/${templateId}`);
}

export async function saveTemplate(input: TemplateInput): Promise<void> {
  await api.post('/templates', input);
  await applyChange({ subject: 'templates' });
}

export async function deleteTemplate(templateId: string): Promise<void> {
  await api.delete(`/templates/${templateId}`);
  void applyChange({ subject: 'templates' });
}

export async function previewTemplate(templateId: string, showIds: string[]): Promise<TemplatePreview[]> {
  const path = `/templates/${templateId}/previews`;
  return (await api.post<Page<TemplatePreview>>(path, { showIds }, WHOLE_TOUR)).items;
}

export async function applyTemplate(templateId: string, input: TemplateUseInput): Promise<ImportResult> {
  const result = await api.post<ImportResult>(`/templates/${templateId}/uses`, input, WHOLE_TOUR);
  for (const subject of ['schedule', 'crew'] as const) void applyChange({ subject });
  return result;
}
