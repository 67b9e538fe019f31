import { api, type Chart, type Subject } from '@defray/core';
import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { IconTile, Note, Panel, Row } from '@/components/ui';
import { useChange } from '@/lib/query';
import { changesFrom } from './changes';
import { openType } from './pair-row';
import { ParentField } from './parent-field';
import { labelOf, nextCodeUnder } from './subject-tree';
import { useArchiveToast } from './use-archive-toast';

const schema = api.createSubject.body.extend({ parentId: z.string().transform((id) => id || null) });

type SubjectSheetProps = { chart: Chart; subject?: Subject; onClose: () => void };

export function SubjectSheet({ chart, subject, onClose }: SubjectSheetProps) {
  const { t } = useTranslation();
  const create = useChange('createSubject');
  const update = useChange('updateSubject');
  const announce = useArchiveToast('updateSubject');
  const sheet = useSheetForm({
    schema,
    defaultValues: {
      code: subject?.code ?? '',
      name: subject?.name ?? '',
      parentId: subject?.parentId ?? '',
      exportUnderParent: subject?.exportUnderParent ?? false,
    },
    send: (body) =>
      subject
        ? update.mutateAsync({ params: { id: subject.id }, body: changesFrom(subject, body) })
        : create.mutateAsync({ body }),
    sent: t('common.saved'),
    onClose,
  });
  const { form } = sheet;
  const parent = chart.subjects.get(useStore(form.store, ({ values }) => values.parentId));
  const toggleArchived = ({ id, archived }: Subject) =>
    update.mutateAsync({ params: { id }, body: { archived: !archived } }).then(announce);

  return (
    <FormSheet
      {...sheet}
      title={t(subject ? 'chart.settings.subjectId' : 'chart.subject.add')}
      other={
        subject && (subject.archived || chart.isFree(subject))
          ? {
              label: t(subject.archived ? 'chart.archive.restore' : 'chart.archive.action'),
              onPress: () => sheet.attempt(() => toggleArchived(subject)),
            }
          : undefined
      }
    >
      <form.AppField
        name="parentId"
        listeners={{
          onChange: ({ value }) => form.setFieldValue('code', (code) => code || nextCodeUnder(chart, value)),
        }}
      >
        {() => <ParentField chart={chart} subjectId={subject?.id} />}
      </form.AppField>
      <form.AppField name="code">
        {(field) => <field.Text label={t('chart.settings.code')} autoCapitalize="characters" autoCorrect={false} />}
      </form.AppField>
      <form.AppField name="name">{(field) => <field.Text label={t('chart.settings.subjectName')} />}</form.AppField>
      {parent && (
        <Panel>
          <form.AppField name="exportUnderParent">
            {(field) => (
              <field.Switch
                title={t('chart.settings.exportUnderParent')}
                subtitle={t('chart.subject.exportHint', { parent: labelOf(parent) })}
              />
            )}
          </form.AppField>
        </Panel>
      )}
      {subject && <Pairing chart={chart} subject={subject} onClose={onClose} disabled={sheet.edited} />}
    </FormSheet>
  );
}

function Pairing({ chart, subject, onClose, disabled }: Required<SubjectSheetProps> & { disabled: boolean }) {
  const { t } = useTranslation();
  const holder = chart.holderOf(subject.id);
  if (subject.control)
    return (
      <Note icon="landmark">{t('chart.subject.isControl', { role: t(`chart.control.names.${subject.control}`) })}</Note>
    );
  if (chart.paidFrom.includes(subject.id)) return <Note icon="landmark">{t('chart.subject.isPaidFrom')}</Note>;
  if (subject.archived) return null;
  if (!chart.isPairable(subject)) return <Note>{t('chart.subject.isParent')}</Note>;
  return (
    <Row
      position="only"
      leading={<IconTile name={holder?.icon ?? 'link'} tone={holder?.colour} />}
      overline={holder && t('chart.subject.pairedWith')}
      title={holder?.name ?? t('chart.subject.pairNew')}
      subtitle={disabled && t('chart.subject.saveFirst')}
      chevron
      disabled={disabled}
      onPress={() => {
        onClose();
        if (holder) openType(holder);
        else router.push(`/settings/chart/types/new?subjectId=${subject.id}`);
      }}
    />
  );
}
