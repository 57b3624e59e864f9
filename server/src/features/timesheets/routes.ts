import { idParams as params } from '@crew/core/fields';
import { pageOf, pageQuery } from '@crew/core/paging';
import {
  reviewInput,
  timeEntryInput,
  timeEntryPatch,
  timeEntryQuery,
  timeEntrySchema,
  timeTotalSchema,
  totalsQuery,
  workedShowSchema,
} from '@crew/core/timesheets/schemas';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { managersOnly, noContent, type Api } from '../../http/api';
import { listEntries, listWorkedShows } from './queries';
import { deleteEntry, editEntry, reviewEntry, submitEntry } from './service';
import { listTotals } from './totals';

export function timesheetRoutes(api: Api, { store }: Context): void {
  const response = { 200: timeEntrySchema };

  api.get(
    '/time-entries',
    { schema: { querystring: timeEntryQuery, response: { 200: pageOf(timeEntrySchema) } } },
    ({ actor, query }) => listEntries(store.db, actor, query),
  );

  api.post('/time-entries', { schema: { body: timeEntryInput, response } }, ({ actor, body }) =>
    checkedWrite(store, actor, (tx) => submitEntry(tx, actor, body)),
  );

  api.patch(
    '/time-entries/:id',
    { schema: { params, body: timeEntryPatch, response } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => editEntry(tx, actor, params.id, body)),
  );

  api.delete(
    '/time-entries/:id',
    { schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await checkedWrite(store, actor, (tx) => deleteEntry(tx, actor, params.id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/time-entries/:id/review',
    { config: managersOnly, schema: { params, body: reviewInput, response } },
    ({ actor, params, body }) => checkedWrite(store, actor, (tx) => reviewEntry(tx, actor, params.id, body)),
  );

  api.get(
    '/time-totals',
    { schema: { querystring: totalsQuery, response: { 200: pageOf(timeTotalSchema) } } },
    ({ actor, query }) => store.snapshot((db) => listTotals(db, actor, query)),
  );

  api.get(
    '/worked-shows',
    { schema: { querystring: pageQuery, response: { 200: pageOf(workedShowSchema) } } },
    ({ actor, query }) => listWorkedShows(store.db, actor, query),
  );
}
