import type { Rate } from '@kosher/types/contract';
import { CodedError } from '@kosher/types/errors';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

export interface Budget extends Rate {
  name: string;
}

// Short windows only stop floods, so each process counts its own, and a message costs no trip to Redis.
const LONGEST_LOCAL_WINDOW = 60;

export class Limiter {
  private readonly counters = new Map<string, RateLimiterAbstract>();

  constructor(
    private readonly factor: number,
    private readonly redis?: Redis,
  ) {}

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

  private counterFor(budget: Budget): RateLimiterAbstract {
    const counter = this.counters.get(budget.name) ?? this.newCounter(budget);
    this.counters.set(budget.name, counter);
    return counter;
  }

  private newCounter({ name, points, seconds }: Budget): RateLimiterAbstract {
    const options = { keyPrefix: name, points: Math.ceil(points * this.factor), duration: seconds };
    const local = new RateLimiterMemory(options);
    if (!this.redis || seconds <= LONGEST_LOCAL_WINDOW) return local;
    return new RateLimiterRedis({ ...options, storeClient: this.redis, insuranceLimiter: local });
  }
}
