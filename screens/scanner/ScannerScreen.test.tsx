import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { buildBagCodeEntry } from '@/dev/testing/buildBagCodeEntry';
import { renderScreen } from '@/dev/testing/renderApp';
import { selectCopies, selectWishlistEntries } from '@/redux/selectors/records';
import { saveCopies, saveWishlistEntries } from '@/redux/sync/saveRecords';

import { ScannerScreen } from './ScannerScreen';

const mockReadPermission = jest.fn();

jest.mock('expo-haptics');
jest.mock('expo-camera', () => {
  const { createPermissionHook, PermissionStatus } = jest.requireActual('expo-modules-core');
  const readPermission = async () => mockReadPermission();
  return {
    PermissionStatus,
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({
      getMethod: readPermission,
      requestMethod: readPermission,
    }),
  };
});

const DETECTIVE = buildBagCodeEntry('6472866', 'Film Noir Detective');
const HARPY = buildBagCodeEntry('6471963', 'Harpy', { isConfirmed: false });

function setPermission(status: 'granted' | 'denied') {
  mockReadPermission.mockReturnValue({ status, granted: status === 'granted' });
}

function renderScanner(options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(<ScannerScreen />, {
    prepare({ server }) {
      server.setResponse('GET /catalog/bag-codes', { items: [DETECTIVE, HARPY] });
      server.addItems([DETECTIVE.item, DETECTIVE.boxedSet!, HARPY.item]);
    },
    ...options,
  });
}

async function scanCode(data: string, raw?: string) {
  const camera = await screen.findByTestId('camera');
  await act(() => camera.props.onBarcodeScanned({ data, raw }));
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('granted');
});

describe('a scan', () => {
  it('ignores whitespace around the code', async () => {
    await renderScanner();

    await scanCode(' 6472866\n');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });

  it("matches Android's raw text rather than its display value", async () => {
    await renderScanner();

    await scanCode('647-2866', '6472866');

    expect(screen.getByText('Film Noir Detective')).toBeOnTheScreen();
  });

  it('signals once for repeated reads', async () => {
    const { services } = await renderScanner();
    services.clock.getCurrentTime = () => 0;

    await scanCode('6472866');
    await scanCode('6472866');

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('opens Item Detail from the card', async () => {
    const app = await renderScanner();
    await scanCode('6472866');

    await pressButton(/Film Noir Detective/);

    expect(app.getUrl()).toBe(`/items/${DETECTIVE.item.id}`);
  });

  it('marks an unconfirmed code', async () => {
    await renderScanner();

    await scanCode('6471963');

    expect(screen.getByText('Not yet confirmed')).toBeOnTheScreen();
  });

  it('counts a copy of the boxed set as owned', async () => {
    const drafts = [{ item: DETECTIVE.item }, { item: DETECTIVE.boxedSet! }];
    await renderScanner({
      isSignedIn: true,
      prepareStore: (store) => store.dispatch(saveCopies(drafts)),
    });

    await scanCode('6472866');

    expect(screen.getByText('You own 2')).toBeOnTheScreen();
  });

  it('explains a six-digit code', async () => {
    await renderScanner();

    await scanCode('014530');

    expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
    expect(screen.getByText(/older box/)).toBeOnTheScreen();
  });

  it('says that an unknown code could not be checked offline', async () => {
    const app = await renderScanner();
    await app.setOnline(false);

    await scanCode('6900001');

    expect(screen.getByText("Couldn't check this code")).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('turns the torch on', async () => {
    await renderScanner();

    await pressButton('Turn torch on');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  it('starts slightly zoomed in', async () => {
    await renderScanner();
    expect((await screen.findByTestId('camera')).props.zoom).toBeGreaterThan(0);

    await pressButton('Zoom out');

    expect(screen.getByTestId('camera')).toHaveProp('zoom', 0);
  });

  it('is released when the screen loses focus', async () => {
    await renderScanner();
    await screen.findByTestId('camera');

    await act(async () => router.push('/series'));

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('explains a failed start', async () => {
    await renderScanner();

    fireEvent(await screen.findByTestId('camera'), 'mountError');

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  });

  it('starts when the user returns from settings with access granted', async () => {
    setPermission('denied');
    await renderScanner();
    await pressButton('Open settings');

    setPermission('granted');
    await act(async () =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});

describe('the tray', () => {
  async function addDetective() {
    await scanCode('6472866');
    await pressButton(/^Scanned boxes/);
    await pressButton('Add 1 sealed copy');
  }

  it('keeps its boxes when the save fails', async () => {
    const { services } = await renderScanner({ isSignedIn: true });
    await scanCode('6472866');
    await pressButton(/^Scanned boxes/);
    jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await pressButton('Add 1 sealed copy');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByText('1 scanned')).toBeOnTheScreen();
  });

  it('adds a box as a sealed copy of its figure', async () => {
    const { store } = await renderScanner({ isSignedIn: true });

    await addDetective();

    await screen.findByText('Added 1 sealed copy');
    expect(selectCopies(store.getState())).toMatchObject([
      { itemId: DETECTIVE.item.id, sealed: true },
    ]);
  });

  it('tells an offline guest that adding needs a connection', async () => {
    const app = await renderScanner();
    await scanCode('6472866');
    await app.setOnline(false);

    await pressButton(/^Scanned boxes/);

    expect(await screen.findByText('Connect and sign in to add these')).toBeOnTheScreen();
  });

  it('restores cleared boxes on Undo', async () => {
    await renderScanner();
    await scanCode('6472866');
    await pressButton(/^Scanned boxes/);
    await pressButton('Clear the list');
    expect(screen.queryByText('1 scanned')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('1 scanned')).toBeOnTheScreen();
  });

  it('offers to remove an added figure from the wishlist', async () => {
    const { store } = await renderScanner({
      isSignedIn: true,
      prepareStore: ({ dispatch }) => dispatch(saveWishlistEntries([{ item: DETECTIVE.item }])),
    });
    await addDetective();
    await screen.findByText('Added 1 sealed copy');

    await pressButton('Remove from wishlist');

    await waitFor(() => expect(selectWishlistEntries(store.getState())).toEqual([]));
  });
});
