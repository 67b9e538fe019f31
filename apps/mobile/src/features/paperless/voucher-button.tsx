import type { DocumentDetail } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { queryClient, scriptQuery } from '@/lib/query';

const VOUCHER = scriptQuery('voucher', () => import('./print-voucher'));

export function VoucherButton({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const {
    data: script,
    isPending,
    isSuccess,
    mutate,
    reset,
  } = useMutation({
    mutationFn: () => queryClient.fetchQuery(VOUCHER),
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });
  return (
    <>
      <IconButton icon="printer" label={t('voucher.print')} disabled={isPending || isSuccess} onPress={mutate} />
      {script && <script.PrintVoucher document={document} onDone={reset} />}
    </>
  );
}
