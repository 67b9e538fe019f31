import { mapValues } from 'es-toolkit/object';
import { api, type Api } from '../api';
import type { ReplyOf, RequestOf, Route } from './route';

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface OutgoingRequest extends Omit<RequestParts, 'params'> {
  route: Route;
  /** The route's path with its parameters filled in. */
  path: string;
}

export type Client<Options> = {
  [Name in keyof Api]: (
    ...call: Record<never, never> extends RequestOf<Api[Name]>
      ? [request?: RequestOf<Api[Name]>, options?: Options]
      : [request: RequestOf<Api[Name]>, options?: Options]
  ) => Promise<ReplyOf<Api[Name]>>;
};

/** One typed method for each route, over whichever HTTP library `send` uses. */
export function createClient<Options>(send: (request: OutgoingRequest, options?: Options) => Promise<unknown>) {
  const methodFor =
    (route: Route) =>
    ({ params = {}, query, body }: RequestParts = {}, options?: Options) => {
      const path = route.path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(params[key])));
      return send({ route, path, query, body }, options);
    };
  return mapValues(api, methodFor) as Client<Options>;
}
