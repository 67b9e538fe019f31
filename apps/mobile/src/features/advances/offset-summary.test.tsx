import { screen } from '@testing-library/react-native';
import { aClaim, joinColleagues } from '@/test/documents';
import { renderInApp } from '@/test/render';
import { OffsetSummary } from './offset-summary';

const offsets = [{ advanceId: 'float', number: 'AD-2027-0007', amount: '1000.00' }];

beforeEach(() => joinColleagues());

test.each([
  ['approved', 'Due from Omar Haddad'],
  ['paid', 'Advance left over when paid'],
])('the excess offset of a claim that is %s is labelled "%s"', async (status, expectedLabel) => {
  renderInApp(<OffsetSummary {...aClaim({ status, amount: '700.00', offsets, netPayable: '-300.00' })} />);
  expect(await screen.findByText(expectedLabel)).toBeVisible();
});
