import { setImmediate } from 'node:timers/promises';
import { READS_PER_CALL } from '@crew/core/reads/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CALLS, prepare } from '../access/calls';
import { createCast, Scene } from '../access/scene';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();

const readAll = async (person, paths: string[]) => (await person.post('/reads', { paths })).answers;

test('every read answers each caller in a shared call as it does alone', async () => {
  const scene = await new Scene(await createCast(server)).makeEverything();
  const hand = await scene.owner.admit(await scene.get('dayPass'), 'Jo');
  const paths = [];
  for (const call of CALLS.filter(({ name }) => /^GET (?!\/openapi)/.test(name)))
    paths.push((await prepare(call, scene)).path);

  for (const caller of [scene.owner, scene.crew, scene.spare, hand, await server.owner()]) {
    const answers = await readAll(caller, paths);
    expect(answers).toHaveLength(paths.length);
    const shared = paths
      .map((path, place) => ({ path, answer: answers[place] }))
      .filter(({ answer }) => !answer.body.includes('can share a call'));
    expect(shared.length).toBeGreaterThan(50);
    for (const { path, answer } of shared) {
      const alone = await caller.attempt('GET', path);
      expect({ status: answer.status, body: JSON.parse(answer.body) }, path).toEqual(alone);
    }
  }
});

test('a shared call carries no file or page, and only so many reads', async () => {
  const pm = await server.owner();
  const paths = ['/zone-rules', '/../index.html', '/nothing', '/reads'];
  expect((await readAll(pm, paths)).map(({ status }) => status)).toEqual([422, 422, 422, 422]);
  for (const refused of [Array(READS_PER_CALL + 1).fill('/me'), ['me'], ['/a b']])
    expect((await pm.attempt('POST', '/reads', { paths: refused })).status).toBe(422);
});

test('a long answer is compressed for a caller that accepts it, and a download is not', async () => {
  const pm = await server.owner();
  const show = await pm.createShow();
  const body = new FormData();
  body.set('file', new Blob(['Kick in, snare top. '.repeat(500)], { type: 'text/plain' }), 'inputs.txt');
  const file = await pm.post(`/shows/${show.id}/files`, body);
  const encodingOf = async (path, accepted) =>
    (await pm.fetch('GET', path, undefined, { 'accept-encoding': accepted })).headers.get('content-encoding');

  expect(await encodingOf('/openapi.json', 'gzip')).toBe('gzip');
  expect(await encodingOf('/openapi.json', 'gzip, br')).toBe('br');
  expect(await encodingOf('/openapi.json', 'identity')).toBeNull();
  expect(await encodingOf(`/files/${file.id}/content`, 'gzip')).toBeNull();
});

test('a caller who leaves while an answer is being compressed is no fault of the server', async () => {
  const pm = await server.owner();
  const logged = vi.spyOn(console, 'error');
  onTestFinished(() => logged.mockRestore());
  const body = { paths: Array(READS_PER_CALL).fill('/me') };
  const leaving = new AbortController();
  server.queries.length = 0;
  const call = fetch(`${server.url}/api/reads`, {
    method: 'POST',
    headers: { authorization: `Bearer ${pm.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal: leaving.signal,
  });
  while (server.queries.length < 10) await setImmediate();
  leaving.abort();
  await expect(call).rejects.toThrow('aborted');
  // The same work again, so that the first has ended.
  await pm.post('/reads', body);
  expect(logged).not.toHaveBeenCalled();
});
