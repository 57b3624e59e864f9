import type { Me, TokenClaims } from '@crew/core/accounts/schemas';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

interface SessionState {
  token?: string;
  claims?: TokenClaims;
  /** The organisation in `claims` was opened offline, and `token` is still that of another. */
  needsToken: boolean;
  /** The latest answer to GET /me, from the server or the device's copy. */
  me?: Me;
  /** False until the device's copy for this account and organisation has been read. */
  restored: boolean;
  /** The server ended the session, as opposed to the person signing out. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  expired: false,
  needsToken: false,
}));

export function scopeOf(claims: TokenClaims | undefined): string {
  return `${claims?.sub ?? ''}/${claims?.orgId ?? ''}/`;
}

function readClaims(token: string): TokenClaims | undefined {
  try {
    return jwtDecode<TokenClaims>(token);
  } catch {
    return undefined;
  }
}

function enter(claims: TokenClaims | undefined, changes: Partial<SessionState>): void {
  useSession.setState((state) => ({
    ...changes,
    claims,
    ...(scopeOf(claims) !== scopeOf(state.claims) && { me: undefined, restored: false }),
  }));
}

/** Signs in, renews, changes organisation or, without a token, signs out. The rest follows the store. */
export function setToken(token: string | undefined, { expired = false } = {}): void {
  const claims = token ? readClaims(token) : undefined;
  enter(claims, { token: claims && token, expired, needsToken: false });
}

/** Opens another of the account's organisations from the device's copy, until a token can be had for it. */
export function openWithoutToken(orgId: string): void {
  const { token } = useSession.getState();
  const issued = token ? readClaims(token) : undefined;
  if (issued) enter({ ...issued, orgId }, { needsToken: orgId !== issued.orgId });
}
