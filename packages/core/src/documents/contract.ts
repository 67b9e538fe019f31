import { z } from 'zod';
import { bankDetails } from '../bank-accounts/contract';
import { storedFile } from '../files/contract';
import { step } from '../flows/contract';
import { calendarDate, decimal, id, page, pageQuery, text, timestamp, version } from '../http/fields';
import { defineRoutes } from '../http/route';
import { ROLES } from '../members/roles';
import { ACTIONS } from './actions';
import { FLAG_NAMES } from './flags';
import { DOCUMENT_KINDS, STATUSES } from './kinds';

export const payMethod = z.enum(['transfer', 'cash']);
export type PayMethod = z.infer<typeof payMethod>;

/** The fields that every kind of draft takes. Whatever is left out stays as it is. */
export const draftFields = z
  .strictObject({
    version,
    applicantId: id,
    chargeToId: id.nullable().describe('Null follows the applicant'),
  })
  .partial();

/** The further fields of a draft that will be paid. */
export const payeeFields = z
  .strictObject({
    payeeId: id.nullable().describe('Null follows the applicant'),
    payMethod: payMethod.describe('By default a transfer, or cash if the payee has no account'),
    payeeAccount: z
      .union([text(80), z.object({ accountId: id }), bankDetails])
      .nullable()
      .describe('A number, one of the payee’s saved accounts, or new details. Null is the payee’s default account'),
  })
  .partial();

export type DraftChanges = z.output<typeof draftFields> & z.output<typeof payeeFields>;

export const documentRow = z.object({
  id,
  kind: z.enum(DOCUMENT_KINDS),
  number: z.string().nullable().describe('Given at the first submit'),
  status: z.enum(STATUSES),
  title: z.string(),
  amount: decimal.describe('In the home currency'),
  filedById: id,
  applicantId: id,
  chargeToId: id,
  payeeId: id,
  payMethod,
  payeeBank: z
    .object({
      holder: z.string(),
      bank: z.string(),
      last4: z.string(),
      accountId: id.nullable().describe('The saved account that it was taken from'),
      typedById: id.nullable().describe('Who typed it, if it is not a saved account'),
    })
    .nullable(),
  start: calendarDate.nullable().describe('Of a trip'),
  end: calendarDate.nullable(),
  finished: z.boolean().describe('A trip that was marked finished stays approved, so late claims can link to it'),
  waitingOn: z.array(id).describe('Who can confirm, approve or pay it now'),
  waitingRole: z.enum(ROLES).nullable().describe('Their role, if it waits for no one by name'),
  flags: z.array(z.enum(FLAG_NAMES)),
  chat: z
    .object({ count: z.int(), unread: z.int(), askedById: id.nullable().describe('Who waits for a reply') })
    .optional()
    .describe('Left out until someone has posted'),
  round: z.int().describe('How many times it has been submitted'),
  version,
  createdAt: timestamp,
  updatedAt: timestamp,
  submittedAt: timestamp.nullable(),
});
export type DocumentRow = z.infer<typeof documentRow>;

const fieldChange = z.object({
  field: z.enum([
    ...(['type', 'subject', 'tax', 'expense', 'amount', 'currency', 'date', 'merchant', 'invoiceNo'] as const),
    ...(['note', 'overReason', 'receipts', 'total', 'title', 'applicant', 'chargeTo', 'payee'] as const),
    ...(['account', 'allocation', 'trip', 'start', 'end', 'travellers', 'flights'] as const),
    ...(['offsets', 'settleBy', 'customValues', 'sharedWith'] as const),
  ]),
  lineId: id.nullable().describe('Null for a change to the whole document'),
  label: z.string().describe('What the expense was called then'),
  before: z.string().nullable(),
  after: z.string().nullable(),
  currency: z.string().optional().describe('Set where the values are amounts'),
});
export type FieldChange = z.infer<typeof fieldChange>;

const timelineEntry = z.object({
  id: z.int(),
  type: z.enum([
    'submitted',
    'confirmed',
    'amended',
    'supplemented',
    'lowered',
    'struck',
    'reassigned',
    'stand_in_added',
    'approved',
    'rejected',
    'objected',
    'withdrawn',
    'sent_back',
    'paid',
    'reversed',
    'transfer_refused',
    'account_switched',
    'imported',
    'offset',
    'repaid',
    'written_off',
    'settlement_reversed',
    'discarded',
    'cancelled',
    'finished',
    'rerouted',
  ]),
  actorId: id,
  at: timestamp,
  round: z.int(),
  forId: id.optional().describe('The other person concerned: who was filed for, confirmed for or paid'),
  comment: z.string().optional(),
  amount: decimal.optional().describe('What was paid out or settled'),
  last4: z.string().optional().describe('Of the account that the payee switched to'),
  changes: z.array(fieldChange).optional(),
  own: z.boolean().optional().describe('An admin with nobody else to turn to acted on their own document'),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

/** What the detail view of every kind has. */
export const documentBase = documentRow.extend({
  editedFromVersion: z.int().describe('The `version` that the last save of the draft was based on. 0 for its first'),
  setByHand: z.object({ chargeTo: z.boolean(), payee: z.boolean() }).describe('The others follow the applicant'),
  payeeAccount: z.string().nullable().describe('Masked, except for the payee and whoever may pay'),
  payment: z
    .object({
      amount: decimal,
      method: payMethod,
      paidOn: calendarDate,
      reference: z.string(),
      paidById: id,
      proofs: z.array(storedFile).describe('Shown to finance only'),
    })
    .nullable()
    .describe('Its amount is what was left after the offsets'),
  policyVersion: version.nullable().describe('The policy in force when it was last submitted'),
  payRunId: id.nullable().describe('The open pay run that holds it'),
  steps: z.array(step).describe('Those of the latest round'),
  timeline: z.array(timelineEntry),
  actions: z.array(z.enum(ACTIONS)).describe('What the caller may do now'),
});
export type DocumentBase = z.infer<typeof documentBase>;

export const BOXES = [
  'drafts',
  'mine',
  'filed_for_others',
  'charged_to_me',
  'paid_to_me',
  'inbox',
  'history',
  'to_pay',
  'paid',
  'all',
] as const;
export type Box = (typeof BOXES)[number];

export const documentRoutes = defineRoutes({
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'List a box of documents. Those that wait come oldest first, the others newest first',
    access: 'member',
    query: pageQuery(200).extend({
      box: z.enum(BOXES).default('mine'),
      status: z.enum(STATUSES).optional(),
      kind: z.enum(DOCUMENT_KINDS).optional(),
      flagged: z.enum(['true', 'false']).optional().describe('With, or without, a flag that calls for a look'),
      search: text(100).optional().describe('Part of a title, a number or a person’s name'),
    }),
    reply: page(documentRow),
  },
});
