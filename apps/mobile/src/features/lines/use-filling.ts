import { pickBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReadFiles } from '@/features/files/use-reading';
import { today } from '@/lib/format';
import {
  agrees,
  fieldsToFill,
  READ_FIELDS,
  selectSourceFile,
  valuesRead,
  type ReadField,
  type SourceFile,
} from './read-values';
import type { ExpenseFormState, ExpenseSource } from './use-expense-form';

type Filled = Partial<Record<ReadField, { file: SourceFile; value: string; before: string }>>;

/**
 * Fills the form with what was read in its files. A value stays a suggestion until the user changes it: it is marked,
 * gives way to an e-invoice's, and goes with its file. What the user gave is replaced only when they ask.
 */
export function useFilling({ form, line, type }: ExpenseFormState, { start, saved }: ExpenseSource) {
  const files = useReadFiles(line.receipts);
  const best = selectSourceFile(files);
  const sourceKey = best && `${best.id} ${best.reading.total}`;
  const [filled, setFilled] = useState<Filled>({});
  // An expense that was saved with an amount has had its say about the files that it came with.
  const [settled] = useState(() => (start.amount ? start.receipts.map(({ id }) => id) : []));
  const appliedSourceKey = useRef<string>(undefined);

  const suggestion = (field: ReadField) =>
    filled[field]?.value === form.state.values[field] ? filled[field] : undefined;
  const isOpen = best !== undefined && !settled.includes(best.id) && type?.entry !== 'quantity';

  function isFree(field: ReadField) {
    const value = form.state.values[field];
    if (field !== 'date' && field !== 'currency') return value.trim() === '';
    // These two are never blank, so they are free only while they have their default value.
    if (value !== start[field] || form.getFieldMeta(field)?.isDirty) return false;
    if (!saved) return true;
    if (start.amount) return false;
    // An expense that was created from a photo alone has no type, and its date is the day of capture.
    return field === 'currency' || start.typeId === null || start.date === today();
  }

  function fill(file: SourceFile, fields: readonly ReadField[]) {
    const read = valuesRead(file.reading);
    const taken: Filled = {};
    for (const field of fields) {
      const value = read[field];
      if (!value) continue;
      taken[field] = { file, value, before: form.state.values[field] };
      form.setFieldValue(field, value, { dontUpdateMeta: true });
    }
    return taken;
  }

  const follow = useEffectEvent(() => {
    if (appliedSourceKey.current === sourceKey) return;
    appliedSourceKey.current = sourceKey;
    const read = best ? valuesRead(best.reading) : {};
    const kept = pickBy(filled, (one, field) => !read[field] && files.some(({ id }) => id === one?.file.id));
    for (const field of READ_FIELDS) {
      const outdated = !kept[field] && suggestion(field);
      if (outdated) form.setFieldValue(field, outdated.before, { dontUpdateMeta: true });
    }
    setFilled({ ...kept, ...(isOpen && fill(best, fieldsToFill(form.state.values, read, isFree))) });
  });
  useEffect(() => follow(), [sourceKey]);

  const read = isOpen && files.length === 1 ? valuesRead(best.reading) : {};
  const differs = (field: ReadField) => !filled[field] && !agrees(form.state.values, read, field);
  const differing: ReadField[] = [
    ...(differs('amount') || differs('currency') ? (['amount', 'currency', 'taxAmount'] as const) : []),
    ...(differs('date') ? (['date'] as const) : []),
  ];
  return {
    /** The file that a field's value came from, until the user changes it. */
    sourceOf: (field: ReadField) => suggestion(field)?.file,
    /** What the file says where the user had already said otherwise. */
    offer: best &&
      differing.length > 0 && {
        read: pickBy(read, (_, field) => differing.includes(field)),
        take: () => setFilled({ ...filled, ...fill(best, differing) }),
      },
  };
}

export type Filling = ReturnType<typeof useFilling>;
