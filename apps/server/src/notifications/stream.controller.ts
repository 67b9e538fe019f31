import type { OutgoingHttpHeaders } from 'node:http';
import { Controller, Headers, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Tokens } from '../accounts/tokens';
import { Serves } from '../platform/http/call';
import { refuse } from '../platform/refused';
import { LiveService } from './live.service';
import { Streams } from './streams';

@Controller()
export class StreamController {
  constructor(
    private readonly tokens: Tokens,
    private readonly live: LiveService,
    private readonly streams: Streams,
  ) {}

  @Serves('streamEvents')
  async stream(@Res() reply: FastifyReply, @Headers('authorization') authorization?: string): Promise<void> {
    const { sub: userId, sid: sessionId } = this.tokens.readBearer(authorization) ?? refuse('unauthenticated');
    await this.live.listen();
    // nginx holds a reply back until it is whole, unless it is told not to.
    reply.headers({ 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' }).hijack();
    reply.raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
    if (reply.request.method === 'HEAD') reply.raw.end();
    else this.streams.add({ userId, sessionId, response: reply.raw });
  }
}
