import { actionsFor, stepsOfRound, toDecimal, type DocumentBase, type DocumentState, type Minor } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import type { DocumentEvent } from './document-event';
import type { DocumentEntity } from './document.entity';
import { PayeeAccounts } from './payee-accounts';
import { presentRow } from './present-row';

type PaymentRow = Omit<NonNullable<DocumentBase['payment']>, 'amount'> & { amount: Minor };

/** The part of the detail view that every kind has. */
@Injectable()
export class DocumentViews {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly payeeAccounts: PayeeAccounts,
  ) {}

  async base(caller: Caller, stored: DocumentEntity & Pick<DocumentState, 'linked'>): Promise<DocumentBase> {
    const [settled, marks, timeline, payment] = await Promise.all([
      this.payeeAccounts.settle(stored),
      this.payeeAccounts.marksFor(caller, [stored]),
      this.timelineOf(stored),
      this.paymentOf(caller, stored),
    ]);
    const document = { ...stored, ...settled };
    return {
      ...presentRow(caller, document, marks.get(document.id)),
      setByHand: { chargeTo: document.chargeToByHand, payee: document.payeeByHand },
      payeeAccount: this.payeeAccounts.numberFor(caller, document),
      payment,
      policyVersion: document.policyVersion,
      steps: stepsOfRound(document),
      timeline,
      actions: actionsFor(caller, document),
    };
  }

  private async timelineOf({ companyId, id, round }: DocumentEntity) {
    const events = round > 0 ? await this.events.historyOf<DocumentEvent>(companyId, 'document', id) : [];
    return events.map(({ id, type, actorId, at, detail }) => ({ ...detail, id, type, actorId, at: at.toISOString() }));
  }

  private async paymentOf({ company }: Caller, { id, status }: DocumentEntity) {
    if (status !== 'paid' && status !== 'repaid') return null;
    const payment = await this.db.row<PaymentRow>(sql`
      SELECT amount, method, paid_on, reference, paid_by_id FROM payments WHERE company_id = ${company.id} AND document_id = ${id}`);
    return { ...payment, amount: toDecimal(payment.amount, company.homeCurrency) };
  }
}
