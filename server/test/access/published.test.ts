import { CHANGES_HEADER } from '@crew/core/changes';
import { expect, test } from 'vitest';
import { rooms } from '../../src/realtime/signals';
import { serverForFile } from '../support/vitest-server';
import { CALLERS, CALLS, OK, prepare } from './calls';
import { createCast, Scene } from './scene';

const server = await serverForFile();

// Only the routes that are for members refuse a removed one. Renewing does too, but is the account's.
const memberWrites = CALLS.filter(
  ({ name, answers }) =>
    !/^(GET|SOCKET|POST \/auth)/.test(name) && answers[CALLERS.indexOf('removed')] === 403,
);

// These share a commit with other people's, and the app makes them over its socket.
const SHARED_COMMITS = [
  'POST /threads/{id}/messages',
  'PUT /messages/{id}/confirmation',
  'PUT /messages/{id}/answer',
];

/** Takes the changes that a socket has been told of. Signals keep their order, so a last one marks the end. */
async function takeChanges(person, device) {
  const mark = { type: 'emit', to: [rooms.member(person.memberId)], event: 'mark', payload: {} };
  await server.context.store.write(async (tx) => tx.signal(mark));
  await device.next('mark');
  return device.events.splice(0).flatMap(({ name, payload }) => (name === 'changed' ? payload : []));
}

test('the answer to every write by a member has each change that their socket is told of', async () => {
  const cast = await createCast(server);
  let told = 0;
  for (const call of memberWrites.filter(({ name }) => !SHARED_COMMITS.includes(name))) {
    const writer = call.answers[CALLERS.indexOf('owner')] === OK ? cast.owner : cast.crew;
    const { method, path, body } = await prepare(call, new Scene(cast));
    const device = await writer.connect();
    await takeChanges(writer, device);

    const response = await writer.fetch(method, path, body);
    if (!response.ok) continue;
    const answered = JSON.parse(response.headers.get(CHANGES_HEADER));
    expect(answered, call.name).toBeInstanceOf(Array);
    const changes = await takeChanges(writer, device);
    const missing = changes.filter(
      ({ subject, showId }) =>
        !answered.some((one) => one.subject === subject && (one.showId ?? showId) === showId),
    );
    expect.soft(missing, call.name).toEqual([]);
    told += changes.length;
    writer.disconnect();
  }
  expect(told).toBeGreaterThan(memberWrites.length);
});

test('a refused write answers with no changes, and a read has no such header', async () => {
  const pm = await server.owner();
  const refused = await pm.fetch('DELETE', '/shows/none');
  expect(refused.headers.get(CHANGES_HEADER)).toBe('[]');
  expect((await pm.fetch('GET', '/shows')).headers.has(CHANGES_HEADER)).toBe(false);
});
