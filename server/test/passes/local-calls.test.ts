import { beforeEach, expect, it } from 'vitest';
import { at } from '../access/scene';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { dayWithPass } from './support';

const server = await serverForFile();
beforeEach(() => server.clock.set(at('13:00')));

const statusOf = async (person, method, path, body?) => (await person.attempt(method, path, body)).status;

it('headcount calls fill as hands join, and their calls follow the item and the headcount', async () => {
  const { scene, owner, pass, day, locals } = await dayWithPass(server);
  const loadIn = await scene.get('item');
  const call = { itemId: loadIn.id, minutesBefore: 30 };
  const hands = await owner.post(`${day}/headcounts`, { ...call, role: 'Hand', wanted: 2 });
  const riggers = await owner.post(`${day}/headcounts`, { ...call, role: 'Rigger', wanted: 2 });
  const here = async () => (await locals()).headcounts.map((each) => each.here);
  const callOf = async (person) => (await person.get(day)).myCallTime;

  const rigger = await owner.admit(pass, 'Ro', { headcountId: riggers.id });
  const [jo, al] = [await owner.admit(pass, 'Jo'), await owner.admit(pass, 'Al')];
  expect(await here()).toEqual([2, 1]);
  await owner.admit(pass, 'Third');
  await owner.delete(`/members/${al.memberId}`);
  expect(await here()).toEqual([1, 2]);
  expect(await callOf(jo)).toBe(at('14:30'));

  await owner.patch(`/schedule-items/${loadIn.id}`, { startsAt: at('16:00'), version: loadIn.version });
  await owner.patch(`/headcounts/${hands.id}`, { minutesBefore: 60, basedOn: hands });
  expect([await callOf(jo), await callOf(rigger)]).toEqual([at('15:00'), at('15:30')]);
  expect(
    await statusOf(owner, 'PATCH', `/headcounts/${hands.id}`, { minutesBefore: 5, basedOn: hands }),
  ).toBe(409);
  expect(await jo.get(`${day}/schedule-page`)).toMatch(/Call 9:00\sAM[^]*Load In/);
});

it('a headcount call keeps a time through an import, a deleted item and a moved day', async () => {
  const { scene, owner, pass, day, locals } = await dayWithPass(server);
  const call = { role: 'Hand', wanted: 8, itemId: await scene.id('item'), minutesBefore: 30 };
  const { id } = await owner.post(`${day}/headcounts`, call);
  const first = await owner.admit(pass, 'First');
  const expectCalls = async (time) => {
    for (const hand of [first, await owner.admit(pass, 'Next')])
      expect((await hand.get(day)).myCallTime).toBe(time);
  };

  await owner.post(`${day}/schedule-imports`, {
    rows: [{ label: 'Get In', start: 600 }],
    removeIds: [call.itemId],
  });
  await expectCalls(at('15:30'));
  await owner.delete(`/schedule-items/${(await locals()).headcounts[0].itemId}`);
  await expectCalls(at('15:30'));
  await owner.patch(`/headcounts/${id}`, { callTime: at('17:00') });
  await expectCalls(at('17:00'));
  // The clocks go forward on the 14th.
  await owner.patch(day, { date: '2027-03-15' });
  await expectCalls('2027-03-15T16:00:00.000Z');

  const item = await owner.post(`${day}/schedule-items`, { label: 'Rig', startsAt: '2027-03-15T18:00:00Z' });
  expect(
    await statusOf(owner, 'PATCH', `/headcounts/${id}`, { itemId: item.id, callTime: at('17:00') }),
  ).toBe(422);
  expect(await owner.patch(`/headcounts/${id}`, { itemId: item.id })).toMatchObject({ callTime: null });
  await expectCalls(item.startsAt);
});

it('a listed person has a call and a number, owes nothing, and can be invited later', async () => {
  const { scene, owner, show, day, say, crewList } = await dayWithPass(server);
  const dee = await scene.get('listed');
  await owner.post('/listed-members', { displayName: 'Second Driver' });
  await owner.assign(show, { memberId: dee.id }, { role: 'Driver' });
  expect(await crewList()).toContainEqual(
    expect.objectContaining({ displayName: 'Dee Driver', phone: '555 0101', listed: true }),
  );
  const { id, assignedCount } = await say(owner, 'Bus call', 'announcement');
  expect(assignedCount).toBe(1);
  for (const path of [`/messages/${id}/confirmations`, `${day}/schedule-views`])
    expect((await owner.get(path)).items).toMatchObject([{ displayName: 'Sam Reyes' }]);

  const person = await Person.signUp(server, 'Dee Driver');
  await person.accept((await owner.post(`/members/${dee.id}/address`, { email: person.email })).inviteCode);
  expect((await person.get(day)).myCallTime).toBe(at('14:00'));
});
