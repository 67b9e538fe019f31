import { act, renderHook } from '@testing-library/react-native';
import { HomeCurrency, today, useFormat } from './format';
import { setLanguage } from './preferences';

function formatsIn(language, home = 'CNY') {
  act(() => void setLanguage(language));
  const wrapper = ({ children }) => <HomeCurrency value={home}>{children}</HomeCurrency>;
  return renderHook(useFormat, { wrapper }).result.current;
}

// Late on Thursday here, and already Friday in UTC.
beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 22, 30) }));

test.each([
  ['2786.40', 'CNY', 'CNY', '¥2,786.40'],
  ['99999999.99', 'CNY', 'CNY', '¥99,999,999.99'],
  ['-0.05', 'CNY', 'CNY', '−¥0.05'],
  ['100', 'USD', 'CNY', 'US$100.00'],
  ['100', 'USD', 'USD', '$100.00'],
  ['1200', 'JPY', 'CNY', 'JP¥1,200'],
  ['1200', 'CNY', 'JPY', 'CN¥1,200.00'],
  ['1.005', 'KWD', 'CNY', 'KWD\u00a01.005'],
])('%s %s, with %s at home, is %s', (amount, currency, home, expected) => {
  expect(formatsIn('en', home).money(amount, currency)).toBe(expected);
});

test('a short amount drops only decimals that are zero', () => {
  const { shortMoney } = formatsIn('en');
  expect(['1260.00', '1260.50'].map((amount) => shortMoney(amount, 'CNY'))).toEqual(['¥1,260', '¥1,260.50']);
});

test('today is the device’s day', () => {
  expect(today()).toBe('2027-01-07');
});

const spaced = (text) => text.replace(/\s/g, ' ');

test.each([
  ['day', ['2027-01-07'], 'Today', '今天'],
  ['day', ['2027-01-06'], 'Yesterday', '昨天'],
  ['day', ['2027-01-08'], 'Fri, 8 Jan', '1月8日 周五'],
  ['date', ['2027-01-01'], 'Fri, 1 Jan', '1月1日 周五'],
  ['date', ['2026-12-31'], '31 Dec 2026', '2026年12月31日'],
  ['dateRange', ['2027-01-18', '2027-01-20'], '18–20 Jan', '1月18–20日'],
  ['dateRange', ['2027-01-30', '2027-02-02'], '30 Jan – 2 Feb', '1月30日 – 2月2日'],
  ['dateRange', ['2026-06-12', '2026-08-12'], '12 Jun – 12 Aug 2026', '2026年6月12日 – 8月12日'],
  ['dateRange', ['2026-06-23', '2027-12-15'], '23 Jun 2026 – 15 Dec 2027', '2026年6月23日 – 2027年12月15日'],
  ['moment', ['2027-01-05T17:12:00Z'], 'Tue 09:12', '周二 09:12'],
  ['age', ['2027-01-08T03:10:00Z'], '3 h', '3 小时'],
  ['age', ['2027-01-06T03:10:00Z'], '2 days', '2 天'],
])('%s of %j is %s', (name, dates, english, chinese) => {
  expect(spaced(formatsIn('en')[name](...dates))).toBe(english);
  expect(spaced(formatsIn('zh-CN')[name](...dates))).toBe(chinese);
});

test('a range may break between its dates, but not inside one', () => {
  expect(formatsIn('en').dateRange('2027-01-30', '2027-02-02').split(' ')).toHaveLength(3);
});
