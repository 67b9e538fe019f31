import type { Language } from '@defray/core';
import * as en from './en';
import * as zhCN from './zh-CN';

export const resources = {
  en: { translation: { ...en } },
  'zh-CN': { translation: { ...zhCN } },
};

export type { Language };

/** Each is named in its own words, so that a reader of either finds theirs. */
export const LANGUAGES: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'zh-CN', label: '简体中文' },
];
