import type { Page, PageQuery } from '@crew/core/paging';
import { invalid, type Refusal } from '@crew/core/refusal';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';

const cursorSchema = z.array(z.string().regex(/^[^\0]*$/));

const badCursor = (): Refusal => invalid('That cursor did not come from this list');

function readCursor(cursor: string, length: number): string[] {
  try {
    return cursorSchema.length(length).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}

/** For a list in the order of one whole number, which is then its cursor. `most` is what the column can hold. */
export function numberOfCursor(cursor: string | undefined, most: number = 2 ** 31 - 1): number | undefined {
  if (!cursor) return undefined;
  if (!/^\d+$/.test(cursor) || Number(cursor) > most) throw badCursor();
  return Number(cursor);
}

/**
 * One page in the order of `keys`: text columns that are never null and end in a unique one.
 * With an index on them, a late page costs the same as the first.
 */
export async function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageQuery,
  keys: StringReference<Schema, Table>[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = keys.map((key) => sql.ref<string>(key));
  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, direction);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, keys.length))})`,
    );
  }
  const rows = await page
    .select(columns.map((column, index) => column.as(`pageKey${index}`)))
    .$castTo<Row & Record<string, unknown>>()
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextKeys = last && keys.map((_, index) => last[`pageKey${index}`]);
  return {
    items: rows.slice(0, limit),
    nextCursor: nextKeys ? Buffer.from(JSON.stringify(nextKeys)).toString('base64url') : null,
  };
}
