import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { rooms } from '../../src/realtime/signals';
import { Device } from '../support/device';
import { serverForFile } from '../support/vitest-server';
import { draft, received, settle, showWithCrew, watch } from '../talkback/support';

const server = await serverForFile();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const probe = (person, payload) => ({
  type: 'emit',
  to: [rooms.member(person.memberId)],
  event: 'probe',
  payload,
});
const signal = (...signals) => server.context.store.write(async (tx) => signals.forEach(tx.signal));

describe.each(['websocket', 'polling', 'polling, then websocket'])('over %s', (names) => {
  const transports = names.split(', then ');

  async function listener(person) {
    const socket = io(server.url, { auth: { token: person.token }, transports, forceNew: true });
    onTestFinished(() => void socket.close());
    const heard = [];
    socket.on('probe', (payload) => heard.push(payload));
    await new Promise<void>((resolve) => socket.once('connect', resolve));
    return { socket, heard };
  }

  it('events arrive whole and in order, at each size where a frame changes form', async () => {
    const pm = await server.owner();
    const { socket, heard } = await listener(pm);
    const sizes = [110, 65_520].flatMap((near) => times(6, (more) => near + more));
    const payloads = [...sizes.map((size) => 'x'.repeat(size)), 'é🎭\u2028"'.repeat(20)];
    // The first are sent during an upgrade, and the rest after it.
    for (const payload of payloads) await signal(probe(pm, payload));
    await vi.waitFor(() => expect(socket.io.engine.transport.name).toBe(transports.at(-1)), 10_000);
    await signal(...payloads.map((payload) => probe(pm, payload)));
    await vi.waitFor(() => expect(heard).toHaveLength(2 * payloads.length), 10_000);
    expect(heard).toEqual([...payloads, ...payloads]);
  });

  it('a socket that is being closed gets what came before, and nothing after', async () => {
    const pm = await server.owner();
    const { socket, heard } = await listener(pm);
    await vi.waitFor(() => expect(socket.io.engine.transport.name).toBe(transports.at(-1)), 10_000);
    await socket.emitWithAck('leave', {});
    const closed = new Promise((resolve) => socket.once('disconnect', resolve));
    await signal(probe(pm, 'before'), { type: 'drop', who: rooms.member(pm.memberId) }, probe(pm, 'after'));
    await closed;
    expect(heard).toEqual(['before']);
  });
});

it('a socket that is in two of the rooms gets an event once', async () => {
  const pm = await server.owner();
  const device = await pm.connect();
  await signal({ ...probe(pm, 1), to: [rooms.member(pm.memberId), rooms.managers(pm.orgId)] });
  await settle(server, device, pm);
  expect(received(device, 'probe')).toEqual([1]);
});

it('events and acknowledgements keep their order while several devices talk at once', async () => {
  const { crew, show } = await showWithCrew(server, ['Sam', 'Kit', 'Jo']);
  const devices = await Promise.all(crew.map((person) => watch(person, show)));
  const positionsOf = (device) =>
    received(device, 'message').flatMap(({ messages }) => messages.map(({ position }) => position));
  async function talk(device) {
    const { message } = await device.ask('message', { threadId: show.threadId, ...draft('Go') });
    // With PostgreSQL the event comes back over another connection, and can trail the acknowledgement.
    if (server.context.store.kind === 'sqlite') expect(positionsOf(device)).toContain(message.position);
  }
  await Promise.all(
    devices.map(async (device) => {
      for (let burst = 1; burst <= 8; burst += 1) await Promise.all(times(burst, () => talk(device)));
    }),
  );
  for (const [index, device] of devices.entries()) {
    await settle(server, device, crew[index]);
    expect(positionsOf(device)).toEqual(times(3 * 36, (before) => before + 1));
  }
});

it('a device that stops reading for a while then gets everything, in order', async () => {
  const pm = await server.owner();
  let fromServer: Socket;
  const relay = createServer((near) => {
    fromServer = connect(Number(new URL(server.url).port), '127.0.0.1');
    near.on('error', () => undefined).pipe(fromServer.on('error', () => undefined));
    fromServer.on('data', (bytes) => near.write(bytes));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const device = new Device(`http://127.0.0.1:${(relay.address() as AddressInfo).port}`, pm.token);
  onTestFinished(() => void [device.socket.close(), fromServer.destroy(), relay.close()]);
  await device.connected;

  // More than the kernel holds for a socket, and less than the server would close it for.
  const [count, filler] = [41, 'x'.repeat(100_000)];
  fromServer.pause();
  for (let index = 0; index < count; index += 1) await signal(probe(pm, { index, filler }));
  fromServer.resume();
  for (let index = count; index < 2 * count; index += 1) await signal(probe(pm, { index }));
  await settle(server, device, pm);
  expect(received(device, 'probe').map(({ index }) => index)).toEqual(times(2 * count, (index) => index));
});
