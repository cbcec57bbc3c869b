import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/primitives/Button';
import { renderScreen } from '@/dev/testing/renderApp';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectUser } from '@/redux/slices/sessionSlice';

import { SignInScreen } from './SignInScreen';

const ROUTES = { 'sign-in': SignInScreen };

function WriteButton({ onWrite }) {
  const requireSignIn = useRequireSignIn();
  return <Button label="Write" onPress={() => requireSignIn(onWrite)} />;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openPrompt() {
  const onWrite = jest.fn();
  const app = await renderScreen(<WriteButton onWrite={onWrite} />, { routes: ROUTES });
  await pressButton('Write');
  return { ...app, onWrite };
}

async function submitLogin({ email, password }) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

it("continues the guest's action after signing in", async () => {
  const { account, onWrite, getUrl } = await openPrompt();

  await submitLogin(account);

  await waitFor(() => expect(getUrl()).toBe('/'));
  expect(onWrite).toHaveBeenCalledTimes(1);
});

it('does not run the action for a guest who declines', async () => {
  const { onWrite, getUrl } = await openPrompt();

  await pressButton('Continue as guest');

  expect(getUrl()).toBe('/');
  expect(onWrite).not.toHaveBeenCalled();
});

it('accepts an email with the space that a keyboard suggestion adds', async () => {
  const { account, store } = await openPrompt();

  await submitLogin({ ...account, email: `${account.email} ` });

  await waitFor(() => expect(selectUser(store.getState())).toEqual(account.user));
});

it('names a malformed email beside its field', async () => {
  await openPrompt();

  await submitLogin({ email: 'maya', password: 'password' });

  expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
});

it('is busy while the server is slow', async () => {
  const { account, server } = await openPrompt();
  server.setHandler('POST /auth/signin', () => new Promise(() => {}));

  await submitLogin(account);

  expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeOnTheScreen();
});

it('keeps the login when the server is unreachable', async () => {
  const { account, setOnline } = await openPrompt();
  await setOnline(false);

  await submitLogin(account);

  expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(account.password);
});

it('creates an account from a failed sign-in', async () => {
  const { store } = await openPrompt();
  await submitLogin({ email: 'new@example.com', password: 'long password' });

  await pressButton('Create an account with this email');
  await userEvent.paste(screen.getByLabelText('Display name'), 'Priya');
  await pressButton('Create account');

  await waitFor(() => expect(selectUser(store.getState())?.email).toBe('new@example.com'));
});

it('opens with the email filled in after a 401', async () => {
  const { account } = await renderScreen(<WriteButton />, {
    routes: ROUTES,
    isSignedIn: true,
    prepare: ({ server }) => server.setError('GET /me', 401, 'unauthenticated'),
  });

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(account.email);
});
