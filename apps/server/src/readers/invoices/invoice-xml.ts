import { attempt } from 'es-toolkit';
import { readXml, type XmlElement } from '../../platform/xml';
import type { Findings } from '../findings';
import { readDigital, readVat, readXbrl } from './chinese';
import { readCii, readUbl } from './european';

export const readInvoiceXml = (root: XmlElement): Findings | undefined =>
  readUbl(root) ?? readCii(root) ?? readDigital(root) ?? readVat(root) ?? readXbrl(root);

/** The first invoice among a file's attachments. A broken one is passed over, as the print may still be read. */
export function readAttachments(attachments: Uint8Array[]): Findings | undefined {
  for (const bytes of attachments) {
    const [, invoice] = attempt(() => readInvoiceXml(readXml(bytes)));
    if (invoice) return invoice;
  }
  return undefined;
}
