import { sql } from 'kysely';
import { addIndex, belongsTo, key, mayReferTo, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('dayPasses')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', (column) => belongsTo('shows')(column).unique())
    .addColumn('code', 'text', (column) => required(column).unique())
    .execute();

  await db.schema
    .createTable('headcounts')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('role', 'text', required)
    .addColumn('wanted', 'integer', required)
    .addColumn('itemId', 'text', mayReferTo('scheduleItems'))
    .addColumn('minutesBefore', 'integer', required)
    .addColumn('sortIndex', 'integer', required)
    .execute();
  for (const column of ['showId', 'itemId']) await addIndex(db, 'headcounts', [column]);

  await db.schema
    .createTable('passHolders')
    .addColumn('memberId', 'text', (column) => belongsTo('members')(column).primaryKey())
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('headcountId', 'text', mayReferTo('headcounts'))
    .addColumn('joinedAt', 'text', required)
    .addColumn('inviteId', 'text', mayReferTo('members'))
    .execute();
  for (const column of ['showId', 'headcountId', 'inviteId']) await addIndex(db, 'passHolders', [column]);
  await addIndex(db, 'members', ['role', 'status']);

  // Pass holders and listed people have no address.
  await db.schema.dropIndex('members_one_per_address').execute();
  await sql`create unique index members_one_per_address on members ("orgId", email)
    where status != 'removed' and email != ''`.execute(db);
}
