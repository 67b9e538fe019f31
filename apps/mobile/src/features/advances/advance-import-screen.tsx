import { BOOKKEEPERS } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { ImportScreen } from '@/features/imports/import-screen';

export function AdvanceImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="advances"
      title={t('advances.import.title')}
      intro={t('advances.import.intro')}
      back="/cashier?tab=advances"
      roles={BOOKKEEPERS}
    />
  );
}
