import { addIndex, belongsTo, key, mayReferTo, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('venueNotes')
    .addColumn('id', 'text', key)
    .addColumn('venueId', 'text', belongsTo('venues'))
    .addColumn('showId', 'text', mayReferTo('shows'))
    .addColumn('showDate', 'text', required)
    .addColumn('authorId', 'text', refersTo('members'))
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'venueNotes', ['venueId', 'createdAt', 'id']);
  await addIndex(db, 'venueNotes', ['showId']);
}
