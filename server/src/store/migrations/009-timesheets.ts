import { addIndex, key, mayReferTo, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('timeEntries')
    .addColumn('id', 'text', key)
    .addColumn('clientId', 'text', required)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('showId', 'text', refersTo('shows'))
    .addColumn('showDate', 'text', required)
    .addColumn('memberId', 'text', refersTo('members'))
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('breakMinutes', 'integer', required)
    .addColumn('quarters', 'integer', required)
    .addColumn('note', 'text')
    .addColumn('status', 'text', required)
    .addColumn('reviewerId', 'text', mayReferTo('members'))
    .addColumn('reason', 'text')
    .addColumn('version', 'integer', required)
    .addColumn('lastEditId', 'text')
    .addUniqueConstraint('timeEntries_sent_once', ['memberId', 'clientId'])
    .execute();
  await addIndex(db, 'timeEntries', ['memberId', 'start', 'id']);
  await addIndex(db, 'timeEntries', ['memberId', 'status', 'start', 'id']);
  await addIndex(db, 'timeEntries', ['memberId', 'showDate', 'status', 'quarters']);
  await addIndex(db, 'timeEntries', ['orgId', 'start', 'id']);
  await addIndex(db, 'timeEntries', ['orgId', 'status', 'start', 'id']);
  await addIndex(db, 'timeEntries', ['showId', 'start', 'id']);
}
