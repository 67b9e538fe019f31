import { escape } from 'es-toolkit';

export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function markupOf(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return content || content === 0 ? escape(String(content)) : '';
}

/** Whatever is put into it stays text, unless it was itself made by `markup`. */
export const markup = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Html(parts.map((part, index) => part + markupOf(contents[index])).join(''));
