import { wholePage } from '@crew/core/paging';
import { timesheetRoutes } from '@crew/core/timesheets/routes';
import { checkedWrite } from '../../access/checked-write';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { approveEntries, summarise } from './approvals';
import { sendExport } from './exports';
import { readOutlook } from './outlook';
import { listEntries, listWorkedShows } from './queries';
import { readRules, saveRules } from './rules';
import { listMyRecentDays } from './seats';
import { deleteEntry, editEntry, reviewEntry, submitEntry } from './service';
import { readLines, readSheet } from './sheet';
import { listTotals } from './totals';

export function serveTimesheets(api: Api, { store, now }: Context): void {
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

    'GET /me/recent-days': async ({ actor }) => wholePage(await listMyRecentDays(store.db, actor, now())),

    'GET /time-rules': ({ actor }) => readRules(store.db, actor.orgId),

    'PATCH /time-rules': ({ actor, body }) => checkedWrite(store, actor, (tx) => saveRules(tx, actor, body)),

    'GET /time-sheet': ({ actor, query }) => readSheet(store.db, actor, query, now()),

    'GET /time-approvals': ({ actor, query }) => summarise(store.db, actor, query, now()),

    'POST /time-approvals': ({ actor, body }) =>
      checkedWrite(store, actor, (tx) => approveEntries(tx, actor, body)),

    'GET /time-exports': async ({ actor, query }, reply) =>
      sendExport(reply, actor, query, await readLines(store.db, actor, query, now())),

    'GET /shows/:id/overtime-outlook': async ({ actor, params }) =>
      readOutlook(store.db, await requireShow(store.db, actor, params)),
  });
}
