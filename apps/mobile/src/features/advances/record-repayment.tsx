import type { OpenAdvance } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, PickerSheet } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useErrorText } from '@/lib/api';
import { useAll, useChange } from '@/lib/query';
import { RepaymentSheet } from './repayment-sheet';

/** Asks which advance is being repaid, and then for the repayment. */
export function RecordRepayment({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { nameOf, memberOf } = useDirectory();
  const { data, error, refetch } = useAll('listAdvances');
  const record = useChange('recordRepayment');
  const [chosen, setChosen] = useState<OpenAdvance>();
  const advances = data?.filter(({ mayRepay }) => mayRepay);
  return (
    <>
      <PickerSheet
        open={open}
        onClose={onClose}
        title={t('advances.whichIsRepaid')}
        options={advances?.map(({ id, applicantId, number, reason, outstanding }) => ({
          value: id,
          label: nameOf(applicantId),
          subtitle: compact([number, reason]).join(' · '),
          keywords: memberOf(applicantId)?.pinyin,
          badge: <Money amount={outstanding} />,
        }))}
        loadError={error ? errorText(error) : undefined}
        onRetry={refetch}
        value={null}
        onChange={(id) => setChosen(advances?.find((advance) => advance.id === id))}
      />
      {chosen && (
        <RepaymentSheet
          advance={chosen}
          send={(body) => record.mutateAsync({ params: { id: chosen.id }, body })}
          sent={t('documents.actions.repay.done')}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
