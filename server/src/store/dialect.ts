import { PostgresAdapter, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { Tx } from './store';

/** For the few places where the two stores have no SQL in common, such as full-text search. */
export function isPostgres<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** For `$call`: holds the rows selected until the commit. SQLite has one writer at a time, and needs nothing. */
export function lockedIn({
  db,
}: Tx): <Schema, Table extends keyof Schema, Row>(
  rows: SelectQueryBuilder<Schema, Table, Row>,
) => SelectQueryBuilder<Schema, Table, Row> {
  return (rows) => (isPostgres(db) ? rows.forNoKeyUpdate() : rows);
}
