import { screen, userEvent } from '@testing-library/react-native';

import { buildItem } from '@/dev/testing/buildItem';
import { readSharedFile } from '@/dev/testing/readSharedFile';
import { renderScreen } from '@/dev/testing/renderApp';
import { COPY_DEFAULTS } from '@/redux/sync/recordDefinitions';
import { saveCopies } from '@/redux/sync/saveRecords';

import { ExportScreen } from './ExportScreen';

const item = buildItem();

function renderExportScreen(copies, prepareServer = () => {}) {
  return renderScreen(<ExportScreen />, {
    isSignedIn: true,
    prepare({ server }) {
      server.addItems([item]);
      server.setHandler('GET /exports/collection.csv', (context) => context.text('number'));
      server.setResponse('GET /me/valuation', {
        currency: 'USD',
        computedAt: null,
        items: [],
        convertedPrices: [],
      });
      prepareServer(server);
    },
    prepareStore: (store) => store.dispatch(saveCopies(copies.map((copy) => ({ item, ...copy })))),
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

async function createReport(copies, prepareServer) {
  const app = await renderExportScreen(copies, prepareServer);
  await pressButton('Create PDF');
  return (await readSharedFile(app.services)).text;
}

it('offers to import when the collection is empty', async () => {
  await renderExportScreen([]);

  expect(await screen.findByRole('button', { name: 'Import a collection' })).toBeOnTheScreen();
});

describe('the spreadsheet', () => {
  it('is shared with a byte order mark', async () => {
    const app = await renderExportScreen([{}]);

    await pressButton('Export CSV');

    expect((await readSharedFile(app.services)).text).toBe('\uFEFFnumber');
  });

  it('is not shared without a warning while changes are pending', async () => {
    const app = await renderExportScreen([{}], (server) =>
      server.setError('PUT /copies', 503, 'service_unavailable'),
    );

    await pressButton('Export CSV');

    expect(await screen.findByText(/latest changes to 1 copy/)).toBeOnTheScreen();
    expect(app.services.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

describe('the report', () => {
  it('shows the condition and the price paid', async () => {
    const html = await createReport([
      { wearGrade: 3, purchasePrice: '0.00', purchaseCurrency: 'EUR' },
    ]);

    expect(html).toMatch(/Some wear.*€0\.00/);
  });

  it('states a wear grade once', async () => {
    const html = await createReport([{ wearGrade: 3 }]);

    expect(html.match(/Some wear/g)).toHaveLength(1);
  });

  it('leaves out sold copies', async () => {
    const html = await createReport([{}, { soldAt: '2026-01-01', location: 'Gone' }]);

    expect(html).not.toContain('Gone');
  });

  it('keeps markup in the text of a user as text', async () => {
    const html = await createReport([
      { notes: '<script>a</script>', location: '<script>b</script>' },
    ]);

    expect(html.match(/(?:<|&lt;)script/g)).toEqual(['&lt;script', '&lt;script']);
  });

  it('says how many photos could not be loaded', async () => {
    const photos = [{ id: 'missing', storageKey: 'missing', kind: 'image', sizeBytes: 1 }];
    const records = [
      { ...COPY_DEFAULTS, id: 'copy', itemId: item.id, item, photos, deletedAt: null },
    ];
    const page = { records, cursor: '1', hasMore: false, serverTime: new Date() };

    await createReport([], (server) => server.setResponse('GET /copies', page));

    expect(screen.getByText(/^1 photo couldn’t be included/)).toBeOnTheScreen();
  });
});
