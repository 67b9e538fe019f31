import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { mapValues, range } from 'es-toolkit';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { ciiXml, digitalPrint, digitalXml, INVOICE, pdfOf, ublXml, type Printed } from '../../test';
import { ReaderProcess } from './reader-process';

const reader = new ReaderProcess();
afterAll(() => reader.close());
const read = (bytes: Buffer | string) => reader.read(async () => Buffer.from(bytes));
const photoOf = (page: Printed[]) => reader.draw(async () => pdfOf([page]), 1);

const { number, item, net, ...facts } = INVOICE;
const STATED = {
  kind: 'e_invoice',
  invoiceNo: number,
  ...facts,
  items: [{ name: item, quantity: '1', amount: net, taxPercent: '6' }],
};

const xml = (root: string, fields: Record<string, string>) =>
  `<${root}>${Object.entries(fields).reduce((all, [name, value]) => `${all}<${name}>${value}</${name}>`, '')}</${root}>`;

const zip = (parts: Record<string, string | Buffer>) =>
  Buffer.from(zipSync(mapValues(parts, (part) => Buffer.from(part))));

const ofdOf = (page: Printed[], parts = {}) =>
  zip({
    'OFD.xml': '<OFD/>',
    'Doc_0/Pages/Page_0/Content.xml': `<Page><Content><Layer>${page
      .map(
        ([text, x, y], id) =>
          `<TextObject ID="${id}" Boundary="${x} ${y} 90 9" Size="9"><TextCode><![CDATA[${text}]]></TextCode></TextObject>`,
      )
      .join('')}</Layer></Content></Page>`,
    ...parts,
  });

const OLDER_PRINT: Printed[] = [
  ['发票代码：', 420, 20],
  ['031001900511', 468, 20],
  ...digitalPrint({ ...INVOICE, number: '04875001' }),
];

describe('e-invoices', () => {
  const zugferd1 = ciiXml(INVOICE)
    .toString()
    .replaceAll('CrossIndustryInvoice', 'CrossIndustryDocument')
    .replaceAll('ExchangedDocument', 'HeaderExchangedDocument')
    .replaceAll('ApplicableHeader', 'ApplicableSupplyChain')
    .replaceAll('HeaderMonetary', 'Monetary');
  const attachments = { 'earlier.xml': ublXml({ ...INVOICE, number: '1' }), 'Factur-X.xml': ciiXml(INVOICE) };

  test.each([
    ['UBL', 'EUR', ublXml(INVOICE)],
    ['CII', 'EUR', ciiXml(INVOICE)],
    ['ZUGFeRD 1', 'EUR', zugferd1],
    ['Factur-X, whatever its page says', 'EUR', pdfOf([[['Total 9.99', 20, 20]]], { attachments })],
    ['fully digital XML', 'CNY', digitalXml(INVOICE)],
    ['the same in GBK', 'CNY', iconv.encode(digitalXml(INVOICE).toString().replace('utf-8', 'GBK'), 'gbk')],
    ['a fully digital PDF', 'CNY', pdfOf([digitalPrint(INVOICE)])],
    ['an OFD with only its print', 'CNY', ofdOf(digitalPrint(INVOICE))],
  ])('%s', async (_, currency, bytes) => expect(await read(bytes)).toMatchObject({ ...STATED, currency }));

  test('credit notes and red invoices are negative', async () => {
    const red = { ...INVOICE, net: '-400.00', tax: '-24.00', total: '-424.00' };
    const files = [
      ublXml(INVOICE, 'CreditNote'),
      ciiXml(INVOICE, '381'),
      ciiXml(red, '381'),
      pdfOf([digitalPrint(red)]),
    ];
    for (const file of files) expect(await read(file)).toMatchObject({ total: '-424.00', tax: '-24.00' });
  });

  test('an older PDF keeps its code and leading zeros, and a person has no tax id', async () => {
    expect(await read(pdfOf([OLDER_PRINT]))).toMatchObject({ invoiceCode: '031001900511', invoiceNo: '04875001' });
    const personal = pdfOf([digitalPrint({ ...INVOICE, buyer: '个人', buyerTaxId: '' })]);
    expect(await read(personal)).toMatchObject({ ...STATED, buyer: '个人', buyerTaxId: null });
  });

  test('an OFD gives its tags, its attached XML or its XBRL', async () => {
    const refs = (...ids: number[]) => ids.map((id) => `<ObjectRef>${id}</ObjectRef>`).join('');
    const page = ['0077', '2026年11月03日', '¥', '57'].map((text): Printed => [text, 0, 0]);
    for (const parts of [
      {
        'Doc_0/Tags/CustomTag.xml': xml('root', {
          InvoiceNo: refs(0),
          IssueDate: refs(1),
          TaxInclusiveTotalAmount: refs(2, 3),
        }),
      },
      {
        'Doc_0/Tags/Tag.xml': '<broken',
        'Doc_0/Attachs/original_invoice.xml': xml('eInvoice', {
          InvoiceNo: '0077',
          IssueDate: '2026年11月03日',
          TaxInclusiveTotalAmount: '57.00',
          TaxTotalAmount: '***',
        }),
      },
      {
        'Doc_0/Attachs/rai.xml': xml('xbrl', {
          ElectronicInvoiceRailwayETicketNumber: '0077',
          DateOfIssue: '2026-11-03',
          Fare: '57',
        }),
      },
    ])
      expect(await read(ofdOf(page, parts))).toMatchObject({
        invoiceNo: '0077',
        date: '2026-11-03',
        total: '57.00',
        tax: null,
      });
  });
});

