import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { today } from '@/lib/format';
import { newId } from '@/lib/ids';
import { useMe } from '@/lib/session';
import { ExpenseForm } from './expense-form';
import { BLANK_VALUES, type ExpenseValues } from './expense-values';
import { useHabits } from './use-habits';
import { useLastChoices, useLikelyCurrency } from './use-last-choices';

export function NewExpenseScreen() {
  const me = useMe();
  const {
    capture,
    claimId,
    ownerId = me.id,
  } = useLocalSearchParams<{ capture?: string; claimId?: string; ownerId?: string }>();
  const { typeOf } = useExpenseTypes();
  const { typeIds } = useLastChoices();
  const currency = useLikelyCurrency(ownerId);
  // A new device has no last choice yet. Habits that arrive later must not change the open form.
  const [habits] = useState(useHabits());
  const [entry, setEntry] = useState<{ id: string; carried?: Partial<ExpenseValues> }>(() => ({ id: newId() }));

  const start = {
    ...BLANK_VALUES,
    ownerId,
    date: today(),
    currency,
    typeId: [...typeIds, ...habits.typeIds].find((id) => !typeOf(id)?.archived) ?? null,
    ...entry.carried,
  };
  return (
    <ExpenseForm
      key={entry.id}
      id={entry.id}
      start={start}
      slot={encodeURIComponent(['new', ownerId, claimId, capture].join())}
      claimId={claimId ?? null}
      opensCamera={capture === 'camera'}
      onReset={() => setEntry({ id: newId() })}
      onNext={(saved) => setEntry({ id: newId(), carried: pick(saved, ['date', 'ownerId', 'currency']) })}
    />
  );
}
