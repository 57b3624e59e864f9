import { sql } from 'kysely';
import { isPostgres } from './dialect';
import type { Tx } from './store';

/**
 * Holds a lock on a name until the commit, for things that have no one row to lock. Any number may hold it
 * `shared`, while nobody holds it `alone`. SQLite has one writer at a time, and needs nothing.
 */
export async function lockName(tx: Tx, name: string, how: 'alone' | 'shared' = 'alone'): Promise<void> {
  if (!isPostgres(tx.db)) return;
  const lock = sql.raw(how === 'alone' ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared');
  await sql`select ${lock}(hashtextextended(${name}, 0))`.execute(tx.db);
}
