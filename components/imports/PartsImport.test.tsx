import { screen, userEvent } from '@testing-library/react-native';

import {
  buildImportPreview,
  buildImportRow,
  buildImportRowError,
  preparePickedDocument,
} from '@/dev/testing/buildImportPreview';
import { buildItem } from '@/dev/testing/buildItem';
import { renderScreen } from '@/dev/testing/renderApp';

import { PartsImport } from './PartsImport';

const brick = buildItem({ type: 'part', number: '3001', name: 'Brick 2 x 4' });
const redBricks = buildImportRow({ item: brick, colorId: 4, quantity: 15 });

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openPreview(preview, existingParts = []) {
  const onImport = jest.fn();
  await renderScreen(
    <PartsImport existingParts={existingParts} onImport={onImport} onClose={jest.fn()} />,
    {
      isSignedIn: true,
      prepare({ server, services }) {
        server.setResponse('POST /imports/parts', buildImportPreview(preview));
        preparePickedDocument(services);
      },
    },
  );
  await pressButton('Choose a file');
  return onImport;
}

it('returns the parts that are not in the list yet', async () => {
  const blueBricks = { ...redBricks, colorId: 1, quantity: 2 };
  const onImport = await openPreview({ rows: [redBricks, blueBricks] }, [
    { partItemId: brick.id, colorId: 4 },
  ]);

  await pressButton('Add 2 parts');

  expect(onImport).toHaveBeenCalledWith([
    { item: brick, partItemId: brick.id, colorId: 1, quantity: 2 },
  ]);
});

it('asks for a color before it accepts a row without one', async () => {
  await openPreview({
    rowErrors: [buildImportRowError({ code: 'unknown_color', suggestions: [brick] })],
  });

  await pressButton(/^Choose: /);
  await pressButton('Use this');

  expect(await screen.findByText('Choose a colour for this part')).toBeOnTheScreen();
});

it('names a part whose quantity exceeds the limit of a list', async () => {
  await openPreview({ rows: [{ ...redBricks, quantity: 10_000 }] });

  expect(await screen.findByText(/Untick Brick 2 x 4/)).toBeOnTheScreen();
});
