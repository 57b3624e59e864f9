import { addIndex, key, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('venues')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('name', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('addressText', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('capacity', 'integer')
    .addColumn('loadingInfo', 'text')
    .addColumn('powerInfo', 'text')
    .addColumn('contacts', 'text')
    .execute();
  await addIndex(db, 'venues', ['orgId', 'searchText', 'id']);
}
