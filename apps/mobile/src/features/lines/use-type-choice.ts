import { mayUseType, nameKeyOf } from '@defray/core';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useDirectory } from '@/features/members/use-directory';
import { search } from '@/lib/search';
import { carryOver } from './custom-values';
import type { ExpenseFormState } from './use-expense-form';
import { useHabits } from './use-habits';

const SUGGESTIONS = 3;

/** Which types the form offers, and what follows from taking one. A known merchant sets the type until the user has. */
export function useTypeChoice({ form }: Pick<ExpenseFormState, 'form'>, isNew: boolean) {
  const { activeTypes, typeOf, isReady } = useExpenseTypes();
  const { directory } = useDirectory();
  const habits = useHabits();
  const [isByHand, setByHand] = useState(!isNew && form.state.values.typeId !== null);
  const { ownerId, merchant: typed, typeId: chosenId } = form.state.values;

  const offered = uniq([...compact(habits.typeIds.map(typeOf)), ...activeTypes]).filter(
    (type) => !type.archived && mayUseType(directory, ownerId, type),
  );
  const merchants = habits.merchants.flatMap(({ merchant, typeId }) =>
    offered.filter(({ id }) => id === typeId).map((type) => ({ merchant, type })),
  );
  const known = (name: string) => merchants.find(({ merchant }) => nameKeyOf(merchant) === nameKeyOf(name));

  function take(typeId: string) {
    const { values } = form.state;
    const figureOf = (id: string | null) => (typeOf(id)?.entry === 'quantity' ? 'quantity' : 'amount');
    const [from, to] = [figureOf(values.typeId), figureOf(typeId)] as const;
    // People type the figure first, and then say what it is for.
    if (isNew && from !== to) {
      form.setFieldValue(to, values[from]);
      form.setFieldValue(from, '');
    }
    const { custom, earlier } = carryOver(values, typeOf(typeId)?.customFields ?? []);
    form.setFieldValue('custom', custom);
    form.setFieldValue('earlier', earlier);
    form.setFieldValue('typeId', typeId);
  }

  function choose(typeId: string) {
    setByHand(true);
    take(typeId);
  }

  const exact = known(typed);
  const matching = exact ? [exact] : search(merchants, typed, ({ merchant }) => merchant).slice(0, SUGGESTIONS);
  return {
    choose,
    /** The usual ones first. */
    offered: isReady ? offered : undefined,
    suggestions: typed.trim() && exact?.type.id !== chosenId ? matching : [],
    followMerchant(name: string) {
      const type = known(name)?.type;
      if (type && !isByHand) take(type.id);
    },
  };
}
