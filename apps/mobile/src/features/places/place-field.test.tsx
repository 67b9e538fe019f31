import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInApp } from '@/test/render';
import { PlaceField } from './place-field';

async function searchFor(typed: string) {
  const chosen = jest.fn();
  function Form() {
    const [value, setValue] = useState('');
    return <PlaceField label="To" value={value} onChange={(next) => [setValue(next), chosen(next)]} />;
  }
  renderInApp(<Form />);
  await userEvent.press(await screen.findByRole('button', { name: 'To: Choose' }));
  await userEvent.paste(await screen.findByLabelText('City, airport or code'), typed);
  await userEvent.press((await screen.findAllByRole('radio'))[0]);
  return chosen.mock.lastCall[0];
}

test.each([
  ['cq', 'CKG', 'Chongqing'],
  ['浦东', 'SHA', 'Shanghai'],
  ['Kunshan', 'Kunshan', 'Kunshan'],
])('typing %s chooses %s', async (typed, value, name) => {
  expect(await searchFor(typed)).toBe(value);
  expect(await screen.findByRole('button', { name: `To: ${name}` })).toBeOnTheScreen();
});
