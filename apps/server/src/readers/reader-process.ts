import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { READING_LIMITS, type FileReading, type UnreadReason } from '@defray/core';
import { Unreadable } from '../platform/xml';
import type { TASKS } from './read-file';

export interface Request {
  task: keyof typeof TASKS;
  bytes: Buffer;
  page: number;
}

type Answer<Result> = { result: Result } | { reason: UnreadReason; message: string };

/** Bytes are fetched when their turn comes, so a long queue holds none of them. */
type Load = () => Promise<Buffer>;

const LIMITS = { seconds: READING_LIMITS.seconds, memoryMb: READING_LIMITS.memoryMb, idleSeconds: 300 };

/**
 * Reads files one at a time, the newest first, since that is the one that somebody is looking at. It is a process and
 * not a thread so that its limit covers WebAssembly's and libvips's memory, and a crash takes nothing with it. The
 * process starts with the first file and ends when it has been idle.
 */
export class ReaderProcess {
  private child?: ChildProcess;
  private timer?: NodeJS.Timeout;
  private readonly waiting: (() => void)[] = [];
  private isBusy = false;
  private isClosed = false;
  private readonly limits: typeof LIMITS;

  constructor(limits?: Partial<typeof LIMITS>) {
    this.limits = { ...LIMITS, ...limits };
  }

  read(load: Load): Promise<FileReading> {
    return this.inTurn('read', load, 1);
  }

  /** Whether a photo shows an invoice's QR code. This takes a small part of the time that reading it does. */
  hasInvoiceCode(load: Load): Promise<boolean> {
    return this.inTurn('hasInvoiceCode', load, 1);
  }

  /** A page as a JPEG, counted from 1. */
  draw(load: Load, page: number): Promise<Buffer> {
    return this.inTurn('draw', load, page);
  }

  close(): void {
    this.isClosed = true;
    this.end();
  }

  private async inTurn<Result>(task: Request['task'], load: Load, page: number): Promise<Result> {
    if (this.isBusy) await new Promise<void>((start) => this.waiting.push(start));
    this.isBusy = true;
    try {
      this.checkOpen();
      const answer = await this.ask<Result>({ task, bytes: await load(), page });
      if ('result' in answer) return answer.result;
      this.checkOpen();
      throw new Unreadable(answer.message, { reason: answer.reason });
    } finally {
      this.endAfter(this.limits.idleSeconds);
      const next = this.waiting.pop();
      this.isBusy = next !== undefined;
      next?.();
    }
  }

  private async ask<Result>(request: Request): Promise<Answer<Result>> {
    this.checkOpen();
    const { seconds, memoryMb } = this.limits;
    if (!this.child?.connected)
      this.child = fork(new URL('./reading-worker.mjs', import.meta.url), [String(memoryMb)], {
        serialization: 'advanced',
        execArgv: [],
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
    const listening = new AbortController();
    this.endAfter(seconds);
    // A failure to send means that the process has ended, which its exit tells.
    this.child.send(request, () => undefined);
    const message = `Reading failed, or took more than ${seconds} seconds or ${memoryMb} MB`;
    return Promise.race([
      once(this.child, 'message', listening).then(([answer]) => answer as Answer<Result>),
      once(this.child, 'exit', listening).then(([, signal]) => {
        // The operator's signal, sent to the server's whole group, says nothing about the file.
        if (signal === 'SIGINT' || signal === 'SIGTERM') throw new Error('The reader was stopped');
        return { reason: 'too_demanding' as const, message };
      }),
    ]).finally(() => listening.abort());
  }

  private checkOpen() {
    if (this.isClosed) throw new Error('The reader was stopped');
  }

  private endAfter(seconds: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.end(), seconds * 1000).unref();
  }

  private end() {
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }
}
