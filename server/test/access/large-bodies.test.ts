import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LARGE_BODIES, SMALL_BODY_BYTES } from '../../src/http/large-bodies';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { say, showWithCrew } from '../talkback/support';

const server = await serverForFile({ env: { RATE_LIMITS: 'on' } });
const padding = ' '.repeat(SMALL_BODY_BYTES);
const tour = { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-31' };
const largeTour = (pm) => pm.attempt('POST', '/tours', { ...tour, padding });

/** Begins a new tour with no stated length, and leaves it unfinished. */
function beginTour(pm, start: string) {
  const headers = { authorization: `Bearer ${pm.token}`, 'content-type': 'application/json' };
  const call = request(`${server.url}/api/tours`, { method: 'POST', headers }).on('error', () => undefined);
  onTestFinished(() => void call.destroy());
  call.write(start);
  const status = once(call, 'response').then(([response]) => response.resume().statusCode, String);
  return { call, finish: () => (call.end(JSON.stringify(tour)), status) };
}

test('someone who is not a member can send only a small body', async () => {
  const stranger = await Person.signUp(server, 'Stranger');
  for (const path of ['/auth/sign-in', '/organisations', '/no-such-route']) {
    expect((await stranger.attempt('POST', path, { name: 'Mine', padding })).status).toBe(413);
  }
});

test("a member's large bodies have a rate, which spares their small ones, their files and other people", async () => {
  const { pm, show } = await showWithCrew(server);
  for (let count = 0; count < LARGE_BODIES.rate.count; count++)
    expect((await largeTour(pm)).status).toBe(200);
  expect(await largeTour(pm)).toEqual({ status: 429, body: { message: LARGE_BODIES.rate.message } });
  expect(await beginTour(pm, padding).finish()).toBe(429);

  expect(await beginTour(pm, ' ').finish()).toBe(200);
  expect((await say(pm, show, '舞'.repeat(10_000))).position).toBeGreaterThan(0);
  expect((await pm.upload(`/shows/${show.id}/files`, 'mix.wav', padding.repeat(2))).status).toBe(200);
  expect((await largeTour(await server.owner())).status).toBe(200);
});

test('only a few large bodies of a member wait unfinished, and one that ends or is cut makes room', async () => {
  const pm = await server.owner();
  const take = vi.spyOn(server.context.limiter, 'take');
  onTestFinished(() => take.mockRestore());
  const waiting = Array.from({ length: LARGE_BODIES.backlog }, () => beginTour(pm, `${padding} `));
  await vi.waitFor(() => expect(take).toHaveBeenCalledTimes(LARGE_BODIES.backlog), 20_000);
  expect((await largeTour(pm)).status).toBe(429);

  waiting[0].call.destroy();
  await expect.poll(async () => (await largeTour(pm)).status, { timeout: 20_000 }).toBe(200);
  expect(await waiting[1].finish()).toBe(200);
});
