import type { Claim } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { IconTile, Money, Panel, Row } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useAll } from '@/lib/query';

export function CostPanel({ allocations }: Pick<Claim, 'allocations'>) {
  const { t } = useTranslation();
  const { departments } = useDirectory();
  const enabled = allocations.some(({ targetType }) => targetType === 'project');
  const targets = { dept: departments, project: useAll('listProjects', {}, { enabled }).data };
  if (allocations.length === 0) return null;

  return (
    <Panel>
      {allocations.map(({ targetType, targetId, deptId, amount }) => (
        <Row
          key={targetId}
          leading={<IconTile name={targetType === 'dept' ? 'building' : 'folder-kanban'} tone="muted" />}
          overline={t('documents.cost')}
          title={targets[targetType]?.find(({ id }) => id === targetId)?.name}
          subtitle={departments?.find(({ id }) => id === deptId)?.name}
          value={<Money amount={amount} />}
        />
      ))}
    </Panel>
  );
}
