import { MAIL_AFTER_SECONDS } from '@crew/core/reach/schemas';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Device } from '../support/device';
import { openLine } from '../support/line';
import { startMailServer } from '../support/mail-server';
import { serverForTest } from '../support/vitest-server';
import { threadOfKind } from '../talkback/kinds';
import {
  addItem,
  announce,
  cancel,
  moveItem,
  say,
  sayAll,
  numbered,
  showWithCrew,
} from '../talkback/support';

const PUBLIC_URL = 'https://crew.example.com';
const names = (people) => people.map((person) => person.displayName);

async function ladder(crew: string[]) {
  const mail = await startMailServer();
  onTestFinished(() => mail.stop());
  const env = { SMTP_URL: mail.url, PUBLIC_URL };
  const server = await serverForTest({ now: '2027-03-12T12:00:00Z', env });
  const people = await showWithCrew(server, crew);
  async function wait(seconds = MAIL_AFTER_SECONDS) {
    server.clock.advance({ seconds });
    await server.context.mailSender.flush();
  }
  const missed = async (person) => (await person.get('/notifications')).items;
  // Being put on the show is a notification too.
  for (const person of people.crew) {
    await person.put('/notifications/received', { ids: (await missed(person)).map(({ id }) => id) });
  }
  await wait();
  mail.received.length = 0;

  async function steps({ id }, list = 'confirmations') {
    const { items } = await people.pm.get(`/messages/${id}/${list}`);
    return Object.fromEntries(items.map((one) => [one.displayName, one.mailing ? 'mailing' : one.reach]));
  }
  const linkFor = (person) =>
    server.url + /crew\.example\.com(\/api\/confirm\/\S+)/.exec(mail.to(person.email).at(-1).text)?.[1];
  return { mail, server, wait, missed, steps, linkFor, ...people };
}

const press = (url: string) => fetch(url, { method: 'POST', body: new URLSearchParams() });

test('a line that has gone silent is not reached, so it is mailed after 30 seconds and caught up on return', async () => {
  const { mail, server, wait, missed, steps, pm, crew, show } = await ladder(['Here', 'Silent', 'Unmailed']);
  const [here, silent, unmailed] = crew;
  await unmailed.patch('/me', { mailWhenAway: false });
  const line = await openLine(server.url);
  await new Device(line.url, silent.token).acknowledging().connected;
  (await here.connect()).acknowledging();
  const watching = await pm.connect();
  line.goSilent();

  const message = await announce(pm, show, 'Bus at midnight');
  await expect.poll(() => steps(message)).toEqual({ Here: 'device', Silent: 'mailing', Unmailed: 'none' });
  await wait(MAIL_AFTER_SECONDS - 1);
  expect(mail.received).toEqual([]);
  watching.events.length = 0;
  await wait(1);
  expect(mail.received).toMatchObject([{ to: [silent.email] }]);
  expect(await steps(message)).toEqual({ Here: 'device', Silent: 'mail', Unmailed: 'none' });
  await watching.next('changed', ({ subject }) => subject === 'reach');

  expect(server.context.presence.isConnected(silent.memberId)).toBe(true);
  const { notified, mailed, unreachable } = await pm.post(`/messages/${message.id}/nudges`);
  expect([notified, mailed, unreachable].map(names)).toEqual([['Here'], ['Silent'], ['Unmailed']]);

  expect(await missed(silent)).toMatchObject([
    { id: message.id, kind: 'nudge', body: 'Please confirm. Pat Morgan: Bus at midnight' },
  ]);
  expect(await (await silent.connect()).ask('received', { ids: [message.id, 'no-such'] })).toEqual({});
  expect(await steps(message)).toEqual({ Here: 'device', Silent: 'device', Unmailed: 'none' });
});

test('reading in the app calls off the mail, and a refused mail reaches nobody', async () => {
  const { mail, wait, steps, pm, crew, show } = await ladder(['Reader', 'Gone']);
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  mail.rules.recipient = (address) => (address === crew[1].email ? '550 5.1.1 No such user' : undefined);
  const message = await announce(pm, show);
  await (await crew[0].connect()).ask('read', { messageIds: [message.id] });
  await wait();
  expect(mail.received).toEqual([]);
  expect(await steps(message)).toEqual({ Reader: 'device', Gone: 'none' });
});

