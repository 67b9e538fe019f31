import { modeOf, refusalOfSplit, toDecimal, type Bearer } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, Money, Note, Panel, Row, Segmented, TextLink } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useLineName } from '@/features/lines/use-line-name';
import { useCompany } from '@/lib/session';
import { changeOfMode, type ClaimSplit, type SplitChanges } from './claim-split';
import { LineSplitSheet } from './line-split-sheet';
import { SplitEditor } from './split-editor';
import { useTargetNames } from './use-target-names';
import { useTargets } from './use-targets';

const FIRST_LINES = 30;

type AllocationEditorProps = { split: ClaimSplit; fallback: Bearer; onChange: (changes: SplitChanges) => void };

/** Splits a claim as a whole, or expense by expense. */
export function AllocationEditor({ split, fallback, onChange }: AllocationEditorProps) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const defaultName = useTargetNames()({ deptId: fallback.departmentId, projectId: fallback.projectId });
  const mode = modeOf(split);
  return (
    <>
      <Segmented
        label={t('allocation.mode')}
        options={(['whole', 'perLine'] as const).map((value) => ({ value, label: t(`allocation.${value}`) }))}
        value={mode}
        onChange={(next) => next !== mode && onChange(changeOfMode(split, next, fallback, homeCurrency))}
      />
      {mode === 'whole' ? (
        <SplitEditor
          total={split.total}
          entries={split.allocations}
          defaultName={defaultName}
          onChange={(allocations) => onChange({ allocationMode: 'whole', allocations })}
        />
      ) : (
        <EachLine split={split} defaultName={defaultName} onChange={onChange} />
      )}
    </>
  );
}

function EachLine({ split, defaultName, onChange }: Omit<AllocationEditorProps, 'fallback'> & { defaultName: string }) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { typeOf } = useExpenseTypes();
  const { summaryOf } = useTargets();
  const [shown, setShown] = useState(FIRST_LINES);
  const [openId, setOpenId] = useState<string>();
  const open = split.lines.find(({ id }) => id === openId);
  const titleOf = useLineName();

  if (split.lines.length === 0) return <Note>{t('documents.noExpenses')}</Note>;
  return (
    <>
      <Panel>
        {split.lines.slice(0, shown).map((line) => (
          <Row
            key={line.id}
            leading={<IconTile name={typeOf(line.typeId)?.icon ?? 'receipt'} tone={typeOf(line.typeId)?.colour} />}
            title={titleOf(line)}
            subtitle={summaryOf(line.allocations) || defaultName}
            value={<Money amount={toDecimal(line.homeAmount, homeCurrency)} />}
            badge={
              refusalOfSplit(line.homeAmount, line.allocations, homeCurrency) && (
                <Badge tone="warning" label={t('allocation.incomplete')} />
              )
            }
            chevron
            onPress={() => setOpenId(line.id)}
          />
        ))}
      </Panel>
      {split.lines.length > shown && <TextLink label={t('common.seeAll')} onPress={() => setShown(Infinity)} />}
      {open && (
        <LineSplitSheet
          title={titleOf(open)}
          total={open.homeAmount}
          entries={open.allocations}
          defaultName={defaultName}
          onChange={(allocations) => onChange({ allocationMode: 'perLine', lines: [{ id: open.id, allocations }] })}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
