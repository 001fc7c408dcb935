import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

export function assertErrorResponse(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

export function assertInvalidField(response, field) {
  assertErrorResponse(response, 400, 'invalid_request');
  assert.equal(response.body.details.field, field);
}

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${WAIT_TIMEOUT_MS} ms: ${getValue}`);
}

export async function listUploadedFiles({ mediaStore }) {
  const listDirectory = async (directory) =>
    (await fs.readdir(directory)).map((name) => path.join(directory, name));
  return (await Promise.all(mediaStore.shardDirectories.map(listDirectory))).flat().sort();
}
