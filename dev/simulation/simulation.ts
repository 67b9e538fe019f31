import { deepEqual, ok } from 'node:assert/strict';
import { api } from '@defray/core';
import { DAY_MS, HOUR_MS } from '../../apps/server/src/platform/clock';
import { Outbox } from '../../apps/server/src/platform/events/outbox';
import { Jobs } from '../../apps/server/src/platform/jobs/jobs';
import { checkModel } from './checks';
import { NothingToPick } from './dice';
import type { Firm } from './firm';
import type { Move } from './move';
import { FOREIGN_CURRENCIES } from './moves/choices';
import { DECIDING } from './moves/deciding';
import { FILING } from './moves/filing';
import { MANAGING, saveRate } from './moves/managing';
import { PAYING } from './moves/paying';
import { READING } from './moves/reading';
import { isFault, MISHAPS, type Outcome, type Sending } from './network';
import { takeSnapshot } from './snapshot';
import type { World } from './world';

const MOVES = Object.values({ ...FILING, ...DECIDING, ...PAYING, ...MANAGING, ...READING });

/** The server forgets an Idempotency-Key after 30 days. */
const REPEATED_WITHIN_MS = 29 * DAY_MS;

const CROWD = 12;
export const IN_A_CROWD = 'in a crowd';

export interface Step {
  what: string;
  /** A refusal's code, or `accepted`. */
  outcome?: string;
  mishap?: string;
  request?: object;
}

/** Plays one world. */
export class Simulation {
  private accepted: { firm: Firm; sending: Sending; atMs: number }[] = [];

  constructor(
    private readonly world: World,
    private readonly steps: Step[],
  ) {}

  async step(): Promise<void> {
    const { dice, clock, firms, checkInvariants } = this.world;
    clock.ms += 1;
    if (dice.chance(1)) await this.passTime();
    else if (dice.chance(2) && this.accepted.length > 0) await this.repeatLate();
    else await this.play(dice.weighted(firms, ({ stored }) => stored.members.length));
    await checkInvariants();
  }

  /** Moves made at once have no order that the model could follow, so they come last, with only the invariants. */
  async crowd(): Promise<void> {
    const { dice, firms, network, db, checkInvariants } = this.world;
    const firm = dice.pick(firms);
    const sendings = Array.from({ length: CROWD }, () => this.plan(firm));
    await Promise.all(sendings.map((sending) => this.record(sending, IN_A_CROWD, network.deliver(sending))));
    firm.stored = await takeSnapshot(db, firm.has.id);
    // Moves are planned with the model's help, so it has to know of every document.
    for (const document of firm.stored.documents.filter(({ id }) => !firm.model.papers.has(id)))
      firm.model.papers.set(document.id, { ...document, stage: 'draft', offsets: [] });
    await checkInvariants();
  }

  private async play(firm: Firm) {
    const { dice, clock, network, app } = this.world;
    const sending = this.plan(firm);
    const { userId, route, may = true, must = false } = sending;
    // Whoever gives up their own access is refused the repeat as well, and cannot tell from it what happened.
    const mayEndAccess = ['leaveCompany', 'removeMember', 'updateMember'].includes(route);
    const mishap = mayEndAccess ? undefined : dice.maybe(9, () => dice.pick(MISHAPS));
    const isAllowed = may && (api[route].access === 'user' || firm.holds(userId, 'employee'));

    const { reply, problem } = await this.record(sending, mishap, network.deliver(sending, mishap));
    if (problem) {
      ok(!(isAllowed && must), `The rules allow this, but it was refused: ${problem.detail}`);
      return this.expectNoChange(firm);
    }
    ok(isAllowed, 'The rules forbid this, but it was accepted');
    sending.follow?.(reply);
    this.accepted.push({ firm, sending, atMs: clock.ms });
    // The end of a run cancels the advances of those who left, by way of its event.
    if (api[route].path.startsWith('/pay-runs')) await app.get(Outbox).drain();
    await this.compare(firm);
  }

  private async repeatLate() {
    const { firm, sending } = this.world.dice.pick(this.accepted);
    await this.record(sending, 'repeated much later', this.world.network.deliver(sending));
    await this.expectNoChange(firm);
  }

  private async passTime() {
    const { dice, clock, network, firms, app } = this.world;
    const hours = dice.between(1, dice.pick([24, 100, 600]));
    this.steps.push({ what: 'time passes', request: { hours } });
    clock.ms += hours * HOUR_MS;
    this.accepted = this.accepted.filter(({ atMs }) => clock.ms - atMs < REPEATED_WITHIN_MS);
    await app.get(Jobs).runDue();
    await network.refreshSessions();
    for (const firm of firms) await this.compare(firm);
  }

  private plan(firm: Firm): Sending {
    return { ...this.choose(firm), companyId: firm.has.id, key: firm.dice.uuid() };
  }

  private choose(firm: Firm): Move {
    const { dice, model } = firm;
    const unpriced = FOREIGN_CURRENCIES.find((wanted) => !model.rates.some(({ currency }) => currency === wanted));
    if (unpriced && dice.chance(8)) return saveRate(firm, firm.holder('accountant'), unpriced, '2030-01-01');
    try {
      const [, plan] = dice.weighted(MOVES, ([weight]) => weight);
      return plan(firm);
    } catch (error) {
      if (error instanceof NothingToPick) return this.choose(firm);
      throw error;
    }
  }

  private async record({ route, request }: Sending, mishap: string | undefined, delivery: Promise<Outcome>) {
    const step: Step = { what: route, request, mishap };
    this.steps.push(step);
    const outcome = await delivery;
    step.outcome = outcome.problem?.code ?? 'accepted';
    ok(!isFault(outcome), `${route}: ${outcome.problem?.detail}`);
    return outcome;
  }

  private async compare(firm: Firm) {
    firm.stored = await takeSnapshot(this.world.db, firm.has.id);
    checkModel(firm);
  }

  private async expectNoChange({ has, stored }: Firm) {
    deepEqual(await takeSnapshot(this.world.db, has.id), stored);
  }
}
