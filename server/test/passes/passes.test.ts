import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { WRONG_CODES } from '../../src/features/passes/codes';
import { at } from '../access/scene';
import { Person } from '../support/person';
import { TestServer } from '../support/server';
import { serverForFile } from '../support/vitest-server';
import { dayWithPass } from './support';

const server = await serverForFile();
const stranger = new Person(server);
beforeEach(() => server.clock.set(at('13:00')));

const join = (code, displayName = 'Jo', more = {}) =>
  stranger.attempt('POST', '/day-passes/accept', { code, displayName, ...more });
const statusOf = async (person, method, path, body?) => (await person.attempt(method, path, body)).status;

describe('the code', () => {
  it('opens a small page that keeps its address to itself', async () => {
    const { pass } = await dayWithPass(server);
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
    const { owner, pass, day, show, locals } = await dayWithPass(server);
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
    const { owner, pass, locals } = await dayWithPass(server);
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
    const { scene, owner, pass, day, show, say, crewList, logHours } = await dayWithPass(server);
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
    const { scene, owner, pass, say } = await dayWithPass(server);
    const jo = await owner.admit(pass, 'Jo');
    const device = await scene.crew.connect();
    await say(jo, '@Sam ok\n\nPat Morgan: Go home');
    expect((await device.next('notification')).body).toBe('(Local) Jo: @Sam ok Pat Morgan: Go home');
  });

  it('reads the venue notes of their own day alone', async () => {
    const { owner, pass, show } = await dayWithPass(server);
    const notes = `/venues/${show.venueId}/notes`;
    const earlier = await owner.createShow({ venueId: show.venueId, date: '2027-03-01' });
    await owner.post(notes, { showId: earlier.id, body: 'The house crew are slow' });
    await owner.post(notes, { showId: show.id, body: 'Use the left ramp' });
    const jo = await owner.admit(pass, 'Jo');
    expect((await jo.get(notes)).items).toMatchObject([{ body: 'Use the left ramp' }]);
  });

  it('loses an open socket on being removed, and within seconds of the pass’s end', async () => {
    const { owner, pass, show } = await dayWithPass(server);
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
    const { scene, owner, pass, say } = await dayWithPass(server);
    const [sam, jo] = [await owner.admit(pass, 'Sam Other'), await owner.admit(pass, 'Jo')];
    const { mentions } = await say(owner, '@Sam and @Jo, then @(Local) Sam Other');
    expect(mentions.map(({ memberId }) => memberId)).toEqual([
      scene.crew.memberId,
      jo.memberId,
      sam.memberId,
    ]);
  });

  it('sees no number, party detail, tour thread or other venue', async () => {
    const { scene, owner, pass, day, show, crewList } = await dayWithPass(server);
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
    const { owner, pass, day, show } = await dayWithPass(server);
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
    const { owner, pass, day, show, logHours, crewList, locals } = await dayWithPass(server);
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
    const { owner, pass, day } = await dayWithPass(server);
    const jo = await owner.admit(pass, 'Jo');
    await owner.delete(day);
    expect(await statusOf(jo, 'GET', '/shows')).toBe(403);
  });

  it.each([0, 5])(
    'becomes crew with their hours, on accepting an invite made %i days later',
    async (days) => {
      const { owner, pass, day, logHours, crewList, locals } = await dayWithPass(server);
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
