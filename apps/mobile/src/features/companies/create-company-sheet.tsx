import { api, type Company, isCurrency, STARTER_PACKS } from '@defray/core';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm, useRefusalReason } from '@/components/form';
import { Sheet } from '@/components/ui';
import { useChange } from '@/lib/query';
import { useCurrencyOptions } from '@/lib/use-currency-options';
import { deviceTimeZone, useTimeZoneOptions } from './time-zones';

type Props = { open: boolean; onClose: () => void; onCreated: (company: Company) => void };

const schema = api.createCompany.body.extend({ homeCurrency: z.string().min(1) });

function useCompanyForm(onCreated: Props['onCreated']) {
  const chinese = useTranslation().i18n.language === 'zh-CN';
  const reasonOf = useRefusalReason();
  const creation = useChange('createCompany');
  // A browser does not tell its currency, and this choice is too lasting to guess.
  const local = getLocales()[0].currencyCode ?? (chinese ? 'CNY' : '');
  return useForm({
    schema,
    defaultValues: {
      name: '',
      homeCurrency: isCurrency(local) ? local : '',
      timeZone: deviceTimeZone(),
      starterPack: chinese ? 'cn_small_enterprise' : 'general',
    },
    onSubmit: (body, refuse) =>
      creation.mutateAsync({ body }).then(onCreated, (error: unknown) => refuse(reasonOf(error))),
  });
}

export function CreateCompanySheet({ onCreated, ...sheet }: Props) {
  const { t } = useTranslation();
  const form = useCompanyForm(onCreated);
  const currencies = useCurrencyOptions();
  const timeZones = useTimeZoneOptions();
  const packs = STARTER_PACKS.map((pack) => ({
    value: pack,
    label: t(`companies.packs.${pack}.name`),
    subtitle: t(`companies.packs.${pack}.hint`),
  }));
  return (
    <Sheet
      {...sheet}
      title={t('companies.create.title')}
      footer={
        <form.AppForm>
          <form.Submit label={t('companies.create.action')} className="flex-1" />
        </form.AppForm>
      }
    >
      <form.AppForm>
        <form.Refusal />
      </form.AppForm>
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
    </Sheet>
  );
}
