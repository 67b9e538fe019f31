import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '../money/money';
import { applyOffsets, netPayableOf, proposeOffsets } from './balance';

const amount = fc.nat({ max: 1e9 });

test('offsets and the payout add up to the claim, and none takes more than it asks', () => {
  fc.assert(
    fc.property(amount, fc.array(fc.record({ advanceId: fc.uuid(), amount })), (total, asked) => {
      const { offsets, payable } = applyOffsets(total, asked);
      expect(payable + sumOf(offsets.map(({ applied }) => applied))).toBe(total);
      expect(payable).toBe(Math.max(netPayableOf(total, asked), 0));
      expect(offsets.filter((offset) => offset.applied < 0 || offset.applied > offset.amount)).toEqual([]);
    }),
  );
});

test('a proposal covers all that it can, and touches no other advance while the trip’s has anything left', () => {
  const advance = fc.record({
    id: fc.uuid(),
    travelRequestId: fc.constantFrom('trip', 'other', null),
    available: amount,
  });
  fc.assert(
    fc.property(amount, fc.uniqueArray(advance, { selector: ({ id }) => id }), (total, advances) => {
      const proposed = proposeOffsets(total, advances, 'trip');
      for (const some of [advances, advances.filter(({ travelRequestId }) => travelRequestId === 'trip')]) {
        const taken = proposed.filter(({ advanceId }) => some.some(({ id }) => id === advanceId));
        expect(sumOf(taken.map((offset) => offset.amount))).toBe(
          Math.min(total, sumOf(some.map(({ available }) => available))),
        );
      }
    }),
  );
});
