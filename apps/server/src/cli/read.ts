import { readFile } from 'node:fs/promises';
import { toDecimal } from '@defray/core';
import { compact, minBy, once } from 'es-toolkit';
import { readAirShopping } from '../flights/ndc/response';
import { readXml, Unreadable, type XmlElement } from '../platform/xml';

interface Input {
  bytes: Buffer;
  /** The root element, if the file looks like XML. It is parsed once for all readers. */
  xml: () => XmlElement | undefined;
}

/** Gives the fields to print, or undefined for a file that is not of its kind. */
type Reader = (input: Input) => Promise<object | undefined> | object | undefined;

function fareOffers({ xml }: Input) {
  const root = xml();
  const reply = root && readAirShopping(root);
  if (!reply) return undefined;
  const totals = compact(reply.offers.map(({ total }) => total));
  // There are no rates here, so only totals in the first one's currency can be compared.
  const lowest = minBy(
    totals.filter(({ currency }) => currency === totals[0]?.currency),
    ({ minor }) => minor,
  );
  return {
    offers: reply.offers.length,
    lowestTotal: lowest ? toDecimal(lowest.minor, lowest.currency) : null,
    currency: lowest?.currency ?? null,
  };
}

const READERS: Record<string, Reader> = {
  'an NDC AirShopping reply': fareOffers,
};

async function read(file: string): Promise<object> {
  const bytes = await readFile(file);
  const xml = once(() => (/^\s*</.test(bytes.toString('utf8', 0, 1000)) ? readXml(bytes) : undefined));
  for (const reader of Object.values(READERS)) {
    const fields = await reader({ bytes, xml });
    if (fields) return fields;
  }
  throw new Unreadable(`This is not ${Object.keys(READERS).join(', or ')}`);
}

/** One JSON line for each file. One that cannot be read gets an `error`, and the rest are still read. */
export async function printReadings(files: string[]): Promise<void> {
  for (const file of files) {
    const fields = await read(file).catch((error: Error) => {
      process.exitCode = 1;
      return { error: error.message };
    });
    console.log(JSON.stringify({ file, ...fields }));
  }
}
