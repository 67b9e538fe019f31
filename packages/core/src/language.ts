export const LANGUAGE_CODES = ['en', 'zh-CN'] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

/** A text that the server sends to people, in each language. */
export interface Wording {
  en: string;
  zh: string;
}

type Params = Record<string, string | number>;

export const fillIn = (text: string, params: Params) =>
  text.replace(/{{(\w+)}}/g, (_, key: string) => String(params[key] ?? ''));

export const say = (language: Language, { en, zh }: Wording, params: Params = {}) =>
  fillIn(language === 'zh-CN' ? zh : en, params);
