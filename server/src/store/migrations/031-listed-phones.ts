import type { UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema.alterTable('members').addColumn('listedPhone', 'text').execute();
}
