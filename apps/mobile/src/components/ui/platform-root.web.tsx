import './browser.css';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastHost } from './toast';

export function PlatformRoot({ children }: { children: ReactNode }) {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <>
      {children}
      <ToastHost />
    </>
  );
}
