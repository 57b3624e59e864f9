import { wholePage } from '@crew/core/paging';
import { showRoutes } from '@crew/core/shows/routes';
import type { Show } from '@crew/core/shows/schemas';
import type { Actor } from '../../access/actor';
import { writeAs } from '../../access/checked-write';
import { lockShow } from '../../access/show-locks';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { duplicateShow } from './duplicate';
import { listShows, readShow, visibleAmong } from './queries';
import { changeShow, createShow, deleteShow, setFollowing } from './service';

export function serveShows(api: Api, context: Context): void {
  const { db } = context.store;
  const follow = (actor: Actor, showId: string, following: boolean): Promise<Show> =>
    writeAs(context, actor, async (write) => {
      await setFollowing(await lockShow(write, showId), following);
      return readShow(write.tx.db, actor, showId);
    });

  serve(api, showRoutes, {
    'GET /shows': ({ actor, query }) => listShows(db, actor, query, context.now()),

    'GET /me/show-ids': async ({ actor, query }) => wholePage(await visibleAmong(db, actor, query.among)),

    'POST /shows': ({ actor, body }) => writeAs(context, actor, (write) => createShow(write, body)),

    'POST /shows/:id/duplicates': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => duplicateShow(await lockShow(write, params.id), body)),

    'GET /shows/:id': ({ actor, params }) => readShow(db, actor, params.id),

    'PATCH /shows/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => changeShow(await lockShow(write, params.id), body)),

    'DELETE /shows/:id': ({ actor, params }) =>
      writeAs(context, actor, async (write) => deleteShow(await lockShow(write, params.id))),

    'PUT /shows/:id/follow': ({ actor, params }) => follow(actor, params.id, true),

    'DELETE /shows/:id/follow': ({ actor, params }) => follow(actor, params.id, false),
  });
}
