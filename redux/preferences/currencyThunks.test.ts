import { waitFor } from '@testing-library/react-native';

import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { selectDisplayCurrency } from '@/redux/selectors/selectDisplayCurrency';
import { signOut, startSession } from '@/redux/session/sessionThunks';
import { selectUser } from '@/redux/slices/sessionSlice';
import { synchronize } from '@/redux/sync/synchronize';

import { chooseCurrency } from './currencyThunks';

async function startAppWithOfflineChoice() {
  const app = await startTestApp({ isSignedIn: true });
  app.store.dispatch(chooseCurrency('GBP'));
  await waitFor(() => expect(selectUser(app.store.getState()).displayCurrency).toBe('GBP'));
  app.setOnline(false);
  app.store.dispatch(chooseCurrency('EUR'));
  return app;
}

describe('a currency that is chosen offline', () => {
  it("applies at once, in place of the account's", async () => {
    const { store } = await startAppWithOfflineChoice();

    expect(selectDisplayCurrency(store.getState())).toBe('EUR');
  });

  it('still applies after a restart', async () => {
    const { services } = await startAppWithOfflineChoice();

    const restartedStore = await launchStore(services);

    expect(selectDisplayCurrency(restartedStore.getState())).toBe('EUR');
  });

  it('reaches the account on reconnecting', async () => {
    const { store, setOnline } = await startAppWithOfflineChoice();

    setOnline(true);

    await waitFor(() => expect(selectUser(store.getState()).displayCurrency).toBe('EUR'));
  });

  it("does not replace the next user's currency", async () => {
    const { server, store, setOnline } = await startAppWithOfflineChoice();
    const { user, token } = server.createAccount();
    await store.dispatch(signOut());
    setOnline(true);

    await store.dispatch(startSession({ user: { ...user, displayCurrency: 'DKK' }, token }));
    await store.dispatch(synchronize());

    expect(selectDisplayCurrency(store.getState())).toBe('DKK');
  });
});
