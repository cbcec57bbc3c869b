import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildItem } from '@/dev/testing/buildItem';
import { buildPickedPhoto } from '@/dev/testing/buildPickedPhoto';
import { renderScreen } from '@/dev/testing/renderApp';
import { buildPhotoChanges } from '@/dev/testing/sync/startSyncDevice';
import { useFileDraft } from '@/hooks/useFileDraft';
import { saveCopies } from '@/redux/sync/saveRecords';
import { synchronize } from '@/redux/sync/synchronize';

import { PhotoStrip } from './PhotoStrip';

const COPY_ID = 'copy-1';

function CopyPhotos() {
  const draft = useFileDraft({ ownerType: 'copy', ownerId: COPY_ID, mediaRole: 'photo' });
  return <PhotoStrip draft={draft} />;
}

const renderStrip = () => renderScreen(<CopyPhotos />, { isSignedIn: true });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const listShownUris = () =>
  screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const buildPhotos = (services, count) =>
  Array.from({ length: count }, () => buildPickedPhoto(services));

async function pickFromLibrary({ photoPicker }, photos) {
  photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', photos });
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

async function renderWithSavedPhoto(prepareServer) {
  let photo;
  return renderScreen(<CopyPhotos />, {
    isSignedIn: true,
    prepare: ({ server, services }) => {
      photo = { ...buildPickedPhoto(services), id: 'photo-1' };
      prepareServer(server);
    },
    prepareStore: async (store) => {
      const fileChanges = buildPhotoChanges({ addedFiles: [photo] });
      await store.dispatch(saveCopies([{ id: COPY_ID, item: buildItem() }], { fileChanges }));
      void store.dispatch(synchronize());
    },
  });
}

it('resizes a picked photo to 2048 px', async () => {
  const { services } = await renderStrip();
  const [original, resized] = buildPhotos(services, 2);
  services.photoResizer.resizePhoto.mockResolvedValueOnce(resized);

  await pickFromLibrary(services, [original]);

  await waitFor(() => expect(listShownUris()).toEqual([resized.uri]));
  expect(services.photoResizer.resizePhoto).toHaveBeenCalledWith(original, 2048);
});

it('keeps the original when the device cannot resize it', async () => {
  const { services } = await renderStrip();
  const photo = { ...buildPickedPhoto(services), mimeType: 'image/heic' };
  services.photoResizer.resizePhoto.mockRejectedValueOnce(new Error('cannot decode'));

  await pickFromLibrary(services, [photo]);

  await waitFor(() => expect(listShownUris()).toEqual([photo.uri]));
});

it.each([
  [{ sizeBytes: 16 * 1024 * 1024 }, /larger than 15 MB/],
  [{ mimeType: 'image/gif' }, /use a JPEG, PNG or HEIC/],
])('explains why a file with %j is not added', async (overrides, expectedMessage) => {
  const { services } = await renderStrip();

  await pickFromLibrary(services, [{ ...buildPickedPhoto(services), ...overrides }]);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('0/20')).toBeOnTheScreen();
});

it('limits the library selection to the slots that are left', async () => {
  const { services } = await renderStrip();
  await pickFromLibrary(services, buildPhotos(services, 3));
  await screen.findByText('3/20');

  await pickFromLibrary(services, []);

  expect(services.photoPicker.pickPhotos).toHaveBeenLastCalledWith(17);
});

it('stops at 20 photos and disables the add button', async () => {
  const { services } = await renderStrip();

  await pickFromLibrary(services, buildPhotos(services, 21));

  expect(await screen.findByText('20/20')).toBeOnTheScreen();
  expect(screen.getByText('There was no room for 1 file.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});

it('offers the settings when camera access is denied', async () => {
  const { services } = await renderStrip();
  services.photoPicker.takePhoto.mockResolvedValueOnce({ status: 'permission_denied' });

  await pressButton('Add photos');
  await pressButton('Take a photo');
  await screen.findByText('Camera access is off');
  await pressButton('Open settings');

  expect(services.settingsLauncher.openAppSettings).toHaveBeenCalled();
});

it('moves the chosen cover to the front', async () => {
  const { services } = await renderStrip();
  const [first, second, third] = buildPhotos(services, 3);
  await pickFromLibrary(services, [first, second, third]);

  await pressButton('Open photo 3');
  await pressButton('Use as cover');

  await waitFor(() => expect(listShownUris()).toEqual([third.uri, first.uri, second.uri]));
});

it('moves a photo one step', async () => {
  const { services } = await renderStrip();
  await pickFromLibrary(services, buildPhotos(services, 3));

  await pressButton('Open photo 1');
  await pressButton('Move later');

  expect(await screen.findByText('Photo 2 of 3')).toBeOnTheScreen();
});

it('removes a photo', async () => {
  const { services } = await renderStrip();
  const [first, second] = buildPhotos(services, 2);
  await pickFromLibrary(services, [first, second]);

  await pressButton('Remove photo 1');

  expect(listShownUris()).toEqual([second.uri]);
});

it('marks a saved photo as pending while offline', async () => {
  await renderWithSavedPhoto((server) => server.setReachable(false));

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('shows progress during the upload', async () => {
  await renderWithSavedPhoto((server) =>
    server.setHandler('POST /media', () => new Promise(() => {})),
  );

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo 1' })).toBeOnTheScreen();
});

it('uploads a failed photo again on retry', async () => {
  const { server } = await renderWithSavedPhoto((fakeServer) =>
    fakeServer.setError('POST /media', 409, 'storage_limit_reached'),
  );
  await screen.findByText('Failed');
  server.resetRoute('POST /media');

  await pressButton('Retry uploading photo 1');

  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
});
