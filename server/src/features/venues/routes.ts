import { wholePage } from '@crew/core/paging';
import { venueRoutes } from '@crew/core/venues/routes';
import { checkedWrite, writeAs } from '../../access/checked-write';
import { listVenues, requireVenue } from '../../access/venues';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { gazetteerAt } from '../places/find';
import { addNote, deleteNote, listNotes } from './notes';
import { deleteVenue, idAfterMerges, mergeVenue } from './removal';
import { changeVenue, createVenue } from './service';
import { listTimings } from './timings';

export function serveVenues(api: Api, context: Context): void {
  const { store } = context;

  serve(api, venueRoutes, {
    'GET /venues': ({ actor, query }) => listVenues(store.db, actor, query),

    'POST /venues': ({ actor, body }) => writeAs(context, actor, (write) => createVenue(write, body)),

    'GET /venues/:id': ({ actor, params }) => requireVenue(store.db, actor, params.id),

    'PATCH /venues/:id': ({ actor, params, body }) =>
      writeAs(context, actor, (write) => changeVenue(write, params.id, body)),

    'DELETE /venues/:id': ({ actor, params }) =>
      writeAs(context, actor, (write) => deleteVenue(write, params.id)),

    'POST /venues/:id/merge': ({ actor, params, body }) =>
      writeAs(context, actor, (write) => mergeVenue(write, params.id, body)),

    'GET /city-zones': ({ query }) =>
      Promise.resolve(
        gazetteerAt(context.now()).find(query.city) ?? { timezone: null, guessed: false, choices: [] },
      ),

    'GET /venues/:id/notes': ({ actor, params, query }) => listNotes(store.db, actor, params.id, query),

    'POST /venues/:id/notes': ({ actor, params, body }) =>
      checkedWrite(store, actor, async (tx) =>
        addNote(tx, actor, await idAfterMerges(tx.db, actor.orgId, params.id), body),
      ),

    'DELETE /venue-notes/:id': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => deleteNote(tx, actor, params.id)),

    'GET /venues/:id/timings': async ({ actor, params }) =>
      wholePage(await listTimings(store.db, actor, params.id)),
  });
}
