import type { Action } from '@defray/core';
import { Controller } from '@nestjs/common';
import type { DocumentEntity } from '../documents/document.entity';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { Moves } from './moves';
import { Submissions } from './submissions';
import { WorkflowService } from './workflow.service';

type ActionCall = Pick<Call<'withdrawDocument'>, 'caller' | 'params' | 'body' | 'change'>;

@Controller()
export class WorkflowController {
  constructor(
    private readonly workflow: WorkflowService,
    private readonly submissions: Submissions,
    private readonly moves: Moves,
  ) {}

  @Serves('getDocument')
  view(@Input() { caller, params }: Call<'getDocument'>): Reply<'getDocument'> {
    return this.workflow.view(caller, params.id);
  }

  @Serves('deleteDocument')
  async remove(@Input() { caller, params, change }: Call<'deleteDocument'>): Reply<'deleteDocument'> {
    await change(async () => this.workflow.remove(await this.workflow.lockFor('delete', caller, params.id)));
  }

  @Serves('submitDocument')
  submit(@Input() call: Call<'submitDocument'>) {
    return this.act('submit', call, (document) =>
      this.submissions.submit(call.caller, document, call.body.approverIds),
    );
  }

  @Serves('withdrawDocument')
  withdraw(@Input() call: Call<'withdrawDocument'>) {
    return this.act('withdraw', call, (document) => this.workflow.returnToDraft(call.caller, document, 'withdrawn'));
  }

  @Serves('discardDocument')
  discard(@Input() call: Call<'discardDocument'>) {
    return this.act('discard', call, (document) => this.workflow.discard(call.caller, document));
  }

  @Serves('confirmDocument')
  confirm(@Input() call: Call<'confirmDocument'>) {
    return this.act('confirm', call, (document) => this.workflow.accept(call.caller, document, 'confirmed'));
  }

  @Serves('objectToDocument')
  object(@Input() call: Call<'objectToDocument'>) {
    return this.act('object', call, (document) =>
      this.workflow.returnToDraft(call.caller, document, 'objected', call.body.comment),
    );
  }

  @Serves('approveDocument')
  approve(@Input() call: Call<'approveDocument'>) {
    return this.act('approve', call, (document) =>
      this.workflow.accept(call.caller, document, 'approved', call.body.comment),
    );
  }

  @Serves('rejectDocument')
  reject(@Input() call: Call<'rejectDocument'>) {
    return this.act('reject', call, (document) =>
      this.workflow.returnToDraft(call.caller, document, 'rejected', call.body.comment),
    );
  }

  @Serves('reassignStep')
  reassign(@Input() call: Call<'reassignStep'>) {
    return this.act('reassign', call, (document) => this.moves.reassign(call.caller, document, call.body));
  }

  @Serves('sendBackDocument')
  sendBack(@Input() call: Call<'sendBackDocument'>) {
    return this.act('send_back', call, (document) =>
      this.workflow.returnToDraft(call.caller, document, 'sent_back', call.body.comment),
    );
  }

  @Serves('cancelDocument')
  cancel(@Input() call: Call<'cancelDocument'>) {
    return this.act('cancel', call, (document) => this.workflow.cancel(call.caller, document));
  }

  @Serves('finishDocument')
  finish(@Input() call: Call<'finishDocument'>) {
    return this.act('finish', call, (document) => this.workflow.finish(call.caller, document));
  }

  @Serves('payDocument')
  pay(@Input() call: Call<'payDocument'>) {
    return this.act('pay', call, (document) => this.workflow.pay(call.caller, document, call.body));
  }

  private async act(
    action: Action,
    { caller, params: { id }, body, change }: ActionCall,
    work: (document: DocumentEntity) => Promise<void>,
  ): Reply<'getDocument'> {
    await change(async () => {
      await work(await this.workflow.lockFor(action, caller, id, body.version));
      return id;
    });
    return this.workflow.view(caller, id);
  }
}
