import { belongsTo, mayReferTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('timeRules')
    .addColumn('orgId', 'text', (column) => belongsTo('organisations')(column).primaryKey())
    .addColumn('weekStartsOn', 'integer', required)
    .addColumn('dailyHours', 'real')
    .addColumn('weeklyHours', 'real')
    .execute();
  await db.schema.alterTable('timeEntries').addColumn('enteredById', 'text', mayReferTo('members')).execute();
}
