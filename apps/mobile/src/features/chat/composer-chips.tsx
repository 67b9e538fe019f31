import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Chip, ChipRow, PickerSheet } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import type { Composition } from './use-composition';

/** What a message is besides its content: confidential, for whom, and about which expense. */
export function ComposerChips({
  documentId,
  confidential,
  readerIds,
  lines,
  line,
  write,
  setLineId,
}: Composition & { documentId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { nameOf, takers } = useNames();
  const [picking, setPicking] = useState<'readers' | 'line'>();
  const participants = useRoute('listParticipants', { params: { id: documentId } }, { enabled: confidential });
  const readers = readerIds ?? participants.data?.userIds;
  const close = () => setPicking(undefined);

  function pointAt(id?: string) {
    setLineId(id);
    close();
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="lock"
          label={t('chat.confidential')}
          selected={confidential}
          onPress={() => write({ confidential: !confidential })}
        />
        {confidential && readers && (
          <Chip
            label={
              readers.length > 0 ? t('chat.readers.to', { names: takers(readers, null) }) : t('chat.readers.nobody')
            }
            dropdown
            onPress={() => setPicking('readers')}
          />
        )}
        {lines.length > 0 && (
          <Chip
            icon="receipt-text"
            label={line ? line.label : t('chat.line.choose')}
            selected={line !== null}
            dropdown
            onPress={() => setPicking('line')}
          />
        )}
      </ChipRow>
      <PickerSheet
        open={picking === 'readers'}
        onClose={close}
        title={t('chat.readers.title')}
        subtitle={t('chat.readers.hint')}
        options={participants.data?.userIds.map((id) => ({
          value: id,
          label: nameOf(id),
          leading: <Avatar id={id} name={nameOf(id)} />,
        }))}
        loadError={participants.error ? errorText(participants.error) : undefined}
        onRetry={participants.refetch}
        multiple
        value={readers ?? []}
        onChange={(chosen) => chosen.length > 0 && write({ readerIds: chosen })}
      />
      <PickerSheet
        open={picking === 'line'}
        onClose={close}
        title={t('chat.line.title')}
        options={lines.map(({ id, label, amount, currency }) => ({
          value: id,
          label,
          subtitle: format.money(amount, currency),
        }))}
        value={line?.id}
        onChange={pointAt}
        action={line ? { label: t('chat.line.none'), onPress: () => pointAt() } : undefined}
      />
    </>
  );
}
