import {
  applyOffsets,
  availableOf,
  capOffsets,
  isOpen,
  mayRead,
  netPayableOf,
  proposeOffsets,
  refusalOfSettling,
  sumOf,
  toDecimal,
  toMinor,
} from '@defray/core';
import type { Minor, Offset, OffsetChoice } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import { readHomeAmount } from '../companies/home-amount';
import type { DocumentEntity, NamedOffset } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { Balances } from './balances';

const field = 'offsets';

/** A document to pay, and what to offset against it. */
export interface PayOrder {
  document: DocumentEntity;
  offsets: (Offset & { seenOutstanding?: Minor })[];
}

export type AdvancesById = ReadonlyMap<string, DocumentEntity>;

/** Only the payee's advances are offset, whoever applied for the claim. */
function advanceOf(advances: AdvancesById, { kind, payeeId }: DocumentEntity, { advanceId }: Offset) {
  const advance = advances.get(advanceId);
  return kind === 'claim' && advance?.applicantId === payeeId && advance.round > 0
    ? advance
    : refuse('advance_of_another', { field });
}

/** As a claim keeps them. */
export const namedOffsets = ({ document, offsets }: PayOrder, advances: AdvancesById): NamedOffset[] =>
  offsets.map((offset) => ({
    advanceId: offset.advanceId,
    number: advanceOf(advances, document, offset).number ?? '',
    amount: offset.amount,
  }));

function presentOffsets({ company: { homeCurrency } }: Caller, { amount, offsets }: DocumentEntity) {
  const netPayable = netPayableOf(amount, offsets);
  return {
    offsets: offsets.map((offset) => ({ ...offset, amount: toDecimal(offset.amount, homeCurrency) })),
    advanceOffset: toDecimal(amount - netPayable, homeCurrency),
    netPayable: toDecimal(netPayable, homeCurrency),
  };
}

/** Refuses offsets that the advances cannot cover. Each order finds them as the ones before it leave them. */
export function checkOffsets({ company }: Caller, orders: readonly PayOrder[], advances: AdvancesById): void {
  const left = new Map<string, Minor>();
  for (const { document, offsets } of orders) {
    for (const offset of applyOffsets(document.amount, offsets).offsets) {
      const advance = advanceOf(advances, document, offset);
      const about = { field, params: { number: advance.number ?? '' } };
      if ((offset.seenOutstanding ?? advance.outstanding) !== advance.outstanding) refuse('outstanding_changed', about);
      if (advance.status !== 'paid') refuse('advance_not_outstanding', about);
      const outstanding = left.get(advance.id) ?? advance.outstanding;
      enforce(refusalOfSettling(offset.amount, { ...advance, outstanding }, company.homeCurrency, field));
      left.set(advance.id, outstanding - offset.applied);
    }
  }
}

/** Which advances a claim offsets. */
@Injectable()
export class Offsets {
  constructor(
    private readonly documents: DocumentsService,
    private readonly balances: Balances,
  ) {}

  /** An unpaid claim shows its offsets capped at what is outstanding now, which other settlements may have lowered. */
  async present(caller: Caller, claim: DocumentEntity) {
    if (!isOpen(claim.status) || claim.offsets.length === 0) return presentOffsets(caller, claim);
    const offsets = (await this.getCapped(caller, claim)).filter(({ amount }) => amount > 0);
    return presentOffsets(caller, { ...claim, offsets });
  }

  async getCapped(caller: Caller, document: DocumentEntity): Promise<NamedOffset[]> {
    const advances = await this.advancesOf(caller, [document]);
    return capOffsets(document.offsets, new Map([...advances].map(([id, { outstanding }]) => [id, outstanding])));
  }

  async orderFor(caller: Caller, document: DocumentEntity, choice: OffsetChoice): Promise<PayOrder> {
    return { document, offsets: (await this.read(caller, document, choice)).filter(({ amount }) => amount > 0) };
  }

  /** A draft may name more than is outstanding, or 0 for an advance that its author chose not to offset. */
  async forDraft(caller: Caller, draft: DocumentEntity, choice: OffsetChoice): Promise<NamedOffset[]> {
    const order = { document: draft, offsets: await this.read(caller, draft, choice) };
    if (order.offsets === draft.offsets) return draft.offsets;
    return namedOffsets(order, await this.advancesOf(caller, [order]));
  }

  async forSubmission(caller: Caller, claim: DocumentEntity): Promise<NamedOffset[]> {
    const order = await this.orderFor(caller, claim, {});
    const advances = await this.advancesOf(caller, [order]);
    checkOffsets(caller, [order], advances);
    return namedOffsets(order, advances);
  }

  async advancesOf(
    { companyId }: Caller,
    orders: readonly Pick<PayOrder, 'offsets'>[],
    { lock = false } = {},
  ): Promise<AdvancesById> {
    const ids = orders.flatMap(({ offsets }) => offsets.map(({ advanceId }) => advanceId));
    const advances = await this.documents.findAll(companyId, ids, { kind: 'advance', lock });
    return new Map(advances.map((advance) => [advance.id, advance]));
  }

  /** A request that says nothing of offsets keeps the document's own. */
  private async read(caller: Caller, document: DocumentEntity, choice: OffsetChoice): Promise<PayOrder['offsets']> {
    if (!choice.offsets) {
      const total = readHomeAmount(caller, choice.advanceOffset ?? null, 'advanceOffset');
      return total === null ? document.offsets : this.spread(caller, document, total);
    }
    const offsets = choice.offsets.map(({ advanceId, amount, outstanding }) => ({
      advanceId,
      amount: readHomeAmount(caller, amount, field),
      seenOutstanding: outstanding ? toMinor(outstanding, caller.company.homeCurrency) : undefined,
    }));
    if (uniqBy(offsets, ({ advanceId }) => advanceId).length < offsets.length) refuse('offset_repeated', { field });
    return offsets;
  }

  private async spread(caller: Caller, { payeeId, travelRequestId }: DocumentEntity, total: Minor) {
    const open = (await this.balances.owed(caller.companyId, payeeId))
      .filter((advance) => mayRead(caller, advance))
      .map((advance) => ({ ...advance, available: availableOf(advance) }));
    const available = sumOf(open.map((advance) => advance.available));
    const params = { amount: toDecimal(available, caller.company.homeCurrency) };
    if (total > available) refuse('above_outstanding', { field: 'advanceOffset', params });
    return proposeOffsets(total, open, travelRequestId);
  }
}
