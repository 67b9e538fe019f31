import { applyOffsets, availableOf, MAX_RUN_ITEMS, sumOf, toDecimal, type Minor } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Balances } from '../advances/balances';
import { BOX_QUERIES } from '../documents/boxes';
import type { DocumentEntity } from '../documents/document.entity';
import { PayeeAccounts } from '../documents/payee-accounts';
import { presentRow } from '../documents/present-row';
import { Database } from '../platform/database/database';
import type { Reply } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';

/** What waits for the caller to pay, with offsets that hold for any part of the list paid in one run. */
@Injectable()
export class Payables {
  constructor(
    private readonly db: Database,
    private readonly payeeAccounts: PayeeAccounts,
    private readonly balances: Balances,
  ) {}

  async list(caller: Caller): Reply<'listPayables'> {
    const { company } = caller;
    const [waiting, owed] = await Promise.all([
      this.db.rows<DocumentEntity & { returned: boolean }>(sql`
        SELECT d.*, d.booked_on IS NOT NULL AND EXISTS (
          SELECT FROM payments p WHERE p.company_id = d.company_id AND p.document_id = d.id
            AND p.account_fingerprint = d.account->>'fingerprint') AS returned
        FROM documents d
        WHERE d.company_id = ${company.id} AND ${BOX_QUERIES.to_pay(caller).where} AND d.pay_run_id IS NULL
        ORDER BY d.submitted_at, d.id LIMIT ${MAX_RUN_ITEMS + 1}`),
      this.balances.owed(company.id),
    ]);
    const documents = waiting.slice(0, MAX_RUN_ITEMS);
    const marks = await this.payeeAccounts.marksFor(caller, documents);

    const advances = new Map(owed.map((advance) => [advance.id, { ...advance, left: availableOf(advance) }]));
    const planned = documents.map((document) => {
      const lowered = document.offsets.flatMap((offset) => {
        const advance = advances.get(offset.advanceId);
        return advance?.left ? [{ ...offset, advance, amount: Math.min(offset.amount, advance.left) }] : [];
      });
      const { offsets, payable } = applyOffsets(document.amount, lowered);
      for (const { advance, applied } of offsets) advance.left -= applied;
      return { document, offsets, payable };
    });

    const inHome = (amount: Minor) => toDecimal(amount, company.homeCurrency);
    const byHolder = groupBy([...advances.values()], ({ applicantId }) => applicantId);
    const items = planned.map(({ document, offsets, payable }) => {
      const couldOffset = document.kind === 'claim' && payable > 0 ? (byHolder[document.payeeId] ?? []) : [];
      return {
        ...presentRow(caller, document, marks.get(document.id)),
        offsets: offsets.map(({ advanceId, number, amount, advance }) => ({
          advanceId,
          number,
          amount: inHome(amount),
          outstanding: inHome(advance.outstanding),
        })),
        offset: inHome(document.amount - payable),
        payable: inHome(payable),
        returned: document.returned,
        notOffset: inHome(sumOf(couldOffset.map(({ left }) => left))),
      };
    });
    return { items, total: inHome(sumOf(planned.map(({ payable }) => payable))), more: waiting.length > items.length };
  }
}
