import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import type { Socket } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { memoryStorage, startTimer } from '../../../core/test/outbox/support';
import { READS, talkbackEvents } from '../../src/features/talkback/events';
import { USUAL_EVENT_LIMIT } from '../../src/realtime/event-limits';
import { MEMBER_SOCKET_LIMIT } from '../../src/realtime/member-sockets';
import { UNREAD_LIMIT_SECONDS } from '../../src/realtime/readers';
import { STRANGER_LIMIT } from '../../src/realtime/strangers';
import { PASSWORD, Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { Phone } from '../talkback/phone';
import { announce, draft, say, showWithCrew } from '../talkback/support';

const server = await serverForFile();
const limited = await serverForFile({ env: { RATE_LIMITS: 'on' } });
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const statusOf = (answer) => answer.error?.status ?? 200;

describe('events', () => {
  it.each([
    ...Object.entries(talkbackEvents(limited.context)),
    ['no-such-event', { limit: USUAL_EVENT_LIMIT }],
  ])('%s has a rate, which a second socket shares and other people do not', async (event, { limit }: any) => {
    const { pm, sam } = await showWithCrew(limited);
    const [first, second, other] = [await sam.connect(), await sam.connect(), await pm.connect()];
    // A longer window, so that a slow machine stays within one.
    const { rate } = limit;
    limit.rate = { ...rate, seconds: 600 };
    onTestFinished(() => void (limit.rate = rate));

    for (let sent = 0; sent < limit.rate.count; sent += 10) {
      expect((await Promise.all(times(10, () => first.ask(event, {})))).map(statusOf)).not.toContain(429);
    }
    expect(statusOf(await second.ask(event, {}))).toBe(429);
    expect(statusOf(await other.ask(event, {}))).not.toBe(429);
  });

  it('wait in a bounded backlog, which leaves room to send and empties again', async () => {
    const { sam, show } = await showWithCrew(server);
    const device = await sam.connect();
    const read = () => device.ask('read', { messageIds: times(200, () => randomUUID()) });
    const { store } = server.context;
    const write = store.write.bind(store);
    let resume;
    const resumed = new Promise((resolve) => (resume = resolve));
    const stalled = vi.spyOn(store, 'write').mockImplementation((work) => resumed.then(() => write(work)));
    onTestFinished(() => stalled.mockRestore());

    const waiting = times(READS.backlog, read);
    expect((await Promise.all(times(50, read))).map(statusOf)).toEqual(times(50, () => 429));
    const sent = device.ask('message', { threadId: show.threadId, ...draft('Still here') });
    resume();
    expect((await sent).message.body).toBe('Still here');
    expect(await Promise.all(waiting)).toEqual(times(READS.backlog, () => ({})));
    expect(await read()).toEqual({});
  });

  it('that keep coming after 429 close the socket, and talkback goes on', async () => {
    const { pm, sam, show } = await showWithCrew(limited);
    const device = await sam.connect();
    const messageIds = times(200, () => randomUUID());
    times(5_000, () => device.socket.emit('read', { messageIds }));
    await device.closed;
    expect((await say(pm, show, 'Carry on')).position).toBe(1);
    expect((await say(sam, show, 'Sorry')).position).toBe(2);
  });

  it("from a long queue all get through the app's outbox, which retries each 429", async () => {
    const { pm, sam, show } = await showWithCrew(limited);
    const phone = await new Phone(sam, show, memoryStorage(), startTimer).open();
    const announcements = await Promise.all(times(READS.backlog + 10, () => announce(pm, show)));
    for (const announcement of announcements) await phone.read(announcement);
    const refusals = vi.spyOn(limited.context.limiter, 'take');
    onTestFinished(() => refusals.mockRestore());
    // Uses up the rate first, however slow the machine.
    const other = await sam.connect();
    while (statusOf(await other.ask('read', {})) !== 429);
    refusals.mockClear();

    await phone.goOnline();
    await phone.drained();
    expect(refusals.mock.settledResults.map(({ type }) => type)).toContain('rejected');
    for (const { id } of announcements) {
      const { items } = await pm.get(`/messages/${id}/confirmations`);
      expect(items).toMatchObject([{ memberId: sam.memberId, readAt: expect.any(String) }]);
    }
  });
});

it("a member's sockets are limited without shutting out a new one or their other device", async () => {
  const { sam, show } = await showWithCrew(server);
  const phone = await sam.connect();
  const { token } = await sam.post('/auth/sign-in', { email: sam.email, password: PASSWORD });
  const script = new Person(server, token);
  const opened = [];
  for (let count = 0; count < MEMBER_SOCKET_LIMIT + 9; count += 1) opened.push(await script.connect());
  await Promise.all(opened.slice(0, 10).map(({ closed }) => closed));
  for (const device of [phone, ...opened.slice(10)]) {
    expect(await device.ask('join', { threadId: show.threadId })).toEqual({ revision: 0 });
  }
});

async function openDeafWebSocket(): Promise<Socket> {
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const upgrading = request(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
  const stream: Socket = (await once(upgrading, 'upgrade'))[1];
  onTestFinished(() => void stream.destroy());
  return stream.pause().on('error', () => undefined);
}

// The ws package answers these below socket.io, and its own limit keeps the answers from piling up.
it.each([0, 125])('a stranger who sends pings of %i bytes and reads no answer is dropped', async (size) => {
  const stream = await openDeafWebSocket();
  const ping = Buffer.from([0x89, 0x80 + size, 0, 0, 0, 0, ...Buffer.alloc(size)]);
  const pings = Buffer.alloc(ping.length * 1_000, ping);
  for (let sent = 0; !stream.destroyed && sent < 40_000_000; sent += pings.length) {
    await new Promise((resolve) => stream.write(pings, resolve));
  }
  expect(stream.destroyed).toBe(true);
});

describe.each(['websocket', 'polling'])('a %s client that reads nothing', (transport) => {
  const address = `${server.url}/socket.io/?EIO=4&transport=${transport}`;

  /** Gives a function that sends one packet of the wire protocol. */
  async function openDeaf(): Promise<(packet: string) => unknown> {
    if (transport === 'polling') {
      const { sid } = JSON.parse((await (await fetch(address)).text()).slice(1));
      return (body) =>
        fetch(`${address}&sid=${sid}`, { method: 'POST', body }).then((answer) => answer.text());
    }
    const stream = await openDeafWebSocket();
    // A text frame with a two-byte length and a mask of zeros.
    return (text) =>
      stream.write(
        Buffer.from([0x81, 0xfe, text.length >> 8, text.length & 255, 0, 0, 0, 0, ...Buffer.from(text)]),
      );
  }

  async function deafReader() {
    const { pm, sam, show } = await showWithCrew(server);
    const send = await openDeaf();
    const isConnected = () => server.context.presence.isConnected(sam.memberId);
    await send(`40${JSON.stringify({ token: sam.token })}`);
    await vi.waitFor(() => expect(isConnected()).toBe(true), 10_000);
    await send(`42${JSON.stringify(['join', { threadId: show.threadId }])}`);
    return { pm, show, send, isConnected };
  }

  it('is dropped for heartbeats that answer no ping', async () => {
    const { send, isConnected } = await deafReader();
    await send('3');
    await vi.waitFor(() => expect(isConnected()).toBe(false), 5_000);
  });

  it('is dropped once too much waits for it, while one that reads gets everything', async () => {
    const { pm, show, isConnected } = await deafReader();
    const reader = await pm.connect();
    await reader.ask('join', { threadId: show.threadId });
    const send = () => reader.ask('message', { threadId: show.threadId, ...draft('!'.repeat(10_000)) });
    let sent = 0;
    for (; isConnected() && sent < 3_000; sent += 50) await Promise.all(times(50, send));
    expect(isConnected()).toBe(false);
    await reader.next('message', ({ messages }) => messages.at(-1).position === sent);
  });

  if (transport === 'polling') {
    it('is dropped once a little has waited too long', async () => {
      const { isConnected } = await deafReader();
      await server.context.jobs.runAll();
      expect(isConnected()).toBe(true);
      server.clock.advance({ seconds: UNREAD_LIMIT_SECONDS });
      await server.context.jobs.runAll();
      expect(isConnected()).toBe(false);
    });
  }
});

it('connections with no good token make way for new ones, and never displace a member', async () => {
  const { pm, sam, show } = await showWithCrew(server);
  const member = await pm.connect();
  const address = `${server.url}/socket.io/?EIO=4&transport=polling`;
  const open = async () => JSON.parse((await (await fetch(address)).text()).slice(1)).sid;
  const [silent, refused] = [await open(), await open()];
  await fetch(`${address}&sid=${refused}`, { method: 'POST', body: '40{"token":"wrong"}' });
  expect(await (await fetch(`${address}&sid=${refused}`)).text()).toContain('Sign in again');

  for (let opened = 0; opened < STRANGER_LIMIT; opened += 50) await Promise.all(times(50, open));

  for (const sid of [silent, refused]) expect((await fetch(`${address}&sid=${sid}`)).status).toBe(400);
  for (const device of [member, await sam.connect()]) {
    expect(statusOf(await device.ask('join', { threadId: show.threadId }))).toBe(200);
  }
});
