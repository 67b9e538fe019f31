import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apportionExcess } from './excess';

const MEAL = { ownerId: 'owner', typeId: 'meals', date: '2027-03-04', days: 1, sharedWithIds: [] };

test('the parts of a day’s expenses sum to the day’s excess', () => {
  const amounts = fc.array(fc.integer({ min: -5000, max: 20_000 }));
  fc.assert(
    fc.property(amounts, fc.nat(30_000), (homeAmounts, perDayLimit) => {
      const spends = homeAmounts.map((homeAmount) => ({ ...MEAL, homeAmount }));
      const overParts = apportionExcess(spends, { perItemLimit: null, perDayLimit }, []);

      expect(sum([...overParts.values()])).toBe(Math.max(sum(homeAmounts) - perDayLimit, 0));
    }),
  );
});
