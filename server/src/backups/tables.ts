import Database from 'better-sqlite3';
import { Migrator } from 'kysely';
import pg from 'pg';
import { migrations } from '../store/migrations';
import { openStore } from '../store/open';
import { openSqlite } from '../store/sqlite';

// Rows travel between the two stores here. Tables and columns are read from the schema, so none is listed.

const BATCH_ROWS = 1_000;
const storeOptions = { now: (): Date => new Date() };
const quoted = pg.escapeIdentifier;

interface Table {
  /** The name and the columns are quoted, ready for SQL. */
  name: string;
  columns: string;
  key: string;
}

/** A connection of its own, since a copy takes longer than the server lets any query take. */
async function inTransaction(
  url: string,
  mode: string,
  task: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({ connectionString: url, keepAlive: true, connectionTimeoutMillis: 10_000 });
  client.on('error', () => undefined);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database could not be opened: ${error.message || error.code}`);
  });
  try {
    await client.query(`begin ${mode}`);
    await task(client);
    await client.query('commit');
  } finally {
    await client.end();
  }
}

async function hasTable(client: pg.Client, name: string): Promise<boolean> {
  return (await client.query('select 1 where to_regclass($1) is not null', [name])).rowCount === 1;
}

/** The tables that both stores have. That leaves out SQLite's word index, which its triggers fill. */
async function sharedTables(sqlite: Database.Database, client: pg.Client): Promise<Table[]> {
  const names = sqlite
    .prepare<[], string>(`select name from sqlite_schema where type = 'table' and name not like 'kysely%'`)
    .pluck()
    .all();
  const columnsOf = sqlite.prepare<[string], string>('select name from pragma_table_info(?)').pluck();
  const keyOf = sqlite
    .prepare<[string], string>('select name from pragma_table_info(?) where pk order by pk')
    .pluck();
  const tables: Table[] = [];
  for (const name of names) {
    if (!(await hasTable(client, quoted(name)))) continue;
    tables.push({
      name: quoted(name),
      columns: columnsOf.all(name).map(quoted).join(),
      key: keyOf.all(name).map(quoted).join() || '1',
    });
  }
  return tables;
}

/** Makes an empty SQLite database in the format that the PostgreSQL one has, which may not be the latest. */
async function createInFormatOf(client: pg.Client, sqlitePath: string): Promise<void> {
  const { rows } = (await hasTable(client, 'kysely_migration'))
    ? await client.query<{ name: string }>('select name from kysely_migration')
    : { rows: [] };
  if (rows.length === 0)
    throw new Error('That PostgreSQL database holds no Crew Manager data. Check DATABASE_URL');
  const applied = Object.entries(migrations).filter(([name]) => rows.some((row) => row.name === name));
  if (applied.length < rows.length) {
    throw new Error('The database was written by a newer version of Crew Manager. Back it up with that one');
  }
  const store = openSqlite(sqlitePath, storeOptions);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(applied)) };
  const { error } = await new Migrator({ db: store.db, provider }).migrateToLatest().finally(store.close);
  if (error) throw error as Error;
}

async function readTable(client: pg.Client, sqlite: Database.Database, table: Table): Promise<void> {
  const { name, columns, key } = table;
  sqlite.exec(`delete from ${name}`);
  // The word index takes messages in the order of their key.
  await client.query(`declare copied cursor for select ${columns} from ${name} order by ${key}`);
  for (;;) {
    const { rows, fields } = await client.query({
      text: `fetch ${BATCH_ROWS} from copied`,
      rowMode: 'array',
    });
    if (rows.length === 0) break;
    const insert = sqlite.prepare(
      `insert into ${name} (${columns}) values (${fields.map(() => '?').join()})`,
    );
    for (const row of rows) insert.run(row);
  }
  await client.query('close copied');
}

/** Copies a PostgreSQL database, as of one moment, into a new SQLite file. It changes nothing in PostgreSQL. */
export function copyFromPostgres(url: string, sqlitePath: string): Promise<void> {
  return inTransaction(url, 'isolation level repeatable read read only', async (client) => {
    await createInFormatOf(client, sqlitePath);
    const sqlite = new Database(sqlitePath);
    try {
      sqlite.exec('pragma journal_mode = delete; pragma foreign_keys = off; begin');
      for (const table of await sharedTables(sqlite, client)) await readTable(client, sqlite, table);
      sqlite.exec('commit');
    } finally {
      sqlite.close();
    }
  });
}

async function writeTable(client: pg.Client, sqlite: Database.Database, { name }: Table): Promise<void> {
  await client.query(`delete from ${name}`);
  const batch: unknown[] = [];
  const insert = `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`;
  const flush = (): Promise<unknown> => client.query(insert, [JSON.stringify(batch.splice(0))]);
  for (const row of sqlite.prepare(`select * from ${name}`).iterate()) {
    if (batch.push(row) === BATCH_ROWS) await flush();
  }
  await flush();

  const { rows: counters } = await client.query<{ column: string; counter: string | null }>(
    `select attname as column, pg_get_serial_sequence($1, attname) as counter
      from pg_attribute where attrelid = $1::text::regclass and attnum > 0 and not attisdropped`,
    [name],
  );
  for (const { column, counter } of counters) {
    if (counter) await client.query(`select setval($1, max(${quoted(column)})) from ${name}`, [counter]);
  }
}

/** Lets tables be filled in any order. Every reference is checked when its constraint comes back. */
async function withoutForeignKeys(
  client: pg.Client,
  tables: Table[],
  task: () => Promise<void>,
): Promise<void> {
  const { rows } = await client.query<Record<'owner' | 'name' | 'definition', string>>(
    `select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
      from pg_constraint where contype = 'f' and conrelid = any ($1::text[]::regclass[])`,
    [tables.map(({ name }) => name)],
  );
  for (const { owner, name } of rows) await client.query(`alter table ${owner} drop constraint ${name}`);
  await task();
  for (const { owner, name, definition } of rows) {
    await client.query(`alter table ${owner} add constraint ${name} ${definition}`);
  }
}

/** Copies a SQLite database of the latest format into a PostgreSQL one with no accounts, all or nothing. */
export async function copyToPostgres(sqlitePath: string, databaseUrl: string): Promise<void> {
  await requireNoAccounts(databaseUrl);
  await (await openStore({ sqlitePath, databaseUrl }, storeOptions)).close();
  const sqlite = new Database(sqlitePath, { readonly: true });
  await inTransaction(databaseUrl, '', async (client) => {
    await client.query('lock table users');
    await refuseAccounts(client);
    const tables = await sharedTables(sqlite, client);
    await withoutForeignKeys(client, tables, async () => {
      for (const table of tables) await writeTable(client, sqlite, table);
    });
  }).finally(() => sqlite.close());
}

async function refuseAccounts(client: pg.Client): Promise<void> {
  if ((await hasTable(client, 'users')) && (await client.query('select 1 from users limit 1')).rowCount) {
    throw new Error('That PostgreSQL database already has accounts, so it was left alone. Use an empty one');
  }
}

export function requireNoAccounts(databaseUrl: string): Promise<void> {
  return inTransaction(databaseUrl, 'read only', refuseAccounts);
}
