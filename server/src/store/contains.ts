import { OPTIONAL_MARKS, typedWords } from '@crew/core/fold';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Whether a column of folded text holds every word typed. `%` and `_` are ordinary characters. */
export function containsWords(column: string, typed: string): RawBuilder<SqlBool> {
  const plain = OPTIONAL_MARKS.reduce((text, mark) => sql`replace(${text}, ${mark}, '')`, sql.ref(column));
  const conditions = typedWords(typed).map(
    (word) => sql`${plain} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}
