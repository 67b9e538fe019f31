import {
  applyOffsets,
  availableOf,
  MAX_RUN_ITEMS,
  proposeOffsets,
  sumOf,
  toDecimal,
  type Minor,
  type Offset,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Balances, type PaidAdvance } from '../advances/balances';
import { BOX_QUERIES } from '../documents/boxes';
import type { DocumentEntity } from '../documents/document.entity';
import { PayeeAccounts } from '../documents/payee-accounts';
import { presentRow } from '../documents/present-row';
import { Database } from '../platform/database/database';
import type { Call, Reply } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';

type Held = PaidAdvance & { available: Minor };

/** A claim's offsets, lowered to what is available or with `topUp` raised to it. What they apply is then gone. */
function takeOffsets(claim: DocumentEntity, held: readonly Held[], topUp: boolean) {
  const byId = new Map(held.map((advance) => [advance.id, advance]));
  const offsets = new Map<string, Offset & { advance: Held }>();
  let payable = claim.amount;

  function take(asked: readonly Offset[]) {
    const lowered = asked.flatMap(({ advanceId, amount }) => {
      const advance = byId.get(advanceId);
      return advance?.available ? [{ advanceId, advance, amount: Math.min(amount, advance.available) }] : [];
    });
    for (const { advanceId, advance, amount, applied } of applyOffsets(payable, lowered).offsets) {
      offsets.set(advanceId, { advanceId, advance, amount: amount + (offsets.get(advanceId)?.amount ?? 0) });
      advance.available -= applied;
      payable -= applied;
    }
  }

  take(claim.offsets);
  if (topUp) take(proposeOffsets(payable, held, claim.travelRequestId));
  return { offsets: [...offsets.values()], payable };
}

/** What waits for the caller to pay, with offsets that hold for any part of the list paid in one run. */
@Injectable()
export class Payables {
  constructor(
    private readonly db: Database,
    private readonly payeeAccounts: PayeeAccounts,
    private readonly balances: Balances,
  ) {}

  async list(caller: Caller, query: Call<'listPayables'>['query']): Reply<'listPayables'> {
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
    const refusedIds = await this.findRefusedIds(company.id, documents);

    const advances = owed.map((advance) => ({ ...advance, available: availableOf(advance) }));
    const byHolder = groupBy(advances, ({ applicantId }) => applicantId);
    const planned = documents.map((document) => {
      const held = document.kind === 'claim' ? (byHolder[document.payeeId] ?? []) : [];
      return { document, held, ...takeOffsets(document, held, query.offsets === 'all') };
    });

    const inHome = (amount: Minor) => toDecimal(amount, company.homeCurrency);
    const items = planned.map(({ document, held, offsets, payable }) => {
      const couldOffset = payable > 0 ? held : [];
      return {
        ...presentRow(caller, document, marks.get(document.id)),
        offsets: offsets.map(({ advanceId, amount, advance }) => ({
          advanceId,
          number: advance.number,
          amount: inHome(amount),
          outstanding: inHome(advance.outstanding),
        })),
        offset: inHome(document.amount - payable),
        payable: inHome(payable),
        returned: document.returned,
        refused: refusedIds.has(document.id),
        notOffset: inHome(sumOf(couldOffset.map(({ available }) => available))),
      };
    });
    return { items, total: inHome(sumOf(planned.map(({ payable }) => payable))), more: waiting.length > items.length };
  }

  /** Returns the ids of the `documents` that the bank refused in a pay run, unless their account has changed since. */
  private async findRefusedIds(companyId: string, documents: readonly DocumentEntity[]): Promise<Set<string>> {
    const rows = await this.db.rows<{ id: string }>(sql`
      SELECT d.id FROM pay_runs r JOIN documents d ON d.company_id = r.company_id AND d.id = ANY(r.refused_ids)
      WHERE r.company_id = ${companyId} AND r.refused_ids <> '{}' AND d.id = ANY(${documents.map(({ id }) => id)})
        AND EXISTS (
          SELECT FROM jsonb_array_elements(r.items) item
          WHERE item->>'id' = d.id::text AND item->'account'->>'fingerprint' = d.account->>'fingerprint')`);
    return new Set(rows.map(({ id }) => id));
  }
}
