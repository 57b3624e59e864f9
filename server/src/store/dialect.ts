import { PostgresAdapter, type Kysely } from 'kysely';

/** For the few places where the two stores have no SQL in common, such as full-text search. */
export function isPostgres<Schema>(db: Kysely<Schema>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
