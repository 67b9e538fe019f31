import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { anonymous, approveAll, draftClaim, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { leader, accountant, cashier, employee, hire, typeNamed } = await staffedCompany(server.url);
const colleague = await hire('Colleague');

const upload = (content: string, id = randomUUID()) =>
  employee.uploadFile({ params: { id }, query: { name: '发票.svg' }, body: Buffer.from(content) });
const setRate = (from: string, date: string, rate: string) => accountant.saveRate({ body: { from, date, rate } });

describe('receipts', () => {
  test('a receipt is its uploader’s alone until its claim opens it to others', async () => {
    const receipt = await upload('paper');
    await expect(anonymous(server.url).downloadFile(on(receipt))).rejects.toMatchObject({ status: 401 });
    await expect(leader.downloadFile(on(receipt))).rejects.toMatchObject({ status: 404 });
    await expect(recordExpense(colleague, { receiptPaths: [receipt.path] })).rejects.toMatchObject({
      code: 'file_unknown',
    });

    await submitClaim(employee, {}, { receiptPaths: [receipt.path] });
    expect(String(await leader.downloadFile(on(receipt)))).toBe('paper');
    await expect(colleague.downloadFile(on(receipt))).rejects.toMatchObject({ status: 404 });
  });

  test('a stored file can be sent again but never replaced', async () => {
    const receipt = await upload('original');
    expect(await upload('original', receipt.id)).toEqual(receipt);
    await expect(upload('forged', receipt.id)).rejects.toMatchObject({ status: 409 });
  });

  test('a file is never served as something that a browser would run', async () => {
    const { path } = await upload(
      '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"><script>0</script></svg>',
    );
    const { headers } = await fetch(server.url + path, {
      headers: { Authorization: `Bearer ${employee.session.accessToken}` },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('invoice numbers', () => {
  test('C11: a number is held once, however it is spelled, until its expense is deleted', async () => {
    const first = await recordExpense(employee, { amount: 88, invoiceNo: 'inv-0042' });
    const again = () => recordExpense(colleague, { amount: 95, date: '2026-03-04', invoiceNo: 'ＩＮＶ ００４２' });
    await expect(again()).rejects.toMatchObject({ status: 409, code: 'duplicate_invoice', field: 'invoiceNo' });
    await employee.deleteLine(on(first));
    expect((await again()).amount).toBe('95.00');
  });

  test('an expense that is sent again is no duplicate', async () => {
    const request = {
      params: { id: randomUUID() },
      body: { amount: 58, invoiceNo: '0077', receiptPaths: [(await upload('photo')).path] },
    };
    expect(await employee.saveLine(request)).toEqual(await employee.saveLine(request));
  });
});

describe('foreign currency', () => {
  test('C14: an expense converts at the rate of its own date', async () => {
    await setRate('USD', '2026-08-31', '7.10');
    await setRate('USD', '2026-09-01', '7.20');
    await setRate('USD', '2026-09-02', '7.30');
    expect(await recordExpense(employee, { currency: 'USD', date: '2026-09-01' })).toMatchObject({
      date: '2026-09-01',
      rateDate: '2026-09-01',
      homeAmount: '720.00',
    });
  });

  test('C4: a pending rate resolves by itself, and a submitted claim keeps its rate', async () => {
    const draft = await draftClaim(employee, {}, { amount: 10_000, currency: 'SGD', date: '2026-05-04' });
    expect(draft.lines).toMatchObject([{ ratePending: true, homeAmount: null }]);
    await setRate('SGD', '2026-05-04', '5.00');
    expect((await employee.getDocument(on(draft))).amount).toBe('50000.00');

    const claim = await employee.submitDocument(on(draft));
    await setRate('SGD', '2026-05-04', '5.50');
    const paid = await cashier.payDocument(on(await approveAll(claim, [leader, accountant])));
    expect(paid).toMatchObject({ lines: [{ homeAmount: '50000.00' }], payment: { amount: '50000.00' } });
    expect((await accountant.getSpendingReport()).total).toBe('50000.00');
  });
});

describe('standards', () => {
  test('an expense above its type’s limit needs a reason, and one at the limit does not', async () => {
    const { id: typeId } = await accountant.updateExpenseType(on(typeNamed('Taxi'), { perItemLimit: 500 }));
    expect((await recordExpense(employee, { typeId, amount: 500 })).overStandard).toBe(false);
    await expect(submitClaim(employee, {}, { typeId, amount: 650 })).rejects.toMatchObject({
      code: 'over_reason_required',
    });
    expect(await submitClaim(employee, {}, { typeId, amount: 650, overReason: 'Night flight' })).toMatchObject({
      flags: ['over_standard', 'missing_receipt'],
      lines: [{ overBy: '150.00' }],
    });
  });

  test('splitting a day over two claims hides nothing', async () => {
    const { id: typeId } = await accountant.updateExpenseType(on(typeNamed('Hotel'), { perDayLimit: 150 }));
    const sameDay = { typeId, amount: 90, date: '2026-06-01' };
    await submitClaim(employee, {}, sameDay);
    expect((await recordExpense(employee, sameDay)).overBy).toBe('30.00');
    expect((await recordExpense(colleague, sameDay)).overStandard).toBe(false);
  });
});

test('an edit of an expense that has since changed is refused', async () => {
  const line = await recordExpense(employee);
  await employee.saveLine(on(line, { amount: 45, version: line.version }));
  await expect(employee.saveLine(on(line, { amount: 54, version: line.version }))).rejects.toMatchObject({
    code: 'stale_version',
  });
  await expect(colleague.saveLine(on(line, { amount: 54 }))).rejects.toMatchObject({ status: 404 });
});

test.each([
  [{ amount: '1.005' }, 422, 'amount'],
  [{ amount: '12,50' }, 400, 'amount'],
  [{ taxAmount: '101' }, 422, 'taxAmount'],
  [{ date: '2026-02-30' }, 400, 'date'],
  [{ currency: 'RMB' }, 400, 'currency'],
  [{ typeId: randomUUID() }, 422, 'typeId'],
])('%o is refused at its field', async (fields, status, field) => {
  await expect(recordExpense(employee, fields)).rejects.toMatchObject({ status, field });
});
