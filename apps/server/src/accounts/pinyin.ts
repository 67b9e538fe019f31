/** The ways in which people type a Chinese name to find it: "zeng le zengle zl". */
export async function pinyinOf(name: string): Promise<string> {
  const characters = name.match(/\p{Script=Han}/gu)?.join('');
  if (!characters) return '';
  const { pinyin } = await import('pinyin-pro');
  const syllables = pinyin(characters, { toneType: 'none', type: 'array', surname: 'head', v: true });
  return [...syllables, syllables.join(''), syllables.map(([initial]) => initial).join('')].join(' ');
}
