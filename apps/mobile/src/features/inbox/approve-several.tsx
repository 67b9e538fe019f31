import { concernsAmong, type DocumentRow } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckboxRow, Icon, Money, Panel, Row, Sheet, Text } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useErrorText, useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useSums } from '@/lib/use-sums';
import { useApprovals } from './use-approvals';

const MOST_AT_ONCE = 50;

/** The sheet holds the documents as they were when it opened, so nothing that arrives or changes later is approved. */
export function useApproveSeveral(documents: readonly DocumentRow[] = []) {
  const { t } = useTranslation();
  const [seen, setSeen] = useState<DocumentRow[]>();
  const plain = documents
    .filter(
      ({ status, flags, chat }) => status === 'in_approval' && !chat?.askedById && concernsAmong(flags).length === 0,
    )
    .slice(0, MOST_AT_ONCE);
  return {
    button: plain.length > 1 && (
      <Button
        variant="secondary"
        label={t('inbox.several.open', { count: plain.length })}
        onPress={() => setSeen(plain)}
        className="flex-1"
      />
    ),
    sheet: seen && <ApproveSheet documents={seen} onClose={() => setSeen(undefined)} />,
  };
}

function ApproveSheet({ documents, onClose }: { documents: DocumentRow[]; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const online = useOnline();
  const { sum } = useSums();
  const { nameOf } = useNames();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { approve, outcomes, isRunning, isOpen } = useApprovals();

  const chosen = documents.filter(({ id }) => !leftOut.includes(id));
  const open = chosen.filter(isOpen);
  const total = sum(open.map(({ amount }) => amount));
  const approved = chosen.filter(({ id }) => outcomes[id] === 'approved').length;
  const hasRun = Object.keys(outcomes).length > 0;

  function close() {
    if (approved > 0) router.setParams({ open: undefined });
    onClose();
  }

  return (
    <Sheet
      open
      held={isRunning}
      onClose={() => isRunning || close()}
      title={t('inbox.several.title')}
      subtitle={hasRun ? t('inbox.several.result', { approved, all: chosen.length }) : t('inbox.several.hint')}
      footer={
        open.length === 0 && !isRunning ? (
          <Button label={t('common.done')} onPress={close} className="flex-1" />
        ) : (
          <Button
            label={
              online
                ? t('inbox.several.approve', { number: open.length, amount: format.money(total) })
                : t('errors.offline')
            }
            disabled={!online}
            loading={isRunning}
            onPress={() => approve(open)}
            className="flex-1"
          />
        )
      }
    >
      <Panel>
        {(hasRun ? chosen : documents).map(({ id, kind, title, amount, applicantId }) => {
          const outcome = outcomes[id];
          const row = { title: title || t(`documents.kinds.${kind}`), value: <Money amount={amount} /> };
          const tone = outcome === 'approved' ? 'accent' : 'danger';
          return outcome ? (
            <Row
              key={id}
              {...row}
              leading={<Icon name={outcome === 'approved' ? 'circle-check' : 'circle-alert'} tone={tone} size={22} />}
              subtitle={
                <Text variant="secondary" tone={tone}>
                  {outcome === 'approved' ? t('documents.status.approved') : errorText(outcome.error)}
                </Text>
              }
            />
          ) : (
            <CheckboxRow
              key={id}
              {...row}
              subtitle={`${t(`documents.kinds.${kind}`)} · ${nameOf(applicantId)}`}
              disabled={isRunning}
              checked={!leftOut.includes(id)}
              onChange={(checked) => setLeftOut(checked ? leftOut.filter((other) => other !== id) : [...leftOut, id])}
            />
          );
        })}
      </Panel>
    </Sheet>
  );
}
