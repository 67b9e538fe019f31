import { OPEN_STATUSES, type Advance, type PayRun } from '@defray/core';
import { compact, uniq } from 'es-toolkit';
import type { Firm } from '../firm';
import { move, type Moves } from '../move';
import { invoiceNo, offsetsFor } from './choices';

const comment = 'Entered by mistake';

function pay(firm: Firm) {
  const { dice, model } = firm;
  const { document, params, version, fits } = firm.document(['approved'], 'claim', 'advance');
  const userId = firm.oneOf(document.waitingOn);
  const { date, isOpen } = firm.bookingDay();
  const changed = document.kind === 'claim' ? dice.maybe(60, () => offsetsFor(firm, document.payeeId)) : undefined;
  const paper = model.paper(document.id);
  const body = { version, paidOn: date, offsets: changed?.asked, method: dice.maybe(20, () => 'cash' as const) };
  function follow() {
    paper.offsets = changed?.offsets ?? paper.offsets;
    model.pay(paper.id, date);
  }
  const may = fits && isOpen && firm.mayActAs(userId, 'cashier', document) && (changed?.areCovered ?? true);
  const must = document.waitingOn.includes(userId) && date === firm.day() && (!!changed || paper.offsets.length === 0);
  return move(userId, 'payDocument', { params, body }, { may, must, follow });
}

function reversePayment(firm: Firm) {
  const { model } = firm;
  const { document, params, version, fits } = firm.document(['paid']);
  const userId = firm.holder('cashier', document);
  const isSettled = model.entries.some(
    ({ reversedOn, settles }) => !reversedOn && settles.some(({ advanceId }) => advanceId === document.id),
  );
  const may = fits && firm.mayActAs(userId, 'cashier', document) && !isSettled && document.reserved === 0;
  const follow = () => model.reverse(document.id, firm.day());
  return move(userId, 'reversePayment', { params, body: { version, comment } }, { may, follow });
}

function switchAccount(firm: Firm) {
  const { document, params, version, fits } = firm.document(OPEN_STATUSES, 'claim', 'advance');
  const userId = firm.oneOf([document.payeeId]);
  return move(userId, 'switchAccount', { params, body: { version } }, { may: fits && userId === document.payeeId });
}

/** Only the id of the new line of the statement is taken from the reply. */
const settled = (firm: Firm, date: string, amount: number, cash: number) => (advance: Advance) => {
  const { entries } = firm.model;
  const { id = '' } =
    advance.statement.find(
      ({ id, kind, reversalReason }) =>
        ['repayment', 'write_off'].includes(kind) && !reversalReason && !entries.some((entry) => entry.id === id),
    ) ?? {};
  entries.push({ id, date, cost: 0, cash, settles: [{ advanceId: advance.id, amount, due: -amount }] });
};

function repay(firm: Firm) {
  const { dice } = firm;
  const { document, params, version, fits } = firm.document(['paid'], 'advance');
  const userId = firm.holder('cashier', document);
  const { date, isOpen } = firm.bookingDay();
  const free = document.outstanding - document.reserved;
  const amount = dice.chance(70) ? dice.between(0, free >> 1) : dice.pick([free, free + 1, document.due, -10]);
  const method = dice.pick(['cash', 'transfer', 'payroll']);
  const may = fits && isOpen && firm.mayActAs(userId, 'cashier', document) && amount > 0 && amount <= free;
  const follow = settled(firm, date, amount, method === 'payroll' ? 0 : -amount);
  const body = { version, method, amount: firm.home(amount), paidOn: date };
  return move(userId, 'recordRepayment', { params, body }, { may, follow });
}

function closeAdvance(firm: Firm, from: 'paid' | 'approved') {
  const { document, params, version, fits } = firm.document([from], 'advance');
  const userId = firm.holder('accountant', document);
  const request = { params, body: { version, comment } };
  const may = fits && firm.mayActAs(userId, 'accountant', document) && document.reserved === 0;
  return from === 'paid'
    ? move(userId, 'writeOffAdvance', request, { may, follow: settled(firm, firm.day(), document.outstanding, 0) })
    : move(userId, 'cancelAdvance', request, { may, follow: () => firm.model.moveTo(document.id, 'closed') });
}

function reverseSettlement(firm: Firm) {
  const { dice, model } = firm;
  const entry = dice.pick(model.entries.filter(({ id, settles }) => settles.length > 0 && !model.papers.has(id)));
  const advance = dice.pick(firm.stored.documents.filter(({ id }) => id === entry.settles[0]?.advanceId));
  const userId = firm.holder(dice.pick(['cashier', 'cashier', 'accountant']), advance);
  const request = { params: { id: advance.id, entryId: entry.id }, body: { comment } };
  const expected = { may: !entry.reversedOn, follow: () => model.reverse(entry.id, firm.day()) };
  return move(userId, 'reverseSettlement', request, expected);
}

