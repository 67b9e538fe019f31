import { Logger } from '@nestjs/common';

/** Runs `work` on a timer and on demand, never twice at once. */
export class BackgroundLoop {
  private running: Promise<void> = Promise.resolve();
  private queued = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly name: string,
    private readonly work: () => Promise<void>,
  ) {}

  start(everyMs: number): void {
    this.timer = setInterval(() => this.run(), everyMs).unref();
  }

  /** Resolves after a run that began no earlier than this call. */
  run(): Promise<void> {
    if (this.queued || !this.timer) return this.running;
    this.queued = true;
    this.running = this.running.then(() => {
      this.queued = false;
      return this.work().catch((error: Error) => Logger.error(error.message, error.stack, this.name));
    });
    return this.running;
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    return this.running;
  }
}
