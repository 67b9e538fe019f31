import {
  blankReading,
  claimTotal,
  DEFAULT_FLOWS,
  fileIdOf,
  resolvePeople,
  toDecimal,
  TYPE_DEFAULTS,
} from '@defray/core';
import { answer, ME, refusal } from './fake-server';

/**
 * Answers the routes of files, expenses and draft claims, with their versions, invoice numbers and idempotency keys.
 * `network` stands between the app and each change, and may fail before it or lose its reply.
 */
export function fakeFiling(network = (handle) => handle()) {
  const held = { files: new Map(), lines: new Map(), claims: new Map() };
  const succeeded = new Map();

  function answerOnce(name, change, render = () => undefined) {
    answer(name, (request) =>
      network(() => {
        const [key, body] = [request.headers['Idempotency-Key'], JSON.stringify(request.body)];
        const id = request.params.id ?? request.body.id;
        if (!succeeded.has(key)) change(id, request.body);
        else if (succeeded.get(key) !== body) throw refusal('idempotency_key_reused');
        succeeded.set(key, body);
        return render(id);
      }, request),
    );
  }

  function nextVersion(current, { version }) {
    if (current?.version !== version) throw refusal('stale_version', { params: { version: current?.version ?? 0 } });
    return (version ?? 0) + 1;
  }

  function renderLine(id) {
    const line = held.lines.get(id);
    if (!line) throw refusal('not_found');
    const claim = [...held.claims.values()].find(({ lineIds }) => lineIds.includes(id));
    const receipts = line.receiptPaths.map((path) => ({ id: fileIdOf(path), path, name: 'file', mimeType: '' }));
    return { ...lineWith({}), ...line, id, homeAmount: line.amount, claimId: claim?.id ?? null, receipts };
  }

  function renderClaim(id) {
    const claim = held.claims.get(id);
    if (!claim) throw refusal('not_found');
    const lines = claim.lineIds.map(renderLine);
    return {
      status: 'draft',
      ...claim,
      ...resolvePeople(ME.id, claim),
      kind: 'claim',
      round: 0,
      typedTitle: claim.title,
      offsets: claim.offsets ?? [],
      typedAllocation: { allocationMode: claim.allocationMode ?? null, allocations: claim.allocations ?? [] },
      budgets: [],
      setByHand: { chargeTo: claim.chargeToId !== null, payee: claim.payeeId !== null },
      payeeBank: null,
      amount: toDecimal(claimTotal(lines, 'CNY'), 'CNY'),
      lines,
      timeline: [],
      actions: ['edit', 'submit', 'delete'],
    };
  }

  function saveLine(id, body) {
    const version = nextVersion(held.lines.get(id), body);
    if (body.receiptPaths.some((path) => !held.files.has(fileIdOf(path)))) throw refusal('file_unknown');
    const { invoiceNo } = body;
    if (invoiceNo && [...held.lines].some(([other, line]) => other !== id && line.invoiceNo === invoiceNo))
      throw refusal('duplicate_invoice', { field: 'invoiceNo', params: { invoiceNo } });
    held.lines.set(id, { ...body, version });
  }

  function saveClaim(id, body) {
    const version = nextVersion(held.claims.get(id), body);
    if (body.lineIds.some((lineId) => !held.lines.has(lineId))) throw refusal('line_unknown');
    held.claims.set(id, { ...body, version });
  }

  answerOnce('uploadFile', (id, bytes) => held.files.set(id, bytes));
  answerOnce('saveLine', saveLine, renderLine);
  answerOnce('deleteLine', (id) => held.lines.delete(id));
  answerOnce('saveClaim', saveClaim, renderClaim);
  answerOnce('deleteDocument', (id) => held.claims.delete(id));
  answerOnce('submitDocument', (id) => (held.claims.get(id).status = 'in_approval'), renderClaim);
  answer('getFileReading', () => blankReading('unread', 'nothing_found'));
  answer('getLine', ({ params }) => renderLine(params.id));
  answer('getDocument', ({ params }) => renderClaim(params.id));
  answer('listLines', () => [...held.lines.keys()].map(renderLine).filter(({ claimId }) => !claimId));
  return held;
}

export const lineWith = ({ receipts = [], amount = '10.00', ...fields }) => ({
  version: 1,
  claimId: null,
  ownerId: ME.id,
  createdById: ME.id,
  date: '2027-01-06',
  typeId: 'taxi',
  subjectId: null,
  amount,
  homeAmount: amount,
  taxAmount: null,
  quantity: null,
  unit: '',
  unitRate: null,
  cardAmount: null,
  days: 1,
  customValues: [],
  currency: 'CNY',
  merchant: '',
  note: '',
  invoiceNo: null,
  invoiceFlags: [],
  overReason: '',
  sharedWithIds: [],
  allocations: [],
  receipts,
  receiptPaths: receipts.map(({ path }) => path),
  ...fields,
});

const member = (userId, displayName, departmentId, leaderUserId = null, role = 'employee') => ({
  userId,
  displayName,
  departmentId,
  leaderUserId,
  roles: [role],
  email: `${userId}@example.com`,
  pinyin: '',
  status: 'active',
});

export const typeWith = (id, name, settings = {}) => ({ ...TYPE_DEFAULTS, id, name, ...settings });

/** The people, types and flows that the filing forms look up. */
export function fakeCompany(moreTypes = []) {
  answer('listMembers', [
    member(ME.id, ME.displayName, 'sales', 'ana'),
    member('omar', 'Omar Haddad', 'sales', 'ana'),
    member('ana', 'Ana Silva', 'sales', null, 'leader'),
    member('jun', 'Jun Park', 'sales', null, 'accountant'),
  ]);
  answer('listDepartments', [{ id: 'sales', name: 'Sales', parentId: null, headUserId: null, archived: false }]);
  answer('listDelegations', []);
  answer('listBankAccounts', []);
  answer('getHabits', { typeIds: [], merchants: [] });
  answer('listFlows', DEFAULT_FLOWS);
  answer('listExpenseTypes', [
    typeWith('taxi', 'Taxi'),
    typeWith('hotel', 'Hotel', { perItemLimit: '500.00' }),
    ...moreTypes,
  ]);
}
