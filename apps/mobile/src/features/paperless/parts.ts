import { compact } from 'es-toolkit';
import { markup, type Content } from '@/lib/print';

type Value = string | false | null | undefined;

export type Fact = readonly [label: string, value: Value, look?: 'wide'];

/** Facts without a value are left out. */
export const factList = (facts: readonly Fact[]) =>
  markup`<dl>${facts.map(([label, value, look]) => value && markup`<div class="${look}"><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;

export const section = (title: string, content: Content) => markup`<h2>${title}</h2>${content}`;

/** A table cell with quieter lines under its first. */
export const withNotes = (first: Value, notes: readonly Value[]) =>
  markup`${first}${compact(notes).map((note) => markup`<p class="muted">${note}</p>`)}`;
