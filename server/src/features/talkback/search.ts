import type { Page } from '@crew/core/paging';
import type { MessageInShow, SearchQuery } from '@crew/core/talkback/inbox';
import { searchWords } from '@crew/core/talkback/search-words';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../access/actor';
import { isListed } from '../../access/show-lists';
import { isPostgres } from '../../store/dialect';
import type { Db } from '../../store/store';
import { pageOfMessages, sequenceOfCursor } from './inbox';
import { requireThread } from './reads';

/** Further words of a search are ignored. */
export const SEARCH_WORD_LIMIT = 12;
/** This many of the latest messages are read directly. SQLite's index trails by fewer than this. */
const RECENT_MESSAGES = 2_000;

/** Up to this many threads are named to the index, which then passes over all the others. */
const NAMED_THREADS = 300;

interface Scope {
  /** A condition on `messages`. */
  condition: RawBuilder<unknown>;
  threadIds?: string[];
}

interface Search {
  words: string[];
  scope: Scope;
  /** Only messages that arrived before this one. */
  before: number;
  count: number;
}

/** Newest first. A common word is found among the recent messages, and the index finds the rest. */
export async function searchMessages(db: Db, actor: Actor, query: SearchQuery): Promise<Page<MessageInShow>> {
  const { q, threadId, cursor, limit } = query;
  const lastSeen = sequenceOfCursor(cursor);
  if (threadId) await requireThread(db, actor, threadId);
  const words = searchWords(q).slice(0, SEARCH_WORD_LIMIT);
  if (words.length === 0) return { items: [], nextCursor: null };

  const scope = await scopeOf(db, actor, threadId);
  if (scope.threadIds?.length === 0) return { items: [], nextCursor: null };
  const before = lastSeen ?? (await latestSequence(db)) + 1;
  const found = await searchRecent(db, { words, scope, before, count: limit + 1 });
  if (found.length <= limit && before > RECENT_MESSAGES) {
    const older = { words, scope, before: before - RECENT_MESSAGES, count: limit + 1 - found.length };
    found.push(...(await sequencesOf(db, isPostgres(db) ? postgresIndex(older) : sqliteIndex(older))));
  }
  return pageOfMessages(db, actor, found, limit);
}

async function scopeOf(db: Db, actor: Actor, threadId?: string): Promise<Scope> {
  // The expression keeps either planner from reading whole threads through their index.
  const isIn = (threads: unknown): RawBuilder<unknown> => sql`messages."threadId" || '' in ${threads}`;
  if (threadId) return { condition: isIn(sql`(${threadId})`), threadIds: [threadId] };
  const visible = db
    .selectFrom('shows')
    .select('shows.threadId')
    .where(await isListed(db, actor, 'visible'));
  const some = await visible.limit(NAMED_THREADS + 1).execute();
  return {
    condition: isIn(visible),
    threadIds: some.length > NAMED_THREADS ? undefined : some.map((show) => show.threadId),
  };
}

async function latestSequence(db: Db): Promise<number> {
  const latest = db
    .selectFrom('messages')
    .select((eb) => eb.fn.max<number | null>('sequence').as('sequence'));
  return (await latest.executeTakeFirstOrThrow()).sequence ?? 0;
}

type Sequences = RawBuilder<{ sequence: number }>;

async function sequencesOf(db: Db, query: Sequences): Promise<number[]> {
  return (await query.execute(db)).rows.map(({ sequence }) => sequence);
}

// A word holds letters, digits and symbols beyond ASCII only, so none can act as syntax below.

function searchRecent(db: Db, { words, scope, before, count }: Search): Promise<number[]> {
  const matches = words.map((word) => sql`words like ${`% ${word}%`}`);
  return sequencesOf(
    db,
    sql`select sequence from messages
      where sequence < ${before} and sequence >= ${before - RECENT_MESSAGES}
        and ${sql.join(matches, sql` and `)} and ${scope.condition}
      order by sequence desc limit ${count}`,
  );
}

function sqliteIndex({ words, scope, before, count }: Search): Sequences {
  const threads = scope.threadIds ? [`(${scope.threadIds.map((id) => `"§${id}"`).join(' OR ')})`] : [];
  const wanted = [...threads, ...words.map((word) => `"${word}"*`)].join(' AND ');
  return sql`select sequence from "messageWords" cross join messages on sequence = "messageWords".rowid
    where "messageWords" match ${wanted}
      and "messageWords".rowid < cast(${before} as integer) and ${scope.condition}
    order by "messageWords".rowid desc limit ${count}`;
}

function postgresIndex({ words, scope, before, count }: Search): Sequences {
  const threads = scope.threadIds ? [`(${scope.threadIds.map((id) => `'§${id}'`).join(' | ')})`] : [];
  const wanted = [...threads, ...words.map((word) => `'${word}':*`)].join(' & ');
  return sql`with matching as materialized (
      select sequence, "threadId" from messages
      where array_to_tsvector(string_to_array('§' || "threadId" || words, ' ')) @@ ${wanted}::tsquery)
    select sequence from matching as messages where sequence < ${before} and ${scope.condition}
    order by sequence desc limit ${count}`;
}
