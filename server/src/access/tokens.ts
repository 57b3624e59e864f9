import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import type { TokenClaims } from '@crew/core/accounts/schemas';
import { Refusal } from '@crew/core/refusal';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

/** A token opens only what it was made for: the API, or one file. */
type Audience = 'api' | `file:${string}`;

export const signedOut = (): Refusal => new Refusal(401, 'Sign in again to carry on');

function loadSigningKey(path: string): Buffer {
  if (!existsSync(path)) {
    // Linking a finished file into place means two processes starting together agree on one key.
    const draft = `${path}.${randomUUID()}`;
    writeFileSync(draft, randomBytes(32), { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(path);
}

export class Tokens {
  private readonly key: Buffer;
  // Checking a signature shares a thread pool with password hashing, so it is done once a token.
  private readonly verified = new LRUCache<string, TokenClaims>({ max: 10_000 });

  constructor(keyPath: string) {
    this.key = loadSigningKey(keyPath);
  }

  sign(claims: TokenClaims, audience: Audience = 'api'): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(audience)
      .sign(this.key);
  }

  /** Checks the signature alone. Expiry, the session and rights are checked on every use, in `actor.ts`. */
  async read(token: unknown, audience: Audience = 'api'): Promise<TokenClaims> {
    if (typeof token !== 'string') throw signedOut();
    const cacheKey = `${audience} ${token}`;
    const known = this.verified.get(cacheKey);
    if (known) return known;
    const { payload } = await jwtVerify<TokenClaims>(token, this.key, {
      algorithms: ['HS256'],
      audience,
      currentDate: new Date(0),
    }).catch(() => {
      throw signedOut();
    });
    this.verified.set(cacheKey, payload);
    return payload;
  }

  /** For storing a short secret, such as a sign-in code, that a copy of the database must not give away. */
  digest(secret: string): string {
    return createHmac('sha256', this.key).update(`digest:${secret}`).digest('hex');
  }
}
