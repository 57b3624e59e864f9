import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { isPostgres } from './dialect';
import type { Db } from './store';

// Left alone, either planner may walk an organisation's whole history to find a few rows. These two say
// where a query should start, and change nothing in its answer.

/** `column in (few)`, run by finding `few` first and looking each one up. */
export function isOneOf(db: Db, column: string, few: Expression<object>): RawBuilder<SqlBool> {
  return isPostgres(db) ? sql`${sql.ref(column)} = any (array${few})` : sql`${sql.ref(column)} in ${few}`;
}

/** A condition that is tested on the rows found by the others, and never used to find them. */
export function checkedAfter(condition: Expression<SqlBool>): RawBuilder<SqlBool> {
  return sql`(${condition}) is true`;
}
