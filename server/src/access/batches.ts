import type { TokenClaims } from '@crew/core/accounts/schemas';
import { groupedBy } from '@crew/core/grouped-by';
import { notFound } from '@crew/core/refusal';
import { sql } from 'kysely';
import { recall } from '../store/memory';
import { preparedForIds } from '../store/prepared';
import type { Tx } from '../store/store';
import type { Flag } from '../store/tables/flag';
import { hasExpired, notAMember, type Actor } from './actor';
import { hasPassEnded, passDayEnd } from './passes';
import { mayOpenThread } from './threads';
import { signedOut } from './tokens';
import { isAManager } from './tour-threads';

// The checks of `requireActor` and `requireThread`, for writes that share a commit: one query however many callers.

interface ThreadCall {
  claims: TokenClaims;
  threadId: string;
}

const keyOf = (sessionId: string, threadId: string): string => `${sessionId} ${threadId}`;

const member = { orgId: sql.ref<string>('members.orgId'), memberId: sql.ref<string>('members.id') };
const mayOpen = sql<Flag>`cast(case when ${isAManager}
  then ${mayOpenThread({ ...member, role: 'pm' })}
  else ${mayOpenThread({ ...member, role: 'crew' })} end as integer)`;

/** Takes a session's id and then a thread's, for each call. */
const checkCalls = preparedForIds((db, ids) => {
  const pairs = ids.flatMap((sid, index) => (index % 2 === 0 ? sql`(${sid}, ${ids[index + 1]})` : []));
  return db
    .selectFrom(sql<Record<'column1' | 'column2', string>>`(values ${sql.join(pairs)})`.as('calls'))
    .innerJoin('sessions', 'sessions.id', 'calls.column1')
    .leftJoin('members', (join) =>
      join.onRef('members.userId', '=', 'sessions.userId').on('members.status', '=', 'active'),
    )
    .leftJoin('threads', 'threads.id', 'calls.column2')
    .select(['sessions.id as sid', 'calls.column2 as threadId', mayOpen.as('mayOpen')])
    .select(['members.id', 'members.orgId', 'members.role', 'members.displayName', passDayEnd]);
});

/**
 * Gives a function that answers with each call's actor, or throws their refusal. The 404 for a thread that they
 * cannot open names `thing`. Lock the threads first, so that the answers hold until the commit.
 */
export async function loadActors(
  tx: Tx,
  calls: ThreadCall[],
  thing: 'thread' | 'message',
): Promise<(call: ThreadCall) => Actor> {
  const pairs = new Map(
    calls.map(({ claims, threadId }) => [keyOf(claims.sid, threadId), [claims.sid, threadId]]),
  );
  const checked = await recall(tx, [...pairs.keys()], async (missing) => {
    const rows = await checkCalls(
      tx,
      missing.flatMap((key) => pairs.get(key) ?? []),
    );
    return groupedBy(rows, ({ sid, threadId }) => keyOf(sid, threadId));
  });
  const now = new Date(tx.now);
  return ({ claims, threadId }) => {
    const memberships = checked.get(keyOf(claims.sid, threadId));
    if (!memberships || hasExpired(claims, now)) throw signedOut();
    const found = memberships.find((row) => row.orgId === claims.orgId);
    const { id, orgId, role, displayName } = found ?? {};
    if (!found || !id || !orgId || !role || hasPassEnded(found, now)) throw notAMember(claims.orgId);
    if (!found.mayOpen) throw notFound(thing);
    const viewer = { userId: claims.sub, orgId, memberId: id, role, displayName: displayName ?? '' };
    return { ...viewer, claims, passDayEnd: found.passDayEnd };
  };
}
