import { mayUseType, standardFor } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, IconTile, Note, Panel, Row, SkeletonRows } from '@/components/ui';
import { useExpenseTypes } from '@/features/chart/use-expense-types';
import { useTypeText } from '@/features/chart/use-type-text';
import { useDirectory } from '@/features/members/use-directory';

export function MyStandards() {
  const { t } = useTranslation();
  const { termsOf } = useTypeText();
  const { activeTypes, isReady } = useExpenseTypes({});
  const {
    actor: { userId },
    directory,
    memberOf,
  } = useDirectory({});
  const gradeId = memberOf(userId)?.gradeId ?? '';
  const mine = activeTypes
    .filter((type) => mayUseType(directory, userId, type))
    .map((type) => standardFor(type, userId, directory))
    .filter(termsOf);

  if (!isReady) return <SkeletonRows />;
  if (mine.length === 0)
    return <EmptyState icon="flag" title={t('standards.none')} message={t('standards.noneHint')} />;
  return (
    <>
      <Panel>
        {mine.map((type) => {
          const source = userId in type.personLimits ? 'personal' : gradeId in type.gradeLimits && 'yourGrade';
          return (
            <Row
              key={type.id}
              leading={<IconTile name={type.icon} tone={type.colour} />}
              title={type.name}
              subtitle={termsOf(type)}
              badge={source && <Badge tone="info" label={t(`standards.${source}`)} />}
            />
          );
        })}
      </Panel>
      <Note icon="flag">{t('standards.overIsAllowed')}</Note>
    </>
  );
}
