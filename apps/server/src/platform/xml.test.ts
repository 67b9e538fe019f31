import { expect, test } from 'vitest';
import { Unreadable } from './unreadable';
import { MAX_XML_MB, readXml } from './xml';

test('finds elements and attributes by their local names, and leaves values as text', () => {
  const root = readXml(
    Buffer.from(`\uFEFF<?xml version="1.0"?><!-- note --><a:Root xmlns:a="urn:a">
      <a:Item a:code="007"><No>0012</No></a:Item><Item><No>Caf&#233; &amp;lt; Co</No><No><![CDATA[<¥>]]></No></Item></a:Root>`),
  );
  expect(root.name).toBe('Root');
  expect(root.first('Item').attribute('code')).toBe('007');
  expect(root.all('Item/No').map(({ text }) => text)).toEqual(['0012', 'Café &lt; Co', '<¥>']);
  expect(root.textAt('Missing/No', 'Item/No')).toBe('0012');
});

test('any number of escaped characters is ordinary text', () => {
  expect(
    readXml(Buffer.from(`<a>${'<b>&lt;&#233;</b>'.repeat(20_000)}</a>`))
      .all('b')
      .at(-1).text,
  ).toBe('<é');
});

test.each([
  ['an entity', '<!DOCTYPE a [<!ENTITY e "text">]><a>&e;</a>'],
  ['a missing end', '<a><b>1</b>'],
  ['deep nesting', '<a>'.repeat(500) + '</a>'.repeat(500)],
  ['too many bytes', `<a>${' '.repeat(MAX_XML_MB * 2 ** 20)}</a>`],
  ['nothing', ''],
])('refuses a document with %s', (_, xml) => {
  expect(() => readXml(Buffer.from(xml))).toThrow(Unreadable);
});
