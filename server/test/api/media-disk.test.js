import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { listUploadedFiles } from '../support/assertions.js';
import { createPaddedJpeg } from '../support/images.js';
import { createAssignedInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
after(server.close);

for (const syscall of ['write', 'fsync']) {
  test(`responds with 500 and keeps no file when an upload's ${syscall} fails`, async (t) => {
    const { phone } = await createAssignedInstall(server);
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall });
    t.mock.method(fs, syscall, (...parameters) => parameters.at(-1)(error));
    if (syscall === 'write') t.mock.method(fs, 'writev', fs.write);

    const response = await phone.uploadPhoto({ file: createPaddedJpeg(2_000_000) });

    assert.equal(response.status, 500);
    assert.deepEqual(await listUploadedFiles(server.context), []);
  });
}
