import type { DocumentDetail } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { queryClient, scriptQuery } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

const VOUCHER = scriptQuery('voucher', () => import('./print-voucher'));

export function VoucherButton({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const {
    data: script,
    isPending,
    isSuccess,
    mutate,
    reset,
  } = useMutation({
    mutationFn: () => queryClient.fetchQuery(VOUCHER),
    onError: toastError,
  });
  return (
    <>
      <IconButton icon="printer" label={t('voucher.print')} disabled={isPending || isSuccess} onPress={mutate} />
      {script && <script.PrintVoucher document={document} onDone={reset} />}
    </>
  );
}
