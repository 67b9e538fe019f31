import { useTranslation } from 'react-i18next';
import { Panel, SectionHeader } from '@/components/ui';
import { useMe } from '@/lib/session';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';
import { AdvanceRow } from './advance-row';
import { useAdvancesOf } from './use-advances-of';

export function MyAdvances() {
  const { t } = useTranslation();
  const advances = useAdvancesOf(useMe().id);
  useRefreshOnReturn('listAdvances');
  if (!advances?.length) return null;
  return (
    <>
      <SectionHeader title={t('advances.mine')} />
      <Panel>
        {advances.map((advance) => (
          <AdvanceRow key={advance.id} advance={advance} />
        ))}
      </Panel>
    </>
  );
}
