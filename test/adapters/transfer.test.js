import { File, Paths, UploadType } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from '@adapters/backgroundTask';
import { files } from '@adapters/files';
import { transfer } from '@adapters/transfer';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'temporary' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: jest.fn(),
}));

const UPLOAD = {
  url: 'https://lineset.example/media',
  path: 'photos/one.jpg',
  fieldName: 'file',
  mimeType: 'image/jpeg',
  fields: { mediaId: 'one' },
  headers: { Authorization: 'Bearer token' },
};
const DOWNLOAD = { url: 'https://lineset.example/guide/images/a.png', path: 'guide/a.png' };

function failDownloadAfterPartialWrite(message) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    destination.write('partial');
    throw new Error(message);
  });
}

beforeEach(async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e9);
  await files.writeText(UPLOAD.path, 'pixels');
  await files.remove('guide');
});

afterEach(() => jest.restoreAllMocks());

describe('upload', () => {
  test('sends the file as multipart, with its fields and headers', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');

    await transfer.upload(UPLOAD);

    expect(upload).toHaveBeenCalledWith(
      UPLOAD.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: UPLOAD.fields,
        headers: UPLOAD.headers,
      }),
    );
  });

  test('uses a foreground session only while the background task runs', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    registerBackgroundTask(() => transfer.upload(UPLOAD));
    const [, runTask] = defineTask.mock.lastCall;

    await runTask();
    await transfer.upload(UPLOAD);

    const sessionTypes = upload.mock.calls.map(([, options]) => options.sessionType);
    expect(sessionTypes).toEqual(['foreground', 'background']);
  });

  test('resolves with the status and body of an error response', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '<html>' });

    expect(await transfer.upload(UPLOAD)).toEqual({ status: 413, body: '<html>' });
  });

  test('reports progress in bytes', async () => {
    const onProgress = jest.fn();

    await transfer.upload({ ...UPLOAD, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({ sentBytes: 6, totalBytes: 6 });
  });

  test('rejects with file_missing when the file is gone', async () => {
    await files.remove(UPLOAD.path);

    await expect(transfer.upload(UPLOAD)).rejects.toMatchObject({ code: 'file_missing' });
  });

  test('rejects when its signal is aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(transfer.upload({ ...UPLOAD, signal: controller.signal })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});

describe('download', () => {
  test('saves the file at its path and reports its size', async () => {
    const { bytes } = await transfer.download(DOWNLOAD);

    expect(bytes).toBeGreaterThan(0);
    expect(await files.list('guide')).toEqual([{ path: DOWNLOAD.path, bytes }]);
  });

  test('leaves no partial file after a failure', async () => {
    failDownloadAfterPartialWrite('Connection reset');

    await expect(transfer.download(DOWNLOAD)).rejects.toThrow('Connection reset');

    expect(await files.exists(DOWNLOAD.path)).toBe(false);
    expect(Paths.cache.list()).toEqual([]);
  });

  test.each([
    ['iOS', 'Unable to download a file: response has status 401'],
    ['Android', 'Unable to download a file: response has status: 401'],
  ])('reads the HTTP status from the %s error message', async (_, message) => {
    failDownloadAfterPartialWrite(message);

    await expect(transfer.download(DOWNLOAD)).rejects.toMatchObject({ status: 401 });
  });
});
