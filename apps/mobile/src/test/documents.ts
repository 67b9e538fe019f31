import { answer, COMPANY, ME, signInAs } from './fake-server';

const NAMES = { me: ME.displayName, omar: 'Omar Haddad', mei: 'Mei Chen', jun: 'Jun Park' };
const AT = '2027-01-05T09:00:00.000Z';

export const aDepartment = (id, name, parentId = null) => ({
  id,
  name,
  parentId,
  headUserId: null,
  budgetAnnual: null,
  archived: false,
});

/** Signs in to a company of four, all in Sales. */
export async function joinColleagues(roles = ['employee']) {
  const member = { pinyin: '', roles, departmentId: 'sales', leaderUserId: null, status: 'active' };
  answer(
    'listMembers',
    Object.entries(NAMES).map(([userId, displayName]) => ({
      ...member,
      userId,
      displayName,
      email: `${userId}@example.com`,
    })),
  );
  answer('listDepartments', [aDepartment('sales', 'Sales')]);
  for (const list of ['listDelegations', 'listExpenseTypes', 'listSubjects']) answer(list, []);
  await signInAs(ME, { ...COMPANY, roles });
}

export const anEvent = (id, type, actorId, more = {}) => ({ id, type, actorId, at: AT, round: 1, ...more });

/** Omar's own claim, in approval. */
export const aClaim = (changes = {}) => ({
  id: 'fair',
  kind: 'claim',
  number: 'CL-2027-0042',
  status: 'in_approval',
  title: 'Shanghai trade fair',
  amount: '2480.00',
  filedById: 'omar',
  applicantId: 'omar',
  chargeToId: 'omar',
  payeeId: 'omar',
  payMethod: 'transfer',
  payeeBank: { holder: 'Omar Haddad', bank: 'ICBC', last4: '4821', accountId: null, typedById: null },
  payeeAccount: '···· 4821',
  payment: null,
  waitingOn: ['me'],
  waitingRole: null,
  flags: [],
  round: 1,
  version: 3,
  createdAt: AT,
  updatedAt: AT,
  submittedAt: AT,
  steps: [],
  timeline: [anEvent(1, 'submitted', 'omar')],
  actions: [],
  lines: [],
  allocations: [],
  offsets: [],
  advanceOffset: '0.00',
  budgets: [],
  policyVersion: null,
  ...changes,
});
