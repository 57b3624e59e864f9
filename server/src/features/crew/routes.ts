import {
  assignmentBatchInput,
  assignmentInput,
  assignmentPatch,
  assignmentSchema,
  crewWarningSchema,
  type Assignment,
  type AssignmentInput,
} from '@crew/core/crew/schemas';
import { idParams as params } from '@crew/core/fields';
import { pageOf, wholePage } from '@crew/core/paging';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import type { Context } from '../../context';
import { managersOnly as config, noContent, type Api } from '../../http/api';
import { openSchedule } from '../schedule/change';
import { lockShow, lockShowOf, writeAs } from '../shows/lock';
import { assignCrew, changeAssignment, unassign } from './assignments';
import { listCrew } from './queries';
import { listCrewWarnings } from './warnings';

export function crewRoutes(api: Api, context: Context): void {
  const { db } = context.store;
  const one = { 200: assignmentSchema };
  const list = { 200: pageOf(assignmentSchema) };
  const assign = (actor: Actor, showId: string, inputs: AssignmentInput[]): Promise<Assignment[]> =>
    writeAs(context, actor, async (work) =>
      assignCrew(await lockShow(work, showId).then(openSchedule), inputs),
    );

  api.get('/shows/:id/assignments', { schema: { params, response: list } }, async ({ actor, params }) =>
    wholePage(await listCrew(db, (await requireShow(db, actor, params)).id)),
  );

  api.post(
    '/shows/:id/assignments',
    { config, schema: { params, body: assignmentInput, response: one } },
    async ({ actor, params, body }) => (await assign(actor, params.id, [body]))[0],
  );

  api.post(
    '/shows/:id/assignment-batches',
    { config, schema: { params, body: assignmentBatchInput, response: list } },
    async ({ actor, params, body }) => wholePage(await assign(actor, params.id, body.assignments)),
  );

  api.patch(
    '/assignments/:id',
    { config, schema: { params, body: assignmentPatch, response: one } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => {
        const locked = await lockShowOf(work, 'assignments', params.id, 'assignment');
        return changeAssignment(await openSchedule(locked), params.id, body);
      }),
  );

  api.delete(
    '/assignments/:id',
    { config, schema: { params, response: noContent } },
    async ({ actor, params }, reply) => {
      await writeAs(context, actor, async (work) =>
        unassign(await lockShowOf(work, 'assignments', params.id, 'assignment'), params.id),
      );
      return reply.code(204).send();
    },
  );

  api.get(
    '/shows/:id/crew-warnings',
    { config, schema: { params, response: { 200: pageOf(crewWarningSchema) } } },
    async ({ actor, params }) => wholePage(await listCrewWarnings(db, await requireShow(db, actor, params))),
  );
}
