import { sql } from 'kysely';
import { addIndex, belongsTo, key, required, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('guestLinks')
    .addColumn('id', 'text', key)
    .addColumn('orgId', 'text', belongsTo('organisations'))
    .addColumn('showId', 'text', (column) => column.references('shows.id').onDelete('cascade'))
    .addColumn('tourId', 'text', (column) => column.references('tours.id').onDelete('cascade'))
    .addColumn('secret', 'text', (column) => required(column).unique())
    .addColumn('choices', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastOpenedAt', 'text')
    .addCheckConstraint('guestLinks_home', sql`("showId" is null) != ("tourId" is null)`)
    .execute();
  for (const column of ['orgId', 'showId', 'tourId']) await addIndex(db, 'guestLinks', [column]);
}
