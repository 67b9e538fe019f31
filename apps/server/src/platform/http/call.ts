import {
  fields,
  successStatusOf,
  type Api,
  type Parsed,
  type ReplyOf,
  type Route,
  type RouteName,
  api,
} from '@defray/core';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Injectable,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
  type PipeTransform,
} from '@nestjs/common';
import { attempt } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { refuse } from '../refused';
import type { Caller, SignedIn } from './caller';
import { Changes, type Change } from './changes';

const ROUTE = Symbol('Route');

type CallerFor<Access> = Access extends 'public' ? undefined : Access extends 'user' ? SignedIn : Caller;

/** A validated request to one route of the table. */
export interface Call<Name extends RouteName> {
  caller: CallerFor<Api[Name]['access']>;
  params: Parsed<Api[Name], 'params'>;
  query: Parsed<Api[Name], 'query'>;
  body: unknown extends Parsed<Api[Name], 'body'> ? Buffer : Parsed<Api[Name], 'body'>;
  change: Change;
}

export type Reply<Name extends RouteName> = Promise<ReplyOf<Api[Name]>>;

export interface GuardedRequest extends FastifyRequest {
  caller?: SignedIn | Caller;
}

/** Makes a controller method the handler of a route of the table. */
export function Serves(name: RouteName) {
  const route: Route = api[name];
  return applyDecorators(
    RequestMapping({ path: route.path, method: RequestMethod[route.method] }),
    HttpCode(successStatusOf(route)),
    SetMetadata(ROUTE, route),
  );
}

/** A handler that is not in the table has no access rule, so nobody may call it. */
export const routeOf = (context: ExecutionContext): Route =>
  Reflect.getMetadata(ROUTE, context.getHandler()) ?? refuse('not_allowed');

export function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  return refuse('malformed', { field, params: { reason: [field, issue?.message].filter(Boolean).join(': ') } });
}

function parseBody(schema: z.ZodType, bytes: Buffer = Buffer.alloc(0)) {
  if (schema === fields.bytes) return bytes;
  const [error, json] = attempt<unknown, Error>(() => JSON.parse(bytes.toString() || '{}'));
  return error ? refuse('malformed', { params: { reason: 'the body is not JSON' } }) : parse(schema, json);
}

@Injectable()
class CallPipe implements PipeTransform {
  constructor(private readonly changes: Changes) {}

  transform(context: ExecutionContext) {
    const route = routeOf(context);
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    return {
      caller: request.caller,
      params: route.params && (route.params.safeParse(request.params).data ?? refuse('not_found')),
      query: route.query && parse(route.query, request.query),
      body: route.body && parseBody(route.body, request.body as Buffer | undefined),
      change: this.changes.forRequest(request, request.caller),
    };
  }
}

const Context = createParamDecorator((_: unknown, context: ExecutionContext) => context);

/** Gives a handler its `Call`. */
export const Input = () => Context(CallPipe);
