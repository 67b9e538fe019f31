import { MAX_TARGETS, type Target } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IconTile, PickerSheet } from '@/components/ui';
import { pathOf, treeOf } from '@/features/departments/department-tree';
import { useCompany } from '@/lib/session';
import { useTargets } from './use-targets';

type TargetPickerProps = {
  open: boolean;
  chosen: readonly Target[];
  onChange: (targets: Target[]) => void;
  onClose: () => void;
};

export function TargetPicker({ chosen, onChange, ...frame }: TargetPickerProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const { departments, projects } = useTargets();
  const ids = chosen.map(({ targetId }) => targetId);
  const options = [
    ...treeOf(departments).map((branch) => ({
      value: branch.id,
      label: branch.name,
      subtitle: compact([t('allocation.department'), pathOf(branch)]).join(' · '),
      leading: <IconTile name="building" tone="violet" />,
    })),
    ...projects
      .filter(({ active }) => active)
      .map(({ id, name }) => ({
        value: id,
        label: name,
        subtitle: t('allocation.project'),
        leading: <IconTile name="folder-kanban" tone="info" />,
      })),
  ];
  const targetOf = (targetId: string): Target => ({
    targetType: projects.some(({ id }) => id === targetId) ? 'project' : 'dept',
    targetId,
  });

  return (
    <PickerSheet
      {...frame}
      multiple
      title={t('allocation.targets')}
      subtitle={ids.length >= MAX_TARGETS ? t('allocation.most', { limit: MAX_TARGETS }) : undefined}
      recentKey={`targets ${company.id}`}
      options={options}
      value={ids}
      onChange={(next) => onChange(next.slice(0, MAX_TARGETS).map(targetOf))}
    />
  );
}
