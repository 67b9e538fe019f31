import { range } from 'es-toolkit';
import type { Findings } from '../findings';
import { readChinesePrint } from '../invoices/chinese-print';
import { readAttachments } from '../invoices/invoice-xml';
import { checkPages } from '../limits';
import { textRowsOf } from '../text-rows';
import { PdfFile } from './pdf-file';

const INVOICE_ATTACHMENT = /^(factur-x|zugferd-invoice|xrechnung)\.xml$/i;
/** A scan has no text, or only its scanner's stamp. */
const MIN_ROWS = 3;

async function findingsIn(pdf: PdfFile): Promise<Findings> {
  const attached = readAttachments(pdf.attachments(INVOICE_ATTACHMENT)) ?? readAttachments(pdf.attachments(/\.xml$/i));
  if (attached) return attached;
  const rows = range(pdf.pages).flatMap((page) => textRowsOf(pdf.words(page)));
  const printed = readChinesePrint(rows);
  if (printed.invoiceNo && printed.date && printed.total) return printed;
  const { readPicture } = await import('../photo/read-picture');
  return readPicture(await pdf.picture(0), rows.length < MIN_ROWS ? undefined : rows);
}

export const readPdf = (bytes: Uint8Array) =>
  PdfFile.open(bytes, async (pdf): Promise<Findings> => {
    checkPages(pdf.pages);
    return { ...(await findingsIn(pdf)), pages: pdf.pages };
  });

export const pictureOfPage = (bytes: Uint8Array, page: number) => PdfFile.open(bytes, (pdf) => pdf.picture(page - 1));
