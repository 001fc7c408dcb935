import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { publishTemplates } from '../../../src/features/publishing/index.js';
import { formatTemplateFile } from '../../../src/features/publishing/template-file.js';
import { findLatestTemplate } from '../../../src/features/templates/queries.js';
import {
  createStep,
  SERIAL_STEPS,
  writeDirectory,
  writeTemplateText,
} from '../../support/content-files.js';
import { JPEG } from '../../support/images.js';
import { createAssignedInstall } from '../../support/scenarios.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { context } = server;
after(server.close);

async function publishWithPhoto(examplePhoto) {
  const steps = [...SERIAL_STEPS, createStep({ kind: 'photo', examplePhoto })];
  const files = { 'surveys.json': JSON.stringify({ steps }), 'photos/wiring.jpg': JPEG };
  await publishTemplates(context, path.join(await writeDirectory(files), 'surveys.json'));
  return (await findLatestTemplate(context.pool)).steps;
}

test('serves the example photo that a template file names by its path', async () => {
  const { phone } = await createAssignedInstall(server);
  const steps = await publishWithPhoto('photos/wiring.jpg');
  const { key, bytes } = steps.find(({ kind }) => kind === 'photo').examplePhoto;

  const response = await phone.send('get', `/guide/images/${key}`).expect(200);

  assert.equal(response.body.length, bytes);
});

test('publishes a downloaded template as no change', async () => {
  const text = await formatTemplateFile(context, await publishWithPhoto('photos/wiring.jpg'));

  const { isChanged } = await publishTemplates(context, await writeTemplateText(text));

  assert.equal(isChanged, false);
});

test('names the step whose example photo is missing', async () => {
  await assert.rejects(
    publishWithPhoto('photos/other.jpg'),
    /steps\[5\]\.examplePhoto: .*other\.jpg/,
  );
});
