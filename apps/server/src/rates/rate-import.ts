import { BOOKKEEPERS, refusalOfRate, roundRate, type Rate } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import Big from 'big.js';
import { uniq } from 'es-toolkit';
import { Revisions } from '../companies/revisions';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { mapInSlices } from '../platform/slices';
import { cell, compareRow, Imports } from '../platform/tables';
import type { Columns, ImportDefinition, ImportPlan, PlannedRow, TableRow, Values } from '../platform/tables';
import { readRateSheet } from './bank-tables';
import { currencyCell } from './currency-names';
import { rateKeyOf, RatesService } from './rates.service';

const COLUMNS = {
  date: {
    names: ['Date', '日期', 'Rate date', 'Effective date', 'Valid from', '生效日期', '汇率日期', '发布日期'],
    cell: cell.date,
    required: true,
  },
  from: {
    names: [
      'Currency',
      '币种',
      'From',
      'From currency',
      'Currency code',
      'Code',
      '原币',
      '外币',
      '币别',
      '货币',
      '货币名称',
    ],
    cell: currencyCell,
    required: true,
  },
  rate: {
    names: ['Rate', '汇率', 'Exchange rate', '记账汇率', '直接汇率', '中间价'],
    cell: cell.decimal(4),
    required: true,
  },
  to: { names: ['To', '本位币', 'To currency', 'Home currency', '目标币', '本币'], cell: currencyCell },
  per: { names: ['Per', '单位', 'Units', 'Unit', '外币单位'], cell: cell.decimal(0) },
} satisfies Columns;

type RateColumns = typeof COLUMNS;

/** Adds and corrects rates, and never removes one. */
@Injectable()
export class RateImport implements ImportDefinition<RateColumns>, OnModuleInit {
  readonly kind = 'rates';
  readonly roles = BOOKKEEPERS;
  readonly columns = COLUMNS;
  readonly readSheet = readRateSheet;

  constructor(
    private readonly imports: Imports,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly rates: RatesService,
  ) {}

  onModuleInit() {
    this.imports.register(this);
  }

  /** The rate is left empty, so that a template that was never filled in cannot be imported. */
  examples({ company: { homeCurrency: to }, today: date }: Caller): Values<RateColumns>[] {
    return ['USD', 'EUR', 'JPY']
      .filter((from) => from !== to)
      .map((from) => ({ date, from, to, rate: '', per: from === 'JPY' ? '100' : '1' }));
  }

  lock({ company }: Caller): Promise<void> {
    return this.revisions.renew(company);
  }

  async current(caller: Caller): Promise<Values<RateColumns>[]> {
    return (await this.rates.entered(caller)).map((rate) => ({ ...rate, per: '1' }));
  }

  async plan(caller: Caller, given: TableRow<RateColumns>[]): Promise<ImportPlan> {
    const entered = await this.rates.entered(caller, uniq(given.map(({ values }) => values.date)));
    const stored = new Map(entered.map((rate) => [rateKeyOf(rate), rate]));
    const seen = new Map<string, { row: number; rate: string }>();
    const changed: Rate[] = [];

    const rows = await mapInSlices(given, ({ row, values }): PlannedRow => {
      const [{ from, date }, to, per] = [values, values.to ?? caller.company.homeCurrency, Big(values.per ?? 1)];
      const rate = { from, to, date, rate: per.gt(0) ? roundRate(Big(values.rate).div(per)) : '0' };
      const words = { row, label: `1 ${from} = ${rate.rate} ${to}`, detail: date };
      const refusal = refusalOfRate(rate);
      if (refusal) return { ...words, status: 'error', refusal };

      const earlier = seen.get(rateKeyOf(rate));
      if (earlier) {
        const status = earlier.rate === rate.rate ? 'skipped' : 'conflict';
        return { ...words, status, refusal: { code: 'rate_repeated', params: { row: earlier.row } } };
      }
      seen.set(rateKeyOf(rate), { row, rate: rate.rate });
      const compared = compareRow(COLUMNS, stored.get(rateKeyOf(rate)), rate);
      if (compared.status !== 'unchanged') changed.push(rate);
      return { ...words, ...compared };
    });

    const apply = async () => {
      const after = { rates: changed.length };
      await this.events.append(caller, { subject: 'rate', subjectId: caller.companyId, type: 'imported', after });
      await this.rates.store(caller, changed);
    };
    return { rows, apply };
  }
}
