import type { Api, ReplyOf, RequestOf, RouteName } from '@defray/core';
import type { Firm } from './firm';

interface Expectation<Reply> {
  /** False if the rules forbid it. */
  may?: boolean;
  /** True if nothing stands in the way of a member who may. */
  must?: boolean;
  /** Once it is accepted: tells the model, or holds the reply against it. */
  follow?(reply: Reply): unknown;
}

/** One request by one person, with what is known about its outcome. */
export interface Move extends Expectation<unknown> {
  userId: string;
  route: RouteName;
  request: object;
}

type Calls = {
  [Name in RouteName]: [
    request: Pick<RequestOf<Api[Name]>, keyof RequestOf<Api[Name]>>,
    expectation?: Expectation<ReplyOf<Api[Name]>>,
  ];
};

export function move<Name extends RouteName>(userId: string, route: Name, ...call: Calls[Name]): Move {
  const [request, expectation] = call as unknown as [object, Expectation<unknown>?];
  return { userId, route, request, ...expectation };
}

export type Moves = Record<string, [weight: number, plan: (firm: Firm) => Move]>;
