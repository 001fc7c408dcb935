import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { wrapWriteErrors } from './storageErrors';

const MAX_EDGE_PIXELS = 2048;
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

/**
 * Writes an upright JPEG of at most 2048 px on its long edge to the cache directory. It measures the
 * decoded image, because a camera can report the size before EXIF rotation.
 */
export async function writeResizedPhoto({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    // `resize` also enlarges, and keeps the aspect ratio only when given one edge.
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      const fullSizeImage = image;
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    const savedImage = await wrapWriteErrors(() => image.saveAsync(SAVE_OPTIONS));
    return { uri: savedImage.uri };
  } finally {
    // A decoded 12-megapixel photo occupies 48 MB until it is released.
    image?.release();
    context.release();
  }
}

export const imageResizer = {
  /** Returns the resized copy's `{ uri }`, and deletes the camera's original. */
  async resizePhoto({ uri }) {
    try {
      return await writeResizedPhoto({ uri });
    } finally {
      const original = new File(uri);
      if (original.exists) original.delete();
    }
  },
};
