import { BOOKKEEPERS, daysBetween, fields, hasAnyRole, type OpenAdvance } from '@defray/core';
import { groupBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, DateField, EmptyState, List } from '@/components/ui';
import { AdvanceRow } from '@/features/advances/advance-row';
import { RecordRepayment } from '@/features/advances/record-repayment';
import { DocumentView } from '@/features/documents/detail/document-view';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useAll, useListProps } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';
import { useSums } from '@/lib/use-sums';
import { DeskFrame, Headline, useDesk } from './desk-frame';

const AGES = [90, 60, 30] as const;

export function AdvancesTab() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { sum } = useSums();
  const { nameOf, actor } = useDirectory();
  const { open, select, rowFor } = useDesk();
  const params = useLocalSearchParams<{ by?: string; asOf?: string }>();
  const asOf = fields.calendarDate.safeParse(params.asOf).data;
  const { items: data, ...list } = useListProps(useAll('listAdvances', asOf ? { query: { asOf } } : {}));
  const [isRepaying, setRepaying] = useState(false);
  const keepsBooks = hasAnyRole(useCompany().roles, BOOKKEEPERS);
  useRefreshOnReturn('listAdvances');

  const byAge = params.by === 'age';
  const day = asOf ?? actor.today;
  const ageOf = ({ paidAt }: OpenAdvance) =>
    t(`cashier.ages.over${AGES.find((days) => daysBetween(paidAt, day) > days) ?? 0}`);
  const groupOf = (advance: OpenAdvance) => (byAge ? ageOf(advance) : advance.applicantId);
  const groups = groupBy(data ?? [], groupOf);
  const totalOf = (advances: OpenAdvance[] = []) => sum(advances.map(({ outstanding }) => outstanding));
  const headings = new Map(
    Object.entries(groups).map(([key, advances]) => [
      key,
      `${byAge ? key : nameOf(key)} · ${money(totalOf(advances))}`,
    ]),
  );

  return (
    <DeskFrame
      footer={
        data?.some(({ mayRepay }) => mayRepay) && (
          <Button
            icon="undo-2"
            label={t('documents.actions.repay.label')}
            onPress={() => setRepaying(true)}
            className="flex-1"
          />
        )
      }
      detail={open && <DocumentView key={open} id={open} onGone={select} />}
    >
      <List
        {...list}
        items={data && Object.values(groups).flat()}
        keyOf={({ id }) => id}
        sectionOf={(advance) => headings.get(groupOf(advance))}
        header={
          <>
            <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-3">
              {data && <Headline label={t('advances.outstanding')} amount={totalOf(data)} />}
              <DateField
                label={t('cashier.asOf')}
                value={day}
                max={actor.today}
                onChange={(date) => router.setParams({ asOf: date && date < actor.today ? date : undefined })}
                className="ml-auto w-38"
              />
            </View>
            <ChipRow>
              <Chip
                label={t('cashier.byPerson')}
                selected={!byAge}
                onPress={() => router.setParams({ by: undefined })}
              />
              <Chip label={t('cashier.byAge')} selected={byAge} onPress={() => router.setParams({ by: 'age' })} />
              {keepsBooks && (
                <Chip
                  icon="file-up"
                  label={t('advances.import.label')}
                  onPress={() => router.push('/cashier/import')}
                />
              )}
            </ChipRow>
          </>
        }
        renderItem={(advance, position) => (
          <AdvanceRow advance={advance} named={byAge} {...rowFor(advance.id, `/documents/${advance.id}`, position)} />
        )}
        empty={
          <EmptyState icon="hand-coins" title={t('cashier.empty.advances')} message={t('cashier.hint.advances')} />
        }
      />
      <RecordRepayment open={isRepaying} onClose={() => setRepaying(false)} />
    </DeskFrame>
  );
}
