import type { Context } from '../../context';
import type { RateLimit } from '../../rate-limiter';

const MINUTES = 60;
const WAIT = 'Too many tries. Wait a few minutes, then try again';

// A whole crew shares the venue's network address, so limits by network are wide and those by account narrow.
export const SIGN_UPS_BY_NETWORK: RateLimit = { count: 300, seconds: 60 * MINUTES, message: WAIT };
export const SIGN_INS_BY_NETWORK: RateLimit = { count: 1_000, seconds: 10 * MINUTES, message: WAIT };
export const CODES_BY_NETWORK: RateLimit = { count: 300, seconds: 60 * MINUTES, message: WAIT };

/**
 * Limits on one account. No network can use up `together` by itself, even in two of its own periods back to
 * back, so a stranger's tries leave the holder some.
 */
export interface AccountLimits {
  eachNetwork: RateLimit[];
  /** Counted once for the networks where the account has been used, and once for all the others. */
  together: RateLimit;
}

const anHour = {
  seconds: 60 * MINUTES,
  message: 'Too many wrong passwords. Wait an hour, or sign in with a code',
};
export const WRONG_PASSWORDS: AccountLimits = {
  eachNetwork: [{ count: 10, ...anHour }],
  together: { count: 30, ...anHour },
};

const aDay = {
  seconds: 24 * 60 * MINUTES,
  message: 'Too many codes were asked for today. Use your password, or try again tomorrow',
};
export const CODES_BY_ACCOUNT: AccountLimits = {
  eachNetwork: [
    { count: 5, seconds: 10 * MINUTES, message: WAIT },
    { count: 8, ...aDay },
  ],
  together: { count: 20, ...aDay },
};

/** Counts one try at an account, or refuses with 429. Answers with a function that gives the try back. */
export async function takeTry(
  { limiter, store }: Context,
  limits: AccountLimits,
  email: string,
  network: string,
): Promise<() => Promise<void>> {
  const familiar = await store.db
    .selectFrom('familiarNetworks')
    .innerJoin('users', 'users.id', 'familiarNetworks.userId')
    .select('userId')
    .where((eb) => eb.and({ email, network }))
    .executeTakeFirst();
  // In this order, so that a try refused to its own network costs the others nothing.
  const counts: [RateLimit, string][] = [
    ...limits.eachNetwork.map((limit): [RateLimit, string] => [limit, `${network} ${email}`]),
    [limits.together, `${familiar ? 'familiar' : 'other'} ${email}`],
  ];
  for (const [limit, key] of counts) await limiter.take(limit, key);
  return async () => {
    for (const [limit, key] of counts) await limiter.refund(limit, key);
  };
}
