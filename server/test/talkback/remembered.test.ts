// On SQLite, sends share a memory of who may write and who is told. Each test fills it, then changes the answer.
import { expect, it, onTestFinished } from 'vitest';
import { writersOf } from '../../src/features/talkback/writers';
import { serverForFile } from '../support/vitest-server';
import { startGroup } from './kinds';
import { cancel, draft, received, settle, showWithCrew } from './support';

const server = await serverForFile({ now: '2027-03-12T13:00:00Z' });

/** A message that is already past the route's check, or the closing of its socket, when the change is made. */
async function senderFor(person, { threadId }) {
  const claims = await server.context.tokens.read(person.token);
  return () => writersOf(server.context).send({ claims, input: { threadId, ...draft('Go') } as any });
}

async function expectEnding(person, thread, status: number, change: () => unknown) {
  const send = await senderFor(person, thread);
  await send();
  await change();
  await expect(send()).rejects.toMatchObject({ status });
}

it.each<[string, number, (scene) => unknown]>([
  ['is taken off the show', 404, ({ pm, assignments }) => pm.delete(`/assignments/${assignments[0].id}`)],
  ['is removed', 403, ({ pm, sam }) => pm.delete(`/members/${sam.memberId}`)],
  ['signs out', 401, ({ sam }) => sam.post('/auth/sign-out')],
  ['has their show cancelled', 422, ({ pm, show }) => cancel(pm, show)],
  [
    'loses their place by a statement outside any transaction',
    404,
    ({ show }) => server.context.store.db.deleteFrom('assignments').where('showId', '=', show.id).execute(),
  ],
])('someone who has just sent and then %s is refused at once', async (_name, status, change) => {
  const scene = await showWithCrew(server);
  await expectEnding(scene.sam, scene.show, status, () => change(scene));
});

it('so is a manager who is demoted, and someone who leaves a group', async () => {
  const { pm, sam, show } = await showWithCrew(server);
  const deputy = await pm.invite('Dee', { role: 'pm' });
  await expectEnding(deputy, show, 404, () => pm.patch(`/members/${deputy.memberId}`, { role: 'crew' }));
  const group = await startGroup(pm, [sam, deputy], 'Audio');
  await expectEnding(sam, group, 404, () => sam.delete(`/threads/${group.id}/membership`));
});

it('so is a pass holder whose day runs out, though nothing was written', async () => {
  const { pm, show } = await showWithCrew(server, []);
  const hand = await pm.admit(await pm.post(`/shows/${show.id}/day-passes`), 'Lou');
  const claims = await server.context.tokens.read(hand.token);
  const start = server.clock.now().toISOString();
  onTestFinished(() => void server.clock.set(start));
  const send = () =>
    writersOf(server.context).send({
      // A token that outlives the pass, so that the pass itself must refuse.
      claims: { ...claims, exp: Infinity },
      input: { threadId: show.threadId, ...draft('Go') } as any,
    });
  await send();
  server.clock.advance({ days: 20 });
  await expect(send()).rejects.toMatchObject({ status: 403 });
});

it('the next message reaches the audience as it now is, under the name that its sender now has', async () => {
  const { pm, sam, show, thread } = await showWithCrew(server);
  const kit = await pm.invite('Kit');
  const [send, device] = [await senderFor(sam, show), await kit.connect()];
  const toldOf = [];
  await send();
  const assignment = await pm.assign(show, kit);
  toldOf.push(await send());
  await kit.put(`${thread}/mute`);
  await send();
  await kit.delete(`${thread}/mute`);
  await sam.patch('/me', { displayName: 'Samira' });
  toldOf.push(await send());
  await pm.delete(`/assignments/${assignment.id}`);
  await send();

  await settle(server, device, kit);
  const notified = received(device, 'notification').filter(({ kind }) => kind === 'message');
  expect(notified.map(({ id }) => id)).toEqual(toldOf.map(({ id }) => id));
  expect(toldOf.map(({ senderName }) => senderName)).toEqual(['Sam', 'Samira']);
});

it('reading a thread does not make SQLite forget, and PostgreSQL remembers nothing', async () => {
  const { sam, show } = await showWithCrew(server);
  const [send, device] = [await senderFor(sam, show), await sam.connect()];
  const { position } = await send();
  await device.ask('seen', { threadId: show.threadId, position });
  server.queries.length = 0;
  await send();
  expect(server.queries.some((sql) => sql.includes('"sessions"'))).toBe(
    server.context.store.kind === 'postgres',
  );
});
