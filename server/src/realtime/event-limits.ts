import { Refusal } from '@crew/core/refusal';
import type { RateLimit, RateLimiter } from '../rate-limiter';

const TOO_FAST = 'You are sending too fast. Wait a few seconds';

/** What one member may send of one event, over all their sockets. The app's queue retries a 429. */
export interface EventLimit {
  rate: RateLimit;
  /** How many may be waiting for their answer. */
  backlog: number;
}

export function eventLimit(inFiveSeconds: number, backlog: number): EventLimit {
  return { rate: { count: inFiveSeconds, seconds: 5, message: TOO_FAST }, backlog };
}

export const USUAL_EVENT_LIMIT = eventLimit(200, 200);

export class EventLimiter {
  private readonly waiting = new Map<string, number>();

  constructor(private readonly rates: RateLimiter) {}

  /** Counts one event under `key`, or refuses with 429. Call `release` once it is answered, also if refused. */
  take({ rate, backlog }: EventLimit, key: string): Promise<void> {
    const waiting = (this.waiting.get(key) ?? 0) + 1;
    this.waiting.set(key, waiting);
    return waiting > backlog ? Promise.reject(new Refusal(429, TOO_FAST)) : this.rates.take(rate, key);
  }

  release(key: string): void {
    const waiting = (this.waiting.get(key) ?? 0) - 1;
    if (waiting > 0) this.waiting.set(key, waiting);
    else this.waiting.delete(key);
  }
}
