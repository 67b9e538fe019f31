import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { aDepartment } from '@/test/documents';
import { fakeCompany, fakeFiling, lineWith } from '@/test/fake-filing';
import { answer, COMPANY, ME, refusal, requestsTo, signInAs } from '@/test/fake-server';
import { renderInApp } from '@/test/render';
import { usePreferences } from '@/lib/preferences';
import { queryClient } from '@/lib/query';
import { NewClaimScreen } from './new-claim-screen';

async function open() {
  renderInApp(<NewClaimScreen />);
  await screen.findByText('1 expense');
  await screen.findByText('It goes for approval to Ana Silva, then Jun Park.');
}

async function press(name, role = 'button') {
  // A sheet that was closed lingers under the next one while it slides away.
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function choose(person, name) {
  await press(person);
  await press(name, 'radio');
}

let server;

beforeEach(async () => {
  jest.useFakeTimers();
  useLocalSearchParams.mockReturnValue({ lines: 'all' });
  usePreferences.setState({ recent: {} });
  onlineManager.setOnline(true);
  await signInAs();
  fakeCompany();
  server = fakeFiling();
  server.lines.set('a', lineWith({ amount: '860.00' }));
});

test('a form that nobody touched leaves no draft', async () => {
  await open();
  screen.unmount();
  await jest.advanceTimersByTimeAsync(5000);
  expect(requestsTo('saveClaim')).toEqual([]);
});

test('C8: the payee follows the applicant, with their own account, and the filer’s expenses can follow too', async () => {
  answer('listBankAccounts', ({ query: { userId } }) => [
    { id: `account of ${userId}`, bank: 'ICBC', last4: userId === ME.id ? '1111' : '2222', isDefault: true },
  ]);
  await open();
  await press('Change');
  await choose(/Paid to/, /1111/);
  await choose(/^Applicant/, /Omar Haddad/);

  await screen.findByText(
    /^Omar Haddad’s expense, charged to Omar Haddad \(Sales\) and paid to Omar Haddad at ICBC.*2222/,
  );
  await press('Move');
  await waitFor(
    () =>
      expect([...server.claims.values()]).toMatchObject([{ applicantId: 'omar', payeeId: null, payeeAccount: null }]),
    { timeout: 3000 },
  );
  expect(server.lines.get('a').ownerId).toBe('omar');
});

test('a payee who was chosen by hand stays, and the applicant is asked to confirm', async () => {
  await open();
  await press('Change');
  await choose(/^Payee/, /Lin Wu/);
  await choose(/^Applicant/, /Omar Haddad/);
  expect(await screen.findByText(/The money still goes to you\./)).toBeOnTheScreen();
  expect(screen.getByText(/^Omar Haddad confirms that the money goes to you\./)).toBeOnTheScreen();
});

describe('adding expenses to a colleague’s claim', () => {
  async function openAddSheet() {
    useLocalSearchParams.mockReturnValue({ applicantId: 'omar' });
    renderInApp(<NewClaimScreen />);
    await press(/not claimed yet/);
  }

  test('offers the user’s own expenses, to be moved to the applicant', async () => {
    await openAddSheet();
    await press('Add all');
    expect(await screen.findByText(/Move it to Omar Haddad\?/)).toBeOnTheScreen();
  });

  test('Add all leaves out the user’s own expenses when the applicant has some', async () => {
    server.lines.set('b', lineWith({ ownerId: 'omar' }));
    await openAddSheet();
    await press('Add all');
    await waitFor(() => expect([...server.claims.values()]).toMatchObject([{ lineIds: ['b'] }]));
  });
});

test('the applicant picker says why colleagues are missing when only delegates may file', async () => {
  await signInAs(ME, { ...COMPANY, delegatesOnly: true });
  await open();
  await press('Change');
  await press(/^Applicant/);
  expect(await screen.findByText(/only for colleagues who made you their delegate/)).toBeOnTheScreen();
});

describe('linking a trip', () => {
  const TRIP = {
    id: 'fair',
    number: 'TR-2027-0001',
    status: 'approved',
    purpose: 'Trade fair',
    applicantId: ME.id,
    chargeToId: 'omar',
    travellerIds: [ME.id],
    deptId: 'export',
    estCost: '0',
    actual: '0',
    fares: [],
  };

  beforeEach(() => {
    answer('listDepartments', [aDepartment('sales', 'Sales'), aDepartment('export', 'Export')]);
    answer('listTravelRequests', [TRIP]);
  });

  test('takes the trip’s charge-to person and department', async () => {
    await open();
    await choose(/Link a trip/, /Trade fair/);
    expect(await screen.findByText(/charged to Omar Haddad \(Export\)/)).toBeOnTheScreen();
  });

  test('moves the cost to the applicant’s department when the charge-to person is reset', async () => {
    await open();
    await choose(/Link a trip/, /Trade fair/);
    await press(/^Charge to/);
    await press('Same as the applicant');
    expect(await screen.findByText(/charged to you \(Sales\)/)).toBeOnTheScreen();
  });

  test('offers to unlink a trip that was cancelled before the link reached the server', async () => {
    server = fakeFiling((handle, { body }) =>
      body.travelRequestId ? Promise.reject(refusal('trip_not_approved', { field: 'travelRequestId' })) : handle(),
    );
    server.lines.set('a', lineWith({}));
    await open();
    await choose(/Link a trip/, /Trade fair/);
    answer('listTravelRequests', []);
    await act(() => queryClient.invalidateQueries());
    await act(() => jest.advanceTimersByTimeAsync(5000));

    await press('Unlink');
    await waitFor(() => expect([...server.claims.values()]).toMatchObject([{ travelRequestId: null, lineIds: ['a'] }]));
  });

  test('keeps a charge-to person that the user chose, with that person’s department', async () => {
    await open();
    await press('Change');
    await choose(/^Charge to/, /Ana Silva/);
    await choose(/Link a trip/, /Trade fair/);
    await screen.findByText(/TR-2027-0001 · estimate/);
    expect(screen.getByText(/charged to Ana Silva \(Sales\)/)).toBeOnTheScreen();
  });
});

test('submit asks how to pay, stops at a total that the user has not seen, and then goes through', async () => {
  await open();
  await press('Submit');
  await press(/Pay in cash/, 'radio');
  server.lines.set('a', lineWith({ amount: '900.00', version: 2 }));
  await press('Submit');
  await screen.findByText('The total is now ¥900.00, not ¥860.00. Check it, then submit again.');
  expect(requestsTo('submitDocument')).toEqual([]);

  await press('Submit');
  const [{ id, version, payMethod }] = server.claims.values();
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`/documents/${id}`));
  expect(payMethod).toBe('cash');
  expect(requestsTo('submitDocument')).toMatchObject([{ body: { version } }]);
});

test('offline, submit says what it waits for', async () => {
  await open();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Connect to continue' })).toBeDisabled();
});

test('a flexible flow asks for approvers, and sends them in the order chosen', async () => {
  answer('listFlows', [{ docType: 'claim', mode: 'flexible', steps: [], lastApproverIds: [] }]);
  renderInApp(<NewClaimScreen />);
  await screen.findByText('1 expense');
  await screen.findByText('Add an approver');
  await press('Submit');
  await press(/Pay in cash/, 'radio');
  await press('Submit');
  await screen.findByText('Choose at least one approver');

  await choose(/Add an approver/, /Ana Silva/);
  expect(screen.queryByText('Choose at least one approver')).toBeNull();
  await choose(/Add an approver/, /Jun Park/);
  await press('Move Jun Park up');
  await press('Submit');
  await waitFor(() => expect(requestsTo('submitDocument')).toMatchObject([{ body: { approverIds: ['jun', 'ana'] } }]));
});
