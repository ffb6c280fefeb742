import type { Rate } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

export interface Budget extends Rate {
  name: string;
}

export class Limiter {
  private readonly counters = new Map<string, RateLimiterAbstract>();

  constructor(private readonly factor: number) {}

  /** Throws RATE_LIMITED, with the wait, once `key` has used up the budget. */
  async spend(budget: Budget, key: string, cost = 1): Promise<void> {
    try {
      await this.counterFor(budget).consume(key, cost);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new CodedError('RATE_LIMITED', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000) });
    }
  }

  async reset(budget: Budget, key: string): Promise<void> {
    await this.counterFor(budget).delete(key);
  }

  private counterFor({ name, points, seconds }: Budget): RateLimiterAbstract {
    const counter =
      this.counters.get(name) ??
      new RateLimiterMemory({ keyPrefix: name, points: Math.ceil(points * this.factor), duration: seconds });
    this.counters.set(name, counter);
    return counter;
  }
}
