import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { dataFolderAt } from '../data-folder';
import type { Settings } from '../settings';
import { openStore } from '../store/open';
import type { Db } from '../store/store';

const BATCH_ROWS = 1_000;

async function copyTable(from: Db, to: Db, name: string): Promise<void> {
  const table = sql.table(name);
  for (let after = 0; ;) {
    const { rows } = await sql<{ position_: number }>`
      select rowid as position_, * from ${table} where rowid > ${after} order by rowid limit ${BATCH_ROWS}`.execute(
      from,
    );
    const last = rows.at(-1);
    if (!last) return;
    await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
      to,
    );
    after = last.position_;
  }
}

async function copyEverything(from: Db, to: Db): Promise<void> {
  if (await to.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new Error('That PostgreSQL database already has accounts, so nothing was moved. Use an empty one');
  }
  const targets = new Map((await to.introspection.getTables()).map((table) => [table.name, table]));
  // In the order they were created, which puts each table after those it refers to.
  const { rows } = await sql<{
    name: string;
  }>`select name from sqlite_schema where type = 'table' order by rowid`.execute(from);
  for (const { name } of rows) {
    const target = targets.get(name);
    if (!target) continue;
    await copyTable(from, to, name);
    for (const column of target.columns.filter(({ isAutoIncrementing }) => isAutoIncrementing)) {
      await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, ${column.name}), max(${sql.ref(column.name)}))
        from ${sql.table(name)}`.execute(to);
    }
  }
}

/** Copies the embedded database into an empty PostgreSQL one, all or nothing. Files and key stay in DATA_DIR. */
export async function moveToPostgres({ dataDir, databaseUrl }: Settings): Promise<void> {
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to');
  const sqlitePath = dataFolderAt(dataDir).database;
  if (!existsSync(sqlitePath)) throw new Error(`There is no database in ${dataDir}. Check DATA_DIR`);

  const options = { now: (): Date => new Date() };
  const from = await openStore({ sqlitePath }, options);
  try {
    const to = await openStore({ sqlitePath, databaseUrl }, options);
    await to.write((tx) => copyEverything(from.db, tx.db)).finally(to.close);
  } finally {
    await from.close();
  }
  console.log(`Moved. Keep DATABASE_URL set from now on; ${sqlitePath} is no longer used.`);
}
