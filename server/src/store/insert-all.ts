import { sql, type Insertable, type InsertQueryBuilder, type InsertResult } from 'kysely';
import { isPostgres } from './dialect';
import type { Db } from './store';
import type { Tables } from './tables';

/**
 * An insert of one or more rows, which all have the columns of the first. They travel as one JSON value,
 * because a parameter for each cell takes longer to build and compile than the rows take to store.
 */
export function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const json = JSON.stringify(rows);
  const cells = sql.join(
    columns.map((name) => (isPostgres(db) ? sql.id(name) : sql`value ->> ${sql.lit(name)}`)),
  );
  // Without a `where`, SQLite would read an `on conflict` that follows as the start of a join.
  const select = isPostgres(db)
    ? sql`select ${cells} from json_populate_recordset(null::${sql.table(table)}, ${json})`
    : sql`select ${cells} from jsonb_each(${json}) where true`;
  return db.insertInto(table).columns(columns).expression(select);
}
