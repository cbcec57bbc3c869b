import { screen, userEvent } from '@testing-library/react-native';

import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';
import { renderApp } from '@/dev/testing/renderApp';
import { renderCopyRoute } from '@/dev/testing/renderCopyRoute';

async function saveNewCopy() {
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Copy added');
}

it('starts sealed when the route says so', async () => {
  const ownedCopy = buildCopy();
  const app = await renderCopyRoute(`/copies/new?itemId=${ownedCopy.itemId}&sealed=true`, [
    ownedCopy,
  ]);

  await saveNewCopy();

  expect(app.listCopies()).toContainEqual(
    expect.objectContaining({ sealed: true, completeness: 'complete' }),
  );
});

it("starts a lot in the route's color, including black", async () => {
  const ownedCopy = buildCopy({ item: buildItem({ type: 'part' }) });
  const app = await renderCopyRoute(`/copies/new?itemId=${ownedCopy.itemId}&colorId=0`, [
    ownedCopy,
  ]);

  await saveNewCopy();

  expect(app.listCopies()).toContainEqual(expect.objectContaining({ colorId: 0 }));
});

it('duplicates the condition of a copy but not its sale', async () => {
  const original = buildCopy({ wearGrade: 2, location: 'Loft', soldAt: '2026-01-05' });
  const app = await renderCopyRoute(`/copies/new?duplicateOf=${original.id}`, [original]);

  await saveNewCopy();

  expect(app.listCopies().filter((copy) => copy.id !== original.id)).toMatchObject([
    { wearGrade: 2, location: 'Loft', soldAt: null },
  ]);
});

it('offers no wishlist removal for an item that is not on it', async () => {
  const ownedCopy = buildCopy();
  await renderCopyRoute(`/copies/new?itemId=${ownedCopy.itemId}`, [ownedCopy]);

  await saveNewCopy();

  expect(screen.queryByRole('button', { name: 'Remove from wishlist' })).toBeNull();
});

it('offers a retry when the item cannot be loaded', async () => {
  const { id } = buildItem();

  await renderApp(`/copies/new?itemId=${id}`, {
    isSignedIn: true,
    prepare: ({ server }) => server.setError(`GET /catalog/${id}`, 500, 'internal_error'),
  });

  expect(await screen.findByText("Couldn't load – retry")).toBeOnTheScreen();
});
