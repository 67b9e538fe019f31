import { refusalOfFilingFor, refusalOfLineAmounts, type ExpenseLine, type StoredFile } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { useEffect, useRef, useState } from 'react';
import { useForm } from '@/components/form';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useDirectory } from '@/features/members/use-directory';
import { useConversion } from '@/features/rates/use-conversion';
import { useErrorText } from '@/lib/api';
import { useCompany } from '@/lib/session';
import { useQueue } from '@/lib/sync';
import { unsavedForm } from '@/lib/unsaved-form';
import type { DeviceLine } from './device-lines';
import { expenseSchema, previewLine, refusalOfSaving, type Circumstances, type ExpenseValues } from './expense-values';
import { lineOfReceipt } from './receipt-line';
import { useLastChoices } from './use-last-choices';
import { useLineActions } from './use-line-actions';
import { useUnfiledLines } from './use-lines';
import { useStandardOf } from './use-standard-of';

export interface ExpenseSource {
  id: string;
  start: ExpenseValues;
  /** Names the form, so that typing that was left unsaved comes back to the same one. */
  slot: string;
  claimId: string | null;
  /** What is being edited, and the server's copy of it. */
  saved?: DeviceLine;
  checked?: ExpenseLine;
}

interface Unsaved {
  values: ExpenseValues;
  /** The server's version when the typing began. */
  version?: number;
}

const FIRST_VERSION = 1;

export function useExpenseForm({ id, start, slot, claimId, saved, checked }: ExpenseSource) {
  const errorText = useErrorText();
  const { id: companyId, homeCurrency } = useCompany();
  const queue = useQueue();
  const { actor, isReady } = useDirectory();
  const types = useExpenseTypes({});
  const { remember } = useLastChoices();
  const { claim, saveLine, deleteLine } = useLineActions(claimId);
  const unfiled = useUnfiledLines();

  const [isKept, setKept] = useState(saved !== undefined);
  const unsaved = unsavedForm<Unsaved>('unsaved-expense.v1', actor.userId, companyId, isKept ? id : slot);
  const [restored] = useState(unsaved.read);
  // Typing that began before the expense reached the server builds on its first version.
  const restoredVersion = restored?.version ?? (checked && FIRST_VERSION);
  const editedFrom = useRef<{ version?: number } | null>(restored && { version: restoredVersion });
  const versionSeen = () => (editedFrom.current ??= { version: saved?.version || undefined }).version;
  const wasSaved = useRef(false);

  const form = useForm({
    schema: expenseSchema(types.typeOf),
    defaultValues: restored?.values ?? start,
    onChange: (values) => unsaved.keep({ values, version: queue.getBaseVersion(id, versionSeen()) }),
    onSubmit(output, refuse) {
      const { line, cardRefusal } = previewLine(output, circumstances);
      const isNewOwner = isReady && line.ownerId !== saved?.ownerId;
      const refusal =
        refusalOfSaving(line, circumstances.type, actor.directory) ??
        cardRefusal ??
        (isNewOwner && refusalOfFilingFor(actor, line.ownerId, 'ownerId'));
      const hasNoChoice = refusal && refusal.code === 'type_required' && types.activeTypes.length === 0;
      if (refusal && !hasNoChoice) return refuse({ message: errorText(refusal), field: refusal.field });
      try {
        keep(line);
        wasSaved.current = true;
        remember(line);
      } catch (error) {
        refuse({ message: errorText(error) });
      }
    },
  });

  const values = useStore(form.store, (state) => state.values);
  const type = types.typeOf(values.typeId);
  const standardOf = useStandardOf(values.ownerId);
  const conversion = useConversion(type?.entry === 'quantity' ? homeCurrency : values.currency, values.date, saved);
  // Unfiled expenses will count toward the same daily limit once they are claimed.
  const siblingLines = claimId ? claim.lines : unfiled.lines.filter(({ ownerId }) => ownerId === values.ownerId);
  const circumstances: Circumstances = {
    ...conversion,
    id,
    claimId,
    homeCurrency,
    checked,
    createdById: saved?.createdById ?? actor.userId,
    type: type && standardOf(type),
    others: siblingLines.filter((other) => other.id !== id),
  };
  const preview = previewLine(values, circumstances);

  function keep(line: ExpenseLine) {
    saveLine(line, versionSeen());
    unsaved.forget();
    setKept(true);
  }

  // The typing goes on while a photo is compressed, so what keeps it must be as of its arrival.
  const latest = useRef({ keep, saveLine, line: preview.line });
  useEffect(() => void (latest.current = { keep, saveLine, line: preview.line }));

  return {
    ...preview,
    form,
    conversion,
    isKept,
    type: circumstances.type,
    wasRestored: restored !== null,
    forgetUnsaved: unsaved.forget,

    /** Resolves to whether the expense was saved. */
    async save() {
      await form.handleSubmit();
      return wasSaved.current;
    },

    /** A receipt saves its expense at once, however little else it has. */
    attach(file: StoredFile) {
      const receipts = [...form.state.values.receipts, file];
      const line = { ...latest.current.line, receipts, receiptPaths: receipts.map(({ path }) => path) };
      const fallback = { amount: '0', quantity: null, taxAmount: null, cardAmount: null, homeAmount: null };
      form.setFieldValue('receipts', receipts);
      latest.current.keep(refusalOfLineAmounts(line) ? { ...line, ...fallback } : line);
    },

    /** Makes another expense of a receipt, for the same person and claim. */
    setApart(file: StoredFile) {
      latest.current.saveLine(
        lineOfReceipt(file, { ...latest.current.line, createdById: actor.userId }, homeCurrency),
        undefined,
      );
    },

    remove() {
      unsaved.forget();
      deleteLine(saved ?? preview.line);
    },
  };
}

export type ExpenseFormState = ReturnType<typeof useExpenseForm>;
