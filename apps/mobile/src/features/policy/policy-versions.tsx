import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, Row } from '@/components/ui';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useListProps, usePages } from '@/lib/query';

export function PolicyVersions({ latest }: { latest: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useDirectory();
  const list = useListProps(usePages('listPolicyVersions'));
  return (
    <List
      {...list}
      keyOf={({ version }) => String(version)}
      renderItem={({ version, summary, publishedAt, publishedById }, position) => (
        <Row
          position={position}
          title={t('policy.version', { version })}
          subtitle={compact([summary, `${format.shortDate(publishedAt)} · ${nameOf(publishedById)}`]).join('\n')}
          badge={version === latest && <Badge tone="accent" label={t('policy.current')} />}
          chevron
          onPress={() => router.push(`/policy/${version}`)}
        />
      )}
      empty={<EmptyState icon="history" title={t('policy.none')} message={t('policy.effect')} />}
    />
  );
}
