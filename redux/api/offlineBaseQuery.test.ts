import { setImmediate } from 'node:timers/promises';

import { waitFor } from '@testing-library/react-native';

import { launchStore, startTestApp } from '@/dev/testing/startTestApp';
import { studshelfApi } from '@/redux/api/generated/studshelfApi';
import { getCachedAt } from '@/redux/api/getCachedAt';
import { endSession, startSession } from '@/redux/session/sessionThunks';

const { searchCatalog, getCatalogFacets, getValuation } = studshelfApi.endpoints;
const SEARCH_PAGE = { items: [], nextCursor: null, totalCount: 7 };

function refetchSearch(store, q = 'falcon') {
  return store.dispatch(searchCatalog.initiate({ q }, { forceRefetch: true }));
}

async function startAppWithStoredSearch() {
  const app = await startTestApp();
  app.services.clock.getCurrentTime = () => 1234;
  app.server.setResponse('GET /catalog', SEARCH_PAGE);
  await refetchSearch(app.store);
  return app;
}

describe('a browsed response', () => {
  it('is served offline after a restart, with the time at which it was saved', async () => {
    const { services, setOnline } = await startAppWithStoredSearch();
    setOnline(false);

    const { data } = await refetchSearch(await launchStore(services));

    expect(data).toMatchObject(SEARCH_PAGE);
    expect(getCachedAt(data)).toBe(1234);
  });

  it('is served after a server error', async () => {
    const { server, store } = await startAppWithStoredSearch();
    server.setError('GET /catalog', 500, 'internal_error');

    expect(getCachedAt((await refetchSearch(store)).data)).toBe(1234);
  });

  it("is served in place of a proxy's HTML page", async () => {
    const { server, store } = await startAppWithStoredSearch();
    server.setHandler('GET /catalog', (context) => context.html('<h1>Maintenance</h1>'));

    expect((await refetchSearch(store)).data).toMatchObject(SEARCH_PAGE);
  });

  it('is served when the server does not answer', async () => {
    const { server, store } = await startAppWithStoredSearch();
    server.setHandler('GET /catalog', () => new Promise(() => {}));

    expect(getCachedAt((await refetchSearch(store)).data)).toBe(1234);
  });

  it('is not served for other parameters', async () => {
    const { store, setOnline } = await startAppWithStoredSearch();
    setOnline(false);

    expect((await refetchSearch(store, 'castle')).error.code).toBe('network_error');
  });

  it('is refetched on reconnecting', async () => {
    const { store, setOnline } = await startAppWithStoredSearch();
    setOnline(false);
    await refetchSearch(store);

    setOnline(true);

    const selectSearch = searchCatalog.select({ q: 'falcon' });
    await waitFor(() => expect(selectSearch(store.getState()).data).toEqual(SEARCH_PAGE));
  });

  it.each([403, 404])('is dropped after a %i', async (status) => {
    const { server, store, setOnline } = await startAppWithStoredSearch();
    server.setError('GET /catalog', status, 'not_found');
    await refetchSearch(store);
    setOnline(false);

    expect((await refetchSearch(store)).error.code).toBe('network_error');
  });

  it('is returned even when storage is full', async () => {
    const { server, services, store } = await startTestApp();
    server.setResponse('GET /catalog', SEARCH_PAGE);
    jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk full'));

    expect((await refetchSearch(store)).data).toEqual(SEARCH_PAGE);
  });
});

describe('reference data', () => {
  it('is served from storage first and then revalidated', async () => {
    const { server, services, store } = await startTestApp();
    server.setResponse('GET /catalog/facets', { themes: ['old'] });
    await store.dispatch(getCatalogFacets.initiate());
    server.setResponse('GET /catalog/facets', { themes: ['new'] });
    const restartedStore = await launchStore(services);

    const { data } = await restartedStore.dispatch(getCatalogFacets.initiate());

    expect(data.themes).toEqual(['old']);
    await waitFor(() =>
      expect(getCatalogFacets.select()(restartedStore.getState()).data.themes).toEqual(['new']),
    );
  });

  it('is stored before it is returned', async () => {
    const { server, services, store } = await startTestApp();
    server.setResponse('GET /catalog/facets', { themes: [] });
    const { multiSet, getAllKeys } = services.keyValueStorage;
    services.keyValueStorage.multiSet = (entries) => setImmediate().then(() => multiSet(entries));

    await store.dispatch(getCatalogFacets.initiate());

    expect(await getAllKeys()).toContainEqual(expect.stringContaining('/catalog/facets'));
  });

  it('is reused when the server confirms its ETag', async () => {
    const { server, store } = await startTestApp();
    server.setHandler('GET /catalog/facets', (context) =>
      context.json({ themes: ['stored'] }, 200, { ETag: '"v1"' }),
    );
    await store.dispatch(getCatalogFacets.initiate());
    server.setHandler('GET /catalog/facets', (context) =>
      context.body(null, context.req.header('If-None-Match') === '"v1"' ? 304 : 400),
    );

    const request = store.dispatch(getCatalogFacets.initiate(undefined, { forceRefetch: true }));

    expect(await request.unwrap()).toEqual({ themes: ['stored'] });
  });
});

describe('a response in another currency', () => {
  async function startAppWithDollarValuation() {
    const app = await startTestApp({ isSignedIn: true });
    app.server.setHandler('GET /me/valuation', (context) =>
      context.req.header('If-None-Match')
        ? context.body(null, 304)
        : context.json({ currency: context.req.query('currency') }, 200, { ETag: '"v1"' }),
    );
    await app.store.dispatch(getValuation.initiate({ currency: 'USD' }));
    return app;
  }

  it('is served offline', async () => {
    const { store, setOnline } = await startAppWithDollarValuation();
    setOnline(false);

    const { data } = await store.dispatch(getValuation.initiate({ currency: 'EUR' }));

    expect(data.currency).toBe('USD');
  });

  it('is neither served nor revalidated online', async () => {
    const { store } = await startAppWithDollarValuation();

    const { data } = await store.dispatch(getValuation.initiate({ currency: 'EUR' }));

    expect(data.currency).toBe('EUR');
  });
});

it("does not serve one user's stored response to another", async () => {
  const { server, store, setOnline } = await startTestApp({ isSignedIn: true });
  server.setResponse('GET /me/valuation', { items: [] });
  await store.dispatch(getValuation.initiate({}));
  await store.dispatch(endSession('expired'));
  await store.dispatch(startSession(server.createAccount()));
  setOnline(false);

  const { error } = await store.dispatch(getValuation.initiate({}));

  expect(error.code).toBe('network_error');
});
