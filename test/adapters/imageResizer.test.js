import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from '@adapters/imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Stands in for the native module, which applies the EXIF orientation while it decodes. */
function stubManipulator({ width, height, exifOrientation = 1, saveError }) {
  const record = { savedImage: null, unreleasedCount: 1 };
  const release = () => record.unreleasedCount--;
  let size = exifOrientation === 6 ? { width: height, height: width } : { width, height };

  ImageManipulator.manipulate.mockReturnValue({
    release,
    resize(target) {
      const scale = target.width ? target.width / size.width : target.height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    async renderAsync() {
      const renderedSize = size;
      record.unreleasedCount++;
      return {
        ...renderedSize,
        release,
        async saveAsync(options) {
          if (saveError) throw saveError;
          record.savedImage = { ...renderedSize, ...options };
          return { uri: 'file:///cache/resized.jpg', ...renderedSize };
        },
      };
    },
  });
  return record;
}

async function resizePicture(picture) {
  const record = stubManipulator(picture);
  const { width, height } = picture;
  await imageResizer.resizePhoto({ uri: 'file:///cache/capture.jpg', width, height });
  return record.savedImage;
}

test('resizes a 4032×3024 JPEG with EXIF orientation 6 to an upright 1536×2048', async () => {
  const savedImage = await resizePicture({ width: 4032, height: 3024, exifOrientation: 6 });

  expect(savedImage).toMatchObject({ width: 1536, height: 2048 });
});

test('resizes a landscape photo to 2048 px wide', async () => {
  const savedImage = await resizePicture({ width: 4032, height: 3024 });

  expect(savedImage).toMatchObject({ width: 2048, height: 1536 });
});

test('does not enlarge an 800×600 photo', async () => {
  const savedImage = await resizePicture({ width: 800, height: 600 });

  expect(savedImage).toMatchObject({ width: 800, height: 600 });
});

test('saves a JPEG at quality 0.8', async () => {
  const savedImage = await resizePicture({ width: 800, height: 600 });

  expect(savedImage).toMatchObject({ format: 'jpeg', compress: 0.8 });
});

test("deletes the camera's full-size original", async () => {
  stubManipulator({ width: 4032, height: 3024 });
  const original = new File(Paths.cache, 'capture.jpg');
  original.write('pixels');

  await imageResizer.resizePhoto({ uri: original.uri });

  expect(original.exists).toBe(false);
});

test('releases every native image when saving fails', async () => {
  const record = stubManipulator({ width: 4032, height: 3024, saveError: new Error('EIO') });

  await expect(imageResizer.resizePhoto({ uri: 'file:///cache/capture.jpg' })).rejects.toThrow();

  expect(record.unreleasedCount).toBe(0);
});

test('reports a full disk as storage_full', async () => {
  stubManipulator({ width: 800, height: 600, saveError: new Error('write failed: ENOSPC') });

  await expect(
    imageResizer.resizePhoto({ uri: 'file:///cache/capture.jpg' }),
  ).rejects.toMatchObject({
    code: 'storage_full',
  });
});
