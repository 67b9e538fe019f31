import { CURRENCIES } from '@defray/core';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Every currency as a picker's option, the common ones first. */
export function useCurrencyOptions() {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const common: Record<string, string> = t('format.currencies', { returnObjects: true });
    const first = Object.keys(common);
    const names =
      // eslint-disable-next-line no-restricted-syntax -- Without them, a phone shows ISO's English names for the rest.
      'DisplayNames' in Intl ? new Intl.DisplayNames(i18n.language, { type: 'currency', fallback: 'none' }) : undefined;
    return sortBy(CURRENCIES, [({ code }) => (code in common ? first.indexOf(code) : first.length)]).map(
      ({ code, name: isoName }) => {
        const name = common[code] ?? names?.of(code) ?? isoName;
        return { value: code, name, label: `${code} · ${name}`, keywords: isoName };
      },
    );
  }, [t, i18n.language]);
}
