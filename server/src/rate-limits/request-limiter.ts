import { Inject, Injectable } from '@nestjs/common';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';

/** Counts requests in this process's memory, so that the limit costs no round trip. */
@Injectable()
export class RequestLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(@Inject(CONFIG) config: Config) {
    this.limiter = new RateLimiterMemory({ points: config.RATE_LIMIT_PER_MINUTE, duration: 60 });
  }

  /** Throws 429 when `clientKey`, a user id or an IP address, is over its limit. */
  async countRequest(clientKey: string): Promise<void> {
    await this.limiter.consume(clientKey).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new ApiError('rate_limited', 'Too many requests in one minute.', msBeforeNext);
    });
  }
}
