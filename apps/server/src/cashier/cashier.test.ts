import { randomUUID } from 'node:crypto';
import { dateIn, shiftDate } from '@defray/core';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { approvedAdvance, approvedClaim, approvedTrip, offsetting, on, paidAdvance } from '../../test';
import { accountNumber, recordExpense, staffedCompany, submitAdvance, submitClaim, type Staff } from '../../test';
import { digitalXml, INVOICE, upload } from '../../test/invoices';
import { startServer } from '../../test/server';
import { readXml } from '../platform/xml';

const server = await startServer();
const today = dateIn('Asia/Shanghai', new Date());
const yesterday = shiftDate(today, -1);
const because = { comment: 'Entered by mistake' };
const POLL_OPTIONS = { timeout: 15_000 };

const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
const runOf = (...documents: { id: string }[]) => ({ body: { items: documents.map(({ id }) => ({ id })) } });
const rowsOf = (csv: Buffer) => parse(csv, { bom: true, columns: true });

async function payVendor({ cashier, typeNamed }: Staff, fields = {}) {
  const deptId = (await cashier.listDepartments()).items[0].id;
  return cashier.recordDirectPayment({
    body: { vendor: 'Acme Ltd.', amount: '1000', typeId: typeNamed('Hotel').id, deptId, ...fields },
  });
}

