import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCatalogPage, buildSetIndexPage } from '@/dev/testing/buildCatalogItem';
import { buildItem } from '@/dev/testing/buildItem';
import { renderScreen } from '@/dev/testing/renderApp';
import { addRecentItem } from '@/lib/storage/recentItemsStorage';
import { catalogApi } from '@/redux/api/catalogApi';
import { saveCopies } from '@/redux/sync/saveRecords';

import { CatalogScreen } from './CatalogScreen';

const explorer = buildItem();
const castle = buildItem({ number: '31120-1', name: 'Medieval Castle', theme: 'Creator' });
const FACETS = { themes: [{ name: 'Icons', itemCount: 1 }], minYear: 1990, maxYear: 2026 };

async function renderCatalog(options = {}) {
  const app = await renderScreen(<CatalogScreen />, {
    prepare({ server }) {
      server.setResponse('GET /catalog/facets', FACETS);
      server.setHandler('GET /catalog', (context) => {
        const query = context.req.query('q') ?? '';
        const matches = [explorer, castle].filter(({ name }) => name.includes(query));
        return context.json(buildCatalogPage(matches));
      });
    },
    ...options,
  });
  await screen.findByText('Galaxy Explorer');
  const getLastQuery = () =>
    app.server.requests.findLast(({ route }) => route === 'GET /catalog').query;
  return { ...app, getLastQuery };
}

function typeQuery(text: string) {
  return userEvent.paste(screen.getByRole('searchbox'), text);
}

it("shows each result's number, year, theme and piece count", async () => {
  await renderCatalog();

  expect(screen.getByRole('button', { name: /Galaxy Explorer/ })).toHaveTextContent(
    /10497 · 2022.*Icons · 1,254 pieces/,
  );
});

it('opens Item Detail from a row', async () => {
  const app = await renderCatalog();

  await userEvent.press(screen.getByText('Galaxy Explorer'));

  expect(app.getUrl()).toBe(`/items/${explorer.id}`);
});

it('marks an item that the user owns', async () => {
  await renderCatalog({
    isSignedIn: true,
    prepareStore: (store) => store.dispatch(saveCopies([{ item: castle }, { item: castle }])),
  });

  expect(screen.getByRole('button', { name: /Medieval Castle/ })).toHaveTextContent(/Own 2/);
});

it("hides the previous query's results as soon as the query changes", async () => {
  await renderCatalog();

  await typeQuery('Castle');

  expect(screen.queryByText('Galaxy Explorer')).toBeNull();
  expect(await screen.findByText('Medieval Castle')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderCatalog();

  await typeQuery('Nothing');

  expect(await screen.findByText('No items match')).toBeOnTheScreen();
});

it('starts the search that the route names', async () => {
  const app = await renderCatalog();

  act(() => router.setParams({ q: 'Castle', type: 'minifig' }));

  await waitFor(() => expect(app.getLastQuery()).toMatchObject({ q: 'Castle', type: 'minifig' }));
});

it('applies the theme and years chosen in the filter sheet', async () => {
  const app = await renderCatalog();

  await userEvent.press(screen.getByRole('button', { name: 'Theme' }));
  await userEvent.press(await screen.findByRole('radio', { name: /Icons/ }));
  await userEvent.press(screen.getByRole('button', { name: '2010s' }));
  await userEvent.press(screen.getByRole('button', { name: 'Apply' }));

  await waitFor(() =>
    expect(app.getLastQuery()).toMatchObject({ theme: 'Icons', year: '2010-2019' }),
  );
});

it('sorts by the chosen order', async () => {
  const app = await renderCatalog();

  await userEvent.press(screen.getByRole('button', { name: /Sort by/ }));
  await userEvent.press(await screen.findByRole('radio', { name: /Oldest/ }));

  await waitFor(() => expect(app.getLastQuery().sort).toBe('oldest'));
});

it('offers a retry when the server fails', async () => {
  const app = await renderCatalog();
  app.server.setError('GET /catalog', 500, 'internal_error');
  await userEvent.press(screen.getByRole('radio', { name: 'Parts' }));
  await screen.findByText("Couldn't load – retry");
  app.server.setResponse('GET /catalog', buildCatalogPage([castle]));

  await userEvent.press(screen.getByRole('button', { name: /Retry/ }));

  expect(await screen.findByText('Medieval Castle')).toBeOnTheScreen();
});

it('searches the set index while a request hangs', async () => {
  const app = await renderCatalog();
  app.server.setResponse('GET /catalog/set-index', buildSetIndexPage([castle]));
  await act(() =>
    app.store.dispatch(
      catalogApi.endpoints.getSetIndexPages.initiate(undefined, { forceRefetch: true }),
    ),
  );
  app.server.setHandler('GET /catalog', () => new Promise(() => {}));

  await typeQuery('31120');

  expect(await screen.findByText('Slow connection')).toBeOnTheScreen();
  expect(screen.getByText('Medieval Castle')).toBeOnTheScreen();
});

describe('offline', () => {
  it('shows the stored results under a banner', async () => {
    const app = await renderCatalog();
    await app.setOnline(false);

    act(() => void app.store.dispatch(catalogApi.util.resetApiState()));

    expect(await screen.findByText(/^Saved at/)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Galaxy Explorer')).toBeOnTheScreen();
  });

  it('finds a set on any page of the stored index', async () => {
    const app = await renderCatalog();
    const bonsai = buildItem({ number: '10281-1', name: 'Bonsai Tree' });
    app.server.setHandler('GET /catalog/set-index', (context) =>
      context.json(
        context.req.query('cursor')
          ? buildSetIndexPage([bonsai])
          : buildSetIndexPage([castle], '1'),
      ),
    );
    await act(() => app.store.dispatch(catalogApi.endpoints.getSetIndexPages.initiate()));
    await app.setOnline(false);
    act(() => void app.store.dispatch(catalogApi.util.resetApiState()));

    await typeQuery('10281');

    expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();
  });

  it('lists the recently viewed items', async () => {
    const app = await renderCatalog();
    await addRecentItem(app.services.keyValueStorage, buildItem({ name: 'Brick 2 x 4' }));

    await app.setOnline(false);

    expect(await screen.findByText('Brick 2 x 4')).toBeOnTheScreen();
  });
});
