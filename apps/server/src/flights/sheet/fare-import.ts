import { ADMINS, loadPlaces, shiftDate, type Language } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { attempt, isEqual, uniq } from 'es-toolkit';
import { Revisions } from '../../companies/revisions';
import type { Caller } from '../../platform/http/caller';
import { mapInSlices } from '../../platform/slices';
import { Refused } from '../../platform/refused';
import {
  compareRow,
  Imports,
  type ImportDefinition,
  type ImportPlan,
  type PlannedRow,
  type TableRow,
} from '../../platform/tables';
import { FARE_COLUMNS } from './fare-columns';
import { readFare, valuesOf, type FareValues } from './fare-rows';
import { FareSheet, type NewFare } from './fare-sheet';
import { EVERY_DAY } from './weekdays';

type FareColumns = typeof FARE_COLUMNS;

const platformOf = (fare: NewFare) => fare.platform.toLowerCase();

/** What makes two rows the same fare, whatever their price. */
const keyOf = (fare: NewFare) =>
  [
    platformOf(fare),
    fare.from,
    fare.to,
    fare.flightNo,
    fare.cabin,
    fare.validFrom,
    fare.validTo,
    fare.weekdays,
    fare.baggage,
    fare.refund,
  ].join('\n');

const wordsOf = ({ flightNo, from, to, platform, price, currency }: FareValues) => ({
  label: `${flightNo} ${from} → ${to}`,
  detail: [platform, currency, price].filter(Boolean).join(' '),
});

/** A file replaces the fares of the platforms that it names, so that each agency can send a sheet of its own. */
@Injectable()
export class FareImport implements ImportDefinition<FareColumns>, OnModuleInit {
  readonly kind = 'fares';
  readonly roles = ADMINS;
  readonly columns = FARE_COLUMNS;

  constructor(
    private readonly imports: Imports,
    private readonly revisions: Revisions,
    private readonly sheet: FareSheet,
  ) {}

  onModuleInit() {
    this.imports.register(this);
  }

  examples({ company, today }: Caller, language: Language): FareValues[] {
    const [platform, refund] = language === 'en' ? ['Contract', 'Free change'] : ['协议价', '免费改签'];
    const terms = {
      platform,
      refund,
      baggage: '20 kg',
      cabin: 'economy',
      currency: company.homeCurrency,
      validFrom: today,
      validTo: shiftDate(today, 180),
    } as const;
    return [
      {
        ...terms,
        from: 'PEK',
        to: 'SHA',
        flightNo: 'CA1501',
        departTime: '08:00',
        arrival: '10:10',
        price: '1380',
        weekdays: '12345',
      },
      {
        ...terms,
        from: 'LHR',
        to: 'PEK',
        flightNo: 'CA938',
        departTime: '20:25',
        arrival: '14:20+1',
        price: '6200',
        weekdays: EVERY_DAY,
      },
    ];
  }

  lock({ company }: Caller): Promise<void> {
    return this.revisions.renew(company);
  }

  async current(caller: Caller): Promise<FareValues[]> {
    return (await this.sheet.all(caller)).map(valuesOf);
  }

  async plan(caller: Caller, given: TableRow<FareColumns>[]): Promise<ImportPlan> {
    const places = await loadPlaces();
    const stored = new Map((await this.sheet.all(caller)).map((fare) => [keyOf(fare), fare]));
    const kept = new Map<string, { row: number; fare: NewFare }>();

    const rows = await mapInSlices(given, ({ row, values }): PlannedRow => {
      const [error, fare] = attempt(() => readFare(values, places, caller));
      if (error instanceof Refused) return { row, status: 'error', ...wordsOf(values), refusal: error.refusal };
      if (!fare) throw error;

      const [key, after] = [keyOf(fare), valuesOf(fare)];
      const [earlier, before] = [kept.get(key), stored.get(key)];
      if (earlier) {
        const status = isEqual(earlier.fare, fare) ? 'skipped' : 'conflict';
        return { row, status, ...wordsOf(after), refusal: { code: 'fare_repeated', params: { row: earlier.row } } };
      }
      kept.set(key, { row, fare });
      return { row, ...wordsOf(after), ...compareRow(FARE_COLUMNS, before && valuesOf(before), after) };
    });

    const fares = [...kept.values()].map(({ fare }) => fare);
    const platforms = new Set(fares.map(platformOf));
    const replaced = [...stored.values()].filter((fare) => platforms.has(platformOf(fare)));
    const removed = replaced
      .filter((fare) => !kept.has(keyOf(fare)))
      .map((fare): PlannedRow => ({ row: null, status: 'removed', ...wordsOf(valuesOf(fare)) }));
    return {
      rows: [...rows, ...removed],
      apply: () => this.sheet.replace(caller, uniq([...replaced, ...fares].map(({ platform }) => platform)), fares),
    };
  }
}
