import { belongsTo, key, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('zoneRules')
    .addColumn('id', 'integer', key)
    .addColumn('version', 'text', required)
    .addColumn('packed', 'text', required)
    .execute();

  await db.schema
    .createTable('zoneChecks')
    .addColumn('showId', 'text', (column) => belongsTo('shows')(column).primaryKey())
    .addColumn('doubts', 'text', required)
    .execute();
}
