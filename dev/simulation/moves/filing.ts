import { sumBy } from 'es-toolkit';
import type { Firm } from '../firm';
import { written, type Paper } from '../model';
import { move, type Moves } from '../move';
import type { StoredDocument, StoredLine } from '../snapshot';
import { FOREIGN_CURRENCIES, invoiceNo, offsetsFor } from './choices';

function saveLine(firm: Firm, before?: StoredLine) {
  const { dice, has, model } = firm;
  const id = before?.id ?? dice.uuid();
  const userId = before ? firm.oneOf([before.ownerId]) : firm.holder('employee');
  const ownerId = !before?.claimId && dice.chance(20) ? firm.holder('employee') : before?.ownerId;
  const currency = dice.chance(30) ? dice.pick(FOREIGN_CURRENCIES) : has.homeCurrency;
  const amount = dice.chance(8) ? -dice.between(1, 3000) : dice.between(1, dice.pick([9, 9000, 90_000, 90_000]));
  const date = firm.day(-dice.between(0, 40));
  const body = {
    ...{ ownerId, currency, date, version: before?.version, overReason: 'Nothing cheaper', invoiceNo: invoiceNo(firm) },
    typeId: dice.pick(has.typeIds),
    amount: written(amount, currency),
    taxAmount: dice.maybe(40, () => written(Math.trunc(amount / dice.between(1, 20)), currency)),
    allocations: currency === has.homeCurrency ? dice.maybe(25, () => firm.split(amount)) : undefined,
  };
  return move(
    userId,
    'saveLine',
    { params: { id }, body },
    { follow: () => model.lines.set(id, { ...model.lines.get(id), amount, currency, date }) },
  );
}

/** Who files for whom, and perhaps for which trip. */
function heading(firm: Firm, applicantId: string, draft?: StoredDocument) {
  const { dice, model } = firm;
  const id = draft?.id ?? dice.uuid();
  const filerId = dice.chance(25) ? firm.holder('employee') : firm.oneOf([applicantId]);
  const trips = firm
    .documents(['approved'], 'travel_request')
    .filter((trip) => [trip.applicantId, ...trip.travellerIds].includes(applicantId));
  const tripId = dice.maybe(60, () => dice.some(trips, 1)[0]?.id) ?? null;
  return {
    tripId,
    userId: draft ? firm.author(draft) : filerId,
    people: { id, applicantId, chargeToId: dice.maybe(20, () => firm.holder('employee')) ?? null },
    record: (paper: Pick<Paper, 'kind'> & Partial<Paper>) =>
      model.papers.set(id, { id, applicantId, tripId, stage: 'draft', amount: 0, offsets: [], ...paper }),
  };
}

function saveClaim(firm: Firm, draft?: StoredDocument) {
  const { dice, model } = firm;
  const free = firm.stored.lines.filter(({ claimId }) => !claimId || claimId === draft?.id);
  const applicantId = draft && dice.chance(85) ? draft.applicantId : dice.pick(free).ownerId;
  const own = free.filter(({ ownerId }) => ownerId === applicantId);
  const lines = dice.some(own, 4);
  const lineIds = lines.map(({ id }) => id);
  const { userId, people, tripId, record } = heading(firm, applicantId, draft);
  const payeeId = dice.maybe(15, () => firm.holder('employee')) ?? applicantId;
  const { offsets, asked } = offsetsFor(firm, payeeId);
  const body = {
    ...{ ...people, payeeId, lineIds, travelRequestId: tripId, offsets: asked },
    payeeAccount: dice.maybe(10, () => `6222${dice.between(1e11, 1e12 - 1)}`),
    allocations: dice.maybe(35, () => firm.split(sumBy(lines, ({ amount }) => amount))) ?? [],
  };
  function follow() {
    record({ kind: 'claim', offsets });
    for (const [id, line] of model.lines) {
      if (lineIds.includes(id)) line.claimId = people.id;
      else if (line.claimId === people.id) line.claimId = undefined;
    }
  }
  return move(userId, 'saveClaim', { body }, { may: !draft || draft.status === 'draft', follow });
}

function saveAdvance(firm: Firm, draft?: StoredDocument) {
  const { userId, people, tripId, record } = heading(firm, firm.holder('employee'), draft);
  const amount = firm.dice.between(1, 120_000);
  const body = { ...people, amount: firm.home(amount), reason: 'Trade fair', travelRequestId: tripId };
  const may = !draft || draft.status === 'draft';
  return move(userId, 'saveAdvance', { body }, { may, follow: () => record({ kind: 'advance', amount }) });
}

function saveTrip(firm: Firm) {
  const { dice, has } = firm;
  const { userId, people, record } = heading(firm, firm.holder('employee'));
  const [amount, startsIn] = [dice.between(1, 300_000), dice.between(-55, 20)];
  const body = {
    ...{ ...people, purpose: 'Trade fair', cities: ['Beijing', 'Shanghai'], estCost: firm.home(amount) },
    ...{ start: firm.day(startsIn), end: firm.day(startsIn + 3) },
    travellerIds: [people.applicantId, firm.holder('employee'), firm.holder('employee')],
    projectId: dice.maybe(40, () => dice.pick(has.projectIds)),
  };
  return move(userId, 'saveTravelRequest', { body }, { follow: () => record({ kind: 'travel_request', amount }) });
}

const isFrozen = ({ model }: Firm, { claimId }: StoredLine) => !!claimId && model.paper(claimId).stage !== 'draft';

const openLine = (firm: Firm) =>
  firm.dice.pick(firm.dice.chance(15) ? firm.stored.lines : firm.stored.lines.filter((line) => !isFrozen(firm, line)));

function editLine(firm: Firm) {
  const line = openLine(firm);
  return { ...saveLine(firm, line), may: !isFrozen(firm, line) };
}

function deleteLine(firm: Firm) {
  const line = openLine(firm);
  const expected = { may: !isFrozen(firm, line), follow: () => firm.model.lines.delete(line.id) };
  return move(firm.oneOf([line.ownerId]), 'deleteLine', { params: { id: line.id } }, expected);
}

function dropDraft(firm: Firm) {
  const { document, params, version, fits } = firm.document(['draft']);
  const userId = firm.author(document);
  function follow() {
    firm.model.moveTo(document.id, 'closed');
    if (document.round === 0) firm.model.papers.delete(document.id);
  }
  return document.round === 0
    ? move(userId, 'deleteDocument', { params }, { follow })
    : move(userId, 'discardDocument', { params, body: { version } }, { may: fits, follow });
}

export const FILING: Moves = {
  'record an expense': [75, saveLine],
  'edit an expense': [12, editLine],
  'delete an expense': [4, deleteLine],
  'draft a claim': [55, saveClaim],
  'edit a claim': [20, (firm) => saveClaim(firm, firm.document(['draft'], 'claim').document)],
  'draft an advance': [24, saveAdvance],
  'edit an advance': [6, (firm) => saveAdvance(firm, firm.document(['draft'], 'advance').document)],
  'draft a trip': [10, saveTrip],
  'drop a draft': [10, dropDraft],
};
