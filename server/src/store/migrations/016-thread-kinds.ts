import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import { addIndex, key, required, zeroAtFirst, type UntypedDb } from './columns';

// A thread says what kind it is, and only a day's thread has a show as its subject.

const ONLY_A_DAY_HAS_A_SHOW = sql`(kind = 'day') = ("showId" is not null)`;

export function up(db: UntypedDb): Promise<void> {
  return isPostgres(db) ? alterTable(db) : rebuildTable(db);
}

async function alterTable(db: UntypedDb): Promise<void> {
  await sql`alter table threads add kind text not null default 'day'`.execute(db);
  await sql`alter table threads
    alter kind drop default,
    alter "showId" drop not null,
    add constraint threads_show check (${ONLY_A_DAY_HAS_A_SHOW})`.execute(db);
}

/**
 * SQLite changes a column only by making its table anew. Dropping the old one would delete every message
 * with it, so its rows first get ids that nothing refers to. The commit checks that every reference holds again.
 */
async function rebuildTable(db: UntypedDb): Promise<void> {
  await sql`pragma defer_foreign_keys = on`.execute(db);
  await sql`create temporary table "oldThreads" as select * from threads`.execute(db);
  await sql`update threads set id = 'old/' || id`.execute(db);
  await db.schema.dropTable('threads').execute();
  await db.schema
    .createTable('threads')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', (column) => column.references('shows.id').onDelete('cascade').unique())
    .addColumn('orgId', 'text', required)
    .addColumn('revision', 'integer', zeroAtFirst)
    .addColumn('lastPosition', 'integer', zeroAtFirst)
    .addColumn('activeAt', 'text', (column) => column.notNull().defaultTo(''))
    .addColumn('kind', 'text', required)
    .addCheckConstraint('threads_show', ONLY_A_DAY_HAS_A_SHOW)
    .execute();
  await addIndex(db, 'threads', ['orgId', 'activeAt', 'id']);
  await sql`insert into threads select *, 'day' from "oldThreads"`.execute(db);
  await db.schema.dropTable('oldThreads').execute();
}
