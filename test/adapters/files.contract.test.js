import { File, Paths } from 'expo-file-system';

import { files as phoneFiles } from '@adapters/files';

import { createFakeFiles } from '../../dev/fakes/files';

function createCacheFile(text) {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write(text);
  return file.uri;
}

const createDataUri = (text) => `data:image/jpeg;base64,${btoa(text)}`;

describe.each([
  ['phone', phoneFiles, createCacheFile],
  ['in-memory', createFakeFiles(), createDataUri],
])('%s files', (_, files, createSourceUri) => {
  afterEach(() => files.remove('account'));

  test('writes text under parents that do not exist yet', async () => {
    await files.writeText('account/bundles/one.json', '−18,5 °C');

    expect(await files.readText('account/bundles/one.json')).toBe('−18,5 °C');
  });

  test('replaces the whole content of a file', async () => {
    await files.writeText('account/note.txt', 'a long first value');

    await files.writeText('account/note.txt', 'short');

    expect(await files.readText('account/note.txt')).toBe('short');
  });

  test('decodes base64 before writing', async () => {
    await files.writeBase64('account/signature.png', btoa('ink'));

    expect(await files.readText('account/signature.png')).toBe('ink');
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readText('account/missing.json')).rejects.toThrow();
  });

  test('imports a file and reports its size', async () => {
    const result = await files.importFile(createSourceUri('pixels'), 'account/photos/one.jpg');

    expect(result).toEqual({ bytes: 6 });
    expect(await files.readText('account/photos/one.jpg')).toBe('pixels');
  });

  test('imports over an existing file', async () => {
    await files.writeText('account/one.jpg', 'old');

    await files.importFile(createSourceUri('new'), 'account/one.jpg');

    expect(await files.readText('account/one.jpg')).toBe('new');
  });

  test('reports whether a file or a directory exists', async () => {
    await files.writeText('account/photos/one.jpg', 'x');

    expect(await files.exists('account/photos/one.jpg')).toBe(true);
    expect(await files.exists('account/photos')).toBe(true);
    expect(await files.exists('account/photos/two.jpg')).toBe(false);
  });

  test('lists nested files with document-relative paths and sizes', async () => {
    await files.writeText('account/guide.json', '12');
    await files.writeText('account/photos/one.jpg', '123');

    const entries = await files.list('account');

    expect(entries).toHaveLength(2);
    expect(entries).toContainEqual({ path: 'account/guide.json', bytes: 2 });
    expect(entries).toContainEqual({ path: 'account/photos/one.jpg', bytes: 3 });
  });

  test('lists a missing directory as empty', async () => {
    expect(await files.list('account/missing')).toEqual([]);
  });

  test('removes a directory but not a sibling whose name extends it', async () => {
    await files.writeText('account/photos/one.jpg', 'x');
    await files.writeText('account/photos-index.json', 'x');

    await files.remove('account/photos');

    expect(await files.list('account')).toEqual([{ path: 'account/photos-index.json', bytes: 1 }]);
  });

  test('removes a single file', async () => {
    await files.writeText('account/one.jpg', 'x');

    await files.remove('account/one.jpg');

    expect(await files.exists('account/one.jpg')).toBe(false);
  });

  test('accepts the removal of a missing path', async () => {
    await expect(files.remove('account/missing')).resolves.toBeUndefined();
  });
});
