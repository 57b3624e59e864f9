import { detailRoutes } from '@crew/core/details/routes';
import { wholePage } from '@crew/core/paging';
import { writeAs } from '../../access/checked-write';
import { lockShow, lockShowOf } from '../../access/show-locks';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { listDayDetails, listDetails, listLastVisitDetails } from './queries';
import { changeDetail, createDetail, deleteDetail } from './service';

export function serveDetails(api: Api, context: Context): void {
  const { db } = context.store;

  serve(api, detailRoutes, {
    'GET /shows/:id/details': async ({ actor, params }) => wholePage(await listDetails(db, actor, params.id)),

    'GET /day-details': ({ actor, query }) => listDayDetails(db, actor, query),

    'GET /shows/:id/last-visit-details': async ({ actor, params }) =>
      wholePage(await listLastVisitDetails(db, actor, params.id)),

    'POST /shows/:id/details': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => createDetail(await lockShow(write, params.id), body)),

    'PATCH /details/:id': ({ actor, params: { id }, body }) =>
      writeAs(context, actor, async (write) =>
        changeDetail(await lockShowOf(write, 'details', id, 'detail'), id, body),
      ),

    'DELETE /details/:id': ({ actor, params: { id } }) =>
      writeAs(context, actor, async (write) =>
        deleteDetail(await lockShowOf(write, 'details', id, 'detail'), id),
      ),
  });
}
