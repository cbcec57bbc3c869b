import { screen, userEvent } from '@testing-library/react-native';

import { buildItem } from '@/dev/testing/buildItem';
import { buildMocDetail } from '@/dev/testing/buildMocDetail';
import { renderScreen } from '@/dev/testing/renderApp';

import { MocDetailScreen } from './MocDetailScreen';

const BRICK = buildItem({ type: 'part', number: '3010', name: 'Brick 1 x 4' });
const MOC = buildMocDetail({
  partCount: 18,
  parts: [{ item: BRICK, partItemId: BRICK.id, colorId: 19, quantity: 18 }],
});
const DETAIL_ROUTE = `GET /mocs/${MOC.id}`;
const REPORT_ROUTE = `POST /mocs/${MOC.id}/abuse-reports`;

async function renderDetail({ isSignedIn = true, moc = MOC } = {}) {
  const app = await renderScreen(<MocDetailScreen mocId={MOC.id} />, {
    isSignedIn,
    prepare({ server }) {
      server.setResponse(DETAIL_ROUTE, moc);
      server.setResponse('GET /me/part-coverage', {
        requiredQuantity: 18,
        ownedQuantity: 12,
        parts: [{ item: BRICK, colorId: 19, ownedQuantity: 12, missingQuantity: 6 }],
      });
    },
  });
  await screen.findByText(moc.title);
  return app;
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function chooseMenuAction(name: RegExp) {
  await pressButton('More');
  await pressButton(name);
}

describe('a published MOC', () => {
  it('links a part to the catalog', async () => {
    const app = await renderDetail();

    await pressButton(/Brick 1 x 4/);

    expect(app.getUrl()).toBe(`/items/${BRICK.id}`);
  });

  it('marks a part that the user lacks', async () => {
    await renderDetail();

    expect(await screen.findByText('Need 6')).toBeOnTheScreen();
  });

  it('shares the link to its public page', async () => {
    const { services } = await renderDetail();

    await pressButton('Share');

    expect(services.shareSheet.shareLink).toHaveBeenCalledWith({
      url: MOC.shareUrl,
      title: MOC.title,
    });
  });

  it('offers no instructions when it has none', async () => {
    await renderDetail();

    expect(screen.queryByRole('button', { name: 'View instructions' })).toBeNull();
  });
});

describe('a MOC that is not public', () => {
  it.each([
    [403, 'forbidden'],
    [404, 'not_found'],
  ] as const)('is not available after a %i', async (status, code) => {
    await renderScreen(<MocDetailScreen mocId={MOC.id} />, {
      prepare: ({ server }) => server.setError(DETAIL_ROUTE, status, code),
    });

    expect(await screen.findByText('This MOC is not available')).toBeOnTheScreen();
  });

  it('replaces the open view once the server refuses it', async () => {
    const app = await renderDetail({ isSignedIn: false });
    app.server.setError(DETAIL_ROUTE, 403, 'forbidden');

    await app.setOnline(false);
    await app.setOnline(true);

    expect(await screen.findByText('This MOC is not available')).toBeOnTheScreen();
  });

  it('has no share button for its builder', async () => {
    await renderDetail({ moc: { ...MOC, visibility: 'private', shareUrl: null } });

    expect(screen.getByText('Only you can see this MOC')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('reporting', () => {
  it('asks a guest to sign in', async () => {
    const app = await renderDetail({ isSignedIn: false });

    await chooseMenuAction(/Report this MOC/);

    expect(app.getUrl()).toBe('/sign-in');
  });

  it('requires a reason', async () => {
    await renderDetail();
    await chooseMenuAction(/Report this MOC/);

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  it('keeps the details when sending fails', async () => {
    const { server } = await renderDetail();
    server.setError(REPORT_ROUTE, 429, 'rate_limited');
    await chooseMenuAction(/Report this MOC/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Spam or a scam' }));
    await userEvent.type(screen.getByLabelText('Details (optional)'), 'An advert');

    await pressButton('Send report');

    expect(await screen.findByText(/too many/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('An advert');
  });
});

describe('blocking', () => {
  it("hides the builder's MOC", async () => {
    const { server } = await renderDetail();
    server.setHandler(`PUT /me/blocked-users/${MOC.builder.id}`, (context) => {
      server.setResponse(DETAIL_ROUTE, { ...MOC, isBuilderBlocked: true });
      return context.body(null, 204);
    });
    await chooseMenuAction(/Block Tomas Reyl/);

    await pressButton('Block');

    expect(await screen.findByText('You blocked Tomas Reyl')).toBeOnTheScreen();
    expect(screen.queryByText(MOC.description)).toBeNull();
  });
});
