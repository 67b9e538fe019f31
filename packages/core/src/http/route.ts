import type { z } from 'zod';
import type { Role } from '../members/roles';

/** `user` needs a token, `member` also a company, and a list of roles needs any one of them. */
export type Access = 'public' | 'user' | 'member' | readonly Role[];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route without one answers 204. */
  reply?: z.ZodType;
  /** In place of a reply: the answer stays open, and carries these as server-sent events. */
  events?: z.ZodType;
  /** Answers 201 instead of 200. */
  creates?: true;
}

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes) => routes;

export const successStatusOf = (route: Route) => (route.creates ? 201 : route.reply || route.events ? 200 : 204);

type Part = 'params' | 'query' | 'body';

type SentPart<R, Key extends Part> =
  R extends Record<Key, infer Schema extends z.ZodType>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Key, z.input<Schema>>>
      : Record<Key, z.input<Schema>>
    : Partial<Record<Key, undefined>>;

/** What a client passes to call a route. */
export type RequestOf<R> = SentPart<R, 'params'> & SentPart<R, 'query'> & SentPart<R, 'body'>;

/** A part of a request as the server holds it, after validation. */
export type Parsed<R, Key extends Part> =
  R extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type ReplyOf<R> = R extends { reply: infer Schema extends z.ZodType } ? z.output<Schema> : undefined;
