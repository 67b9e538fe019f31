import type { ServerResponse } from 'node:http';
import { HEARTBEAT_MS, type LiveEvent } from '@defray/core';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';

const MOST_FOR_A_USER = 50;
/** A client this far behind is not reading. It catches up when it connects again. */
const MOST_UNSENT_BYTES = 256 * 1024;

export interface Stream {
  userId: string;
  sessionId: string;
  response: ServerResponse;
}

function write({ response }: Stream, text: string) {
  if (response.writableLength > MOST_UNSENT_BYTES) response.destroy();
  else if (!response.writableEnded) response.write(text);
}

/** The event streams that this server holds open. */
@Injectable()
export class Streams implements OnModuleDestroy {
  private readonly byUser = new Map<string, Stream[]>();
  private readonly heartbeat = setInterval(
    () => this.all().forEach((stream) => write(stream, ':\n\n')),
    HEARTBEAT_MS,
  ).unref();
  private isStopping = false;

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  add(stream: Stream): void {
    const { userId, response } = stream;
    if (response.destroyed || this.isStopping) return void response.destroy();
    const streams = [stream, ...this.of([userId])];
    for (const oldest of streams.splice(MOST_FOR_A_USER)) oldest.response.destroy();
    this.byUser.set(userId, streams);
    response.once('close', () => {
      const left = this.of([userId]).filter((other) => other !== stream);
      if (left.length > 0) this.byUser.set(userId, left);
      else this.byUser.delete(userId);
    });
    this.send(stream, [{ type: 'ready' }]);
  }

  of(userIds: Iterable<string>): Stream[] {
    return [...userIds].flatMap((userId) => this.byUser.get(userId) ?? []);
  }

  send(stream: Stream, events: readonly LiveEvent[]): void {
    write(stream, events.map((event) => `data: ${JSON.stringify(event)}\n\n`).join(''));
  }

  closeAll(): void {
    for (const { response } of this.all()) response.destroy();
  }

  onModuleDestroy() {
    this.isStopping = true;
    clearInterval(this.heartbeat);
    this.closeAll();
  }

  private all() {
    return [...this.byUser.values()].flat();
  }
}
