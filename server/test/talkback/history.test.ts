import { THREAD_EVENTS } from '@crew/core/talkback/events';
import { applyChanges, applyReceipt, threadFrom } from '@crew/core/talkback/thread';
import { expect, test } from 'vitest';
import { CATCH_UP_LIMIT, CHANGES_PAGE } from '../../src/features/talkback/thread/reads';
import { serverForFile } from '../support/vitest-server';
import {
  addItem,
  announce,
  bodiesOf,
  cancel,
  fetchThread,
  moveItem,
  numbered,
  refused,
  say,
  sayAll,
  settle,
  showWithCrew,
  watch,
} from './support';

const server = await serverForFile({ now: '2027-03-12T12:00:00Z' });

test('after every action, old state plus events, or plus changes, equals a fresh fetch', async () => {
  const { pm, sam, crew, show, thread, assignments } = await showWithCrew(server, ['Sam', 'Lee']);
  const device = await watch(sam, show);
  const fresh = async () => threadFrom(await fetchThread(sam, show));
  const lastPost = async () => (await fresh()).messages.findLast((message) => message.kind === 'system');
  let item = await addItem(pm, show);
  const move = async (time) => (item = await moveItem(pm, item, `2027-03-12T${time}:00Z`));
  let text, notice;
  const actions: [string, string | null, () => Promise<unknown>][] = [
    ['send', 'message', async () => (text = await say(pm, show, 'Hello @Sam'))],
    ['reply', 'message', () => say(sam, show, 'Hi', { replyToId: text.id })],
    ['announce', 'message', async () => (notice = await announce(pm, show))],
    ['read', null, () => device.ask('read', { messageIds: [notice.id] })],
    ['pin', 'pin', () => pm.put(`/messages/${text.id}/pin`)],
    ['pin another', 'pin', () => pm.put(`/messages/${notice.id}/pin`)],
    ['confirm', 'confirmation', () => device.ask('confirm', { messageId: notice.id })],
    ['another confirms', 'confirmation', () => crew[1].put(`/messages/${notice.id}/confirmation`)],
    ['assign', 'confirmation', () => pm.assign(show, pm)],
    ['unassign', 'confirmation', () => pm.delete(`/assignments/${assignments[1].id}`)],
    ['unpin', 'pin', () => pm.delete(`/messages/${notice.id}/pin`)],
    ['delete what is pinned and quoted', 'message', () => pm.delete(`/messages/${text.id}`)],
    ['move a time', 'system-post', () => move('14:00')],
    ['pin the post', 'pin', async () => pm.put(`/messages/${(await lastPost()).id}/pin`)],
    [
      'reply to the post',
      'message',
      async () => say(sam, show, 'Early!', { replyToId: (await lastPost()).id }),
    ],
    ['merge', 'system-post', () => move('13:30')],
    ['move it back', 'system-post', () => move('15:00')],
    ['delete the announcement', 'message', () => pm.delete(`/messages/${notice.id}`)],
    ['cancel', 'system-post', () => cancel(pm, show)],
  ];

  const empty = await fresh();
  let before = empty;
  for (const [action, eventName, act] of actions) {
    await act();
    await settle(server, device, sam);
    const events = device.events.splice(0);
    const inRoom = events.filter(({ name }) => THREAD_EVENTS.includes(name as never));
    expect(
      inRoom.map(({ name, payload }) => [name, payload.since]),
      action,
    ).toEqual(eventName ? [[eventName, before.revision]] : []);

    const live = events
      .filter(({ name }) => name === 'receipt')
      .reduce(
        (state, { payload }) => applyReceipt(state, payload),
        inRoom.reduce((state, { payload }) => applyChanges(state, payload), before),
      );
    const after = await fresh();
    expect(live, action).toEqual(after);
    for (const old of [before, empty]) {
      expect(applyChanges(old, await sam.get(`${thread}/changes?since=${old.revision}`)), action).toEqual(
        after,
      );
    }
    if (action === 'merge') {
      const post = await lastPost();
      expect(after.pinned).toEqual([post]);
      expect(after.messages.at(-2)).toMatchObject({
        replyToId: post.id,
        quote: { body: 'Load In moved 9:00 AM to 7:30 AM' },
      });
    }
    before = after;
  }
});

test('pages before, after and around a position skip what is deleted and say what lies beyond', async () => {
  const { sam, show, thread } = await showWithCrew(server);
  const messages = await sayAll(sam, show, numbered(60));
  await sam.delete(`/messages/${messages[4].id}`);
  async function page(query) {
    const { messages, hasOlder, hasNewer } = await fetchThread(sam, show, query);
    return [hasOlder, messages.map((message) => message.position), hasNewer];
  }
  expect(bodiesOf((await fetchThread(sam, show)).messages)).toEqual(numbered(60).slice(10));
  expect(await page('?limit=2')).toEqual([true, [59, 60], false]);
  expect(await page('?before=7&limit=3')).toEqual([true, [3, 4, 6], true]);
  expect(await page('?before=3&limit=2')).toEqual([false, [1, 2], true]);
  expect(await page('?before=0')).toEqual([false, [], true]);
  expect(await page('?after=58&limit=2')).toEqual([true, [59, 60], false]);
  expect(await page('?around=4&limit=4')).toEqual([true, [3, 4, 6, 7], true]);
  for (const query of ['limit=201', 'before=-1', 'before=99999999999', 'before=1&after=1', 'around=x']) {
    expect(await sam.attempt('GET', `${thread}/messages?${query}`), query).toMatchObject(refused(422));
  }
});

test('changes come in pages, and a device too far behind or ahead reloads', async () => {
  const { sam, show, thread } = await showWithCrew(server);
  let state = threadFrom(await fetchThread(sam, show));
  await sayAll(sam, show, numbered(CHANGES_PAGE));
  await say(sam, show, 'Last');

  const first = await sam.get(`${thread}/changes?since=0`);
  const second = await sam.get(`${thread}/changes?since=${first.revision}`);
  expect([first.more, second.more]).toEqual([true, undefined]);
  state = applyChanges(applyChanges(state, first), second);
  expect(bodiesOf(state.messages)).toEqual([...numbered(CHANGES_PAGE), 'Last']);

  expect(await sam.get(`${thread}/changes?since=${state.revision + 1}`)).toEqual({ reload: true });
  const threads = server.context.store.db.updateTable('threads').where('id', '=', show.threadId);
  await threads.set({ revision: CATCH_UP_LIMIT + 1 }).execute();
  expect(await sam.get(`${thread}/changes?since=0`)).toEqual({ reload: true });
});
