import { addIndex, mayReferTo, type UntypedDb } from './columns';

export async function up(db: UntypedDb): Promise<void> {
  const items = db.schema.alterTable('scheduleItems');
  for (const name of ['happenedAt', 'endedAt']) await items.addColumn(name, 'text').execute();
  await items.addColumn('stampedVenueId', 'text', mayReferTo('venues')).execute();
  await addIndex(db, 'scheduleItems', ['stampedVenueId', 'happenedAt']);
  await db.schema.alterTable('scheduleShifts').addColumn('announcementId', 'text').execute();
}
