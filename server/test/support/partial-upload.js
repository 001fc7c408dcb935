import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import http from 'node:http';
import { listUploadedFiles, waitUntil } from './assertions.js';
import { createPaddedJpeg } from './images.js';
import { createTimestamp } from './phone.js';

async function encodeMultipart(fields, photo) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  form.set('file', new Blob([photo]), 'photo.jpg');
  const encoded = new Response(form);
  return {
    contentType: encoded.headers.get('Content-Type'),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/**
 * Sends the first half of a photo upload, and resolves once the server has written some of it.
 * `finish` sends the rest and resolves with the response's status.
 */
export async function startPartialUpload({ url, context }, { accessToken, installId, deviceId }) {
  const photo = createPaddedJpeg(600_000);
  const mediaId = randomUUID();
  const { contentType, body } = await encodeMultipart(
    { installId, mediaId, deviceId, kind: 'photo', stepId: 'photos', takenAt: createTimestamp() },
    photo,
  );
  const filesBefore = await listUploadedFiles(context);

  const request = http.request(`${url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': contentType,
      'Content-Length': body.length,
      'Idempotency-Key': randomUUID(),
    },
  });
  const outcome = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', (error) => resolve(error.code));
  });
  const halfLength = Math.floor(body.length / 2);
  request.write(body.subarray(0, halfLength));

  const filePath = await waitUntil(async () =>
    (await listUploadedFiles(context)).find((path) => !filesBefore.includes(path)),
  );
  await waitUntil(async () => (await fs.stat(filePath)).size > 0);
  return {
    photo,
    mediaId,
    filePath,
    abort: () => request.destroy(),
    finish() {
      request.end(body.subarray(halfLength));
      return outcome;
    },
  };
}
