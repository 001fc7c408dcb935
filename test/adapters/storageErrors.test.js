import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { files } from '@adapters/files';
import { keyValueStorage } from '@adapters/keyValueStorage';

function failFileWrites({ message, availableBytes }) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableBytes);
  return jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

test("reports Android's ENOSPC as storage_full", async () => {
  failFileWrites({
    message: 'write failed: ENOSPC (No space left on device)',
    availableBytes: 1e9,
  });

  await expect(files.writeText('a.json', '{}')).rejects.toMatchObject({ code: 'storage_full' });
});

test('reports a localized error as storage_full when the disk has no space', async () => {
  failFileWrites({ message: 'No se puede guardar el archivo', availableBytes: 4096 });

  await expect(files.writeText('a.json', '{}')).rejects.toMatchObject({ code: 'storage_full' });
});

test('rethrows any other write error unchanged', async () => {
  failFileWrites({ message: 'Permission denied', availableBytes: 1e9 });

  await expect(files.writeText('a.json', '{}')).rejects.toThrow(/^Permission denied$/);
});

test("reports AsyncStorage's full database, which arrives in an array, as storage_full", async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce([
    new Error('database or disk is full (code 13 SQLITE_FULL)'),
  ]);

  await expect(keyValueStorage.setItems([['a', '1']])).rejects.toMatchObject({
    code: 'storage_full',
  });
});
