import type { Refusal } from '../refusal';

/** Raise it when a stored entry changes shape. Entries of another version are left in storage, unsent. */
export const ENTRY_VERSION = 1;

/** One sort of write that can wait for a connection. */
export type OutboxKind<Payload> = KindOfWrite<Payload> & (SentAlone<Payload> | SentTogether<Payload>);

interface SentAlone<Payload> {
  /** Must be safe to repeat. A `Refusal` other than 401, 429 and 5xx stops the entry; all else is retried. */
  send(payload: Payload): Promise<unknown>;
}

interface SentTogether<Payload> {
  /**
   * As `send`, for all that wait in a lane. It answers for as many of the first as it sent, with null for one that
   * was taken. A refusal of the whole is the first one's.
   */
  sendTogether(payloads: Payload[]): Promise<(Refusal | null)[]>;
}

interface KindOfWrite<Payload> {
  /** Stored with each entry. */
  name: string;
  /** Entries of one lane go one at a time, in order. Lanes do not wait for each other. */
  lane(payload: Payload): string;
  /** How long to wait for `send` before trying again. Null for a transfer that watches itself. */
  timeoutMs?: number | null;
  /** For a write that may be wrong by now: one that has waited over an hour is held until its writer retries it. */
  goesStale?: boolean;
  /** The user never wrote it, so a refusal drops it. */
  quiet?: boolean;
  /** Frees what the entry held, once it is delivered or discarded: a staged file, a running transfer. */
  release?(payload: Payload): Promise<unknown> | void;
}

export interface OutboxEntry<Payload = unknown> {
  version: typeof ENTRY_VERSION;
  id: string;
  kind: string;
  lane: string;
  /** Its place in the queue: the time it was added, pushed past that of every earlier entry. */
  order: number;
  /** When its writer last retried or corrected it. */
  retriedAt?: number;
  /** As its kind is, so that counting what the user has not yet sent needs no kinds. */
  quiet?: boolean;
  /** Plain JSON. */
  payload: Payload;
  /** Why the server refused it or, with status 0, why it is held. It then waits for Retry or Discard and holds up nothing. */
  refusal: { status: number; message: string; details?: Refusal['details'] } | null;
}

export function entriesOf<Payload>(
  entries: readonly OutboxEntry[],
  kind: Pick<OutboxKind<Payload>, 'name' | 'lane'>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry) => entry.kind === kind.name) as OutboxEntry<Payload>[];
}

export const STALE_REASON = 'It has waited over an hour. Retry if it is still right.';

/** Whether the device is holding it for having waited too long. The server has not refused it. */
export const isStale = ({ refusal }: OutboxEntry): boolean => refusal?.message === STALE_REASON;
