import { ADMINS } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, Note, Panel, Row, Screen, SectionHeader, toast } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { RoleGate } from '@/features/settings/role-gate';
import { client, useErrorText } from '@/lib/api';
import { shareBytes } from '@/lib/files';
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
  const errorText = useErrorText();
  const { name, homeCurrency, timeZone } = useCompany();
  const { today } = useDirectory().actor;
  const [zone] = useTimeZoneOptions(timeZone);
  const { currencyFixed = false, members } = useRoute('getOverview').data ?? {};
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = () => setSheet(undefined);
  const edits = { chevron: true, onPress: () => setSheet('edit') };
  const exporting = useMutation({
    mutationFn: async () =>
      shareBytes((await client.exportCompany()) as ArrayBuffer, {
        name: `defray-${today}.zip`,
        mimeType: 'application/zip',
      }),
    onError: (error) => toast(errorText(error), { tone: 'danger' }),
  });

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
          onPress={exporting.mutate}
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
