import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { UnreadReason } from '@defray/core';
import { Unreadable } from '../unreadable';

export type Tasks = Record<string, (...input: never[]) => Promise<unknown>>;

export interface Request {
  task: string;
  input: unknown[];
}

export type Answer<Result> = { result: Result } | { reason: UnreadReason; message: string };

export type Limits = Record<'seconds' | 'memoryMb' | 'idleSeconds', number>;

/**
 * Reads files one at a time, the newest first, since that is the one that somebody is looking at. It is a process and
 * not a thread so that its limit covers WebAssembly's and libvips's memory, and a crash takes nothing with it. The
 * process starts with the first file and ends when it has been idle.
 */
export class TaskProcess<Offered extends Tasks> {
  private child?: ChildProcess;
  private timer?: NodeJS.Timeout;
  private readonly waiting: (() => void)[] = [];
  private isBusy = false;
  private isClosed = false;

  constructor(
    private readonly program: URL,
    private readonly limits: Limits,
    /** For one that nobody closes: while it is idle, it keeps no program from ending. */
    private readonly isShared = false,
  ) {}

  close(): void {
    this.isClosed = true;
    this.end();
  }

  /** The input is loaded when its turn comes, so a long queue need hold none of it. */
  async run<Task extends keyof Offered & string>(
    task: Task,
    load: () => Parameters<Offered[Task]> | Promise<Parameters<Offered[Task]>>,
  ): Promise<Awaited<ReturnType<Offered[Task]>>> {
    if (this.isBusy) await new Promise<void>((start) => this.waiting.push(start));
    this.isBusy = true;
    try {
      this.checkOpen();
      const answer = await this.ask<Awaited<ReturnType<Offered[Task]>>>({ task, input: await load() });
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
      this.child = fork(this.program, [String(memoryMb), String(process.pid)], {
        serialization: 'advanced',
        execArgv: [],
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
    const { child } = this;
    child.ref();
    const listening = new AbortController();
    this.endAfter(seconds);
    // A failure to send means that the process has ended, which its exit tells.
    child.send(request, () => undefined);
    const message = `Reading failed, or took more than ${seconds} seconds or ${memoryMb} MB`;
    return Promise.race([
      once(child, 'message', listening).then(([answer]) => answer as Answer<Result>),
      once(child, 'exit', listening).then(([, signal]) => {
        // The operator's signal, sent to the server's whole group, says nothing about the file.
        if (signal === 'SIGINT' || signal === 'SIGTERM') throw new Error('The reader was stopped');
        return { reason: 'too_demanding' as const, message };
      }),
    ]).finally(() => {
      listening.abort();
      if (!this.isShared) return;
      child.unref();
      child.channel?.unref();
    });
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
