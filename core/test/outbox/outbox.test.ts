import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ACKNOWLEDGEMENT_MS, Outbox, STALE_AFTER_MS } from '../../src/outbox/outbox';
import { LONGEST_RETRY_MS } from '../../src/outbox/retry';
import { Refusal } from '../../src/refusal';
import { memoryStorage, startTimer } from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A payload such as "a1" is the first entry of lane "a". */
function openTab(storage = memoryStorage(), kindOptions = {}) {
  const send = vi.fn(async (_text: string) => {});
  const kind = { name: 'note', lane: (text: string) => text[0]!, send, ...kindOptions };
  const outbox = new Outbox({ kinds: [kind], storage, now: Date.now, startTimer, onChange: () => {} });
  return {
    outbox,
    send,
    storage,
    add: (...texts: string[]) => Promise.all(texts.map((text) => outbox.add(kind, text, text))),
    replace: (id: string, text: string) => outbox.replace(kind, id, text),
    sent: () => send.mock.calls.map(([text]) => text),
    queued: () => outbox.entries.map((entry) => entry.payload),
    async connect(ms = 0) {
      outbox.setConnected(true);
      await vi.advanceTimersByTimeAsync(ms);
    },
  };
}

test('an entry is listed at once, and sent only once it is stored and there is a connection', async () => {
  const tab = openTab();
  const stored = tab.add('a1');
  expect(tab.queued()).toEqual(['a1']);
  await stored;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(tab.sent()).toEqual([]);

  tab.send.mockImplementation(async () => expect(tab.storage.values.size).toBe(1));
  await tab.connect();
  expect([tab.sent(), tab.queued(), tab.storage.values.size]).toEqual([['a1'], [], 0]);
});

test('an entry that goes stale is held after an hour, holds up nothing, and is sent on Retry', async () => {
  const tab = openTab(memoryStorage(), { goesStale: true });
  await tab.add('a1');
  await vi.advanceTimersByTimeAsync(STALE_AFTER_MS + 1);
  await tab.add('a2');
  await tab.connect();
  expect([tab.sent(), tab.queued()]).toEqual([['a2'], ['a1']]);
  await tab.outbox.retry('a1');
  await vi.advanceTimersByTimeAsync(0);
  expect([tab.sent(), tab.queued()]).toEqual([['a2', 'a1'], []]);
});

test('an entry that cannot be stored is refused and never sent', async () => {
  const tab = openTab({ ...memoryStorage(), set: () => Promise.reject(new Error('Storage is full')) });
  await tab.connect();
  await expect(tab.add('a1')).rejects.toThrow('Storage is full');
  expect([tab.sent(), tab.queued()]).toEqual([[], []]);
});

test.each([new Error('No connection'), ...[401, 429, 503].map((status) => new Refusal(status, 'Later'))])(
  'after %o a lane keeps trying in order, and other lanes go on',
  async (error) => {
    const tab = openTab();
    tab.send.mockImplementation(async (text) => {
      if (text === 'a1') throw error;
    });
    await tab.add('a1', 'a2', 'b1');
    await tab.connect(3_600_000);
    expect(tab.queued()).toEqual(['a1', 'a2']);
    expect(tab.sent()).not.toContain('a2');

    tab.send.mockReset();
    await vi.advanceTimersByTimeAsync(LONGEST_RETRY_MS);
    expect([tab.sent(), tab.queued()]).toEqual([['a1', 'a2'], []]);
  },
);

test('an acknowledgement that never comes is timed out', async () => {
  const tab = openTab();
  tab.send.mockReturnValueOnce(new Promise(() => {}));
  await tab.add('a1', 'a2');
  await tab.connect(ACKNOWLEDGEMENT_MS + LONGEST_RETRY_MS);
  expect(tab.sent()).toEqual(['a1', 'a1', 'a2']);
});

test('a refusal keeps the entry and its reason across a restart, and holds up nothing', async () => {
  const first = openTab();
  first.send
    .mockRejectedValueOnce(new Refusal(422, 'Cancelled'))
    .mockRejectedValueOnce(new Refusal(404, 'Gone'));
  await first.add('a1', 'a2', 'a3');
  await first.connect();
  expect(first.sent()).toEqual(['a1', 'a2', 'a3']);
  first.outbox.stop();

  const release = vi.fn();
  const second = openTab(first.storage, { release });
  await second.outbox.refresh();
  await second.connect();
  expect(second.outbox.entries.map((entry) => entry.refusal?.message)).toEqual(['Cancelled', 'Gone']);
  await second.outbox.discard('a2');
  await second.outbox.retry('a1');
  await vi.advanceTimersByTimeAsync(0);
  expect([second.sent(), second.queued()]).toEqual([['a1'], []]);
  expect(release.mock.calls).toEqual([['a2'], ['a1']]);
});

test('a refusal keeps its details, and a correction is sent in the place of what was refused', async () => {
  const tab = openTab();
  tab.send.mockRejectedValueOnce(new Refusal(409, 'Changed', { current: { version: 2 } }));
  await tab.add('a1');
  await tab.connect();
  tab.outbox.stop();

  const later = openTab(tab.storage);
  await later.add('a2');
  expect(later.outbox.entries[0].refusal.details).toEqual({ current: { version: 2 } });
  await later.replace('a1', 'a1 corrected');
  await later.connect();
  expect([later.sent(), later.queued()]).toEqual([['a1 corrected', 'a2'], []]);
});

test.each(['delivered', 'refused'])(
  'a correction outlives a send that was under way and is %s',
  async (end) => {
    const tab = openTab();
    let finish;
    tab.send.mockReturnValueOnce(
      new Promise((resolve, reject) => {
        finish = () => (end === 'delivered' ? resolve() : reject(new Refusal(422, 'Too long')));
      }),
    );
    await tab.add('a1');
    await tab.connect();
    await openTab(tab.storage).replace('a1', 'a1 corrected');
    finish();
    await vi.advanceTimersByTimeAsync(0);
    expect([tab.sent(), tab.queued()]).toEqual([['a1', 'a1 corrected'], []]);
  },
);

test('a correction to an entry that has just left is still sent', async () => {
  const tab = openTab();
  await tab.add('a1');
  await tab.connect();
  await tab.replace('a1', 'a1 corrected');
  await vi.advanceTimersByTimeAsync(0);
  expect(tab.sent()).toEqual(['a1', 'a1 corrected']);
});

test('a quiet kind drops what is refused', async () => {
  const tab = openTab(memoryStorage(), { quiet: true });
  tab.send.mockRejectedValue(new Refusal(404, 'Gone'));
  await tab.add('a1');
  await tab.connect();
  expect([tab.sent(), tab.queued()]).toEqual([['a1'], []]);
});

test('two tabs keep one order, even when the clock goes back', async () => {
  const first = openTab();
  const second = openTab(first.storage);
  await first.add('a3');
  vi.setSystemTime(Date.now() - 3_600_000);
  await second.add('a2');
  await first.add('a1');
  await second.connect();
  await first.connect();
  expect([second.sent(), first.sent(), first.queued()]).toEqual([['a3', 'a2', 'a1'], [], []]);
});

test('damaged entries and those of another version are left alone', async () => {
  const tab = openTab();
  const future = { version: 2, id: 'a0', kind: 'note', lane: 'a', order: 1, payload: 'a0' };
  tab.storage.values.set('outbox/a0', JSON.stringify(future)).set('outbox/cut', '{"version":1,');
  await tab.add('a1');
  await tab.connect();
  expect([tab.sent(), tab.storage.values.size]).toEqual([['a1'], 2]);
});
