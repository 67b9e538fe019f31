import { CASHIERS, hasAnyRole } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconTile, List, Money, NoMatch, Row, SearchField } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { DirectPaymentSheet } from '@/features/direct-payments/direct-payment-sheet';
import { DirectPaymentBadge, DirectPaymentView } from '@/features/direct-payments/direct-payment-view';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useListProps, usePages } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { DeskFrame, useDesk } from './desk-frame';
import { useSearch } from './use-search';

export function VendorsTab() {
  const { t } = useTranslation();
  const format = useFormat();
  const { typeOf } = useExpenseTypes();
  const { departmentsById } = useDirectory();
  const { open, rowFor } = useDesk();
  const { search, field } = useSearch();
  const list = useListProps(usePages('listDirectPayments', { query: { search } }, { keepPrevious: true }));
  const [isRecording, setRecording] = useState(false);
  const records = hasAnyRole(useCompany().roles, CASHIERS);

  return (
    <DeskFrame
      toolbar={Boolean(search ?? list.items?.length) && <SearchField label={t('vendors.search')} {...field} />}
      footer={
        records && (
          <Button icon="plus" label={t('vendors.record')} onPress={() => setRecording(true)} className="flex-1" />
        )
      }
      detail={open && <DirectPaymentView key={open} id={open} />}
    >
      <List
        {...list}
        keyOf={({ id }) => id}
        sectionOf={({ paidAt }) => format.month(paidAt)}
        renderItem={(payment, position) => {
          const type = typeOf(payment.typeId);
          return (
            <Row
              {...rowFor(payment.id, `/direct-payments/${payment.id}`, position)}
              leading={<IconTile name={type?.icon ?? 'store'} tone={type?.colour} />}
              title={payment.vendor}
              subtitle={compact([format.shortDate(payment.paidAt), departmentsById.get(payment.deptId)?.name]).join(
                ' · ',
              )}
              value={<Money amount={payment.amount} tone={payment.reversal ? 'muted' : 'ink'} />}
              badge={<DirectPaymentBadge payment={payment} />}
            />
          );
        }}
        empty={
          search ? (
            <NoMatch query={search} />
          ) : (
            <EmptyState icon="store" title={t('cashier.empty.vendors')} message={t('cashier.hint.vendors')} />
          )
        }
      />
      {isRecording && <DirectPaymentSheet onClose={() => setRecording(false)} />}
    </DeskFrame>
  );
}
