import { screen } from '@testing-library/react-native';
import { aClaim, joinColleagues } from '@/test/documents';
import { renderInApp } from '@/test/render';
import { DocumentRow } from './document-row';

beforeEach(() => joinColleagues());

test.each([
  [{ filedById: 'me', waitingOn: ['jun'] }, 'With Jun Park · for Omar Haddad'],
  [{ filedById: 'mei', applicantId: 'me', waitingOn: ['jun'] }, 'With Jun Park · filed by Mei Chen'],
  [{ filedById: 'mei', flags: ['payee_differs'] }, 'With you · Omar Haddad · filed by Mei Chen · Payee differs'],
  [{ filedById: 'me', applicantId: 'me', waitingOn: ['jun'], waitingRole: 'cashier' }, 'With the cashier'],
  [{ status: 'draft', waitingOn: [] }, 'Returned'],
])('a row of %j says "%s"', async (changes, words) => {
  renderInApp(<DocumentRow document={aClaim(changes)} />);
  expect(await screen.findByText(words)).toBeVisible();
});

test('the cashier’s row names the payee, not the applicant', async () => {
  const document = aClaim({ status: 'approved', payeeId: 'mei', flags: ['payee_differs', 'new_account'] });
  renderInApp(<DocumentRow document={document} purpose="pay" />);
  expect(await screen.findByText('Mei Chen')).toBeVisible();
  expect(screen.getByText('CL-2027-0042 · ICBC ···· 4821')).toBeVisible();
  expect(screen.getByText('New account')).toBeVisible();
  expect(screen.queryByText(/Omar/)).toBeNull();
});
