import { BOOKKEEPERS } from '@defray/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconTile, Panel, Row, Sheet } from '@/components/ui';
import { ImportScreen } from '@/features/imports/import-screen';

const TABLES = [
  { kind: 'subjects', icon: 'network' },
  { kind: 'expense-types', icon: 'link' },
] as const;

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet open onClose={onClose} title={t('chart.imports.title')}>
      <Panel>
        {TABLES.map(({ kind, icon }) => (
          <Row
            key={kind}
            leading={<IconTile name={icon} tone="info" />}
            title={t(`chart.imports.${kind}.title`)}
            subtitle={t(`chart.imports.${kind}.hint`)}
            chevron
            onPress={() => {
              onClose();
              router.push(`/settings/chart/import?kind=${kind}`);
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}

export function ChartImportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { kind } = TABLES.find((table) => table.kind === params.kind) ?? TABLES[0];
  return (
    <ImportScreen
      kind={kind}
      title={t(`chart.imports.${kind}.title`)}
      intro={t(`chart.imports.${kind}.intro`)}
      back="/settings/chart"
      roles={BOOKKEEPERS}
    />
  );
}
