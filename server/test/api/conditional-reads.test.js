import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAssignedInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const PATHS = ['/installs', '/questions', '/installs/:id/status', '/installs/:id/check-ins'];

/** Requests `path`, and returns a function that repeats the request with the response's ETag. */
async function createRevalidator({ phone, installId }, path) {
  const sendRequest = () => phone.send('get', path.replace(':id', installId));
  const { headers } = await sendRequest().expect(200);
  return () => sendRequest().set('If-None-Match', headers.etag);
}

for (const path of PATHS) {
  test(`GET ${path} answers 304 while its content is unchanged`, async () => {
    const revalidate = await createRevalidator(await createAssignedInstall(server), path);

    await revalidate().expect(304);
  });
}

test('the list is sent again after an install changes', async () => {
  const scenario = await createAssignedInstall(server);
  const revalidate = await createRevalidator(scenario, '/installs');
  await scenario.phone.saveAnswer('note', 'text');

  const { body } = await revalidate().expect(200);

  assert.equal(body.installs[0].status, 'in_progress');
});

test('a 304 for the list has the current time', async () => {
  const revalidate = await createRevalidator(await createAssignedInstall(server), '/installs');
  const requestedAtMs = Date.now();

  const { headers } = await revalidate().expect(304);

  assert.ok(Date.parse(headers['server-time']) >= requestedAtMs);
});

test('the difference from the current bundle is empty', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const postDigests = (digests) =>
    phone.send('post', `/installs/${installId}/bundle-difference`).send({ digests }).expect(200);
  const { newParts } = (await postDigests([])).body;

  const { body } = await postDigests(newParts.map(({ digest }) => digest));

  assert.deepEqual(body, { newParts: [], staleDigests: [] });
});
