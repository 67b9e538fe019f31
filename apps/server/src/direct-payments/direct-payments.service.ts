import { randomUUID } from 'node:crypto';
import { dateIn, fields, invoiceKeyOf, paymentVoucher, refusalOfLineAmounts } from '@defray/core';
import { toMinor, vendorKeyOf, type DirectPaymentChanges, type NewDirectPayment, type StoredFile } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { BudgetChecks } from '../budgets/budget-checks';
import { Charts, typeInUse } from '../chart/charts';
import { DocumentsService } from '../documents/documents.service';
import { FileReadings } from '../files/file-readings';
import { FilesService } from '../files/files.service';
import { holdsFile } from '../files/stored-file';
import { LedgerService } from '../ledger/ledger.service';
import { Directories } from '../members/directories';
import { PayingAccounts } from '../payments/paying-accounts';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import { parse } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { enforce, onViolation, refuse } from '../platform/refused';
import { ProjectsService } from '../projects/projects.service';
import { costOf, SharesService, type Share } from '../shares/shares.service';
import { TravelRequestsService } from '../travel-requests/travel-requests.service';
import { TripShares } from '../travel-requests/trip-shares';
import { DirectPaymentEntity } from './direct-payment.entity';

type Description = Pick<DirectPaymentEntity, 'id' | 'vendor' | 'invoiceNo' | 'note' | 'receipts'>;

const AUDITED = ['vendor', 'invoiceNo', 'note', 'receipts'] as const;

const conflictsOf = ({ invoiceNo }: Pick<Description, 'invoiceNo'>) =>
  onViolation({
    direct_payments_invoice: { code: 'duplicate_invoice', field: 'invoiceNo', params: { invoiceNo: invoiceNo ?? '' } },
  });

function dayOf({ company, today }: Caller, paidAt = today) {
  const day = paidAt.includes('T') ? parse(fields.calendarDate, dateIn(company.timeZone, new Date(paidAt))) : paidAt;
  return day > today ? refuse('payment_in_future', { field: 'paidAt' }) : day;
}

