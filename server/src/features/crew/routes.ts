import { crewRoutes } from '@crew/core/crew/routes';
import { type Assignment, type AssignmentInput } from '@crew/core/crew/schemas';
import { wholePage } from '@crew/core/paging';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { openSchedule } from '../schedule/change';
import { lockShow, lockShowOf, writeAs } from '../shows/lock';
import { listArrivals } from './arrivals';
import { assignCrew, changeAssignment, unassign } from './assignments';
import { listCrew } from './queries';
import { listCrewWarnings } from './warnings';

export function serveCrew(api: Api, context: Context): void {
  const { db } = context.store;
  const assign = (actor: Actor, showId: string, inputs: AssignmentInput[]): Promise<Assignment[]> =>
    writeAs(context, actor, async (work) =>
      assignCrew(await lockShow(work, showId).then(openSchedule), inputs),
    );

  serve(api, crewRoutes, {
    'GET /shows/:id/assignments': async ({ actor, params }) =>
      wholePage(await listCrew(db, (await requireShow(db, actor, params)).id)),

    'POST /shows/:id/assignments': async ({ actor, params, body }) =>
      (await assign(actor, params.id, [body]))[0]!,

    'POST /shows/:id/assignment-batches': async ({ actor, params, body }) =>
      wholePage(await assign(actor, params.id, body.assignments)),

    'PATCH /assignments/:id': ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => {
        const locked = await lockShowOf(work, 'assignments', params.id, 'assignment');
        return changeAssignment(await openSchedule(locked), params.id, body);
      }),

    'DELETE /assignments/:id': ({ actor, params }) =>
      writeAs(context, actor, async (work) =>
        unassign(await lockShowOf(work, 'assignments', params.id, 'assignment'), params.id),
      ),

    'GET /shows/:id/arrivals': async ({ actor, params }) =>
      wholePage(await listArrivals(db, await requireShow(db, actor, params))),

    'GET /shows/:id/crew-warnings': async ({ actor, params }) =>
      wholePage(await listCrewWarnings(db, await requireShow(db, actor, params))),
  });
}
