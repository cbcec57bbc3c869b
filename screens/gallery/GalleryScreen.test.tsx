import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildGalleryItem } from '@/dev/testing/buildMocDetail';
import { renderScreen } from '@/dev/testing/renderApp';

import { GalleryScreen } from './GalleryScreen';

const BAKERY = buildGalleryItem('Corner Bakery');
const ROCKET = buildGalleryItem('Retro Rocket');

function renderGallery(items = [BAKERY, ROCKET]) {
  return renderScreen(<GalleryScreen />, {
    prepare: ({ server }) =>
      server.setHandler('GET /gallery', (context) =>
        context.json({
          items: items.filter(({ title }) => title.includes(context.req.query('q') ?? '')),
          nextCursor: null,
        }),
      ),
  });
}

const findTile = (title: string) => screen.findByRole('button', { name: `${title} by Tomas Reyl` });
const typeQuery = (query: string) => userEvent.type(screen.getByLabelText('Search MOCs'), query);
const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

it('opens a MOC from its tile', async () => {
  const app = await renderGallery();

  await userEvent.press(await findTile('Retro Rocket'));

  expect(app.getUrl()).toBe(`/mocs/${ROCKET.id}`);
});

it("never shows an earlier query's results", async () => {
  await renderGallery();
  await findTile('Corner Bakery');

  await typeQuery('Rocket');

  expect(screen.queryByText('Corner Bakery')).toBeNull();
  expect(await findTile('Retro Rocket')).toBeOnTheScreen();
});

it('offers all MOCs when nothing matches', async () => {
  await renderGallery();
  await typeQuery('Submarine');

  await userEvent.press(await screen.findByRole('button', { name: 'Show all MOCs' }));

  expect(await findTile('Corner Bakery')).toBeOnTheScreen();
});

it('says when nothing is published', async () => {
  await renderGallery([]);

  expect(await screen.findByText('Nothing published yet')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderScreen(<GalleryScreen />, {
    prepare: ({ server }) =>
      server.setHandler('GET /gallery', (context) =>
        context.req.query('cursor') === 'next'
          ? context.json({ items: [ROCKET], nextCursor: null })
          : context.json({ items: [BAKERY], nextCursor: 'next' }),
      ),
  });

  expect(await findTile('Retro Rocket')).toBeOnTheScreen();
});

it('drops an unpublished MOC on pull-to-refresh', async () => {
  const { server } = await renderGallery();
  await findTile('Corner Bakery');
  server.setResponse('GET /gallery', { items: [ROCKET], nextCursor: null });

  await pullToRefresh();

  expect(screen.queryByText('Corner Bakery')).toBeNull();
});

it('keeps the last results under a banner when offline', async () => {
  const app = await renderGallery();
  await findTile('Corner Bakery');
  await app.setOnline(false);

  await pullToRefresh();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Corner Bakery')).toBeOnTheScreen();
});

it('recovers from a server error with Retry', async () => {
  const { server } = await renderScreen(<GalleryScreen />, {
    prepare: ({ server }) => server.setError('GET /gallery', 500, 'internal_error'),
  });
  await screen.findByText("Couldn't load – retry");
  server.setResponse('GET /gallery', { items: [BAKERY], nextCursor: null });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findTile('Corner Bakery')).toBeOnTheScreen();
});
