import { randomUUID } from 'node:crypto';
import { groupedBy } from '@crew/core/grouped-by';
import { endOfDay } from '@crew/core/time/clock';
import { likelyZone, type RoutedDay } from '@crew/core/tours/likely-zone';
import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import { ianaNameOf } from '../runtime-zones';
import { addIndex, belongsTo, key, required, type UntypedDb } from './columns';

// Travel days and days off become rows of `shows`, and their notes the first details.

type ZonedDay = RoutedDay & { tourId: string | null; timezone: string };
type StoredDay = RoutedDay & Record<'id' | 'orgId' | 'tourId', string> & { note: string | null };

export async function up(db: UntypedDb): Promise<void> {
  await sql`alter table shows add kind text not null default 'show'`.execute(db);
  await sql`alter table shows add title text`.execute(db);
  await sql`alter table shows add city text`.execute(db);
  await sql`alter table shows add "zoneGuessed" integer not null default 0`.execute(db);
  await makeVenueOptional(db);
  await createDetails(db);

  const { rows } = await sql<StoredDay>`select * from "tourDays" order by date, id`.execute(db);
  for (const [orgId, days] of groupedBy(rows, (day) => day.orgId)) await moveDays(db, orgId, days);
  await sql`
    insert into "showFollows" ("showId", "memberId")
    select distinct days.id, follows."memberId" from shows as days
    join shows on shows."tourId" = days."tourId" join "showFollows" as follows on follows."showId" = shows.id
    where days.kind != 'show'`.execute(db);
  await sql`
    update writes set kind = 'shows'
    where kind = 'tourDays' and id not in (select id from writes where kind = 'shows')`.execute(db);
  await db.schema.dropTable('tourDays').execute();
}

/** SQLite cannot change a column, and making the table anew would delete all that belongs to a show. */
async function makeVenueOptional(db: UntypedDb): Promise<void> {
  if (isPostgres(db)) {
    await sql`alter table shows alter "venueId" drop not null`.execute(db);
    return;
  }
  await sql`drop index "shows_venueId"`.execute(db);
  await sql`alter table shows rename "venueId" to "requiredVenueId"`.execute(db);
  await sql`alter table shows add "venueId" text references venues (id)`.execute(db);
  await sql`update shows set "venueId" = "requiredVenueId"`.execute(db);
  await sql`alter table shows drop "requiredVenueId"`.execute(db);
  await addIndex(db, 'shows', ['venueId']);
}

async function createDetails(db: UntypedDb): Promise<void> {
  await db.schema
    .createTable('details')
    .addColumn('id', 'text', key)
    .addColumn('showId', 'text', belongsTo('shows'))
    .addColumn('label', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('audience', 'text', required)
    .addColumn('sortIndex', 'integer', required)
    .execute();
  await addIndex(db, 'details', ['showId', 'sortIndex']);
}

/** The days come by date, so that each can take its zone from the one before. */
async function moveDays(db: UntypedDb, orgId: string, days: StoredDay[]): Promise<void> {
  const { rows: shows } = await sql<ZonedDay>`
    select "tourId", kind, date, venues.city, shows.timezone from shows join venues on venues.id = "venueId"
    where shows."orgId" = ${orgId} and status != 'cancelled' order by date, shows.id`.execute(db);
  const { rows: venues } = await sql<{ timezone: string }>`
    select timezone from venues where "orgId" = ${orgId} order by "searchText" limit 1`.execute(db);

  for (const [tourId, ofTour] of groupedBy(days, (day) => day.tourId)) {
    const known = shows.filter((show) => show.tourId === tourId);
    const zoneGuessed = Number(known.length === 0);
    for (const day of ofTour) {
      const zone = likelyZone(day, known) ?? likelyZone(day, shows) ?? venues[0]?.timezone ?? 'UTC';
      // Names such as "PST" are replaced only after the migrations.
      const timezone = ianaNameOf(zone, `${day.date}T12:00:00.000Z`);
      known.push({ ...day, timezone });
      await insertDay(db, day, timezone, zoneGuessed);
    }
  }
}

async function insertDay(
  db: UntypedDb,
  day: StoredDay,
  timezone: string,
  zoneGuessed: number,
): Promise<void> {
  const { orgId, tourId, kind, date, city, note } = day;
  // A script that gave a show and a day one client id gave them one id.
  const { rows: namesakes } = await sql`select 1 from shows where id = ${day.id}`.execute(db);
  const id = namesakes.length > 0 ? randomUUID() : day.id;
  const threadId = randomUUID();
  const values = [id, orgId, tourId, kind, date, city, timezone, threadId, endOfDay({ date, timezone })];
  await sql`
    insert into shows (id, "orgId", "tourId", kind, date, city, timezone, "threadId", "overAt", "zoneGuessed", status)
    values (${sql.join(values)}, ${zoneGuessed}, 'confirmed')`.execute(db);
  await sql`insert into threads (id, "showId", "orgId", kind) values (${threadId}, ${id}, ${orgId}, 'day')`.execute(
    db,
  );
  if (note)
    await sql`insert into details values (${randomUUID()}, ${id}, 'Note', ${note}, 'party', 0)`.execute(db);
}
