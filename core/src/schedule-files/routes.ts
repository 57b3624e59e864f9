import type { RouteTable } from '../contract';
import { importInput, importResultSchema, previewQuery, previewSchema } from './schemas';

export const scheduleFileRoutes = {
  'POST /shows/:id/schedule-previews': {
    access: 'manager',
    query: previewQuery,
    body: 'file',
    reply: previewSchema,
    description:
      'The body is multipart form data with the field `file`: text, CSV or .xlsx. A field `choices` before it may hold JSON that names the `tab`, the `columns` and the roles of `lines`. Saves nothing.',
  },
  'POST /shows/:id/schedule-imports': { access: 'manager', body: importInput, reply: importResultSchema },
} satisfies RouteTable;
