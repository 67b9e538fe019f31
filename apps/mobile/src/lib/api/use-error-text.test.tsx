import { renderHook } from '@testing-library/react-native';
import { Providers } from '@/test/render';
import { useErrorText } from './use-error-text';

const getErrorText = (refusal) => renderHook(useErrorText, { wrapper: Providers }).result.current(refusal);

test('the amount of a refusal is formatted in the home currency', () => {
  expect(getErrorText({ code: 'above_outstanding', params: { amount: '1200.00' } })).toContain('¥1,200.00');
});

test('the date of a refusal is formatted for the locale', () => {
  expect(getErrorText({ code: 'period_closed', params: { date: '2020-11-30' } })).toMatch(/30\sNov\s2020/);
});
