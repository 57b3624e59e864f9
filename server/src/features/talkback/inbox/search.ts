import type { Page } from '@crew/core/paging';
import type { MessageInShow, SearchQuery } from '@crew/core/talkback/inbox';
import { searchWords } from '@crew/core/talkback/search-words';
import { sql } from 'kysely';
import type { Actor } from '../../../access/actor';
import { isSinceJoining } from '../../../access/group-threads';
import { requireThread, selectOpenThreads } from '../../../access/threads';
import { checkedAfter } from '../../../store/plans';
import type { Db } from '../../../store/store';
import { pageOfMessages, sequenceOfCursor } from './pages';
import { findSequences, type Search } from './word-index';

/** Further words of a search are ignored. */
const SEARCH_WORD_LIMIT = 12;
/** Up to this many threads are named to the index. */
export const NAMED_THREADS = 300;

/** Newest first. */
export async function searchMessages(db: Db, actor: Actor, query: SearchQuery): Promise<Page<MessageInShow>> {
  const { q, threadId, cursor, limit } = query;
  const lastSeen = sequenceOfCursor(cursor);
  if (threadId) await requireThread(db, actor, threadId);
  const words = searchWords(q).slice(0, SEARCH_WORD_LIMIT);
  if (words.length === 0) return { items: [], nextCursor: null };

  const where = await scopeOf(db, actor, threadId);
  if (where.threadIds?.length === 0) return { items: [], nextCursor: null };
  const before = lastSeen ?? (await latestSequence(db)) + 1;
  const found = await findSequences(db, { ...where, words, before, count: limit + 1 });
  return pageOfMessages(db, actor, found, limit);
}

async function scopeOf(
  db: Db,
  actor: Actor,
  threadId?: string,
): Promise<Pick<Search, 'scope' | 'threadIds'>> {
  const isIn = (threads: unknown): Search['scope'] =>
    checkedAfter(sql`messages."threadId" in ${threads} and ${isSinceJoining(actor.memberId)}`);
  if (threadId) return { scope: isIn(sql`(${threadId})`), threadIds: [threadId] };
  const visible = await selectOpenThreads(db, actor);
  const some = await visible.limit(NAMED_THREADS + 1).execute();
  return {
    scope: isIn(visible),
    threadIds: some.length > NAMED_THREADS ? undefined : some.map((thread) => thread.threadId),
  };
}

async function latestSequence(db: Db): Promise<number> {
  const latest = db
    .selectFrom('messages')
    .select((eb) => eb.fn.max<number | null>('sequence').as('sequence'));
  return (await latest.executeTakeFirstOrThrow()).sequence ?? 0;
}
