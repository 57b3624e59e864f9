import { required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  const items = db.schema.alterTable('scheduleItems');
  for (const name of ['from', 'to', 'startTimezone', 'endTimezone'])
    await items.addColumn(name, 'text').execute();
  for (const name of ['departments', 'memberIds']) {
    await items.addColumn(name, 'text', (column) => required(column).defaultTo('[]')).execute();
  }
}
