import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, afterEach, beforeAll, expect, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { renderAsync, waitFor } from '@testing-library/react-native';
import { TalkbackBackground } from '@/app/(workspace)/background/TalkbackBackground';
import { meQuery } from '@/lib/session/account';
import { startSession } from '@/lib/session/lifecycle';
import { setServerUrl } from '@/lib/session/server-address';
import { setToken, useSession } from '@/lib/session/store';
import { call } from '@/lib/sync/api';
import { isHidden, queryClient } from '@/lib/sync/queries';
import { getSocket, openSocket } from '@/lib/sync/socket';
import { CALLERS, CALLS, OK, prepare, send } from '../../server/test/access/calls';
import { at, createCast, Scene } from '../../server/test/access/scene';
import { PASSWORD, Person } from '../../server/test/support/person';
import { everyQuery } from './support/every-query';

const WAIT = { timeout: 10_000, interval: 20 };
const WHOLE_TABLE_MS = 600_000;

// The table's dates are fixed, so it needs a server with the tests' clock.
const serving = spawn(process.execPath, ['--import', 'tsx', 'test/support/serve.ts'], {
  cwd: join(__dirname, '../../server'),
  stdio: ['pipe', 'pipe', 'inherit'],
});
const server = {
  url: '',
  owner: async () => (await Person.signUp(server, 'Pat Morgan')).createOrganisation(),
};

beforeAll(async () => {
  [server.url] = await once(createInterface(serving.stdout), 'line');
  await startSession();
  await setServerUrl(server.url);
});
afterAll(() => void serving.stdin.end());

const closers: (() => unknown)[] = [];
async function closeDevice() {
  for (const close of closers.splice(0).reverse()) await close();
  setToken(undefined);
}
afterEach(closeDevice);

async function fetchFresh({ queryFn, getNextPageParam }) {
  try {
    const data = await queryFn({ pageParam: null });
    return getNextPageParam ? { pages: [data], pageParams: [null] } : data;
  } catch (error) {
    if (!isHidden(error)) throw error;
  }
}

const caughtUp = () => new Promise((resolve) => getSocket().once('missed', resolve));

/** The device hears nothing of what happens in `work`, and must learn of it by catching up. */
async function whileAway<Result>(work: () => Promise<Result>) {
  getSocket().disconnect();
  const result = await work();
  getSocket().connect();
  await caughtUp();
  return result;
}

/** The app's own cache and socket in a new scene, with every query on screen. */
async function openDevice(whose: 'owner' | 'crew', { socket = true } = {}) {
  await closeDevice();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const scene = await new Scene(await createCast(server)).makeEverything();
  // The scene's push has given the item a new version.
  const item = await scene.get('item');
  Object.assign(
    item,
    (await scene.owner.get(`/shows/${item.showId}/schedule-items`)).items.find(({ id }) => id === item.id),
  );
  // A second show on the same day, so that there are warnings.
  const other = await scene.owner.createShow({ tourId: await scene.id('tour') });
  await scene.owner.assign(other, scene.crew);
  const { email } = scene[whose];
  setToken((await new Person(server).post('/auth/sign-in', { email, password: PASSWORD })).token);
  await waitFor(() => expect(useSession.getState().restored).toBe(true), WAIT);
  await queryClient.fetchQuery(meQuery);
  if (socket) {
    closers.push(openSocket());
    await caughtUp();
    const background = await renderAsync(
      <NavigationContainer>
        <TalkbackBackground />
      </NavigationContainer>,
    );
    closers.push(background.unmountAsync);
  }

  const queries = (await everyQuery(scene)).map(({ name, options }) => {
    const Observer = options.getNextPageParam ? InfiniteQueryObserver : QueryObserver;
    const observer = new Observer(queryClient, options);
    closers.push(observer.subscribe(() => undefined));
    return { name, options, observer };
  });
  await Promise.all(queries.map(({ observer }) => observer.refetch({ cancelRefetch: false })));

  /** The queries that still differ from a fresh fetch after a wait. They are then brought up to date. */
  async function behind(except?: string) {
    await queries.find(({ name }) => name === except)?.observer.refetch();
    const fresh = await Promise.all(queries.map(({ options }) => fetchFresh(options)));
    const differing = () =>
      queries.filter(
        ({ observer }, index) =>
          JSON.stringify(observer.getCurrentResult().data) !== JSON.stringify(fresh[index]),
      );
    await waitFor(() => expect(differing().length).toBe(0), WAIT).catch(() => undefined);
    const left = differing();
    await Promise.all(left.map(({ observer }) => observer.refetch()));
    return left.map(({ name }) => name);
  }
  return { scene, other, behind };
}

/** A show with hours, files or messages cannot be deleted. */
async function emptyShow(scene: Scene) {
  await scene.crew.delete(`/time-entries/${await scene.id('entry')}`);
  await scene.owner.delete(`/files/${await scene.id('file')}`);
  for (const kind of ['message', 'announcement'] as const)
    await scene.owner.delete(`/messages/${await scene.id(kind)}`);
}

