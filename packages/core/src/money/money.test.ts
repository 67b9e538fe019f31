import fc from 'fast-check';
import { expect, test } from 'vitest';
import { minorDigits } from './currency';
import { convert, MAX_MINOR, refusalOfAmount, toDecimal, toMinor } from './money';
import { readTypedAmount } from './typed-amount';

const currencies = fc.constantFrom('JPY', 'CNY', 'KWD');
const minors = fc.integer({ min: -MAX_MINOR, max: MAX_MINOR });

test('any amount survives being written and read', () => {
  fc.assert(
    fc.property(minors, currencies, (minor, currency) => {
      expect(toMinor(toDecimal(minor, currency), currency)).toBe(minor);
      expect(refusalOfAmount(toDecimal(minor, currency), currency)).toBeUndefined();
    }),
  );
});

test('conversion agrees with whole-number arithmetic that rounds half away from zero', () => {
  const amounts = fc.integer({ min: -1e8, max: 1e8 });
  fc.assert(
    fc.property(amounts, currencies, fc.integer({ min: 1, max: 1e6 }), currencies, (minor, from, thousandths, to) => {
      const over = BigInt(Math.abs(minor)) * BigInt(thousandths) * 10n ** BigInt(minorDigits(to));
      const under = 1000n * 10n ** BigInt(minorDigits(from));
      const size = (2n * over + under) / (2n * under);
      expect(convert(minor, from, `${thousandths}e-3`, to)).toBe(Number(minor < 0 ? -size : size));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['100', 'USD', '7.20', '720.00', 'CNY'],
  ['1000.01', 'NZD', '0.50', '500.01', 'USD'],
  ['-1000.01', 'NZD', '0.50', '-500.01', 'USD'],
  ['1001', 'NZD', '0.50', '501', 'JPY'],
  ['1000.001', 'BHD', '0.50', '500.001', 'KWD'],
  ['50000', 'JPY', '0.00878233', '439.12', 'EUR'],
  ['1.00', 'USD', '1.005', '1.01', 'IDR'],
])('%s %s at %s is %s %s', (amount, from, rate, expected, to) => {
  expect(toDecimal(convert(toMinor(amount, from), from, rate, to), to)).toBe(expected);
});

test.each([
  ['1.005', 'CNY', 'amount_precision'],
  ['1.5', 'JPY', 'amount_precision'],
  ['100000000000', 'CNY', 'amount_too_large'],
])('%s %s is refused, not rounded', (amount, currency, code) => {
  expect(refusalOfAmount(amount, currency)?.code).toBe(code);
});

test.each([
  ['86', '86'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1 234,5', '1234.5'],
  ["1'234.50", '1234.50'],
  ['１２３．５', '123.5'],
  ['12。5', '12.5'],
  ['¥ 86', '86'],
  ['86.5元', '86.5'],
  ['86元5', undefined],
  ['1,234', '1234'],
  ['1.234.567', '1234567'],
  ['1,23,456.7', '123456.7'],
  ['12,5', '12.5'],
  ['0,125', '0.125'],
  ['12.345', '12.345'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['−20', '-20'],
  ['', undefined],
  ['.', undefined],
  ['abc', undefined],
  ['1e5', undefined],
  ['1.2.3', undefined],
  ['1,2,3', undefined],
  ['1,234,5', undefined],
])('“%s” is read as %s', (typed, expected) => {
  expect(readTypedAmount(typed, 2)).toBe(expected);
});

test('an amount reads back from the way that any of several countries writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.integer({ min: -1e11, max: 1e11 }), locales, (minor, locale) => {
      const written = (minor / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(readTypedAmount(written, 2)).toBe(toDecimal(minor, 'EUR'));
    }),
  );
});
