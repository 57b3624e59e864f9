import { z } from 'zod';
import type { RouteTable } from './contract';

export const healthRoutes = {
  'GET /health': {
    access: 'public',
    reply: z.object({ ready: z.literal(true), warning: z.string().optional() }),
  },
} satisfies RouteTable;
