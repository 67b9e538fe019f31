// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '@/translations';
import { usePreferences } from '../preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** For code outside React. Components call `useTranslation()`, so that they follow a change of language. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  // React prints text as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
