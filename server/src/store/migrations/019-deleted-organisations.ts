import { key, mayReferTo, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('organisationDeletions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', mayReferTo('users'))
    .execute();
}
