import { chatFor, toDecimal, type DocumentRow, type Flag } from '@defray/core';
import { shownPartOf } from '../bank-accounts/bank-accounts.service';
import type { Caller } from '../platform/http/caller';
import type { DocumentEntity } from './document.entity';

/** What it takes to show a document in a list, and to know who may see it there. */
export const LISTED = [
  ...(['id', 'kind', 'number', 'status', 'title', 'amount', 'flags', 'startsOn', 'endsOn', 'finished'] as const),
  ...(['filedById', 'applicantId', 'chargeToId', 'payeeId', 'travellerIds', 'payMethod', 'account'] as const),
  ...(['round', 'steps', 'waitingOn', 'waitingRole', 'everApproved', 'thread', 'version'] as const),
  ...(['createdAt', 'updatedAt', 'submittedAt', 'submittedById'] as const),
];

export type ListedDocument = Pick<DocumentEntity, (typeof LISTED)[number]>;

export function presentRow(
  { company, userId }: Caller,
  document: ListedDocument,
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
    payeeBank: account && { accountId: account.accountId, typedById: account.typedById, ...shownPartOf(account) },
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
