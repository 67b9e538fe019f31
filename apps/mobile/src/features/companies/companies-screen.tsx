import type { Company } from '@defray/core';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pending } from '@/components/pending';
import { Badge, Banner, Chip, EmptyState, IconTile, Panel, Row, Screen } from '@/components/ui';
import { WelcomeFrame } from '@/features/accounts/welcome';
import { useRoleNames } from '@/features/members/use-role-names';
import { ABOVE_HOME } from '@/features/shell/anchor';
import { useNextAddress } from '@/features/shell/detour';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';
import { signOut, switchCompany, useSession } from '@/lib/session';
import { CreateCompanySheet } from './create-company-sheet';
import { JoinCompanySheet } from './join-company-sheet';

export function CompaniesScreen() {
  const { t } = useTranslation();
  const { user, company: current, removedFrom } = useSession();
  const params = useNextAddress();
  const [sheet, setSheet] = useState<'create' | 'join'>();
  const closeSheet = () => setSheet(undefined);

  function enter(company: Company) {
    switchCompany(company);
    router.dismissTo(params.next ?? '/', ABOVE_HOME);
  }

  if (!user) return <Redirect href={{ pathname: '/sign-in', params }} />;
  return (
    <WelcomeFrame>
      <Screen
        title={t('companies.title')}
        subtitle={user.email}
        width="narrow"
        back={current ? '/' : undefined}
        actions={!current && <Chip icon="log-out" label={t('accounts.signOut')} onPress={signOut} />}
      >
        {removedFrom && <Banner>{t('companies.removed', { name: removedFrom })}</Banner>}
        <CompanyList currentId={current?.id} onChoose={enter} />
        <Panel>
          <Row
            leading={<IconTile name="key-round" tone="info" />}
            title={t('companies.join.title')}
            subtitle={t('companies.join.hint')}
            chevron
            onPress={() => setSheet('join')}
          />
          <Row
            leading={<IconTile name="plus" />}
            title={t('companies.create.title')}
            subtitle={t('companies.create.hint')}
            chevron
            onPress={() => setSheet('create')}
          />
        </Panel>
        {!current && (
          <Panel>
            <Row
              leading={<IconTile name="user" tone="violet" />}
              title={t('profile.account.title')}
              chevron
              onPress={() => router.push('/account')}
            />
          </Panel>
        )}
        {sheet === 'join' && <JoinCompanySheet onClose={closeSheet} onJoined={enter} />}
        {sheet === 'create' && <CreateCompanySheet onClose={closeSheet} onCreated={enter} />}
      </Screen>
    </WelcomeFrame>
  );
}

function CompanyList({ currentId, onChoose }: { currentId?: string; onChoose: (company: Company) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const roleNames = useRoleNames();
  const { data: companies, error, refetch } = useAll('listCompanies');

  if (!companies) return <Pending error={error} onRetry={refetch} rows={1} />;
  if (companies.length === 0) {
    return (
      <View>
        <EmptyState icon="building" tone="violet" title={t('companies.none')} message={t('companies.noneHint')} />
      </View>
    );
  }
  return (
    <Panel>
      {companies.map((company) => (
        <Row
          key={company.id}
          leading={<IconTile name="building" tone="violet" />}
          title={company.name}
          subtitle={format.list(roleNames(company.roles))}
          badge={company.id === currentId && <Badge tone="accent" label={t('companies.current')} />}
          chevron
          onPress={() => onChoose(company)}
        />
      ))}
    </Panel>
  );
}
