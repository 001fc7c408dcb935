import { splitIntoChunks } from '../../../infrastructure/chunks.js';
import { loadPhoto } from './images.js';
import { drawSingleLine } from './text.js';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './theme.js';

const PHOTOS_PER_ROW = 4;
const PHOTO_GAP = 8;
const PHOTO_WIDTH = (CONTENT_WIDTH - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW;
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;

/** Fits the whole photo in its frame: a crop could hide the wire that it is evidence of. */
function drawPhoto(document, { content, caption }, x, y) {
  document.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.background);
  if (content) {
    const fit = [PHOTO_WIDTH, PHOTO_HEIGHT];
    document.image(content, x, y, { fit, align: 'center', valign: 'center' });
  } else {
    const text = { text: 'Photo unavailable', style: TEXT_STYLES.caption, align: 'center' };
    drawSingleLine(document, text, x, y + PHOTO_HEIGHT / 2 - 5, PHOTO_WIDTH);
  }
  const text = { text: caption, style: TEXT_STYLES.caption };
  drawSingleLine(document, text, x, y + PHOTO_HEIGHT + 3, PHOTO_WIDTH);
}

/**
 * A row reads its photos when it is drawn, so only one row's are in memory at a time.
 * @param {({ caption: string } & import('./images.js').Image)[]} photos
 * @returns {import('./layout.js').Block[]}
 */
export function createPhotoRows(photos) {
  return splitIntoChunks(photos, PHOTOS_PER_ROW).map((rowPhotos) => ({
    height: PHOTO_HEIGHT + 20,
    async draw(document, y) {
      const contents = await Promise.all(rowPhotos.map(loadPhoto));
      rowPhotos.forEach(({ caption }, index) => {
        const x = index * (PHOTO_WIDTH + PHOTO_GAP);
        drawPhoto(document, { content: contents[index], caption }, x, y + 4);
      });
    },
  }));
}
