import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { collectNotifications, startOfficeServer } from '../support/office-client.js';
import { createAnsweredInstall, reassignInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

async function createQuestion(text, fields) {
  const scenario = await createAnsweredInstall(server);
  const questionId = randomUUID();
  await scenario.phone
    .escalate(text, { id: questionId, deviceId: scenario.deviceId, ...fields })
    .expect(200);
  const path = `/questions/${scenario.installId}/${questionId}`;
  const postReply = (reply) => server.office.postForm(path, { [`reply:${questionId}`]: reply });
  const readQuestion = async () =>
    (await scenario.phone.send('get', '/questions')).body.questions[0];
  return { ...scenario, questionId, path, postReply, readQuestion };
}

test('shows the step’s current answer beside a question', async () => {
  const { path } = await createQuestion('Is this too warm?', { stepId: 'setpoint' });

  assert.match(await server.office.readPage(path), /Current answer<\/dt><dd[^>]*>21 °C/);
});

test('shows a former assignee’s open question on the install’s page', async () => {
  const { installId } = await createQuestion('Which port?');
  await reassignInstall(server.context, installId, null);

  const html = await server.office.readPage(`/installs/${installId}`);

  assert.match(html, /’s question needs a reply: “Which port\?”/);
});

test('shows a question about a device that has not arrived', async () => {
  const fields = { deviceId: randomUUID(), stepId: 'wiring', kind: 'cannot_install' };
  const { path } = await createQuestion('It arrived broken', fields);

  assert.match(await server.office.readPage(path), /It arrived broken/);
});

test('shows markup in a question as text', async () => {
  const { path } = await createQuestion('<i>Which</i> wire?');

  assert.match(await server.office.readPage(path), /&lt;i&gt;Which&lt;\/i&gt; wire/);
});

test('sends a reply to the phone', async () => {
  const { technician, questionId, postReply } = await createQuestion('Which port?');
  const notifications = collectNotifications(server, technician.id);

  await postReply('Port 7');

  assert.deepEqual(notifications.at(-1), {
    name: 'question:reply',
    id: questionId,
    status: 'replied',
    reply: 'Port 7',
  });
});

test('shows the second of two repliers what they typed', async () => {
  const { postReply } = await createQuestion('Which port?');
  await postReply('Port 7');

  const response = await postReply('Port 8');

  assert.match(response.text, /Ada Admin already replied[^]*Port 8/);
});

test('keeps the first of two replies', async () => {
  const { postReply, readQuestion } = await createQuestion('Which port?');
  await postReply('Port 7');

  await postReply('Port 8');

  assert.equal((await readQuestion()).reply, 'Port 7');
});

test('rejects an empty reply', async () => {
  const { postReply } = await createQuestion('Which port?');

  assert.match((await postReply(' ')).text, /Type a reply first/);
});

test('replies to “Can’t install this device” when the device is removed', async () => {
  const { installId, deviceId, readQuestion } = await createQuestion('No power', {
    kind: 'cannot_install',
  });

  await server.office.postForm(`/installs/${installId}/devices/${deviceId}/remove`, {
    reason: 'No power',
  });

  assert.match((await readQuestion()).reply, /We took Dining room out of this install/);
});

for (const search of ['condensate', 'tacoma']) {
  test(`finds a question by searching for "${search}"`, async () => {
    const { questionId } = await createQuestion('Where does the condensate go?');

    assert.match(await server.office.readPage(`/questions?search=${search}`), RegExp(questionId));
  });
}

test('notifies the technician who asked after the install was taken from them', async () => {
  const { technician, installId, postReply } = await createQuestion('Which breaker?');
  await reassignInstall(server.context, installId, null);
  const notifications = collectNotifications(server, technician.id);

  await postReply('Number 12');

  assert.equal(notifications.at(-1).reply, 'Number 12');
});
