import { screen } from '@testing-library/react-native';
import { aClaim, joinColleagues } from '@/test/documents';
import { renderInApp } from '@/test/render';
import { DocumentRow } from './document-row';

beforeEach(() => joinColleagues());

test.each([
  [{ filedById: 'me', waitingOn: ['jun'] }, ['For Omar Haddad', 'With Jun Park']],
  [{ filedById: 'mei', applicantId: 'me', waitingOn: ['jun'] }, ['Filed by Mei Chen', 'With Jun Park']],
  [{ filedById: 'mei', flags: ['payee_differs'] }, ['Omar Haddad', 'Filed by Mei Chen', 'With you', 'Payee differs']],
  [{ filedById: 'me', applicantId: 'me', waitingOn: ['jun'], waitingRole: 'cashier' }, ['With the cashier']],
  [{ status: 'draft', waitingOn: [] }, ['Returned']],
])('a row of %j says %j', async (changes, facts) => {
  renderInApp(<DocumentRow document={aClaim(changes)} />);
  for (const fact of facts) expect(await screen.findByText(fact)).toBeVisible();
});
