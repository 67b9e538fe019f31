import { customValueText, formatMoney } from '@defray/core';
import type { Claim, DocumentDetail, ExpenseLine, FieldChange } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { keyBy, uniqBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Charts } from '../chart/charts';
import type { DocumentEntity, Fact } from '../documents/document.entity';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { KindHandlers } from './kind-handlers';

type Values = Partial<Record<Fact['field'], string | null>>;

const WHOLE = { lineId: null, label: '' };

const factsOf = (values: Values, about: Omit<Fact, 'field' | 'value'> = WHOLE): Fact[] =>
  Object.entries(values).map(([field, value]) => ({ ...about, field: field as Fact['field'], value: value || null }));

const namesIn =
  ({ directory }: Caller) =>
  (userId: string) =>
    directory.nameOf(userId);

function factsOfLine(line: ExpenseLine, nameOf: (userId: string) => string, type = ''): Fact[] {
  const { amount, currency, date, merchant, invoiceNo, note, overReason } = line;
  const about = { lineId: line.id, label: merchant || type };
  const receipts = line.receipts.map(({ name }) => name).join(', ');
  const customValues = line.customValues.map((one) => `${one.label}: ${customValueText(one, nameOf)}`).join('; ');
  return [
    ...factsOf({ amount, tax: line.taxAmount }, { ...about, currency }),
    ...factsOf({ currency, type, date, merchant, invoiceNo, note, overReason, receipts }, about),
    ...factsOf({ customValues, sharedWith: line.sharedWithIds.map(nameOf).join(', ') }, about),
  ];
}

/** An expense that came or went is one change, not one for each of its fields. */
function compare(before: readonly Fact[], after: readonly Fact[]): FieldChange[] {
  const keyOf = ({ lineId, field }: Fact) => `${lineId} ${field}`;
  const [was, is] = [keyBy(before, keyOf), keyBy(after, keyOf)];
  return uniqBy([...after, ...before], keyOf).flatMap((fact): FieldChange | [] => {
    const { value, ...about } = fact;
    const [old, current] = [was[keyOf(fact)], is[keyOf(fact)]];
    const change = { ...about, before: old?.value ?? null, after: current?.value ?? null };
    if (old && current) return old.value === current.value ? [] : change;
    return fact.field === 'amount' ? { ...change, field: 'expense' } : [];
  });
}

/** What differs between a document as it was returned and as it is submitted again. */
@Injectable()
export class RoundChanges {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly kinds: KindHandlers,
  ) {}

  async since(caller: Caller, returnedAs: readonly Fact[], document: DocumentEntity): Promise<FieldChange[]> {
    return compare(returnedAs, await this.factsOf(caller, document));
  }

  async factsOf(caller: Caller, document: DocumentEntity): Promise<Fact[]> {
    const detail: DocumentDetail = await this.kinds.of(document).view(caller, document);
    const nameOf = namesIn(caller);
    const home = caller.company.homeCurrency;
    const offsets = detail.kind === 'claim' ? detail.offsets : [];
    const bank = detail.payMethod === 'transfer' ? detail.payeeBank : null;
    const legs = detail.kind === 'travel_request' ? detail.legs : [];
    return [
      ...factsOf({ total: detail.amount }, { ...WHOLE, currency: home }),
      ...factsOf({
        title: document.typedTitle,
        applicant: nameOf(detail.applicantId),
        chargeTo: nameOf(detail.chargeToId),
        payee: nameOf(detail.payeeId),
        account: bank && `${bank.bank} ···· ${bank.last4}`.trim(),
        trip: 'trip' in detail ? detail.trip?.purpose : null,
        offsets: offsets
          .map(({ number, amount }) => `${number} ${formatMoney(amount, home, { home, trim: false })}`)
          .join(', '),
        settleBy: detail.kind === 'advance' ? detail.settleBy : null,
        start: detail.start,
        end: detail.end,
        travellers: document.travellerIds.map(nameOf).join(', '),
        flights: legs.map(({ from, to, choice }) => `${from}–${to} ${choice?.offer.flightNo ?? ''}`.trim()).join(', '),
        allocation: await this.bearersOf(caller, detail),
      }),
      ...(detail.kind === 'claim' ? await this.factsOfLines(caller, detail) : []),
    ];
  }

  private async factsOfLines(caller: Caller, { lines }: Claim) {
    const { types } = await this.charts.of(caller.company);
    return lines.flatMap((line) => factsOfLine(line, namesIn(caller), types.get(line.typeId ?? '')?.name));
  }

  /** In whole percent, so that a split which only followed a new total reads the same. */
  private async bearersOf({ companyId }: Caller, detail: DocumentDetail): Promise<string> {
    const parts = detail.kind === 'claim' ? detail.allocations : [];
    const ids =
      detail.kind === 'travel_request' ? [detail.deptId, detail.projectId] : parts.map((part) => part.targetId);
    const targets = await this.db.rows<{ id: string; name: string }>(sql`
      SELECT id, name FROM departments WHERE company_id = ${companyId} AND id = ANY(${ids})
      UNION ALL SELECT id, name FROM projects WHERE company_id = ${companyId} AND id = ANY(${ids}) ORDER BY name`);
    const percentOf = (id: string) =>
      Math.round((100 * Number(parts.find(({ targetId }) => targetId === id)?.amount)) / Number(detail.amount));
    return targets.map(({ id, name }) => (parts.length > 1 ? `${name} ${percentOf(id)}%` : name)).join(', ');
  }
}
