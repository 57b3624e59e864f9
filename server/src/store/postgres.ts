import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { WatchedPool } from './postgres-pulse';
import type { Signal } from '../realtime/signals';
import { PostgresSignals, sendSignals } from './postgres-signals';
import type { Store, StoreOptions } from './store';
import type { Tables } from './tables';

// Counts and sums arrive as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString: string, { now, onQuery }: StoreOptions): Store {
  const config = { connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 };
  const pool = new WatchedPool(config);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    log: onQuery && ((event) => onQuery(event.query.sql)),
  });
  let subscription: PostgresSignals | undefined;

  return {
    kind: 'postgres',
    db,
    write: (task) =>
      db.transaction().execute(async (trx) => {
        const signals: Signal[] = [];
        const result = await task({
          db: trx,
          run: async <Row>(sql: string, values: unknown[]) =>
            (await trx.executeQuery<Row>(CompiledQuery.raw(sql, values))).rows,
          now: now().toISOString(),
          signal: (signal) => signals.push(signal),
        });
        await sendSignals(trx, signals);
        return result;
      }),
    snapshot: (task) => db.transaction().setIsolationLevel('repeatable read').execute(task),
    listen(listener) {
      // Only a running server has callers to answer. Migrations and commands wait as long as it takes.
      pool.watch();
      subscription = new PostgresSignals(config, listener);
      return subscription.connect();
    },
    async close() {
      subscription?.close();
      await db.destroy();
    },
  };
}
