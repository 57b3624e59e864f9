import { request } from 'node:http';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { onPostgres } from '../support/database';
import { openUpload } from '../support/open-upload';
import { PASSWORD, Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { CALLERS, CALLS, OK, prepare, send } from './calls';
import { createCast, Scene } from './scene';

const server = await serverForFile({ now: '2027-03-10T12:00:00Z' });
const cast = await createCast(server);
const pm = await cast.owner.invite('Alex Kim', { role: 'pm' });
const { store } = server.context;

const answerTo = (call, caller: string) => call.answers[CALLERS.indexOf(caller)];
const WRITES = CALLS.filter(
  (call) => !call.name.startsWith('GET') && answerTo(call, 'no token') !== answerTo(call, 'owner'),
);
const SAVE_NOTHING = /^(SOCKET (join|leave)|POST \S+\b(links|previews|reads))$/;

const setMember = ({ memberId }, change) =>
  store.db.updateTable('members').set(change).where('id', '=', memberId).execute();

/** Someone who may make the call, each way in which they can lose that right, and the answer they then get. */
async function lossesOf(call) {
  const person =
    answerTo(call, 'pm') === OK ? pm : answerTo(call, 'assigned') === OK ? cast.crew : cast.owner;
  const { role } = (await person.get('/me')).member;
  const restore = () => setMember(person, { role, status: 'active' });
  onTestFinished(async () => void (await restore()));
  const { token } = await person.post('/auth/sign-in', { email: person.email, password: PASSWORD });
  const { sid } = await server.context.tokens.read(token);
  const losses = [
    answerTo(call, 'removed') === 403 && {
      status: 403,
      lose: () => setMember(person, { status: 'removed' }),
    },
    answerTo(call, 'unassigned') === 403 &&
      answerTo(call, 'assigned') === 403 && {
        status: 403,
        lose: () => setMember(person, { role: 'crew' }),
      },
    { status: 401, lose: () => store.db.deleteFrom('sessions').where('id', '=', sid).execute() },
  ];
  return { caller: new Person(server, token), restore, losses: losses.filter(Boolean) };
}

/** Sends a call's headers, and its body only once the caller has been let in and `meanwhile` is done. */
async function sendLate(caller, { method, path, body = {} }, meanwhile) {
  const content = body instanceof FormData ? new Response(body) : Response.json(body);
  const bytes = Buffer.from(await content.arrayBuffer());
  const headers = {
    authorization: `Bearer ${caller.token}`,
    'content-type': content.headers.get('content-type'),
    'content-length': bytes.length,
  };
  server.queries.length = 0;
  const call = request(`${server.url}/api${path}`, { method, headers });
  const status = new Promise((resolve) =>
    call.on('response', (answer) => resolve(answer.resume().statusCode)),
  );
  call.flushHeaders();
  await vi.waitFor(() => expect(server.queries.join()).toContain('from "sessions"'), {
    interval: 2,
    timeout: 10_000,
  });
  await meanwhile();
  call.end(bytes);
  return status;
}

/** Runs `meanwhile` after every check that comes before the call's first transaction. */
async function sendOvertaken(caller, prepared, meanwhile) {
  const write = store.write.bind(store);
  const writing = vi.spyOn(store, 'write').mockImplementation(async (work) => {
    writing.mockRestore();
    await meanwhile();
    return write(work);
  });
  return (await send(caller, prepared).finally(() => writing.mockRestore())).status;
}

describe.each([
  ['while its body is held back', sendLate, WRITES.filter(({ name }) => !name.startsWith('SOCKET'))],
  ['just before its transaction', sendOvertaken, WRITES.filter(({ name }) => !SAVE_NOTHING.test(name))],
])('a caller who loses their rights %s', (_when, sendWith, calls) => {
  it.each(calls)('is refused $name', async (call) => {
    const prepared = await prepare(call, new Scene(cast));
    // The table gives a wrong password, which never reaches a transaction.
    for (const field of ['currentPassword', 'password'])
      if (prepared.body?.[field]) prepared.body[field] = PASSWORD;
    const { caller, losses, restore } = await lossesOf(call);
    for (const { lose, status } of losses) {
      expect(await sendWith(caller, prepared, lose)).toBe(status);
      await restore();
    }
  });
});

it.each(['unassigned', 'removed'])('an upload by someone %s part of the way is not kept', async (how) => {
  const scene = new Scene(await createCast(server));
  const path = `/shows/${await scene.id('show')}/files`;
  const upload = openUpload(scene.crew, path);
  upload.call.write('first half');
  await vi.waitFor(async () => expect((await scene.owner.get(path)).items).toHaveLength(1), 10_000);
  await scene.owner.delete(
    how === 'removed' ? `/members/${scene.crew.memberId}` : `/assignments/${await scene.id('assignment')}`,
  );
  upload.finish(Buffer.from('second half'));
  expect(await upload.status).toBe(how === 'removed' ? 403 : 404);
  expect((await scene.owner.get(path)).items).toEqual([]);
});

describe.each([
  ['removal', (owner, { memberId }) => owner.delete(`/members/${memberId}`)],
  ['demotion', (owner, { memberId }) => owner.patch(`/members/${memberId}`, { role: 'crew' })],
])('a %s', (_name, takeRights) => {
  it("that has not yet committed still stops the PM's invite and other writes", async () => {
    const owner = await server.owner();
    const leaving = await owner.invite('Lee Gone', { role: 'pm' });
    const write = store.write.bind(store);
    let racing;
    const writing = vi.spyOn(store, 'write').mockImplementation((work) => {
      writing.mockRestore();
      return write(async (tx) => {
        const result = await work(tx);
        racing = Promise.all([
          leaving.attempt('POST', '/members', { email: 'back@example.com', role: 'pm' }),
          leaving.attempt('POST', '/tours', { name: 'Mine', startDate: '2027-09-01', endDate: '2027-09-30' }),
        ]);
        const blocked = sql`select 1 from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))`;
        // SQLite's one connection makes them wait before they have begun.
        if (onPostgres)
          await vi.waitFor(async () => expect((await blocked.execute(tx.db)).rows).toHaveLength(2), 10_000);
        return result;
      });
    });
    await takeRights(owner, leaving);
    expect(await racing).toMatchObject([{ status: 403 }, { status: 403 }]);
  });
});

it('of two PMs who remove each other at once, one stays', async () => {
  const owner = await server.owner();
  const pair = [await owner.invite('One', { role: 'pm' }), await owner.invite('Two', { role: 'pm' })];
  const answers = await Promise.all(
    pair.map((each, index) => each.attempt('DELETE', `/members/${pair[1 - index].memberId}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 403]);
});
