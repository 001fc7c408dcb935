import { callbackify } from 'node:util';
import multer from 'multer';
import { LIMITS } from '../../domain/limits.js';
import { removeUploads } from '../features/media/cleanup.js';
import { watchImageHeader } from '../features/media/image-check.js';
import { AppError } from '../infrastructure/errors.js';
import { formatMegabytes } from '../infrastructure/text-format.js';

const MAX_FIELD_COUNT = 16;

function toUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const limit = formatMegabytes(LIMITS.mediaBytes);
    return new AppError('file_too_large', { field: 'file', limit });
  }
  if (error.code === 'LIMIT_FIELD_VALUE') {
    const limit = formatMegabytes(LIMITS.jsonBodyBytes);
    return new AppError('body_too_large', { field: error.field, limit });
  }
  const isFileSystemError = Boolean(error.syscall);
  if (isFileSystemError) {
    return error;
  }
  const reason = `is not valid multipart content (${error.message})`;
  return new AppError('invalid_request', { field: error.field ?? 'body', reason });
}

/** Returns middleware that streams the `file` part to disk and sets `request.file`. */
export function createUploadReceiver({ mediaStore }) {
  async function saveFile(_request, { stream }) {
    const getImageHeader = watchImageHeader(stream);
    const upload = await mediaStore.saveUpload(stream);
    return { ...upload, imageHeader: getImageHeader() };
  }

  const parseMultipart = multer({
    storage: {
      _handleFile: callbackify(saveFile),
      _removeFile: callbackify((_request, file) => mediaStore.removeUpload(file.fileName)),
    },
    limits: {
      fileSize: LIMITS.mediaBytes,
      fieldSize: LIMITS.jsonBodyBytes,
      fields: MAX_FIELD_COUNT,
      fieldNestingDepth: 0,
    },
  }).single('file');

  return (request, response, next) => {
    parseMultipart(request, response, (error) => {
      if (error) {
        next(toUploadError(error));
        return;
      }
      // The OpenAPI validator looks for the required part in the body.
      if (request.body) {
        request.body.file = request.file && '';
      }
      next();
    });
  };
}

/**
 * Returns error middleware that removes the file of a rejected upload. After any other failure the
 * commit may have happened, so the file is left to the orphan cleanup.
 */
export function createUploadDiscarder(context) {
  return async (error, request, _response, next) => {
    if (request.file && error.status < 500) {
      await removeUploads(context, [request.file.fileName]);
    }
    next(error);
  };
}
