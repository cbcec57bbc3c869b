import { screen, userEvent, within } from '@testing-library/react-native';

import { buildBagCodeEntry } from '@/dev/testing/buildBagCodeEntry';
import {
  buildCatalogItem,
  buildContentRow,
  buildSetIndexPage,
} from '@/dev/testing/buildCatalogItem';
import { buildItem } from '@/dev/testing/buildItem';
import { renderApp } from '@/dev/testing/renderApp';
import { saveCopies } from '@/redux/sync/saveRecords';

const RED = { id: 4, name: 'Red', rgb: 'C91A09', isTransparent: false };
const brick = buildItem({ type: 'part', number: '3001', name: 'Brick 2 x 4' });
const plate = buildItem({ type: 'part', number: '3023', name: 'Plate 1 x 2' });
const astronaut = buildItem({ type: 'minifig', number: 'fig-000020', name: 'Astronaut' });
const explorer = buildCatalogItem({
  contents: [
    buildContentRow(astronaut, { quantity: 2 }),
    buildContentRow(brick, { colorId: 4, quantity: 44 }),
    buildContentRow(plate, { colorId: 0, quantity: 6 }),
    buildContentRow(plate, { colorId: 0, isSpare: true }),
  ],
});

function renderItem(item, { path = '', prepareServer = (server) => {}, ...options } = {}) {
  return renderApp(`/items/${item.id}${path}`, {
    prepare({ server }) {
      server.setResponse('GET /colors', { items: [RED] });
      server.setResponse(`GET /catalog/${item.id}`, item);
      prepareServer(server);
    },
    ...options,
  });
}

function renderOwnedItem(item, drafts) {
  return renderItem(item, {
    isSignedIn: true,
    prepareStore: (store) => store.dispatch(saveCopies(drafts)),
  });
}

function renderWithFailingDetail(item, prepareServer = (server) => {}) {
  return renderItem(item, {
    prepareServer(server) {
      server.setError(`GET /catalog/${item.id}`, 503, 'service_unavailable');
      prepareServer(server);
    },
  });
}

it("shows a set's name, year, pieces and minifig count", async () => {
  await renderItem(explorer);

  expect(await screen.findByRole('heading', { name: 'Galaxy Explorer' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Year: 2022')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pieces: 1,254')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minifigures: 2')).toBeOnTheScreen();
});

it('counts parts apart from spares', async () => {
  await renderItem(explorer);

  expect(within(await screen.findByLabelText('Parts')).getByText('50')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Spares')).getByText('1')).toBeOnTheScreen();
});

it('links a part to the sets that it appears in', async () => {
  const appearances = {
    items: [{ item: explorer, quantity: 44 }],
    nextCursor: null,
    totalCount: 1,
  };
  const app = await renderItem(buildCatalogItem({ ...brick, appearances }));

  await userEvent.press(await screen.findByText('Galaxy Explorer'));

  expect(app.getUrl()).toBe(`/items/${explorer.id}`);
});

it('counts the unsold copies that the user owns', async () => {
  await renderOwnedItem(explorer, [
    { item: explorer },
    { item: explorer },
    { item: explorer, soldAt: '2026-01-01' },
  ]);

  expect(await screen.findByText('You own 2')).toBeOnTheScreen();
});

it("lists copies of a figure's boxed set", async () => {
  const boxedSet = buildItem({ number: '71045-3' });

  await renderOwnedItem(buildCatalogItem({ ...astronaut, counterparts: [boxedSet] }), [
    { item: boxedSet },
  ]);

  expect(await screen.findByText('Saved as Set 71045-3')).toBeOnTheScreen();
});

it('sends a guest who adds a copy to the sign-in prompt', async () => {
  const app = await renderItem(explorer);

  await userEvent.press(await screen.findByRole('button', { name: /Add copy/ }));

  expect(app.getUrl()).toBe('/sign-in');
});

it("opens the Copy Editor with a part's chosen color", async () => {
  const part = buildCatalogItem({ ...brick, colorVariants: [{ colorId: 4, imageUrl: null }] });
  const app = await renderItem(part, { isSignedIn: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Red' }));
  await userEvent.press(screen.getByRole('button', { name: /Add copy/ }));

  expect(app.getUrl()).toBe(`/copies/new?itemId=${part.id}&colorId=4`);
});

it('opens a part in the color of its contents row', async () => {
  const app = await renderItem(explorer);

  await userEvent.press(await screen.findByText('Brick 2 x 4'));

  expect(app.getUrl()).toBe(`/items/${brick.id}?colorId=4`);
});

it('filters the contents by color name', async () => {
  await renderItem(explorer, { path: '/contents?section=parts' });
  await screen.findByText('Red · 3001');

  await userEvent.paste(screen.getByRole('searchbox'), 'red');

  expect(screen.getByText('Brick 2 x 4')).toBeOnTheScreen();
  expect(screen.queryByText('Plate 1 x 2')).toBeNull();
});

it('says when the item does not exist', async () => {
  await renderItem(explorer, {
    prepareServer: (server) => server.setError(`GET /catalog/${explorer.id}`, 404, 'not_found'),
  });

  expect(await screen.findByText('Item not found')).toBeOnTheScreen();
});

it('shows a figure from the bag code table while its request hangs', async () => {
  const entry = buildBagCodeEntry('6472866', 'Film Noir Detective');

  await renderItem(entry.item, {
    prepareServer(server) {
      server.setResponse('GET /catalog/bag-codes', { items: [entry] });
      server.setHandler(`GET /catalog/${entry.item.id}`, () => new Promise(() => {}));
    },
  });

  expect(await screen.findByRole('heading', { name: 'Film Noir Detective' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

describe('when the detail cannot be loaded', () => {
  it('offers a retry', async () => {
    const app = await renderWithFailingDetail(explorer);
    const retryButton = await screen.findByRole('button', { name: /Retry/ });
    app.server.setResponse(`GET /catalog/${explorer.id}`, explorer);

    await userEvent.press(retryButton);

    expect(await screen.findByText('Brick 2 x 4')).toBeOnTheScreen();
  });

  it('shows a set from the set index, so that a copy can be added', async () => {
    await renderWithFailingDetail(explorer, (server) =>
      server.setResponse('GET /catalog/set-index', buildSetIndexPage([explorer])),
    );

    expect(await screen.findByRole('button', { name: /Add copy/ })).toBeOnTheScreen();
  });

  it('links a boxed set to its figure from the bag code table', async () => {
    const entry = buildBagCodeEntry('6472866', 'Film Noir Detective');
    const app = await renderWithFailingDetail(entry.boxedSet, (server) =>
      server.setResponse('GET /catalog/bag-codes', { items: [entry] }),
    );

    await userEvent.press(await screen.findByText('Also listed as a minifigure'));

    expect(app.getUrl()).toBe(`/items/${entry.item.id}`);
  });

  it('shows a figure from the bag code table', async () => {
    const entry = buildBagCodeEntry('6472866', 'Film Noir Detective');

    await renderWithFailingDetail(entry.item, (server) =>
      server.setResponse('GET /catalog/bag-codes', { items: [entry] }),
    );

    expect(await screen.findByRole('heading', { name: 'Film Noir Detective' })).toBeOnTheScreen();
  });
});
