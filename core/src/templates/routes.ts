import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import { importResultSchema } from '../schedule-files/schemas';
import {
  fullTemplateSchema,
  templateInput,
  templatePreviewInput,
  templatePreviewSchema,
  templateSchema,
  templateUseInput,
} from './schemas';

export const templateRoutes = {
  'GET /templates': { access: 'manager', query: pageQuery, reply: pageOf(templateSchema) },
  'POST /templates': { access: 'manager', body: templateInput, reply: templateSchema },
  'GET /templates/:id': { access: 'manager', reply: fullTemplateSchema },
  'DELETE /templates/:id': { access: 'manager' },
  'POST /templates/:id/previews': {
    access: 'manager',
    body: templatePreviewInput,
    reply: pageOf(templatePreviewSchema),
    description: 'What using the template with `removeOthers` would do to each show. Saves nothing.',
  },
  'POST /templates/:id/uses': { access: 'manager', body: templateUseInput, reply: importResultSchema },
} satisfies RouteTable;
