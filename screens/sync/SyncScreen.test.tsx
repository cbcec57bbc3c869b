import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';
import { saveMoc } from '@/redux/sync/saveRecords';

import { SyncScreen } from './SyncScreen';

function renderWithMoc(prepareServer) {
  return renderScreen(<SyncScreen />, {
    isSignedIn: true,
    prepare: ({ server }) => prepareServer(server),
    prepareStore: (store) => store.dispatch(saveMoc({ title: 'Dockside Crane' })),
  });
}

const rejectPush = (server) => server.setError('PUT /mocs', 409, 'record_limit_reached');

it('shows when everything was last synced', async () => {
  await renderScreen(<SyncScreen />, { isSignedIn: true });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced at/)).toBeOnTheScreen();
});

it('lists what waits while the server is unreachable', async () => {
  await renderWithMoc((server) => server.setReachable(false));

  expect(await screen.findByText("Couldn't sync")).toBeOnTheScreen();
  expect(screen.getByText('Dockside Crane')).toBeOnTheScreen();
});

it('sends what waits on "Sync now"', async () => {
  const { server } = await renderWithMoc((fakeServer) => fakeServer.setReachable(false));
  await screen.findByText("Couldn't sync");
  server.setReachable(true);

  await userEvent.press(screen.getByRole('button', { name: 'Sync now' }));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('gives the reason for a failure', async () => {
  await renderWithMoc(rejectPush);

  expect(await screen.findByText(/Your account is full/)).toBeOnTheScreen();
});

it.each(['Retry Dockside Crane', 'Retry all'])('sends a failed record on "%s"', async (name) => {
  const { server } = await renderWithMoc(rejectPush);
  const retryButton = await screen.findByRole('button', { name });
  server.resetRoute('PUT /mocs');

  await userEvent.press(retryButton);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
