import { expect, it } from 'vitest';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { CALLERS, CALLS, prepare, send } from './calls';
import { createCast, Scene } from './scene';

const server = await serverForFile({ now: '2027-03-10T12:00:00Z' });
const scene = await new Scene(await createCast(server)).makeEverything();
const secret = (await scene.get('guestLink')).url.split('/').pop();

it('a guest’s secret opens no route or event that is closed to someone with no token', async () => {
  const guest = new Person(server, secret);
  const [answers, expected] = [{}, {}];
  for (const call of CALLS) {
    answers[call.name] = (await send(guest, await prepare(call, scene))).status;
    expected[call.name] = call.answers[CALLERS.indexOf('no token')];
  }
  expect(answers).toEqual(expected);
});

it('nor does it stand in for any other secret in an address', async () => {
  const others = CALLS.filter(({ name }) => /{(?!id})/.test(name) && !name.includes('/guest/'));
  expect(others.length).toBeGreaterThan(1);
  for (const call of others) {
    const prepared = await prepare(call, scene);
    const { status } = await send(new Person(server), {
      ...prepared,
      path: prepared.path.replace('a-guess', secret),
    });
    expect(status, call.name).toBe(call.answers[0]);
  }
});
