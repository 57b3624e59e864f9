import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { serverForFile, serverForTest } from '../support/vitest-server';
import { THREAD_KINDS, threadOfKind } from './kinds';
import { onlinePhone, Phone, until, type Fault } from './phone';
import {
  announce,
  bodiesOf,
  cancel,
  draft,
  fetchThread,
  numbered,
  received,
  say,
  sayAll,
  settle,
  showWithCrew,
} from './support';

const server = await serverForFile();

describe.each(THREAD_KINDS)('in a %s thread', (kind) => {
  async function threadOfTwo() {
    const { pm, sam } = await showWithCrew(server);
    return { pm, sam, show: await threadOfKind(kind, pm, [sam]) };
  }

  test('message 2 is missed and 3 arrives before catch-up', async () => {
    const { pm, sam, show } = await threadOfTwo();
    const phone = await onlinePhone(sam, show);
    await say(pm, show, '1');
    await until(() => expect(phone.bodies).toEqual(['1']));
    phone.faults.push('lose-event', 'lose-fetch');
    await say(pm, show, '2');
    await say(pm, show, '3');
    await until(() => expect(phone.bodies).toEqual(['1', '2', '3']));
  });

  test('the server saves, the acknowledgement is lost, and the device retries', async () => {
    const { pm, sam, show } = await threadOfTwo();
    const [phone, pocket] = [await onlinePhone(sam, show), await pm.connect()];
    phone.faults.push('lose-acknowledgement', 'lose-acknowledgement');
    await phone.say('Once');
    await phone.drained();
    await settle(server, pocket, pm);
    expect([phone.faults, phone.bodies]).toEqual([[], ['Once']]);
    expect(received(pocket, 'notification')).toHaveLength(1);
  });

  test.each([1, 2])(
    'five are queued offline, and the app is closed and reopened in %i tabs',
    async (count) => {
      const { pm, sam, show } = await threadOfTwo();
      const closed = await new Phone(sam, show).open();
      for (const body of numbered(5)) await closed.say(body);
      closed.close();

      const tabs = await Promise.all(
        Array.from({ length: count }, () => new Phone(sam, show, closed.storage).open()),
      );
      await Promise.all(tabs.map((tab) => tab.goOnline()));
      for (const tab of tabs) await tab.drained();
      expect(bodiesOf((await fetchThread(pm, show)).messages)).toEqual(numbered(5));
      expect(closed.storage.values.size).toBe(0);
    },
  );

  test('both sides send while one is offline', async () => {
    const { pm, sam, show } = await threadOfTwo();
    const [basement, office] = [await onlinePhone(sam, show), await onlinePhone(pm, show)];
    basement.goOffline();
    await basement.say('From the basement');
    await office.say('From the office');
    await office.drained();
    await basement.goOnline();
    await basement.drained();
    for (const phone of [basement, office]) await phone.expectUpToDate();
    expect(basement.bodies).toEqual(['From the office', 'From the basement']);
  });

  test('a pinned message is deleted while a device is offline', async () => {
    const { pm, sam, show } = await threadOfTwo();
    const messages = await sayAll(pm, show, ['Door code 4417', ...numbered(20)]);
    for (const { id } of messages.slice(0, 3)) await pm.put(`/messages/${id}/pin`);
    await say(sam, show, 'Got it', { replyToId: messages[0].id });
    const phone = await onlinePhone(sam, show);
    expect(JSON.stringify(phone.sync.thread)).toContain('Door code');
    phone.goOffline();
    await pm.delete(`/messages/${messages[0].id}`);
    await pm.put(`/messages/${messages[3].id}/pin`);

    await phone.goOnline();
    expect(JSON.stringify(phone.sync.thread)).not.toContain('Door code');
    expect(bodiesOf(phone.sync.thread.pinned)).toEqual(numbered(3).reverse());
  });
});

test('the show is cancelled while a message is queued', async () => {
  const { pm, sam, show } = await showWithCrew(server);
  const next = await pm.createShow();
  await pm.assign(next, sam);
  const phone = await new Phone(sam, show).open();
  await phone.say('Which dock?');
  await phone.say('See you tomorrow', { threadId: next.threadId });
  await cancel(pm, show);
  await phone.goOnline();
  await phone.drained();

  expect(phone.outbox.entries).toMatchObject([
    {
      payload: { body: 'Which dock?' },
      refusal: { message: 'This show is cancelled, so its talkback is read-only' },
    },
  ]);
  expect(bodiesOf((await fetchThread(sam, next)).messages)).toEqual(['See you tomorrow']);
});

test('an old announcement that is pinned arrives with my confirmation, and can be jumped to', async () => {
  const { pm, sam, show } = await showWithCrew(server);
  const { id, position } = await announce(pm, show);
  const { confirmedAt } = await sam.put(`/messages/${id}/confirmation`);
  await sayAll(pm, show, numbered(30));
  const phone = await onlinePhone(sam, show);
  await pm.put(`/messages/${id}/pin`);
  await until(() => expect(phone.sync.thread.pinned).toMatchObject([{ id, confirmedAt }]));

  await phone.sync.jumpTo(position);
  await phone.sync.acknowledge(await say(sam, show, 'Meanwhile'));
  expect(phone.bodies).toEqual(['Pyro test at five', ...numbered(4)]);
  await phone.sync.jumpToLatest();
  expect(phone.bodies.at(-1)).toBe('Meanwhile');
});

