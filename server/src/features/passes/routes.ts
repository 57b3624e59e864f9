import { passRoutes } from '@crew/core/passes/routes';
import { writeAs } from '../../access/checked-write';
import { networkOf } from '../../access/networks';
import { lockShow, lockShowOf } from '../../access/show-locks';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { originFor } from '../../http/origin';
import { sendPage } from '../../http/page';
import { openSchedule } from '../schedule/change';
import { admit } from './admission';
import { closePass, openPass, requirePass } from './codes';
import { endExpiredPasses, forgetPassAccounts } from './endings';
import { addHeadcount, changeHeadcount, deleteHeadcount } from './headcounts';
import { readLocals } from './locals';
import { JOIN_SCRIPT } from './page-script';
import { joinPage, schedulePage } from './pages';

export function servePasses(api: Api, context: Context): void {
  const { store, settings, jobs } = context;
  const { db } = store;
  jobs.every(60, () => endExpiredPasses(context));
  jobs.every(3_600, () => forgetPassAccounts(context));

  serve(api, passRoutes, {
    'GET /shows/:id/locals': async (request) =>
      readLocals(db, await requireShow(db, request.actor, request.params), originFor(request, settings)),

    'POST /shows/:id/day-passes': (request) =>
      writeAs(context, request.actor, async (write) =>
        openPass(await lockShow(write, request.params.id), originFor(request, settings), request.body ?? {}),
      ),

    'DELETE /day-passes/:id': ({ actor, params }) =>
      writeAs(context, actor, async (write) =>
        closePass(await lockShowOf(write, 'dayPasses', params.id, 'day pass')),
      ),

    'POST /day-passes/accept': ({ body, ip }) => admit(context, body, networkOf(context, ip)),

    'GET /pass/:code': async ({ params, ip }, reply) => {
      const { pass, show } = await requirePass(context, params.code, networkOf(context, ip));
      const page = await joinPage(db, show, pass.code);
      return sendPage(
        reply.header('content-security-policy', `${JOIN_SCRIPT.policy};frame-ancestors 'none'`),
        page,
      );
    },

    'GET /shows/:id/schedule-page': async ({ actor, params }, reply) =>
      sendPage(reply, await schedulePage(db, actor, await requireShow(db, actor, params))),

    'POST /shows/:id/headcounts': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) =>
        addHeadcount(await lockShow(write, params.id).then(openSchedule), body),
      ),

    'PATCH /headcounts/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => {
        const locked = await lockShowOf(write, 'headcounts', params.id, 'call');
        return changeHeadcount(await openSchedule(locked), params.id, body);
      }),

    'DELETE /headcounts/:id': ({ actor, params }) =>
      writeAs(context, actor, async (write) =>
        deleteHeadcount(await lockShowOf(write, 'headcounts', params.id, 'call'), params.id),
      ),
  });
}
