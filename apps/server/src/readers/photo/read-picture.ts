import { pick } from 'es-toolkit';
import type { Sharp } from 'sharp';
import type { Findings } from '../findings';
import { readChinesePrint } from '../invoices/chinese-print';
import { INVOICE_QR, readChineseQr } from '../invoices/chinese-qr';
import { readReceipt } from '../receipts/receipt';
import { skim } from '../receipts/skim';
import { textOf, type Placed } from '../text-rows';
import type { GreyImage } from './ocr';
import { qrCodesIn } from './qr-codes';

export async function scan(picture: Sharp) {
  const { data, info } = await picture.greyscale().raw().toBuffer({ resolveWithObject: true });
  const image = { pixels: data, width: info.width, height: info.height };
  return { image, payload: (await qrCodesIn(image)).find((text) => INVOICE_QR.test(text)) };
}

async function recognise(image: GreyImage, isInvoice: boolean) {
  const page = await (await import('./ocr')).findPrint(image);
  await skim(page);
  if (isInvoice || page.rows().some((row) => textOf(row).includes('发票')))
    for (const row of page.isSentence.keys()) await page.read(row);
  return page.rows();
}

/** A photo or a page. Its text is recognised unless it is already known. */
export async function readPicture(picture: Sharp, knownRows?: Placed[][]): Promise<Findings> {
  const { image, payload } = await scan(picture);
  const rows = knownRows ?? (await recognise(image, payload !== undefined));
  const printed = readChinesePrint(rows);
  if (payload) return readChineseQr(payload, printed);
  if (!printed.invoiceNo || !printed.total) return readReceipt(rows);
  return {
    kind: 'receipt',
    ...pick(printed, ['invoiceNo', 'invoiceCode', 'date', 'currency', 'total', 'tax', 'seller']),
  };
}
