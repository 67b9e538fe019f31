import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, Row, Sheet, SwitchRow, TextLink, useWide } from '@/components/ui';
import { HAS_KEYS, useKeys } from '@/lib/keys';
import { usePreferences } from '@/lib/preferences';

const KEYS = [
  ['documents', 'J  K'],
  ['expenses', 'N  P'],
  ['approve', 'Shift + A'],
  ['reject', 'R'],
] as const;

export function KeyHint() {
  const { t } = useTranslation();
  const isOn = usePreferences(({ keys }) => keys);
  const [open, setOpen] = useState(false);
  useKeys({ '?': () => setOpen(true) });
  if (!useWide() || !HAS_KEYS) return null;

  return (
    <>
      <TextLink tone="muted" label={t('inbox.keys.title')} onPress={() => setOpen(true)} className="mr-auto" />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('inbox.keys.title')}>
        <Panel>
          {KEYS.map(([name, keys]) => (
            <Row key={name} title={t(`inbox.keys.${name}`)} value={keys} />
          ))}
        </Panel>
        <Panel>
          <SwitchRow
            title={t('inbox.keys.use')}
            checked={isOn}
            onChange={(keys) => usePreferences.setState({ keys })}
          />
        </Panel>
      </Sheet>
    </>
  );
}
