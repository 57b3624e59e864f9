import { crewRoutes } from '@crew/core/crew/routes';
import { wholePage } from '@crew/core/paging';
import { writeAs } from '../../access/checked-write';
import { lockShow, lockShowOf } from '../../access/show-locks';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { asSeenOnPass, listCrew } from '../calls/queries';
import { openSchedule } from '../schedule/change';
import { listArrivals } from './arrivals';
import { assignBatch, assignOne, changeAssignment, takeOffDay } from './assignments';
import { listDutiesInContext } from './duties';
import { listCrewWarnings } from './warnings';

export function serveCrew(api: Api, context: Context): void {
  const { db } = context.store;

  serve(api, crewRoutes, {
    'GET /shows/:id/assignments': async ({ actor, params }) => {
      const crew = await listCrew(db, (await requireShow(db, actor, params)).id);
      return wholePage(actor.role === 'local' ? asSeenOnPass(crew) : crew);
    },

    'POST /shows/:id/assignments': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) =>
        assignOne(await lockShow(write, params.id).then(openSchedule), body),
      ),

    'POST /shows/:id/assignment-batches': async ({ actor, params, body }) =>
      wholePage(
        await writeAs(context, actor, async (write) =>
          assignBatch(await lockShow(write, params.id).then(openSchedule), body),
        ),
      ),

    'PATCH /assignments/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => {
        const locked = await lockShowOf(write, 'assignments', params.id, 'assignment');
        return changeAssignment(await openSchedule(locked), params.id, body);
      }),

    'DELETE /assignments/:id': ({ actor, params }) =>
      writeAs(context, actor, async (write) =>
        takeOffDay(await lockShowOf(write, 'assignments', params.id, 'assignment'), params.id),
      ),

    'GET /shows/:id/arrivals': async ({ actor, params }) =>
      wholePage(await listArrivals(db, await requireShow(db, actor, params))),

    'GET /shows/:id/duties': async ({ actor, params }) =>
      wholePage(await listDutiesInContext(db, await requireShow(db, actor, params))),

    'GET /shows/:id/crew-warnings': async ({ actor, params }) =>
      wholePage(await listCrewWarnings(db, await requireShow(db, actor, params))),
  });
}
