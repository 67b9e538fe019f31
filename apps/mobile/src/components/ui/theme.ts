import { useWindowDimensions } from 'react-native';
import { Uniwind, useUniwind } from 'uniwind';
import { useTextScale } from './text-scale';

/** What a colour means: `accent` is the brand or done, `info` is waiting, `violet` only tells things apart. */
export type Tone = 'muted' | 'accent' | 'info' | 'warning' | 'danger' | 'violet';

/** A colour for text or an icon. `page` is for what stands on ink. */
export type Ink = Tone | 'ink' | 'page';

export const SOFT_GROUND: Record<Tone, string> = {
  muted: 'bg-rule',
  accent: 'bg-accent-soft',
  info: 'bg-info-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  violet: 'bg-violet-soft',
};

export const PRESSABLE = 'active:opacity-60 web:hover:opacity-85';

// A browser works out its styles anew at each reading, and every icon asks.
const colors: Record<string, string> = {};

const colorOf = (token: string) =>
  (colors[`${Uniwind.currentTheme} ${token}`] ||= String(Uniwind.getCSSVariable(`--color-${token}`) ?? ''));

/** A token's value in the current theme, for the props that take no class name. */
export function useColor(token: Ink | 'panel' | 'rule' | 'edge') {
  useUniwind();
  return colorOf(token);
}

/** Matches `--breakpoint-wide` in global.css. */
const WIDE_FROM = 900;

export const useWide = () => useWindowDimensions().width >= WIDE_FROM;

/** Whether the window holds less text than one of this width does at the usual size. */
export const useCramped = (width = 280) => useWindowDimensions().width / useTextScale() < width;
