import { timesheetRoutes } from '@crew/core/timesheets/routes';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { listEntries, listWorkedShows } from './queries';
import { deleteEntry, editEntry, reviewEntry, submitEntry } from './service';
import { listTotals } from './totals';

export function serveTimesheets(api: Api, { store }: Context): void {
  serve(api, timesheetRoutes, {
    'GET /time-entries': ({ actor, query }) => listEntries(store.db, actor, query),

    'POST /time-entries': ({ actor, body }) =>
      checkedWrite(store, actor, (tx) => submitEntry(tx, actor, body)),

    'PATCH /time-entries/:id': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => editEntry(tx, actor, params.id, body)),

    'DELETE /time-entries/:id': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => deleteEntry(tx, actor, params.id)),

    'POST /time-entries/:id/review': ({ actor, params, body }) =>
      checkedWrite(store, actor, (tx) => reviewEntry(tx, actor, params.id, body)),

    'GET /time-totals': ({ actor, query }) => store.snapshot((db) => listTotals(db, actor, query)),

    'GET /worked-shows': ({ actor, query }) => listWorkedShows(store.db, actor, query),
  });
}
