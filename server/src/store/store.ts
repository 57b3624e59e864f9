import type { Kysely } from 'kysely';
import type { LRUCache } from 'lru-cache';
import type { Signal } from '../realtime/signals';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** One transaction. Query only through its `db`: on SQLite the outer one waits for it to end. */
export interface Tx {
  db: Db;
  /** Runs SQL that is already compiled. It is for `prepared`. */
  run: <Row>(sql: string, values: unknown[]) => Promise<Row[]>;
  /** When the transaction began, as it is stored. */
  now: string;
  /** Reaches sockets on every process after the commit, in commit order, and never after a rollback. */
  signal: (signal: Signal) => void;
  /** For `recall`. PostgreSQL has none, because another process may have written. */
  memory?: LRUCache<string, object>;
}

export interface WriteOptions {
  /**
   * A promise that the write changes nobody's name or rights, and no thread's audience. It may then use what
   * earlier such writes read. Any other statement that writes makes the store forget all of that.
   */
  keepsRights?: boolean;
}

export interface SignalListener {
  onSignals: (signals: Signal[]) => void;
  /** Some signals may have been missed. */
  onGap: () => void;
}

export interface Store {
  kind: 'sqlite' | 'postgres';
  db: Db;
  /** Resolves once the commit is on disk. `task` must wait on nothing but its own queries. */
  write: <Result>(task: (tx: Tx) => Promise<Result>, options?: WriteOptions) => Promise<Result>;
  /** Several reads that all see the same moment. */
  snapshot: <Result>(task: (db: Db) => Promise<Result>) => Promise<Result>;
  listen: (listener: SignalListener) => Promise<void>;
  close: () => Promise<void>;
}

export interface StoreOptions {
  now: () => Date;
  /** Told the text of each query, for tests and benchmarks that count them. */
  onQuery?: (sql: string) => void;
}
