import { isInvolved, type Action } from '@defray/core';
import { Controller } from '@nestjs/common';
import { AdvancesService } from '../advances/advances.service';
import type { DocumentMove } from '../documents/document-event';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { PaymentsService } from '../payments/payments.service';
import { Settlements } from '../payments/settlements';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { Moves } from '../workflow/moves';
import { WorkflowService } from '../workflow/workflow.service';
import { Corrections } from './corrections';
import { Payables } from './payables';
import { PaymentHistory } from './payment-history';

type ActionCall = Pick<Call<'reversePayment'>, 'caller' | 'params' | 'change'> & {
  body: { version?: number; comment?: string };
};
type Work = (document: DocumentEntity) => Promise<DocumentMove[]>;

@Controller()
export class CashierController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly advances: AdvancesService,
    private readonly payments: PaymentsService,
    private readonly settlements: Settlements,
    private readonly moves: Moves,
    private readonly workflow: WorkflowService,
    private readonly corrections: Corrections,
    private readonly payables: Payables,
    private readonly history: PaymentHistory,
  ) {}

  @Serves('listPayables')
  listPayables(@Input() { caller, query }: Call<'listPayables'>): Reply<'listPayables'> {
    return this.payables.list(caller, query);
  }

  @Serves('listPaymentHistory')
  listHistory(@Input() { caller, query }: Call<'listPaymentHistory'>): Reply<'listPaymentHistory'> {
    return this.history.list(caller, query);
  }

  @Serves('reversePayment')
  async reversePayment(@Input() call: Call<'reversePayment'>): Reply<'reversePayment'> {
    await this.act('reverse', call, (document) => this.payments.reverse(call.caller, document, call.body.comment));
    return this.workflow.view(call.caller, call.params.id);
  }

  @Serves('switchAccount')
  async switchAccount(@Input() call: Call<'switchAccount'>): Reply<'switchAccount'> {
    await this.act('switch_account', call, (document) => this.corrections.switchAccount(document, call.body.accountId));
    return this.workflow.view(call.caller, call.params.id);
  }

  @Serves('recordRepayment')
  repay(@Input() call: Call<'recordRepayment'>) {
    return this.onAdvance('repay', call, (advance) => this.settlements.repay(call.caller, advance, call.body));
  }

  @Serves('writeOffAdvance')
  writeOff(@Input() call: Call<'writeOffAdvance'>) {
    return this.onAdvance('write_off', call, (advance) =>
      this.settlements.writeOff(call.caller, advance, call.body.comment),
    );
  }

  @Serves('cancelAdvance')
  cancel(@Input() call: Call<'cancelAdvance'>) {
    return this.onAdvance('cancel_advance', call, async (document) => [
      { document, type: 'cancelled', changes: { status: 'closed' } },
    ]);
  }

  @Serves('reverseSettlement')
  reverseSettlement(@Input() call: Call<'reverseSettlement'>) {
    return this.onAdvance(null, call, (advance) =>
      this.corrections.reverseSettlement(call.caller, advance, call.params.entryId, call.body.comment),
    );
  }

  private async onAdvance(action: Action | null, call: ActionCall, work: Work): Reply<'recordRepayment'> {
    await this.act(action, call, work);
    return this.advances.view(call.caller, await this.documents.read(call.caller, call.params.id));
  }

  /** Without an `action`, `work` finds out which it is and asks the state table itself. */
  private act(
    action: Action | null,
    { caller, params: { id }, body: { version, comment }, change }: ActionCall,
    work: Work,
  ) {
    return change(async () => {
      const locked = await (action
        ? this.workflow.lockFor(action, caller, id, version)
        : this.workflow.lock(caller, id, version));
      const noted = (await work(locked)).map((move) => ({
        ...move,
        note: {
          ...move.note,
          comment,
          own: (action !== 'switch_account' && isInvolved(caller.userId, locked)) || undefined,
        },
      }));
      await this.moves.makeAll(caller, noted);
      return id;
    });
  }
}
