const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const MEDIA_KEY = new RegExp(`^(${UUID})_(${UUID})$`);

/** The phone knows the key before the upload, so it can delete media that has not arrived yet. */
export function getMediaKey(installId, mediaId) {
  return `${installId}_${mediaId}`;
}

/** @returns {{ installId: string, mediaId: string } | null} `null` when `key` is malformed */
export function parseMediaKey(key) {
  const match = MEDIA_KEY.exec(key);
  return match && { installId: match[1], mediaId: match[2] };
}
