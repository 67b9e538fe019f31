import { READING_LIMITS, type StoredFile } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Text, type Tone } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useRecords } from '@/lib/sync';
import { useReading } from './use-reading';

/** How far an attached file has got: kept, sent, read. `filled` counts the form's fields that came from it. */
export function FileState({ file, filled = 0 }: { file: StoredFile; filled?: number }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const record = useRecords().get(file.id);
  const { data: reading, isError } = useReading(file);

  function state(): [string, Tone?] {
    if (record) return record.refusal ? [errorText(record.refusal), 'danger'] : [t('files.onDevice')];
    if (filled > 0) return [t('reading.filled', { count: filled }), 'accent'];
    if (reading?.reason) return [t(`reading.reasons.${reading.reason}`, READING_LIMITS)];
    if (reading?.kind === 'e_invoice') return [t('reading.eInvoice')];
    return [t(isError || reading?.kind === 'receipt' ? 'files.uploaded' : 'reading.underWay')];
  }

  const [text, tone] = state();
  return (
    <Text role="status" variant="secondary" tone={tone}>
      {text}
    </Text>
  );
}
