import { SUBJECT_DEFAULTS } from '@defray/core';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { queryClient } from '@/lib/query';
import { fakeCompany, typeWith } from '@/test/fake-filing';
import { answer, COMPANY, ME, signInAs } from '@/test/fake-server';
import { Providers } from '@/test/render';
import { ChartScreen } from '../chart-screen';
import { TypeScreen } from './type-screen';

jest.unmock('expo-router');

const ROUTES = { 'settings/chart/index': ChartScreen, 'settings/chart/types/[id]': TypeScreen };

const press = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('the preview follows a limit as it is typed, and saving leaves a colleague’s change alone', async () => {
  const taxi = typeWith('taxi', 'Taxi', { subjectId: 'transport' });
  const sent = [];
  await signInAs(ME, { ...COMPANY, roles: ['accountant'] });
  fakeCompany();
  answer('listExpenseTypes', [taxi]);
  answer('listSubjects', [{ ...SUBJECT_DEFAULTS, id: 'transport', code: '0410', name: 'Local transport' }]);
  answer('listPayingAccounts', []);
  answer('updateExpenseType', ({ body }) => sent.push(body) && taxi);

  renderRouter(ROUTES, { initialUrl: '/settings/chart', wrapper: Providers });
  await press('button', /Taxi/);
  await type('Limit per item', '80');
  answer('listExpenseTypes', [{ ...taxi, hint: 'Airport runs' }]);
  await act(() => queryClient.invalidateQueries());
  await screen.findByDisplayValue('Airport runs');

  await press('tab', 'Preview');
  await type('Amount', '100');
  expect(screen.getByText(/^¥20.00 over the Taxi standard/)).toBeOnTheScreen();
  await press('button', 'Save');
  await waitFor(() => expect(sent).toEqual([{ perItemLimit: '80' }]));
});
