import { Directory, File, Paths } from 'expo-file-system';

import { files } from '@adapters/files';

afterEach(() => jest.restoreAllMocks());

test('an imported photo survives a purge of the cache directory', async () => {
  const captureDirectory = new Directory(Paths.cache, 'Camera');
  captureDirectory.create();
  const capture = new File(captureDirectory, 'capture.jpg');
  capture.write('pixels');
  await files.importFile(capture.uri, 'photos/one.jpg');

  captureDirectory.delete();

  expect(await files.readText('photos/one.jpg')).toBe('pixels');
});

test('a stored path resolves after an app update moves the document directory', async () => {
  await files.writeText('photos/two.jpg', 'pixels');
  const movedDirectory = new Directory(Paths.cache, 'updated-container');
  movedDirectory.create();
  await new Directory(Paths.document, 'photos').move(movedDirectory);

  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await new File(await files.getUri('photos/two.jpg')).text()).toBe('pixels');
});
