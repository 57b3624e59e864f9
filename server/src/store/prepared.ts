import { sql, type Compilable, type CompiledQuery, type RawBuilder, type SqlBool } from 'kysely';
import { isPostgres } from './dialect';
import type { Db } from './store';

const SLOT = Symbol('slot');
type Slot = { [SLOT]: string };

/** In `build`, each argument stands for the value that a call will give. */
export type Slots<Args> = { [Name in keyof Args]: RawBuilder<Args[Name]> };

/**
 * A query that is built and compiled once. On the path of every message, building one with Kysely costs
 * more than running it. `build` must not branch on its arguments.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Slots<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();
  const slots = new Proxy({}, { get: (_target, name) => sql.val({ [SLOT]: name }) }) as Slots<Args>;
  return async (db, args) => {
    const postgres = isPostgres(db);
    const query = byDialect.get(postgres) ?? build(db, slots).compile();
    byDialect.set(postgres, query);
    const parameters = query.parameters.map((parameter) => {
      const name = (parameter as Partial<Slot> | null)?.[SLOT];
      if (name === undefined) return parameter;
      const value = args[name as keyof Args];
      return Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** `column in (…)` for a prepared query, whose text cannot grow with its list. */
export function isAmong(db: Db, column: string, list: RawBuilder<string[]>): RawBuilder<SqlBool> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any (array(select json_array_elements_text(${list})))`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
}
