import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { MINUTE_MS } from '../clock';
import { refuse } from '../refused';

const WINDOW_SECONDS = 15 * 60;

export class AttemptLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(attemptsPerWindow: number) {
    this.limiter = new RateLimiterMemory({ points: attemptsPerWindow, duration: WINDOW_SECONDS });
  }

  async count(key: string): Promise<void> {
    await this.limiter
      .consume(key)
      .catch(({ msBeforeNext }: RateLimiterRes) =>
        refuse('rate_limited', { params: { minutes: Math.ceil(msBeforeNext / MINUTE_MS) } }),
      );
  }

  /** Counts only failures. The attempt is booked first, so that guesses made in parallel count too. */
  async countFailure<Result>(key: string, attempt: () => Promise<Result>): Promise<Result> {
    await this.count(key);
    const result = await attempt();
    await this.limiter.reward(key);
    return result;
  }
}
