const SEGMENT = /^([A-Z][A-Z\d]|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;
const CARRIER = /^([A-Z][A-Z\d]|\d[A-Z])$/;

const compact = (typed: string) => typed.normalize('NFKC').toUpperCase().replace(/[\s-]/g, '');

/**
 * One spelling for `CA 1501`, `ca1501` and `CA-01501`. The flights of a connection are joined by `+`.
 * `carrier` completes a number that comes without one.
 */
export function readFlightNumber(typed: string, carrier = ''): string | undefined {
  const numbers = compact(typed)
    .split(/[+/,]/)
    .map((part) => SEGMENT.exec(/^\d+$/.test(part) ? compact(carrier) + part : part));
  return numbers.every((number) => number !== null)
    ? numbers.map(([, code, digits]) => `${code}${digits}`).join('+')
    : undefined;
}

/** Who really flies a codeshare: its flight number where that is known, else its airline's code. */
export const readOperator = (typed: string) => readFlightNumber(typed) ?? CARRIER.exec(compact(typed))?.[0];

export const carrierOf = (flightNo: string) => flightNo.slice(0, 2);

export const changesOf = (flightNo: string) => flightNo.split('+').length - 1;
