import { netPayableOf, type Claim, type OpenAdvance, type Refusal } from '@defray/core';
import { unionBy } from 'es-toolkit';
import { z } from 'zod';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { readAmount } from '@/lib/typed-amount';
import { useSums } from '@/lib/use-sums';
import { useSettling } from './use-settling';

/** As a form holds them: each amount is whatever was typed. */
export type TypedOffsets = Claim['offsets'];

/**
 * Reads the offsets that are typed against a claim's `total`. What is paid follows from the typing alone: an advance
 * that shrinks meanwhile shows as a fault, and never changes the figure by itself.
 */
export function useOffsetEntry(total: string, advances: OpenAdvance[] | undefined) {
  const errorText = useErrorText();
  const { homeCurrency } = useCompany();
  const { minorOf, decimalOf } = useSums();
  const { availableOf, refusalOf } = useSettling();

  function rowOf({ advanceId, number, amount: typed }: TypedOffsets[number]) {
    const advance = advances?.find(({ id }) => id === advanceId);
    const { amount = '0', refusal } = readAmount(typed, homeCurrency);
    const gone: Refusal | undefined = advances && { code: 'advance_not_outstanding', params: { number } };
    const fault = Number(amount) === 0 ? refusal : advance ? refusalOf(amount, advance) : gone;
    return { advanceId, number, typed, advance, amount: minorOf(amount), error: fault && errorText(fault) };
  }

  function read(typed: TypedOffsets) {
    const untouched = advances?.map(({ id, number }) => ({ advanceId: id, number, amount: '' })) ?? [];
    const rows = unionBy(typed, untouched, ({ advanceId }) => advanceId).map(rowOf);
    const net = netPayableOf(minorOf(total), rows);
    return {
      rows: rows.map((row) => ({
        ...row,
        /** The most that it can take off, with the others as they are. */
        most: Math.max(0, Math.min(row.advance ? availableOf(row.advance) : 0, net + row.amount)),
      })),
      netPayable: decimalOf(net),
      payable: decimalOf(Math.max(net, 0)),
    };
  }

  const schema = z.custom<TypedOffsets>().transform((typed, context) =>
    read(typed).rows.map(({ advanceId, amount, advance, error }) => {
      if (error) context.addIssue(error);
      return { advanceId, amount: decimalOf(amount), outstanding: advance?.outstanding };
    }),
  );
  return { read, schema };
}
