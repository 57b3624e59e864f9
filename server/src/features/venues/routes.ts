import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery } from '@crew/core/paging';
import {
  newVenueInput,
  venueNoteInput,
  venueNoteSchema,
  venuePatch,
  venueQuery,
  venueSchema,
} from '@crew/core/venues/schemas';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { managersOnly, noContent, type Api } from '../../http/api';
import { writeAs } from '../shows/lock';
import { addNote, deleteNote, listNotes } from './notes';
import { listVenues, readVenue } from './queries';
import { changeVenue, createVenue } from './service';

export function venueRoutes(api: Api, context: Context): void {
  const { store } = context;
  const response = { 200: venueSchema };

  api.get(
    '/venues',
    { schema: { querystring: venueQuery, response: { 200: pageOf(venueSchema) } } },
    ({ actor, query }) => listVenues(store.db, actor.orgId, query),
  );

  api.post(
    '/venues',
    { config: managersOnly, schema: { body: newVenueInput, response } },
    ({ actor, body }) => writeAs(context, actor, (work) => createVenue(work, body)),
  );

  api.get('/venues/:id', { schema: { params, response } }, ({ actor, params }) =>
    readVenue(store.db, actor.orgId, params.id),
  );

  api.patch(
    '/venues/:id',
    { config: managersOnly, schema: { params, body: venuePatch, response } },
    ({ actor, params, body }) => writeAs(context, actor, (work) => changeVenue(work, params.id, body)),
  );

  api.get(
    '/venues/:id/notes',
    { schema: { params, querystring: pageQuery, response: { 200: pageOf(venueNoteSchema) } } },
    ({ actor, params, query }) => listNotes(store.db, actor, params.id, query),
  );

  api.post(
    '/venues/:id/notes',
    { schema: { params, body: venueNoteInput, response: { 200: venueNoteSchema } } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => addNote(tx, actor, params.id, body)),
  );

  api.delete(
    '/venue-notes/:id',
    { schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await checkedWrite(store, actor, (tx) => deleteNote(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}
