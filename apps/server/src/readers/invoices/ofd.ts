import { READING_LIMITS } from '@defray/core';
import { attempt, pickBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { MEGABYTE } from '../../platform/sizes';
import { Unreadable } from '../../platform/unreadable';
import { readXml, type XmlElement } from '../../platform/xml';
import type { Findings } from '../findings';
import { checkPages, tooLargeUnzipped } from '../limits';
import { readReceipt } from '../receipts/receipt';
import { textRowsOf, textOf } from '../text-rows';
import { ofdFields } from './chinese';
import { readChinesePrint } from './chinese-print';
import { readAttachments } from './invoice-xml';

const ENCRYPTED_FLAG = { byte: 6, bit: 1 };

/** fflate never writes past the size that an entry declares, so counting those sizes bounds the memory. */
function xmlPartsOf(bytes: Uint8Array) {
  if ((bytes[ENCRYPTED_FLAG.byte] ?? 0) & ENCRYPTED_FLAG.bit)
    throw new Unreadable('The file is locked with a password', { reason: 'encrypted' });
  let room = READING_LIMITS.unzippedMb * MEGABYTE;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      room -= originalSize;
      if (room < 0) throw tooLargeUnzipped();
      return /\.(xml|xbrl)$/i.test(name);
    },
  });
  const sorted = Object.entries(parts).sort(([one], [other]) => one.localeCompare(other, 'en', { numeric: true }));
  return (path: RegExp) => sorted.filter(([name]) => path.test(name)).map(([, content]) => content);
}

const textObjectsIn = (element: XmlElement): XmlElement[] =>
  element.name === 'TextObject' ? [element] : element.children.flatMap(textObjectsIn);

function piecesOf(page: Uint8Array) {
  return textObjectsIn(readXml(page)).map((object) => {
    const codes = object.all('TextCode');
    const [x = 0, top = 0] = (object.attribute('Boundary') ?? '').split(/\s+/).map(Number);
    const height = Number(object.attribute('Size') ?? 0);
    return {
      id: object.attribute('ID'),
      text: codes.map(({ text }) => text).join(''),
      left: x + Number(codes[0]?.attribute('X') ?? 0),
      // Its boundary is that of its cell, and says nothing of where the text ends.
      right: x,
      y: top + Number(codes[0]?.attribute('Y') ?? 0) - height / 2,
      height,
    };
  });
}

function readTags(tagFiles: Uint8Array[], texts: Map<string | undefined, string>) {
  const tags = tagFiles.map((file) => attempt(() => readXml(file))[1]).find((root) => root?.first('InvoiceNo'));
  const referredTo = (...paths: string[]) => tags?.all(...paths.map((path) => `${path}/ObjectRef`)) ?? [];
  return ofdFields((...paths) => referredTo(...paths).reduce((text, ref) => text + (texts.get(ref.text) ?? ''), ''));
}

/** OFD (GB/T 33190) is a zip of XML. An attached invoice is trusted most, then the tags, then the print. */
export function readOfd(bytes: Uint8Array): Findings | undefined {
  const parts = xmlPartsOf(bytes);
  if (parts(/^\/?OFD\.xml$/i).length === 0) return undefined;
  const attached = readAttachments(parts(/\/Attach\w*\//i));
  if (attached) return attached;

  const contents = parts(/^(?!.*\/Tpls?\/).*\/Content\w*\.xml$/i);
  checkPages(contents.length);
  const pages = contents.map(piecesOf);
  const labels = parts(/\/Tpls?\//i)
    .slice(0, 1)
    .flatMap(piecesOf);
  const rows = pages.flatMap((pieces, index) => textRowsOf(index === 0 ? [...labels, ...pieces] : pieces));
  const tagged = readTags(parts(/\/Tags\//i), new Map(pages.flat().map(({ id, text }) => [id, text])));
  const invoice = { ...readChinesePrint(rows), ...pickBy(tagged, Boolean) };
  return invoice.invoiceNo ? invoice : { ...readReceipt(rows), note: rows.map(textOf).join('\n') };
}