describe('photos', () => {
  const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: wasm } });
  const withQr = async (page: Printed[], payload: string) =>
    sharp(await photoOf(page))
      .composite([{ input: Buffer.from((await writeBarcode(payload, { scale: 5 })).svg), left: 80, top: 40 }])
      .toBuffer();

  test('a QR code gives the total, unless it leaves out the tax and the print does not tell it', async () => {
    const digital = await withQr([], `01,32,,${number},424.00,20261103,,9B52`);
    expect(await reader.hasInvoiceCode(async () => digital)).toBe(true);
    expect(await read(digital)).toMatchObject({
      kind: 'e_invoice',
      invoiceNo: number,
      date: '2026-11-03',
      total: '424.00',
    });
    const older = '01,10,031001900511,04875001,400,20261103,77669856890717802165,64CF,';
    expect(await read(await withQr([], older))).toMatchObject({ invoiceNo: '04875001', total: null });
    expect(await read(await withQr(OLDER_PRINT, older))).toMatchObject({
      total: '424.00',
      tax: '24.00',
      seller: INVOICE.seller,
    });
  });

  test.each([4, 90, 180])('a Chinese till receipt, turned by %i°', async (degrees) => {
    const rows = [
      '老王牛肉面馆',
      '时间：2026-11-03 12:31',
      '牛肉面 2 56.00',
      '合计：56.00元',
      '现金：100.00',
      '找零：44.00',
    ];
    const photo = sharp(await photoOf(rows.map((text, row) => [text, 200, 100 + 16 * row])));
    expect(await read(await photo.rotate(degrees, { background: '#876' }).toBuffer())).toMatchObject({
      kind: 'receipt',
      seller: '老王牛肉面馆',
      date: '2026-11-03',
      total: '56.00',
      currency: 'CNY',
    });
  });

  test('a plain PDF is read as a receipt', async () => {
    const reading = await read(
      pdfOf([
        [
          ['Harbour Cabs Ltd', 20, 20],
          ['3 Nov 2026', 20, 40],
        ],
        [['Total GBP 18.40', 20, 20]],
      ]),
    );
    expect(reading).toMatchObject({ kind: 'receipt', pages: 2, total: '18.40', currency: 'GBP', date: '2026-11-03' });
  });
});

describe('a file that is not read says why', () => {
  const key = `<${'ab'.repeat(32)}>`;
  const locked = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >>`;
  const blank = () => sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });

  test.each([
    ['damaged', '%PDF-1.7 and no more'],
    ['damaged', ofdOf([]).subarray(0, 60)],
    ['damaged', ublXml(INVOICE).subarray(0, 400)],
    ['too_large', '<a>'.repeat(100) + '</a>'.repeat(100)],
    ['encrypted', pdfOf([[]], { trailer: locked })],
    ['unknown', 'Dear accounts team'],
    ['unknown', '<svg><script>alert(1)</script></svg>'],
    ['unknown', zip({ 'word/document.xml': '<document/>' })],
    ['doctype', '<!DOCTYPE Invoice [<!ENTITY other SYSTEM "other.txt">]><Invoice>&other;</Invoice>'],
    ['too_many_pages', pdfOf(range(101).map(() => []))],
    ['too_large', ofdOf([], { 'Doc_0/Res/filler.xml': Buffer.alloc(51 * 2 ** 20) })],
  ])('%s (%#)', (reason, bytes) => expect(read(bytes)).rejects.toMatchObject({ reason }));

  test('a picture that is blank, or too large', async () => {
    const jpeg = await blank().jpeg().toBuffer();
    expect(await read(jpeg)).toMatchObject({ kind: 'unread', reason: 'nothing_found' });
    jpeg.writeUInt32BE(0x3000_3000, jpeg.indexOf('ffc0', 0, 'hex') + 5);
    await expect(read(jpeg)).rejects.toMatchObject({ reason: 'too_many_pixels' });
  });

  test.each([{ seconds: 0.05 }, { memoryMb: 10 }])('past the limit of %o', async (limits) => {
    const limited = new ReaderProcess(limits);
    const attempts = await Promise.allSettled(range(2).map(() => limited.read(() => blank().jpeg().toBuffer())));
    expect(attempts).toMatchObject(range(2).map(() => ({ reason: { reason: 'too_demanding' } })));
    limited.close();
  });
});

test('the process starts with the first file, ends when it is idle, and starts again', async () => {
  const processes = () => process.getActiveResourcesInfo().filter((kind) => kind === 'ProcessWrap').length;
  reader.close();
  const lazy = new ReaderProcess({ idleSeconds: 0.05 });
  for (const total of ['1.00', '2.00']) {
    await expect.poll(processes, { timeout: 10_000 }).toBe(0);
    expect(await lazy.read(async () => ublXml({ ...INVOICE, total }))).toMatchObject({ total });
    expect(processes()).toBe(1);
  }
  lazy.close();
});
