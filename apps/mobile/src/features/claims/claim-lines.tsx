import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, Panel, Row, SectionHeader, toast } from '@/components/ui';
import type { DeviceLine } from '@/features/lines/device-lines';
import { useLineRowProps, type LineRemark } from '@/features/lines/line-row';
import { useUnfiledLines } from '@/features/lines/use-lines';
import { useTripRemarks } from '@/features/travel-requests/use-trip-remarks';
import { useMe } from '@/lib/session';
import { AddLinesSheet } from './add-lines-sheet';
import { StrayLines } from './stray-lines';
import type { ClaimDraft } from './use-claim-draft';

const ROWS_A_FRAME = 10;

export function ClaimLines({ draft }: { draft: ClaimDraft }) {
  const { t } = useTranslation();
  const me = useMe();
  const [isAdding, setAdding] = useState(false);
  const { id, fields, lines } = draft;
  const remarks = useTripRemarks(lines, draft.trip);
  const presses = useLinePresses(draft);
  const drawn = useGrowingCount(lines.length);
  // The user's own expenses are offered too: `StrayLines` moves them to the applicant once they are added.
  const addable = useUnfiledLines().lines.filter(
    (line) => [fields.applicantId, me.id].includes(line.ownerId) && !fields.lineIds.includes(line.id),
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
        {lines.slice(0, drawn).map((line) => (
          <ClaimLine
            key={line.id}
            line={line}
            remark={remarks.get(line.id)}
            applicantId={fields.applicantId}
            {...presses}
          />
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
        <AddLinesSheet
          applicantId={fields.applicantId}
          lines={addable}
          onAdd={draft.addLines}
          onNew={recordNew}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

type ClaimLineProps = {
  line: DeviceLine;
  remark?: LineRemark;
  applicantId: string;
  onOpen: (line: DeviceLine) => void;
  onTakeOff: (line: DeviceLine) => void;
};

// Every keystroke re-renders the form, which may have hundreds of rows. Unsynced lines and remarks are new objects each time.
const ClaimLine = memo(function ClaimLine({ line, remark, applicantId, onOpen, onTakeOff }: ClaimLineProps) {
  const { t } = useTranslation();
  const row = useLineRowProps(line, applicantId, remark);
  const label = t('claims.takeOff', { name: row.title });
  return (
    <Row
      {...row}
      onPress={() => onOpen(line)}
      trailing={
        <IconButton icon="x" tone="muted" label={label} onPress={() => onTakeOff(line)} className="-mr-1 -ml-3" />
      }
    />
  );
}, isEqual);

/** Stay the same from one render to the next. */
function useLinePresses(draft: ClaimDraft) {
  const { t } = useTranslation();
  const latest = useRef(draft);
  useEffect(() => void (latest.current = draft));
  return useMemo(
    () => ({
      onOpen({ id }: DeviceLine) {
        latest.current.ensureSaved();
        router.push({ pathname: '/expenses/[id]', params: { id, claimId: latest.current.id } });
      },
      onTakeOff(line: DeviceLine) {
        latest.current.removeLines([line]);
        toast(t('claims.takenOff'), { undo: () => latest.current.addLines([line]) });
      },
    }),
    [t],
  );
}

/** How many rows to draw: a screenful at once, and the rest over the following frames. */
function useGrowingCount(total: number) {
  const [count, setCount] = useState(ROWS_A_FRAME);
  useEffect(() => {
    if (count < total) startTransition(() => setCount(count + ROWS_A_FRAME));
  }, [count, total]);
  return count;
}
