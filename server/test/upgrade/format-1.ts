import { join } from 'node:path';
import { Migrator } from 'kysely';
import { onTestFinished } from 'vitest';
import { migrations } from '../../src/store/migrations';
import { openPostgres } from '../../src/store/postgres';
import { openSqlite } from '../../src/store/sqlite';
import { installationForTest } from '../support/process';

/** An empty database of format 1, for rows that the recorded release does not hold. */
export async function emptyFormat1(now: string) {
  const installation = await installationForTest();
  const options = { now: () => new Date(now) };
  const { db, close } = installation.database
    ? openPostgres(installation.database.url, options)
    : openSqlite(join(installation.dataDir, 'crew.sqlite'), options);
  onTestFinished(close);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  await migrator.migrateTo('010-plots');
  const insert = (table, row) => db.insertInto(table).values(row).execute();
  return { db, migrator, insert };
}
