import { api, CRM_KINDS, CRM_SYNC_HOURS, type Crm, type CrmConnection } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Banner, Button, confirm, Segmented } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';
import { Failure, Success } from './outcome';

const schema = api.saveCrmLink.body.extend({
  key: z.string(),
  everyHours: z.string().transform(Number).pipe(z.literal(CRM_SYNC_HOURS)),
});

export function LinkSheet({ link, canLink, deals, onClose }: Crm & { onClose: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const save = useChange('saveCrmLink');
  const test = useChange('testCrmLink');
  const removal = useChange('removeCrmLink');
  const connectionOf = ({ kind, url, key }: CrmConnection) => ({ kind, url, key: key || undefined });
  const sheet = useSheetForm({
    schema,
    defaultValues: {
      kind: link?.kind ?? 'espocrm',
      url: link?.url ?? '',
      key: '',
      everyHours: `${link?.everyHours ?? 1}`,
    },
    send: ({ everyHours, ...values }) => save.mutateAsync({ body: { ...connectionOf(values), everyHours } }),
    onClose,
  });
  const { form } = sheet;
  const body = connectionOf(useStore(form.store, ({ values }) => values));
  const words = `crm.kinds.${body.kind}` as const;
  const keepsKey = link?.hasKey && link.url === body.url.trim();
  const { data: tested, error } = isEqual(test.variables?.body, body) ? test : { data: undefined, error: null };

  async function disconnect() {
    const title = t('crm.link.disconnectQuestion');
    const confirmLabel = t('crm.link.disconnect');
    if (await confirm({ title, message: t('crm.link.disconnectHint'), confirmLabel, danger: true }))
      await sheet.attempt(() => removal.mutateAsync({}));
  }

  return (
    <FormSheet
      {...sheet}
      title={t(link ? 'crm.title' : 'crm.link.title')}
      subtitle={!link && deals > 0 ? t('crm.link.setsAside') : undefined}
      submit={{ label: t('crm.link.save') }}
      other={{
        label: t('crm.link.test'),
        loading: test.isPending,
        onPress: () => (body.url.trim() ? test.mutate({ body }) : form.handleSubmit()),
      }}
    >
      {!canLink && <Banner icon="server">{t('crm.link.noneAllowed')}</Banner>}
      <Segmented
        label={t('crm.link.kind')}
        options={CRM_KINDS.map((value) => ({ value, label: t(`crm.kinds.${value}.name`) }))}
        value={body.kind}
        onChange={(kind) => form.setFieldValue('kind', kind)}
      />
      <form.AppField name="url">
        {(field) => (
          <field.Text
            label={t('crm.link.address')}
            placeholder={t(`${words}.example`)}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="key">
        {(field) => (
          <field.Text
            label={t(`${words}.key`)}
            placeholder={keepsKey ? t('crm.link.keyKept') : undefined}
            hint={t(`${words}.keyHint`)}
            secureTextEntry
            autoComplete="new-password"
            autoCapitalize="none"
          />
        )}
      </form.AppField>
      <form.AppField name="everyHours">
        {(field) => (
          <field.Picker
            label={t('crm.link.schedule')}
            options={CRM_SYNC_HOURS.map((count) => ({ value: `${count}`, label: t('crm.link.hours', { count }) }))}
          />
        )}
      </form.AppField>
      {error && <Banner tone="danger">{errorText(error)}</Banner>}
      {tested &&
        ('cause' in tested ? (
          <Failure {...tested} />
        ) : (
          <Success {...tested} lines={[t('crm.result.tested', { count: tested.won })]} />
        ))}
      {link && <Button variant="secondary" label={t('crm.link.disconnect')} onPress={disconnect} />}
    </FormSheet>
  );
}
