import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { queryClient } from '@/lib/query';
import { aClaim, anEvent, joinColleagues } from '@/test/documents';
import { answer, refusal, requestsTo } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { DocumentView } from './document-view';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TO_DECIDE = { actions: ['approve', 'reject'] };

async function open(changes) {
  const onNext = jest.fn();
  await joinColleagues();
  answer('getDocument', aClaim(changes));
  renderInApp(<DocumentView id="fair" onGone={jest.fn()} onNext={onNext} />);
  await screen.findByText('Omar Haddad submitted');
  return () => waitFor(() => expect(onNext).toHaveBeenCalledTimes(1));
}

test('an approval that got no answer is retried as the same action, on the version that was seen', async () => {
  const movedOn = await open(TO_DECIDE);
  await press(/^Approve/);
  expect(await screen.findByText('Connect to continue')).toBeVisible();

  answer('approveDocument', aClaim({ status: 'approved', version: 4 }));
  await press('Retry');
  await movedOn();

  const [first, second] = requestsTo('approveDocument');
  expect(second.body).toEqual({ version: 3 });
  expect(second.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  expect(screen.queryByRole('button', { name: /^Approve/ })).toBeNull();
});

test('a rejection needs a reason', async () => {
  const movedOn = await open(TO_DECIDE);
  answer('rejectDocument', aClaim({ status: 'draft', version: 4 }));
  await press('Reject');
  const reason = await screen.findByLabelText('Reason');
  await press('Reject');
  await screen.findByText('This is required');

  fireEvent.changeText(reason, 'The hotel bill is missing');
  await press('Reject');
  await movedOn();
  expect(requestsTo('rejectDocument').map(({ body }) => body)).toEqual([
    { version: 3, comment: 'The hotel bill is missing' },
  ]);
});

test('a claim that changed behind an open sheet is not decided unseen, and the screen says what changed', async () => {
  await open(TO_DECIDE);
  await press('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Too much');

  const timeline = [
    ...aClaim().timeline,
    anEvent(2, 'withdrawn', 'omar'),
    anEvent(3, 'submitted', 'omar', { round: 2 }),
  ];
  answer('getDocument', aClaim({ ...TO_DECIDE, version: 6, round: 2, amount: '3000.00', timeline }));
  answer('rejectDocument', () => Promise.reject(refusal('stale_version')));
  await act(() => queryClient.refetchQueries());
  await screen.findByText('¥3,000.00', { includeHiddenElements: true });
  await press('Reject');

  const notice = await screen.findByText(/so nothing was done/);
  expect(notice).toHaveTextContent(/Omar Haddad withdrew it.*from ¥2,480.00 to ¥3,000.00/);
  expect(requestsTo('rejectDocument')[0].body.version).toBe(3);
});

test('whoever must confirm reads where the money goes', async () => {
  const step = {
    round: 1,
    order: 1,
    kind: 'confirm',
    basis: 'applicant',
    personId: 'me',
    approverIds: ['me'],
    standIns: [],
    decision: 'pending',
  };
  await open({
    status: 'submitted',
    applicantId: 'me',
    chargeToId: 'mei',
    steps: [step],
    actions: ['confirm', 'object'],
  });
  expect(
    screen.getByText(
      'Please confirm: ¥2,480.00 is filed for you, charged to Mei Chen and paid to Omar Haddad (ICBC ···· 4821).',
    ),
  ).toBeVisible();
});

test('the cashier copies the whole account number and records a reference', async () => {
  const movedOn = await open({ status: 'approved', payeeAccount: '6222020200114821', actions: ['send_back', 'pay'] });
  answer('payDocument', aClaim({ status: 'paid', version: 4 }));
  await press('Pay');
  await screen.findByText('6222 0202 0011 4821');
  await press('Copy the account number');
  expect(setStringAsync).toHaveBeenCalledWith('6222020200114821');

  fireEvent.changeText(screen.getByLabelText('Reference'), 'TX-881');
  await press('Mark paid · ¥2,480.00');
  await movedOn();
  expect(requestsTo('payDocument')[0].body).toMatchObject({ version: 3, reference: 'TX-881' });
});
