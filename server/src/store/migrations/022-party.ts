import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { addIndex, belongsTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await createParty(db);
  for (const column of ['partyRole', 'tourCallLabel']) {
    await db.schema.alterTable('assignments').addColumn(column, 'text').execute();
  }
  for (const table of ['assignments', 'pastCalls']) await allowEmptyCall(db, table);
  await findParties(db);
  await seatParties(db);
}

async function createParty(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('partyMembers')
    .addColumn('tourId', 'text', belongsTo('tours'))
    .addColumn('memberId', 'text', belongsTo('members'))
    .addColumn('role', 'text', required)
    .addPrimaryKeyConstraint('partyMembers_key', ['tourId', 'memberId'])
    .execute();
  await addIndex(db, 'partyMembers', ['memberId', 'tourId']);

  await db.schema
    .createTable('partyAbsences')
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('memberId', 'text', belongsTo('members'))
    .addPrimaryKeyConstraint('partyAbsences_key', ['showId', 'memberId'])
    .execute();
  await addIndex(db, 'partyAbsences', ['memberId']);

  await db.schema
    .createTable('callRules')
    .addColumn('tourId', 'text', belongsTo('tours'))
    .addColumn('position', 'integer', required)
    .addColumn('department', 'text')
    .addColumn('memberId', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .addColumn('label', 'text')
    .addColumn('minutesBefore', 'integer', required)
    .addPrimaryKeyConstraint('callRules_key', ['tourId', 'position'])
    .execute();
  await addIndex(db, 'callRules', ['memberId']);
}

/** SQLite cannot drop a column's "not null", so the column is replaced. */
async function allowEmptyCall(db: UntypedDb, table: string): Promise<void> {
  await db.schema.alterTable(table).renameColumn('callTime', 'oldCallTime').execute();
  await db.schema.alterTable(table).addColumn('callTime', 'text').execute();
  await sql`update ${sql.table(table)} set "callTime" = "oldCallTime"`.execute(db);
  await db.schema.alterTable(table).dropColumn('oldCallTime').execute();
}

/** Whoever is on more than half of a tour's shows that are not cancelled, in the role that they have most often. */
async function findParties(db: UntypedDb): Promise<void> {
  await sql`
    with played as (
      select id, "tourId" from shows where "tourId" is not null and kind = 'show' and status != 'cancelled'
    ), sizes as (
      select "tourId", count(*) as size from played group by "tourId"
    ), roles as (
      select "tourId", "memberId", role,
        sum(count(*)) over (partition by "tourId", "memberId") as worked,
        row_number() over (partition by "tourId", "memberId" order by count(*) desc, role) as place
      from assignments join played on played.id = "showId"
      group by "tourId", "memberId", role
    )
    insert into "partyMembers" ("tourId", "memberId", role)
    select roles."tourId", "memberId", roles.role
    from roles join sizes on sizes."tourId" = roles."tourId" join members on members.id = "memberId"
    where place = 1 and worked * 2 > size and members.status != 'removed'`.execute(db);
}

/** The party joins the days that are not shows. Every show keeps its crew, roles and calls. */
async function seatParties(db: UntypedDb): Promise<void> {
  const seats = sql`"partyMembers" as party join shows on shows."tourId" = party."tourId"`;
  await sql`
    update assignments set "partyRole" = (
      select party.role from ${seats} where shows.id = assignments."showId" and party."memberId" = assignments."memberId"
    )`.execute(db);
  await sql`
    insert into "partyAbsences" ("showId", "memberId")
    select shows.id, party."memberId" from ${seats}
    where kind = 'show' and not exists (
      select 1 from assignments where "showId" = shows.id and assignments."memberId" = party."memberId"
    )`.execute(db);

  const { rows } = await sql<Record<'showId' | 'memberId' | 'role', string>>`
    select shows.id as "showId", "memberId", role from ${seats} where kind != 'show'`.execute(db);
  for (const { showId, memberId, role } of rows) {
    await sql`
      insert into assignments (id, "showId", "memberId", role, "partyRole", "tourCallLabel")
      values (${sql.join([randomUUID(), showId, memberId, role, role])}, '')`.execute(db);
  }
}
