import { fireEvent, screen } from '@testing-library/react-native';
import { answer, requestsTo, signInAs } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { BankAccountsScreen } from './bank-accounts-screen';

test('a mistyped IBAN is caught on the device, and one pasted with spaces is saved', async () => {
  await signInAs();
  answer('listBankAccounts', []);
  answer('addBankAccount', {});
  renderInApp(<BankAccountsScreen />);
  await press('Add an account');

  const number = await screen.findByLabelText('Account number or IBAN');
  fireEvent.changeText(number, 'DE89 3704 0044 0532 0130 01');
  await press('Save');
  await screen.findByText(/This IBAN does not check out/);

  fireEvent.changeText(number, 'DE89 3704 0044 0532 0130 00');
  await press('Save');
  await screen.findByText('Saved');
  expect(requestsTo('addBankAccount').map(({ body }) => body)).toEqual([
    { number: 'DE89 3704 0044 0532 0130 00', bank: '', holder: 'Lin Wu', isDefault: true },
  ]);
});
