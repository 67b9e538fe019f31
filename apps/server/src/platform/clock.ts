/** The only source of time, so that tests can move it. */
export class Clock {
  now(): Date {
    return new Date();
  }

  after(ms: number): Date {
    return new Date(this.now().getTime() + ms);
  }
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