describe('pay runs', () => {
  test('a run locks its documents and reserves their offsets until it is cancelled', async () => {
    const staff = await staffedCompany(server.url);
    const { cashier, accountant, employee } = staff;
    const advance = await paidAdvance(staff, employee, '500');
    const claim = await approvedClaim(staff, employee, '900', offsetting(advance, '300'));
    const other = await approvedClaim(staff, employee, '400', offsetting(advance, '400'));
    expect((await cashier.listPayables()).items).toMatchObject([{ payable: '600.00' }, { offset: '200.00' }]);

    const run = await cashier.createPayRun(runOf(claim));
    await refused(cashier.payDocument(on(claim)), 'in_pay_run');
    await refused(accountant.sendBackDocument(on(claim, because)), 'in_pay_run');
    await refused(employee.switchAccount(on(claim)), 'in_pay_run');
    await refused(cashier.createPayRun(runOf(other, claim)), 'in_pay_run');
    await refused(cashier.payDocument(on(other)), 'advance_reserved');
    await refused(cashier.recordRepayment(on(advance, { amount: '200.01' })), 'advance_reserved');
    await refused(accountant.writeOffAdvance(on(advance, because)), 'advance_reserved');
    await refused(cashier.reversePayment(on(advance, because)), 'advance_reserved');

    await cashier.cancelPayRun(on(run));
    await refused(cashier.markPayRunPaid(on(run)), 'pay_run_closed');
    await refused(cashier.downloadBankFile(on(run)), 'pay_run_closed');
    expect((await cashier.payDocument(on(other))).payment.amount).toBe('0.00');
  });

  test('a run is marked paid without what the bank refused, from its own account’s subject', async () => {
    const staff = await staffedCompany(server.url);
    const { cashier, accountant, employee } = staff;
    const subject = await accountant.createSubject({ body: { code: '1020', name: 'Second bank' } });
    const account = { number: '6222000011112222', subjectId: subject.id };
    await refused(
      cashier.addPayingAccount({ body: { ...account, subjectId: staff.typeNamed('Taxi').subjectId } }),
      'subject_not_for_account',
    );
    await cashier.addPayingAccount({ body: account });
    await refused(
      accountant.createExpenseType({ body: { name: 'Odd', subjectId: subject.id } }),
      'subject_not_pairable',
    );

    const advance = await paidAdvance(staff, employee, '1000');
    const short = await approvedClaim(staff, employee, '700', offsetting(advance, '1000'));
    const bounced = await approvedClaim(staff, employee, '250', offsetting(advance, '100'));
    const asked = await approvedAdvance(staff, employee, '80');
    const run = await cashier.createPayRun(runOf(short, bounced, asked));
    expect(run).toMatchObject({ count: 3, total: '230.00' });
    await cashier.recordRepayment(on(advance, { amount: '200' }));

    const proof = await cashier.uploadFile({ params: { id: randomUUID() }, body: Buffer.from('slip') });
    const paid = await cashier.markPayRunPaid(on(run, { refusedIds: [bounced.id], proofPaths: [proof.path] }));
    expect(paid).toMatchObject({ status: 'paid', count: 2, total: '80.00' });
    expect(await cashier.getDocument(on(advance))).toMatchObject({
      outstanding: '100.00',
      due: '100.00',
      reserved: '0.00',
    });
    expect((await cashier.listPayables()).items).toMatchObject([{ id: bounced.id, notOffset: '80.00' }]);
    expect((await accountant.getVouchers(on(asked))).posted[0].postings.map(({ code }) => code)).toEqual([
      '1250',
      '1020',
    ]);
    expect(String(await accountant.downloadFile(on(proof)))).toBe('slip');
    await refused(employee.downloadFile(on(proof)), 'not_found');
  });

  describe('a transfer that the bank refused', () => {
    async function refuseOneOfTwoTransfers() {
      const staff = await staffedCompany(server.url);
      const refusedClaim = await approvedClaim(staff, staff.employee, '250');
      const paidClaim = await approvedClaim(staff, staff.employee, '80');
      const run = await staff.cashier.createPayRun(runOf(refusedClaim, paidClaim));
      await staff.cashier.markPayRunPaid(on(run, { refusedIds: [refusedClaim.id] }));
      return { ...staff, refusedClaim };
    }

    test('is marked on the desk', async () => {
      const { cashier, refusedClaim } = await refuseOneOfTwoTransfers();
      expect((await cashier.listPayables()).items).toMatchObject([{ id: refusedClaim.id, refused: true }]);
    });

    test('is reported to the payee', async () => {
      const { employee, refusedClaim } = await refuseOneOfTwoTransfers();
      await server.deliverEvents();
      const { items } = await employee.listNotifications();
      expect(items.filter(({ kind }) => kind === 'transfer_refused')).toMatchObject([
        { document: { id: refusedClaim.id } },
      ]);
    });

    test('is no longer marked once the payee has switched account', async () => {
      const { cashier, employee, refusedClaim } = await refuseOneOfTwoTransfers();
      const account = await employee.addBankAccount({ body: { number: accountNumber('7777') } });
      await employee.switchAccount(on(refusedClaim, { accountId: account.id }));
      expect((await cashier.listPayables()).items).toMatchObject([{ id: refusedClaim.id, refused: false }]);
    });
  });

  test('the desk can offset all that is outstanding, and what it lists is paid as listed', async () => {
    const staff = await staffedCompany(server.url);
    const { cashier, employee } = staff;
    const advance = await paidAdvance(staff, employee, '500');
    await approvedClaim(staff, employee, '200', offsetting(advance, '50'));
    await approvedClaim(staff, employee, '100', offsetting(advance, '500'));
    await approvedClaim(staff, employee, '900');
    const { items } = await cashier.listPayables({ query: { offsets: 'all' } });
    expect(items.map(({ payable }) => payable)).toEqual(['0.00', '0.00', '700.00']);
    const run = await cashier.createPayRun({
      body: { items: items.map(({ id, offsets }) => ({ id, offsets })), paid: {} },
    });
    expect([run.total, (await cashier.getDocument(on(advance))).status]).toEqual(['700.00', 'repaid']);

    await server.deliverEvents();
    const told = (await employee.listNotifications()).items.slice(0, 2);
    expect(told).toMatchObject([{ kind: 'you_were_paid', params: { amount: '700.00' } }, { kind: 'offset_in_full' }]);
  });

  test('bank files hold each transfer, and pain.001 has its elements in order and the right control sum', async () => {
    const staff = await staffedCompany(server.url, { homeCurrency: 'EUR' });
    const { cashier } = staff;
    const [payee, paidInCash] = [await staff.hire('Jörg <Söhne> & Co'), await staff.hire('Kai')];
    await payee.addBankAccount({ body: { number: 'DE89 3704 0044 0532 0130 00' } });
    await cashier.addPayingAccount({ body: { number: 'NL91ABNA0417164300', bic: 'abnanl2a' } });
    const claims = [
      await approvedClaim(staff, payee, '0.10', { title: '=1+1' }),
      await approvedClaim(staff, payee, '50.20', offsetting(await paidAdvance(staff, payee, '50'), '50')),
      await approvedClaim(staff, paidInCash, '9'),
    ];
    const run = await cashier.createPayRun(runOf(...claims));
    const file = (format) => cashier.downloadBankFile({ ...on(run), query: { format } });
    expect(rowsOf(await file('csv'))).toMatchObject([
      { 'Account number': 'DE89370400440532013000', Amount: '0.10', Purpose: "'=1+1" },
      { Amount: '0.20', Reference: claims[1].number },
    ]);
    await refused(staff.admin.downloadBankFile(on(run)), 'not_allowed');

    for (const [format, bic, date] of [
      ['pain.001.001.03', 'BIC', 'ReqdExctnDt'],
      ['pain.001.001.09', 'BICFI', 'ReqdExctnDt/Dt'],
    ]) {
      const bytes = await file(format);
      const message = readXml(bytes).first('CstmrCdtTrfInitn');
      const namesIn = (path: string) =>
        message
          .first(path)
          .children.map(({ name }) => name)
          .join(' ');
      expect(String(bytes)).toContain(`xmlns="urn:iso:std:iso:20022:tech:xsd:${format}"`);
      expect(namesIn('GrpHdr')).toBe('MsgId CreDtTm NbOfTxs CtrlSum InitgPty');
      expect(namesIn('PmtInf')).toBe(
        'PmtInfId PmtMtd NbOfTxs CtrlSum PmtTpInf ReqdExctnDt Dbtr DbtrAcct DbtrAgt ChrgBr CdtTrfTxInf CdtTrfTxInf',
      );
      expect(namesIn('PmtInf/CdtTrfTxInf')).toBe('PmtId Amt Cdtr CdtrAcct RmtInf');
      const paths = [
        'GrpHdr/NbOfTxs',
        'GrpHdr/CtrlSum',
        'PmtInf/CtrlSum',
        `PmtInf/${date}`,
        `PmtInf/DbtrAgt/FinInstnId/${bic}`,
        'PmtInf/CdtTrfTxInf/Cdtr/Nm',
      ];
      expect(paths.map((path) => message.textAt(path))).toEqual(['2', '0.30', '0.30', today, 'ABNANL2A', payee.name]);
    }
  });
});

