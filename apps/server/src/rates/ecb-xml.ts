import { isCurrency, type Rate } from '@defray/core';
import { readXmlAside } from '../platform/processes/parsing';
import { mapInSlices } from '../platform/slices';
import { Unreadable } from '../platform/unreadable';

/** The ECB's reference rates: units of each currency for one euro. Currencies that no longer exist are left out. */
export async function readEcbXml(bytes: Uint8Array): Promise<Rate[]> {
  const days = await mapInSlices((await readXmlAside(bytes)).all('Cube/Cube'), (day) =>
    day.all('Cube').map((quote) => ({
      from: 'EUR',
      to: quote.attribute('currency') ?? '',
      date: day.attribute('time') ?? '',
      rate: quote.attribute('rate') ?? '',
    })),
  );
  const rates = days.flat().filter(({ to }) => isCurrency(to));
  if (rates.length === 0) throw new Unreadable('The XML holds no rates in the ECB’s format');
  return rates;
}
