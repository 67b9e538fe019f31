const MARKS = {
  heading: { pattern: /^#{1,6} /, of: () => '## ' },
  bullets: { pattern: /^[-*+] /, of: () => '- ' },
  numbers: { pattern: /^\d+[.)] /, of: (index: number) => `${index + 1}. ` },
};

export type LineMark = keyof typeof MARKS;

const bare = (line: string) =>
  Object.values(MARKS).find(({ pattern }) => pattern.test(line)) ? line.replace(/^\S+ /, '') : line;

/** Puts a mark on the lines that the selection touches, or takes it off if they all have it. */
export function toggleMark(text: string, selection: { start: number; end: number }, mark: LineMark) {
  const from = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
  const lines = text.slice(from, to).split('\n');
  const { pattern, of } = MARKS[mark];
  const isOn = lines.every((line) => pattern.test(line));
  const marked = lines.map((line, index) => (isOn ? '' : of(index)) + bare(line)).join('\n');
  return { text: text.slice(0, from) + marked + text.slice(to), caret: from + marked.length };
}
