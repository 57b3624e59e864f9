import { fold } from '@crew/core/fold';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Whether a column of folded text holds every word typed. `%` and `_` are ordinary characters. */
export function containsWords(column: string, typed: string): RawBuilder<SqlBool> {
  const conditions = fold(typed)
    .split(' ')
    .map((word) => sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}
