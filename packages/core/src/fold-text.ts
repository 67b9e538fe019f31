import { deburr } from 'es-toolkit';

/** Removes the differences that a search ignores: letter case, accents and character width. */
export const foldText = (text: string) => deburr(text.normalize('NFKC')).toLowerCase();
