import { readdirSync } from 'node:fs';
import path from 'node:path';
import { flattenObject, uniq } from 'es-toolkit';
import { resources } from '@/translations';
import { setLanguage } from '../preferences';
import { i18n } from '.';

// The forms of English and Chinese. A key such as `too_many` is none.
const PLURAL = /_(zero|one|other)$/;

const textsOf = (language) => flattenObject(resources[language].translation);

/** Each key, without its plural form, with the placeholders that any of its forms use. */
function placeholdersOf(language) {
  const found = {};
  for (const [key, text] of Object.entries(textsOf(language))) {
    const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
    const base = key.replace(PLURAL, '');
    found[base] = uniq([...(found[base] ?? []), ...names]).sort();
  }
  return found;
}

test('both languages have the same keys and placeholders', () => {
  expect(placeholdersOf('zh-CN')).toEqual(placeholdersOf('en'));
});

describe.each(Object.keys(resources))('%s', (language) => {
  const texts = textsOf(language);

  test('lists every file in its index', () => {
    const files = readdirSync(path.join(__dirname, '../../translations', language));
    const features = Object.keys(resources[language].translation);
    expect(features).toHaveLength(files.filter((file) => file !== 'index.ts').length);
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key] === '')).toEqual([]);
  });

  test('has every plural form that the language needs', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = Object.keys(texts)
      .filter((key) => PLURAL.test(key))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
    expect(needed.filter((key) => !(key in texts))).toEqual([]);
  });
});

test('a change of language takes effect at once', () => {
  expect(i18n.t('common.save')).toBe('Save');
  setLanguage('zh-CN');
  expect(i18n.t('common.save')).toBe('保存');
});
