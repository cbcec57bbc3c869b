import { waitFor } from '@testing-library/react-native';

import { setUpRealServer } from '@/dev/testing/sync/setUpRealServer';
import { getUserKeyPrefix } from '@/lib/storage/userData';
import { selectCopies } from '@/redux/selectors/records';
import { endSession, signOut, startSession } from '@/redux/session/sessionThunks';
import { selectToken } from '@/redux/slices/sessionSlice';

import { saveCopies } from './saveRecords';

const server = setUpRealServer();

async function startWithPendingCopy() {
  const context = await server.startDevices();
  const { phone, item, session } = context;
  phone.goOffline();
  await phone.dispatch(saveCopies([{ item, notes: 'pending' }], phone.pickPhoto()));
  await phone.synchronize();
  async function listUserData() {
    const keys = await phone.services.keyValueStorage.getAllKeys();
    const userKeys = keys.filter((key) => key.startsWith(getUserKeyPrefix(session.user.id)));
    return [...userKeys, ...phone.listDocumentFiles()];
  }
  return { ...context, listUserData };
}

it('clears the token on 401', async () => {
  const { phone, http } = await startWithPendingCopy();
  await http.post('/auth/signout');

  await phone.reconnect();

  expect(phone.select(selectToken)).toBeNull();
});

it('pushes pending changes when the same user signs in after a 401', async () => {
  const { phone, http, signIn } = await startWithPendingCopy();
  await http.post('/auth/signout');
  await phone.reconnect();

  await phone.dispatch(startSession(await signIn()));
  await phone.synchronize();

  expect(phone.select(selectCopies)).toMatchObject([{ notes: 'pending', photos: [{}] }]);
});

it("keeps one user's pending changes from the next user", async () => {
  const { phone } = await startWithPendingCopy();
  const otherAccount = await server.signUp();
  await phone.dispatch(endSession('expired'));

  await phone.dispatch(startSession(otherAccount.session));
  await phone.reconnect();

  expect(phone.select(selectCopies)).toEqual([]);
  expect((await otherAccount.http.get('/copies')).data.records).toEqual([]);
});

it('discards a response that arrives after another user has signed in', async () => {
  const { phone, tablet, item } = await server.startDevices();
  const otherAccount = await server.signUp();
  await tablet.dispatch(saveCopies([{ item }]));
  await tablet.synchronize();
  phone.transport.setFault('delay_response', 'GET /copies');
  const earlierCycle = phone.synchronize();
  await phone.transport.waitForDelayedResponse();

  await phone.dispatch(endSession('expired'));
  await phone.dispatch(startSession(otherAccount.session));
  await phone.reconnect();
  await earlierCycle;

  expect(phone.select(selectCopies)).toEqual([]);
});

it("erases the user's records and files at sign-out", async () => {
  const { phone, listUserData } = await startWithPendingCopy();

  await phone.dispatch(signOut());

  expect(await listUserData()).toEqual([]);
});

it("erases the user's records and files after the account is deleted elsewhere", async () => {
  const { phone, http, listUserData } = await startWithPendingCopy();
  await http.delete('/me');

  await phone.reconnect();

  await waitFor(async () => expect(await listUserData()).toEqual([]));
});
