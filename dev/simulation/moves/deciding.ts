import { OPEN_STATUSES, type DocumentDetail, type Status } from '@defray/core';
import type { Firm } from '../firm';
import { written } from '../model';
import { move, type Moves } from '../move';
import type { StoredDocument } from '../snapshot';

const UNDECIDED: Status[] = ['submitted', 'in_approval'];
const comment = 'See the policy';

function submit(firm: Firm) {
  const { document, params, version, fits } = firm.document(['draft']);
  const approverIds = [firm.holder('leader', document), firm.holder('accountant', document)];
  const body = { version, approverIds: approverIds.filter((id) => !firm.isOwn(id, document)) };
  const may = fits && (document.kind === 'claim' || firm.holds(document.applicantId, 'employee'));
  const follow = () => firm.model.moveTo(document.id, 'waiting');
  return move(firm.author(document), 'submitDocument', { params, body }, { may, follow });
}

/** Whoever is waited for can always decide, and nobody else can. */
const decide = (route: 'confirmDocument' | 'approveDocument' | 'rejectDocument', from: Status) => (firm: Firm) => {
  const { document, params, version, fits } = firm.document([from]);
  const userId = firm.oneOf(document.waitingOn);
  function follow({ status }: DocumentDetail) {
    if (route === 'rejectDocument') firm.model.moveTo(document.id, 'draft');
    if (route === 'approveDocument' && status === 'approved') firm.model.moveTo(document.id, status);
  }
  const may = fits && document.waitingOn.includes(userId);
  return move(userId, route, { params, body: { version, comment } }, { may, must: true, follow });
};

const RETURNS = {
  withdrawDocument: [UNDECIDED, (firm, document) => firm.author(document)],
  objectToDocument: [OPEN_STATUSES, (firm, { applicantId, chargeToId }) => firm.oneOf([applicantId, chargeToId])],
  sendBackDocument: [['approved'], (firm, document) => firm.holder('cashier', document)],
} satisfies Record<string, [readonly Status[], (firm: Firm, document: StoredDocument) => string]>;

const giveBack = (route: keyof typeof RETURNS) => (firm: Firm) => {
  const [from, who] = RETURNS[route];
  const { document, params, version, fits } = firm.document(from);
  const built = firm.model.papersWhere(
    ({ kind, tripId, stage }) =>
      kind !== 'travel_request' && tripId === document.id && stage !== 'draft' && stage !== 'closed',
  );
  const expected = { may: fits && built.length === 0, follow: () => firm.model.moveTo(document.id, 'draft') };
  return move(who(firm, document), route, { params, body: { version, comment } }, expected);
};

function reassign(firm: Firm) {
  const { document, params, version, fits } = firm.document(UNDECIDED);
  const [userId, approverId] = [firm.holder('admin', document), firm.holder('employee', document)];
  const may = fits && firm.mayActAs(userId, 'admin', document) && !firm.isOwn(approverId, document);
  return move(userId, 'reassignStep', { params, body: { version, approverId } }, { may });
}

function lineOf(firm: Firm, statuses: readonly Status[]) {
  const seen = firm.document(statuses, 'claim');
  const line = firm.dice.pick(firm.stored.lines.filter(({ claimId }) => claimId === seen.document.id));
  const change = (changes: object) => Object.assign(firm.model.lines.get(line.id) ?? {}, changes);
  return { ...seen, line, change, params: { ...seen.params, lineId: line.id } };
}

function cut(firm: Firm) {
  const { document, line, change, params, version, fits } = lineOf(firm, ['in_approval']);
  const userId = firm.oneOf(document.waitingOn);
  const may = fits && document.waitingOn.includes(userId);
  if (firm.dice.chance(45)) {
    const follow = () => change({ claimId: undefined, frozenRate: undefined });
    return move(userId, 'strikeLine', { params, body: { version, comment } }, { may: may && line.amount > 0, follow });
  }
  const amount = line.amount - firm.dice.between(-1, Math.abs(line.amount));
  const body = { version, comment, amount: written(amount, line.currency) };
  const expected = { may: may && amount < line.amount, follow: () => change({ amount }) };
  return move(userId, 'lowerLine', { params, body }, expected);
}

function supplement(firm: Firm) {
  const { document, params, version, fits } = lineOf(firm, UNDECIDED);
  const body = { version, note: firm.dice.uuid() };
  return move(firm.author(document), 'supplementLine', { params, body }, { may: fits });
}

function recode(firm: Firm) {
  const { dice, has } = firm;
  const { document, line, params, version, fits } = lineOf(firm, OPEN_STATUSES);
  const userId = firm.holder('accountant', document);
  const may = fits && firm.mayActAs(userId, 'accountant', document);
  if (dice.chance(50)) {
    const taxAmount = written(Math.trunc(line.amount / dice.between(1, 20)), line.currency);
    return move(
      userId,
      'recodeLine',
      { params, body: { version, taxAmount, typeId: dice.pick(has.typeIds) } },
      { may },
    );
  }
  const split = dice.chance(50)
    ? { allocations: firm.split(document.amount) }
    : { lines: [{ id: line.id, allocations: firm.split(line.amount) }] };
  return move(userId, 'reallocateClaim', { params, body: { version, ...split } }, { may });
}

function endTrip(firm: Firm) {
  const { model } = firm;
  const { document, params, version, fits } = firm.document(['approved'], 'travel_request');
  const request = { params, body: { version } };
  if (firm.dice.chance(40)) return move(firm.author(document), 'finishDocument', request, { may: fits });
  const isClaimed = firm.documents(OPEN_STATUSES, 'claim').some(({ id }) => model.paper(id).tripId === document.id);
  function follow() {
    model.moveTo(document.id, 'closed');
    model.closeUnpaidAdvances(({ tripId }) => tripId === document.id);
  }
  return move(firm.author(document), 'cancelDocument', request, { may: fits && !isClaimed, follow });
}

export const DECIDING: Moves = {
  submit: [130, submit],
  confirm: [70, decide('confirmDocument', 'submitted')],
  approve: [200, decide('approveDocument', 'in_approval')],
  reject: [10, decide('rejectDocument', 'in_approval')],
  withdraw: [8, giveBack('withdrawDocument')],
  object: [10, giveBack('objectToDocument')],
  'send back': [7, giveBack('sendBackDocument')],
  reassign: [8, reassign],
  'lower or strike': [40, cut],
  supplement: [10, supplement],
  'recode or reallocate': [25, recode],
  'finish or cancel a trip': [9, endTrip],
};
