import { ADMINS } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, Note, Panel, Row, Screen, SectionHeader } from '@/components/ui';
import { useTableDownload } from '@/features/imports/use-table-download';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { client } from '@/lib/api';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { CompanySheet, DeleteCompanySheet } from './company-sheets';
import { useTimeZoneOptions } from './time-zones';

export function CompanyScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('companies.details.title')} roles={ADMINS}>
      <CompanyDetails />
    </RoleGate>
  );
}

function CompanyDetails() {
  const { t } = useTranslation();
  const { name, homeCurrency, timeZone } = useCompany();
  const { today } = useDirectory().actor;
  const [zone] = useTimeZoneOptions(timeZone);
  const { currencyFixed = false, members } = useRoute('getOverview').data ?? {};
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = () => setSheet(undefined);
  const edits = { chevron: true, onPress: () => setSheet('edit') };
  const exporting = useTableDownload();
  const exportAll = () =>
    exporting.mutate({ name: `defray-${today}`, format: 'zip', load: () => client.exportCompany() });

  return (
    <Screen title={t('companies.details.title')} back="/settings">
      <Panel>
        <Row
          leading={<IconTile name="building" tone="violet" />}
          overline={t('companies.name')}
          title={name}
          {...edits}
        />
        <Row
          leading={<IconTile name="banknote" />}
          overline={t('companies.currency')}
          title={homeCurrency}
          {...(currencyFixed ? { badge: <Badge label={t('companies.details.fixed')} /> } : edits)}
        />
        <Row
          leading={<IconTile name="globe" tone="info" />}
          overline={t('companies.timeZone')}
          title={zone?.label}
          {...edits}
        />
      </Panel>
      <Note>{t('companies.details.currencyRule')}</Note>
      <SectionHeader title={t('companies.details.data')} />
      <Panel>
        <Row
          leading={<IconTile name="download" tone="info" />}
          title={t('companies.export.title')}
          subtitle={t(exporting.isPending ? 'companies.export.busy' : 'companies.export.hint')}
          disabled={exporting.isPending}
          chevron
          onPress={exportAll}
        />
        <Row
          leading={<IconTile name="trash" tone={members === 1 ? 'danger' : 'muted'} />}
          title={t('companies.delete.title')}
          subtitle={t(members === 1 ? 'companies.delete.hint' : 'refusals.company_has_members')}
          disabled={members !== 1}
          chevron={members === 1}
          onPress={() => setSheet('delete')}
        />
      </Panel>
      <Note>{t('companies.export.leftOut')}</Note>
      {sheet === 'edit' && <CompanySheet currencyFixed={currencyFixed} onClose={close} />}
      {sheet === 'delete' && <DeleteCompanySheet onClose={close} />}
    </Screen>
  );
}
