import { waitFor } from '@testing-library/react-native';
import { pick } from 'es-toolkit';

import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { readSession } from '@/lib/storage/sessionStorage';
import { getUserDirectory, getUserKeyPrefix } from '@/lib/storage/userData';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { selectUser } from '@/redux/slices/sessionSlice';

import { endSession, signOut, startSession } from './sessionThunks';

async function startAppWithUserData() {
  const app = await startTestApp({ isSignedIn: true });
  const { keyValueStorage, fileStorage, writeFile } = app.services;
  const key = `${getUserKeyPrefix(app.account.user.id)}example`;
  const filePath = `${getUserDirectory(app.account.user.id)}/photo`;
  await keyValueStorage.setItem(key, 'value');
  await fileStorage.importFile(writeFile('file:///picked', 'bytes'), filePath);

  async function getStoredData() {
    return {
      value: await keyValueStorage.getItem(key),
      hasFile: await fileStorage.hasFile(filePath),
    };
  }
  return { ...app, getStoredData };
}

function sendRequest(store, path) {
  return store.dispatch((_dispatch, _getState, { httpClient }) =>
    Promise.allSettled([httpClient.get(path)]),
  );
}

describe('at launch', () => {
  it('keeps the session while the server is unreachable', async () => {
    const { services, account, setOnline } = await startTestApp({ isSignedIn: true });
    setOnline(false);

    const store = await launchStore(services);
    await sendRequest(store, '/me');

    expect(selectUser(store.getState())).toEqual(account.user);
  });

  it('deletes a token that has no stored user', async () => {
    const { services } = await startTestApp({
      prepare: ({ services }) => services.tokenStorage.setToken('from-an-earlier-installation'),
    });

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('keeps the session when the stored preferences are corrupt', async () => {
    const { store, account } = await startTestApp({
      isSignedIn: true,
      prepare: ({ services }) => services.keyValueStorage.setItem('preferences', '{"appea'),
    });

    expect(selectUser(store.getState())).toEqual(account.user);
  });

  it('takes in a display name that was changed elsewhere', async () => {
    const { server, services, account } = await startTestApp({ isSignedIn: true });
    server.setResponse('GET /me', { ...account.user, displayName: 'Tomas Reyl' });

    const store = await launchStore(services);

    await waitFor(() => expect(selectUser(store.getState()).displayName).toBe('Tomas Reyl'));
  });

  it('gives the crash reporter the user id', async () => {
    const { services, account } = await startTestApp({ isSignedIn: true });

    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(account.user.id);
  });
});

describe('a 401', () => {
  it("clears the token and keeps the user's data", async () => {
    const { server, services, store, getStoredData } = await startAppWithUserData();
    server.setError('GET /protected', 401, 'unauthenticated');

    await sendRequest(store, '/protected');

    await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
    expect(await getStoredData()).toEqual({ value: 'value', hasFile: true });
  });

  it("erases the user's data if the account was deleted", async () => {
    const { server, store, getStoredData } = await startAppWithUserData();
    server.setError('GET /protected', 401, 'account_deleted');

    await sendRequest(store, '/protected');

    await waitFor(async () =>
      expect(await getStoredData()).toEqual({ value: null, hasFile: false }),
    );
  });

  it("is ignored if it answers an earlier session's request", async () => {
    const { server, store } = await startTestApp({ isSignedIn: true });
    const nextAccount = server.createAccount();
    server.setHandler('GET /protected', async (context) => {
      await store.dispatch(startSession(nextAccount));
      return context.json({ error: { code: 'account_deleted' } }, 401);
    });

    await sendRequest(store, '/protected');

    expect(selectUser(store.getState())).toEqual(nextAccount.user);
  });
});

describe('signOut', () => {
  it("erases the user's data and cached images, also offline", async () => {
    const { services, store, setOnline, getStoredData } = await startAppWithUserData();
    setOnline(false);

    await store.dispatch(signOut());

    expect(await getStoredData()).toEqual({ value: null, hasFile: false });
    expect(services.imageCache.clearImages).toHaveBeenCalled();
  });

  it('leaves no key or value that names the user', async () => {
    const { server, services, store, account } = await startTestApp({ isSignedIn: true });
    server.setResponse('GET /me/valuation', { items: [] });
    await store.dispatch(studshelfApi.endpoints.getValuation.initiate({}));

    await store.dispatch(signOut());

    const entries = await services.keyValueStorage.multiGet(
      await services.keyValueStorage.getAllKeys(),
    );
    expect(JSON.stringify(entries)).not.toContain(account.user.id);
  });
});

describe('an interrupted sign-out', () => {
  async function interruptSignOut() {
    const app = await startAppWithUserData();
    jest.spyOn(app.services.tokenStorage, 'deleteToken').mockRejectedValueOnce(new Error('killed'));
    await app.store.dispatch(signOut());
    return app;
  }

  it('is completed at the next launch', async () => {
    const { services, getStoredData } = await interruptSignOut();

    await launchStore(services);

    expect(await getStoredData()).toEqual({ value: null, hasFile: false });
  });

  it('does not end the next session of the same user', async () => {
    const { services, store, account, setOnline } = await interruptSignOut();
    setOnline(false);
    await store.dispatch(startSession(account));

    const restartedStore = await launchStore(services);

    expect(selectUser(restartedStore.getState())).toEqual(account.user);
  });
});

describe('startSession', () => {
  it('waits for the erasure of the previous session', async () => {
    const { server, services, store } = await startAppWithUserData();
    const nextAccount = server.createAccount();

    await Promise.all([store.dispatch(signOut()), store.dispatch(startSession(nextAccount))]);

    expect(await readSession(services)).toEqual(pick(nextAccount, ['user', 'token']));
  });

  it("never stores a user with another user's token", async () => {
    const { server, services, store } = await startTestApp({ isSignedIn: true });
    const keychainError = new Error('keychain unavailable');
    jest.spyOn(services.tokenStorage, 'deleteToken').mockRejectedValueOnce(keychainError);
    jest.spyOn(services.tokenStorage, 'setToken').mockRejectedValueOnce(keychainError);
    await store.dispatch(endSession('expired'));

    await expect(store.dispatch(startSession(server.createAccount()))).rejects.toThrow();

    expect(await readSession(services)).toBeNull();
  });
});
