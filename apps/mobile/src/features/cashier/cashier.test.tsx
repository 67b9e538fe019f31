import { screen, waitFor } from '@testing-library/react-native';
import { DocumentView } from '@/features/documents/detail/document-view';
import { aClaim, joinColleagues } from '@/test/documents';
import { answer, refusal, requestsTo } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { HistoryScreen } from './history-screen';
import { PayableRow } from './payable-row';

const owing = (outstanding) => [{ id: 'float', number: 'AD-2027-0007', reason: 'Fair', outstanding, reserved: '0.00' }];

beforeEach(() => joinColleagues(['cashier']));

test('the cashier’s row names the payee, not the applicant', async () => {
  const item = aClaim({
    payeeId: 'mei',
    flags: ['payee_differs', 'new_account'],
    payable: '1980.00',
    offset: '500.00',
  });
  renderInApp(<PayableRow item={item} />);
  expect(await screen.findByText('Mei Chen')).toBeVisible();
  for (const fact of [/ICBC ···· 4821/, 'New account', '¥1,980.00', '¥500 offset'])
    expect(screen.getByText(fact)).toBeVisible();
  expect(screen.queryByText(/Omar/)).toBeNull();
});

test('an advance that shrank meanwhile shows its new figure, and the payout changes only once the cashier accepts it', async () => {
  const offsets = [{ advanceId: 'float', number: 'AD-2027-0007', amount: '500.00' }];
  answer('getDocument', aClaim({ status: 'approved', actions: ['pay'], offsets }));
  answer('listAdvances', owing('500.00'));
  answer('payDocument', () => {
    answer('listAdvances', owing('200.00'));
    throw refusal('outstanding_changed', { field: 'offsets', params: { number: 'AD-2027-0007' } });
  });
  renderInApp(<DocumentView id="fair" onGone={jest.fn()} />);
  await press('Pay');
  await screen.findByText(/¥500.00 outstanding/);
  await press('Mark paid · ¥1,980.00');
  expect(await screen.findByText('This is more than the outstanding ¥200.00')).toBeVisible();
  expect(screen.getByText(/so nothing was paid/)).toBeVisible();
  expect(screen.getByText('Mark paid · ¥1,980.00')).toBeVisible();

  await press('Use ¥200.00');
  await press('Mark paid · ¥2,280.00');
  await waitFor(() =>
    expect(requestsTo('payDocument').map(({ body }) => body.offsets)).toEqual([
      [{ advanceId: 'float', amount: '500.00', outstanding: '500.00' }],
      [{ advanceId: 'float', amount: '200.00', outstanding: '200.00' }],
    ]),
  );
});

test('the history names the method of a repayment', async () => {
  const repayment = { id: 'entry', kind: 'repayment', date: '2027-01-04', party: 'Omar Haddad', amount: '200.00' };
  answer('listPaymentHistory', [{ ...repayment, method: 'payroll' }]);
  renderInApp(<HistoryScreen />);
  expect(await screen.findByText('Repayment · Payroll deduction')).toBeOnTheScreen();
});
