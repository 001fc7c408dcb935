import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findInstall } from '../../src/features/installs/queries.js';
import { readFieldValue, startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall } from '../support/rollout.js';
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

test('publishing surveys offers the move when only a cancelled install can move', async () => {
  const installId = await createPlannedInstall(server.context, { cancellationReason: 'Closed' });
  await office.postForm('/drafts/surveys/controller');

  const html = await office.readPage('/drafts/surveys/review');

  assert.match(html, /name="moveInstalls" checked>\s*<span>Move 1 cancelled install to/);
  await office.postForm('/drafts/surveys/review', {
    revision: readFieldValue(html, 'revision'),
    moveInstalls: 'on',
  });
  await office.postForm(`/installs/${installId}/undo-cancellation`);
  const { templateVersion, cancelledAt } = await findInstall(server.context.pool, installId);
  assert.deepEqual({ templateVersion, cancelledAt }, { templateVersion: 2, cancelledAt: null });
});

test('the message after publishing counts the installs that the checkbox counted', async () => {
  await createPlannedInstall(server.context, { cancellationReason: 'Closed' });
  await office.postForm('/drafts/surveys/refrigeration_unit');
  const revision = readFieldValue(await office.readPage('/drafts/surveys/review'), 'revision');

  await office.postForm('/drafts/surveys/review', { revision, moveInstalls: 'on' });

  assert.match(await office.readPage('/published'), /1 cancelled install moved to it/);
});
