import { screen } from '@testing-library/react-native';
import { fakeCompany, lineWith } from '@/test/fake-filing';
import { answer, signInAs } from '@/test/fake-server';
import { renderInApp } from '@/test/render';
import { LineRow } from './line-row';

test('an expense without an amount shows a thumbnail of its receipt', async () => {
  await signInAs();
  fakeCompany();
  answer('downloadFile', () => new Uint8Array([1]).buffer);
  const receipt = { id: 'photo', path: 'files/photo', name: 'taxi.jpg', mimeType: 'image/jpeg' };
  renderInApp(<LineRow line={lineWith({ amount: '0', receipts: [receipt] })} />);
  expect(await screen.findByLabelText('taxi.jpg', { includeHiddenElements: true })).toBeOnTheScreen();
});
