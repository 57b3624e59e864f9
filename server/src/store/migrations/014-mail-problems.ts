import { belongsTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('mailProblems')
    .addColumn('memberId', 'text', (column) => belongsTo('members')(column).primaryKey())
    .addColumn('orgId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('code', 'text')
    .addColumn('failedAt', 'text', required)
    .execute();
}
