import { MAIL_AFTER_SECONDS } from '@crew/core/reach/schemas';
import { addMinutes } from '@crew/core/time/instants';
import { expect, onTestFinished, test } from 'vitest';
import { MAIL_RETRY_SECONDS } from '../../src/features/notifications/mail-queue';
import { startMailServer } from '../support/mail-server';
import { serverForFile, serverForTest } from '../support/vitest-server';
import {
  addItem,
  announce,
  cancel,
  draft,
  moveItem,
  received,
  refused,
  say,
  settle,
  showWithCrew,
  watch,
} from '../talkback/support';

const now = '2027-03-12T12:00:00Z';
const server = await serverForFile({ now });

async function notificationsOf(device, person, on = server) {
  await settle(on, device, person);
  return received(device, 'notification');
}
const kindsOf = async (device, person) => (await notificationsOf(device, person)).map(({ kind }) => kind);
const names = (people) => people.map((person) => person.displayName);

async function withMail(crew: string[]) {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  const own = await serverForTest({ now, env: { SMTP_URL: mail.url } });
  async function sendAfter(seconds = 0) {
    own.clock.advance({ seconds });
    await own.context.mailSender.flush();
  }
  const people = await showWithCrew(own, crew);
  // Invites and first calls are mailed too.
  await sendAfter(60);
  mail.received.length = 0;
  return { mail, own, sendAfter, ...people };
}

test('a socket hears of a message once: by the event in the room, by a notification outside it', async () => {
  const { pm, sam, show } = await showWithCrew(server);
  const stranger = await pm.invite('Another PM', { role: 'pm' });
  const [looking, pocket, sender, notFollowing] = [
    await watch(sam, show),
    await sam.connect(),
    await pm.connect(),
    await stranger.connect(),
  ];
  const { id, threadId } = await say(pm, show, 'Doors in ten');

  expect(await notificationsOf(pocket, sam)).toEqual([
    {
      id,
      kind: 'message',
      threadId,
      showId: show.id,
      title: 'Harbour Hall, Fri Mar 12',
      body: 'Pat Morgan: Doors in ten',
      message: { id, threadId, position: 1 },
    },
  ]);
  expect([
    await kindsOf(looking, sam),
    await kindsOf(sender, pm),
    await kindsOf(notFollowing, stranger),
  ]).toEqual([[], [], []]);
  await looking.ask('leave', { threadId });
  await say(pm, show, 'Doors');
  expect(await kindsOf(looking, sam)).toEqual(['message']);
  expect(received(looking, 'message')).toHaveLength(1);
});

test('messages sent at the same moment each notify everyone but their own sender, once', async () => {
  const { show, thread, crew } = await showWithCrew(server, ['Sam', 'Ines', 'Noor']);
  await crew[2].put(`${thread}/mute`);
  const devices = await Promise.all(crew.map((person) => person.connect()));
  const send = (from: number, body: string) =>
    devices[from].ask('message', { threadId: show.threadId, ...draft(body) });
  await Promise.all([send(0, 'Truck is in'), send(1, 'On it'), send(0, '@Ines ramp'), send(1, '@Noor keys')]);

  const heard = async (who: number) =>
    (await notificationsOf(devices[who], crew[who])).map(({ kind, body }) => `${kind} ${body}`).sort();
  expect([await heard(0), await heard(1), await heard(2)]).toEqual([
    ['message Ines: @Noor keys', 'message Ines: On it'],
    ['mention Sam: @Ines ramp', 'message Sam: Truck is in'],
    ['mention Ines: @Noor keys'],
  ]);
});

