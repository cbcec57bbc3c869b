import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildBagCodeEntry } from '@/dev/testing/buildBagCodeEntry';
import { buildItem } from '@/dev/testing/buildItem';
import { buildGradeRange, buildValuation } from '@/dev/testing/buildValuation';
import { renderScreen } from '@/dev/testing/renderApp';
import { selectCopies } from '@/redux/selectors/records';
import { saveCopies, saveWishlistEntries } from '@/redux/sync/saveRecords';
import { synchronize } from '@/redux/sync/synchronize';

import { CollectionScreen } from './CollectionScreen';

const SET = buildItem();
const MINIFIG = buildItem({ type: 'minifig', number: 'fig-1', name: 'Harpy' });
const VALUATION = buildValuation([{ item: SET, used: [40, 65], sealed: [72, 95] }]);
const BAG_CODE_ENTRY = buildBagCodeEntry('6472340', 'Goatherd', {
  valueRanges: [{ ...buildGradeRange('new_sealed', [5, 8]), currency: 'USD', computedAt: null }],
});
const TWO_COPIES = [
  { item: SET, wearGrade: 3 },
  { item: MINIFIG, wearGrade: 1 },
];

function renderCollection(drafts, wishlistDrafts = []) {
  return renderScreen(<CollectionScreen />, {
    isSignedIn: true,
    prepare({ server }) {
      server.addItems([SET, MINIFIG]);
      server.setResponse('GET /me/valuation', VALUATION);
      server.setResponse('GET /catalog/bag-codes', { items: [BAG_CODE_ENTRY] });
    },
    async prepareStore(store) {
      await store.dispatch(saveCopies(drafts));
      await store.dispatch(saveWishlistEntries(wishlistDrafts));
    },
  });
}

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function selectAllCopies() {
  await press('button', 'More');
  await press('button', /Select copies/);
  await press('button', 'Select all');
}

async function confirmSheet(title, buttonName) {
  await userEvent.press(
    within(await screen.findByLabelText(title)).getByRole('button', { name: buttonName }),
  );
}

