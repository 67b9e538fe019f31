import { availableOf, refusalOfSettling, type OpenAdvance, type Refusal } from '@defray/core';
import { useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { useSums } from '@/lib/use-sums';

type Owed = Pick<OpenAdvance, 'outstanding' | 'reserved'>;

/** Core's rules for settling an advance, on the amounts that the server sends. */
export function useSettling() {
  const { money } = useFormat();
  const { homeCurrency } = useCompany();
  const { minorOf } = useSums();
  const balanceOf = ({ outstanding, reserved }: Owed) => ({
    outstanding: minorOf(outstanding),
    reserved: minorOf(reserved),
    due: 0,
  });
  return {
    availableOf: (advance: Owed) => availableOf(balanceOf(advance)),
    refusalOf(amount: string, advance: Owed): Refusal | undefined {
      const refusal = refusalOfSettling(minorOf(amount), balanceOf(advance), homeCurrency, 'amount');
      return refusal && { ...refusal, params: { amount: money(advance.outstanding) } };
    },
  };
}
