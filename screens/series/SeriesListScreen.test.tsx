import { screen, userEvent } from '@testing-library/react-native';

import { buildBagCodeEntry } from '@/dev/testing/buildBagCodeEntry';
import { renderScreen } from '@/dev/testing/renderApp';

import { SeriesListScreen } from './SeriesListScreen';

const TABLE_ROUTE = 'GET /catalog/bag-codes';
const TABLE = { items: [buildBagCodeEntry('6471963', 'Harpy')] };

it('opens the checklist of a series', async () => {
  const app = await renderScreen(<SeriesListScreen />, {
    prepare: ({ server }) => server.setResponse(TABLE_ROUTE, TABLE),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Series 25, 0 of 1 collected' }));

  expect(app.getUrl()).toBe('/series/71045');
});

it('loads the table on retry after a failure', async () => {
  const { server } = await renderScreen(<SeriesListScreen />, {
    prepare: (context) => context.server.setError(TABLE_ROUTE, 500, 'internal_error'),
  });
  await screen.findByText("Couldn't load – retry");
  server.setResponse(TABLE_ROUTE, TABLE);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Series 25')).toBeOnTheScreen();
});

it('says so when the catalog has no series', async () => {
  await renderScreen(<SeriesListScreen />, {
    prepare: ({ server }) => server.setResponse(TABLE_ROUTE, { items: [] }),
  });

  expect(await screen.findByText('No series yet')).toBeOnTheScreen();
});
