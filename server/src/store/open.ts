import { Migrator } from 'kysely';
import { migrations } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db, Store, StoreOptions } from './store';

interface StoreLocation {
  databaseUrl?: string;
  sqlitePath: string;
}

/** Opens the database and brings it up to this version's format. */
export async function openStore(location: StoreLocation, options: StoreOptions): Promise<Store> {
  const store = location.databaseUrl
    ? openPostgres(location.databaseUrl, options)
    : openSqlite(location.sqlitePath, options);
  try {
    await migrate(store.db);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}

async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  // A host with several addresses fails with an error for each, and no message of its own.
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const reason = first instanceof Error ? first.message : 'unknown fault';
  throw new Error(
    /previously executed migration .* is missing/.test(reason)
      ? 'The database was written by a newer version of Crew Manager and was left untouched. Upgrade to open it'
      : `The database could not be opened: ${reason}`,
  );
}