test('a late acknowledgement of a call does not cover the call that replaced it', async () => {
  const { mail, wait, missed, pm, sam, assignments } = await ladder(['Sam']);
  const retime = (callTime: string) => pm.patch(`/assignments/${assignments[0].id}`, { callTime });
  await retime('2027-03-12T16:00:00Z');
  const [first] = await missed(sam);
  await retime('2027-03-12T17:00:00Z');
  await sam.put('/notifications/received', { ids: [first.sendingId] });

  expect(await missed(sam)).toMatchObject([{ id: first.id, body: expect.stringContaining('11:00 AM') }]);
  await wait();
  expect(mail.received).toMatchObject([{ text: expect.stringContaining('11:00 AM') }]);
  expect(mail.received[0].text).not.toContain('/confirm/');
});

test('a time that goes back is mailed to whoever heard that it moved, unless it moves again', async () => {
  const { mail, wait, missed, pm, crew, show } = await ladder(['Heard', 'Away', 'Here']);
  const [heard, , here] = crew;
  const catchUp = async (person) =>
    person.put('/notifications/received', { ids: (await missed(person)).map(({ sendingId }) => sendingId) });
  let item = await addItem(pm, show);
  async function moveTo(...times: string[]) {
    for (const time of times) item = await moveItem(pm, item, `2027-03-12T${time}:00Z`);
  }
  async function mailed() {
    await wait();
    return mail.received.splice(0).map(({ to, text }) => [to[0], /Load In .*/.exec(text)[0]]);
  }

  await moveTo('15:15');
  for (const person of [heard, here]) await catchUp(person);
  await moveTo('15:30', '15:00');
  expect(await missed(heard)).toMatchObject([{ body: 'Load In is back at 9:00 AM' }]);
  await catchUp(here);
  expect(await mailed()).toEqual([[heard.email, 'Load In is back at 9:00 AM']]);

  await moveTo('15:15', '15:00');
  expect(await mailed()).toEqual([]);

  await moveTo('15:15');
  await catchUp(heard);
  await moveTo('15:00', '16:00');
  expect((await mailed()).map(([, line]) => line)).toEqual(
    crew.map(() => 'Load In moved 9:00 AM to 10:00 AM'),
  );
});

test.each(['tour', 'group', 'direct'] as const)(
  'a check in a %s thread climbs the ladder, and is answered from its mail',
  async (kind) => {
    const { mail, wait, missed, steps, linkFor, pm, sam } = await ladder(['Sam']);
    const thread = await threadOfKind(kind, pm, [sam]);
    const check = await say(pm, thread, 'Aboard?', { kind: 'announcement', answers: ['Aboard', 'Not yet'] });
    expect(await missed(sam)).toContainEqual(
      expect.objectContaining({ id: check.id, threadId: thread.threadId }),
    );
    expect(await steps(check)).toMatchObject({ Sam: 'mailing' });
    await wait();
    expect(mail.to(sam.email).at(-1).text).toContain(`${PUBLIC_URL}/threads/${thread.threadId}`);
    expect(await (await press(`${linkFor(sam)}?answer=Aboard`)).text()).toContain('You answered Aboard');
    expect(await steps(check)).toMatchObject({ Sam: 'mail' });
    expect(await pm.get(`/messages/${check.id}`)).toMatchObject({ answerCounts: [1, 0] });
  },
);

test('a device that was away is given only what still matters', async () => {
  const { server, missed, steps, pm, sam, crew, show, thread, assignments } = await ladder(['Sam', 'Leaver']);
  const bodies = async () => (await missed(sam)).map(({ kind, body }) => `${kind} ${body}`).sort();
  await pm.delete(`/messages/${(await announce(pm, show, 'Wrong show')).id}`);
  await sam.put(`/messages/${(await announce(pm, show, 'Confirmed')).id}/confirmation`);
  await announce(pm, show, 'Passports');
  for (const body of ['@Sam keys', 'Truck is in', 'Ramp is down']) await say(pm, show, body);
  await say(sam, show, 'My own');
  await moveItem(
    pm,
    await moveItem(pm, await addItem(pm, show), '2027-03-12T14:00:00Z'),
    '2027-03-12T13:00:00Z',
  );
  const passports = 'announcement Pat Morgan: Passports';
  const mention = 'mention Pat Morgan: @Sam keys';
  expect(await bodies()).toEqual([
    passports,
    mention,
    'message Pat Morgan: Ramp is down',
    'time-change Load In moved 9:00 AM to 7:00 AM',
  ]);
  const post = (await missed(sam)).find(({ kind }) => kind === 'time-change');
  await sam.put('/notifications/received', { ids: [post.sendingId] });
  expect(await steps(post, 'reach')).toEqual({ Sam: 'device', Leaver: 'mailing' });

  await pm.delete(`/assignments/${assignments[1].id}`);
  expect(await missed(crew[1])).toEqual([]);
  await sam.put(`${thread}/mute`);
  server.clock.advance({ minutes: 4 * 60 });
  expect(await bodies()).toEqual([passports, mention]);
  server.clock.advance({ days: 2 });
  expect(await bodies()).toEqual([]);
});

