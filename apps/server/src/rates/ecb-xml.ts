import { isCurrency, type Rate } from '@defray/core';
import { readXml, Unreadable } from '../platform/xml';

/** The ECB's reference rates: units of each currency for one euro. Currencies that no longer exist are left out. */
export function readEcbXml(bytes: Uint8Array): Rate[] {
  const rates = readXml(bytes)
    .all('Cube/Cube')
    .flatMap((day) =>
      day.all('Cube').map((quote) => ({
        from: 'EUR',
        to: quote.attribute('currency') ?? '',
        date: day.attribute('time') ?? '',
        rate: quote.attribute('rate') ?? '',
      })),
    )
    .filter(({ to }) => isCurrency(to));
  if (rates.length === 0) throw new Unreadable('The XML holds no rates in the ECB’s format');
  return rates;
}
