import { randomUUID } from 'node:crypto';
import { applyOffsets, isInvolved, paymentVoucher, personPosting, sumOf, toDecimal } from '@defray/core';
import type { Cost, PaymentTerms, PayMethod, Posting } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { groupBy, invariant } from 'es-toolkit';
import sql from 'sql-template-tag';
import { checkOffsets, namedOffsets, Offsets, type PayOrder } from '../advances/offsets';
import { Charts, type Chart } from '../chart/charts';
import type { DocumentMove } from '../documents/document-event';
import type { DocumentEntity } from '../documents/document.entity';
import { FilesService } from '../files/files.service';
import { LedgerService, memoOf } from '../ledger/ledger.service';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { costOf, SharesService, type Share } from '../shares/shares.service';
import { checkBookingDate } from './booking-date';
import { PayingAccounts, type Source } from './paying-accounts';
import { Settlements, type Settlement } from './settlements';

function methodOf({ account }: DocumentEntity, chosen?: PayMethod): PayMethod {
  if (chosen === 'transfer' && !account) refuse('payee_has_no_account', { field: 'method' });
  return chosen ?? (account ? 'transfer' : 'cash');
}

/** A claim debits its costs, and an advance what its holder then owes. */
function voucherOf(chart: Chart, { document, offsets }: PayOrder, shares: readonly Share[], source: Source): Posting[] {
  const { id, kind, amount, payeeId } = document;
  const owed = (advanceId: string, change: number) => ({
    ...personPosting(chart.controlSubjectId('advances'), change, payeeId),
    advanceId,
  });
  const costs: Cost[] = kind === 'advance' ? [{ ...owed(id, amount), tax: 0 }] : shares.map(costOf);
  invariant(sumOf(costs.map((cost) => cost.amount)) === amount, `The costs of ${id} differ from its total`);
  return paymentVoucher(costs, {
    sourceSubjectId: source.subjectId,
    inputTaxSubjectId: chart.controlSubjectId('input_tax'),
    payeeId,
    offsets: applyOffsets(amount, offsets).offsets.map(({ advanceId, applied }) => owed(advanceId, -applied)),
  });
}

@Injectable()
export class PaymentsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly files: FilesService,
    private readonly charts: Charts,
    private readonly ledger: LedgerService,
    private readonly shares: SharesService,
    private readonly offsets: Offsets,
    private readonly accounts: PayingAccounts,
    private readonly settlements: Settlements,
  ) {}

  /** A bank's slip shows whole account numbers, and a run's shows other people's, so proofs stay with finance. */
  onModuleInit() {
    this.files.addFinanceHolder('payments', 'proofs');
  }

  /** What paying the document as it stands would post. */
  async preview(caller: Caller, document: DocumentEntity): Promise<Posting[]> {
    const source = (await this.accounts.sources(caller))[methodOf(document)];
    const order = { document, offsets: await this.offsets.getCapped(caller, document) };
    return voucherOf(await this.charts.of(caller.company), order, await this.shares.unpaidOf(document), source);
  }

  /**
   * The one way to pay, in the same few statements for one document as for a thousand. The documents are locked and
   * cleared. Offsets that a run reserved were checked when it opened.
   */
  async pay(
    caller: Caller,
    orders: readonly PayOrder[],
    terms: PaymentTerms,
    { reserved = false } = {},
  ): Promise<DocumentMove[]> {
    const { companyId, userId, company } = caller;
    const { paidOn = caller.today, reference, proofPaths = [] } = terms;
    const advances = await this.offsets.advancesOf(caller, orders, { lock: true });
    if (!reserved) checkOffsets(caller, orders, advances);
    checkBookingDate(caller, paidOn, [...orders.map(({ document }) => document), ...advances.values()]);

    const chart = await this.charts.of(company);
    const sources = await this.accounts.sources(caller, terms.payingAccountId);
    const proofs = await this.files.attachable(caller, proofPaths, 'proofPaths');
    const paidShares = await this.shares.payAll(
      companyId,
      orders.map(({ document }) => document.id),
      paidOn,
    );
    const shares = groupBy(paidShares, ({ recordId }) => recordId);
    // A payment has the id of its entry.
    const payments = orders.map(({ document, offsets }) => ({
      ...applyOffsets(document.amount, offsets),
      id: randomUUID(),
      document,
      method: methodOf(document, terms.method),
    }));

    await this.ledger.postAll(
      caller,
      payments.map(({ id, method, ...order }) => ({
        id,
        kind: order.document.kind === 'advance' ? 'advance' : 'payment',
        date: paidOn,
        documentId: order.document.id,
        memo: memoOf(order.document),
        postings: voucherOf(chart, order, shares[order.document.id] ?? [], sources[method]),
      })),
    );
    const rows = payments.map(({ id, document, method, payable }) => ({
      ...{ companyId, id, entryId: id, paidOn, reference, proofs, method, paidById: userId, reversed: false },
      documentId: document.id,
      payeeId: document.payeeId,
      amount: payable,
      payingAccountId: sources[method].payingAccountId,
      accountFingerprint: method === 'transfer' && payable > 0 ? document.account?.fingerprint : null,
    }));
    await this.db.rows(sql`INSERT INTO payments SELECT * FROM ${rowsOf('payments', rows)}`);

    const settlements = payments.flatMap(({ id, offsets }) =>
      offsets.map(({ advanceId, amount, applied }): Settlement => ({
        ...{ entryId: id, advanceId, kind: 'offset', method: null, reference: '' },
        amount: applied,
        dueChange: amount - applied,
      })),
    );
    return [
      ...payments.map(({ document, offsets, payable }): DocumentMove => ({
        document,
        type: 'paid',
        changes: {
          status: 'paid',
          bookedOn: paidOn,
          offsets: namedOffsets({ document, offsets }, advances),
          outstanding: document.kind === 'advance' ? document.amount : 0,
        },
        note: {
          forId: document.payeeId,
          own: isInvolved(userId, document) || undefined,
          amount: toDecimal(payable, company.homeCurrency),
        },
      })),
      ...(await this.settlements.apply(caller, [...advances.values()], settlements)),
    ];
  }

  /** Approvals stay, so that it can be paid again. An imported advance had none, and closes. */
  async reverse(caller: Caller, document: DocumentEntity, reason: string): Promise<DocumentMove[]> {
    const { companyId, today } = caller;
    const advances = await this.offsets.advancesOf(caller, [document], { lock: true });
    const entry = await this.db.row<{ id: string; kind: string }>(sql`
      SELECT id, kind FROM journal_entries WHERE company_id = ${companyId} AND document_id = ${document.id}
        AND kind IN ('payment', 'advance', 'opening') ORDER BY number DESC LIMIT 1`);
    await this.db.rows(sql`UPDATE payments SET reversed = true WHERE company_id = ${companyId} AND id = ${entry.id}`);
    await this.shares.reverse(document, today, { stillOwed: true });
    const status = entry.kind === 'opening' ? 'closed' : 'approved';
    return [
      { document, type: 'reversed', changes: { status, outstanding: 0, due: 0, bookedOn: today } },
      ...(await this.settlements.reverse(caller, [...advances.values()], entry.id, reason)),
    ];
  }
}
