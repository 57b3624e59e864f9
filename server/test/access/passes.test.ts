import { OPEN_TO_PASS_HOLDERS } from '@crew/core/passes/rights';
import { expect, it } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { CALLERS, CALLS, prepare, send } from './calls';
import { createCast, Scene } from './scene';

const server = await serverForFile({ now: '2027-03-10T12:00:00Z' });
const cast = await createCast(server);
const filled = await new Scene(cast).makeEverything();
const holderOf = async (scene: Scene) => cast.owner.admit(await scene.get('dayPass'), 'Jo Hand');
const onOtherDay = await holderOf(new Scene(cast));

const answerTo = (call, caller: string) => call.answers[CALLERS.indexOf(caller)];
const isPublic = (call) => answerTo(call, 'no token') === answerTo(call, 'owner');
const isOpen = ({ name }) => OPEN_TO_PASS_HOLDERS.has(name.replace('SOCKET ', '').replace(/{(\w+)}/g, ':$1'));
const OPEN = CALLS.filter(isOpen);

/** Where any member may look, a pass for another day finds nothing. */
const ONLY_ON_THEIR_DAY = ['GET /venues/{id}', 'GET /venues/{id}/notes'];

it('every route and event that is not listed is closed to a pass holder, on their own day too', async () => {
  const holder = await holderOf(filled);
  const [answers, expected] = [{}, {}];
  for (const call of CALLS.filter((each) => !isOpen(each))) {
    answers[call.name] = (await send(holder, await prepare(call, filled))).status;
    expected[call.name] = isPublic(call) ? answerTo(call, 'no token') : 403;
  }
  expect(answers).toEqual(expected);
  expect(answers).toMatchObject({
    'GET /members': 403,
    'GET /me/contacts': 403,
    'GET /tours/{id}/party': 403,
    'POST /threads': 403,
    'POST /calendar-feed': 403,
    'POST /organisations': 403,
    'PATCH /me': 403,
  });
});

it.each(OPEN)('$name answers a pass holder as crew, on their own day alone', async (call) => {
  const scene = new Scene(cast, true);
  await scene.get('show');
  const prepared = await prepare(call, scene);
  if (call.name !== 'POST /auth/sign-out') {
    const elsewhere = ONLY_ON_THEIR_DAY.includes(call.name) ? 404 : answerTo(call, 'unassigned');
    expect((await send(onOtherDay, prepared)).status).toBe(elsewhere);
  }
  expect((await send(scene.crew, prepared)).status).toBe(answerTo(call, 'assigned'));
});

it('no list shows a pass holder anything of another day, or anyone who is not on theirs', async () => {
  const shown = new Set();
  for (const call of OPEN.filter(({ name }) => name.startsWith('GET'))) {
    const text = JSON.stringify((await send(onOtherDay, await prepare(call, filled))).body);
    for (const [id, kind] of filled.kinds) if (text.includes(id)) shown.add(kind);
  }
  expect([...shown]).toEqual(['organisation']);
});
