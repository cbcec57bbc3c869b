import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';

import { BlockedBuildersScreen } from './BlockedBuildersScreen';

const BUILDER = {
  id: 'builder-1',
  displayName: 'Priya Nand',
  blockedAt: '2027-01-09T12:00:00.000Z',
};
const UNBLOCK_ROUTE = `DELETE /me/blocked-users/${BUILDER.id}`;

function renderBlockedBuilders() {
  return renderScreen(<BlockedBuildersScreen />, {
    isSignedIn: true,
    prepare: ({ server }) => server.setResponse('GET /me/blocked-users', { items: [BUILDER] }),
  });
}

it('removes a builder who is unblocked', async () => {
  const { server } = await renderBlockedBuilders();
  server.setHandler(UNBLOCK_ROUTE, (context) => {
    server.setResponse('GET /me/blocked-users', { items: [] });
    return context.body(null, 204);
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Priya Nand' }));

  expect(await screen.findByText('No blocked builders')).toBeOnTheScreen();
});

it('shows the error and keeps the builder when unblocking fails', async () => {
  const { server } = await renderBlockedBuilders();
  server.setError(UNBLOCK_ROUTE, 429, 'rate_limited');

  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Priya Nand' }));

  expect(await screen.findByText(/too many/i)).toBeOnTheScreen();
  expect(screen.getByText('Priya Nand')).toBeOnTheScreen();
});

it('invites a guest to sign in', async () => {
  await renderScreen(<BlockedBuildersScreen />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
