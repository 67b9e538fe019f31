import { randomInt } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  anonymous,
  digitalPrint,
  digitalXml,
  foundCompany,
  INVOICE,
  on,
  pdfOf,
  recordExpense,
  signUp,
  staffedCompany,
  submitClaim,
  ublXml,
  upload,
} from '../../test';
import { startServer } from '../../test/server';
import { FileReadings, READING_LEASE_MS } from '../files/file-readings';
import { MINUTE_MS } from '../platform/clock';
import { Jobs } from '../platform/jobs/jobs';
import { Unreadable } from '../platform/unreadable';
import { ReaderProcess } from '../readers/reader-process';

const server = await startServer();
const { admin, employee, leader, hire } = await staffedCompany(server.url);
const colleague = await hire('Mei Chen');
await admin.updateCompany({ body: { legalName: '港湾仪器(上海)有限公司', taxId: '91310000 ma0000002y' } });

const invoice = (changes = {}) => ({ ...INVOICE, number: `263120000000${randomInt(1e7, 1e8)}`, ...changes });

async function flagsOf(files: Buffer[], fields: object) {
  const stored = await Promise.all(files.map((bytes) => upload(employee, bytes)));
  await Promise.all(stored.map((file) => employee.getFileReading(on(file))));
  const receiptPaths = stored.map(({ path }) => path);
  return (await recordExpense(employee, { amount: INVOICE.total, receiptPaths, ...fields })).invoiceFlags;
}

test('C16: a file, its reading and its pages are for those who may read its expense', async () => {
  const bytes = pdfOf([digitalPrint(invoice())]);
  const file = await upload(employee, bytes);
  for (const route of ['downloadFile', 'getFileReading', 'downloadFilePage']) {
    await expect(anonymous(server.url)[route](on(file))).rejects.toMatchObject({ status: 401 });
    await expect(leader[route](on(file))).rejects.toMatchObject({ status: 404 });
  }
  await submitClaim(employee, {}, { receiptPaths: [file.path] });
  expect(await leader.downloadFile(on(file))).toEqual(bytes);
  expect(await leader.getFileReading(on(file))).toMatchObject({ total: '424.00', pages: 1 });
  expect((await leader.downloadFilePage(on(file))).toString('hex', 0, 2)).toBe('ffd8');
  await expect(leader.downloadFilePage({ ...on(file), query: { page: 2 } })).rejects.toMatchObject({ status: 404 });
});

test('a damaged file stays attached, with the reason', async () => {
  const file = await upload(employee, Buffer.from('%PDF-1.4 cut short'));
  expect(await employee.getFileReading(on(file))).toMatchObject({ kind: 'unread', reason: 'damaged' });
  expect((await recordExpense(employee, { receiptPaths: [file.path] })).receipts).toEqual([file]);
});

test.each([
  [{}, {}, []],
  [{}, { amount: '300' }, []],
  [{}, { amount: '424.01' }, ['above_invoice']],
  [{}, { currency: 'USD' }, ['other_invoice_currency']],
  [{}, { invoiceNo: '0001' }, ['other_invoice_no']],
  [{}, { invoiceNo: null }, ['other_invoice_no']],
  [{ buyerTaxId: '91110000MA0000003Z' }, {}, ['other_buyer']],
  [{ buyer: '个人', buyerTaxId: '' }, {}, ['other_buyer']],
  [{ buyerTaxId: '' }, {}, []],
])('an invoice with %o on an expense with %o raises %o', async (changes, fields, flags) => {
  const stated = invoice(changes);
  expect(await flagsOf([digitalXml(stated)], { invoiceNo: stated.number, ...fields })).toEqual(flags);
});

test('two invoices add up, and one in two formats counts once', async () => {
  const [one, other, third] = [invoice(), invoice(), invoice()];
  expect(await flagsOf([digitalXml(one), digitalXml(other)], { amount: '848', invoiceNo: other.number })).toEqual([]);
  const twice = [digitalXml(third), pdfOf([digitalPrint(third)])];
  expect(await flagsOf(twice, { amount: '848', invoiceNo: third.number })).toEqual(['above_invoice']);
  expect(await flagsOf([pdfOf([digitalPrint(one)])], { invoiceNo: one.number })).toEqual(['possible_duplicate']);
});

