import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Screen } from '@/components/ui';
import { useClaimDraft } from '@/features/claims/use-claim-draft';
import { RefusedChange } from '@/features/sync/refused-change';
import { isGone, useRecords } from '@/lib/sync';
import { ExpenseForm } from './expense-form';
import { valuesOf } from './expense-values';
import { LineRow } from './line-row';
import { useKnownLines } from './use-lines';
import { useServerLine } from './use-server-line';

export function ExpenseScreen() {
  const { t } = useTranslation();
  // The claim that it was opened from has a copy of it, which serves offline.
  const { id, claimId } = useLocalSearchParams<{ id: string; claimId?: string }>();
  const record = useRecords().get(id);
  const { line: checked, error, refetch } = useServerLine(id, claimId ?? null);
  const { document } = useClaimDraft(checked?.claimId ?? claimId ?? null);
  const saved = useKnownLines(checked && [checked]).linesById.get(id);
  const [resets, setResets] = useState(0);
  const reset = () => setResets(resets + 1);

  if (!saved) {
    const fault = isGone(record) ? { code: 'not_found' } : error;
    return (
      <Screen title={t('lines.editTitle')} close="/">
        {<Pending error={fault} onRetry={refetch} />}
      </Screen>
    );
  }
  if (!record && document?.id === saved.claimId && document.status !== 'draft')
    return <Redirect href={`/documents/${document.id}`} />;

  const theirs = checked && <LineRow line={checked} overline={t('sync.theirs')} position="only" />;
  return (
    <ExpenseForm
      key={`${id} ${resets}`}
      id={id}
      slot={id}
      start={valuesOf(saved)}
      claimId={saved.claimId}
      saved={saved}
      checked={checked}
      notice={<RefusedChange record={record} theirs={theirs} onSettled={reset} />}
      onReset={reset}
    />
  );
}
