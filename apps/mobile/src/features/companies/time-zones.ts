import { uniq } from 'es-toolkit';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { PickerOption } from '@/components/ui';

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

const cityOf = (zone: string) => zone.replace(/.*\//, '').replaceAll('_', ' ');

/** Phones cannot list their zones. The translations name the common ones, and the device adds its own. */
export function useTimeZoneOptions(current = deviceTimeZone()): PickerOption[] {
  const { t } = useTranslation();
  const names: Record<string, string> = t('companies.zones', { returnObjects: true });
  const here = deviceTimeZone();
  return uniq([current, here, ...Object.keys(names)]).map((zone) => ({
    value: zone,
    label: names[zone] ?? cityOf(zone),
    keywords: `${zone} ${cityOf(zone)}`,
    badge: zone === here ? t('companies.thisDevice') : undefined,
  }));
}
