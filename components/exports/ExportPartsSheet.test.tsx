import { screen, userEvent } from '@testing-library/react-native';

import { readSharedFile } from '@/dev/testing/readSharedFile';
import { renderScreen } from '@/dev/testing/renderApp';

import { ExportPartsSheet } from './ExportPartsSheet';

const PARTS = [{ partItemId: 'brick', colorId: 4, quantity: 2 }];

function renderSheet() {
  return renderScreen(
    <ExportPartsSheet isOpen onClose={jest.fn()} listName="../Dockside Crane!" parts={PARTS} />,
  );
}

it('shares the chosen format in a file that is named after the list', async () => {
  const app = await renderSheet();
  app.server.setHandler('POST /exports/parts', (context) =>
    context.text(context.req.query('format')),
  );

  await userEvent.press(await screen.findByRole('radio', { name: /Rebrickable CSV/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Export' }));

  expect(await readSharedFile(app.services)).toEqual({
    name: 'dockside-crane.csv',
    text: 'rebrickable-csv',
  });
});

it('says so when there is no connection', async () => {
  const app = await renderSheet();
  await app.setOnline(false);

  await userEvent.press(await screen.findByRole('button', { name: 'Export' }));

  expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
});
