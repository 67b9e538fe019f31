import { sumBy } from 'es-toolkit';

// The model is told only what was asked for and accepted. It shares no code with the product, so that one mistake
// cannot be made on both sides. Amounts are minor units, and a rate is in millionths.

const DIGITS: Record<string, number> = { JPY: 0, KWD: 3 };
const digitsOf = (currency: string) => DIGITS[currency] ?? 2;

export const written = (minor: number, currency: string) =>
  (minor / 10 ** digitsOf(currency) + 0).toFixed(digitsOf(currency));

export interface Offset {
  advanceId: string;
  amount: number;
}

interface Line {
  amount: number;
  currency: string;
  date: string;
  claimId?: string;
  frozenRate?: number;
}

export interface Paper {
  id: string;
  kind: 'claim' | 'advance' | 'travel_request';
  /** An advance that is settled still counts as paid. */
  stage: 'draft' | 'waiting' | 'approved' | 'paid' | 'closed';
  applicantId: string;
  /** Of an advance or a trip. */
  amount: number;
  tripId?: string | null;
  offsets: Offset[];
  runId?: string;
}

export interface Entry {
  /** The document, the vendor payment, or the line of an advance's statement. */
  id: string;
  date: string;
  cost: number;
  /** What left the company's accounts. */
  cash: number;
  settles: (Offset & { due: number })[];
  reversedOn?: string;
}

export class Model {
  readonly lines = new Map<string, Line>();
  readonly papers = new Map<string, Paper>();
  readonly entries: Entry[] = [];
  readonly rates: { currency: string; date: string; rate: number }[] = [];
  closedThrough = '';

  constructor(readonly home: string) {}

  paper(id: string): Paper {
    const paper = this.papers.get(id);
    if (!paper) throw new Error(`The model knows no document ${id}`);
    return paper;
  }

  papersWhere(test: (paper: Paper) => boolean): Paper[] {
    return [...this.papers.values()].filter(test);
  }

  linesOf(claimId: string): Line[] {
    return [...this.lines.values()].filter((line) => line.claimId === claimId);
  }

  totalOf({ id, kind, amount }: Paper): number {
    return kind === 'claim' ? sumBy(this.linesOf(id), (line) => this.homeAmountOf(line)) : amount;
  }

  /** As if whatever was reversed had never happened. */
  balanceOf({ id, kind, stage, amount }: Paper) {
    const balance = { outstanding: 0, due: 0, reserved: 0 };
    if (kind !== 'advance' || stage !== 'paid') return balance;
    const isOwn = ({ advanceId }: Offset) => advanceId === id;
    balance.outstanding = amount;
    for (const settled of this.entries.flatMap((entry) => (entry.reversedOn ? [] : entry.settles.filter(isOwn)))) {
      balance.outstanding -= settled.amount;
      balance.due = Math.min(Math.max(balance.due + settled.due, 0), balance.outstanding);
    }
    const promised = this.papersWhere(({ runId }) => runId !== undefined).flatMap((claim) => this.settledBy(claim));
    return { ...balance, reserved: sumBy(promised.filter(isOwn), (offset) => offset.amount) };
  }

  /** A reversal counts on its own day. */
  sum(figure: 'cost' | 'cash', from: string, to: string): number {
    const counts = (date = '') => Number(date >= from && date <= to);
    return sumBy(this.entries, (entry) => entry[figure] * (counts(entry.date) - counts(entry.reversedOn)));
  }

  moveTo(id: string, stage: Paper['stage']): void {
    const paper = this.paper(id);
    for (const line of this.linesOf(id)) {
      if (stage === 'draft') line.frozenRate = undefined;
      else if (stage === 'closed') line.claimId = undefined;
      else if (paper.stage === 'draft') line.frozenRate = this.rateOf(line);
    }
    paper.stage = stage;
  }

  closeUnpaidAdvances(test: (advance: Paper) => boolean): void {
    for (const { id, kind, stage, runId } of this.papersWhere(test))
      if (kind === 'advance' && !runId && (stage === 'waiting' || stage === 'approved')) this.moveTo(id, 'closed');
  }

  pay(id: string, date: string): void {
    const paper = this.paper(id);
    const total = this.totalOf(paper);
    const settles = this.settledBy(paper).filter(({ advanceId }) => this.paper(advanceId).stage === 'paid');
    const cash = total - sumBy(settles, ({ amount }) => amount);
    this.entries.push({ id, date, cost: paper.kind === 'claim' ? total : 0, cash, settles });
    paper.stage = 'paid';
  }

  standing(id: string): Entry | undefined {
    return this.entries.find((entry) => entry.id === id && !entry.reversedOn);
  }

  reverse(id: string, reversedOn: string): void {
    Object.assign(this.standing(id) ?? {}, { reversedOn });
    if (this.papers.has(id)) this.moveTo(id, 'approved');
  }

  private settledBy(claim: Paper) {
    let left = this.totalOf(claim);
    return claim.offsets.map(({ advanceId, amount: asked }) => {
      const amount = Math.min(asked, left);
      left -= amount;
      return { advanceId, amount, due: asked - amount };
    });
  }

  private rateOf({ currency, date }: Line) {
    if (currency === this.home) return 1e6;
    const known = this.rates.filter((rate) => rate.currency === currency && rate.date <= date);
    return known.toSorted((one, other) => one.date.localeCompare(other.date)).at(-1)?.rate;
  }

  private homeAmountOf(line: Line) {
    const rate = BigInt(line.frozenRate ?? this.rateOf(line) ?? 0);
    const over = BigInt(Math.abs(line.amount)) * rate * 10n ** BigInt(digitsOf(this.home));
    const under = 10n ** BigInt(6 + digitsOf(line.currency));
    return Math.sign(line.amount) * Number((2n * over + under) / (2n * under));
  }
}