test('mentions, announcements and time changes get through a mute, and nothing else', async () => {
  const { pm, sam, show, thread } = await showWithCrew(server, ['Sam Lee/Audio', 'Ana/Lighting']);
  expect(names((await sam.get(`${thread}/people`)).items)).toEqual(['Ana', 'Pat Morgan', 'Sam Lee']);
  expect(await sam.put(`${thread}/mute`)).toMatchObject({ muted: true });
  const device = await sam.connect();
  for (const body of ['Chatter', '@Ana @Lighting']) await say(pm, show, body);
  expect(await kindsOf(device, sam)).toEqual([]);
  expect(await device.next('unread')).toEqual({ threadId: show.threadId });

  expect((await say(pm, show, '@sam lee?')).mentions).toEqual([
    { kind: 'member', name: 'Sam Lee', memberId: sam.memberId },
  ]);
  for (const body of ['@audio', '@everyone']) await say(pm, show, body);
  await announce(pm, show);
  await moveItem(pm, await addItem(pm, show), '2027-03-12T14:00:00Z');
  await sam.delete(`${thread}/mute`);
  await say(pm, show, 'Chatter');
  expect(await kindsOf(device, sam)).toEqual([
    'mention',
    'mention',
    'mention',
    'announcement',
    'time-change',
    'message',
  ]);
});

test('joining a show notifies only when the call is within 48 hours, so that a whole tour does not', async () => {
  const { pm, sam } = await showWithCrew(server);
  await settle(server, await pm.connect(), pm);
  const device = await sam.connect();
  for (const minutes of [48 * 60, 48 * 60 + 1]) {
    await pm.assign(await pm.createShow(), sam, { callTime: addMinutes(server.clock.now(), minutes) });
  }
  expect(await kindsOf(device, sam)).toEqual(['call-change']);
});

test('a manager who is made crew hears no more of the shows they followed', async () => {
  const owner = await server.owner();
  const alex = await owner.invite('Alex', { role: 'pm' });
  const show = await alex.createShow();
  await owner.patch(`/members/${alex.memberId}`, { role: 'crew' });
  await settle(server, await owner.connect(), owner);
  const device = await alex.connect();
  await say(owner, show, 'Fees are settled');
  expect(await kindsOf(device, alex)).toEqual([]);
});

test("a merged post's notification replaces the last, and says when a time went back", async () => {
  const { pm, sam, show } = await showWithCrew(server);
  const device = await sam.connect();
  let item = await addItem(pm, show);
  for (const time of ['14:00', '13:30', '15:00', '16:00'])
    item = await moveItem(pm, item, `2027-03-12T${time}:00Z`);

  const all = await notificationsOf(device, sam);
  expect(all.map(({ body }) => body)).toEqual([
    'Load In moved 9:00 AM to 8:00 AM',
    'Load In moved 9:00 AM to 7:30 AM',
    'Load In is back at 9:00 AM',
    'Load In moved 9:00 AM to 10:00 AM',
  ]);
  expect(all.map(({ replacesId }) => replacesId)).toEqual([
    undefined,
    ...all.slice(0, 3).map(({ id }) => id),
  ]);
});

test('without a mail server, a nudge says who could not be reached, at most once a minute', async () => {
  const { pm, sam, crew, show } = await showWithCrew(server, ['Sam', 'Away', 'Done']);
  await crew[1].patch('/me', { phone: '+1 312 555 0142' });
  const { id } = await announce(pm, show);
  await crew[2].put(`/messages/${id}/confirmation`);
  const [device, done] = [(await watch(sam, show)).acknowledging(), await crew[2].connect()];

  expect(await pm.post(`/messages/${id}/nudges`)).toMatchObject({
    notified: [{ displayName: 'Sam' }],
    mailed: [],
    unreachable: [{ displayName: 'Away', phone: '+1 312 555 0142' }],
  });
  expect([await kindsOf(device, sam), await kindsOf(done, crew[2])]).toEqual([['nudge'], []]);
  server.clock.advance({ seconds: 59 });
  expect(await pm.attempt('POST', `/messages/${id}/nudges`)).toMatchObject(refused(429));
  server.clock.advance({ seconds: 1 });
  expect((await pm.attempt('POST', `/messages/${id}/nudges`)).status).toBe(200);
});