function openRun(firm: Firm) {
  const { dice, model } = firm;
  const { document: first } = firm.document(['approved'], 'claim', 'advance');
  const userId = firm.oneOf(first.waitingOn);
  const others = firm.documents(['approved']).filter((other) => other.waitingOn.includes(userId) && !other.payRunId);
  const items = uniq([first, ...dice.some(others, 4)]).map((document) => ({
    document,
    changed: document.kind === 'claim' ? dice.maybe(70, () => offsetsFor(firm, document.payeeId)) : undefined,
  }));
  const paid = dice.maybe(20, () => ({}));
  function follow({ id: runId }: PayRun) {
    for (const { document, changed } of items) {
      const paper = model.paper(document.id);
      paper.offsets = changed?.offsets ?? paper.offsets;
      if (paid) model.pay(paper.id, firm.day());
      else paper.runId = runId;
    }
  }
  const body = { paid, items: items.map(({ document: { id }, changed }) => ({ id, offsets: changed?.asked })) };
  const may = first.status === 'approved' && !first.payRunId && firm.mayActAs(userId, 'cashier', first);
  return move(userId, 'createPayRun', { body }, { may, follow });
}

function closeRun(firm: Firm) {
  const { dice, model } = firm;
  const id = dice.pick(compact(firm.stored.documents.map(({ payRunId }) => payRunId)));
  const held = firm.stored.documents.filter(({ payRunId }) => payRunId === id);
  const paid = dice.chance(20) ? [] : held.filter(() => dice.chance(85));
  const userId = firm.holder('cashier', paid[0]);
  const { date, isOpen } = firm.bookingDay();
  function follow() {
    for (const document of held) model.paper(document.id).runId = undefined;
    for (const document of paid) model.pay(document.id, date);
    model.closeUnpaidAdvances(({ applicantId }) => !firm.holds(applicantId, 'employee'));
  }
  const isCashier = firm.holds(userId, 'cashier', 'admin');
  if (paid.length === 0)
    return move(userId, 'cancelPayRun', { params: { id } }, { may: isCashier, must: true, follow });

  // The bank has paid by now, so nothing that happened since the run opened may stop it from being recorded.
  const may = isOpen && paid.every((document) => firm.mayActAs(userId, 'cashier', document));
  const must = date === firm.day() && paid.every(({ waitingOn }) => waitingOn.includes(userId));
  const body = { paidOn: date, refusedIds: held.filter((document) => !paid.includes(document)).map(({ id }) => id) };
  return move(userId, 'markPayRunPaid', { params: { id }, body }, { may, must, follow });
}

function payVendor(firm: Firm) {
  const { dice, has, model } = firm;
  const [userId, amount, { date, isOpen }] = [firm.holder('cashier'), dice.between(1, 90_000), firm.bookingDay()];
  const body = {
    ...{ vendor: 'Acme', amount: firm.home(amount), paidAt: date, invoiceNo: invoiceNo(firm) },
    ...{ typeId: dice.pick(has.typeIds), deptId: dice.pick(has.departmentIds) },
    taxAmount: dice.maybe(50, () => firm.home(dice.between(0, amount))),
    projectId: dice.maybe(40, () => dice.pick(has.projectIds)),
    travelRequestId: dice.some(firm.documents(['approved'], 'travel_request'), 1)[0]?.id,
  };
  const follow = ({ id }: { id: string }) => model.entries.push({ id, date, cost: amount, cash: amount, settles: [] });
  return move(
    userId,
    'recordDirectPayment',
    { body },
    { may: isOpen && firm.holds(userId, 'cashier', 'admin'), follow },
  );
}

function reverseVendor(firm: Firm) {
  const { dice, model } = firm;
  const { id, reversedOn } = dice.pick(model.entries.filter((entry) => entry.cost > 0 && !model.papers.has(entry.id)));
  const userId = firm.holder('cashier');
  const may = !reversedOn && firm.holds(userId, 'cashier', 'admin');
  const follow = () => model.reverse(id, firm.day());
  return move(userId, 'reverseDirectPayment', { params: { id }, body: { comment } }, { may, must: true, follow });
}

export const PAYING: Moves = {
  pay: [65, pay],
  'reverse a payment': [22, reversePayment],
  'switch account': [5, switchAccount],
  repay: [20, repay],
  'write off': [6, (firm) => closeAdvance(firm, 'paid')],
  'cancel an advance': [6, (firm) => closeAdvance(firm, 'approved')],
  'reverse a settlement': [16, reverseSettlement],
  'open a pay run': [35, openRun],
  'close a pay run': [35, closeRun],
  'pay a vendor': [8, payVendor],
  'reverse a vendor payment': [5, reverseVendor],
};
