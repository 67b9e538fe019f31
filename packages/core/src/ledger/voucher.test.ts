import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convert, sumOf } from '../money/money';
import { splitBy } from '../money/split';
import { deductibleTaxOf, paymentVoucher } from './voucher';

const line = fc.record({
  amount: fc.integer({ min: -1e9, max: 1e9 }),
  taxPercent: fc.integer({ min: 0, max: 100 }),
  taxDeductible: fc.boolean(),
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  rate: fc.integer({ min: 1, max: 1e8 }).map((millionths) => (millionths / 1e6).toFixed(6)),
  subjectId: fc.constantFrom('meals', 'hotel'),
  departmentId: fc.constantFrom('sales', 'design'),
});

test('a voucher balances and pays its lines’ total, whatever their tax and currency', () => {
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const costs = lines.map(({ amount, taxPercent, subjectId, departmentId, ...rest }) => ({
        ...{ subjectId, departmentId, projectId: null, personId: null },
        amount: convert(amount, rest.currency, rest.rate, 'CNY'),
        tax: deductibleTaxOf({ ...rest, taxAmount: Math.trunc((amount * taxPercent) / 100) }, 'CNY'),
      }));
      const postings = paymentVoucher(costs, { sourceSubjectId: 'bank', inputTaxSubjectId: 'tax', payeeId: 'lin' });
      const balanceOf = (id) => sumOf(postings.filter(({ subjectId }) => subjectId === id).map(({ amount }) => amount));

      expect(sumOf(postings.map(({ amount }) => amount))).toBe(0);
      expect(balanceOf('bank') + sumOf(costs.map(({ amount }) => amount))).toBe(0);
      expect(balanceOf('tax')).toBe(sumOf(costs.map(({ tax }) => tax)));
      expect(costs.filter(({ tax, amount }) => Math.abs(tax) > Math.abs(amount))).toEqual([]);
    }),
  );
});

test('a split sums to its amount, and splitting shares by themselves changes nothing', () => {
  fc.assert(
    fc.property(fc.integer(), fc.array(fc.nat(), { minLength: 1 }), (amount, weights) => {
      expect(sumOf(splitBy(amount, weights))).toBe(amount);
      expect(splitBy(sumOf(weights), weights)).toEqual(weights);
    }),
  );
});
