import { startTestApp } from '@/dev/testing/startTestApp';
import { toApiError } from '@/lib/apiError';
import { uploadFile } from '@/lib/uploadFile';
import { selectUser } from '@/redux/slices/sessionSlice';

function uploadPhoto({ store, services }) {
  return store.dispatch((_dispatch, _getState, { httpClient }) =>
    uploadFile(httpClient, services.fileUploader, {
      path: '/media',
      fileUri: services.writeFile('file:///picked.jpg', 'bytes'),
      mimeType: 'image/jpeg',
      fields: { id: 'photo-1' },
    }),
  );
}

it('uploads as the signed-in user and resolves with the parsed body', async () => {
  const app = await startTestApp({ isSignedIn: true });

  expect(await uploadPhoto(app)).toEqual({ storageKey: 'photo-1' });
});

it("rejects with the server's error code", async () => {
  const app = await startTestApp({ isSignedIn: true });
  app.server.setError('POST /media', 413, 'file_too_large');

  expect(await uploadPhoto(app).catch(toApiError)).toEqual({ status: 413, code: 'file_too_large' });
});

it('rejects with network_error when no response arrives', async () => {
  const app = await startTestApp({ isSignedIn: true });
  app.setOnline(false);

  expect(await uploadPhoto(app).catch(toApiError)).toEqual({ status: null, code: 'network_error' });
});

it('ends the session after a 401', async () => {
  const app = await startTestApp({ isSignedIn: true });
  app.server.setError('POST /media', 401, 'unauthenticated');

  await uploadPhoto(app).catch(toApiError);

  expect(selectUser(app.store.getState())).toBeNull();
});
