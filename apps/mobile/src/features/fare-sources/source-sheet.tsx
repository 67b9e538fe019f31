import { shiftDate, type FareSourceState, type SourceHealth } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, DateField, Sheet, SideBySide } from '@/components/ui';
import { PlaceField } from '@/features/places/place-field';
import { useErrorText } from '@/lib/api';
import { today, useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';
import { toneOf, useSourceName } from './source-row';

/** How a source last answered, and a search that asks it alone. */
export function SourceSheet({ source, onClose }: { source: FareSourceState; onClose: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const check = useChange('checkFareSource');
  const [query, setQuery] = useState(() => ({ from: 'BJS', to: 'SHA', date: shiftDate(today(), 7) }));
  const field = (name: keyof typeof query) => ({
    label: t(`fareSources.check.${name}`),
    value: query[name],
    onChange: (value: string) => setQuery({ ...query, [name]: value }),
  });
  const { health } = check.data ?? source;

  return (
    <Sheet
      open
      onClose={onClose}
      title={useSourceName(source)}
      subtitle={t(source.enabled ? 'fareSources.check.on' : 'fareSources.check.off')}
      footer={
        <Button
          icon="search"
          label={t('fareSources.check.run')}
          loading={check.isPending}
          onPress={() => check.mutate({ body: { id: source.id, ...query, date: query.date || today() } })}
          className="flex-1"
        />
      }
    >
      <SideBySide>
        <PlaceField {...field('from')} className="flex-1" />
        <PlaceField {...field('to')} className="flex-1" />
      </SideBySide>
      <DateField {...field('date')} />
      {check.error ? <Banner tone="danger">{errorText(check.error)}</Banner> : health && <Outcome health={health} />}
    </Sheet>
  );
}

function Outcome({ health }: { health: SourceHealth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, offers, skipped, detail, at, elapsedMs } = health;
  const seconds = Math.max(elapsedMs / 1000, 0.1).toFixed(1);
  const outcome = status === 'answered' && offers === 0 ? 'empty' : status;
  return (
    <Banner tone={toneOf(health)}>
      {compact([
        `${format.moment(at)} · ${t(`fareSources.outcome.${outcome}`, { count: offers, seconds })}`,
        skipped > 0 && t('fareSources.outcome.skipped', { count: skipped }),
        detail,
      ]).join('\n')}
    </Banner>
  );
}
