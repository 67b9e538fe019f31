import { api, JOURNAL_LAYOUTS, LAYOUT_FORMATS, type JournalLayout, type JournalTotals } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { z } from 'zod';
import { useBoundField } from '@/components/form';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Note, Panel, RadioRow, toast } from '@/components/ui';
import { useTableDownload } from '@/features/imports/use-table-download';
import type { Span } from '@/features/reports/periods';
import { client } from '@/lib/api';
import { rememberChoice, useLanguage, useRecentChoices } from '@/lib/preferences';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useBatchDownload } from './use-batch-download';

const layout = z.enum(JOURNAL_LAYOUTS);
const batchForm = z.object({ layout, again: z.boolean() });
const accrualForm = api.downloadAccrual.query.pick({ creditCode: true, creditName: true }).extend({ layout });

/** What was last chosen for this company's books. */
function useLastChoice(name: string) {
  const list = `${useCompany().id} journal ${name}`;
  const [last] = useRecentChoices(list);
  return [last, (value: string) => rememberChoice(list, value)] as const;
}

function LayoutField() {
  const { t } = useTranslation();
  const { value, onChange } = useBoundField<JournalLayout, View>();
  return (
    <Panel role="radiogroup" aria-label={t('journal.export.layout')}>
      {JOURNAL_LAYOUTS.map((name) => (
        <RadioRow
          key={name}
          title={t(`journal.layouts.${name}`)}
          subtitle={t(`journal.layoutHints.${name}`)}
          checked={name === value}
          onChange={() => onChange(name)}
        />
      ))}
    </Panel>
  );
}

type BatchSheetProps = { totals: JournalTotals; period: string; span?: Span; onClose: () => void };

export function BatchSheet({ totals: { entryCount, exportedCount }, period, span, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [lastLayout, rememberLayout] = useLastChoice('layout');
  const create = useChange('createJournalBatch');
  const download = useBatchDownload();
  const sheet = useSheetForm({
    schema: batchForm,
    defaultValues: { layout: layout.catch('xlsx').parse(lastLayout), again: false },
    async send({ again, ...choice }) {
      const batch = await create.mutateAsync({
        body: { ...span, ...choice, language, entries: again ? 'all' : 'unexported' },
      });
      rememberLayout(choice.layout);
      toast(t('journal.export.done', { number: batch.number, count: batch.entryCount }));
      download(batch);
    },
    onClose,
  });
  const { form } = sheet;

  return (
    <form.Subscribe selector={({ values }) => (values.again ? entryCount : entryCount - exportedCount)}>
      {(count) => (
        <FormSheet
          {...sheet}
          edited={false}
          title={t('journal.export.title')}
          subtitle={period}
          submit={{ label: t('journal.export.submit', { count }) }}
        >
          <form.AppField name="layout">{() => <LayoutField />}</form.AppField>
          {exportedCount > 0 && (
            <Panel>
              <form.AppField name="again">
                {(field) => (
                  <field.Switch
                    title={t('journal.export.again', { count: exportedCount })}
                    subtitle={t('journal.export.againHint')}
                  />
                )}
              </form.AppField>
            </Panel>
          )}
        </FormSheet>
      )}
    </form.Subscribe>
  );
}

export function AccrualSheet({ asOf, period, onClose }: { asOf: string; period: string; onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [lastLayout, rememberLayout] = useLastChoice('layout');
  const [creditCode = '', rememberCode] = useLastChoice('accrual code');
  const [creditName = t('journal.accrual.usualSubject'), rememberName] = useLastChoice('accrual name');
  const download = useTableDownload();
  const sheet = useSheetForm({
    schema: accrualForm,
    defaultValues: { layout: layout.catch('xlsx').parse(lastLayout), creditCode, creditName },
    async send(choice) {
      const file = await client.downloadAccrual({ query: { ...choice, asOf, language } });
      rememberLayout(choice.layout);
      rememberCode(choice.creditCode);
      rememberName(choice.creditName);
      download.mutate({ name: `accrual-${asOf}`, format: LAYOUT_FORMATS[choice.layout], load: async () => file });
    },
    onClose,
  });
  const { form } = sheet;

  return (
    <FormSheet
      {...sheet}
      title={t('journal.accrual.export')}
      subtitle={period}
      submit={{ label: t('journal.export.title') }}
    >
      <Note>{t('journal.accrual.explanation')}</Note>
      <form.AppField name="creditCode">
        {(field) => <field.Text label={t('journal.accrual.creditCode')} autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="creditName">
        {(field) => <field.Text label={t('journal.accrual.creditName')} />}
      </form.AppField>
      <form.AppField name="layout">
        {(field) => (
          <field.Picker
            label={t('journal.export.layout')}
            options={JOURNAL_LAYOUTS.map((value) => ({ value, label: t(`journal.layouts.${value}`) }))}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
