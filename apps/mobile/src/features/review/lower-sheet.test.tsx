import { act, fireEvent, screen } from '@testing-library/react-native';
import { aClaim, joinColleagues } from '@/test/documents';
import { lineWith } from '@/test/fake-filing';
import { renderInApp } from '@/test/render';
import { LowerSheet } from './lower-sheet';

test.each([
  { sharedWithIds: [], label: 'Take off the ¥10.00 excess', expected: '260.00' },
  { sharedWithIds: ['mei', 'jun'], label: 'Take off ¥10.00 × 3 people', expected: '240.00' },
])('$label lowers a bill of 270 to $expected', async ({ sharedWithIds, label, expected }) => {
  await joinColleagues(['leader']);
  const line = lineWith({ ownerId: 'omar', amount: '270.00', overBy: '10.00', sharedWithIds });
  renderInApp(<LowerSheet claim={aClaim()} line={line} onClose={jest.fn()} />);

  const chip = await screen.findByText(label);
  await act(async () => fireEvent.press(chip));

  expect(screen.getByDisplayValue(expected)).toBeOnTheScreen();
});
