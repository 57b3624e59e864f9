import { repeatableId } from '@crew/core/repeatable-id';
import { sql, type RawBuilder } from 'kysely';
import { addIndex, required, zeroAtFirst, type UntypedDb } from './columns';

const ROWS_AT_ONCE = 1_000;
const INTO_WRITES = sql`insert into writes (kind, id, "orgId", "recordId")`;

/** A device may still hold the write that made a stored record, so each is noted as saved. */
export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('writes')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('orgId', 'text', (column) => column.references('organisations.id').onDelete('cascade'))
    .addColumn('recordId', 'text', required)
    .addColumn('correction', 'integer', zeroAtFirst)
    .addPrimaryKeyConstraint('writes_once', ['kind', 'id'])
    .execute();
  await addIndex(db, 'writes', ['orgId']);

  const note = (rows: RawBuilder<unknown>): Promise<unknown> =>
    sql`${INTO_WRITES} ${rows} on conflict do nothing`.execute(db);

  // These ids are hashes already. Without a `where`, SQLite would read `on conflict` as the start of a join.
  await note(sql`select 'organisations', id, null, id from organisations where true`);
  for (const table of ['members', 'venues', 'tours', 'tourDays', 'shows', 'templates']) {
    await note(sql`select ${sql.lit(table)}, id, "orgId", id from ${sql.table(table)} where true`);
  }
  for (const [table, hash, parents, parentId] of [
    ['venueNotes', 'id', 'venues', 'venueId'],
    ['plots', 'id', 'shows', 'showId'],
    ['scheduleItems', 'clientId', 'shows', 'showId'],
  ] as const) {
    await note(sql`select ${sql.lit(table)}, record.${sql.ref(hash)}, parent."orgId", record.id
      from ${sql.table(table)} record join ${sql.table(parents)} parent on parent.id = record.${sql.ref(parentId)}
      where record.${sql.ref(hash)} is not null`);
  }

  // These kept the client id itself.
  for (const [kind, table, clientId, memberId] of [
    ['scheduleShifts', 'scheduleShifts', 'clientId', 'memberId'],
    ['files', 'files', 'clientId', 'uploadedBy'],
    ['timeEntries', 'timeEntries', 'clientId', 'memberId'],
    ['timeEntryEdit', 'timeEntries', 'lastEditId', 'memberId'],
  ] as const) {
    const { rows } = await sql<Record<'id' | 'clientId' | 'orgId' | 'userId', string>>`
      select record.id, record.${sql.ref(clientId)} as "clientId", members."orgId", members."userId"
      from ${sql.table(table)} record join members on members.id = record.${sql.ref(memberId)}
      where record.${sql.ref(clientId)} is not null and members."userId" is not null`.execute(db);
    for (let from = 0; from < rows.length; from += ROWS_AT_ONCE) {
      const values = rows
        .slice(from, from + ROWS_AT_ONCE)
        .map((row) => sql`(${kind}, ${repeatableId(row, row.clientId)}, ${row.orgId}, ${row.id})`);
      await note(sql`values ${sql.join(values)}`);
    }
  }
  await db.schema.alterTable('scheduleItems').dropColumn('clientId').execute();
  await db.schema.alterTable('timeEntries').dropColumn('lastEditId').execute();
}
