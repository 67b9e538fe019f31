import { api, type Company, isCurrency, STARTER_PACKS } from '@defray/core';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { useChange } from '@/lib/query';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { deviceTimeZone, useTimeZoneOptions } from './time-zones';

type Props = { onClose: () => void; onCreated: (company: Company) => void };

const schema = api.createCompany.body.extend({ homeCurrency: z.string().min(1) });

function useCompanyForm({ onCreated, onClose }: Props) {
  const chinese = useTranslation().i18n.language === 'zh-CN';
  const creation = useChange('createCompany');
  // A browser does not tell its currency, and this choice is too lasting to guess.
  const local = getLocales()[0].currencyCode ?? (chinese ? 'CNY' : '');
  return useSheetForm({
    schema,
    defaultValues: {
      name: '',
      homeCurrency: isCurrency(local) ? local : '',
      timeZone: deviceTimeZone(),
      starterPack: chinese ? 'cn_small_enterprise' : 'general',
    },
    send: (body) => creation.mutateAsync({ body }).then(onCreated),
    onClose,
  });
}

export function CreateCompanySheet(props: Props) {
  const { t } = useTranslation();
  const sheet = useCompanyForm(props);
  const { form } = sheet;
  const currencies = useCurrencyOptions();
  const timeZones = useTimeZoneOptions();
  const packs = STARTER_PACKS.map((pack) => ({
    value: pack,
    label: t(`companies.packs.${pack}.name`),
    subtitle: t(`companies.packs.${pack}.hint`),
  }));
  return (
    <FormSheet {...sheet} title={t('companies.create.title')} submit={{ label: t('companies.create.action') }}>
      <form.AppField name="name">
        {(field) => <field.Text label={t('companies.name')} autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="homeCurrency">
        {(field) => (
          <field.Picker label={t('companies.currency')} hint={t('companies.currencyHint')} options={currencies} />
        )}
      </form.AppField>
      <form.AppField name="timeZone">
        {(field) => <field.Picker label={t('companies.timeZone')} options={timeZones} />}
      </form.AppField>
      <form.AppField name="starterPack">
        {(field) => <field.Picker label={t('companies.pack')} options={packs} />}
      </form.AppField>
    </FormSheet>
  );
}
