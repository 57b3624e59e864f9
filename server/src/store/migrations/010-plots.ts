import { addIndex, belongsTo, key, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('plots')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('title', 'text', required)
    .addColumn('items', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'plots', ['showId', 'createdAt', 'id']);
}
