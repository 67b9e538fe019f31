import { INVOICE_FLAGS, invoiceKeyOf, mayRead, withSellersName, type LineInput, type StoredFile } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { difference, union, xor } from 'es-toolkit';
import sql from 'sql-template-tag';
import { DocumentsService } from '../documents/documents.service';
import { FileReadings } from '../files/file-readings';
import { holdsFile } from '../files/stored-file';
import { Database } from '../platform/database/database';
import type { Caller, CallerCompany } from '../platform/http/caller';
import { refuse, Refused } from '../platform/refused';
import { ClaimLines } from './claim-lines';
import { ExpenseLineEntity } from './expense-line.entity';
import { presentLine } from './present-line';

/** What follows for expenses from their invoices, outside the transaction that saves them. */
@Injectable()
export class LineInvoices implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly readings: FileReadings,
    private readonly documents: DocumentsService,
    private readonly claimLines: ClaimLines,
  ) {}

  onModuleInit() {
    this.readings.addFollower((companyId, file) => this.catchUp(companyId, file));
  }

  /** Throws the error on. The refusal of a used number gains who holds it, and a way out if the sellers differ. */
  async explain(error: unknown, caller: Caller, { invoiceNo, merchant }: LineInput): Promise<never> {
    if (!(error instanceof Refused) || error.refusal.code !== 'duplicate_invoice' || !invoiceNo) throw error;
    const [holder] = await this.db.rows<Pick<ExpenseLineEntity, 'claimId' | 'merchant'>>(sql`
      SELECT claim_id, merchant FROM expense_lines
      WHERE company_id = ${caller.companyId} AND invoice_key = ${invoiceKeyOf(invoiceNo)}
      UNION ALL SELECT NULL, vendor FROM direct_payments
      WHERE company_id = ${caller.companyId} AND invoice_key = ${invoiceKeyOf(invoiceNo)}`);
    const claim = holder?.claimId ? await this.documents.find(caller.companyId, holder.claimId) : undefined;
    const document = claim && mayRead(caller, claim) && (claim.number ?? claim.title);
    const withSeller = holder && withSellersName(invoiceNo, merchant, holder.merchant);
    return refuse('duplicate_invoice', {
      field: 'invoiceNo',
      params: { invoiceNo, ...(document && { document }), ...(withSeller && { withSeller }) },
    });
  }

  /** For expenses that were saved, and perhaps submitted, before their e-invoice had been read. */
  private async catchUp(companyId: string, file: StoredFile) {
    const claimIds = sql`SELECT claim_id FROM expense_lines WHERE company_id = ${companyId} AND ${holdsFile('receipts', file.id)}`;
    const lockClaims = () => this.documents.lockAll(companyId, sql`id IN (${claimIds})`);
    await lockClaims();
    const lines = await this.claimLines.lockAll(companyId, holdsFile('receipts', file.id));
    if (lines.length === 0) return;
    for (const { id, receipts } of lines)
      await this.db.manager.update(
        ExpenseLineEntity,
        { companyId, id },
        { receipts: receipts.map((held) => (held.id === file.id ? file : held)) },
      );

    const company = await this.db.row<CallerCompany>(sql`SELECT * FROM companies WHERE id = ${companyId}`);
    // Again, as an expense may have been filed while this waited for its lock.
    for (const claim of await lockClaims()) {
      const raised = (await this.claimLines.of(claim)).flatMap((line) => presentLine({ company }, line).invoiceFlags);
      const flags = union(difference(claim.flags, INVOICE_FLAGS), raised);
      if (xor(flags, claim.flags).length > 0) await this.documents.write(claim, { flags });
    }
  }
}
