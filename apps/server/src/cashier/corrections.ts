import { refusalOfAction } from '@defray/core';
import { Injectable } from '@nestjs/common';
import type { DocumentMove } from '../documents/document-event';
import type { DocumentEntity } from '../documents/document.entity';
import { PayeeAccounts } from '../documents/payee-accounts';
import { Settlements } from '../payments/settlements';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';

const REVERSALS = { repayment: 'reverse_repayment', write_off: 'reverse_write_off' } as const;

/** Putting right what went wrong around a payment. Each takes a locked document. */
@Injectable()
export class Corrections {
  constructor(
    private readonly payeeAccounts: PayeeAccounts,
    private readonly settlements: Settlements,
  ) {}

  /** Only to an account that the payee saved themselves, which is why nobody needs to approve again. */
  async switchAccount(document: DocumentEntity, accountId?: string): Promise<DocumentMove[]> {
    const account = await this.payeeAccounts.saved(document, accountId, 'accountId');
    return [
      {
        document,
        type: 'account_switched',
        changes: { account, payMethod: 'transfer' },
        note: { last4: account.last4 },
      },
    ];
  }

  async reverseSettlement(
    caller: Caller,
    advance: DocumentEntity,
    entryId: string,
    reason: string,
  ): Promise<DocumentMove[]> {
    const { kind, reversed } = (await this.settlements.find(advance, entryId)) ?? refuse('not_found');
    if (kind === 'offset') refuse('offset_not_reversible');
    enforce(refusalOfAction(REVERSALS[kind], caller, advance));
    if (reversed) refuse('already_reversed');
    return this.settlements.reverse(caller, [advance], entryId, reason);
  }
}
