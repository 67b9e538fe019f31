import type { Action, Advance, StatementEntry } from '@defray/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Money, Panel, Row, SectionHeader, SubtitleLine, Text } from '@/components/ui';
import { ReversalSheet } from '@/features/payments/reversal-sheet';
import { EntryTile, useEntryName } from '@/features/payments/entry-kinds';
import { useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';

const REVERSALS: Partial<Record<StatementEntry['kind'], Action>> = {
  repayment: 'reverse_repayment',
  write_off: 'reverse_write_off',
};

export function Statement({ advance: { id, statement, outstanding, actions } }: { advance: Advance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useEntryName();
  const reverse = useChange('reverseSettlement');
  const [chosen, setChosen] = useState<StatementEntry>();

  function rowOf(entry: StatementEntry) {
    const { kind, date, amount, method, reference, claim, reversed, reversalReason } = entry;
    const mayReverse = !reversed && !reversalReason && actions.some((action) => action === REVERSALS[kind]);
    const openClaim = claim?.readable ? () => router.push(`/documents/${claim.id}`) : undefined;
    const how = reversalReason ?? compact([method && t(`payments.methods.${method}`), reference]).join(' · ');
    const offer = mayReverse && (
      <Text variant="secondary" weight="semibold" tone="accent">
        {t('payments.reverse')}
      </Text>
    );
    return (
      <Row
        key={entry.id}
        leading={<EntryTile entry={entry} />}
        title={
          claim && !reversalReason ? t('advances.offsetBy', { claim: claim.title || claim.number }) : nameOf(entry)
        }
        subtitle={<SubtitleLine parts={compact([format.shortDate(date), claim?.number, how])} />}
        value={<Money amount={amount} />}
        badge={reversed ? <Badge label={t('payments.reversed')} /> : offer}
        onPress={mayReverse ? () => setChosen(entry) : openClaim}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('advances.statement')} />
      <Panel>
        {statement.map(rowOf)}
        <Row title={t('advances.outstanding')} value={<Money amount={outstanding} />} />
      </Panel>
      {chosen && (
        <ReversalSheet
          amount={chosen.amount.replace('-', '')}
          effect={t('advances.reversalEffect')}
          send={(body) => reverse.mutateAsync({ params: { id, entryId: chosen.id }, body })}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
