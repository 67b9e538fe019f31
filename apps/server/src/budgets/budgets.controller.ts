import { refusalOfAmount, toMinor } from '@defray/core';
import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { enforce } from '../platform/refused';
import { BudgetChecks } from './budget-checks';
import { BudgetUsage } from './budget-usage';

@Controller()
export class BudgetsController {
  constructor(
    private readonly usage: BudgetUsage,
    private readonly checks: BudgetChecks,
  ) {}

  @Serves('checkBudgets')
  async check(@Input() { caller, body }: Call<'checkBudgets'>): Reply<'checkBudgets'> {
    const { homeCurrency } = caller.company;
    for (const { amount } of body.charges) enforce(refusalOfAmount(amount, homeCurrency, 'charges'));
    const charges = body.charges.map((charge) => ({ ...charge, amount: toMinor(charge.amount, homeCurrency) }));
    return { budgets: await this.checks.preview(caller, charges, body.travelRequestId) };
  }

  @Serves('listBudgets')
  async list(@Input() { caller, query }: Call<'listBudgets'>): Reply<'listBudgets'> {
    return { items: await this.usage.list(caller, query.year ?? Number(caller.today.slice(0, 4))), nextCursor: null };
  }
}
