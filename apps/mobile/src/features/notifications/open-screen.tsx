import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Screen } from '@/components/ui';
import { ABOVE_HOME } from '@/features/shell/anchor';
import { Detour, useNextAddress } from '@/features/shell/detour';
import { useAll } from '@/lib/query';
import { switchCompany, useSession } from '@/lib/session';

/** Where a notification or an email leads: it changes to the right company, and goes on to the document. */
export function OpenScreen() {
  return useSession(({ user }) => user) ? <Opening /> : <Detour to="/sign-in" />;
}

function Opening() {
  const { t } = useTranslation();
  const { company: companyId } = useLocalSearchParams();
  const { next = '/' } = useNextAddress();
  const { data, error, isFetching, refetch } = useAll('listCompanies');
  const company = data?.find(({ id }) => id === companyId);

  useEffect(() => {
    if (!company) return;
    switchCompany(company);
    router.dismissTo(next, ABOVE_HOME);
  }, [company, next]);

  if (data && !company && !isFetching) return <Redirect href="/companies" />;
  return (
    <Screen title={t('common.loading')} back="/">
      {<Pending error={error} onRetry={refetch} />}
    </Screen>
  );
}
