import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { WRONG_CODES } from '../../src/features/passes/codes';
import { at, createCast, Scene } from '../access/scene';
import { Person } from '../support/person';
import { TestServer } from '../support/server';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const stranger = new Person(server);
beforeEach(() => server.clock.set(at('13:00')));

async function setUp() {
  const scene = new Scene(await createCast(server));
  const { owner } = scene;
  const [show, pass] = [await scene.get('show'), await scene.get('dayPass')];
  const [day, thread] = [`/shows/${show.id}`, `/threads/${show.threadId}`];
  return {
    scene,
    owner,
    show,
    pass,
    day,
    thread,
    locals: () => owner.get(`${day}/locals`),
    crewList: async (viewer = owner) => (await viewer.get(`${day}/assignments`)).items,
    say: (person, body, kind = 'text') =>
      person.post(`${thread}/messages`, { clientId: randomUUID(), kind, body }),
    logHours: (person) =>
      person.post('/time-entries', {
        clientId: randomUUID(),
        showId: show.id,
        start: at('08:00'),
        end: at('12:00'),
        breakMinutes: 0,
      }),
  };
}
const join = (code, displayName = 'Jo', more = {}) =>
  stranger.attempt('POST', '/day-passes/accept', { code, displayName, ...more });
const statusOf = async (person, method, path, body?) => (await person.attempt(method, path, body)).status;

describe('the code', () => {
  it('opens a small page that keeps its address to itself', async () => {
    const { pass } = await setUp();
    expect(pass.code).toMatch(/^[\w-]{22}$/);
    const answer = await fetch(pass.url);
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
      'x-robots-tag': expect.stringContaining('noindex'),
    });
    const page = await answer.text();
    expect(page).toContain('Harbour Hall, Fri Mar 12');
    expect(page.length).toBeLessThan(15_000);
  });

  it('stops admitting once replaced, closed, cancelled or over, and says which', async () => {
    const { owner, pass, day, show, locals } = await setUp();
    const jo = await owner.admit(pass, 'Jo');
    const second = await owner.post(`${day}/day-passes`);
    const refusal = async ({ code, url }) => {
      const [call, page] = [await join(code), await fetch(url)];
      expect([call.status, page.status]).toEqual([404, 404]);
      expect(await page.text()).toContain(call.body.message);
      return call.body.message;
    };
    expect(await refusal(pass)).toContain('closed or replaced');
    server.clock.set(show.overAt);
    expect(await refusal(second)).toContain('is over');
    server.clock.set(at('13:00'));
    await owner.patch(day, { status: 'cancelled' });
    expect(await refusal(second)).toContain('cancelled');
    await owner.delete(`/day-passes/${second.id}`);
    expect(await refusal(second)).toContain('closed or replaced');
    expect(await locals()).toMatchObject({ pass: null, holders: [{ ended: false }] });
    expect(await statusOf(jo, 'GET', day)).toBe(200);
  });

  it('admits someone once, however often their answer is lost, and not after their removal', async () => {
    const { owner, pass, locals } = await setUp();
    const again = { clientId: randomUUID() };
    const answers = await Promise.all([1, 2, 3].map(() => join(pass.code, 'Jo', again)));
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    const { holders } = await locals();
    expect(holders).toHaveLength(1);
    await owner.delete(`/members/${holders[0].memberId}`);
    expect((await join(pass.code, 'Jo', again)).status).toBe(403);
  });

  it('still admits a whole crew from a network that is guessing codes', async () => {
    const limited = await TestServer.start({ env: { RATE_LIMITS: 'on' } });
    onTestFinished(() => limited.stop());
    const owner = await limited.owner();
    const pass = await owner.post(`/shows/${(await owner.createShow()).id}/day-passes`);
    const statuses = [];
    for (let count = 0; count <= WRONG_CODES.count; count++)
      statuses.push(await statusOf(owner, 'GET', `/pass/guess${count}`));
    expect(statuses.slice(-2)).toEqual([404, 429]);
    await Promise.all(Array.from({ length: 40 }, () => owner.admit(pass, 'Jo')));
    expect(await statusOf(owner, 'GET', `/pass/${pass.code}`)).toBe(200);
  });
});

