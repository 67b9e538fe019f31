import { createClient, type Problem } from '@defray/core';
import { anonymous, ProblemError, send, signIn, type Person } from '@defray/server/testing';
import { invariant } from 'es-toolkit';
import { setFaults } from '../stand-in/faults';
import type { Move } from './move';

export const MISHAPS = ['failed, then retried', 'reply dropped, then retried', 'sent twice at once'] as const;
export type Mishap = (typeof MISHAPS)[number];

/** A move as it is sent. Every repeat carries the same Idempotency-Key. */
export interface Sending extends Move {
  companyId: string;
  key: string;
}

export interface Outcome {
  reply?: unknown;
  problem?: Problem;
}

/** Every move is well formed and signed in, so these are never a rule's refusal. */
export const isFault = ({ problem }: Outcome) => !!problem && (problem.status <= 401 || problem.status >= 500);

/** Carries moves to the server, the way a phone with a poor signal does. */
export class Network {
  private readonly client = createClient<Sending>((request, sending) => {
    invariant(sending, 'A request needs its sender');
    const session = this.people.find(({ id }) => id === sending.userId)?.session;
    const headers = { 'Idempotency-Key': sending.key };
    return send({ url: this.url, session, companyId: sending.companyId }, request, { headers });
  });

  constructor(
    private readonly url: string,
    private readonly people: Person[],
  ) {}

  async refreshSessions(): Promise<void> {
    const { refresh } = anonymous(this.url);
    for (const person of this.people) {
      const signInAgain = async () => (await signIn(this.url, person)).session;
      person.session = await refresh({ body: person.session }).catch(signInAgain);
    }
  }

  async deliver(sending: Sending, mishap?: Mishap): Promise<Outcome> {
    if (mishap === 'sent twice at once') {
      const [one, other] = await Promise.all([this.once(sending), this.once(sending)]);
      return [one, other].find(isFault) ?? (other.problem ? one : other);
    }
    if (mishap) {
      await setFaults(this.url, `${sending.route}=${mishap === 'failed, then retried' ? 'fail' : 'drop'}`);
      await this.once(sending).catch(() => undefined);
      await setFaults(this.url);
    }
    return this.once(sending);
  }

  private async once(sending: Sending): Promise<Outcome> {
    const call = this.client[sending.route] as (request: object, options: Sending) => Promise<unknown>;
    try {
      return { reply: await call(sending.request, sending) };
    } catch (error) {
      if (error instanceof ProblemError) return { problem: error as ProblemError & Problem };
      throw error;
    }
  }
}
