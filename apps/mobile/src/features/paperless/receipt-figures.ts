import { fullInvoiceNo, type FileReading, type StoredFile } from '@defray/core';
import { compact, range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { ApiError, client, isPassing } from '@/lib/api';
import { isImage, uriOfFile, uriOfPage } from '@/lib/files';
import { markup, printableUri, type Content } from '@/lib/print';
import { factList } from './parts';

const invoiceFacts = (reading: FileReading, t: TFunction) =>
  factList([
    [t('documents.line.invoiceNo'), fullInvoiceNo(reading), 'wide'],
    [t('reading.seller'), compact([reading.seller, reading.sellerTaxId]).join(' · '), 'wide'],
    [t('reading.buyer'), compact([reading.buyer, reading.buyerTaxId]).join(' · '), 'wide'],
    [t('documents.line.date'), reading.date],
    [t('documents.line.total'), compact([reading.currency, reading.total]).join(' ')],
    [t('documents.line.tax'), reading.tax],
  ]);

/** Undefined for a damaged file, which must not keep the voucher from printing. A lost connection does. */
const pictureOf = (file: StoredFile, page: number) =>
  (isImage(file) ? uriOfFile(file) : uriOfPage(file, page)).then(
    (uri) => printableUri(uri, isImage(file) ? file.mimeType : 'image/jpeg'),
    (error) => (isPassing(error) ? Promise.reject(error) : undefined),
  );

/** Each try waits some seconds on the server. */
async function readingOf({ id }: Pick<StoredFile, 'id'>, tries = 5): Promise<FileReading> {
  const reading = await client.getFileReading({ params: { id } });
  if (reading.kind !== 'pending') return reading;
  if (tries === 1) throw new ApiError('timeout');
  return readingOf({ id }, tries - 1);
}

/** Each page of a file as a picture. An e-invoice that has no pages is given by its data. */
export async function figuresOf(file: StoredFile, caption: string, t: TFunction): Promise<Content> {
  const reading = isImage(file) ? undefined : await readingOf(file);
  const pages = reading?.pages ?? 1;
  const notShown = markup`<p>${t('voucher.notShown')}</p>`;
  const figure = (content: Content, page?: number) => {
    const place = page && pages > 1 && t('voucher.page', { page, pages });
    const look = reading && page ? 'wide' : '';
    return markup`<figure class="${look}"><p class="muted">${compact([caption, file.name, place]).join(' · ')}</p>${content}</figure>`;
  };
  if (pages === 0) return figure(reading?.kind === 'e_invoice' ? invoiceFacts(reading, t) : notShown);

  const figures = [];
  for (const page of range(1, pages + 1)) {
    const uri = await pictureOf(file, page);
    figures.push(figure(uri ? markup`<img src="${uri}" alt="">` : notShown, page));
  }
  return figures;
}
