import type { DocumentDetail } from '@defray/core';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { cachedDocument, isGone, isOnlyOnDevice, useQueue, useRecords } from '@/lib/sync';
import type { QueuedRecord, States } from '@/lib/sync';
import { toastError } from '@/lib/toast-error';

export type DraftKind = DocumentDetail['kind'];
type DocumentOf<Kind> = Extract<DocumentDetail, { kind: Kind }>;
export type FieldsOf<Kind extends DraftKind> = States[Kind]['fields'];

export const TYPING_PAUSE_MS = 600;

/**
 * A draft as the device has it, or else the server. `start` stands for one that is saved nowhere yet. Every change goes
 * straight to the device, so all screens that are open on the draft agree.
 */
export function useDraft<Kind extends DraftKind>(
  kind: Kind,
  draftId: string | null | undefined,
  fieldsOf: (document: DocumentOf<Kind>) => FieldsOf<Kind>,
  start?: FieldsOf<Kind>,
) {
  const id = draftId ?? '';
  const queue = useQueue();
  const { id: companyId } = useCompany();
  const record = useRecords().get(id);
  const isOnServer = draftId !== null && !start && !isOnlyOnDevice(record) && !isGone(record);
  const query = useRoute('getDocument', { params: { id } }, { enabled: isOnServer });

  const ofKind = (document: DocumentDetail | undefined) =>
    document?.kind === kind ? (document as DocumentOf<Kind>) : undefined;

  function latest(queued: QueuedRecord | undefined, served: DocumentDetail | undefined) {
    if (queued) return isGone(queued) ? undefined : (queued.state as States[Kind]);
    const document = ofKind(served);
    return document && ({ fields: fieldsOf(document), title: document.title, amount: document.amount } as States[Kind]);
  }

  /** Read afresh, since an undo may call on this long after its screen has closed. */
  const stored = () => latest(queue.store.read(id), cachedDocument(companyId, id));
  const fields: FieldsOf<Kind> | undefined = latest(record, query.data)?.fields ?? start;

  function save(draft: States[Kind]) {
    // A draft that is on the device goes on building on the version that it began from.
    const version = queue.store.read(id) ? undefined : cachedDocument(companyId, id)?.version;
    try {
      queue.save(kind, id, draft, { version, delayMs: TYPING_PAUSE_MS });
    } catch (error) {
      toastError(error);
    }
  }

  return {
    kind,
    id,
    fields,
    record,
    document: ofKind(query.data),
    query,
    readStored: (): FieldsOf<Kind> | undefined => stored()?.fields,
    save,
    unlinkTrip() {
      const draft = stored();
      if (draft) save({ ...draft, fields: { ...draft.fields, travelRequestId: null } });
    },
    remove() {
      const draft = stored();
      if (draft) queue.delete(kind, id, draft, { version: cachedDocument(companyId, id)?.version });
    },
  };
}

export type OpenDraft = Omit<ReturnType<typeof useDraft<DraftKind>>, 'save'>;
