import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckboxRow, EmptyState, List, SectionHeader, Sheet, type RowPosition } from '@/components/ui';
import type { DeviceLine } from '@/features/lines/device-lines';
import { useLineRowProps } from '@/features/lines/line-row';

type AddLinesSheetProps = {
  lines: DeviceLine[];
  onAdd: (lines: DeviceLine[]) => void;
  onNew: () => void;
  onClose: () => void;
};

export function AddLinesSheet({ lines, onAdd, onNew, onClose }: AddLinesSheetProps) {
  const { t } = useTranslation();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = lines.filter(({ id }) => tickedIds.includes(id));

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
            onPress={closeAnd(() => onAdd(ticked.length > 0 ? ticked : lines))}
            className="shrink grow"
          />
        </>
      }
    >
      <SectionHeader title={t('claims.notClaimed')} />
      <List
        items={lines.map((line) => ({ line, checked: tickedIds.includes(line.id) }))}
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
