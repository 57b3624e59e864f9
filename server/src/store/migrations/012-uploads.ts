import { addIndex, belongsTo, key, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('uploads')
    .addColumn('storageKey', 'text', key)
    .addColumn('orgId', 'text', belongsTo('organisations'))
    .addColumn('uploadedBy', 'text', belongsTo('members'))
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('startedAt', 'text', required)
    .execute();
  await addIndex(db, 'uploads', ['orgId']);
}
