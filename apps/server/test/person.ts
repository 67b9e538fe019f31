import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createClient, fields, type Client, type OutgoingRequest, type Problem, type Session } from '@defray/core';

export interface CallOptions {
  headers?: Record<string, string>;
}

/** What a refused call rejects with. */
export class ProblemError extends Error {
  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    Object.assign(this, problem);
  }
}

export interface Credentials {
  url: string;
  session?: Session;
  companyId?: string;
}

export async function send(
  { url, session, companyId }: Credentials,
  { route, path, query = {}, body }: OutgoingRequest,
  { headers }: CallOptions = {},
): Promise<unknown> {
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([key, value]) =>
      value === undefined ? [] : [[key, String(value)] as [string, string]],
    ),
  );
  const isFile = route.body === fields.bytes;
  const response = await fetch(`${url}${path}?${search}`, {
    method: route.method,
    body: isFile ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'Content-Type': isFile ? 'application/octet-stream' : 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
      ...(companyId && { 'X-Company-Id': companyId }),
      ...headers,
    },
  });
  if (!response.ok) throw new ProblemError((await response.json()) as Problem);
  if (!route.reply) return undefined;
  if (route.reply === fields.bytes) return Buffer.from(await response.arrayBuffer());

  // Parsing drops what the contract does not name, so any difference is a field that leaked.
  const reply: unknown = await response.json();
  if (!isDeepStrictEqual(route.reply.parse(reply), reply))
    throw new Error(`${path} answered with more than its contract: ${JSON.stringify(reply)}`);
  return reply;
}

export const anonymous = (url: string) =>
  createClient<CallOptions>((request, options) => send({ url }, request, options));

/** A signed-in user, with a method for each route. Every reply is held to its contract. */
export type Person = Client<CallOptions> &
  Credentials & { id: string; name: string; email: string; password: string; session: Session };

type Login = Pick<Person, 'email' | 'password'>;

function personOf(url: string, session: Session, login: Login): Person {
  const client = createClient<CallOptions>((request, options) => send(person, request, options));
  const person: Person = { ...client, ...login, url, session, id: session.user.id, name: session.user.displayName };
  return person;
}

/** The login is random unless one is given. */
export async function signUp(
  url: string,
  name: string,
  { email = `${randomUUID()}@example.com`, password = randomUUID() as string } = {},
): Promise<Person> {
  const session = await anonymous(url).signUp({ body: { email, password, displayName: name } });
  return personOf(url, session, { email, password });
}

export async function signIn(url: string, { email, password }: Login): Promise<Person> {
  return personOf(url, await anonymous(url).signIn({ body: { email, password } }), { email, password });
}
