import { BANK_FILE_FORMATS, TABLE_MIME_TYPES, tableLanguage, type BankFileFormat, type PayRunRow } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { client } from '@/lib/api';
import { shareBytes } from '@/lib/files';
import { rememberChoice, useRecentChoices } from '@/lib/preferences';
import { useCompany } from '@/lib/session';
import { toastError } from '@/lib/toast-error';

const isTable = (format: BankFileFormat) => format === 'csv' || format === 'xlsx';

/** Only the tables do without a paying account. */
export function useBankFile(hasPayingAccount: boolean) {
  const { t, i18n } = useTranslation();
  const list = `bank-file ${useCompany().id}`;
  const [last] = useRecentChoices(list);
  const options = BANK_FILE_FORMATS.map((value) => ({
    value,
    label: isTable(value) ? t(`payRuns.formats.${value}`) : `ISO 20022 ${value}`,
    subtitle: t(`payRuns.formats.${isTable(value) ? 'tableHint' : hasPayingAccount ? 'xmlHint' : 'needsAccount'}`),
    disabled: !isTable(value) && !hasPayingAccount,
  }));

  async function download({ id, number }: PayRunRow, format: BankFileFormat) {
    rememberChoice(list, format);
    const [extension, mimeType] = isTable(format) ? [format, TABLE_MIME_TYPES[format]] : ['xml', 'application/xml'];
    try {
      const bytes = await client.downloadBankFile({
        params: { id },
        query: { format, language: tableLanguage.parse(i18n.language) },
      });
      await shareBytes(bytes as ArrayBuffer, {
        name: `pay-run-${String(number).padStart(4, '0')}.${extension}`,
        mimeType,
      });
    } catch (error) {
      toastError(error);
    }
  }

  return {
    options,
    download,
    usual: options.find(({ value, disabled }) => value === last && !disabled)?.value ?? 'xlsx',
  };
}
