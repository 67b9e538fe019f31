import { fireEvent, screen } from '@testing-library/react-native';
import { aDepartment, joinColleagues } from '@/test/documents';
import { answer, requestsTo } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { DepartmentsScreen } from './departments-screen';

beforeEach(async () => {
  await joinColleagues(['admin']);
  answer('listDepartments', [
    aDepartment('sales', 'Sales'),
    aDepartment('east', 'East', 'sales'),
    aDepartment('shanghai', 'Shanghai', 'east'),
    aDepartment('finance', 'Finance'),
  ]);
  answer('updateDepartment', {});
  renderInApp(<DepartmentsScreen />);
  await press(/^Sales/);
});

test('a department cannot be moved into itself or anything below it', async () => {
  await press(/^Part of/);
  expect(await screen.findByRole('radio', { name: 'Finance' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio', { name: /Sales|East|Shanghai/ })).toEqual([]);
});

test('a budget is read as people type it, and a wrong one is explained', async () => {
  const budget = await screen.findByLabelText('Annual budget (CNY)');
  fireEvent.changeText(budget, '-5');
  await press('Save');
  await screen.findByText('This amount cannot be negative');

  fireEvent.changeText(budget, '¥ 1,200,000.5');
  await press('Save');
  await screen.findByText('Saved');
  expect(requestsTo('updateDepartment').map(({ body }) => body.budgetAnnual)).toEqual(['1200000.5']);
});
