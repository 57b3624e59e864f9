import type { RouteTable } from '../contract';
import { tabsSchema } from '../tables/schemas';
import {
  importInput,
  importResultSchema,
  previewQuery,
  previewSchema,
  storedFileQuery,
  tableQuery,
} from './schemas';

export const scheduleFileRoutes = {
  'POST /shows/:id/schedule-previews': {
    access: 'manager',
    query: previewQuery,
    body: 'file',
    reply: previewSchema,
    description:
      'The body is multipart form data with the field `file`: text, CSV, .xlsx, PDF or .ics. A field `choices` before it may hold JSON that names the `tab`, the `columns` and the roles of `lines`. Saves nothing.',
  },
  'POST /shows/:id/table-previews': {
    access: 'manager',
    query: tableQuery,
    body: 'file',
    reply: tabsSchema,
    description:
      'The body is multipart form data with one field, `file`. The answer is its rows and cells, from which the app reads a schedule or an input list. Saves nothing.',
  },
  'GET /shows/:id/table-previews': {
    access: 'manager',
    query: storedFileQuery,
    reply: tabsSchema,
    description: 'The rows and cells of a file that is already uploaded.',
  },
  'POST /shows/:id/schedule-imports': { access: 'manager', body: importInput, reply: importResultSchema },
} satisfies RouteTable;
