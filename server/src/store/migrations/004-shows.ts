import { addIndex, belongsTo, key, mayReferTo, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('shows')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('tourId', 'text', mayReferTo('tours'))
    .addColumn('venueId', 'text', refersTo('venues'))
    .addColumn('date', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('threadId', 'text', (column) => column.notNull().unique())
    .addColumn('overAt', 'text', required)
    .execute();
  await addIndex(db, 'shows', ['orgId', 'date', 'id']);
  await addIndex(db, 'shows', ['tourId']);
  await addIndex(db, 'shows', ['venueId']);

  await db.schema
    .createTable('assignments')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('role', 'text', required)
    .addColumn('callTime', 'text', required)
    .addUniqueConstraint('assignments_one_per_member', ['showId', 'memberId'])
    .execute();
  await addIndex(db, 'assignments', ['memberId', 'showId']);

  for (const table of ['formerAssignments', 'showFollows']) {
    await db.schema
      .createTable(table)
      .addColumn('showId', 'text', belongsTo('shows'))
      .addColumn('memberId', 'text', refersTo('members'))
      .addPrimaryKeyConstraint(`${table}_key`, ['showId', 'memberId'])
      .execute();
    await addIndex(db, table, ['memberId', 'showId']);
  }
}
