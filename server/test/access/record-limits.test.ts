import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { SESSION_LIMIT } from '../../src/access/sessions';
import { RECORD_LIMITS } from '../../src/store/record-limits';
import { PASSWORD, Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { CALLS, OK, prepare, send } from './calls';
import { createCast, Scene } from './scene';

const server = await serverForFile({ now: '2027-03-14T12:00:00Z' });

/** The call that adds each kind of record, and what sets one apart from the next where that matters. */
const ADDED_BY: Record<keyof typeof RECORD_LIMITS, [string, ((index: number) => object)?]> = {
  members: ['POST /members'],
  venues: ['POST /venues'],
  venueNotes: ['POST /venues/{id}/notes'],
  tours: ['POST /tours'],
  tourDays: ['POST /tours/{id}/days'],
  shows: ['POST /shows'],
  scheduleChanges: ['POST /shows/{id}/schedule-items'],
  templates: ['POST /templates'],
  plots: ['POST /shows/{id}/plots'],
  tourPlots: ['POST /shows/{id}/plots', () => ({ wholeTour: true })],
  details: ['POST /shows/{id}/details'],
  dayGuestLinks: ['POST /shows/{id}/guest-links'],
  tourGuestLinks: ['POST /tours/{id}/guest-links'],
  headcounts: ['POST /shows/{id}/headcounts'],
  tourFiles: ['POST /shows/{id}/files', () => ({ wholeTour: true })],
  threadFiles: ['POST /threads/{id}/files'],
  groups: ['POST /threads'],
  showFiles: ['POST /shows/{id}/files'],
  organisationFiles: ['POST /shows/{id}/files'],
  timeEntries: [
    'POST /time-entries',
    (hour) => ({ start: `2027-03-12T1${hour}:00:00Z`, end: `2027-03-12T1${hour}:45:00Z` }),
  ],
};

it.each(Object.keys(RECORD_LIMITS))(
  '%s stop at their limit under parallel calls, and past it still open and repeat',
  async (kind) => {
    const scene = new Scene(await createCast(server));
    const [name, differences] = ADDED_BY[kind];
    const listed = CALLS.find((each) => each.name === name);
    // A day's thread keeps its files with the day's.
    const call = kind === 'threadFiles' ? { ...listed, of: 'group' as const } : listed;
    const caller = call.answers.at(-1) === OK ? scene.owner : scene.crew;
    const calls = [];
    for (let index = 0; index < 9; index += 1) {
      const prepared = await prepare(call, scene);
      const fields = { clientId: randomUUID(), ...differences?.(index) };
      if (prepared.body instanceof FormData) prepared.path += `?${new URLSearchParams(fields)}`;
      else Object.assign(prepared.body, fields);
      calls.push(prepared);
    }
    const [first, ...more] = calls;
    const { body: record } = await send(caller, first);

    const limit = RECORD_LIMITS[kind];
    const { most, table, per } = limit;
    const threadId = first.path.split('/')[2];
    const owner = { ...record, orgId: caller.orgId, startedBy: caller.memberId, threadId }[per[0]];
    const counted = sql`select 1 from ${sql.table(table)} where ${sql.ref(per[0])} = ${owner}`;
    limit.most = (await counted.execute(server.context.store.db)).rows.length + 3;
    onTestFinished(() => void (limit.most = most));
    const answers = await Promise.all(more.map((each) => send(caller, each)));
    expect(answers.map(({ status }) => status).sort()).toEqual([OK, OK, OK, 422, 422, 422, 422, 422]);
    expect(answers.find(({ status }) => status === 422).body.message).toContain(`at most ${limit.most} `);

    limit.most = 1;
    expect(await send(caller, first)).toMatchObject({ status: OK, body: { id: record.id } });
    const list = kind === 'tourDays' ? '/tour-days?from=2027-03-01&to=2027-03-31' : first.path.split('?')[0];
    const records =
      kind === 'headcounts'
        ? (await caller.get(list.replace(kind, 'locals')))[kind]
        : (await caller.get(list)).items;
    expect(records.length).toBeGreaterThanOrEqual(4);
  },
);

it('signing in with too many sessions works, and ends the one renewed longest ago', async () => {
  const person = await server.owner();
  const { sub: userId } = await server.context.tokens.read(person.token);
  const newer = () => ({ id: randomUUID(), userId, expiresAt: '2100-01-01T00:00:00.000Z' });
  const { db } = server.context.store;
  await db
    .insertInto('sessions')
    .values(Array.from({ length: SESSION_LIMIT - 1 }, newer))
    .execute();
  const { token } = await person.post('/auth/sign-in', { email: person.email, password: PASSWORD });
  expect((await new Person(server, token).attempt('GET', '/me')).status).toBe(200);
  expect((await person.attempt('GET', '/me')).status).toBe(401);
  expect(await db.selectFrom('sessions').select('id').where('userId', '=', userId).execute()).toHaveLength(
    SESSION_LIMIT,
  );
});
