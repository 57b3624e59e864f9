import type { RouteTable } from '../contract';
import { pageOf, pageQuery } from '../paging';
import { cityQuery, cityZonesSchema } from '../places/schemas';
import {
  newVenueInput,
  timedVisitSchema,
  venueMergeInput,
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
  'DELETE /venues/:id': { access: 'manager' },
  'POST /venues/:id/merge': { access: 'manager', body: venueMergeInput, reply: venueSchema },
  'GET /city-zones': { access: 'manager', query: cityQuery, reply: cityZonesSchema },
  'GET /venues/:id/notes': { query: pageQuery, reply: pageOf(venueNoteSchema) },
  'POST /venues/:id/notes': { body: venueNoteInput, reply: venueNoteSchema },
  'DELETE /venue-notes/:id': {},
  'GET /venues/:id/timings': { reply: pageOf(timedVisitSchema) },
} satisfies RouteTable;
