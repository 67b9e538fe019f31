import { partition, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckboxRow, EmptyState, List, Note, SectionHeader, Sheet, type RowPosition } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import type { DeviceLine } from '@/features/lines/device-lines';
import { useLineRowProps } from '@/features/lines/line-row';

type AddLinesSheetProps = {
  applicantId: string;
  /** Unfiled expenses of the applicant and of the user. The sheet lists one owner's at a time. */
  lines: DeviceLine[];
  onAdd: (lines: DeviceLine[]) => void;
  onNew: () => void;
  onClose: () => void;
};

export function AddLinesSheet({ applicantId, lines, onAdd, onNew, onClose }: AddLinesSheetProps) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const [applicantLines, ownLines] = partition(lines, ({ ownerId }) => ownerId === applicantId);
  const [showsOwnLines, setShowsOwnLines] = useState(applicantLines.length === 0);
  const visibleLines = showsOwnLines ? ownLines : applicantLines;
  const hasBothOwners = applicantLines.length > 0 && ownLines.length > 0;
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = visibleLines.filter(({ id }) => tickedIds.includes(id));

  const ownerToggle = {
    label: t(showsOwnLines ? 'claims.showTheirs' : 'claims.showOwn'),
    onPress: () => setShowsOwnLines(!showsOwnLines),
  };

  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Sheet
      open
      fill
      onClose={onClose}
      title={t('claims.addExpenses')}
      footer={
        <>
          <Button variant="secondary" label={t('lines.newTitle')} onPress={closeAnd(onNew)} className="shrink grow" />
          <Button
            label={ticked.length > 0 ? t('claims.addSome', { number: ticked.length }) : t('claims.addAll')}
            onPress={closeAnd(() => onAdd(ticked.length > 0 ? ticked : visibleLines))}
            className="shrink grow"
          />
        </>
      }
    >
      <SectionHeader
        title={t(showsOwnLines ? 'claims.ownLines' : 'claims.notClaimed')}
        action={hasBothOwners ? ownerToggle : undefined}
      />
      {showsOwnLines && <Note>{t('claims.ownLinesHint', { name: nameOf(applicantId) })}</Note>}
      <List
        items={visibleLines.map((line) => ({ line, checked: tickedIds.includes(line.id) }))}
        keyOf={({ line }) => line.id}
        empty={<EmptyState icon="receipt" title={t('claims.nothingToAdd')} />}
        renderItem={(item, position) => (
          <LineChoice {...item} position={position} onChange={() => setTickedIds((ids) => xor(ids, [item.line.id]))} />
        )}
      />
    </Sheet>
  );
}

type LineChoiceProps = { line: DeviceLine; checked: boolean; position: RowPosition; onChange: () => void };

function LineChoice({ line, ...choice }: LineChoiceProps) {
  return <CheckboxRow {...useLineRowProps(line, line.ownerId)} {...choice} />;
}
