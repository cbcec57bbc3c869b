import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';
import { synchronize } from '@/redux/sync/synchronize';

import { PartCoverageCard } from './PartCoverageCard';

const ROUTE = 'GET /me/part-coverage';

function renderCard(prepareServer) {
  return renderScreen(<PartCoverageCard setId="set" />, {
    isSignedIn: true,
    prepare: ({ server }) => prepareServer(server),
    // A sync that ends after the render would make the card load a second time.
    prepareStore: (store) => store.dispatch(synchronize()),
  });
}

function buildCoverage(ownedQuantity: number, requiredQuantity: number) {
  return { ownedQuantity, requiredQuantity, parts: [] };
}

it.each([
  [248, 288, 'You have 86% of the parts'],
  [999, 1000, 'You have 99% of the parts'],
  [5, 5, 'You have all the parts'],
])('describes %i of %i parts', async (ownedQuantity, requiredQuantity, expectedText) => {
  await renderCard((server) =>
    server.setResponse(ROUTE, buildCoverage(ownedQuantity, requiredQuantity)),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('disappears for a set without parts', async () => {
  await renderCard((server) => server.setResponse(ROUTE, buildCoverage(0, 0)));

  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  expect(screen.queryByRole('button')).toBeNull();
});

it('loads again on Retry', async () => {
  const { server } = await renderCard((fakeServer) =>
    fakeServer.setError(ROUTE, 500, 'internal_error'),
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setResponse(ROUTE, buildCoverage(1, 2));

  await userEvent.press(retryButton);

  expect(await screen.findByText('You have 50% of the parts')).toBeOnTheScreen();
});

it('leads a guest to the sign-in prompt', async () => {
  const app = await renderScreen(<PartCoverageCard setId="set" />);

  await userEvent.press(await screen.findByRole('button', { name: /Can I build it/ }));

  expect(app.getUrl()).toContain('/sign-in');
});
