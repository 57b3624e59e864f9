import { sql } from 'kysely';
import type { UntypedDb } from './columns';

// Queued mail belongs to a thread, since not every thread has a show.

export async function up(db: UntypedDb): Promise<void> {
  await sql`alter table "queuedMail" add "threadId" text references threads (id) on delete cascade`.execute(
    db,
  );
  await sql`update "queuedMail"
    set "threadId" = (select id from threads where threads."showId" = "queuedMail"."showId")`.execute(db);
  await sql`alter table "queuedMail" drop "showId"`.execute(db);
}
