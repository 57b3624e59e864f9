import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import { addIndex, belongsTo, zeroAtFirst, type UntypedDb } from './columns';

// Every tour gets a thread, people can start groups, and a file can belong to either.

export async function up(db: UntypedDb): Promise<void> {
  await sql`alter table threads add "tourId" text references tours (id) on delete cascade
    check ((kind = 'tour') = ("tourId" is not null))`.execute(db);
  for (const column of ['title', 'pair', 'startedBy']) {
    await db.schema.alterTable('threads').addColumn(column, 'text').execute();
  }
  // Partial, so that a day's thread costs them nothing.
  await sql`create unique index threads_tour on threads ("tourId") where "tourId" is not null`.execute(db);
  await sql`create unique index threads_pair on threads (pair) where pair is not null`.execute(db);
  await sql`create index threads_starter on threads ("startedBy") where "startedBy" is not null`.execute(db);
  // Every message to a tour looks its organisation's managers up.
  await sql`create index members_managers on members ("orgId", status, id) where role in ('owner', 'pm')`.execute(
    db,
  );

  await db.schema
    .createTable('groupMembers')
    .addColumn('threadId', 'text', belongsTo('threads'))
    .addColumn('memberId', 'text', belongsTo('members'))
    .addColumn('afterPosition', 'integer', zeroAtFirst)
    .addColumn('afterRevision', 'integer', zeroAtFirst)
    .addPrimaryKeyConstraint('groupMembers_key', ['threadId', 'memberId'])
    .execute();
  await addIndex(db, 'groupMembers', ['memberId', 'threadId']);

  const { rows } = await sql<{ id: string; orgId: string }>`select id, "orgId" from tours`.execute(db);
  for (const { id, orgId } of rows) {
    await sql`insert into threads (id, "tourId", "orgId", kind)
      values (${randomUUID()}, ${id}, ${orgId}, 'tour')`.execute(db);
  }

  await dropHomeCheck(db);
  await sql`alter table files add "threadId" text references threads (id) check (
    case when "threadId" is null then ("showId" is null) != ("tourId" is null)
    else "showId" is null and "tourId" is null end)`.execute(db);
  await addIndex(db, 'files', ['threadId', 'uploadedAt', 'id']);
}

/** SQLite drops a check only with the column that it was declared on. */
async function dropHomeCheck(db: UntypedDb): Promise<void> {
  if (isPostgres(db)) {
    await sql`alter table files drop constraint files_check`.execute(db);
    return;
  }
  await db.schema.dropIndex('files_tourId_uploadedAt_id').execute();
  await sql`alter table files rename "tourId" to "checkedTourId"`.execute(db);
  await sql`alter table files add "tourId" text references tours (id)`.execute(db);
  await sql`update files set "tourId" = "checkedTourId" where "checkedTourId" is not null`.execute(db);
  await sql`alter table files drop "checkedTourId"`.execute(db);
  await addIndex(db, 'files', ['tourId', 'uploadedAt', 'id']);
}