const FAULTS: Fault[] = ['lose-request', 'lose-acknowledgement', 'lose-event', 'lose-fetch'];
const WEIGHTS = {
  say: 14,
  reply: 3,
  announce: 3,
  confirm: 4,
  read: 2,
  pin: 4,
  unpin: 1,
  delete: 3,
  older: 2,
  jump: 2,
  fault: 8,
  offline: 3,
  online: 6,
  reopen: 2,
  restart: 1,
  wait: 8,
};
const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  who: fc.nat(3),
  pick: fc.nat(1_000),
});

test.each(THREAD_KINDS)(
  'whatever is dropped, lost or restarted in a %s thread, every device ends equal to a fresh fetch',
  async (kind) => {
    const own = await serverForTest();
    const { pm, crew: regulars } = await showWithCrew(own, ['Sam', 'Lee']);

    async function run(steps) {
      // Two people have only one thread, so each run needs someone new.
      const crew = kind === 'direct' ? [await pm.invite('Robin')] : regulars;
      const show = await threadOfKind(kind, pm, kind === 'group' ? [crew[0]] : crew);
      const written = new Map([pm, ...crew].map((person) => [person.memberId, []]));
      if (kind === 'group') {
        // Lee comes late, so that some of what is pinned, quoted and confirmed is hidden from him.
        written.get(pm.memberId).push((await announce(pm, show)).body);
        await pm.post(`/threads/${show.threadId}/people`, { memberIds: [crew[1].memberId] });
      }
      const phones = await Promise.all([pm, ...crew].map((one) => onlinePhone(one, show)));
      const [pmPhone, samPhone] = phones;
      phones.push(await new Phone(crew[0], show, samPhone.storage).open());
      const [deleted, confirmed] = [new Set(), []];

      for (const [index, { action, who, pick }] of steps.entries()) {
        const phone = action === 'announce' ? pmPhone : phones[who % phones.length];
        const shown = phone.sync.thread?.messages ?? [];
        const any = shown[pick % shown.length];
        const notice = shown.filter(({ kind }) => kind === 'announcement').at(-(pick % 2));
        const write = (fields = {}) => {
          written.get(phone.person.memberId).push(`Step ${index}`);
          return phone.say(`Step ${index}`, fields);
        };
        const ignore = () => {};
        await {
          say: () => write(),
          reply: () => write({ replyToId: any?.id }),
          announce: () => write({ kind: 'announcement' }),
          confirm: () => notice && confirmed.push([phone.person, notice]) && phone.confirm(notice),
          read: () => notice && phone.read(notice),
          pin: () => any && pm.attempt('PUT', `/messages/${any.id}/pin`),
          unpin: () => any && pm.attempt('DELETE', `/messages/${any.id}/pin`),
          delete: () => any?.senderId && deleted.add(any.body) && pm.delete(`/messages/${any.id}`),
          older: () => void phone.sync.loadOlder().catch(ignore),
          jump: () => void phone.sync.jumpTo(1 + (pick % 12)).catch(ignore),
          fault: () => phone.faults.push(FAULTS[pick % FAULTS.length]),
          offline: () => phone.goOffline(),
          online: () => phone.goOnline(),
          reopen: () => (phone.close(), phone.open()),
          restart: () => own.restart(),
          wait: () => pm.get('/health'),
        }[action]();
      }

      await pm.get('/health');
      for (const phone of phones) phone.faults.length = 0;
      for (const phone of phones) await (await phone.goOnline()).outbox.refresh();
      for (const phone of phones) await phone.drained();
      for (const phone of phones) await phone.expectUpToDate();

      const { messages } = await fetchThread(pm, show, '?limit=200');
      for (const [memberId, bodies] of written) {
        const theirs = messages.filter(({ senderId }) => senderId === memberId);
        expect(bodiesOf(theirs)).toEqual(bodies.filter((body) => !deleted.has(body)));
      }
      for (const [person, { id, body }] of confirmed) {
        if (!deleted.has(body)) expect((await person.get(`/messages/${id}`)).confirmedAt).not.toBeNull();
      }
      for (const phone of phones) phone.close();
    }

    const steps = fc.array(step, { minLength: 70, maxLength: 70 });
    await fc.assert(fc.asyncProperty(fc.noBias(steps), run), {
      seed: 20270312,
      numRuns: kind === 'day' ? 8 : 3,
      endOnFailure: true,
    });
  },
  180_000,
);

test('a server that stops first saves the messages it has taken in', async () => {
  const own = await serverForTest();
  const { pm, show } = await showWithCrew(own);
  const device = await pm.connect();
  const logged = vi.spyOn(console, 'error');
  const bodies = numbered(1_000);
  const send = (body) => device.socket.emit('message', { threadId: show.threadId, ...draft(body) });
  // Leaving waits for no commit, so its answer shows that the sends before it have been taken in.
  bodies.forEach(send);
  await device.socket.emitWithAck('leave', { threadId: show.threadId });
  await own.restart();
  const [latest] = bodiesOf((await fetchThread(pm, show)).messages).slice(-1);
  expect([latest, logged.mock.calls]).toEqual([bodies.at(-1), []]);
  logged.mockRestore();
});
