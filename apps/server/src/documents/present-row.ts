import { chatFor, toDecimal, type DocumentRow, type Flag } from '@defray/core';
import { shownPartOf } from '../bank-accounts/bank-accounts.service';
import type { Caller } from '../platform/http/caller';
import type { DocumentEntity } from './document.entity';

export function presentRow(
  { company, userId }: Caller,
  document: DocumentEntity,
  marks: readonly Flag[] = [],
): DocumentRow {
  const {
    id,
    kind,
    number,
    status,
    title,
    filedById,
    applicantId,
    chargeToId,
    payeeId,
    account,
    waitingOn,
    waitingRole,
    round,
    version,
  } = document;
  return {
    id,
    kind,
    number,
    status,
    title,
    filedById,
    applicantId,
    chargeToId,
    payeeId,
    waitingOn,
    waitingRole,
    round,
    version,
    amount: toDecimal(document.amount, company.homeCurrency),
    start: document.startsOn,
    end: document.endsOn,
    finished: document.finished && status === 'approved',
    payMethod: document.payMethod ?? 'transfer',
    payeeBank: account && { ...shownPartOf(account), accountId: account.accountId, typedById: account.typedById },
    flags: [
      ...(payeeId === applicantId ? [] : ['payee_differs' as const]),
      ...document.flags,
      ...(round > 1 && status === 'in_approval' ? ['resubmitted' as const] : []),
      ...marks,
    ],
    chat: chatFor(userId, document),
    createdAt: document.createdAt.toISOString(),
    updatedAt: document.updatedAt.toISOString(),
    submittedAt: document.submittedAt?.toISOString() ?? null,
  };
}
