import type { DocumentEntity } from '../documents/document.entity';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';

/** Nothing is dated before the payment or the reversal that it follows, or a past day would count it twice. */
export function checkBookingDate({ today }: Caller, date: string, documents: readonly DocumentEntity[]): void {
  const field = 'paidOn';
  if (date > today) refuse('payment_in_future', { field });
  for (const { number, bookedOn } of documents)
    if (bookedOn && date < bookedOn)
      refuse('dated_too_early', { field, params: { number: number ?? '', date: bookedOn } });
}
