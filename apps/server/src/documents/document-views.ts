import {
  actionsFor,
  FINANCE,
  stepsOfRound,
  toDecimal,
  type DocumentBase,
  type DocumentState,
  type Minor,
} from '@defray/core';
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
      payment,
      ...presentRow(caller, document, marks.get(document.id)),
      editedFromVersion: document.editedFromVersion,
      setByHand: { chargeTo: document.chargeToByHand, payee: document.payeeByHand },
      payeeAccount: this.payeeAccounts.numberFor(caller, document),
      payRunId: document.payRunId,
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

  /** An imported advance has none. */
  private async paymentOf({ company, userId, directory }: Caller, { id, status, bookedOn }: DocumentEntity) {
    if (!bookedOn || status === 'approved') return null;
    const [payment] = await this.db.rows<PaymentRow>(sql`
      SELECT amount, method, paid_on, reference, paid_by_id, proofs FROM payments
      WHERE company_id = ${company.id} AND document_id = ${id} AND NOT reversed`);
    if (!payment) return null;
    const proofs = directory.hasAnyRole(userId, FINANCE) ? payment.proofs : [];
    return { ...payment, proofs, amount: toDecimal(payment.amount, company.homeCurrency) };
  }
}
