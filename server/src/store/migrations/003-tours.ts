import { addIndex, belongsTo, key, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('tours')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('name', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .execute();
  await addIndex(db, 'tours', ['orgId', 'startDate', 'id']);

  await db.schema
    .createTable('tourDays')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('tourId', 'text', belongsTo('tours'))
    .addColumn('kind', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('city', 'text')
    .addColumn('note', 'text')
    .execute();
  await addIndex(db, 'tourDays', ['orgId', 'date', 'id']);
  await addIndex(db, 'tourDays', ['tourId', 'date', 'id']);
}
