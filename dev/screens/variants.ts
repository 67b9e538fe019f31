import { intersection } from 'es-toolkit';
import { SIZES } from '../browser';

export const WINDOWS = { ...SIZES, narrow: { ...SIZES.phone, viewport: { width: 320, height: 680 } } };

/** The words that choose variants. Those that are `rare` are taken only when they are named. */
const VARIANTS = {
  size: { usual: ['phone', 'desktop'], rare: ['narrow'] },
  theme: { usual: ['light', 'dark'], rare: [] },
  language: { usual: ['en', 'zh'], rare: [] },
  text: { usual: ['100%'], rare: ['200%'] },
  state: { usual: ['filled'], rare: ['empty', 'error', 'offline'] },
} as const;

type Aspect = keyof typeof VARIANTS;
export type Variant = { [Name in Aspect]: (typeof VARIANTS)[Name]['usual' | 'rare'][number] };

/** Both themes are taken from one page, so they make one setting. */
export type Setting = Omit<Variant, 'theme'> & { themes: Variant['theme'][] };

export const VARIANT_WORDS: string[] = Object.values(VARIANTS).flatMap(({ usual, rare }) => [...usual, ...rare]);

export function settingsNamedIn(words: string[]): Setting[] {
  function chosen<Name extends Aspect>(aspect: Name) {
    const { usual, rare } = VARIANTS[aspect];
    const named = intersection<string>([...usual, ...rare], words);
    return (named.length > 0 ? named : [...usual]) as Variant[Name][];
  }
  return chosen('state').flatMap((state) =>
    chosen('size').flatMap((size) =>
      chosen('text').flatMap((text) =>
        chosen('language').map((language) => ({ state, size, text, language, themes: chosen('theme') })),
      ),
    ),
  );
}

export function pictureOf(name: string, { state, size, text, language }: Setting, theme: string) {
  const parts = [name, state !== 'filled' && state, size, text !== '100%' && 'large', theme, language];
  return `screens/${parts.filter(Boolean).join('.')}.png`;
}
