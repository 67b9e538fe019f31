import { inputOfLeg, screenshotsOf, type TripPlan } from '@defray/core';
import type { Allocation, AllocationMode, DocumentDetail, ExpenseLine, PayMethod, StoredFile } from '@defray/core';
import { pick } from 'es-toolkit';
import { client, refusalOf, type CallOptions } from '../api';
import { dropUnsent, readUnsent } from '../files/file-store';
import { cacheDocument, cacheLine } from './cache-replies';
import type { Kind } from './queue';

/** The people that every kind of draft names. Null follows the applicant. */
export interface DraftPeople {
  applicantId: string;
  chargeToId: string | null;
}

export interface DraftPayee {
  payeeId: string | null;
  payMethod: PayMethod;
  /** Null is the payee's default. Typed details never wait on the device: left out, the server keeps them. */
  payeeAccount?: { accountId: string } | null;
}

/** `fields` is the body that saves the draft. The rest lets a list show it before the server has it. */
export interface Draft<Fields extends DraftPeople = DraftPeople & Partial<DraftPayee>> {
  fields: Fields;
  title: string;
  amount: string;
}

export interface ClaimFields extends DraftPeople, DraftPayee {
  title: string;
  travelRequestId: string | null;
  lineIds: string[];
  allocationMode: AllocationMode | null;
  allocations: Allocation[];
  offsets: { advanceId: string; amount: string }[];
}

export interface AdvanceFields extends DraftPeople, Omit<DraftPayee, 'payeeId'> {
  amount: string;
  reason: string;
  travelRequestId: string | null;
  settleBy: string | null;
}

export interface TripFields extends DraftPeople, TripPlan {
  /** Null follows the charge-to person. */
  deptId: string | null;
  projectId: string | null;
}

/** A kind of draft has its document kind's name. */
export interface States {
  file: StoredFile;
  line: ExpenseLine;
  claim: Draft<ClaimFields>;
  travel_request: Draft<TripFields>;
  advance: Draft<AdvanceFields>;
}

export interface Owner {
  userId: string;
  companyId: string;
}

const LINE_FIELDS = [
  'ownerId',
  'date',
  'typeId',
  'amount',
  'quantity',
  'days',
  'customValues',
  'taxAmount',
  'currency',
  'cardAmount',
  'merchant',
  'note',
  'invoiceNo',
  'overReason',
  'sharedWithIds',
  'allocations',
  'receiptPaths',
] as const;

function alreadyGone(error: unknown) {
  if (refusalOf(error)?.code !== 'not_found') throw error;
  return undefined;
}

/** How each kind of record reaches the server, in the order in which they go. */
export function kindsFor(owner: Owner): { [Name in keyof States]: Kind<States[Name]> } {
  const draftKind = <Fields extends DraftPeople>(
    save: (
      request: { body: Fields & { id: string; version?: number } },
      options: CallOptions,
    ) => Promise<DocumentDetail>,
    needs: (fields: Fields) => string[] = () => [],
  ): Kind<Draft<Fields>> => ({
    needs: ({ fields }) => needs(fields),
    async send(id, { state, deleted, version, idempotencyKey }) {
      const options = { ...owner, idempotencyKey };
      const document = deleted
        ? await client.deleteDocument({ params: { id } }, options).catch(alreadyGone)
        : await save({ body: { ...state.fields, id, version } }, options);
      await cacheDocument(owner.companyId, id, document);
      if (!document) return undefined;
      // A replay returns the current draft. If someone else has saved it since, the next edit must conflict with theirs.
      const baseVersion = version ?? 0;
      return document.editedFromVersion > baseVersion ? baseVersion : document.version;
    },
  });

  return {
    file: {
      needs: () => [],
      async send(id, { state: { name }, idempotencyKey }) {
        const body = await readUnsent(id);
        // The bytes are dropped once they are sent. Were they lost instead, the server says so to the expense.
        if (body) await client.uploadFile({ params: { id }, query: { name }, body }, { ...owner, idempotencyKey });
        await dropUnsent(id);
        return undefined;
      },
    },
    line: {
      needs: ({ receipts }) => receipts.map(({ id }) => id),
      async send(id, { state, deleted, version, idempotencyKey }) {
        const options = { ...owner, idempotencyKey };
        const line = deleted
          ? await client.deleteLine({ params: { id }, query: { version } }, options).catch(alreadyGone)
          : await client.saveLine({ params: { id }, body: { ...pick(state, LINE_FIELDS), version } }, options);
        await cacheLine(owner.companyId, id, line);
        // A replay returns the current line. A save adds at most 1 to `version`, so a higher one is someone else's edit.
        return line && Math.min(line.version, (version ?? 0) + 1);
      },
    },
    claim: draftKind<ClaimFields>(client.saveClaim, ({ lineIds }) => lineIds),
    advance: draftKind<AdvanceFields>(client.saveAdvance),
    travel_request: draftKind<TripFields>(
      ({ body }, options) => client.saveTravelRequest({ body: { ...body, legs: body.legs.map(inputOfLeg) } }, options),
      ({ legs }) => screenshotsOf(legs).map(({ id }) => id),
    ),
  };
}
