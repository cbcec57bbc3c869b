import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMediaFile, buildMocDetail } from '@/dev/testing/buildMocDetail';
import { renderScreen } from '@/dev/testing/renderApp';

import { InstructionsScreen } from './InstructionsScreen';

const PDF = buildMediaFile('pdf');
const PDF_ROUTE = `GET /media/${PDF.storageKey}`;
const IMAGES = [buildMediaFile(), buildMediaFile()];

function renderInstructions(instructions, { isPdfServed = true } = {}) {
  const moc = buildMocDetail({ instructions });
  return renderScreen(<InstructionsScreen mocId={moc.id} />, {
    prepare({ server }) {
      server.setResponse(`GET /mocs/${moc.id}`, moc);
      if (isPdfServed) {
        server.setHandler(PDF_ROUTE, (context) => context.body('%PDF'));
      }
    },
  });
}

it('keeps the screen awake until it is left', async () => {
  const { services } = await renderInstructions(IMAGES);
  await screen.findByText('Page 1 of 2');
  expect(services.keepAwake.activateKeepAwake).toHaveBeenCalled();

  await act(async () => router.replace('/gallery'));

  expect(services.keepAwake.deactivateKeepAwake).toHaveBeenCalled();
});

it('steps to the last image', async () => {
  await renderInstructions(IMAGES);

  await userEvent.press(await screen.findByRole('button', { name: 'Next page' }));

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('switches from the images to the PDF', async () => {
  await renderInstructions([...IMAGES, PDF]);

  await userEvent.press(await screen.findByText('PDF'));

  expect(await screen.findByText(/PDF viewer/)).toBeOnTheScreen();
});

it('removes the downloaded PDF when it is left', async () => {
  const { services } = await renderInstructions([PDF]);
  await screen.findByText(/PDF viewer/);
  expect(services.files.size).toBe(1);

  await act(async () => router.replace('/gallery'));

  expect(services.files.size).toBe(0);
});

it('downloads the PDF again with Retry', async () => {
  const { server } = await renderInstructions([PDF], { isPdfServed: false });
  await screen.findByText("Couldn't load – retry");
  server.setHandler(PDF_ROUTE, (context) => context.body('%PDF'));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/PDF viewer/)).toBeOnTheScreen();
});
