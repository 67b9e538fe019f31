import { randomUUID } from 'node:crypto';
import { paymentVoucher, sumOf, type Cost, type PaymentInput, type Posting } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { invariant } from 'es-toolkit';
import { Charts } from '../chart/charts';
import type { DocumentEntity } from '../documents/document.entity';
import type { KindHandler } from '../documents/kind-handler';
import { LedgerService } from '../ledger/ledger.service';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { PaymentEntity } from './payment.entity';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly ledger: LedgerService,
  ) {}

  /** The voucher of a payment, for its preview and for the ledger alike. */
  async postingsFor({ company }: Caller, { account, payeeId }: DocumentEntity, costs: Cost[]): Promise<Posting[]> {
    const chart = await this.charts.of(company);
    return paymentVoucher(costs, {
      sourceSubjectId: chart.controlSubjectId(account ? 'bank' : 'cash'),
      inputTaxSubjectId: chart.controlSubjectId('input_tax'),
      payeeId,
    });
  }

  async record(
    caller: Caller,
    document: DocumentEntity,
    handler: KindHandler,
    { paidOn = caller.today, reference }: PaymentInput,
  ): Promise<void> {
    if (paidOn > caller.today) refuse('payment_in_future', { field: 'paidOn' });
    const { companyId, id: documentId, payeeId, amount, account } = document;
    const costs = (await handler.pay?.(caller, document, paidOn)) ?? [];
    invariant(sumOf(costs.map((cost) => cost.amount)) === amount, `The costs of ${documentId} differ from its total`);

    const entryId = await this.ledger.post(caller, {
      kind: 'payment',
      date: paidOn,
      documentId,
      memo: `${document.number} ${document.title}`,
      postings: await this.postingsFor(caller, document, costs),
    });
    await this.db.manager.insert(PaymentEntity, {
      companyId,
      id: randomUUID(),
      documentId,
      payeeId,
      amount,
      paidOn,
      reference,
      entryId,
      method: account ? 'transfer' : 'cash',
      accountFingerprint: account?.fingerprint ?? null,
      paidById: caller.userId,
    });
  }
}
