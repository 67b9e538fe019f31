import { api, type Api, type Page, type ReplyOf, type RequestOf, type RouteName } from '@defray/core';
import { client, type CallOptions } from '../api';

export type Request<Name extends RouteName> = RequestOf<Api[Name]>;
export type Reply<Name extends RouteName> = ReplyOf<Api[Name]>;

export type ReadName = { [Name in RouteName]: Api[Name]['method'] extends 'GET' ? Name : never }[RouteName];
export type ChangeName = Exclude<RouteName, ReadName>;
export type ListName = { [Name in ReadName]: Reply<Name> extends Page<unknown> ? Name : never }[ReadName];
export type Item<Name extends ListName> = Reply<Name> extends Page<infer Row> ? Row : never;

type FirstSegment<Path> = Path extends `/${infer Head}/${string}` ? Head : Path extends `/${infer All}` ? All : never;

/** What a route reads or changes: the first segment of its path. */
export type Entity = FirstSegment<Api[RouteName]['path']>;

export const entityOf = (name: RouteName) => api[name].path.split('/')[1] as Entity;

/** The start of the keys of all of a route's queries. What belongs to no company is kept under null. */
function routeKey(companyId: string | undefined, name: ReadName) {
  const { access } = api[name];
  return [access === 'public' || access === 'user' ? null : companyId, entityOf(name), name] as const;
}

export const queryKey = (
  companyId: string | undefined,
  name: ReadName,
  request: object = {},
  shape: 'one' | 'pages' | 'all' = 'one',
) => [...routeKey(companyId, name), shape, request] as const;

export function call<Name extends RouteName>(name: Name, request: object | undefined, options?: CallOptions) {
  return (client[name] as (request?: object, options?: CallOptions) => Promise<Reply<Name>>)(request, options);
}
