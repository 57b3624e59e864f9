import { key, refersTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('templates')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', refersTo('organisations'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('itemCount', 'integer', required)
    .addColumn('rows', 'text', required)
    .addUniqueConstraint('templates_orgId_sortName', ['orgId', 'sortName'])
    .execute();
}
