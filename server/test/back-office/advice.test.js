import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startOfficeServer } from '../support/office-client.js';
import { getFlagFields, getReviewPath, postDecision } from '../support/reviews.js';
import {
  createAnsweredInstall,
  createCompleteInstall,
  createReturnedInstall,
  createSubmittedInstall,
  reassignInstall,
} from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

function postAdvice({ installId, deviceId }, comment = 'Check R') {
  return server.office.postForm(`/installs/${installId}/flags`, {
    [`flag:${deviceId}:wiring`]: comment,
  });
}

async function postWithdrawal({ installId, phone }) {
  const [flag] = (await phone.readBundle()).flags;
  return server.office.postForm(`/installs/${installId}/flags/${flag.id}/withdraw`);
}

test('sends advice to the phone under a new revision', async () => {
  const scenario = await createCompleteInstall(server);
  const { install: earlierInstall } = await scenario.phone.readBundle();

  await postAdvice(scenario);

  const { install, flags } = await scenario.phone.readBundle();
  assert.equal(install.revision, earlierInstall.revision + 1);
  assert.deepEqual([flags[0].kind, flags[0].comment], ['advice', 'Check R']);
});

test('does not block Submit with advice', async () => {
  const scenario = await createCompleteInstall(server);
  await postAdvice(scenario);

  const response = await scenario.phone.submit(scenario.uploads);

  assert.equal(response.body.status, 'submitted');
});

test('rejects advice on a commissioned device whose photos are not up', async () => {
  const scenario = await createAnsweredInstall(server);
  await scenario.phone.commission(scenario.serial).expect(200);

  assert.equal((await postAdvice(scenario)).status, 409);
});

test('shows the error beside empty advice', async () => {
  const scenario = await createCompleteInstall(server);

  const response = await postAdvice(scenario, '');

  assert.match(response.text, /:wiring-error">Say what needs attention/);
});

test('takes withdrawn advice off the phone', async () => {
  const scenario = await createCompleteInstall(server);
  await postAdvice(scenario);

  await postWithdrawal(scenario);

  assert.deepEqual((await scenario.phone.readBundle()).flags, []);
});

test('refuses to withdraw the flag of a return', async () => {
  const scenario = await createReturnedInstall(server, 'wiring');

  assert.equal((await postWithdrawal(scenario)).status, 409);
});

test('offers no advice form on a device that is not commissioned', async () => {
  const { installId } = await createAnsweredInstall(server);

  const html = await server.office.readPage(`/installs/${installId}/review`);

  assert.doesNotMatch(html, /Flag this step/);
});

test('does not show advice on an unassigned install as sent', async () => {
  const scenario = await createCompleteInstall(server);
  await reassignInstall(server.context, scenario.installId, null);

  await postAdvice(scenario);

  const page = await server.office.readPage(getReviewPath(scenario));
  assert.match(page, /Advice for the next technician:<\/strong> Check R/);
});

test('says that the return of an unassigned install needs a technician', async () => {
  const scenario = await createSubmittedInstall(server);
  await reassignInstall(server.context, scenario.installId, null);

  await postDecision(server.office, scenario, {
    decision: 'return',
    ...getFlagFields(scenario, 'wiring'),
  });

  const page = await server.office.readPage(getReviewPath(scenario));
  assert.match(page, /Returned, and needs a technician/);
});
