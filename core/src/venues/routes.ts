import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import {
  newVenueInput,
  timedVisitSchema,
  venueNoteInput,
  venueNoteSchema,
  venuePatch,
  venueQuery,
  venueSchema,
} from './schemas';

export const venueRoutes = {
  'GET /venues': { query: venueQuery, reply: pageOf(venueSchema) },
  'POST /venues': { access: 'manager', body: newVenueInput, reply: venueSchema },
  'GET /venues/:id': { reply: venueSchema },
  'PATCH /venues/:id': { access: 'manager', body: venuePatch, reply: venueSchema },
  'GET /venues/:id/notes': { query: pageQuery, reply: pageOf(venueNoteSchema) },
  'POST /venues/:id/notes': { body: venueNoteInput, reply: venueNoteSchema },
  'DELETE /venue-notes/:id': {},
  'GET /venues/:id/timings': { reply: pageOf(timedVisitSchema) },
} satisfies RouteTable;