it('invites a guest to sign in', async () => {
  await renderScreen(<CollectionScreen />);

  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

it('says that the collection is empty', async () => {
  await renderCollection([]);

  expect(
    await screen.findByText('Your collection is empty – add a copy from the catalogue or scanner'),
  ).toBeOnTheScreen();
});

it('does not call the collection empty when its first pull fails', async () => {
  await renderScreen(<CollectionScreen />, {
    isSignedIn: true,
    prepare: ({ server }) => server.setError('GET /copies', 500, 'internal_error'),
  });

  expect(await screen.findByText("Couldn't load – retry")).toBeOnTheScreen();
  expect(screen.queryByText(/Your collection is empty/)).not.toBeOnTheScreen();
});

it('says how many copies the total covers', async () => {
  await renderCollection(TWO_COPIES);

  expect(await screen.findByText('1 of 2 copies valued')).toBeOnTheScreen();
});

it('shows the total paid when no copy has a range', async () => {
  await renderCollection([{ item: MINIFIG, purchasePrice: '12.00', purchaseCurrency: 'USD' }]);

  expect(await screen.findByText('$12')).toBeOnTheScreen();
  expect(screen.getByText('Total paid')).toBeOnTheScreen();
});

it('narrows the list and the total to a filter', async () => {
  await renderCollection(TWO_COPIES);

  await press('button', 'Type');
  await press('radio', 'Sets');

  expect(await screen.findByText('1 of 1 copy valued')).toBeOnTheScreen();
  expect(screen.queryByText('Harpy')).not.toBeOnTheScreen();
});

it('offers to clear a search that matches nothing', async () => {
  await renderCollection(TWO_COPIES);
  await userEvent.paste(await screen.findByRole('searchbox'), 'castle');

  await press('button', 'Clear search and filters');

  expect(await screen.findByText('Harpy')).toBeOnTheScreen();
});

it('keeps the total under an offline banner', async () => {
  const app = await renderCollection(TWO_COPIES);
  await screen.findByText('1 of 2 copies valued');

  await app.setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 copies valued')).toBeOnTheScreen();
});

it('lists a sold copy with its gain under Sold', async () => {
  const prices = {
    purchasePrice: '40.00',
    purchaseCurrency: 'USD',
    salePrice: '55.00',
    saleCurrency: 'USD',
  };
  await renderCollection([{ item: SET, soldAt: '2026-03-14', ...prices }]);

  await press('radio', 'Sold');

  expect(
    within(await screen.findByRole('button', { name: /Galaxy Explorer/ })).getByText('+$15'),
  ).toBeOnTheScreen();
});

it('restores a removed wishlist entry with its notes on undo', async () => {
  await renderCollection([], [{ item: SET, notes: 'Birthday' }]);
  await press('radio', 'Wishlist');
  await press('button', 'Remove from wishlist');

  await press('button', 'Undo');

  expect(await screen.findByText('Birthday')).toBeOnTheScreen();
});

it('does not delete a selected copy that the search hides', async () => {
  const { store } = await renderCollection(TWO_COPIES);
  await selectAllCopies();
  await userEvent.paste(screen.getByRole('searchbox'), 'harpy');

  await press('button', 'Delete');
  await confirmSheet('Delete 1 copy?', 'Delete');

  await waitFor(() => expect(selectCopies(store.getState())).toMatchObject([{ itemId: SET.id }]));
});

it('keeps the sheet open with an error when storage fails', async () => {
  const { services } = await renderCollection(TWO_COPIES);
  await selectAllCopies();
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await press('button', 'Delete');
  await confirmSheet('Delete 2 copies?', 'Delete');

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
});

it('values a figure that was scanned offline from the bag code table', async () => {
  const app = await renderCollection(TWO_COPIES);
  await screen.findByText('1 of 2 copies valued');
  await app.setOnline(false);

  await act(() => app.store.dispatch(saveCopies([{ item: BAG_CODE_ENTRY.item, sealed: true }])));

  expect(await screen.findByText('$45–73')).toBeOnTheScreen();
});

it("leaves selection mode on Android's back button", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderCollection(TWO_COPIES);
  const copyRow = await screen.findByRole('button', { name: /^Wear 3/ });
  jest.replaceProperty(Platform, 'OS', 'android');
  await userEvent.longPress(copyRow);
  await screen.findByText('1 selected');

  await act(async () => addBackListener.mock.lastCall?.[1]());

  expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
});

describe('one edit', () => {
  async function renderOfflineCollection() {
    const app = await renderCollection(TWO_COPIES);
    await screen.findByText('1 of 2 copies valued');
    await act(() => app.store.dispatch(synchronize()));
    await app.setOnline(false);
    const copy = selectCopies(app.store.getState()).find(({ itemId }) => itemId === SET.id);
    const editCopy = (fields) =>
      act(() => app.store.dispatch(saveCopies([{ ...copy, ...fields }])));
    return { editCopy };
  }

  it('renders no row but its own', async () => {
    const { editCopy } = await renderOfflineCollection();
    const rowTexts = ['Galaxy Explorer', 'Wear 3', 'Harpy', 'Wear 1'];
    // An element keeps the identity of its props until its component renders again.
    const previousProps = rowTexts.map((text) => screen.getByText(text).props);

    await editCopy({ location: 'Attic' });

    expect(
      rowTexts.filter((text, index) => screen.getByText(text).props !== previousProps[index]),
    ).toEqual(['Wear 3']);
  });

  it("updates the total and its item's value", async () => {
    const { editCopy } = await renderOfflineCollection();

    await editCopy({ sealed: true });

    expect(screen.getAllByText('$72–95')).toHaveLength(2);
  });
});
