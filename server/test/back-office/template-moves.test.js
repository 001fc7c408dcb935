import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
const { office } = server;
after(server.close);

test('publishing surveys says that an install on a 1.0.0 phone cannot move', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.readBundle();
  await office.postForm('/drafts/surveys/controller');

  const html = await office.readPage('/drafts/surveys/review');

  assert.match(html, /1 install can’t move, because version 1\.0\.0 of the app/);
  assert.doesNotMatch(html, /moveInstalls/);
});
