import { CURRENCIES } from '@defray/core';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const COMMON = ['CNY', 'USD', 'EUR', 'GBP', 'JPY', 'HKD', 'SGD'];

const ORDERED = sortBy(CURRENCIES, [({ code }) => (COMMON.includes(code) ? COMMON.indexOf(code) : COMMON.length)]);

/** Every currency as a picker's option, the common ones first. */
export function useCurrencyOptions() {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    // Hermes has no display names, so a phone shows ISO's English ones.
    const names =
      'DisplayNames' in Intl ? new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' }) : undefined;
    return ORDERED.map(({ code, name }) => ({
      value: code,
      label: `${code} · ${names?.of(code) ?? name}`,
      keywords: name,
    }));
  }, [language]);
}
