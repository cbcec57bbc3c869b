import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderApp';

import { PartCoverageScreen } from './PartCoverageScreen';

function renderFailedCoverage(status, code) {
  return renderScreen(<PartCoverageScreen />, {
    isSignedIn: true,
    prepare: ({ server }) => server.setError('GET /me/part-coverage', status, code),
  });
}

it('says that there is no parts list when the server has none', async () => {
  await renderFailedCoverage(404, 'not_found');

  expect(await screen.findByText('No parts list available')).toBeOnTheScreen();
});

it('offers a retry when the request fails', async () => {
  await renderFailedCoverage(500, 'internal_error');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that a first comparison needs a connection', async () => {
  const app = await renderFailedCoverage(500, 'internal_error');

  await app.setOnline(false);

  expect(await screen.findByText('Go online to compare it with your parts.')).toBeOnTheScreen();
});
