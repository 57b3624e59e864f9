import { sql } from 'kysely';
import { addIndex, belongsTo, type UntypedDb } from './columns';

// No write can make an overlap any more, so totals need look only at those found here.

export async function up(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('storedOverlaps')
    .addColumn('memberId', 'text', belongsTo('members'))
    .addColumn('entryId', 'text', belongsTo('timeEntries'))
    .addColumn('otherId', 'text', belongsTo('timeEntries'))
    .addPrimaryKeyConstraint('storedOverlaps_key', ['entryId', 'otherId'])
    .execute();
  await addIndex(db, 'storedOverlaps', ['memberId']);
  await addIndex(db, 'storedOverlaps', ['otherId']);
  await sql`
    with pairs as (
      select one."memberId", one.id as earlier, other.id as later
      from "timeEntries" as one join "timeEntries" as other on other."memberId" = one."memberId"
      where other.start >= one.start and other.start < one."end" and other.id != one.id
    )
    insert into "storedOverlaps" ("memberId", "entryId", "otherId")
    select "memberId", earlier, later from pairs union select "memberId", later, earlier from pairs`.execute(
    db,
  );
}
