import {
  chosenIn,
  documentNumber,
  planRound,
  statusOfRound,
  toDecimal,
  refusalOfChoice,
  refusalOfPayMethod,
  refusalOfPeople,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { BudgetChecks } from '../budgets/budget-checks';
import type { DocumentEntity } from '../documents/document.entity';
import { PayeeAccounts } from '../documents/payee-accounts';
import { FlowsService } from '../flows/flows.service';
import { Clock } from '../platform/clock';
import { Counters } from '../platform/database/counters';
import type { Caller } from '../platform/http/caller';
import { enforce } from '../platform/refused';
import { PolicyService } from '../policy/policy.service';
import { KindHandlers } from './kind-handlers';
import { Moves, onBehalf } from './moves';
import { RoundChanges } from './round-changes';

/** Starts a round: checks a draft, and freezes its content, its account, its policy and its steps. */
@Injectable()
export class Submissions {
  constructor(
    private readonly clock: Clock,
    private readonly counters: Counters,
    private readonly policy: PolicyService,
    private readonly flows: FlowsService,
    private readonly payeeAccounts: PayeeAccounts,
    private readonly budgets: BudgetChecks,
    private readonly kinds: KindHandlers,
    private readonly moves: Moves,
    private readonly roundChanges: RoundChanges,
  ) {}

  async submit(caller: Caller, document: DocumentEntity, approverIds = chosenIn(document)): Promise<void> {
    const { companyId, kind, returnedAs } = document;
    enforce(refusalOfPeople(caller, document, kind));
    const { charges = [], ...content } = await this.kinds.of(document).submit(caller, document);
    const { payMethod, account } = await this.payeeAccounts.settle(document);
    enforce(refusalOfPayMethod(payMethod, account !== null));

    const round = document.round + 1;
    const flow = await this.flows.of(caller, kind);
    const submission = {
      approverIds,
      ...document,
      ...content,
      round,
      costDepartmentIds: charges.map(({ departmentId }) => departmentId),
      submittedById: caller.userId,
      accountTypedById: account?.typedById ?? null,
      total: toDecimal(content.amount ?? document.amount, caller.company.homeCurrency),
    };
    if (flow.mode === 'flexible') enforce(refusalOfChoice(approverIds, submission, caller.directory));
    const steps = [...document.steps, ...planRound(caller, submission, flow)];
    const year = caller.today.slice(0, 4);
    const changes = {
      ...content,
      ...(await this.budgets.judge(caller, { ...submission, steps }, charges)),
      policyVersion: await this.policy.versionInForce(caller),
      payMethod,
      account,
      round,
      steps,
      status: statusOfRound({ round, steps }),
      number: document.number ?? documentNumber(kind, year, await this.counters.next(companyId, `${kind} ${year}`)),
      submittedById: caller.userId,
      submittedAt: this.clock.now(),
      returnedAs: null,
    };
    await this.moves.make(caller, document, 'submitted', changes, {
      ...onBehalf(caller, document.applicantId),
      ...(returnedAs && { changes: await this.roundChanges.since(caller, returnedAs, { ...document, ...changes }) }),
    });
    await this.payeeAccounts.rememberVouchedFor(caller, document);
  }
}
