import type { TokenClaims } from '@crew/core/accounts/schemas';
import { isManager } from '@crew/core/members/roles';
import { preparedForIds } from '../store/prepared';
import type { Tx } from '../store/store';
import { hasExpired, notAMember, type Actor } from './actor';
import { signedOut } from './tokens';

// The checks of `requireActor` and `isVisibleTo`, for writes that share a commit: one query however many callers.

const membersOfSessions = preparedForIds((db, ids) =>
  db
    .selectFrom('sessions')
    .leftJoin('members', (join) =>
      join.onRef('members.userId', '=', 'sessions.userId').on('members.status', '=', 'active'),
    )
    .select(['sessions.id as sid', 'members.id', 'members.orgId', 'members.role', 'members.displayName'])
    .where('sessions.id', 'in', ids),
);

/** Gives a function that answers with each caller's actor, or throws their refusal. */
export async function loadActors(
  tx: Tx,
  callers: { claims: TokenClaims }[],
): Promise<(claims: TokenClaims) => Actor> {
  const rows = await membersOfSessions(
    tx,
    callers.map(({ claims }) => claims.sid),
  );
  const now = new Date(tx.now);
  return (claims) => {
    const memberships = rows.filter(({ sid }) => sid === claims.sid);
    if (memberships.length === 0 || hasExpired(claims, now)) throw signedOut();
    const { id, orgId, role, displayName } = memberships.find((row) => row.orgId === claims.orgId) ?? {};
    if (!id || !orgId || !role) throw notAMember(claims.orgId);
    return { userId: claims.sub, orgId, memberId: id, role, displayName: displayName ?? '', claims };
  };
}

export function maySee(actor: Actor, show: { orgId: string; crewIds: string[] }): boolean {
  return show.orgId === actor.orgId && (isManager(actor.role) || show.crewIds.includes(actor.memberId));
}
