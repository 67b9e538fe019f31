import { randomUUID } from 'node:crypto';
import { Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from '@/components/ui';
import { CompaniesScreen } from '@/features/companies/companies-screen';
import { MainLayout } from '@/features/shell/main-layout';
import { setServerAddress } from '@/lib/api';
import { useSession } from '@/lib/session';
import { answer, COMPANY, ME, refusal, requestsTo } from '@/test/fake-server';
import { Providers } from '@/test/render';
import { SignInScreen } from './sign-in-screen';

const ROUTES = {
  _layout: () => <Stack />,
  'sign-in': SignInScreen,
  companies: CompaniesScreen,
  '(main)/_layout': MainLayout,
  '(main)/index': () => <Text>At home</Text>,
  '(main)/documents/[id]': () => <Text>The document</Text>,
};

const SESSION = { user: ME, accessToken: randomUUID(), refreshToken: randomUUID() };

async function signInAt(server, initialUrl = '/') {
  renderRouter(ROUTES, { initialUrl, wrapper: Providers });
  fireEvent.changeText(await screen.findByLabelText('Server address'), server);
  fireEvent.changeText(screen.getByLabelText('Email'), ' Lin@Example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), randomUUID());
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(() => {
  setServerAddress('');
  useSession.setState({ user: null, company: null });
  answer('listCompanies', [COMPANY]);
});

test('a phone signs in at the address typed, and returns to the link that was opened', async () => {
  const signIn = jest.fn(() => SESSION);
  answer('signIn', signIn);
  await signInAt('Expenses.example.com/app/', '/documents/42?from=mail');

  fireEvent.press(await screen.findByText(COMPANY.name));
  await screen.findByText('The document');
  expect(screen).toHavePathnameWithParams('/documents/42?from=mail');
  const [{ body }, { baseURL }] = signIn.mock.lastCall;
  expect([baseURL, body.email]).toEqual(['https://expenses.example.com', 'lin@example.com']);
});

test('a link cannot lead to another site after signing in', async () => {
  answer('signIn', SESSION);
  await signInAt('expenses.example.com', '/sign-in?next=//other.example.com');
  fireEvent.press(await screen.findByText(COMPANY.name));
  expect(await screen.findByText('At home')).toBeOnTheScreen();
});

test.each([
  ['', 'This is required'],
  ['our server', /^Enter a web address/],
])('the address “%s” is refused before anything is sent', async (server, message) => {
  await signInAt(server);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(requestsTo('signIn')).toEqual([]);
});

test('a server that does not answer is blamed on the address', async () => {
  await signInAt('expenses.example.com');
  expect(await screen.findByText(/^No Defray server answered/)).toBeOnTheScreen();
});

test('wrong credentials are said, and what was typed stays', async () => {
  answer('signIn', () => Promise.reject(refusal('wrong_credentials')));
  await signInAt('expenses.example.com');
  expect(await screen.findByText('The email or the password is wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('expenses.example.com');
});
