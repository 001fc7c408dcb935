import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export const imageResizer = {
  /**
   * Writes an upright JPEG of at most 2048 px on its long edge to the cache directory. It measures
   * the decoded image, because a camera can report the size before EXIF rotation.
   */
  async resizePhoto({ uri }) {
    const context = ImageManipulator.manipulate(uri);
    const images = [];
    try {
      images.push(await context.renderAsync());
      const [{ width, height }] = images;
      // `resize` also enlarges, and keeps the aspect ratio only when given one edge.
      if (Math.max(width, height) > MAX_EDGE_PIXELS) {
        context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
        images.unshift(await context.renderAsync());
      }
      const result = await images[0].saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: result.uri };
    } finally {
      // A decoded 12-megapixel photo holds 48 MB until it is released.
      [...images, context].forEach((nativeObject) => nativeObject.release());
    }
  },
};
