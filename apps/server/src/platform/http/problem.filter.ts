import { STATUS_CODES } from 'node:http';
import { describeRefusal, REFUSALS, type Problem, type Refusal } from '@defray/core';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refused } from '../refused';
import { MEGABYTE } from './bodies';

function refusalFor(error: Error & { statusCode?: number }, request: FastifyRequest): Refusal {
  if (error instanceof Refused) return error.refusal;
  const status = error instanceof HttpException ? error.getStatus() : (error.statusCode ?? 500);
  if (status === 404) return { code: 'not_found' };
  if (status === 413) return { code: 'too_large', params: { limitMb: request.routeOptions.bodyLimit / MEGABYTE } };
  if (status < 500) return { code: 'malformed', params: { reason: error.message } };
  // Only the stack is logged: a failed query also carries its parameters.
  request.log.error({ stack: error.stack }, `${request.method} ${request.routeOptions.url}`);
  return { code: 'internal' };
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: Error, host: ArgumentsHost) {
    const http = host.switchToHttp();
    const refusal = refusalFor(error, http.getRequest());
    const [status] = REFUSALS[refusal.code];
    const problem: Problem = {
      type: 'about:blank',
      title: STATUS_CODES[status] ?? '',
      status,
      detail: describeRefusal(refusal),
      ...refusal,
    };
    http.getResponse<FastifyReply>().status(status).type('application/problem+json').send(problem);
  }
}
