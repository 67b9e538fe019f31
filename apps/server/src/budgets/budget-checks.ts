import { budgetWatchers, drawsOf, mayRead, standingOf, toDecimal } from '@defray/core';
import type { BudgetCheck, Charge, Draw, Flag } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { clamp, pick, sumBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { DocumentEntity } from '../documents/document.entity';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { SharesService } from '../shares/shares.service';
import { BudgetUsage } from './budget-usage';

/** The detail of the event that says a budget was overrun. */
export interface Overrun {
  budgets: BudgetCheck[];
  watcherIds: string[];
  document?: Pick<DocumentEntity, 'id' | 'kind' | 'title' | 'amount'>;
  /** Those of the watchers who may see the document. */
  readerIds: string[];
}

const FLAG_OF = { over: 'over_budget', warning: 'budget_warning' } as const satisfies Record<string, Flag>;

/** A budget warns and alerts. It never refuses anything. */
@Injectable()
export class BudgetChecks {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly shares: SharesService,
    private readonly usage: BudgetUsage,
  ) {}

  /** How the budgets stand that a submitted document draws on. */
  async of(caller: Caller, charges: readonly Charge[]): Promise<BudgetCheck[]> {
    return this.check(caller, await this.drawsOf(caller, charges));
  }

  /** How submitting would leave them. A claim takes the place of as much of its trip's estimate. */
  async preview(caller: Caller, charges: readonly Charge[], tripId?: string | null): Promise<BudgetCheck[]> {
    const total = sumBy(charges, ({ amount }) => amount);
    const held = tripId ? await this.shares.unpaidOf({ companyId: caller.companyId, id: tripId }) : [];
    const freed = held.flatMap((share) =>
      share.source === 'trip' ? { ...share, amount: -clamp(total, 0, share.amount) } : [],
    );
    return this.check(caller, await this.drawsOf(caller, charges), await this.drawsOf(caller, [...charges, ...freed]));
  }

  /** Flags a document that is being submitted or amended, and raises its one alert. Its shares come first. */
  async judge(caller: Caller, document: DocumentEntity, charges: readonly Charge[]) {
    const checks = await this.checkInTurn(caller, charges);
    const worst = (['over', 'warning'] as const).find((level) => checks.some((check) => check.level === level));
    const flags: Flag[] = document.flags.filter((flag) => flag !== FLAG_OF.over && flag !== FLAG_OF.warning);
    if (!document.budgetAlerted) await this.alert(caller, document.id, checks, document);
    return {
      flags: worst ? [...flags, FLAG_OF[worst]] : flags,
      budgetAlerted: document.budgetAlerted || worst === 'over',
    };
  }

  /** For a cost that is no document, once its shares are written. */
  async watch(caller: Caller, recordId: string, charges: readonly Charge[]): Promise<void> {
    await this.alert(caller, recordId, await this.checkInTurn(caller, charges));
  }

  /** The lock is held until commit, so of two records that arrive together, the second sees the first. */
  private async checkInTurn(caller: Caller, charges: readonly Charge[]) {
    const draws = await this.drawsOf(caller, charges);
    if (draws.length > 0)
      await this.db.rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`budgets ${caller.companyId}`}, 0))`);
    return this.check(caller, draws);
  }

  private async drawsOf(caller: Caller, charges: readonly Charge[]) {
    return drawsOf(charges, await this.usage.budgets(caller), caller.directory);
  }

  /** `unwritten` is what the cost shares do not hold yet. */
  private async check(caller: Caller, draws: Draw[], unwritten: Draw[] = []): Promise<BudgetCheck[]> {
    const { homeCurrency } = caller.company;
    return (await this.usage.of(caller, draws)).map(({ period, used }) => {
      const coming = unwritten.find(({ targetId, year }) => targetId === period.targetId && year === period.year);
      const total = used + (coming?.amount ?? 0);
      return {
        ...standingOf(period, total, homeCurrency),
        used: toDecimal(total - period.amount, homeCurrency),
        amount: toDecimal(period.amount, homeCurrency),
      };
    });
  }

  private async alert(caller: Caller, recordId: string, checks: BudgetCheck[], document?: DocumentEntity) {
    const budgets = checks.filter(({ level, amount }) => level === 'over' && Number(amount) > 0);
    if (budgets.length === 0) return;
    const people = document ? [document.applicantId, document.chargeToId] : [];
    const watcherIds = budgetWatchers(caller.directory, people, budgets);
    const detail: Overrun = {
      budgets,
      watcherIds,
      document: document && pick(document, ['id', 'kind', 'title', 'amount']),
      readerIds: watcherIds.filter((userId) => document && mayRead({ ...caller, userId }, document)),
    };
    await this.events.append(caller, { subject: 'budget', subjectId: recordId, type: 'overrun', detail });
  }
}
