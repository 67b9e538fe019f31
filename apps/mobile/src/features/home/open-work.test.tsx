import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { aClaim, joinColleagues } from '@/test/documents';
import { lineWith } from '@/test/fake-filing';
import { answer } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { OpenWork } from './open-work';

const HOME = { inProgress: [], setup: null, toApprove: 0, toPay: 0 };
const LINES = [lineWith({ id: 'delegated', ownerId: 'omar' }), lineWith({ id: 'own' })];

function renderOpenWork({ drafts = [], lines = [] }) {
  answer('listDocuments', drafts);
  answer('listLines', lines);
  renderInApp(<OpenWork home={HOME} />);
}

beforeEach(() => joinColleagues());

test('only drafts that were submitted before are listed as returned', async () => {
  renderOpenWork({
    drafts: [
      aClaim({ id: 'rejected', title: 'Rejected claim', status: 'draft', round: 1 }),
      aClaim({ id: 'new', title: 'Unsubmitted claim', status: 'draft', round: 0 }),
    ],
  });
  expect(await screen.findByText('Rejected claim')).toBeOnTheScreen();
  expect(screen.queryByText('Unsubmitted claim')).toBeNull();
});

test('unclaimed expenses are grouped by owner, the user first', async () => {
  renderOpenWork({ lines: LINES });
  await screen.findByText(/Omar Haddad/);
  const headings = screen.getAllByRole('heading').map(({ children }) => children[0]);
  expect(headings).toEqual(['Not claimed yet', 'Not claimed yet · Omar Haddad']);
});

test('Claim all starts a claim for the owner of its group', async () => {
  renderOpenWork({ lines: LINES });
  await press('Claim all');
  expect(router.push).toHaveBeenLastCalledWith('/claims/new?lines=all&applicantId=omar');
});