test('announcements, nudges and cancellations are mailed to whoever is away and has not turned it off', async () => {
  const { mail, own, sendAfter, pm, crew, show } = await withMail(['Away', 'Here', 'Opted out']);
  const here = (await crew[1].connect()).acknowledging();
  async function sendDue() {
    await settle(own, here, crew[1]);
    await here.ask('received', { ids: [] });
    await sendAfter(MAIL_AFTER_SECONDS);
  }
  await crew[2].patch('/me', { mailWhenAway: false });
  await say(pm, show, '@everyone chatter');
  const { id } = await announce(pm, show, 'Stage clear by five');
  await sendDue();
  const nudge = await pm.post(`/messages/${id}/nudges`);
  expect([nudge.notified, nudge.mailed, nudge.unreachable].map(names)).toEqual([
    ['Here'],
    ['Away'],
    ['Opted out'],
  ]);
  await sendDue();
  await cancel(pm, show);
  await sendDue();

  expect(mail.received.map(({ to, text }) => [to, /^Subject: (.*)/m.exec(text)[1]])).toEqual(
    ['Announcement', 'Please confirm', 'Show cancelled'].map((subject) => [
      [crew[0].email],
      `${subject}: Harbour Hall, Fri Mar 12`,
    ]),
  );
  expect(mail.received[0].text).toContain('Pat Morgan: Stage clear by five');
});

test('a time change is mailed once it has settled, if it is within 48 hours and did not go back', async () => {
  const { mail, sendAfter, pm, sam, show } = await withMail(['Sam']);
  const later = await pm.createShow({ date: '2027-03-20' });
  await pm.assign(later, sam);
  await sendAfter(60);
  mail.received.length = 0;
  await moveItem(pm, await addItem(pm, later, 'Doors', '2027-03-20T23:00:00Z'), '2027-03-20T22:00:00Z');
  let item = await moveItem(pm, await addItem(pm, show), '2027-03-12T14:00:00Z');
  await sendAfter(10);
  item = await moveItem(pm, item, '2027-03-12T13:30:00Z');
  await sendAfter(MAIL_AFTER_SECONDS - 1);
  expect(mail.received).toEqual([]);
  await sendAfter(1);
  expect(mail.received.map(({ text }) => text)).toEqual([
    expect.stringContaining('Load In moved 9:00 AM to 7:30 AM'),
  ]);

  await moveItem(pm, await moveItem(pm, item, '2027-03-12T14:00:00Z'), '2027-03-12T13:30:00Z');
  await sendAfter(60);
  expect(mail.received).toHaveLength(1);
});

test('queued mail outlasts a mail outage and a restart, but not deletion, unassignment or turning it off', async () => {
  const { mail, own, sendAfter, pm, sam, crew, show, assignments } = await withMail([
    'Sam',
    'Leaving',
    'Quiet',
  ]);
  await mail.stop();
  const mistake = await announce(pm, show, 'Wrong show');
  await announce(pm, show, 'Bus at midnight');
  await sendAfter(MAIL_AFTER_SECONDS);
  await pm.delete(`/messages/${mistake.id}`);
  await pm.delete(`/assignments/${assignments[1].id}`);
  await crew[2].patch('/me', { mailWhenAway: false });
  await own.restart();

  const back = await startMailServer(mail.port);
  onTestFinished(() => back.stop());
  await sendAfter(MAIL_RETRY_SECONDS);
  await sendAfter(MAIL_RETRY_SECONDS);
  expect(back.received).toMatchObject([
    { to: [sam.email], text: expect.stringContaining('Bus at midnight') },
  ]);
});

test.each([
  [48 * 60, 1],
  [48 * 60 + 1, 0],
])('a time %i minutes ahead gets %i mail', async (minutes, mails) => {
  const { mail, own, sendAfter, pm, show } = await withMail(['Sam']);
  const time = addMinutes(own.clock.now(), minutes);
  await moveItem(pm, await addItem(pm, show, 'Bus call', addMinutes(time, 60)), time);
  await sendAfter(60);
  expect(mail.received).toHaveLength(mails);
});

test('mail that has waited over 48 hours is dropped', async () => {
  const { mail, own, sendAfter, pm, show } = await withMail(['Sam']);
  await announce(pm, show, 'Old news');
  own.clock.advance({ seconds: 1 });
  await announce(pm, show, 'Still news');
  await sendAfter(48 * 60 * 60);
  expect(mail.received).toMatchObject([{ text: expect.stringContaining('Still news') }]);
});
