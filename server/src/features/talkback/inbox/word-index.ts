import { sql, type QueryResult, type RawBuilder } from 'kysely';
import { isPostgres } from '../../../store/dialect';
import type { Db } from '../../../store/store';

// A word holds letters, digits and symbols beyond ASCII only, so none can act as syntax here.

export interface Search {
  words: string[];
  /** A condition on `messages`. */
  scope: RawBuilder<unknown>;
  /** The threads of the scope, where they are few. The index then passes over all the others. */
  threadIds?: string[];
  /** Only messages that arrived before this one. */
  before: number;
  count: number;
}

type Sequences = RawBuilder<{ sequence: number }>;

/** This many of the latest messages are read directly. SQLite's index trails by fewer than this. */
const RECENT_MESSAGES = 2_000;

// GIN hands over all its matches at once and in no order. So PostgreSQL's index starts each word with its
// message's block, and is asked a block at a time. These two must be as in the migration that creates it.
const BLOCK_SIZE = sql.lit(16_384);
const WORDS_IN_BLOCK = sql`array_to_tsvector(string_to_array(ltrim(replace(
  ' §' || "threadId" || words, ' ', ' ' || (sequence / ${BLOCK_SIZE})::text || '/')), ' '))`;

/** GIN reads every use of each word that it is given, so it gets only the longest few. */
const GIN_WORDS = 4;

function holdsAll(words: string[]): RawBuilder<unknown> {
  const matches = words.map((word) => sql`words like ${`% ${word}%`}`);
  return sql.join(matches, sql` and `);
}

function inRecent({ words, scope, before, count }: Search): Sequences {
  return sql`select sequence from messages
    where sequence < ${before} and sequence >= ${before - RECENT_MESSAGES} and ${holdsAll(words)} and ${scope}
    order by sequence desc limit ${count}`;
}

function inSqliteIndex({ words, scope, threadIds, before, count }: Search): Sequences {
  const threads = threadIds ? [`(${threadIds.map((id) => `"§${id}"`).join(' OR ')})`] : [];
  const wanted = [...threads, ...words.map((word) => `"${word}"*`)].join(' AND ');
  return sql`select sequence from "messageWords" cross join messages on sequence = "messageWords".rowid
    where "messageWords" match ${wanted}
      and "messageWords".rowid < cast(${before} as integer) and ${scope}
    order by "messageWords".rowid desc limit ${count}`;
}

/** The blocks to ask, the latest first, each with the threads to name in it. `#` stands for the block. */
function blocksOf({ threadIds, before }: Search): RawBuilder<{ block: number; threads: string }> {
  const endOfThread = (direction: 'asc' | 'desc'): RawBuilder<number> =>
    sql`(select sequence from messages where "threadId" = thread order by position ${sql.raw(direction)} limit 1)`;
  const blockOf = (sequence: RawBuilder<number>): RawBuilder<number> =>
    sql`least(coalesce(${sequence}, 0), ${before}) / ${BLOCK_SIZE}`;
  if (!threadIds) {
    const latest = blockOf(sql`(select max(sequence) from messages)`);
    return sql`select block, '' as threads from generate_series(${latest}, 0, -1) as block`;
  }
  return sql`select block, ' & (' || string_agg('''#/§' || thread || '''', ' | ') || ')' as threads
    from unnest(${threadIds}::text[]) as thread,
      generate_series(${blockOf(endOfThread('asc'))}, ${blockOf(endOfThread('desc'))}) as block
    group by block order by block desc`;
}

function inPostgresIndex(search: Search): Sequences {
  const { words, scope, before, count } = search;
  const longest = words.toSorted((first, second) => second.length - first.length).slice(0, GIN_WORDS);
  const wanted = longest.map((word) => `'#/${word}':*`).join(' & ');
  // `+ 0` keeps the planner off the primary key.
  return sql`select sequence from (${blocksOf(search)}) as blocks, lateral (
      select sequence from messages
      where ${WORDS_IN_BLOCK} @@ replace(${wanted} || threads, '#', block::text)::tsquery
        and sequence + 0 < ${before} and ${holdsAll(words)} and ${scope}
      order by sequence + 0 desc limit ${count}) as matching
    limit ${count}`;
}

function askIndex(db: Db, search: Search): Promise<QueryResult<{ sequence: number }>> {
  if (!isPostgres(db)) return inSqliteIndex(search).execute(db);
  return db.transaction().execute(async (trx) => {
    // The planner expects thousands of blocks, and would spend longer compiling the query than running it.
    await sql`set local jit = off`.execute(trx);
    return inPostgresIndex(search).execute(trx);
  });
}

/** The matches' sequences, latest first. A common word is among the recent messages, and the index finds the rest. */
export async function findSequences(db: Db, search: Search): Promise<number[]> {
  const { rows } = await inRecent(search).execute(db);
  const older = { ...search, before: search.before - RECENT_MESSAGES, count: search.count - rows.length };
  if (older.before > 0 && older.count > 0) rows.push(...(await askIndex(db, older)).rows);
  return rows.map(({ sequence }) => sequence);
}
