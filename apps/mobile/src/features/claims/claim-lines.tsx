import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, Panel, Row, SectionHeader, toast } from '@/components/ui';
import type { DeviceLine } from '@/features/lines/device-lines';
import { useLineRowProps, type LineRemark } from '@/features/lines/line-row';
import { useUnfiledLines } from '@/features/lines/use-lines';
import { useTripRemarks } from '@/features/travel-requests/use-trip-remarks';
import { AddLinesSheet } from './add-lines-sheet';
import { StrayLines } from './stray-lines';
import type { ClaimDraft } from './use-claim-draft';

export function ClaimLines({ draft }: { draft: ClaimDraft }) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const { id, fields, lines } = draft;
  const remarks = useTripRemarks(lines, draft.trip);
  const addable = useUnfiledLines().lines.filter(
    (line) => line.ownerId === fields.applicantId && !fields.lineIds.includes(line.id),
  );

  function recordNew() {
    draft.ensureSaved();
    router.push({ pathname: '/expenses/new', params: { claimId: id, ownerId: fields.applicantId } });
  }

  const add = () => (addable.length > 0 ? setAdding(true) : recordNew());

  return (
    <>
      <SectionHeader
        title={lines.length > 0 ? t('documents.expenses', { count: lines.length }) : t('claims.expenses')}
        action={lines.length > 0 ? { label: t('common.add'), onPress: add } : undefined}
      />
      <StrayLines draft={draft} />
      <Panel>
        {lines.map((line) => (
          <ClaimLine key={line.id} line={line} remark={remarks.get(line.id)} draft={draft} />
        ))}
        {lines.length === 0 && (
          <Row
            leading={<IconTile name="plus" />}
            title={t('claims.addExpenses')}
            subtitle={addable.length > 0 ? t('claims.waiting', { count: addable.length }) : t('claims.recordFirst')}
            chevron
            onPress={add}
          />
        )}
      </Panel>
      {isAdding && (
        <AddLinesSheet lines={addable} onAdd={draft.addLines} onNew={recordNew} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

function ClaimLine({ line, remark, draft }: { line: DeviceLine; remark?: LineRemark; draft: ClaimDraft }) {
  const { t } = useTranslation();
  const row = useLineRowProps(line, draft.fields.applicantId, remark);

  function open() {
    draft.ensureSaved();
    router.push({ pathname: '/expenses/[id]', params: { id: line.id, claimId: draft.id } });
  }

  function takeOff() {
    draft.removeLines([line]);
    toast(t('claims.takenOff'), { undo: () => draft.addLines([line]) });
  }

  const label = t('claims.takeOff', { name: row.title });
  return (
    <Row
      {...row}
      onPress={open}
      trailing={<IconButton icon="x" tone="muted" label={label} onPress={takeOff} className="-mr-1 -ml-3" />}
    />
  );
}
