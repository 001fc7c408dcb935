import { AppError } from '../infrastructure/errors.js';

const SEND_OPTIONS = {
  // The media directory may be under a directory whose name starts with a dot.
  dotfiles: 'allow',
  acceptRanges: false,
};

/**
 * Sends a stored image, which never changes.
 * @param {string} type a content type or a file extension
 * @throws {AppError} media_not_found
 */
export function sendImage(response, filePath, type) {
  response.type(type).set('Cache-Control', 'private, max-age=31536000, immutable');
  return new Promise((resolve, reject) => {
    response.sendFile(filePath, SEND_OPTIONS, (error) => {
      if (!error || error.code === 'ECONNABORTED') {
        resolve();
      } else {
        reject(error.code === 'ENOENT' ? new AppError('media_not_found') : error);
      }
    });
  });
}
