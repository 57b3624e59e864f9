import type { Me, TokenClaims } from '@crew/core/accounts/schemas';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

interface SessionState {
  token?: string;
  claims?: TokenClaims;
  /** The latest answer to GET /me, from the server or the device's copy. */
  me?: Me;
  /** False until the device's copy for this account and organisation has been read. */
  restored: boolean;
  /** The server ended the session, as opposed to the person signing out. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ restored: false, expired: false }));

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

/** Signs in, renews, changes organisation or, without a token, signs out. The rest follows the store. */
export function setToken(token: string | undefined, { expired = false } = {}): void {
  const claims = token ? readClaims(token) : undefined;
  useSession.setState((state) => ({
    token: claims && token,
    claims,
    expired,
    ...(scopeOf(claims) !== scopeOf(state.claims) && { me: undefined, restored: false }),
  }));
}
