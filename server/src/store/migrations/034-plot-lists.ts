import type { UntypedDb } from './columns';

const AT_FIRST = { stage: 'null', inputs: '[]', mixes: '[]', contact: '' };

export async function up(db: UntypedDb): Promise<void> {
  for (const [name, value] of Object.entries(AT_FIRST)) {
    await db.schema
      .alterTable('plots')
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(value))
      .execute();
  }
  await db.schema.alterTable('plots').addColumn('replacesId', 'text').execute();
}
