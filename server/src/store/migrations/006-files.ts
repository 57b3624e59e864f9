import { addIndex, key, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('files')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('showId', 'text', refersTo('shows'))
    .addColumn('clientId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('mimeType', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('storageKey', 'text', required)
    .addColumn('uploadedBy', 'text', refersTo('members'))
    .addColumn('uploadedAt', 'text', required)
    .addColumn('status', 'text', required)
    .addUniqueConstraint('files_once', ['uploadedBy', 'clientId'])
    .execute();
  await addIndex(db, 'files', ['showId', 'uploadedAt', 'id']);
  await addIndex(db, 'files', ['orgId', 'sizeBytes']);
  await addIndex(db, 'files', ['status']);
}
