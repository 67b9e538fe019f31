import { ADMINS, type Refusal } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { compact } from 'es-toolkit';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { mapInSlices } from '../platform/slices';
import { compareRow, Imports, type ImportPlan, type PlannedRow, type TableRow } from '../platform/tables';
import { CrmLinkEntity } from './crm-link.entity';
import { earningOf, type Deal, type ReadDeal } from './deal';
import { DEAL_COLUMNS, readDealSheet } from './deal-columns';
import { DealRows, MADE_UP, type DealValues } from './deal-rows';
import { DealStore } from './deal-store';
import { Parties } from './parties';

const detailOf = ({ amount, currency, closedOn, account, owner }: DealValues) =>
  compact([`${amount} ${currency}`, closedOn, account, owner]).join(' · ');

@Injectable()
export class DealImport implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly imports: Imports,
    private readonly events: Events,
    private readonly directories: Directories,
    private readonly deals: DealStore,
    private readonly parties: Parties,
  ) {}

  onModuleInit() {
    this.imports.register({
      kind: 'deals',
      roles: ADMINS,
      columns: DEAL_COLUMNS,
      readSheet: readDealSheet,
      examples: ({ today, company, directory, userId }, language) => [
        {
          ...(language === 'en'
            ? { name: 'Yearly service', stage: 'Won', account: 'Example Ltd' }
            : { name: '年度维保', stage: '赢单', account: '示例有限公司' }),
          id: 'D-1001',
          amount: '48000',
          currency: company.homeCurrency,
          closedOn: today,
          owner: directory.nameOf(userId),
        },
      ],
      lock: (caller) => this.directories.renew(caller),
      plan: (caller, rows) => this.plan(caller, rows),
      current: async (caller) => {
        const table = await this.load(caller);
        return [...table.stored.values()].map((deal) => table.write(deal));
      },
    });
  }

  private async plan(caller: Caller, rows: TableRow<typeof DEAL_COLUMNS>[]): Promise<ImportPlan> {
    const { companyId } = caller;
    if (await this.db.manager.existsBy(CrmLinkEntity, { companyId })) refuse('crm_linked');
    const table = await this.load(caller);
    const hasIds = rows.some(({ values }) => values.id);
    const read = new Map<string, ReadDeal & { row: number }>();
    const changed: Deal[] = [];
    const removedIds: string[] = [];

    const planned = await mapInSlices(rows, ({ row, values }): PlannedRow => {
      const shown = { row, label: values.name ?? values.id ?? '' };
      const error = (refusal: Refusal): PlannedRow => ({ ...shown, status: 'error', refusal });
      if (hasIds && !values.id) return error({ code: 'cell_required', field: 'id' });
      const deal = table.read(values);
      if ('code' in deal) return error(deal);
      const earlier = read.get(deal.id);
      if (earlier) return error({ code: 'listed_twice', params: { row: earlier.row } });
      read.set(deal.id, { ...deal, row });

      const before = table.stored.get(deal.id);
      const earning = earningOf(deal);
      if ('code' in earning) {
        if (earning.field) return error(earning);
        if (before) removedIds.push(deal.id);
        return { ...shown, detail: values.stage ?? '', status: before ? 'removed' : 'skipped', refusal: earning };
      }
      const after = table.write(earning);
      const compared = compareRow(DEAL_COLUMNS, before && table.write(before), after);
      if (compared.status !== 'unchanged') changed.push(earning);
      return { ...shown, detail: detailOf(after), ...compared };
    });

    // Without an id on both sides, a deal that changed cannot be told from a new one, and would count twice.
    for (const deal of table.stored.values()) {
      if (read.has(deal.id) || (hasIds && !deal.id.startsWith(MADE_UP))) continue;
      removedIds.push(deal.id);
      const detail = detailOf(table.write(deal));
      planned.push({ row: null, status: 'removed', label: deal.name, detail, refusal: { code: 'deal_replaced' } });
    }

    const apply = async () => {
      await this.parties.note(caller, 'file', [...read.values()]);
      await this.deals.write(caller.company, 'file', changed, removedIds);
      const after = { written: changed.length, removed: removedIds.length };
      await this.events.append(caller, { subject: 'crm', subjectId: companyId, type: 'imported', after });
    };
    return { rows: planned, apply };
  }

  private async load({ companyId, company }: Caller) {
    const accounts = await this.parties.list(companyId, 'account', 'file');
    const owners = await this.parties.list(companyId, 'owner', 'file');
    return new DealRows(await this.deals.all(companyId, 'file'), { accounts, owners }, company.homeCurrency);
  }
}
