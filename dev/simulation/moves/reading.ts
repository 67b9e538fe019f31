import { equal } from 'node:assert/strict';
import { STATUSES } from '@defray/core';
import { sumBy } from 'es-toolkit';
import type { Firm } from '../firm';
import { move, type Moves } from '../move';

/** Cash and bank, in the starter chart. */
const MONEY_CODES = ['1000', '1010'];

const minorOf = (amount: string) => Number(amount.replace('.', ''));

function period(firm: Firm) {
  const endsIn = -firm.dice.pick([0, 0, 3, 20]);
  return { from: firm.day(endsIn - firm.dice.between(0, 120)), to: firm.day(endsIn) };
}

function report(firm: Firm) {
  const userId = firm.holder('accountant');
  const { from, to } = period(firm);
  const query = { from, to, by: firm.dice.pick(['type', 'department', 'project', 'person']), include: 'vendor' };
  function follow({ rows, total }: { rows: { amount: string }[]; total: string }) {
    equal(firm.home(sumBy(rows, ({ amount }) => minorOf(amount))), total);
    if (firm.holds(userId, 'accountant', 'admin')) equal(total, firm.home(firm.model.sum('cost', from, to)));
  }
  return move(userId, 'getSpendingReport', { query }, { must: true, follow });
}

function journal(firm: Firm) {
  const userId = firm.holder('accountant');
  const { from, to } = period(firm);
  function follow({ subjects }: { subjects: Record<'code' | 'debit' | 'credit', string>[] }) {
    const money = subjects.filter(({ code }) => MONEY_CODES.includes(code));
    const paidOut = sumBy(money, ({ debit, credit }) => minorOf(credit) - minorOf(debit));
    equal(paidOut, firm.model.sum('cash', from, to));
  }
  const expected = { may: firm.holds(userId, 'accountant', 'admin'), must: true, follow };
  return move(userId, 'getJournalTotals', { query: { from, to, entries: 'all' } }, expected);
}

function ownDebts(firm: Firm) {
  const { model } = firm;
  const userId = firm.holder('employee');
  const papers = model.papersWhere(({ applicantId }) => applicantId === userId);
  const owed = firm.home(sumBy(papers, (paper) => model.balanceOf(paper).outstanding));
  const follow = ({ total }: { total: string }) => equal(total, owed);
  return move(userId, 'listAdvances', { query: { applicantId: userId } }, { must: true, follow });
}

function open(firm: Firm) {
  const { document, params } = firm.document(STATUSES);
  const readers = [document.filedById, document.applicantId, ...document.waitingOn];
  const userId = firm.oneOf(readers);
  const follow = ({ amount }: { amount: string }) => equal(amount, firm.home(document.amount));
  return move(userId, 'getDocument', { params }, { must: readers.includes(userId), follow });
}

export const READING: Moves = {
  'read a report': [12, report],
  'read the journal': [8, journal],
  'read one’s debts': [5, ownDebts],
  'open a document': [5, open],
  'open the desk': [3, (firm) => move(firm.holder('cashier'), 'listPayables', { query: { offsets: 'all' } })],
  'open home': [3, (firm) => move(firm.holder('employee'), 'getHome', {}, { must: true })],
};
