import { DAY_MS } from '@crew/core/time/dates';
import { afterEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { storageOf } from '@/lib/device/storage';
import { meQuery } from '@/lib/session/account';
import { crewQuery } from '@/lib/subjects/crew';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { showListQuery, showQuery } from '@/lib/subjects/shows';
import { owedQuery } from '@/lib/subjects/talkback/queries';
import { toursQuery } from '@/lib/subjects/tours';
import { forgetShow, heldShowIds, keepData, queryClient } from '@/lib/sync/queries';
import { applyChangeSoon } from '@/lib/sync/queries/changes';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';
import { COPY_CHARACTERS, KEEP_DAYS, openDeviceCopy } from '@/lib/sync/queries/device-copy';

const storage = storageOf('pat/northern-lights/');
let copy;

async function restart() {
  copy?.close();
  queryClient.clear();
  copy = openDeviceCopy(storage);
  await copy.restored;
}

afterEach(async () => {
  copy.close();
  await AsyncStorage.clear();
});

const dataOf = ({ queryKey }) => queryClient.getQueryData(queryKey);
const storageKey = (queryKey) => `cache-${JSON.stringify(queryKey)}`;
const note = (name: string, version = 1) => declareQuery(['note', name], { subjects: [], version });
const listOf = (...items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

async function keepAndStore(query, data) {
  keepData(query, data);
  await waitFor(async () => expect(await storage.get(storageKey(query.queryKey))).toBeDefined(), {
    timeout: 10_000,
  });
}

/** Writes a query exactly as version 0.1 did. */
function storeAsFormat1(queryKey, data, updatedAt = Date.now()) {
  return storage.set(
    storageKey(queryKey),
    updatedAt + JSON.stringify({ format: 1, queryKey, data, updatedAt }),
  );
}

test('a day that version 0.1 stored opens as a show without a title', async () => {
  const show = { id: 'leeds', venueName: 'The Shed', date: '2027-03-12', status: 'confirmed' };
  await storeAsFormat1(['shows', 'leeds'], show);
  await storeAsFormat1(['inbox', 'owed'], [{ show }]);
  await restart();
  const day = { ...show, kind: 'show', title: null };
  expect([dataOf(showQuery('leeds')), dataOf(owedQuery)]).toEqual([day, [{ show: day }]]);
});

test('a copy from version 0.1 opens, and each of its queries goes with its show', async () => {
  const stored = [
    [['me'], meQuery, { user: { id: 'pat' } }],
    [['shows', 'tours'], toursQuery, [{ id: 'spring' }]],
    [['shows', 'list', 'past'], showListQuery('past'), listOf({ id: 'york' })],
    [['schedule', 'york'], scheduleQuery('york'), { items: [] }],
    [['shows', 'list', 'upcoming'], showListQuery('upcoming'), listOf({ id: 'leeds' })],
    [['shows', 'leeds'], showQuery('leeds'), { id: 'leeds' }],
    [['crew', 'leeds'], crewQuery('leeds'), [{ id: 'call' }]],
    [['thread', 'leeds', 'talk'], { queryKey: ['thread', 'leeds', 'talk'] }, { messages: [] }],
    [['inbox', 'owed'], owedQuery, [{ show: { id: 'leeds' } }]],
  ];
  for (const [key, , data] of stored) await storeAsFormat1(key, data);
  await restart();
  expect(stored.map(([, query]) => dataOf(query))).toEqual(stored.map(([, , data]) => data));
  expect(heldShowIds().sort()).toEqual(['leeds', 'york']);

  forgetShow('leeds');
  await waitFor(async () => expect(await storage.keys('cache')).toHaveLength(4), { timeout: 10_000 });
  await restart();
  expect(stored.filter(([, query]) => dataOf(query))).toEqual(stored.slice(0, 4));
});

test('after a restart a change finds its queries, although no screen has used them', async () => {
  await restart();
  const queries = [scheduleQuery('leeds'), scheduleQuery('york'), crewQuery('leeds')];
  for (const query of queries) await keepAndStore(query, []);
  await restart();
  applyChangeSoon({ subject: 'schedule', showId: 'leeds' });
  const stale = () => queries.map(({ queryKey }) => queryClient.getQueryState(queryKey).isInvalidated);
  await waitFor(() => expect(stale()).toEqual([true, false, false]), { timeout: 10_000 });
});

test('a query with a new version never reads its earlier copy, which then goes, and a transient one has none', async () => {
  await restart();
  keepData(declareQuery(['link'], TRANSIENT), 'secret');
  await keepAndStore(note('dock'), 'old shape');
  await restart();
  expect(dataOf(note('dock', 2))).toBeUndefined();
  await keepAndStore(note('dock', 2), 'new shape');
  expect(await storage.keys('cache')).toEqual([storageKey(note('dock', 2).queryKey)]);
});

test('a start parses only the queries that are looked for, and every way of looking finds the rest', async () => {
  for (const name of ['a', 'b', 'c']) await storeAsFormat1(['note', name], name);
  await storeAsFormat1(['crew', 'leeds'], 'crew');
  await storage.set(storageKey(['note', 'damaged']), `${Date.now()}{"queryKey":`);
  const events = [];
  const stop = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'removed') events.push(`${type} ${query.queryKey[1]}`);
  });
  await restart();
  expect(events).toEqual([]);
  expect(dataOf(note('a'))).toBe('a');
  expect(events).toEqual(['added a']);
  const notes = queryClient.getQueriesData({ queryKey: ['note'] });
  expect(notes.map(([, data]) => data).sort()).toEqual(['a', 'b', 'c']);
  expect(events).toHaveLength(3);
  expect(heldShowIds()).toEqual(['leeds']);
  stop();

  // Another account must not be offered what this one never looked at.
  await restart();
  copy.close();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('what has not been fetched for 60 days is dropped', async () => {
  await storeAsFormat1(['note', 'kept'], 'a', Date.now() - (KEEP_DAYS - 1) * DAY_MS);
  await storeAsFormat1(['note', 'expired'], 'b', Date.now() - (KEEP_DAYS + 1) * DAY_MS);
  await restart();
  expect([KEEP_DAYS, dataOf(note('kept')), dataOf(note('expired'))]).toEqual([60, 'a', undefined]);
  expect(await storage.keys('cache')).toEqual([storageKey(['note', 'kept'])]);
});

test('the copy stays under its cap across restarts: the oldest goes, but never the account, and a huge value is left out', async () => {
  await restart();
  await keepAndStore(meQuery, { user: { id: 'pat' } });
  keepData(note('huge'), 'x'.repeat(COPY_CHARACTERS / 2));
  const names = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const name of names) {
    await keepAndStore(note(name), 'x'.repeat(COPY_CHARACTERS * 0.22));
    await restart();
  }
  expect([...names, 'huge'].filter((name) => dataOf(note(name)))).toEqual(['c', 'd', 'e', 'f']);
  expect(dataOf(meQuery)).toEqual({ user: { id: 'pat' } });
  const size = (await storage.entries('cache')).reduce((sum, [, value]) => sum + value.length, 0);
  expect(size).toBeLessThan(COPY_CHARACTERS);
});
