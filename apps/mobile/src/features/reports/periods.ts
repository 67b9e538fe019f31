import { daysBetween, fields, getComparisonDayOffset, shiftDate } from '@defray/core';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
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

export const PERIOD_NAMES = [...(Object.keys(PERIODS) as (keyof typeof PERIODS)[]), 'all', 'custom'] as const;

export const COMPARISONS = ['previous', 'year', 'none'] as const;

type PeriodChoice = { period: (typeof PERIOD_NAMES)[number]; compare: (typeof COMPARISONS)[number] } & Span;

const shiftMonths = (date: string, months: number) => calendarDate(addMonths(parseISO(date), months));

const monthsBetween = (from: string, to: string) => differenceInCalendarMonths(parseISO(to), parseISO(from));

const endsMonth = (date: string) => shiftDate(date, 1).endsWith('-01');

/** The month, quarter or year that lies `ago` of them before the one that holds `date`. */
export function spanOf(unit: Unit, date: string, ago: number): Span {
  const months = MONTHS_IN[unit];
  const monthsIntoIt = (Number(date.slice(5, 7)) - 1) % months;
  const from = shiftMonths(`${date.slice(0, 7)}-01`, -monthsIntoIt - ago * months);
  return { from, to: shiftDate(shiftMonths(from, months), -1) };
}

const monthsBefore = ({ from, to }: Span, months: number): Span => ({
  from: shiftMonths(from, -months),
  to: endsMonth(to) ? spanOf('month', to, months).to : shiftMonths(to, -months),
});

function spanBefore({ from, to }: Span): Span {
  if (from.endsWith('-01') && endsMonth(to)) return monthsBefore({ from, to }, monthsBetween(from, to) + 1);
  return { from: shiftDate(from, -daysBetween(from, to) - 1), to: shiftDate(from, -1) };
}

export type Period = { unit?: Unit; running?: boolean; current?: Span; previous?: Span };

/** A period and the one that it is compared with. One that is still running is compared with the same part of that. */
export function periodOf({ period, compare, from, to }: PeriodChoice, today: string): Period {
  if (period === 'all') return {};
  const { unit, ago } = period === 'custom' ? { unit: undefined, ago: 1 } : PERIODS[period];
  const current = unit ? spanOf(unit, today, ago) : { from, to };
  const running = ago === 0;
  const past = running ? { ...current, to: today } : current;
  const months = compare === 'year' ? MONTHS_IN.year : unit && MONTHS_IN[unit];
  const previous = months ? monthsBefore(past, months) : spanBefore(past);
  const isCompared = compare !== 'none' && fields.calendarDate.safeParse(previous.from).success;
  return { unit, running, current, previous: isCompared ? previous : undefined };
}

/** The part of `previous` that a `month` of `current` is compared with: a range of days, or one month's row. */
export function getComparedPart(month: string, current: Span, previous: Span): Span & { row: string | undefined } {
  const dayOffset = getComparisonDayOffset(current, previous);
  if (!dayOffset) return { ...previous, row: shiftMonths(month, monthsBetween(current.from, previous.from)) };
  const { from, to } = spanOf('month', month, 0);
  return {
    from: shiftDate(from > current.from ? from : current.from, -dayOffset),
    to: shiftDate(to < current.to ? to : current.to, -dayOffset),
    row: undefined,
  };
}

/** In whole percent, for display only. There is none from nothing. */
export const changeOf = (amount: string, before: string | undefined) =>
  Number(before) > 0 ? Math.round((Number(amount) / Number(before) - 1) * 100) : undefined;
