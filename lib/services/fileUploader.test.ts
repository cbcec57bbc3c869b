import { createUploadTask } from 'expo-file-system/legacy';

import { fileUploader } from './fileUploader';

jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: { FOREGROUND: 'foreground' },
  FileSystemUploadType: { MULTIPART: 'multipart' },
  createUploadTask: jest.fn(),
}));

function startUpload(resultPromise = new Promise(() => {})) {
  const task = { uploadAsync: () => resultPromise, cancelAsync: jest.fn() };
  createUploadTask.mockReturnValue(task);
  const onProgress = jest.fn();
  const upload = fileUploader.uploadFile({ url: '/media', fields: { id: '1' }, onProgress });
  const [, , options, reportProgress] = createUploadTask.mock.lastCall;
  return { upload, task, options, reportProgress, onProgress };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a multipart body in a foreground session', () => {
  expect(startUpload().options).toMatchObject({
    uploadType: 'multipart',
    sessionType: 'foreground',
    fieldName: 'file',
    parameters: { id: '1' },
  });
});

it('resolves with an error status', async () => {
  const { upload } = startUpload(Promise.resolve({ status: 415, body: '{}' }));

  expect(await upload).toEqual({ status: 415, body: '{}' });
});

it('reports progress as a fraction', () => {
  const { reportProgress, onProgress } = startUpload();

  reportProgress({ totalBytesSent: 25, totalBytesExpectedToSend: 100 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('cancels an upload that stalls for 60 s', async () => {
  const { upload, task } = startUpload();

  jest.advanceTimersByTime(60_000);

  await expect(upload).rejects.toThrow('no progress');
  expect(task.cancelAsync).toHaveBeenCalled();
});

it('lets a slow upload continue while it makes progress', () => {
  const { task, reportProgress } = startUpload();

  jest.advanceTimersByTime(50_000);
  reportProgress({ totalBytesSent: 1, totalBytesExpectedToSend: 100 });
  jest.advanceTimersByTime(50_000);

  expect(task.cancelAsync).not.toHaveBeenCalled();
});
