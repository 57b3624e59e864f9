import type { RouteTable } from '../contract';
import { pageOf } from '../paging';
import { checkedTimesSchema, zoneCheckAnswer, zoneCheckSchema } from '../shows/zone-checks';

export const zoneRoutes = {
  'GET /zone-rules': { access: 'public', reply: 'bytes' },
  'GET /zone-checks': { access: 'manager', reply: pageOf(zoneCheckSchema) },
  'POST /shows/:id/zone-check': { access: 'manager', body: zoneCheckAnswer, reply: checkedTimesSchema },
} satisfies RouteTable;
