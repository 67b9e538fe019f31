import { shiftDate } from '@defray/core';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { calendarDate } from '@/lib/format';

export type Span = { from: string; to: string };

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

export type Unit = keyof typeof MONTHS_IN;

const PERIODS = {
  month: { unit: 'month', ago: 0 },
  lastMonth: { unit: 'month', ago: 1 },
  quarter: { unit: 'quarter', ago: 0 },
  lastQuarter: { unit: 'quarter', ago: 1 },
  year: { unit: 'year', ago: 0 },
  lastYear: { unit: 'year', ago: 1 },
} as const;

export const PERIOD_NAMES = Object.keys(PERIODS) as (keyof typeof PERIODS)[];

const shiftMonths = (date: string, months: number) => calendarDate(addMonths(parseISO(date), months));

/** The month, quarter or year that lies `ago` of them before the one that holds `date`. */
export function spanOf(unit: Unit, date: string, ago: number): Span {
  const months = MONTHS_IN[unit];
  const monthsIntoIt = (Number(date.slice(5, 7)) - 1) % months;
  const from = shiftMonths(`${date.slice(0, 7)}-01`, -monthsIntoIt - ago * months);
  return { from, to: shiftDate(shiftMonths(from, months), -1) };
}

/** A period and the one before it. One that is still running is compared with the same part of the last. */
export function periodOf(name: keyof typeof PERIODS, today: string) {
  const { unit, ago } = PERIODS[name];
  const running = ago === 0;
  const before = spanOf(unit, today, ago + 1);
  return {
    unit,
    running,
    current: spanOf(unit, today, ago),
    previous: running ? { ...before, to: shiftMonths(today, -MONTHS_IN[unit]) } : before,
  };
}

/** In whole percent, for display only. There is none from nothing. */
export const changeOf = (amount: string, before: string | undefined) =>
  Number(before) > 0 ? Math.round((Number(amount) / Number(before) - 1) * 100) : undefined;
