import { api, DEFAULT_FLOWS, DOCUMENT_KINDS, ROLES } from '@defray/core';
import { mapValues, memoize } from 'es-toolkit';
import { answer } from './fake-server';

/** Everything has this id, so that whatever a reply refers to can be looked up. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

/** The id under which `getDocument` gives a document of this kind and status. */
export const documentId = (kind, status) => `${kind}.${status}`;

const TEXTS = ['Sample', SAMPLE_ID, '120.00', '2027-01-06', '2027-01-06T08:00:00.000Z', '2027-01-06T08:00', '08:00'];

/** Fields that must hold more than their schema says. */
const BY_NAME = [
  [/^(home)?currency$/i, 'CNY'],
  [/^changes$/, [{ field: 'amount', lineId: null, label: '', before: '90.00', after: '120.00', currency: 'CNY' }]],
  [/^timeZone$/, 'Asia/Shanghai'],
  [/^roles$/, ROLES],
  [/^(nextCursor|parentId)$/, null],
  [/^(archived|finished)$/, false],
];

/** A value that the schema takes, with every optional part present and one item in every list. */
export function sampleOf(schema, name = '') {
  const named = BY_NAME.find(([pattern, value]) => pattern.test(name) && schema.safeParse(value).success);
  if (named) return named[1];

  const { def } = schema;
  if (def.innerType) return sampleOf(def.innerType);
  if (def.type === 'pipe') return sampleOf(def.in);
  if (def.type === 'union') return sampleOf(def.options[0]);
  if (def.type === 'array') return [sampleOf(def.element)];
  if (def.type === 'tuple') return def.items.map((item) => sampleOf(item));
  if (def.type === 'object') return mapValues(schema.shape, sampleOf);
  if (def.type === 'record')
    return Object.fromEntries((def.keyType.options ?? [SAMPLE_ID]).map((key) => [key, sampleOf(def.valueType)]));

  const candidates = [...(schema.options ?? def.values ?? []), ...TEXTS, 'CNY', 'CA1501', '12', 1, true, null];
  const found = candidates.find((candidate) => schema.safeParse(candidate).success);
  if (found === undefined) throw new Error(`No sample fits the ${def.type} “${name}”`);
  return found;
}

const replyOf = memoize(sampleOf);

/** Answers every call with a reply made from the contract, so that a new route needs no fixture. */
export function answerEveryCall() {
  for (const [name, { reply, events }] of Object.entries(api)) if (reply && !events) answer(name, () => replyOf(reply));

  answer('listFlows', DEFAULT_FLOWS);
  answer('getDocument', ({ params: { id } }) => {
    const [kind, status] = id === SAMPLE_ID ? [DOCUMENT_KINDS[0], 'in_approval'] : id.split('.');
    const schema = api.getDocument.reply.options.find(({ shape }) => shape.kind.value === kind);
    return { ...sampleOf(schema), id, status, actions: schema.shape.actions.element.options };
  });
  answer('listGrades', [{ id: 'grade', name: 'Sample' }]);
  answer('getLine', { ...sampleOf(api.getLine.reply), claimId: null });
}
