import { CompiledQuery, sql, type Compilable, type RawBuilder } from 'kysely';
import { isPostgres } from './dialect';
import type { Db, Tx } from './store';

/** In `build`, each argument stands for the value that a call will give. */
export type Slots<Args> = { [Name in keyof Args]: RawBuilder<Args[Name]> };

/** What runs a prepared query: a transaction, or `outsideWrite`. */
export type Runner = Pick<Tx, 'db' | 'run'>;

export function outsideWrite(db: Db): Runner {
  const run = async <Row>(text: string, values: unknown[]): Promise<Row[]> =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
  return { db, run };
}

class Slot {
  constructor(readonly name: PropertyKey) {}
}

const slots = new Proxy({}, { get: (_target, name) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once. On the path of every message, building one with Kysely costs
 * more than running it. `build` must not branch on its arguments.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Slots<Args>) => Compilable<Row>,
): (tx: Runner, args: Args) => Promise<Row[]> {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();
  return (tx, args) => {
    const postgres = isPostgres(tx.db);
    const query = byDialect.get(postgres) ?? build(tx.db, slots as Slots<Args>).compile();
    byDialect.set(postgres, query);
    const values = query.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return tx.run(query.sql, values);
  };
}

/** A prepared query for a list of ids. One is kept for each length, so the list must be of bounded size. */
export function preparedForIds<Row>(
  build: (db: Db, ids: RawBuilder<string>[]) => Compilable<Row>,
): (tx: Runner, ids: string[]) => Promise<Row[]> {
  const byLength: ((tx: Runner, ids: string[]) => Promise<Row[]>)[] = [];
  return (tx, ids) => {
    const { length } = ids;
    if (length === 0) return Promise.resolve([]);
    byLength[length] ??= prepared((db) =>
      build(
        db,
        Array.from({ length }, (_, index) => sql.val(new Slot(index)).$castTo<string>()),
      ),
    );
    return byLength[length](tx, ids);
  };
}
