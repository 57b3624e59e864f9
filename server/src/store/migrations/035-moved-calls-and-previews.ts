import { addIndex, zeroAtFirst, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema.alterTable('assignments').addColumn('movedAt', 'text').execute();
  await db.schema.alterTable('assignments').addColumn('movedMinutes', 'integer', zeroAtFirst).execute();
  await db.schema.alterTable('headcounts').addColumn('callTime', 'text').execute();
  await db.schema
    .alterTable('guestLinks')
    .addColumn('previewerId', 'text', (column) => column.references('members.id').onDelete('cascade'))
    .execute();
  await addIndex(db, 'guestLinks', ['previewerId']);
}
