import type {
  Acknowledgement,
  DeviceEvent,
  PayloadOf,
  ResultOf,
  ServerEvent,
  ServerEvents,
} from '@crew/core/events';
import { Refusal } from '@crew/core/refusal';
import { focusManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { accountStorage } from '@/lib/device/storage';
import { refreshMe } from '@/lib/session/account';
import { serverUrl } from '@/lib/session/server-address';
import { useSession } from '@/lib/session/store';
import { NoAnswer } from '@/lib/sync/answer';
import { ensureOwnToken, heed } from '@/lib/sync/api';
import { CatchUp } from '@/lib/sync/catch-up';
import { noteServerAnswered, useConnection } from '@/lib/sync/connection';
import { onNetworkChange } from '@/lib/sync/connection/network';
import { noteSignOfLife, watchingSilence } from '@/lib/sync/connection/silence';
import { probeServer } from '@/lib/sync/connection/watch';

const ACK_TIMEOUT_MS = 10_000;
const LONGEST_BACKOFF_MS = 10_000;
/** A handshake takes three round trips, one more than the probe that finds the server. */
const HANDSHAKE_MS = 3_000;

type Listeners<Event extends ServerEvent> = { [Name in Event]: (payload: ServerEvents[Name]) => void };
/** Events are sent with `askSocket` alone. */
type ListeningSocket = Socket<Listeners<ServerEvent>, Record<never, never>>;

let current: Socket | undefined;
let currentCatchUp: CatchUp | undefined;

function restart(socket: Socket): void {
  socket.disconnect().connect();
}

/** Reconnects sooner than backoff would. Returns the functions that stop each watch. */
function keepConnected(socket: Socket): (() => void)[] {
  let closed = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  /** A handshake that is under way gets its time, since starting again would only be slower. */
  let handshake: { limit: ReturnType<typeof setTimeout>; hurried: boolean } | undefined;

  function reopen(): void {
    clearTimeout(handshake?.limit);
    handshake = { limit: setTimeout(endHandshake, HANDSHAKE_MS), hurried: false };
    restart(socket);
  }

  function endHandshake(): void {
    const ended = handshake;
    clearTimeout(ended?.limit);
    handshake = undefined;
    if (ended?.hurried) hurry();
  }

  function hurry(): void {
    if (socket.connected) return;
    if (handshake) handshake.hurried = true;
    else reopen();
  }

  function onLost(): void {
    if (closed) return;
    // A moment later, so that socket.io has finished with the attempt that failed.
    if (handshake) {
      clearTimeout(handshake.limit);
      handshake.limit = setTimeout(endHandshake);
    }
    if (socket.active) return probeServer();
    // The server turned the socket away, and socket.io does not try again. /me says whether we should.
    void refreshMe();
    clearTimeout(retry);
    retry = setTimeout(hurry, LONGEST_BACKOFF_MS / 5);
  }
  socket.on('connect_error', onLost);
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') onLost();
  });

  return [
    () => (closed = true),
    () => clearTimeout(retry),
    () => clearTimeout(handshake?.limit),
    // A socket on the old network looks connected until its heartbeat times out.
    onNetworkChange(reopen),
    focusManager.subscribe((focused) => focused && hurry()),
    useConnection.subscribe(({ online }, previous) => online && !previous.online && hurry()),
  ];
}

/** For `connectAccount` alone. Returns a function that closes it. */
export function openSocket(): () => void {
  const catchUp = new CatchUp(accountStorage());
  const socket: ListeningSocket = io(serverUrl(), {
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
    auth(send) {
      // Without its token the socket stays silent, and is started again when the server next answers.
      Promise.all([catchUp.since(), ensureOwnToken()]).then(
        ([since]) => send({ token: useSession.getState().token, since }),
        () => undefined,
      );
    },
  });
  // Before the handshake, a portal's page that starts with a 2 reads as a ping.
  socket.io.on('ping', () => socket.connected && noteServerAnswered());
  socket.io.on('packet', noteSignOfLife);
  socket.on('connect', noteServerAnswered);
  socket.on('missed', (missed) => catchUp.takeMissed(missed));
  socket.on('changed', (change) => catchUp.takeChange(change));
  socket.on('cursor', (cursor) => catchUp.takeCursor(cursor));
  socket.on('disconnect', () => catchUp.fallBehind());

  const stops = [...keepConnected(socket), () => catchUp.close()];
  current = socket;
  currentCatchUp = catchUp;
  return () => {
    stops.forEach((stop) => stop());
    // The transport goes first: the server may be closing it too, and a goodbye would then fail.
    socket.io.engine.close();
    socket.disconnect();
  };
}

/** The connection of the open organisation. A screen that is closing with it gets the closed one. */
export function getSocket(): ListeningSocket {
  if (!current) throw new Error('Sign in to an organisation first.');
  return current;
}

/** Whether every change until now has marked its queries stale. */
export const isFollowingChanges = (): boolean => currentCatchUp?.followingSince !== undefined;

/** How long ago the socket was told what it missed. */
export const sinceCatchingUp = (): number => Date.now() - (currentCatchUp?.followingSince ?? 0);

/** A device that has never caught up has everything to fetch, and need not wait for the socket to say so. */
export const isFirstSync = async (): Promise<boolean> => (await currentCatchUp?.restored) === false;

/** Listens to the named events, each of which needs a listener. Returns a function that stops. */
export function listenTo<Event extends ServerEvent>(listeners: Listeners<Event>): () => void {
  const socket: Socket = getSocket();
  const entries = Object.entries(listeners) as [string, (payload: unknown) => void][];
  for (const [name, listener] of entries) socket.on(name, listener);
  return () => entries.forEach(([name, listener]) => socket.off(name, listener));
}

/** Sends an event and waits for its acknowledgement. Nothing is buffered while disconnected. */
export async function askSocket<Name extends DeviceEvent>(
  event: Name,
  payload: PayloadOf<Name>,
): Promise<ResultOf<Name>> {
  const socket = current;
  if (!socket?.connected) throw new NoAnswer();
  let reply: Acknowledgement<ResultOf<Name>>;
  try {
    reply = await watchingSilence(socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload));
  } catch (error) {
    if (socket.connected) restart(socket);
    throw new NoAnswer(undefined, { cause: error });
  }
  noteServerAnswered();
  if (!('error' in reply)) return reply;
  const { status, message, ...details } = reply.error;
  throw heed(new Refusal(status, message, details));
}
