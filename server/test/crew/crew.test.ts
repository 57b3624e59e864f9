import { describe, expect, onTestFinished, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { startMailServer } from '../support/mail-server';
import { Person } from '../support/person';
import { serverForFile, serverForTest } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });
const callChange = async (device) =>
  (await device.next('notification', ({ kind }) => kind === 'call-change')).body;

describe('assigning', () => {
  test('several at once is all or nothing, and nobody is on a show twice', async () => {
    const day = await ShowDay.create(server);
    const [ali, sam] = [await day.pm.invite('Ali'), await day.pm.invite('Sam')];
    const assign = (...people) =>
      day.pm.post(`${day.path}/assignment-batches`, {
        assignments: people.map(({ memberId }) => ({ memberId, role: 'Rigger', callTime: day.at('7:00') })),
      });
    await expect(assign(ali, await server.owner())).rejects.toThrow('404 That member was not found');
    await expect(assign(ali, sam, ali)).rejects.toThrow('422 Ali is already on this show');
    expect(await day.calls()).toEqual([]);

    const answers = await Promise.allSettled([assign(ali, sam), assign(sam, ali)]);
    expect(answers.map(({ reason }) => reason?.message).filter(Boolean)).toEqual([
      expect.stringContaining('422'),
    ]);
    expect(await day.calls()).toEqual(['07:00 Ali', '07:00 Sam']);
  });

  test("needs exactly one kind of call, on this show's items", async () => {
    const day = await ShowDay.create(server);
    const sam = await day.pm.invite('Sam');
    const elsewhere = await new ShowDay(day.pm, await day.pm.createShow()).add('Doors', '19:00');
    const follows = { itemId: elsewhere.id, minutesBefore: 30 };
    await expect(day.pm.assign(day.show, sam, { follows })).rejects.toThrow('404');
    await expect(day.pm.assign(day.show, sam, { follows: null })).rejects.toThrow('422 Give either');
    await expect(day.pm.assign(day.show, sam, { follows, callTime: day.at('9:00') })).rejects.toThrow('422');
  });

  test('an invited member can be assigned, and counts once they accept', async () => {
    const day = await ShowDay.create(server);
    const sam = await Person.signUp(server, 'Sam');
    const invite = await day.pm.post('/members', { email: sam.email, role: 'crew' });
    expect(await day.pm.assign(day.show, { memberId: invite.id })).toMatchObject({ invited: true });
    expect(await day.say('Pyro at five', { kind: 'announcement' })).toMatchObject({ assignedCount: 0 });

    await sam.accept(invite.inviteCode);
    expect((await sam.get(`${day.path}/assignments`)).items).toMatchObject([
      { displayName: 'Sam', invited: false },
    ]);
    expect((await day.thread()).messages).toMatchObject([{ assignedCount: 1 }]);
  });
});

describe('calls', () => {
  test('one that follows an item moves with it, its owner is told, and it stays when the item goes', async () => {
    const day = await ShowDay.create(server);
    const loadIn = await day.add('Load In', '9:00');
    const sam = await day.join('Sam', { follows: { itemId: loadIn.id, minutesBefore: 30 } });
    const device = await sam.connect();
    await day.retime(loadIn, '8:00');
    expect(await callChange(device)).toBe('Your call is now Fri Mar 12, 7:30 AM CST');
    await device.next('changed', ({ subject }) => subject === 'shows');

    await day.pm.delete(`/schedule-items/${loadIn.id}`);
    const { items } = await sam.get(`${day.path}/assignments`);
    expect(items).toMatchObject([{ callTime: day.at('7:30'), follows: null }]);
  });

  test('a second edit of one call is refused with the first, while other edits and repeats apply', async () => {
    const day = await ShowDay.create(server);
    const loadIn = await day.add('Load In', '9:00');
    const { assignment } = await day.join('Sam', { follows: { itemId: loadIn.id, minutesBefore: 30 } });
    const change = (patch, basedOn = assignment) =>
      day.pm.attempt('PATCH', `/assignments/${assignment.id}`, { ...patch, basedOn });

    await day.retime(loadIn, '8:00');
    expect((await change({ callTime: day.at('7:00') })).status).toBe(200);
    expect((await change({ callTime: day.at('7:00') })).status).toBe(200);
    expect((await change({ role: 'Rigger' })).status).toBe(200);
    expect((await change({ role: 'Driver' })).body.message).toBe("Someone else has just changed Sam's role");

    const refused = await change({ callTime: day.at('10:00') });
    expect(refused).toMatchObject({
      status: 409,
      body: { current: { role: 'Rigger', callTime: day.at('7:00') } },
    });
    expect(await day.calls()).toEqual(['07:00 Sam']);
    await change({ callTime: day.at('10:00') }, refused.body.current);
    expect(await day.calls()).toEqual(['10:00 Sam']);
  });

  test('can be tied, kept through a change of role, untied and set', async () => {
    const day = await ShowDay.create(server);
    const doors = await day.add('Doors', '19:00');
    const sam = await day.join('Sam');
    const device = await sam.connect();
    const change = (patch) => day.pm.patch(`/assignments/${sam.assignment.id}`, patch);
    const follows = { itemId: doors.id, minutesBefore: -15 };

    await change({ follows });
    expect(await change({ role: 'Merch' })).toMatchObject({
      role: 'Merch',
      follows,
      callTime: day.at('19:15'),
    });
    expect(await change({ follows: null })).toMatchObject({ follows: null, callTime: day.at('19:15') });
    await change({ follows });
    await change({ callTime: day.at('18:00') });
    await day.push(doors, 20);
    expect(await day.calls()).toEqual(['18:00 Sam']);
    expect([await callChange(device), await callChange(device)]).toEqual([
      'Your call is now Fri Mar 12, 7:15 PM CST',
      'Your call is now Fri Mar 12, 6:00 PM CST',
    ]);
  });

  test('someone away is mailed a near change once, when it has settled', async () => {
    const mail = await startMailServer();
    const mailing = await serverForTest({ now: '2027-03-11T18:00:00Z', env: { SMTP_URL: mail.url } });
    onTestFinished(() => mail.stop());
    const day = await ShowDay.create(mailing);
    const loadIn = await day.add('Load In', '9:00');
    await day.join('Sam', { follows: { itemId: loadIn.id, minutesBefore: 30 } });
    const mailed = async () => {
      mailing.clock.advance({ seconds: 30 });
      await mailing.context.mailSender.flush();
      return mail.received.splice(0).map(({ text }) => text.split('\r\n\r\n')[1]);
    };
    expect(await mailed()).toContain('You are on this show. Your call is Fri Mar 12, 8:30 AM CST');
    await day.retime(loadIn, '8:00');
    await day.retime(loadIn, '7:30');
    expect((await mailed()).sort()).toEqual([
      'Load In moved 9:00 AM to 7:30 AM',
      'Your call is now Fri Mar 12, 7:00 AM CST',
    ]);
  });
});

