import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Signal } from '../realtime/signals';
import { lockEmbeddedStore } from './sqlite-lock';
import type { SignalListener, Store, StoreOptions } from './store';
import type { Tables } from './tables';

// Kysely assumes SQLite cannot roll back a schema change. It can, so a migration is all or nothing.
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrationAdapter();
  }
}

export function openSqlite(path: string, { now, onQuery }: StoreOptions): Store {
  const unlock = lockEmbeddedStore(path);
  // SQLite gives its side files the permissions of the main one.
  closeSync(openSync(path, 'a', 0o600));
  const connection = new Database(path);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Deleted text must not linger in the file's free space.
  connection.pragma('secure_delete = ON');
  connection.pragma('temp_store = MEMORY');
  // Every send rewrites the same few pages, and a checkpoint copies each page once however often it changed.
  connection.pragma('wal_autocheckpoint = 8000');

  const statements = new LRUCache<string, Database.Statement>({
    max: 1_000,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const memory = new LRUCache<string, object>({ max: 5_000 });
  let keepingRights = false;
  /** Every statement passes through here just before it runs, whether or not it is in a transaction. */
  function prepare(sql: string): Database.Statement {
    // After a commit fails on a full disk SQLite has rolled back already, and a second rollback would hide why.
    const statement = statements.memo(sql === 'rollback' && !connection.inTransaction ? 'select 1' : sql);
    if (!keepingRights && memory.size > 0 && !statement.readonly) memory.clear();
    return statement;
  }
  const db = new Kysely<Tables>({
    dialect: new EmbeddedDialect({
      database: { prepare, close: () => connection.close() },
    }),
    log: onQuery && ((event) => onQuery(event.query.sql)),
  });
  let listener: SignalListener | undefined;

  function run<Row>(sql: string, values: unknown[]): Promise<Row[]> {
    onQuery?.(sql);
    const statement = prepare(sql);
    if (statement.reader) return Promise.resolve(statement.all(...values) as Row[]);
    statement.run(...values);
    return Promise.resolve([]);
  }

  return {
    kind: 'sqlite',
    db,
    async write(task, { keepsRights = false } = {}) {
      const signals: Signal[] = [];
      const result = await db.transaction().execute(async (trx) => {
        // The transaction holds the only connection, so no other statement can run under its promise.
        keepingRights = keepsRights;
        try {
          return await task({
            db: trx,
            run,
            now: now().toISOString(),
            signal: (signal) => signals.push(signal),
            memory: keepsRights ? memory : undefined,
          });
        } finally {
          keepingRights = false;
        }
      });
      listener?.onSignals(signals);
      return result;
    },
    snapshot: (task) => db.transaction().execute(task),
    listen(newListener) {
      listener = newListener;
      return Promise.resolve();
    },
    close: () => db.destroy().finally(unlock),
  };
}
