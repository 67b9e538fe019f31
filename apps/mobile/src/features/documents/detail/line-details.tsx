import type { ExpenseLine } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Note, Panel, Text } from '@/components/ui';
import { useTargets } from '@/features/allocation/use-targets';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useTypeText } from '@/features/chart/use-type-text';
import { ReceiptPane } from '@/features/files/receipt-pane';
import { ReceiptThumbnail } from '@/features/files/receipt-thumbnail';
import { ReceiptViewer } from '@/features/files/receipt-viewer';
import { useRateWords } from '@/features/rates/use-rate-words';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useNames } from '../use-names';

type LineDetailsProps = {
  line: ExpenseLine;
  beside?: boolean;
  /** Its claim is allocated per line, so its own split counts. */
  isSplit?: boolean;
};

/** `beside` is for the column next to the claim, where the first receipt shows at full size. */
export function LineDetails({ line, beside, isSplit }: LineDetailsProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const { receipts } = line;
  const large = beside ? receipts[0] : undefined;
  const small = receipts.filter((file) => file !== large);

  return (
    <>
      {large && (
        <View className="aspect-3/4 max-h-110 w-full">
          <ReceiptPane file={large} />
          <IconButton
            icon="maximize-2"
            label={t('files.view', { name: large.name })}
            onPress={() => setOpenId(large.id)}
            className="absolute top-2 right-2 bg-page"
          />
        </View>
      )}
      {small.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {small.map((file) => (
            <ReceiptThumbnail key={file.id} file={file} size={beside ? 56 : 128} onPress={() => setOpenId(file.id)} />
          ))}
        </View>
      )}
      <Facts line={line} isSplit={isSplit} />
      {receipts.length === 0 && <Note icon="paperclip">{t('documents.line.noReceipt')}</Note>}
      <ReceiptViewer files={receipts} openId={openId} onClose={() => setOpenId(undefined)} />
    </>
  );
}

function Facts({ line, isSplit }: LineDetailsProps) {
  const { t } = useTranslation();
  const { date, list, money } = useFormat();
  const { rateOf, byTable } = useRateWords();
  const { homeCurrency } = useCompany();
  const { leading } = useNames();
  const { measureOf, valueText } = useTypeText();
  const { summaryOf } = useTargets();
  const type = useExpenseTypes().typeOf(line.typeId);
  const subject = useAll('listSubjects').data?.find(({ id }) => id === (line.subjectId ?? type?.subjectId));
  const { currency, homeAmount, taxAmount } = line;
  const foreign = currency !== homeCurrency;

  const facts = [
    ['merchant', line.merchant],
    ['amount', money(line.amount, currency)],
    ['measure', measureOf(line, type)],
    ['tax', taxAmount && money(taxAmount, currency)],
    ['rate', foreign && rateOf(line)],
    ['homeAmount', foreign && homeAmount && money(homeAmount)],
    ['byTable', byTable(line)],
    ['date', date(line.date)],
    ['type', type?.name],
    ['subject', subject && `${subject.code} ${subject.name}`],
    ['invoiceNo', line.invoiceNo],
    ['sharedWith', list(line.sharedWithIds.map(leading))],
    ['allocation', isSplit && summaryOf(line.allocations)],
    ['note', line.note],
    ['recordedBy', line.createdById !== line.ownerId && leading(line.createdById)],
  ] as const;
  const labelled = [
    ...facts.map(([name, value]) => ({ key: name, label: t(`documents.line.${name}`), value })),
    ...line.customValues.map((custom) => ({ key: custom.id, label: custom.label, value: valueText(custom) })),
  ];

  return (
    <Panel>
      {labelled
        .filter(({ value }) => value)
        .map(({ key, label, value }) => (
          <View
            key={key}
            accessible
            className="flex-row flex-wrap items-baseline justify-between gap-x-4 px-3.5 py-2.5"
          >
            <Text variant="secondary">{label}</Text>
            <Text weight="medium" selectable className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
    </Panel>
  );
}
