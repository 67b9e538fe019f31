import { z } from 'zod';
import { advance, offsetFields } from '../advances/contract';
import { claim } from '../claims/contract';
import { MAX_FLOW_STEPS } from '../flows/contract';
import { byId, id, text, version } from '../http/fields';
import { defineRoutes } from '../http/route';
import { paymentTerms } from '../payments/contract';
import { travelRequest } from '../travel-requests/contract';

const documentDetail = z.discriminatedUnion('kind', [claim, travelRequest, advance]);
export type DocumentDetail = z.infer<typeof documentDetail>;

const comment = text(2000);
export const seenVersion = z.object({ version: version.optional().describe('The version that the user saw') });
export const withReason = seenVersion.extend({ comment: comment.min(1) });

const submission = seenVersion.extend({
  approverIds: z
    .array(id)
    .max(MAX_FLOW_STEPS)
    .optional()
    .describe('In order, for a flexible flow. By default those picked for the last round'),
});

const reassignment = seenVersion.extend({
  approverId: id,
  order: z.int().optional().describe('Which step. The next approval by default'),
  comment: comment.optional(),
});
export type Reassignment = z.output<typeof reassignment>;

const payment = paymentTerms.extend({ ...seenVersion.shape, ...offsetFields.shape });
export type PaymentInput = z.output<typeof payment>;

export const documentAction = <Body extends z.ZodType>(name: string, summary: string, body: Body) =>
  ({
    method: 'POST',
    path: `/documents/:id/${name}`,
    summary,
    access: 'member',
    params: byId,
    body,
    reply: documentDetail,
  }) as const;

export const workflowRoutes = defineRoutes({
  getDocument: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'Read a document of any kind',
    access: 'member',
    params: byId,
    reply: documentDetail,
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete a draft that was never submitted. Its expenses stay, unfiled',
    access: 'member',
    params: byId,
  },
  submitDocument: documentAction('submit', 'Submit a draft, which starts a round of steps', submission),
  withdrawDocument: documentAction('withdraw', 'Take a document back before any approver has decided', seenVersion),
  discardDocument: documentAction(
    'discard',
    'Close a draft that was submitted before, and free its expenses',
    seenVersion,
  ),
  confirmDocument: documentAction('confirm', 'Confirm what someone else filed', seenVersion),
  objectToDocument: documentAction('object', 'Object to being named, which returns the document to draft', withReason),
  approveDocument: documentAction(
    'approve',
    'Approve the current step',
    seenVersion.extend({ comment: comment.optional() }),
  ),
  rejectDocument: documentAction('reject', 'Reject the current step, which returns the document to draft', withReason),
  reassignStep: documentAction(
    'reassign',
    'As an admin, give a step that is still open to another member',
    reassignment,
  ),
  sendBackDocument: documentAction('send-back', 'Return an approved document to draft', withReason),
  cancelDocument: documentAction('cancel', 'Cancel an approved trip, which closes its unpaid advances', seenVersion),
  finishDocument: documentAction('finish', 'Mark an approved trip finished', seenVersion),
  payDocument: documentAction('pay', 'Record the payment and post it to the ledger', payment),
});
