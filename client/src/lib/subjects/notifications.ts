// The first step of reaching someone: this device raises each notification, and says that it has it.
import { MISSED_LIMIT } from '@crew/core/reach/limits';
import type { Notification } from '@crew/core/talkback/notifications';
import type { Reached } from '@crew/core/talkback/schemas';
import { focusManager, type UseQueryOptions } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { dismissNotifications, raiseNotification } from '@/lib/device/notifications';
import { accountScope, accountStorage, CACHE_PREFIX, type KeyValueStore } from '@/lib/device/storage';
import { call, fetchAll } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';
import { askSocket, getSocket, listenTo } from '@/lib/sync/socket';

/** For a PM: how far an automatic post has got with each person. */
export function reachQuery(showId: string | undefined, messageId: string): UseQueryOptions<Reached[]> {
  return {
    ...declareQuery(['reach', messageId], {
      showId,
      subjects: ['reach', 'crew', 'members', 'names'],
      version: null,
    }),
    queryFn: () => fetchAll('GET /messages/:id/reach', { id: messageId }),
    staleTime: 0,
  };
}

const HAD_KEY = `${CACHE_PREFIX}.notified`;
const HAD_LIMIT = 2 * MISSED_LIMIT;

/** What this device has had, so that it raises nothing twice. A thread's plain messages share one entry. */
type Had = Map<string, number>;

const entryOf = ({ kind, threadId, sendingId, id, message }: Notification): [string, number] =>
  kind === 'message' ? [threadId, message?.position ?? 0] : [sendingId ?? id, 0];

function hasHad(had: Had, notification: Notification): boolean {
  const [key, position] = entryOf(notification);
  return (had.get(key) ?? -1) >= position;
}

async function readHad(storage: KeyValueStore): Promise<Had> {
  const stored = await storage.get(HAD_KEY).catch(() => undefined);
  return new Map(JSON.parse(stored ?? '[]') as [string, number][]);
}

/** Something arrived that the person could not be shown. It is acknowledged when they come back to the app. */
let isWithholding = false;

/** A notification on its way to the person. Undefined if it could not be shown. */
type Showing = Promise<Notification | undefined>;

/** In desk mode, the threads whose messages are on screen. Nothing else shows there, not even a badge. */
let deskThreadIds: string[] | undefined;

/** Call while desk mode is in front. Returns a function that stops. */
export function showOnly(threadIds: string[]): () => void {
  deskThreadIds = threadIds;
  return () => (deskThreadIds = undefined);
}

function isInSight({ message }: Notification): boolean {
  if (AppState.currentState === 'background') return false;
  return !deskThreadIds || deskThreadIds.includes(message?.threadId ?? '');
}

/** With it out of sight and nothing in the tray, nobody has been reached, so their mail should go. */
async function show(notification: Notification): Showing {
  const inTray = raiseNotification(notification);
  if (isInSight(notification) || (await inTray)) return notification;
  isWithholding = true;
  return undefined;
}

let noting: Promise<unknown> = Promise.resolve();

/** Notes those that were shown, one batch at a time, and answers with the ids to acknowledge. */
function noteShown(batchOf: (had: Had) => Showing[]): Promise<string[]> {
  const [scope, storage] = [accountScope(), accountStorage()];
  const noted = noting.then(async () => {
    const had = await readHad(storage);
    if (scope !== accountScope()) return [];
    const shown = (await Promise.all(batchOf(had))).filter((each) => each !== undefined);
    for (const [key, position] of shown.map(entryOf)) {
      had.delete(key);
      had.set(key, position);
    }
    await storage.set(HAD_KEY, JSON.stringify([...had].slice(-HAD_LIMIT))).catch(() => undefined);
    return shown.flatMap(({ sendingId }) => sendingId ?? []);
  });
  noting = noted.catch(() => undefined);
  return noted;
}

/** Raises what arrived while this device was away and still matters. It needs no socket. */
export async function raiseMissed(): Promise<void> {
  const scope = accountScope();
  isWithholding = false;
  const missed = await fetchAll('GET /notifications', {});
  if (missed.length === 0 || scope !== accountScope()) return;
  const ids = await noteShown((had) => missed.map(async (each) => (hasHad(had, each) ? each : show(each))));
  if (ids.length > 0) await call('PUT /notifications/received', { body: { ids } });
}

/** For as long as the socket is open, even behind an invite or password prompt. Returns a function that stops. */
export function receiveNotifications(): () => void {
  const arrived: Showing[] = [];
  let isDraining = false;

  async function drain(): Promise<void> {
    isDraining = true;
    while (arrived.length > 0) {
      const batch = arrived.splice(0, MISSED_LIMIT);
      const ids = await noteShown(() => batch).catch(() => []);
      // One that is lost is sent again after reconnecting.
      if (ids.length > 0) askSocket('received', { ids }).catch(() => undefined);
    }
    isDraining = false;
  }

  function onNotification(notification: Notification): void {
    // Raised at once, or the news of its deletion could overtake it.
    arrived.push(show(notification));
    if (!isDraining) void drain();
  }

  const catchUp = (): void => void raiseMissed().catch(() => (isWithholding = true));
  const socket = getSocket().on('connect', catchUp);
  const stops = [
    listenTo<'notification'>({ notification: onNotification }),
    focusManager.subscribe((focused) => focused && isWithholding && catchUp()),
  ];
  return () => {
    socket.off('connect', catchUp);
    stops.forEach((stop) => stop());
    arrived.length = 0;
    // They would lead into an account or organisation that has been left.
    dismissNotifications(() => true);
  };
}
