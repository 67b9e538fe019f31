import { renderHook, waitFor } from '@testing-library/react-native';
import { intersection } from 'es-toolkit';
import { useDirectory } from '@/features/members/use-directory';
import { aDepartment, joinColleagues } from '@/test/documents';
import { answer } from '@/test/fake-server';
import { Providers } from '@/test/render';
import { useReportNames } from './use-report-names';

async function getRestrictedReports(currentName = 'spending') {
  const { result } = renderHook(() => ({ names: useReportNames(currentName), isReady: useDirectory().isReady }), {
    wrapper: Providers,
  });
  await waitFor(() => expect(result.current.isReady).toBe(true));
  return intersection(result.current.names, ['budgets', 'vendors']);
}

test.each([
  ['employee', []],
  ['cashier', ['vendors']],
  ['accountant', ['budgets', 'vendors']],
])('the role %s is offered the restricted reports %j', async (role, expected) => {
  await joinColleagues([role]);
  expect(await getRestrictedReports()).toEqual(expected);
});

test('a department head is offered budgets and vendor payments', async () => {
  await joinColleagues(['employee']);
  answer('listDepartments', [{ ...aDepartment('sales', 'Sales'), headUserId: 'me' }]);
  expect(await getRestrictedReports()).toEqual(['budgets', 'vendors']);
});

test('a report that a link opened keeps its tab', async () => {
  await joinColleagues(['employee']);
  expect(await getRestrictedReports('budgets')).toEqual(['budgets']);
});
