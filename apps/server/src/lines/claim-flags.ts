import { FLAG_NAMES, LINE_FLAGS, type Flag } from '@defray/core';
import type { Chart } from '../chart/charts';
import type { DocumentEntity } from '../documents/document.entity';
import type { Caller } from '../platform/http/caller';
import type { ExpenseLineEntity } from './expense-line.entity';
import { presentLine } from './present-line';

/** The flags of a claim's expenses as they are now. Those that submitting raised stay until it is a draft again. */
export function flagsOfClaim(
  caller: Caller,
  claim: DocumentEntity,
  lines: readonly ExpenseLineEntity[],
  { types, trip }: { types: Chart['types']; trip: DocumentEntity | undefined },
): Flag[] {
  const expenses = lines.map((line) => presentLine(caller, line));
  const dates = trip && { start: trip.startsOn, end: trip.endsOn };
  return FLAG_NAMES.filter((flag) => {
    const raises = LINE_FLAGS[flag];
    return raises
      ? expenses.some((line) => raises(line, { type: types.get(line.typeId ?? ''), trip: dates }))
      : claim.status !== 'draft' && claim.flags.includes(flag);
  });
}
