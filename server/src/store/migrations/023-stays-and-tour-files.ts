import { sql } from 'kysely';
import { isPostgres } from '../dialect';
import { addIndex, type UntypedDb } from './columns';

// A detail can last several nights, a template keeps detail labels, and a file or plot can belong to a tour.

export async function up(db: UntypedDb): Promise<void> {
  await sql`alter table details add nights integer not null default 1`.execute(db);
  await sql`alter table templates add "detailLabels" text not null default '[]'`.execute(db);
  await allowTour(db, 'files', 'uploadedAt', 'no action');
  await allowTour(db, 'plots', 'createdAt', 'cascade');
}

async function allowTour(db: UntypedDb, name: string, order: string, onDelete: string): Promise<void> {
  const table = sql.table(name);
  const deletion = sql.raw(`on delete ${onDelete}`);
  if (isPostgres(db)) {
    await sql`alter table ${table} alter "showId" drop not null`.execute(db);
  } else {
    await db.schema.dropIndex(`${name}_showId_${order}_id`).execute();
    await sql`alter table ${table} rename "showId" to "requiredShowId"`.execute(db);
    await sql`alter table ${table} add "showId" text references shows (id) ${deletion}`.execute(db);
    await sql`update ${table} set "showId" = "requiredShowId"`.execute(db);
    await sql`alter table ${table} drop "requiredShowId"`.execute(db);
    await addIndex(db, name, ['showId', order, 'id']);
  }
  await sql`alter table ${table} add "tourId" text references tours (id) ${deletion}
    check (("showId" is null) != ("tourId" is null))`.execute(db);
  await addIndex(db, name, ['tourId', order, 'id']);
}
