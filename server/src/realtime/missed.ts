import type { Changed, Cursors, Missed } from '@crew/core/changes';
import { z } from 'zod';
import type { Actor } from '../access/actor';
import { mayOpenThread } from '../access/threads';
import type { Context } from '../context';
import { logFault } from '../faults';
import type { Db } from '../store/store';
import { talkbackOf } from './change-log';
import type { Signal } from './signals';

const cursorsSchema: z.ZodType<Cursors> = z.object({ changes: z.string(), talkback: z.string() });

async function changesOfThreads(db: Db, actor: Actor, threadIds: string[]): Promise<Changed[]> {
  if (threadIds.length === 0) return [];
  const open = await db
    .selectFrom('threads')
    .select('showId')
    .distinct()
    .where('id', 'in', threadIds)
    .where(mayOpenThread(actor))
    .execute();
  const changes = open.map(({ showId }): Changed =>
    showId ? { subject: 'messages', showId } : { subject: 'threads' },
  );
  return open.length > 0 ? [...changes, { subject: 'inbox' }] : [];
}

/** Call in the turn in which the socket joins its rooms, so that each change is either listed here or sent to it. */
export async function missedBy(
  { changeLog, store }: Context,
  actor: Actor,
  rooms: string[],
  since: unknown,
): Promise<Missed> {
  const { cursor } = changeLog;
  const cursors = cursorsSchema.safeParse(since).data;
  const published = cursors && changeLog.since(cursors.changes, rooms);
  const talkback =
    cursors && changeLog.since(cursors.talkback, [actor.orgId, actor.memberId].map(talkbackOf));
  if (!published || !talkback) return { cursor };

  const logged = [...published, ...talkback];
  const changes = logged.filter((each) => 'subject' in each);
  // With other rights the member was in other rooms, and may now read what never changed.
  if (changes.some(({ subject }) => subject === 'me')) return { cursor };
  try {
    const threadIds = logged.flatMap((each) => ('threadId' in each ? each.threadId : []));
    return { cursor, changes: [...changes, ...(await changesOfThreads(store.db, actor, threadIds))] };
  } catch (error) {
    logFault(error);
    return { cursor };
  }
}

/** The rooms that these signals tell of a change. */
export function roomsTold(signals: Signal[]): string[] {
  return signals.flatMap((signal) => (signal.type === 'emit' && signal.event === 'changed' ? signal.to : []));
}
