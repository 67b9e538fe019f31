import { foldText } from '@defray/core';

/**
 * The items whose text holds every word of the query, whatever the case or accents. Those in which a word starts with
 * the query come first.
 */
export function search<Item>(items: readonly Item[], query: string, textOf: (item: Item) => string): readonly Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  const starting: Item[] = [];
  const holding: Item[] = [];
  for (const item of items) {
    const text = ` ${foldText(textOf(item))}`;
    if (words.every((word) => text.includes(word))) (text.includes(` ${words[0]}`) ? starting : holding).push(item);
  }
  return [...starting, ...holding];
}