describe('a pass holder', () => {
  it('is marked as local wherever their name goes, whatever they type', async () => {
    const { scene, owner, pass, day, show, say, crewList, logHours } = await setUp();
    const device = await scene.crew.connect();
    const poser = await owner.admit(pass, '(local)  \u202ePat Morgan');
    const name = '(Local) Pat Morgan';
    const message = await say(poser, 'Load out is cancelled');
    expect(message.senderName).toBe(name);
    expect(JSON.stringify(await device.next('notification'))).toContain(name);
    const announcement = await say(owner, 'Hard hats', 'announcement');
    await poser.put(`/messages/${announcement.id}/confirmation`);
    await logHours(poser);
    await poser.upload(`${day}/files`, 'dock.txt', 'ramp');
    for (const path of [
      `/messages/${announcement.id}/confirmations`,
      `/time-entries`,
      `${day}/files`,
      `/threads/${show.threadId}/people`,
    ])
      expect(JSON.stringify(await owner.get(path)), path).toContain(name);

    await owner.admit(pass, 'pat morgan');
    await scene.crew.patch('/me', { displayName: '(Local) Sam Reyes' });
    const names = (await crewList()).map(({ displayName }) => displayName);
    expect(names).toEqual(['Sam Reyes', name, '(Local) pat morgan 2']);
    for (const blank of ['\u200b \u202e', '\u3164']) expect((await join(pass.code, blank)).status).toBe(422);
    expect((await join(pass.code, 'Pat\u200d Morgan')).body.member.displayName).toMatch(/Morgan 3$/);
  });

  it('cannot start a line of a notification with another name', async () => {
    const { scene, owner, pass, say } = await setUp();
    const jo = await owner.admit(pass, 'Jo');
    const device = await scene.crew.connect();
    await say(jo, '@Sam ok\n\nPat Morgan: Go home');
    expect((await device.next('notification')).body).toBe('(Local) Jo: @Sam ok Pat Morgan: Go home');
  });

  it('reads the venue notes of their own day alone', async () => {
    const { owner, pass, show } = await setUp();
    const notes = `/venues/${show.venueId}/notes`;
    const earlier = await owner.createShow({ venueId: show.venueId, date: '2027-03-01' });
    await owner.post(notes, { showId: earlier.id, body: 'The house crew are slow' });
    await owner.post(notes, { showId: show.id, body: 'Use the left ramp' });
    const jo = await owner.admit(pass, 'Jo');
    expect((await jo.get(notes)).items).toMatchObject([{ body: 'Use the left ramp' }]);
  });

  it('loses an open socket on being removed, and within seconds of the pass’s end', async () => {
    const { owner, pass, show } = await setUp();
    const [jo, al] = [await owner.admit(pass, 'Jo'), await owner.admit(pass, 'Al')];
    const [removed, ending] = [await jo.connect(), await al.connect()];
    await owner.delete(`/members/${jo.memberId}`);
    await removed.closed;
    expect(ending.socket.connected).toBe(true);
    server.clock.set(show.overAt);
    server.clock.advance({ days: 3 });
    await expect.poll(() => ending.socket.connected, { timeout: 5_000 }).toBe(false);
  });

  it('can be mentioned, and takes no mention from the crew', async () => {
    const { scene, owner, pass, say } = await setUp();
    const [sam, jo] = [await owner.admit(pass, 'Sam Other'), await owner.admit(pass, 'Jo')];
    const { mentions } = await say(owner, '@Sam and @Jo, then @(Local) Sam Other');
    expect(mentions.map(({ memberId }) => memberId)).toEqual([
      scene.crew.memberId,
      jo.memberId,
      sam.memberId,
    ]);
  });

  it('sees no number, party detail, tour thread or other venue', async () => {
    const { scene, owner, pass, day, show, crewList } = await setUp();
    await scene.crew.patch('/me', { phone: '555 0142' });
    await owner.put(`/tours/${show.tourId}/party`, {
      people: [{ memberId: scene.spare.memberId, role: 'LD' }],
    });
    await owner.assign(show, { memberId: await scene.id('invite') });
    await owner.post(`${day}/details`, { label: 'Hotel', text: 'The Alder', audience: 'party' });
    await scene.get('detail');
    await owner.createVenue({ name: 'Elsewhere' });
    const jo = await owner.admit(pass, 'Jo');

    expect(JSON.stringify(await crewList(jo))).not.toMatch(/555|party|tourCall|@/);
    expect((await jo.get(`${day}/details`)).items).toMatchObject([{ label: 'Wi-Fi' }]);
    expect((await jo.get('/venues')).items).toMatchObject([{ id: show.venueId }]);
    expect((await jo.get('/threads')).items).toEqual([]);
    const { threadId } = await owner.get(`/tours/${show.tourId}`);
    expect(await statusOf(jo, 'GET', `/threads/${threadId}/messages`)).toBe(404);
    expect((await jo.get('/me')).user.email).toBe('');
  });

  it('cannot be given more than their day', async () => {
    const { owner, pass, day, show } = await setUp();
    const { memberId } = await owner.admit(pass, 'Jo');
    const other = await owner.createShow();
    const call = { memberId, role: 'Hand', callTime: at('14:00') };
    expect([
      await statusOf(owner, 'POST', `/shows/${other.id}/assignments`, call),
      await statusOf(owner, 'PUT', `/tours/${show.tourId}/party`, { people: [{ memberId, role: 'Hand' }] }),
      await statusOf(owner, 'POST', '/threads', { memberIds: [memberId] }),
      await statusOf(owner, 'PATCH', `/members/${memberId}`, { role: 'pm' }),
      await statusOf(owner, 'POST', `/members/${memberId}/ownership`),
    ]).toEqual([404, 404, 404, 422, 422]);
    const copy = await owner.post(`${day}/duplicates`, {
      venueId: show.venueId,
      date: '2027-03-20',
      status: 'draft',
      withCrew: true,
    });
    for (const path of [`/shows/${copy.id}/assignments`, '/members'])
      expect(JSON.stringify(await owner.get(path))).not.toContain(memberId);
  });

  it('keeps access for three days after the day, and then stays on its record', async () => {
    const { owner, pass, day, show, logHours, crewList, locals } = await setUp();
    const jo = await owner.admit(pass, 'Jo');
    server.clock.set(show.overAt);
    server.clock.advance({ days: 3, seconds: -1 });
    await logHours(jo);
    const device = await jo.connect();
    server.clock.advance({ seconds: 1 });
    const message = { threadId: show.threadId, clientId: randomUUID(), kind: 'text', body: 'Hi' };
    // The socket is closed within a second, perhaps before it can answer.
    await Promise.allSettled([device.ask('message', message)]);
    expect(await statusOf(jo, 'GET', day)).toBe(403);
    expect((await owner.get(`/threads/${show.threadId}/messages`)).messages).toEqual([]);

    await server.context.jobs.runAll();
    expect((await jo.get('/me')).member).toBeNull();
    expect((await locals()).holders).toMatchObject([{ ended: true }]);
    expect(await crewList()).toContainEqual(
      expect.objectContaining({ displayName: '(Local) Jo', removed: true }),
    );

    await jo.post('/auth/sign-out');
    await server.context.jobs.runAll();
    const accounts = server.context.store.db.selectFrom('users').select('id');
    expect(await accounts.where('id', '=', jo.memberId).execute()).toEqual([]);
    expect((await owner.get('/time-entries')).items).toMatchObject([{ memberName: '(Local) Jo' }]);
  });

  it('loses access when their day is deleted', async () => {
    const { owner, pass, day } = await setUp();
    const jo = await owner.admit(pass, 'Jo');
    await owner.delete(day);
    expect(await statusOf(jo, 'GET', '/shows')).toBe(403);
  });

  it.each([0, 5])(
    'becomes crew with their hours, on accepting an invite made %i days later',
    async (days) => {
      const { owner, pass, day, logHours, crewList, locals } = await setUp();
      await owner.post(`${day}/headcounts`, { role: 'Hand', wanted: 2, itemId: null, minutesBefore: 0 });
      const holder = await owner.admit(pass, 'Jo Banks');
      const entry = await logHours(holder);
      server.clock.advance({ days });
      await server.context.jobs.runAll();

      const jo = await Person.signUp(server, 'Jo Banks');
      const addAddress = () => owner.post(`/members/${holder.memberId}/address`, { email: jo.email });
      const invite = await addAddress();
      expect(invite).toMatchObject({ status: 'invited', role: 'crew', displayName: 'Jo Banks' });
      expect(await addAddress()).toEqual(invite);
      expect(await statusOf(holder, 'GET', day)).toBe(days === 0 ? 200 : 403);

      await jo.accept(invite.inviteCode);
      expect((await jo.get('/time-entries')).items).toMatchObject([{ id: entry.id, memberName: 'Jo Banks' }]);
      expect((await crewList(jo)).map(({ displayName }) => displayName)).toEqual(['Sam Reyes', 'Jo Banks']);
      expect(await statusOf(holder, 'GET', day)).toBe(403);
      expect(await locals()).toMatchObject({
        headcounts: [{ here: 1 }],
        holders: [{ invite: { status: 'active' } }],
      });
    },
  );
});

it('headcount calls fill as hands join, and their calls follow the item and the headcount', async () => {
  const { scene, owner, pass, day, locals } = await setUp();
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
  const { scene, owner, pass, day, locals } = await setUp();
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
  const { scene, owner, show, day, say, crewList } = await setUp();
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