describe('leaving a show', () => {
  test('unassigning ends calls and the open socket at once, and takes them out of the count', async () => {
    const day = await ShowDay.create(server);
    const sam = await day.join('Sam');
    await day.say('Pyro at five', { kind: 'announcement' });
    const device = await sam.connect();
    await device.ask('join', { threadId: day.show.threadId });

    await day.pm.delete(`/assignments/${sam.assignment.id}`);
    expect(await callChange(device)).toBe('You are no longer on this show');
    expect((await sam.attempt('GET', `${day.path}/schedule-items`)).status).toBe(404);
    expect((await day.thread()).messages).toMatchObject([{ assignedCount: 0 }]);

    await day.say('Not for Sam');
    // Events come in commit order, so once this one is here nothing is still on its way.
    await day.pm.createVenue();
    await device.next('changed', ({ subject }) => subject === 'venues');
    expect(JSON.stringify(device.events)).not.toContain('Not for Sam');
  });

  test('a removed member leaves every show and cannot be assigned again', async () => {
    const day = await ShowDay.create(server);
    const sam = await day.join('Sam');
    await day.say('Pyro at five', { kind: 'announcement' });
    await day.pm.delete(`/members/${sam.memberId}`);
    expect(await day.calls()).toEqual([]);
    expect((await day.thread()).messages).toMatchObject([{ assignedCount: 0 }]);
    await expect(day.pm.assign(day.show, sam)).rejects.toThrow('404');
  });
});

test('warnings name double bookings and short rest, across zones, but not cancelled shows', async () => {
  const day = await ShowDay.create(server);
  const loadOut = await day.add('Load Out', '23:00-25:00');
  const [ali, sam] = [await day.join('Ali'), await day.join('Sam')];
  const clash = new ShowDay(day.pm, await day.pm.createShow({}, { name: 'Annex' }));
  await day.pm.assign(clash.show, ali, { callTime: clash.at('18:00') });
  const detroit = { name: 'The Foundry', timezone: 'America/Detroit' };
  const next = new ShowDay(day.pm, await day.pm.createShow({ date: '2027-03-13' }, detroit));
  await day.pm.assign(next.show, sam, { callTime: next.at('9:30') });

  const warnings = async ({ path }) =>
    (await day.pm.get(`${path}/crew-warnings`)).items.map(({ message }) => message);
  expect(await warnings(day)).toEqual([
    'Ali is also on Annex on Fri Mar 12 at the same time',
    'Sam has only 7 h 30 min of rest before their call at The Foundry on Sat Mar 13',
  ]);
  expect(await warnings(next)).toEqual(['Sam has only 7 h 30 min of rest after Harbour Hall on Fri Mar 12']);
  await clash.change({ status: 'cancelled' });
  await day.push(loadOut, -30);
  expect(await warnings(day)).toEqual([]);
});
