import { randomUUID } from 'node:crypto';
import { Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from '@/components/ui';
import { CompaniesScreen } from '@/features/companies/companies-screen';
import { JoinScreen } from '@/features/invitations/join-screen';
import { MainLayout } from '@/features/shell/main-layout';
import { setServerAddress } from '@/lib/api';
import { useSession } from '@/lib/session';
import { answer, COMPANY, ME, refusal, requests, requestsTo, signInAs } from '@/test/fake-server';
import { press, Providers } from '@/test/render';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen, SignUpScreen } from './sign-in-screen';

jest.unmock('expo-router');

const ROUTES = {
  _layout: () => <Stack />,
  'sign-in': SignInScreen,
  'sign-up': SignUpScreen,
  'forgot-password': ResetPasswordScreen,
  join: JoinScreen,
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
  // The router adds `initial` when it puts Home underneath.
  expect(screen).toHavePathnameWithParams('/documents/42?from=mail&initial=false');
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

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('an invite link names its server, which is used only once the user has signed out and agreed', async () => {
  const signUp = jest.fn(() => SESSION);
  answer('signUp', signUp);
  answer('previewInvitation', { companyName: COMPANY.name, email: ME.email, name: ME.displayName });
  answer('joinCompany', COMPANY);
  setServerAddress('https://old.example.com');
  await signInAs();
  renderRouter(ROUTES, { initialUrl: '/join?code=ABC234&server=https%3A%2F%2Fnew.example.com', wrapper: Providers });
  await screen.findByText('new.example.com');
  expect(requests).toEqual([]);

  for (const name of ['Sign out of the present server', 'Use this server', 'Create account']) await press(name);
  await type('Password', randomUUID());
  await press('Create account');
  await press('Join');
  await screen.findByText('At home');
  expect(signUp.mock.lastCall).toMatchObject([
    { body: { email: ME.email, displayName: ME.displayName, inviteCode: 'ABC234' } },
    { baseURL: 'https://new.example.com' },
  ]);
});

async function askForCode() {
  renderRouter(ROUTES, { initialUrl: '/forgot-password', wrapper: Providers });
  await type('Server address', 'expenses.example.com');
  await type('Email', ME.email);
  await press('Send code');
}

test('a mailed code sets a new password and signs in', async () => {
  answer('sendResetCode', undefined);
  answer('resetPassword', ({ body }) =>
    body.code === '2' ? SESSION : Promise.reject(refusal('code_wrong', { field: 'code' })),
  );
  await askForCode();
  await type('Code', '1');
  await type('New password', randomUUID());
  await press('Set password and sign in');
  await screen.findByText('This code is not right');
  await type('Code', '2');
  await press('Set password and sign in');
  expect(await screen.findByText(COMPANY.name)).toBeOnTheScreen();
});

test('a server that sends no mail says whom to ask', async () => {
  answer('sendResetCode', () => Promise.reject(refusal('mail_not_set_up')));
  await askForCode();
  expect(await screen.findByText('Ask whoever runs this server')).toBeOnTheScreen();
});