test('a claim that was submitted before its file was read gets its flags, though the server stopped meanwhile', async () => {
  const stopped = vi.spyOn(server.app.get(FileReadings), 'check').mockImplementationOnce(() => undefined);
  onTestFinished(() => stopped.mockRestore());
  const stated = invoice();
  const file = await upload(employee, digitalXml(stated));
  const claim = await submitClaim(employee, {}, { amount: '500', invoiceNo: stated.number, receiptPaths: [file.path] });
  expect(claim.flags).not.toContain('above_invoice');

  server.clock.advance(READING_LEASE_MS);
  await server.app.get(Jobs).runDue();
  await expect
    .poll(() => server.db.rows(sql`SELECT id FROM files WHERE read_due_at IS NOT NULL`), { timeout: 20_000 })
    .toEqual([]);
  const after = await leader.getDocument(on(claim));
  expect(after.flags).toEqual([...claim.flags, 'above_invoice']);
  expect(after.lines).toMatchObject([{ invoiceFlags: ['above_invoice'], amount: '500.00', version: 1 }]);
});

test('expenses that are saved while their files are being read all get their flags', async () => {
  const lines = await Promise.all(
    Array.from({ length: 12 }, async () => {
      const file = await upload(employee, ublXml(invoice()));
      const line = await recordExpense(employee, { typeId: null, receiptPaths: [file.path] });
      await employee.getFileReading(on(file));
      return employee.getLine(on(line));
    }),
  );
  for (const { invoiceFlags } of lines) expect(invoiceFlags).toContain('other_invoice_no');
});

test('the same file, or the same merchant, date and amount, is a possible duplicate while both exist', async () => {
  const lunch = { merchant: 'Corner Noodles', date: '2026-11-03', amount: '38' };
  const first = await recordExpense(colleague, lunch);
  expect((await recordExpense(employee, { ...lunch, amount: '39' })).invoiceFlags).toEqual([]);
  const second = await recordExpense(employee, { ...lunch, merchant: 'CORNER noodles' });
  expect(second.invoiceFlags).toEqual(['possible_duplicate']);
  await colleague.deleteLine(on(first));
  expect((await employee.getLine(on(second))).invoiceFlags).toEqual([]);
  expect((await submitClaim(colleague, {}, lunch)).flags).toContain('possible_duplicate');

  expect(await flagsOf([Buffer.from('a scan')], {})).toEqual([]);
  expect(await flagsOf([Buffer.from('a scan')], {})).toEqual(['possible_duplicate']);
});

test('a used number names its claim only to those who may read it, and offers another seller a way out', async () => {
  const claim = await submitClaim(employee, {}, { invoiceNo: 'A-108', merchant: 'Fjord Hotel' });
  const refused = (person, merchant) =>
    recordExpense(person, { invoiceNo: 'a108', merchant }).catch(({ params }) => params);
  expect(await refused(leader, 'FJORD HOTEL AS')).toEqual({ invoiceNo: 'a108', document: claim.number });
  expect(await refused(colleague, '')).toEqual({ invoiceNo: 'a108' });
  expect(await refused(colleague, 'City Cabs')).toEqual({ invoiceNo: 'a108', withSeller: 'a108 (City Cabs)' });

  const file = digitalXml(invoice({ number: 'A108' }));
  expect(await flagsOf([file], { invoiceNo: 'a108 (City Cabs)' })).toEqual(['shared_invoice_no']);
});

test.each([
  [2, { kind: 'e_invoice', total: '424.00' }],
  [3, { kind: 'unread', reason: 'too_demanding' }],
])('a file gets three tries: after hitting a limit %i times it is %o', async (times, reading) => {
  const read = vi.spyOn(ReaderProcess.prototype, 'read');
  onTestFinished(() => read.mockRestore());
  for (let time = 0; time < times; time++)
    read.mockRejectedValueOnce(new Unreadable('Too slow', { reason: 'too_demanding' }));
  const { id } = await upload((await foundCompany(await signUp(server.url, 'Ada'))).admin, digitalXml(invoice()));
  const stored = () => expect.poll(() => server.db.row(sql`SELECT * FROM files WHERE id = ${id}`), { timeout: 20_000 });

  for (const [tries, minutes] of [
    [1, 2],
    [2, 15],
  ]) {
    await stored().toMatchObject({ reading: { kind: 'pending', tries } });
    server.clock.advance(minutes * MINUTE_MS);
    await server.app.get(Jobs).runDue();
  }
  await stored().toMatchObject({ reading, readDueAt: null });
  expect(read).toHaveBeenCalledTimes(3);
});

test('requesting a page image returns 503 while the file has not been read', async () => {
  const read = vi.spyOn(ReaderProcess.prototype, 'read').mockRejectedValue(new Error('The reader process exited'));
  onTestFinished(() => read.mockRestore());
  const { admin: uploader } = await foundCompany(await signUp(server.url, 'Ada'));
  const file = await upload(uploader, pdfOf([digitalPrint(invoice())]));

  await expect(uploader.downloadFilePage(on(file))).rejects.toMatchObject({ status: 503, code: 'file_being_read' });
});
