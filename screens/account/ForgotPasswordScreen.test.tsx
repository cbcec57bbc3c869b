import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';

async function requestCode() {
  await userEvent.paste(screen.getByLabelText('Email'), 'maya@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('asks for the code once the server has sent it', async () => {
  const { server } = await renderScreen(<ForgotPasswordScreen />);
  server.setHandler('POST /auth/password-reset', (context) => context.body(null, 204));

  await requestCode();

  expect(await screen.findByText(/If maya@example.com has an account/)).toBeOnTheScreen();
});

it('points to support when the server cannot send email', async () => {
  const { server } = await renderScreen(<ForgotPasswordScreen />);
  server.setError('POST /auth/password-reset', 503, 'mail_unavailable');

  await requestCode();

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
});
