import { api } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Banner } from '@/components/ui';
import { client } from '@/lib/api';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { exitCompany } from './exit-company';
import { useTimeZoneOptions } from './time-zones';

const schema = api.updateCompany.body.pick({ name: true, homeCurrency: true, timeZone: true }).required();

export function CompanySheet({ currencyFixed, onClose }: { currencyFixed: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { name, homeCurrency, timeZone } = useCompany();
  const currencies = useCurrencyOptions();
  const timeZones = useTimeZoneOptions(timeZone);
  const update = useChange('updateCompany');
  const sheet = useSheetForm({
    schema,
    defaultValues: { name, homeCurrency, timeZone },
    send: (body) => update.mutateAsync({ body }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet {...sheet} title={t('companies.details.title')}>
      <form.AppField name="name">
        {(field) => <field.Text label={t('companies.name')} autoCapitalize="words" />}
      </form.AppField>
      {!currencyFixed && (
        <form.AppField name="homeCurrency">
          {(field) => (
            <field.Picker
              label={t('companies.currency')}
              hint={t('companies.details.currencyEffect')}
              options={currencies}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="timeZone">
        {(field) => (
          <field.Picker label={t('companies.timeZone')} hint={t('companies.details.zoneHint')} options={timeZones} />
        )}
      </form.AppField>
    </FormSheet>
  );
}

export function DeleteCompanySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { id, name } = useCompany();
  const sheet = useSheetForm({
    schema: api.deleteCompany.body,
    defaultValues: { name: '' },
    send: (body) => client.deleteCompany({ body }).then(() => exitCompany(id)),
    sent: t('companies.delete.done', { name }),
    onClose,
  });
  return (
    <FormSheet
      {...sheet}
      title={t('companies.delete.title')}
      submit={{ label: t('companies.delete.action'), variant: 'danger' }}
    >
      <Banner tone="danger">{t('companies.delete.effect')}</Banner>
      <sheet.form.AppField name="name">
        {(field) => (
          <field.Text label={t('companies.name')} hint={t('companies.delete.typeName', { name })} autoCorrect={false} />
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}
