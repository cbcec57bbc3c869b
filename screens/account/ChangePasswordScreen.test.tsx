import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';
import { selectUser } from '@/redux/slices/sessionSlice';

import { ChangePasswordScreen } from './ChangePasswordScreen';

it('explains a wrong current password and keeps the session', async () => {
  const { store } = await renderScreen(<ChangePasswordScreen />, { isSignedIn: true });

  await userEvent.paste(screen.getByLabelText('Current password'), 'wrong');
  await userEvent.paste(screen.getByLabelText('New password'), 'long password');
  await userEvent.press(screen.getByRole('button', { name: 'Change password' }));

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  expect(selectUser(store.getState())).not.toBeNull();
});
