import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';

import { isBackgroundTaskRunning } from './backgroundTask';
import { files, getDocumentFile } from './files';
import { wrapWriteErrors } from './storageErrors';

// expo-file-system reports a download's HTTP status only in its error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

/** Streams files between the document directory and the server. Callers time out with `signal`. */
export const transfer = {
  /** Sends a multipart POST. Resolves on any HTTP status; rejects on a network error or abort. */
  async upload({ url, path, fieldName, mimeType, fields, headers, onProgress, signal }) {
    const file = getDocumentFile(path);
    if (!file.exists) {
      throw Object.assign(new Error(`No file at path ${path}`), { code: 'file_missing' });
    }
    const { status, body } = await file.upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session continues while the phone is locked, but iOS may defer one that starts
      // in the background until after the task has ended.
      sessionType: isBackgroundTaskRunning() ? 'foreground' : 'background',
      fieldName,
      mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.({ sentBytes: bytesSent, totalBytes }),
    });
    return { status, body };
  },

  /** Downloads to a temporary file first, because a failure on Android leaves a partial one. */
  async download({ url, path, headers, signal }) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
    try {
      await wrapWriteErrors(() => File.downloadFileAsync(url, temporaryFile, { headers, signal }));
      return await files.importFile(temporaryFile.uri, path);
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(error.message);
      throw statusMatch ? Object.assign(error, { status: Number(statusMatch[1]) }) : error;
    }
  },
};
