import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Panel, Row, SectionHeader } from '@/components/ui';
import { AdvanceRow } from '@/features/advances/advance-row';
import { EntryTile } from '@/features/payments/entry-kinds';
import { useAll } from '@/lib/query';
import { useDesk } from './desk-frame';

const SHOWN_ADVANCES = 3;

/** What else a cashier does on a payday: chase the advances that are late, and record money in and out. */
export function Errands({ onChoose }: { onChoose: (sheet: 'repayment' | 'vendor') => void }) {
  const { t } = useTranslation();
  const { rowFor } = useDesk();
  const advances = useAll('listAdvances').data ?? [];
  const late = advances.filter(({ overdue, due }) => overdue || Number(due) > 0).slice(0, SHOWN_ADVANCES);
  const seeAll = { label: t('common.seeAll'), onPress: () => router.setParams({ tab: 'advances', open: undefined }) };
  return (
    <>
      {late.length > 0 && (
        <>
          <SectionHeader title={t('cashier.late')} action={seeAll} />
          <Panel>
            {late.map((advance) => (
              <AdvanceRow
                key={advance.id}
                advance={advance}
                named
                {...rowFor(advance.id, `/documents/${advance.id}`)}
              />
            ))}
          </Panel>
        </>
      )}
      <Panel>
        {advances.length > 0 && (
          <Row
            leading={<EntryTile entry={{ kind: 'repayment' }} />}
            title={t('documents.actions.repay.label')}
            chevron
            onPress={() => onChoose('repayment')}
          />
        )}
        <Row
          leading={<EntryTile entry={{ kind: 'vendor_payment' }} />}
          title={t('vendors.record')}
          chevron
          onPress={() => onChoose('vendor')}
        />
      </Panel>
    </>
  );
}
