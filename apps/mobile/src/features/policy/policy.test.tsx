import { render, screen } from '@testing-library/react-native';
import { toggleMark } from './line-marks';
import { PolicyText } from './policy-text';

test('headings and lists are drawn, and HTML and unsafe links stay text', async () => {
  const body = '## Hotels\n3. Keep **the** invoice & <b>stamp</b>\n\n<script>go()</script>\n\n[Open](javascript:go())';
  await render(<PolicyText body={body} />);
  expect(screen.getByRole('heading', { name: 'Hotels' })).toBeOnTheScreen();
  for (const text of ['3.', 'Keep the invoice & <b>stamp</b>', '<script>go()</script>', '[Open](javascript:go())'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test.each(['Meals 100*3 days, taxi 50*2 rides', '住宿 100~200 元，餐费 30~50 元'])(
  'the figures in "%s" are rendered unchanged',
  async (body) => {
    await render(<PolicyText body={body} />);
    expect(screen.getByText(body)).toBeOnTheScreen();
  },
);

test.each([
  ['**注意：**发票抬头须为公司', '注意：'],
  ['Up to **100*3** in all', '100*3'],
  ['Up to ~~400~~ 500', '400'],
])('"%s" renders "%s" as a styled span', async (body, span) => {
  await render(<PolicyText body={body} />);
  expect(screen.getByText(span)).toBeOnTheScreen();
});

test('text that is nested without end is still shown', async () => {
  await render(<PolicyText body={`${'> '.repeat(500)}Deep`} />);
  expect(screen.getByText(/Deep/)).toBeOnTheScreen();
});

test.each([
  ['a\nb\nc', [2, 2], 'heading', 'a\n## b\nc'],
  ['- a\n- b\nc', [0, 6], 'numbers', '1. a\n2. b\nc'],
  ['- a\n- b', [1, 7], 'bullets', 'a\nb'],
  ['a\n', [2, 2], 'bullets', 'a\n- '],
])('%j with %j selected takes the mark %s', (text, [start, end], mark, marked) => {
  expect(toggleMark(text, { start, end }, mark).text).toBe(marked);
});
