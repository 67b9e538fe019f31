import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { BudgetUsage } from './budget-usage';

@Controller()
export class BudgetsController {
  constructor(private readonly usage: BudgetUsage) {}

  @Serves('listBudgets')
  async list(@Input() { caller, query }: Call<'listBudgets'>): Reply<'listBudgets'> {
    return { items: await this.usage.list(caller, query.year ?? Number(caller.today.slice(0, 4))), nextCursor: null };
  }
}
