import { allocate, applyChargeTo, deductibleTaxOf, defaultBearer, splitBy } from '@defray/core';
import type { Bearer, TripSummary } from '@defray/core';
import { pick } from 'es-toolkit';
import type { DocumentEntity } from '../documents/document.entity';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import type { Caller } from '../platform/http/caller';
import type { Share } from '../shares/shares.service';

/** A draft follows its people and its trip. A submitted claim stays where it was, whoever moves department. */
export function fallbackOf({ directory }: Caller, claim: DocumentEntity, trip?: TripSummary | null): Bearer {
  if (claim.status !== 'draft' && claim.defaultBearer) return claim.defaultBearer;
  const chosenChargeToId = claim.chargeToByHand ? claim.chargeToId : null;
  return defaultBearer(directory, claim.chargeToId, trip && applyChargeTo(trip, chosenChargeToId));
}

export function sharesOf(caller: Caller, claim: DocumentEntity, lines: ExpenseLineEntity[], fallback: Bearer): Share[] {
  const { homeCurrency } = caller.company;
  return allocate({ ...claim, lines }, fallback, homeCurrency).flatMap(({ line, portions }) => {
    const amounts = portions.map(({ amount }) => amount);
    const taxes = splitBy(deductibleTaxOf(line, homeCurrency), amounts);
    const excesses = line.overPart ? splitBy(line.overPart, amounts) : [];
    return portions.map((portion, index): Share => ({
      ...portion,
      ...pick(line, ['typeId', 'subjectId']),
      ...pick(claim, ['applicantId', 'chargeToId', 'payeeId']),
      source: 'line',
      lineId: line.id,
      expenseDate: line.date,
      tax: taxes[index] ?? 0,
      overBy: excesses[index],
    }));
  });
}
