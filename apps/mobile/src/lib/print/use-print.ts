import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useErrorText } from '../api';
import { useCompany } from '../session';
import type { PrintedPage } from './page';
import { print } from './printer';

export type Printout = Omit<PrintedPage, 'language' | 'company'>;

export function usePrint() {
  const { language } = useTranslation().i18n;
  const { name, legalName } = useCompany();
  const errorText = useErrorText();
  return useMutation({
    mutationFn: async (compose: () => Printout | Promise<Printout>) =>
      print({ ...(await compose()), language, company: legalName || name }),
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });
}
