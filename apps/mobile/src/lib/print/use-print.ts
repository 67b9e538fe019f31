import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../session';
import { toastError } from '../toast-error';
import type { PrintedPage } from './page';
import { print } from './printer';

export type Printout = Omit<PrintedPage, 'language' | 'company'>;

export function usePrint() {
  const { language } = useTranslation().i18n;
  const { name, legalName } = useCompany();
  return useMutation({
    mutationFn: async (compose: () => Printout | Promise<Printout>) =>
      print({ ...(await compose()), language, company: legalName || name }),
    onError: toastError,
  });
}