describe('vendor payments', () => {
  test('C34: they are apart from claims, and one vendor stays one', async () => {
    const staff = await staffedCompany(server.url);
    await staff.cashier.payDocument(on(await approvedClaim(staff, staff.employee, '1760')));
    await payVendor(staff);
    expect((await payVendor(staff, { vendor: 'ACME  ltd', amount: 160 })).vendor).toBe('Acme Ltd.');
    expect((await staff.accountant.getSpendingReport({ query: { by: 'type' } })).total).toBe('1760.00');
    expect((await staff.cashier.listVendors()).items).toHaveLength(1);
    expect((await staff.accountant.listDirectPayments()).items.map(({ amount }) => amount)).toEqual([
      '160.00',
      '1000.00',
    ]);
    expect((await payVendor(staff)).possibleDuplicate).toBe(true);
    await refused(payVendor(staff, { amount: 0 }), 'amount_not_positive');
  });

  test('a file that another payment holds marks a possible duplicate, until that payment is reversed', async () => {
    const staff = await staffedCompany(server.url);
    const uploadScan = async () => [(await upload(staff.cashier, Buffer.from('scanned invoice'))).path];
    const first = await payVendor(staff, { amount: '10', receiptPaths: await uploadScan() });
    const second = await payVendor(staff, { amount: '20', receiptPaths: await uploadScan() });
    expect([first.possibleDuplicate, second.possibleDuplicate]).toEqual([false, true]);

    await staff.cashier.reverseDirectPayment(on(first, because));
    expect((await staff.cashier.getDirectPayment(on(second))).possibleDuplicate).toBe(false);
  });

  test('an e-invoice that an expense holds marks a possible duplicate, also if it was attached unread', async () => {
    const staff = await staffedCompany(server.url);
    const { cashier, employee } = staff;
    const cashierFile = await upload(cashier, digitalXml(INVOICE));
    const payment = await payVendor(staff, { receiptPaths: [cashierFile.path] });
    const employeeFile = await upload(employee, digitalXml(INVOICE));
    await expect
      .poll(() => employee.getFileReading(on(employeeFile)), POLL_OPTIONS)
      .toMatchObject({ kind: 'e_invoice' });
    await recordExpense(employee, { receiptPaths: [employeeFile.path] });

    await expect
      .poll(() => cashier.getDirectPayment(on(payment)), POLL_OPTIONS)
      .toMatchObject({ possibleDuplicate: true });
  });

  test('an expense with the file of a vendor payment is a possible duplicate', async () => {
    const staff = await staffedCompany(server.url);
    const scan = Buffer.from('scanned invoice');
    await payVendor(staff, { receiptPaths: [(await upload(staff.cashier, scan)).path] });

    const claim = await submitClaim(staff.employee, {}, { receiptPaths: [(await upload(staff.employee, scan)).path] });

    expect(claim.flags).toContain('possible_duplicate');
  });

  test('an expense with the vendor, date and amount of a vendor payment is a possible duplicate', async () => {
    const staff = await staffedCompany(server.url);
    const { vendor, paidAt, amount } = await payVendor(staff);

    const claim = await submitClaim(staff.employee, {}, { merchant: vendor, date: paidAt, amount });

    expect(claim.flags).toContain('possible_duplicate');
  });

  test('an invoice number is held once across expenses and vendor payments, until a reversal frees it', async () => {
    const staff = await staffedCompany(server.url);
    await recordExpense(staff.employee, { invoiceNo: 'A-1' });
    await refused(payVendor(staff, { invoiceNo: 'a 1' }), 'duplicate_invoice');
    const trip = await approvedTrip(staff.employee, [staff.leader]);
    const payment = await payVendor(staff, { invoiceNo: 'B-2', amount: 10, travelRequestId: trip.id });
    await server.expectInvariants();
    await refused(staff.cashier.updateDirectPayment(on(payment, { invoiceNo: 'A1' })), 'duplicate_invoice');
    await refused(recordExpense(staff.employee, { invoiceNo: 'b2' }), 'duplicate_invoice');

    await staff.cashier.reverseDirectPayment(on(payment, because));
    await refused(staff.cashier.reverseDirectPayment(on(payment, because)), 'already_reversed');
    const race = await Promise.allSettled([
      recordExpense(staff.employee, { invoiceNo: 'B2' }),
      payVendor(staff, { invoiceNo: 'B2' }),
    ]);
    expect(race.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});

test('every kind of entry is exported under its own name, and a closed period takes none', async () => {
  const staff = await staffedCompany(server.url);
  const { cashier, accountant, employee } = staff;
  const advance = await cashier.payDocument(on(await approvedAdvance(staff, employee, '500'), { paidOn: yesterday }));
  const payment = await payVendor(staff, { paidAt: yesterday, invoiceNo: 'INV-7' });
  await accountant.closeBooks({ body: { closedThrough: yesterday } });
  await refused(cashier.recordRepayment(on(advance, { amount: '1', paidOn: yesterday })), 'period_closed');
  await refused(payVendor(staff, { paidAt: yesterday }), 'period_closed');

  await cashier.recordRepayment(on(advance, { amount: '100' }));
  await accountant.writeOffAdvance(on(advance, because));
  await cashier.reverseDirectPayment(on(payment, because));
  const csv = String(
    await accountant.downloadJournalBatch(on(await accountant.createJournalBatch({ body: { layout: 'csv' } }))),
  );
  for (const memo of ['Advance AD-', 'Repayment AD-', 'Write-off AD-', 'Reversal: Vendor payment Acme', 'INV-7'])
    expect(csv).toContain(memo);
  expect((await cashier.listPaymentHistory({ query: { search: '400' } })).items).toMatchObject([
    { kind: 'write_off', party: 'Lin Wu' },
  ]);
});

test('the history finds an amount as it is displayed or typed', async () => {
  const staff = await staffedCompany(server.url);
  await payVendor(staff, { amount: '1160.50' });
  await payVendor(staff, { amount: '116050' });
  for (const search of ['1160.5', '¥1,160.50', '−¥1,160.50', '1160,50', '1.160,50']) {
    const { items } = await staff.cashier.listPaymentHistory({ query: { search } });
    expect(items, search).toMatchObject([{ amount: '1160.50' }]);
  }
});

test('open advances are imported once, without approval or export, and settle like any other', async () => {
  const staff = await staffedCompany(server.url);
  const { cashier, accountant, employee } = staff;
  const query = { kind: 'advances' } as const;
  const stranger = await accountant.previewImport({
    query,
    body: Buffer.from('Name,Amount,Date\nNobody,5,2026-01-02'),
  });
  expect(stranger.rows[0].problems[0].code).toBe('holder_unknown');

  await accountant.closeBooks({ body: { closedThrough: yesterday } });
  const body = Buffer.from(
    `员工借款余额表\n借款人;余额;借款日期;事由;应还日期\nlin wu;1.200,50;2025/3/1;备用金;2025/4/1\n\n${staff.leader.email};300;2025-04-01;`,
  );
  await accountant.applyImport({ query, body });
  const [own, leaders] = (await cashier.listAdvances()).items;
  expect(own).toMatchObject({ applicantId: employee.id, outstanding: '1200.50', paidAt: '2025-03-01' });
  await refused(accountant.createJournalBatch(), 'nothing_to_export');
  expect([own.overdue, (await submitAdvance(employee, '5')).flags]).toEqual([true, ['overdue_advance']]);

  await cashier.payDocument(on(await approvedClaim(staff, employee, '200', offsetting(own, '200'))));
  for (const again of [body, await accountant.exportTable({ query })])
    await accountant.applyImport({ query, body: again });
  expect((await cashier.listAdvances()).total).toBe('1300.50');
  expect((await cashier.reversePayment(on(leaders, because))).status).toBe('closed');
});

test('a pay run takes up to 1,000 documents', async () => {
  const { cashier } = await staffedCompany(server.url);
  const create = (length: number) =>
    cashier.createPayRun(runOf(...Array.from({ length }, () => ({ id: randomUUID() }))));
  await expect(create(1001)).rejects.toMatchObject({ code: 'malformed', field: 'items' });
  await refused(create(1000), 'not_found');
});
