import { convert, loweredFieldOf, lowerTo, MAX_RECEIPTS, splitBy, sumOf, toDecimal, toMinor } from '@defray/core';
import type { Cut, FieldChange, Lowering, Minor, Supplement } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { invariant, uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Charts } from '../chart/charts';
import { FilesService } from '../files/files.service';
import { ClaimLines } from '../lines/claim-lines';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import { presentLine } from '../lines/present-line';
import { Repricing } from '../lines/repricing';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';

type Change = Omit<FieldChange, 'lineId' | 'label'>;

const totalOf = (lines: readonly ExpenseLineEntity[]) => sumOf(lines.map(({ homeAmount }) => homeAmount ?? 0));

/** A second approver's cut still starts from what was claimed. */
function cutOf({ userId }: Caller, line: ExpenseLineEntity, to: string | null, reason: string): Cut {
  const { currency, cut } = line;
  const now = toDecimal(line.amount, currency);
  return { from: cut?.to === now && cut.currency === currency ? cut.from : now, to, currency, byId: userId, reason };
}

/** What the two sides may change about an expense in approval, so that a small matter needs no new round. */
@Injectable()
export class LineAmendments {
  constructor(
    private readonly charts: Charts,
    private readonly files: FilesService,
    private readonly lines: ClaimLines,
    private readonly repricing: Repricing,
  ) {}

  async supplement(caller: Caller, line: ExpenseLineEntity, input: Supplement): Promise<FieldChange[]> {
    const paths = uniq([...line.receipts.map(({ path }) => path), ...input.receiptPaths]);
    if (paths.length > MAX_RECEIPTS)
      refuse('too_many_receipts', { field: 'receiptPaths', params: { limit: MAX_RECEIPTS } });
    const receipts = await this.files.attachable(caller, paths, 'receiptPaths', line.receipts);
    const words = { note: input.note ?? line.note, overReason: input.overReason ?? line.overReason };
    if (line.overBy !== null && input.overReason === '') refuse('over_reason_required', { field: 'overReason' });

    const changes: Change[] = [
      ...receipts
        .slice(line.receipts.length)
        .map(({ name }) => ({ field: 'receipts' as const, before: null, after: name })),
      ...(['note', 'overReason'] as const)
        .filter((field) => words[field] !== line[field])
        .map((field) => ({ field, before: line[field] || null, after: words[field] || null })),
    ];
    if (changes.length > 0) await this.lines.revise(line, { ...words, receipts });
    return this.about(caller, line, changes);
  }

  async lower(caller: Caller, line: ExpenseLineEntity, lines: ExpenseLineEntity[], input: Lowering) {
    const { currency } = line;
    const claimed = presentLine(caller, line);
    const lowered = lowerTo(claimed, input);
    if ('code' in lowered) refuse(lowered.code, lowered);

    const amount = toMinor(lowered.amount, currency);
    const scaled = (part: Minor | null) => part && (splitBy(part, [amount, line.amount - amount])[0] ?? 0);
    invariant(line.rate, `Submitted line ${line.id} has no rate`);
    const homeAmount = convert(amount, currency, line.rate, caller.company.homeCurrency);
    const fall = (line.homeAmount ?? 0) - homeAmount;
    const field = loweredFieldOf(claimed);
    if (fall <= 0) refuse('not_lower', { field });
    if (totalOf(lines) <= fall) refuse('nothing_left_to_pay', { field });

    const after = toDecimal(amount, currency);
    await this.lines.revise(line, {
      amount,
      homeAmount,
      cardAmount: line.cardAmount && homeAmount,
      taxAmount: scaled(line.taxAmount),
      quantity: field === 'quantity' ? input.quantity : null,
      cut: cutOf(caller, line, after, input.comment),
    });
    return this.about(caller, line, [{ field: 'amount', before: claimed.amount, after, currency }]);
  }

  /** The expense goes back among its owner's unfiled ones, whole, and is taken out of `lines`. */
  async strike(caller: Caller, line: ExpenseLineEntity, lines: ExpenseLineEntity[], reason: string) {
    const { amount, currency } = line;
    if ((line.homeAmount ?? 0) <= 0) refuse('not_lower');
    lines.splice(lines.indexOf(line), 1);
    if (totalOf(lines) <= 0) refuse('nothing_left_to_pay');
    const cut = cutOf(caller, line, null, reason);
    await this.lines.revise(line, { claimId: null, subjectId: null, taxDeductible: false, cut });
    await this.repricing.catchUp(caller, sql`id = ${line.id}`);
    return this.about(caller, line, [{ field: 'expense', before: toDecimal(amount, currency), after: null, currency }]);
  }

  private async about({ company }: Caller, line: ExpenseLineEntity, changes: Change[]): Promise<FieldChange[]> {
    const label = line.merchant || ((await this.charts.of(company)).types.get(line.typeId ?? '')?.name ?? '');
    return changes.map((change) => ({ ...change, lineId: line.id, label }));
  }
}
