import { waitFor } from '@testing-library/react-native';
import { joinColleagues } from '@/test/documents';
import { press, renderInApp } from '@/test/render';
import { MarkPaidSheet } from './run-sheets';

const ITEMS = [{ payeeId: 'omar', payeeBank: null, payable: '80.00' }];

async function submitWithDefaults(payOn) {
  const send = jest.fn();
  renderInApp(<MarkPaidSheet items={ITEMS} payOn={payOn} send={send} onClose={jest.fn()} />);
  await press('Mark paid · ¥80.00');
  await waitFor(() => expect(send).toHaveBeenCalled());
  return send.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-04T02:00:00Z'), advanceTimers: true });
  return joinColleagues(['cashier']);
});

test('a run that is marked paid after its execution date is dated on that date', async () => {
  expect(await submitWithDefaults('2026-12-31')).toMatchObject({ paidOn: '2026-12-31' });
});

test('a run that is marked paid before its execution date is dated today', async () => {
  expect(await submitWithDefaults('2027-01-08')).toMatchObject({ paidOn: '2027-01-04' });
});
