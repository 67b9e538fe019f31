import { randomUUID } from 'node:crypto';
import type { Api, DocumentDetail, RequestOf } from '@defray/core';
import type { Person } from './person';

type LineFields = Partial<RequestOf<Api['saveLine']>['body']>;
type ClaimFields = RequestOf<Api['saveClaim']>['body'];

/** Addresses a record: `approveDocument(on(claim))`, `rejectDocument(on(claim, { comment }))`. */
export function on(record: { id: string }): { params: { id: string } };
export function on<const Body>(record: { id: string }, body: Body): { params: { id: string }; body: Body };
export function on({ id }: { id: string }, body?: unknown) {
  return { params: { id }, body };
}

/** An expense of 100 in the company's first type, unless `fields` says otherwise. */
export async function recordExpense(person: Person, fields: LineFields = {}) {
  const typeId = 'typeId' in fields ? fields.typeId : (await person.listExpenseTypes()).items[0]?.id;
  return person.saveLine({ params: { id: randomUUID() }, body: { amount: '100', typeId, ...fields } });
}

/** A draft with one new expense of its applicant's, unless `fields` has `lineIds`. */
export async function draftClaim(filer: Person, fields: ClaimFields = {}, line: LineFields = {}) {
  const lineIds = fields.lineIds ?? [(await recordExpense(filer, { ownerId: fields.applicantId, ...line })).id];
  return filer.saveClaim({ body: { lineIds, ...fields } });
}

export async function submitClaim(filer: Person, fields?: ClaimFields, line?: LineFields) {
  return filer.submitDocument(on(await draftClaim(filer, fields, line)));
}

/** Has whichever of `people` is waited for confirm and approve, until the document is approved. */
export async function approveAll(document: DocumentDetail, people: Person[]): Promise<DocumentDetail> {
  if (document.status === 'approved') return document;
  const next = people.find(({ id }) => document.waitingOn.includes(id));
  if (!next) throw new Error(`${document.number} is ${document.status} and waits for none of these people`);
  const accept = document.status === 'submitted' ? next.confirmDocument : next.approveDocument;
  return approveAll(await accept(on(document)), people);
}
