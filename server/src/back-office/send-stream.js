import { pipeline } from 'node:stream/promises';

/** Sends a download. A failure destroys the response, so that the browser saves no partial file. */
export async function sendStream(source, response) {
  try {
    await pipeline(source, response);
  } catch (error) {
    const isCancelled = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isCancelled) response.req.log.error({ err: error }, 'download failed');
  }
}