/** What the company pays to vendors itself. It is a cost like a claim's, and is owed to no member. */
@Injectable()
export class DirectPaymentsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly projects: ProjectsService,
    private readonly files: FilesService,
    private readonly readings: FileReadings,
    private readonly charts: Charts,
    private readonly documents: DocumentsService,
    private readonly ledger: LedgerService,
    private readonly shares: SharesService,
    private readonly budgets: BudgetChecks,
    private readonly trips: TravelRequestsService,
    private readonly tripShares: TripShares,
    private readonly accounts: PayingAccounts,
  ) {}

  onModuleInit() {
    this.files.addFinanceHolder('direct_payments', 'receipts');
    this.readings.addFollower((companyId, file) => this.refreshReceipt(companyId, file));
  }

  async record(caller: Caller, input: NewDirectPayment): Promise<string> {
    const { companyId, userId, company } = caller;
    const id = randomUUID();
    const { vendor, typeId, travelRequestId, method } = input;
    await this.directories.hold(caller);
    enforce(refusalOfLineAmounts({ ...input, currency: company.homeCurrency }));
    const amount = toMinor(input.amount, company.homeCurrency);
    if (amount <= 0) refuse('amount_not_positive', { field: 'amount' });
    const taxAmount = input.taxAmount === null ? null : toMinor(input.taxAmount, company.homeCurrency);
    const paidAt = dayOf(caller, input.paidAt);

    const chart = await this.charts.of(company);
    const type = typeInUse(chart, typeId);
    const { deptId, projectId } = await this.resolveTargets(caller, input);
    const described = await this.describe(caller, { id, vendor, invoiceNo: null, note: '', receipts: [] }, input);
    const { subjectId, payingAccountId } = (await this.accounts.sources(caller, input.payingAccountId))[method];

    const booked = { amount, taxAmount, typeId, deptId, projectId, travelRequestId, paidAt, method, payingAccountId };
    const share: Share = {
      ...{ source: 'vendor', lineId: null, applicantId: null, chargeToId: null, payeeId: null },
      ...{ expenseDate: paidAt, typeId, subjectId: type.subjectId, departmentId: deptId, projectId, amount },
      tax: type.taxDeductible ? (taxAmount ?? 0) : 0,
    };
    await this.tripShares.around(caller, { companyId, travelRequestId }, async () => {
      await this.shares.replace({ companyId, id }, [share], { stage: 'paid', paidOn: paidAt });
      const entryId = await this.ledger.post(caller, {
        kind: 'vendor_payment',
        date: paidAt,
        documentId: null,
        memo: described.vendor,
        postings: paymentVoucher([costOf(share)], {
          sourceSubjectId: subjectId,
          inputTaxSubjectId: chart.controlSubjectId('input_tax'),
          payeeId: null,
        }),
      });
      await this.db.manager
        .insert(DirectPaymentEntity, {
          ...booked,
          ...described,
          companyId,
          id,
          entryId,
          recordedById: userId,
          reversed: false,
        })
        .catch(conflictsOf(described));
    });
    await this.budgets.watch(caller, id, [share]);
    await this.events.recordChange(caller, 'direct_payment', id, null, { ...booked, ...pick(described, AUDITED) });
    return id;
  }

  async update(caller: Caller, id: string, changes: DirectPaymentChanges): Promise<string> {
    const before = await this.lock(caller, id);
    const after = await this.describe(caller, before, changes);
    await this.db.manager
      .update(DirectPaymentEntity, { companyId: caller.companyId, id }, after)
      .catch(conflictsOf(after));
    await this.events.recordChange(caller, 'direct_payment', id, pick(before, AUDITED), pick(after, AUDITED));
    return id;
  }

  async reverse(caller: Caller, id: string, reason: string): Promise<string> {
    const payment = await this.lock(caller, id);
    await this.tripShares.around(caller, payment, async () => {
      await this.shares.reverse(payment, caller.today, { stillOwed: false });
      await this.ledger.reverse(caller, payment.entryId, reason);
    });
    await this.db.manager.update(
      DirectPaymentEntity,
      { companyId: caller.companyId, id },
      { reversed: true, invoiceKey: null },
    );
    await this.events.recordChange(caller, 'direct_payment', id, { reversed: false }, { reversed: true });
    return id;
  }

  /** Reading an e-invoice changes its fingerprint, and a payment may have been recorded before the read finished. */
  private async refreshReceipt(companyId: string, file: StoredFile) {
    const payments = await this.db.rows<DirectPaymentEntity>(sql`
      SELECT * FROM direct_payments WHERE company_id = ${companyId} AND ${holdsFile('receipts', file.id)}
      ORDER BY id FOR UPDATE`);
    for (const payment of payments) {
      const receipts = payment.receipts.map((receipt) => (receipt.id === file.id ? file : receipt));
      await this.db.manager.update(DirectPaymentEntity, { companyId, id: payment.id }, { receipts });
    }
  }

  private async lock(caller: Caller, id: string) {
    await this.directories.hold(caller);
    const [payment] = await this.db.rows<DirectPaymentEntity>(
      sql`SELECT * FROM direct_payments WHERE company_id = ${caller.companyId} AND id = ${id} FOR UPDATE`,
    );
    if (payment?.reversed) refuse('already_reversed');
    return payment ?? refuse('not_found');
  }

  /** A vendor that was paid before keeps the spelling that it had then. */
  private async describe(caller: Caller, before: Description, changes: DirectPaymentChanges) {
    const { vendor = before.vendor, invoiceNo = before.invoiceNo, note = before.note, receiptPaths } = changes;
    const vendorKey = vendorKeyOf(vendor);
    const [known] = await this.db.rows<{ vendor: string }>(sql`
      SELECT vendor FROM direct_payments
      WHERE company_id = ${caller.companyId} AND vendor_key = ${vendorKey} AND id <> ${before.id} LIMIT 1`);
    return {
      vendor: known?.vendor ?? vendor,
      vendorKey,
      invoiceNo: invoiceNo || null,
      invoiceKey: invoiceKeyOf(invoiceNo),
      note,
      receipts: receiptPaths
        ? await this.files.attachable(caller, receiptPaths, 'receiptPaths', before.receipts)
        : before.receipts,
    };
  }

  /** A payment uses up its trip's estimate, so by default it is charged to the budgets that held that estimate. */
  private async resolveTargets(caller: Caller, input: NewDirectPayment) {
    const trip = input.travelRequestId ? await this.getTrip(caller, input.travelRequestId) : undefined;
    const { deptId = trip?.deptId ?? caller.company.defaultDepartmentId, projectId = trip?.projectId ?? null } = input;
    enforce(caller.directory.refusalOfDepartment(deptId, 'deptId'));
    await this.projects.checkActive(caller, projectId);
    return { deptId, projectId };
  }

  private async getTrip({ companyId }: Caller, id: string) {
    const trip = await this.documents.find(companyId, id);
    if (trip?.kind !== 'travel_request' || !trip.everApproved) refuse('trip_unknown', { field: 'travelRequestId' });
    return this.trips.stored(trip);
  }
}