/** The scene's own venue has a show, so another is deleted. */
async function prepareFitting(write, scene: Scene) {
  if (write.name !== 'DELETE /venues/{id}') return prepare(write, scene);
  return { method: 'DELETE', path: `/venues/${(await scene.owner.createVenue()).id}` };
}

const WRITES = CALLS.filter(({ name }) => !/^GET|sign-out/.test(name));
/** Nothing tells a sender's other devices of a message. Their inbox is fetched whenever it is opened. */
const SENDS = /^(SOCKET (message|quick-reply)|POST .*\/messages)$/;
const COLUMNS = { owner: CALLERS.indexOf('owner'), crew: CALLERS.indexOf('assigned') };

test.each(['owner', 'crew'] as const)(
  'after every write in the access table, the %s’s copy plus events equals a fresh fetch',
  async (whose) => {
    const faults: string[] = [];
    let device;
    for (const write of WRITES) {
      for (const writer of ['owner', 'crew'].filter((one) => write.answers[COLUMNS[one]] === OK)) {
        const attempt = async () =>
          (await send(device.scene[writer], await prepareFitting(write, device.scene))).status;
        // Writes share a scene until one no longer fits it.
        if (!device || (await attempt()) !== OK) {
          device = await openDevice(whose);
          if (write.name === 'DELETE /shows/{id}') await emptyShow(device.scene);
          if ((await attempt()) !== OK) faults.push(`${write.name} by the ${writer} was refused`);
        }
        const behind = await device.behind(
          writer === whose && SENDS.test(write.name) ? 'inboxQuery' : undefined,
        );
        if (behind.length > 0) faults.push(`${write.name} by the ${writer}: ${behind.join(', ')}`);
        if (/^DELETE \S+}$/.test(write.name)) device = undefined;
      }
    }
    expect(faults).toEqual([]);
  },
  WHOLE_TABLE_MS,
);

/** Writes that reach further than the table's example of their route, or that it only sees refused. In order. */
const FAR_REACHING = {
  'a change of name': (s) => s.crew.patch('/me', { displayName: 'Sam Ito' }),
  'a change of department': (s) => s.owner.patch(`/members/${s.crew.memberId}`, { department: 'Lighting' }),
  'someone joining': (s) => s.owner.invite('Lee Park'),
  'a hand joining': async (s) => s.owner.admit(await s.get('dayPass'), 'Jo'),
  'a second crew member': async (s) => s.owner.assign(await s.get('show'), s.spare),
  'an arrival': async (s) =>
    s.spare.post(`/threads/${await s.id('thread')}/messages`, {
      clientId: randomUUID(),
      kind: 'quick',
      body: 'On my way',
    }),
  'a call on another show': (s, other) =>
    s.owner.post(`/shows/${other.id}/schedule-items`, { label: 'Load Out', startsAt: at('23:30') }),
  'renaming the venue': async (s) => s.owner.patch(`/venues/${await s.id('venue')}`, { name: 'Old Depot' }),
  'a promotion': (s) => s.owner.patch(`/members/${s.spare.memberId}`, { role: 'pm' }),
  'a removal': (s) => s.owner.delete(`/members/${s.spare.memberId}`),
  'cancelling the show': async (s) => s.owner.patch(`/shows/${await s.id('show')}`, { status: 'cancelled' }),
  'a handover': (s) => s.owner.post(`/members/${s.crew.memberId}/ownership`),
};

test.each([
  ['owner', 'connected'],
  ['crew', 'connected'],
  ['owner', 'away'],
  ['crew', 'away'],
] as const)(
  'the %s’s copy also follows writes that reach far, made while it is %s',
  async (whose, where) => {
    const { scene, other, behind } = await openDevice(whose);
    const faults: string[] = [];
    for (const [name, write] of Object.entries(FAR_REACHING)) {
      await (where === 'away' ? whileAway(() => write(scene, other)) : write(scene, other));
      faults.push(...(await behind()).map((query) => `${name}: ${query}`));
    }
    expect(faults).toEqual([]);
  },
  WHOLE_TABLE_MS,
);

test('with no socket, a save ends only once the screen has it, and a refusal brings the screen up to date', async () => {
  const { scene } = await openDevice('owner', { socket: false });
  const { id, showId, version } = await scene.get('item');
  const labels = () => queryClient.getQueryData<any>(['schedule', showId]).items.map(({ label }) => label);

  const saved = await call('PATCH /schedule-items/:id', { id, body: { label: 'Get In', version } });
  expect(labels()).toContain('Get In');

  await scene.owner.patch(`/schedule-items/${id}`, { label: 'Truck', version: saved.version });
  const late = call('PATCH /schedule-items/:id', { id, body: { label: 'Dock', version: saved.version } });
  await expect(late).rejects.toMatchObject({ status: 409 });
  expect(labels()).toContain('Truck');
});
