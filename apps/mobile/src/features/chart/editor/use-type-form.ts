import { refusalOfUnit, type Chart, type ExpenseType } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { omit } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useRefusalReason } from '@/components/form';
import { goBack, toast } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';
import { useCompany, useMe } from '@/lib/session';
import { unsavedForm } from '@/lib/unsaved-form';
import { useOptionalAmount } from '@/lib/use-optional-amount';
import { changesFrom } from '../changes';
import { labelOf } from '../subject-tree';
import { useArchiveToast } from '../use-archive-toast';
import { NEW_SUBJECT, newSubjectOf, typeFrom, typeSchema, valuesOf, type TypeValues } from './type-values';
import { useTypeQuestions } from './use-type-questions';

/** `stored` has no id while the type is new. */
export function useTypeForm(chart: Chart, stored: ExpenseType) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const reasonOf = useRefusalReason();
  const amount = useOptionalAmount().schema;
  const create = useChange('createExpenseType');
  const update = useChange('updateExpenseType');
  const announce = useArchiveToast('updateExpenseType');
  const { mayRemap, mayArchive } = useTypeQuestions();

  const unsaved = unsavedForm<Partial<TypeValues>>(
    'unsaved-type.v1',
    useMe().id,
    useCompany().id,
    stored.id || stored.subjectId,
  );
  const [start] = useState(() => valuesOf(stored, chart));
  const [restored] = useState(unsaved.read);
  const savesArchived = useRef(stored.archived);
  const subjectOf = (values: TypeValues) => chart.subjects.get(values.subjectId) ?? newSubjectOf(values);

  /** Resolves to nothing if the user thinks better of it. */
  async function send(edited: ExpenseType, values: TypeValues) {
    const { subjectId, swapWith } = values;
    const settings = omit(edited, ['id', 'order', 'subjectId']);
    const pairing = subjectId === NEW_SUBJECT ? { subject: newSubjectOf(values) } : { subjectId };
    if (!stored.id) return create.mutateAsync({ body: { ...settings, ...pairing } });

    const remaps = subjectId !== stored.subjectId;
    const holder = chart.types.get(swapWith ?? '');
    if (remaps && !(await mayRemap(stored, labelOf(subjectOf(values)), holder))) return undefined;
    if (edited.archived && !stored.archived && !(await mayArchive(stored))) return undefined;
    return update.mutateAsync({
      params: { id: stored.id },
      body: { ...changesFrom(stored, settings), ...(remaps && { ...pairing, swapWith: holder?.id }) },
    });
  }

  const form = useForm({
    schema: typeSchema(amount),
    defaultValues: { ...start, ...restored },
    onChange: (values) => unsaved.keep(changesFrom(start, values)),
    async onSubmit(_, refuse): Promise<void> {
      const { values } = form.state;
      const edited = { ...typeFrom(values, stored, amount), archived: savesArchived.current };
      const refusal = refusalOfUnit(edited);
      if (refusal) return refuse({ message: errorText(refusal), field: refusal.field });
      try {
        const saved = await send(edited, values);
        if (!saved) return;
        unsaved.forget();
        goBack('/settings/chart');
        if (saved.archived === stored.archived) toast(t('common.saved'));
        else announce(saved);
      } catch (error) {
        refuse(reasonOf(error));
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const type = typeFrom(values, stored, amount);

  return {
    form,
    values,
    type: { ...type, name: type.name.trim() || t('chart.editor.newTitle') },
    subject: subjectOf(values),
    isSaving: useStore(form.store, (state) => state.isSubmitting),
    wasRestored: Object.keys(restored ?? {}).length > 0,
    forgetUnsaved: unsaved.forget,
    save(archived: boolean) {
      savesArchived.current = archived;
      return form.handleSubmit();
    },
  };
}

export type TypeFormState = ReturnType<typeof useTypeForm>;
