import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';
import { selectAppearance } from '@/redux/slices/preferencesSlice';
import { selectUser } from '@/redux/slices/sessionSlice';
import { saveMoc } from '@/redux/sync/saveRecords';

import { AccountScreen } from './AccountScreen';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('offers a guest the currency, the appearance and About, and no sign-out', async () => {
  await renderScreen(<AccountScreen />);

  for (const name of ['Currency', 'Appearance', 'About Studshelf']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

it('changes the appearance', async () => {
  const { store } = await renderScreen(<AccountScreen />);

  await pressButton('Appearance');
  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(selectAppearance(store.getState())).toBe('dark');
});

it("saves a signed-in user's currency to the account", async () => {
  const { store } = await renderScreen(<AccountScreen />, {
    isSignedIn: true,
    prepare: ({ server }) =>
      server.setResponse('GET /currencies', { displayCurrencies: ['USD', 'EUR'] }),
  });

  await pressButton('Currency');
  await userEvent.press(await screen.findByRole('radio', { name: /Euro/ }));

  await waitFor(() => expect(selectUser(store.getState()).displayCurrency).toBe('EUR'));
});

it('refuses a display name of one character', async () => {
  await renderScreen(<AccountScreen />, { isSignedIn: true });

  await pressButton('Display name');
  await userEvent.paste(await screen.findByLabelText('Display name'), ' M ');
  await pressButton('Save');

  expect(await screen.findByText('Use at least 2 characters')).toBeOnTheScreen();
});

it('warns before signing out with a pending change', async () => {
  await renderScreen(<AccountScreen />, {
    isSignedIn: true,
    prepare: ({ server }) => server.setReachable(false),
    prepareStore: (store) => store.dispatch(saveMoc({ title: 'Crane' })),
  });

  await pressButton('Sign out');

  expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
});

it('warns before signing out when the stored records cannot be read', async () => {
  await renderScreen(<AccountScreen />, {
    isSignedIn: true,
    prepare({ services }) {
      services.keyValueStorage.getAllKeys = () => Promise.reject(new Error('read failed'));
    },
  });

  await pressButton('Sign out');

  expect(await screen.findByText('Some changes may not have synced')).toBeOnTheScreen();
});

it('keeps the session when the account cannot be deleted', async () => {
  const { store, setOnline } = await renderScreen(<AccountScreen />, { isSignedIn: true });
  await setOnline(false);

  await pressButton('Delete account');
  await pressButton('Delete forever');

  expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
  expect(selectUser(store.getState())).not.toBeNull();
});
