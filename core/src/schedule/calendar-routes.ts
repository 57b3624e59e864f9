import type { RouteTable } from '../contract';
import { calendarFeedSchema, calendarFeedStatusSchema } from './schemas';

export const calendarFeedRoutes = {
  'GET /calendar-feed': { reply: calendarFeedStatusSchema },
  'POST /calendar-feed': { reply: calendarFeedSchema },
  'DELETE /calendar-feed': {},
  'GET /calendar-feed/:secret/crew.ics': { access: 'public', reply: 'calendar' },
  'GET /schedule-items/:id/calendar': { reply: 'calendar' },
} satisfies RouteTable;
