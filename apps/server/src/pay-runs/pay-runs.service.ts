import { randomUUID } from 'node:crypto';
import { applyOffsets, refusalOfAction, sumOf, type NewPayRun, type PayRunOutcome } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy, keyBy, partition, uniqBy } from 'es-toolkit';
import { checkOffsets, namedOffsets, Offsets, type AdvancesById, type PayOrder } from '../advances/offsets';
import { sealedPartOf } from '../bank-accounts/bank-accounts.service';
import { DocumentsService, readableBy } from '../documents/documents.service';
import { Directories } from '../members/directories';
import { PayingAccounts } from '../payments/paying-accounts';
import { PaymentsService } from '../payments/payments.service';
import { Clock } from '../platform/clock';
import { Counters } from '../platform/database/counters';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { checkVersion } from '../platform/http/versions';
import { enforce, refuse } from '../platform/refused';
import { Moves } from '../workflow/moves';
import { PayRunViews } from './pay-run-views';
import { PayRunEntity, type RunItem } from './pay-run.entity';

function itemOf({ document: { id, number, title, payeeId, account, amount }, offsets }: PayOrder): RunItem {
  const { payable } = applyOffsets(amount, offsets);
  return {
    id,
    number: number ?? '',
    title,
    payeeId,
    account: account && sealedPartOf(account),
    offset: amount - payable,
    payable,
  };
}

const tallyOf = (items: readonly RunItem[]) => ({
  count: items.length,
  total: sumOf(items.map(({ payable }) => payable)),
});

/** Reserves what the orders will take from each advance, or with a `sign` of -1 lets go of it. */
function reservations(orders: readonly PayOrder[], advances: AdvancesById, sign: 1 | -1) {
  const offsets = orders.flatMap(({ document, offsets }) => applyOffsets(document.amount, offsets).offsets);
  const byAdvance = groupBy(offsets, ({ advanceId }) => advanceId);
  return [...advances.values()].flatMap((document) => {
    const taken = sumOf((byAdvance[document.id] ?? []).map(({ applied }) => applied));
    return taken > 0 ? [{ document, changes: { reserved: document.reserved + sign * taken } }] : [];
  });
}

@Injectable()
export class PayRunsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly counters: Counters,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly documents: DocumentsService,
    private readonly offsets: Offsets,
    private readonly accounts: PayingAccounts,
    private readonly payments: PaymentsService,
    private readonly moves: Moves,
    private readonly views: PayRunViews,
  ) {}

  async create(caller: Caller, { paid, payOn = caller.today, ...request }: NewPayRun): Promise<string> {
    const { companyId, userId } = caller;
    await this.directories.hold(caller);
    const asked = uniqBy(request.items, ({ id }) => id);
    const { orders, advances } = await this.lock(caller, asked);
    for (const [index, { document }] of orders.entries()) {
      enforce(refusalOfAction('pay', caller, document));
      checkVersion(asked[index]?.version, document.version);
    }

    const id = randomUUID();
    const items = orders.map(itemOf);
    const { payingAccountId } = (await this.accounts.sources(caller, request.payingAccountId)).transfer;
    if (paid) {
      await this.moves.makeAll(caller, await this.payments.pay(caller, orders, { ...paid, payingAccountId }));
    } else {
      checkOffsets(caller, orders, advances);
      await this.documents.writeAll([
        ...orders.map((order) => ({ ...order, changes: { payRunId: id, offsets: namedOffsets(order, advances) } })),
        ...reservations(orders, advances, 1),
      ]);
    }

    const run = {
      ...tallyOf(items),
      number: await this.counters.next(companyId, 'pay run'),
      status: paid ? ('paid' as const) : ('open' as const),
      payOn: paid ? (paid.paidOn ?? caller.today) : payOn,
      payingAccountId,
    };
    const made = { createdById: userId, createdAt: this.clock.now() };
    await this.db.manager.insert(PayRunEntity, { ...run, ...made, companyId, id, items, refusedIds: [] });
    await this.events.recordChange(caller, 'pay_run', id, null, run);
    return id;
  }

  async markPaid(caller: Caller, id: string, { refusedIds, ...terms }: PayRunOutcome): Promise<string> {
    const { run, orders } = await this.release(caller, id);
    const refused = new Set(refusedIds);
    const [refusedOrders, paid] = partition(orders, ({ document }) => refused.has(document.id));
    if (refusedOrders.length !== refused.size) refuse('not_in_pay_run', { field: 'refusedIds' });
    if (paid.length === 0) refuse('pay_run_all_refused', { field: 'refusedIds' });
    for (const { document } of paid) enforce(refusalOfAction('pay', caller, document));

    const { payingAccountId } = run;
    await this.moves.makeAll(caller, [
      ...(await this.payments.pay(caller, paid, { ...terms, payingAccountId }, { reserved: true })),
      ...refusedOrders.map(({ document }) => ({ document, type: 'transfer_refused' as const, changes: {} })),
    ]);
    const payOn = terms.paidOn ?? caller.today;
    return this.close(caller, run, { ...tallyOf(paid.map(itemOf)), status: 'paid', payOn, refusedIds: [...refused] });
  }

  async cancel(caller: Caller, id: string): Promise<string> {
    const { run } = await this.release(caller, id);
    return this.close(caller, run, { status: 'cancelled' });
  }

  /** The documents stay locked until the commit, so nothing else comes between this and their payment. */
  private async release(caller: Caller, id: string) {
    await this.directories.hold(caller);
    const run = await this.views.stored(caller, id, { lock: true });
    if (run.status !== 'open') refuse('pay_run_closed');
    const { orders, advances } = await this.lock(caller, run.items);
    await this.documents.writeAll([
      ...orders.map(({ document }) => ({ document, changes: { payRunId: null } })),
      ...reservations(orders, advances, -1),
    ]);
    // An offset that takes nothing reserves nothing, so its advance may have been settled or reversed since.
    const stands = ({ advanceId }: { advanceId: string }) => advances.get(advanceId)?.status === 'paid';
    return { run, orders: orders.map((order) => ({ ...order, offsets: order.offsets.filter(stands) })) };
  }

  private async close(caller: Caller, { companyId, id }: PayRunEntity, after: Partial<PayRunEntity>) {
    await this.db.manager.update(PayRunEntity, { companyId, id }, after);
    await this.events.recordChange(caller, 'pay_run', id, { status: 'open' }, after);
    return id;
  }

  /** Claims first, and then every advance that is paid or offset, as a single payment takes them. */
  private async lock(caller: Caller, items: NewPayRun['items']) {
    const { companyId } = caller;
    const ids = items.map(({ id }) => id);
    const claims = keyBy(await this.documents.findAll(companyId, ids, { kind: 'claim', lock: true }), ({ id }) => id);
    const ofClaims = new Map<string, PayOrder>();
    for (const item of items) {
      const claim = claims[item.id];
      if (claim) ofClaims.set(claim.id, await this.offsets.orderFor(caller, readableBy(caller, claim), item));
    }
    const offsetIds = [...ofClaims.values()].flatMap(({ offsets }) => offsets.map(({ advanceId }) => advanceId));
    const locked = await this.documents.findAll(companyId, [...ids, ...offsetIds], { kind: 'advance', lock: true });
    const advances = new Map(locked.map((advance) => [advance.id, advance]));
    const orders = ids.map((id) => ofClaims.get(id) ?? { document: readableBy(caller, advances.get(id)), offsets: [] });
    return { orders, advances };
  }
}
