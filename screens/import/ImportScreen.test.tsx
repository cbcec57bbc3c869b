import { screen, userEvent } from '@testing-library/react-native';

import {
  buildImportPreview,
  buildImportRow,
  buildImportRowError,
  preparePickedDocument,
} from '@/dev/testing/buildImportPreview';
import { buildItem } from '@/dev/testing/buildItem';
import { readSharedFile } from '@/dev/testing/readSharedFile';
import { renderScreen } from '@/dev/testing/renderApp';
import { selectCopies, selectWishlistEntries } from '@/redux/selectors/records';
import { saveCopies } from '@/redux/sync/saveRecords';

import { ImportScreen } from './ImportScreen';

const IMPORT_ROUTE = 'POST /imports/collection';
const explorer = buildItem();
const bonsai = buildItem({ number: '10281-1', name: 'Bonsai Tree' });
const explorerRow = buildImportRow({ item: explorer });

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function renderImportScreen({ ownedItems = [], sizeBytes = 5 } = {}) {
  return renderScreen(<ImportScreen />, {
    isSignedIn: true,
    prepare({ server, services }) {
      server.addItems([explorer, bonsai]);
      preparePickedDocument(services, sizeBytes);
    },
    prepareStore: (store) => store.dispatch(saveCopies(ownedItems.map((item) => ({ item })))),
  });
}

async function openPreview(preview, options = {}) {
  const app = await renderImportScreen(options);
  app.server.setResponse(IMPORT_ROUTE, buildImportPreview(preview));
  await pressButton('Choose a file');
  await screen.findByText('Import preview');
  return { ...app, getCopies: () => selectCopies(app.store.getState()) };
}

it('invites a guest to sign in', async () => {
  await renderScreen(<ImportScreen />);

  expect(await screen.findByText('Sign in to import')).toBeOnTheScreen();
});

it('saves nothing before the confirmation', async () => {
  const app = await openPreview({ rows: [explorerRow] });

  expect(app.getCopies()).toEqual([]);
});

it('sends a wanted row to the wishlist', async () => {
  const app = await openPreview({ rows: [{ ...explorerRow, isWishlist: true }] });

  await pressButton('Add 1 to wishlist');
  await screen.findByText('1 item added to your wishlist');

  expect(selectWishlistEntries(app.store.getState())).toMatchObject([{ itemId: explorer.id }]);
});

it('skips an owned item until it is ticked', async () => {
  await openPreview({ rows: [explorerRow] }, { ownedItems: [explorer] });
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Import Galaxy Explorer' }));

  expect(screen.getByRole('button', { name: 'Import 1 copy' })).toBeEnabled();
});

it('removes only the imported copies on undo', async () => {
  const app = await openPreview({ rows: [explorerRow] }, { ownedItems: [bonsai] });
  await pressButton('Import 1 copy');

  await pressButton('Undo import');
  await screen.findByText('Import undone');

  expect(app.getCopies()).toMatchObject([{ itemId: bonsai.id }]);
});

it('imports the suggested items after "Accept all suggestions"', async () => {
  const app = await openPreview({
    rowErrors: [buildImportRowError({ suggestions: [bonsai], quantity: 2 })],
  });

  await pressButton('Accept all suggestions');
  await pressButton('Import 2 copies');
  await screen.findByText('2 copies added');

  expect(app.getCopies()).toMatchObject([{ itemId: bonsai.id }, { itemId: bonsai.id }]);
});

it('keeps skipped rows in view after "Skip all"', async () => {
  await openPreview({ rowErrors: [buildImportRowError()] });

  await pressButton('Skip all');

  expect(await screen.findByRole('heading', { name: 'Skipped' })).toBeOnTheScreen();
});

it('shares the unmatched rows below their header', async () => {
  const app = await openPreview({ rows: [explorerRow], rowErrors: [buildImportRowError()] });

  await pressButton('Save unmatched rows');

  expect((await readSharedFile(app.services)).text).toBe('\uFEFFNumber,Name\r\n1O281,Bonsai\r\n');
});

it('imports a price that the user corrected', async () => {
  const app = await openPreview({
    rowErrors: [buildImportRowError({ code: 'invalid_price', suggestions: [bonsai] })],
  });

  await pressButton('Edit: 1O281 Bonsai');
  await userEvent.type(await screen.findByLabelText('Price paid'), '12,99');
  await pressButton('Use this');
  await pressButton('Import 1 copy');
  await screen.findByText('1 copy added');

  expect(app.getCopies()).toMatchObject([{ purchasePrice: '12.99', purchaseCurrency: 'USD' }]);
});

it('does not import while a question is unanswered', async () => {
  const question = {
    field: 'dateOrder',
    options: ['day_first'],
    selectedOption: null,
    lineNumber: 2,
    exampleText: '01/02/2024',
  };

  await openPreview({ rows: [explorerRow], questions: [question] });

  expect(screen.getByRole('button', { name: 'Import 1 copy' })).toBeDisabled();
});

it('does not import more copies than the account can hold', async () => {
  await openPreview({ rows: [explorerRow], maxCopyCount: 1 }, { ownedItems: [bonsai] });

  expect(screen.getByRole('button', { name: 'Import 1 copy' })).toBeDisabled();
});

it('keeps the preview when the device cannot save', async () => {
  const app = await openPreview({ rows: [explorerRow] });
  jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk is full'));

  await pressButton('Import 1 copy');

  expect(await screen.findByText(/Nothing was imported/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 copy' })).toBeEnabled();
});

it('names the cause and the line of a refused file', async () => {
  const app = await renderImportScreen();
  const error = { code: 'file_unreadable', fields: { cause: 'unclosed_quote', lineNumber: '12' } };
  app.server.setHandler(IMPORT_ROUTE, (context) => context.json({ error }, 400));

  await pressButton('Choose a file');

  expect(await screen.findByText(/^Line 12: A quotation mark/)).toBeOnTheScreen();
});

it('refuses a file above the size limit without uploading it', async () => {
  const app = await renderImportScreen({ sizeBytes: 51 * 1024 * 1024 });

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(app.server.requests.map(({ route }) => route)).not.toContain(IMPORT_ROUTE);
});
