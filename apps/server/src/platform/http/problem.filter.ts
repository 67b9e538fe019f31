import { STATUS_CODES } from 'node:http';
import { describeRefusal, REFUSALS, type Problem, type Refusal } from '@defray/core';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { databaseOutageOf } from '../database/outages';
import { Outage } from '../outage';
import { Refused } from '../refused';
import { MEGABYTE } from '../sizes';
import type { GuardedRequest } from './call';

function refusalFor(error: Error & { statusCode?: number }, request: FastifyRequest): Refusal {
  if (error instanceof Refused) return error.refusal;
  const outage = error instanceof Outage ? error : databaseOutageOf(error);
  if (outage) {
    request.log.error({ code: outage.code }, outage.message);
    return { code: outage.code };
  }
  const status = error instanceof HttpException ? error.getStatus() : (error.statusCode ?? 500);
  if (status === 404) return { code: 'not_found' };
  if (status === 413) return { code: 'too_large', params: { limitMb: request.routeOptions.bodyLimit / MEGABYTE } };
  if (status < 500) return { code: 'malformed', params: { reason: error.message } };
  // Only the stack is logged: a failed query also carries its parameters.
  request.log.error({ stack: error.stack }, `${request.method} ${request.routeOptions.url}`);
  return { code: 'internal' };
}

/** What an operator looks for after a break-in, or feeds to a program that blocks addresses. */
const LOGGED_AS: Partial<Record<Refusal['code'], 'warn' | 'info'>> = {
  wrong_credentials: 'warn',
  password_wrong: 'warn',
  code_wrong: 'warn',
  rate_limited: 'warn',
  not_allowed: 'info',
};

/** Also for an address that the router cannot read, which never reaches Nest. */
export function sendProblem(error: Error, request: GuardedRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  const level = LOGGED_AS[refusal.code];
  if (level)
    request.log[level](
      { code: refusal.code, address: request.ip, userId: request.caller?.userId },
      `${request.method} ${request.routeOptions.url}`,
    );
  const [status] = REFUSALS[refusal.code];
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? '',
    status,
    detail: describeRefusal(refusal),
    ...refusal,
  };
  reply.status(status).type('application/problem+json').send(problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: Error, host: ArgumentsHost) {
    const http = host.switchToHttp();
    sendProblem(error, http.getRequest(), http.getResponse());
  }
}
