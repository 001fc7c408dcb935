import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { assertErrorResponse } from '../support/assertions.js';
import { startTestServer } from '../support/test-server.js';

const { url, close } = await startTestServer();
after(close);

test('is not ready when the media disk has no room for one upload', async (t) => {
  t.mock.method(fs, 'statfs', async () => ({ bavail: 100, bsize: 4096 }));

  assertErrorResponse(await supertest(url).get('/ready'), 503, 'not_ready');
});

test('is not ready when a write fails although the disk has room, as over a quota', async (t) => {
  t.mock.method(fs, 'writeFile', async () => {
    throw Object.assign(new Error('disk quota exceeded'), { code: 'EDQUOT' });
  });

  assertErrorResponse(await supertest(url).get('/ready'), 503, 'not_ready');
});
