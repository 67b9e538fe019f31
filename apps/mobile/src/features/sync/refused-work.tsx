import { DOCUMENT_KINDS } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconTile, Money, Panel, Row, SectionHeader, Text } from '@/components/ui';
import { kindOf } from '@/features/documents/kinds';
import { LineRow } from '@/features/lines/line-row';
import { useKnownLines } from '@/features/lines/use-lines';
import { useErrorText } from '@/lib/api';
import { recordsOf, useRecords } from '@/lib/sync';

/** All that the server turned down. A change to something that was submitted meanwhile is in no other list. */
export function RefusedWork() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const records = useRecords();
  const lines = [...useKnownLines().linesById.values()].filter(({ refusal }) => refusal);
  const drafts = DOCUMENT_KINDS.flatMap((kind) =>
    recordsOf(records, kind).map((record) => ({ ...record, kind })),
  ).filter(({ refusal }) => refusal);

  if (lines.length + drafts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('sync.refused')} />
      <Panel>
        {lines.map((line) => (
          <LineRow key={line.id} line={line} onPress={() => router.push(`/expenses/${line.id}`)} />
        ))}
        {drafts.map(({ id, kind, state, refusal }) => (
          <Row
            key={id}
            leading={<IconTile name={kindOf({ kind }).icon} tone="muted" />}
            title={state.title || t(`documents.kinds.${kind}`)}
            subtitle={
              <Text variant="secondary" weight="semibold" tone="danger">
                {errorText(refusal)}
              </Text>
            }
            value={<Money amount={state.amount} />}
            onPress={() => router.push(kindOf({ kind }).editHref(id))}
          />
        ))}
      </Panel>
    </>
  );
}
