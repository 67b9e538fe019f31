import type { FileReading } from '@defray/core';
import { fileTypeFromBuffer } from 'file-type';
import { Unreadable } from '../platform/unreadable';
import { looksLikeXml, readXml } from '../platform/xml';
import { readingOf, type Findings } from './findings';
import { readInvoiceXml } from './invoices/invoice-xml';

const PHOTO_TYPES = /^image\/(jpeg|png|webp|gif|tiff|avif)$/;

const isPhoto = async (bytes: Buffer) => PHOTO_TYPES.test((await fileTypeFromBuffer(bytes))?.mime ?? '');

// The header may follow other bytes, such as those that a web server's script left before it.
const isPdf = (bytes: Buffer) => bytes.subarray(0, 1024).includes('%PDF-');

/** By content, never by name. Each kind loads its own libraries, so that an XML invoice waits for none of them. */
async function findingsIn(bytes: Buffer): Promise<Findings | undefined> {
  if (looksLikeXml(bytes)) return readInvoiceXml(readXml(bytes));
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return (await import('./invoices/ofd')).readOfd(bytes);
  if (isPdf(bytes)) return (await import('./pdf/read-pdf')).readPdf(bytes);
  if (!(await isPhoto(bytes))) return undefined;
  const { readPicture } = await import('./photo/read-picture');
  return { ...(await readPicture(await pictureOf(bytes, 1))), pages: 1 };
}

const pictureOf = async (bytes: Buffer, page: number) =>
  isPdf(bytes)
    ? (await import('./pdf/read-pdf')).pictureOfPage(bytes, page)
    : (await import('./photo/open-photo')).openPhoto(bytes);

/** What a reader process can be asked. */
export const TASKS = {
  async read(bytes: Buffer): Promise<FileReading> {
    const found = await findingsIn(bytes);
    if (!found)
      throw new Unreadable('This is not an e-invoice, a PDF or a photo of a known kind', { reason: 'unknown' });
    return readingOf(found);
  },

  async hasInvoiceCode(bytes: Buffer): Promise<boolean> {
    const { scan } = await import('./photo/read-picture');
    return (await isPhoto(bytes)) && (await scan(await pictureOf(bytes, 1))).payload !== undefined;
  },

  async draw(bytes: Buffer, page: number): Promise<Buffer> {
    return (await pictureOf(bytes, page)).jpeg({ quality: 85, chromaSubsampling: '4:4:4' }).toBuffer();
  },
};
