import { Refusal } from '@crew/core/refusal';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export interface RateLimit {
  count: number;
  seconds: number;
  message: string;
}

/** Counts in this process's memory. A limit is told apart by identity, so declare each as a constant. */
export class RateLimiter {
  private readonly counters = new Map<RateLimit, RateLimiterMemory>();

  constructor(private readonly enabled: boolean) {}

  /** Counts one use by `key`, or refuses with 429. */
  async take(limit: RateLimit, key: string): Promise<void> {
    if (!this.enabled) return;
    await this.counterFor(limit)
      .consume(key)
      .catch(() => {
        throw new Refusal(429, limit.message);
      });
  }

  /** Gives a use back, for limits that count only failures. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    if (this.enabled) await this.counterFor(limit).reward(key);
  }

  private counterFor(limit: RateLimit): RateLimiterMemory {
    const counter =
      this.counters.get(limit) ?? new RateLimiterMemory({ points: limit.count, duration: limit.seconds });
    this.counters.set(limit, counter);
    return counter;
  }
}
