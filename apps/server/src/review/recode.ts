import { refusalOfLineAmounts, toDecimal, toMinor, type FieldChange, type Recoding } from '@defray/core';
import { typeInUse, type Chart } from '../chart/charts';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import { enforce } from '../platform/refused';

function codingOf({ typeId, subjectId, taxAmount, currency }: ExpenseLineEntity, { types, subjects }: Chart) {
  const subject = subjects.get(subjectId ?? '');
  return {
    type: types.get(typeId ?? '')?.name ?? null,
    subject: subject ? `${subject.code} ${subject.name}` : null,
    tax: toDecimal(taxAmount, currency),
  };
}

/** Changes how an expense is booked, never what is paid for it. Only another type replaces what was frozen. */
export function recode(line: ExpenseLineEntity, { typeId, taxAmount }: Recoding, chart: Chart): FieldChange[] {
  const { currency } = line;
  const before = codingOf(line, chart);
  if (typeId && typeId !== line.typeId) {
    const type = typeInUse(chart, typeId);
    Object.assign(line, { typeId, subjectId: type.subjectId, taxDeductible: type.taxDeductible });
  }
  if (taxAmount !== undefined) {
    enforce(refusalOfLineAmounts({ amount: toDecimal(line.amount, currency), taxAmount, currency }));
    line.taxAmount = taxAmount === null ? null : toMinor(taxAmount, currency);
  }

  const after = codingOf(line, chart);
  const changed = (['type', 'subject', 'tax'] as const).filter((field) => before[field] !== after[field]);
  if (changed.length > 0) line.version += 1;
  return changed.map((field) => ({
    field,
    lineId: line.id,
    label: line.merchant || (before.type ?? ''),
    before: before[field],
    after: after[field],
    ...(field === 'tax' && { currency }),
  }));
}
