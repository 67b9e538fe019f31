import { availableOf, refusalOfSettling, type OpenAdvance } from '@defray/core';
import { useCompany } from '@/lib/session';
import { useSums } from '@/lib/use-sums';

type Owed = Pick<OpenAdvance, 'outstanding' | 'reserved'>;

/** Core's rules for settling an advance, on the amounts that the server sends. */
export function useSettling() {
  const { homeCurrency } = useCompany();
  const { minorOf } = useSums();
  const balanceOf = ({ outstanding, reserved }: Owed) => ({
    outstanding: minorOf(outstanding),
    reserved: minorOf(reserved),
    due: 0,
  });
  return {
    availableOf: (advance: Owed) => availableOf(balanceOf(advance)),
    refusalOf: (amount: string, advance: Owed) =>
      refusalOfSettling(minorOf(amount), balanceOf(advance), homeCurrency, 'amount'),
  };
}
