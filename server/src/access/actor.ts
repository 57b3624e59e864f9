import type { TokenClaims } from '@crew/core/accounts/schemas';
import { isManager, type Role } from '@crew/core/members/roles';
import { forbidden, Refusal } from '@crew/core/refusal';
import type { Db } from '../store/store';
import { hasPassEnded, passDayEnd } from './passes';
import { signedOut } from './tokens';

/** An active member, with the rights the database gives them at this moment. */
export interface Viewer {
  userId: string;
  orgId: string;
  memberId: string;
  role: Role;
  displayName: string;
}

/** A member who called with a token, and so may write. A calendar feed or a mail has only a viewer. */
export interface Actor extends Viewer {
  claims: TokenClaims;
  /** For a pass holder, when their day is over. */
  passDayEnd: string | null;
}

export function hasExpired(claims: TokenClaims, now: Date): boolean {
  return claims.exp * 1000 <= now.getTime();
}

export function notAMember(orgId: string | undefined): Refusal {
  const message = orgId
    ? 'You are no longer a member of this organisation'
    : 'Create an organisation or accept an invite first';
  return new Refusal(403, message, { reason: 'not-a-member' });
}

/** Refuses an expired token or ended session. Null is someone signed in with no place in the token's organisation. */
export async function findActor(db: Db, claims: TokenClaims, now: Date): Promise<Actor | null> {
  if (hasExpired(claims, now)) throw signedOut();
  const orgId = claims.orgId ?? '';
  const row = await db
    .selectFrom('sessions')
    .leftJoin('members', (join) =>
      join
        .onRef('members.userId', '=', 'sessions.userId')
        .on('members.orgId', '=', orgId)
        .on('members.status', '=', 'active'),
    )
    .select(['members.id', 'members.role', 'members.displayName', passDayEnd])
    .where('sessions.id', '=', claims.sid)
    .executeTakeFirst();
  if (!row) throw signedOut();
  if (row.id === null || row.role === null || row.displayName === null || hasPassEnded(row, now)) return null;
  return {
    userId: claims.sub,
    orgId,
    memberId: row.id,
    role: row.role,
    displayName: row.displayName,
    claims,
    passDayEnd: row.passDayEnd,
  };
}

export async function requireActor(db: Db, claims: TokenClaims, now: Date): Promise<Actor> {
  const actor = await findActor(db, claims, now);
  if (!actor) throw notAMember(claims.orgId);
  return actor;
}

export function requireManager(actor: Actor): void {
  if (!isManager(actor.role)) throw forbidden('Only a production manager can do that');
}
