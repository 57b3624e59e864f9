import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { mailProblemSchema } from './problems';

export const mailRoutes = {
  'GET /mail-problems': { access: 'manager', reply: pageOf(mailProblemSchema) },
} satisfies RouteTable;
