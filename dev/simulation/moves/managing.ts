import { DOCUMENT_KINDS, STEP_ROLES } from '@defray/core';
import type { Firm } from '../firm';
import { move, type Moves } from '../move';
import { FOREIGN_CURRENCIES } from './choices';

function changeMember(firm: Firm) {
  const { dice, has } = firm;
  const userId = firm.holder('admin');
  const body = dice.pick([
    { roles: dice.some(STEP_ROLES, 2) },
    { roles: dice.some(['employee' as const], 1) },
    { departmentId: dice.pick(has.departmentIds) },
    { leaderUserId: dice.maybe(80, () => firm.holder('employee')) ?? null },
  ]);
  const request = { params: { userId: firm.holder('employee') }, body };
  return move(userId, 'updateMember', request, { may: firm.holds(userId, 'admin') });
}

function depart(firm: Firm) {
  const { dice, has, model } = firm;
  const [leaverId, adminId] = [firm.holder('employee'), firm.holder('admin')];
  const anAdminStays = has.userIds.some((id) => id !== leaverId && firm.holds(id, 'admin'));
  const follow = () => model.closeUnpaidAdvances(({ applicantId }) => applicantId === leaverId);
  if (dice.chance(50)) {
    const expected = { may: anAdminStays && firm.holds(adminId, 'admin'), follow };
    const must = leaverId !== adminId && firm.holds(leaverId, 'employee');
    return move(adminId, 'removeMember', { params: { userId: leaverId } }, { ...expected, must });
  }
  const holds = [...firm.documents(['submitted', 'in_approval']), ...firm.documents(['paid'], 'advance')];
  const may = anAdminStays && !holds.some(({ applicantId }) => applicantId === leaverId);
  return move(leaverId, 'leaveCompany', {}, { may, follow });
}

function comeBack(firm: Firm) {
  const { dice, has, stored } = firm;
  const hasLeft = (id: string) => stored.members.some(({ userId, status }) => userId === id && status === 'left');
  const userId = dice.pick(has.userIds.filter(hasLeft));
  return dice.chance(40)
    ? move(userId, 'joinCompany', { body: { inviteCode: has.inviteCode } })
    : move(firm.holder('admin'), 'updateMember', { params: { userId }, body: { status: 'active' } });
}

function standIn(firm: Firm) {
  const { dice } = firm;
  const userId = firm.holder(dice.pick(STEP_ROLES));
  const startsIn = dice.pick([0, 0, 3]);
  const body = { standInId: firm.holder('employee'), startsOn: firm.day(startsIn), endsOn: firm.day(startsIn + 20) };
  return dice.chance(60) ? move(userId, 'nameStandIn', { body }) : move(userId, 'endStandIn', { params: { userId } });
}

function delegate(firm: Firm) {
  const body = { delegateId: firm.holder('employee'), endsOn: firm.dice.maybe(50, () => firm.day(20)) };
  return move(firm.holder('employee'), 'giveDelegation', { body });
}

function changeFlow(firm: Firm) {
  const { dice } = firm;
  const deciders = [
    { by: 'leader' },
    { by: 'cost_owners' },
    { role: dice.pick(STEP_ROLES) },
    { userId: firm.holder('employee') },
  ] as const;
  const steps = dice.some(deciders, 3).map((step) => ({ ...step, above: dice.maybe(25, () => firm.home(40_000)) }));
  const body = { mode: dice.pick(['fixed', 'fixed', 'flexible']), steps };
  return move(firm.holder('admin'), 'saveFlow', { params: { docType: dice.pick(DOCUMENT_KINDS) }, body });
}

function changeSetting(firm: Firm) {
  const { dice, has } = firm;
  const userId = firm.holder('admin');
  const one = (ids: string[]) => ({ id: dice.pick(ids) });
  const limit = dice.maybe(70, () => firm.home(dice.between(0, 200_000))) ?? null;
  const [archived, isOn] = [dice.chance(15), dice.chance(50)];
  const department = { headUserId: firm.holder('employee'), budgetAnnual: limit, archived };
  const type = { perItemLimit: limit, perDayLimit: limit, taxDeductible: isOn };
  const subject = dice.maybe(50, () => ({ code: String(dice.between(70_000, 79_999)), name: 'Sundries' }));
  return dice.pick([
    move(userId, 'updateCompany', { body: { confirmChargeTo: isOn, delegatesOnly: archived } }),
    move(userId, 'updateDepartment', { params: one(has.departmentIds), body: department }),
    move(userId, 'updateProject', { params: one(has.projectIds), body: { budget: limit, active: !archived } }),
    move(userId, 'updateExpenseType', { params: one(has.typeIds), body: { ...type, subject } }),
  ]);
}

/** Rates are only ever entered into the home currency, so the model need not invert or cross any. */
export function saveRate(firm: Firm, userId: string, currency: string, date: string) {
  const rate = firm.dice.between(100_000, 9_000_000) * (firm.has.homeCurrency === 'JPY' ? 30 : 1);
  const follow = () => firm.model.rates.push({ currency, date, rate });
  const expected = { may: firm.holds(userId, 'accountant', 'admin'), must: true, follow };
  return move(userId, 'saveRate', { body: { from: currency, date, rate: rate / 1e6 } }, expected);
}

function correctRate(firm: Firm) {
  const { dice } = firm;
  return saveRate(firm, firm.holder('accountant'), dice.pick(FOREIGN_CURRENCIES), firm.day(-dice.between(0, 60)));
}

function closeBooks(firm: Firm) {
  const [userId, closedThrough] = [firm.holder('accountant'), firm.day(-firm.dice.between(0, 8))];
  const may = firm.holds(userId, 'accountant', 'admin') && closedThrough < firm.day();
  const follow = () => Object.assign(firm.model, { closedThrough });
  return move(userId, 'closeBooks', { body: { closedThrough } }, { may, must: true, follow });
}

function talk(firm: Firm) {
  const { document, params } = firm.document(['in_approval', 'approved']);
  const body = { text: 'What was this for?', confidential: firm.dice.chance(30) };
  return move(firm.oneOf([document.applicantId, ...document.waitingOn]), 'postMessage', { params, body });
}

export const MANAGING: Moves = {
  'change a member': [12, changeMember],
  'leave or be removed': [8, depart],
  'come back': [14, comeBack],
  'name or end a stand-in': [7, standIn],
  delegate: [5, delegate],
  'change a flow': [4, changeFlow],
  'change a setting': [14, changeSetting],
  'enter a rate': [16, correctRate],
  'close the books': [4, closeBooks],
  'export the journal': [
    3,
    (firm) => move(firm.holder('accountant'), 'createJournalBatch', { body: { layout: 'csv' } }),
  ],
  talk: [6, talk],
};