test('plain messages and mentions write nothing for their recipients', async () => {
  const { server, pm, show } = await ladder(['Sam', 'Ines']);
  server.queries.length = 0;
  await sayAll(pm, show, [...numbered(20), '@everyone hello']);
  expect(
    server.queries.filter((sql) => /^(insert|update|delete).*(deliveries|sendings|queuedMail)/.test(sql)),
  ).toEqual([]);
});

describe('the Confirm link', () => {
  test('confirms by its button alone, for its own member, and shows what was written as text', async () => {
    const { wait, steps, linkFor, pm, sam, show } = await ladder(['Sam', 'Ines']);
    const message = await announce(pm, show, '<img src=x> Bus at midnight');
    await wait();
    const receipts = async () => (await pm.get(`/messages/${message.id}/confirmations`)).items;

    const opened = await fetch(linkFor(sam));
    const page = await opened.text();
    expect(page).toContain('<button>Confirm</button>');
    expect(page).toContain('&#60;img src=x&#62; Bus at midnight');
    expect(opened.headers.get('referrer-policy')).toBe('no-referrer');
    expect(opened.headers.get('cache-control')).toBe('no-store');
    expect(await receipts()).toMatchObject([{ readAt: null }, { readAt: null }]);

    for (let again = 0; again < 2; again++) {
      expect(await (await press(linkFor(sam))).text()).toContain('<h1>Confirmed</h1>');
      await wait(5);
    }
    expect(await receipts()).toMatchObject([{ confirmedAt: null }, { confirmedAt: expect.any(String) }]);
    expect(await steps(message)).toEqual({ Ines: 'mail', Sam: 'mail' });
    expect(await pm.get(`/messages/${message.id}`)).toMatchObject({ confirmedCount: 1 });
  });

  test('answers a check, and changes the answer', async () => {
    const { wait, linkFor, pm, sam, show } = await ladder(['Sam']);
    const { id } = await say(pm, show, 'Ready?', { kind: 'announcement', answers: ['Ready', 'Not ready'] });
    await wait();
    expect(await (await fetch(linkFor(sam))).text()).toContain('formaction="?answer=Not%20ready"');
    for (const answer of ['Not ready', 'Ready']) {
      expect(await (await press(`${linkFor(sam)}?answer=${answer}`)).text()).toContain(
        `You answered ${answer}`,
      );
      expect((await pm.get(`/messages/${id}/confirmations`)).items).toMatchObject([{ answer }]);
    }
  });

  test('stops working when altered, when access or the message is gone, and after a week', async () => {
    const { wait, linkFor, pm, sam, crew, show, assignments } = await ladder(['Sam', 'Off', 'Out']);
    const log = vi.spyOn(console, 'error');
    onTestFinished(() => log.mockRestore());
    const statuses = async (url: string) => [(await fetch(url)).status, (await press(url)).status];
    const withdrawn = await announce(pm, show, 'Wrong');
    await wait();
    const ofWithdrawn = linkFor(sam);
    await pm.delete(`/messages/${withdrawn.id}`);
    const { id } = await announce(pm, show);
    await wait();
    const [ofSam, ofOff, ofOut] = crew.map(linkFor);
    const forOther = ofSam.replace(sam.memberId, crew[1].memberId);
    expect(await statuses(forOther)).toEqual([404, 404]);
    await pm.delete(`/assignments/${assignments[1].id}`);
    await pm.delete(`/members/${crew[2].memberId}`);
    for (const url of [ofWithdrawn, ofOff, ofOut, ofSam.slice(0, -1)]) {
      expect(await statuses(url)).toEqual([404, 404]);
    }
    await cancel(pm, show);
    expect(await statuses(ofSam)).toEqual([200, 422]);
    await wait(7 * 24 * 60 * 60);
    expect(await statuses(ofSam)).toEqual([404, 404]);
    expect(await pm.get(`/messages/${id}`)).toMatchObject({ confirmedCount: 0 });
    expect(log).not.toHaveBeenCalled();
  });
});
