import type { RateLimit } from '../../rate-limiter';

const MINUTES = 60;
const WAIT = 'Too many tries. Wait a few minutes, then try again';

// A whole crew shares the venue's network address, so limits by network are wide and those by account narrow.
export const SIGN_UPS_BY_NETWORK: RateLimit = { count: 300, seconds: 60 * MINUTES, message: WAIT };
export const SIGN_INS_BY_NETWORK: RateLimit = { count: 1_000, seconds: 10 * MINUTES, message: WAIT };
export const CODES_BY_NETWORK: RateLimit = { count: 300, seconds: 60 * MINUTES, message: WAIT };

export const WRONG_PASSWORDS: RateLimit = {
  count: 10,
  seconds: 10 * MINUTES,
  message: 'Too many wrong passwords. Wait 10 minutes, or sign in with a code',
};
export const CODES_BY_ACCOUNT: RateLimit = { count: 5, seconds: 10 * MINUTES, message: WAIT };
export const DAILY_CODES_BY_ACCOUNT: RateLimit = {
  count: 20,
  seconds: 24 * 60 * MINUTES,
  message: 'Too many codes were asked for today. Use your password, or try again tomorrow',
};
