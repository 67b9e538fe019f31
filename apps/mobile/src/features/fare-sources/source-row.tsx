import type { FareSourceState, SourceHealth } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { type IconName, IconTile, Row, Switch, Text } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

const ICONS: Record<FareSourceState['kind'], IconName> = {
  sheet: 'file-text',
  http: 'globe',
  ndc: 'plane',
  module: 'package',
};

export function useSourceName({ kind, name }: FareSourceState) {
  const { t } = useTranslation();
  return kind === 'sheet' ? t('fareSources.sheet.title') : name;
}

export function toneOf({ status, skipped }: SourceHealth) {
  if (status !== 'answered') return 'danger';
  return skipped > 0 ? 'warning' : 'accent';
}

export function SourceRow({ source, onPress }: { source: FareSourceState; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useSourceName(source);
  const { mutate, variables, isPending } = useChange('switchFareSource');
  const { id, kind, health } = source;
  const { enabled } = isPending ? variables.body : source;
  return (
    <Row
      leading={<IconTile name={ICONS[kind]} tone={enabled ? 'info' : 'muted'} />}
      title={name}
      subtitle={
        <>
          <Text variant="secondary">{t(`fareSources.kinds.${kind}`)}</Text>
          <Text variant="secondary" weight="semibold" tone={health ? toneOf(health) : 'muted'}>
            {health
              ? `${t(`fareSources.health.${health.status}`)} · ${format.moment(health.at)}`
              : t('fareSources.untried')}
          </Text>
        </>
      }
      onPress={onPress}
      trailing={
        <Switch
          label={name}
          checked={enabled}
          onChange={(on) => mutate({ body: { id, enabled: on } }, { onError: toastError })}
        />
      }
    />
  );
}
