import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { createPhone } from '../support/phone.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';
import { exchangeCode, requestAuthorizationCode } from '../support/sign-in.js';

const server = await startUpgradedServer(`
  UPDATE public.answers SET updated_at = now() + interval '1 year';
  UPDATE public.media SET captured_at = now() + interval '1 year'`);
after(server.close);

const findBundle = (status) =>
  Object.values(RELEASE_1_RESPONSES.bundles).find(({ install }) => install.status === status);

test("gives a return's flags the state of their steps at the return", async () => {
  const returned = findBundle('returned');

  const { flags } = await getBundle(server.context.pool, returned.install.id);

  const hasContent = ({ flaggedState: { value, photoIds } }) =>
    value !== null || photoIds.length > 0;
  assert.deepEqual(
    flags.map(hasContent),
    returned.flags.map(() => true),
  );
});

test('lowers the stored times that are in the future', async () => {
  const { install } = findBundle('approved');

  const { answers, photos, signature } = await getBundle(server.context.pool, install.id);

  const times = [answers[0].updatedAt, photos[0].takenAt, signature.signedAt];
  assert.deepEqual(
    times.filter((time) => Date.parse(time) > Date.now()),
    [],
  );
});

test('lets a release 1 phone correct an answer that was stored with a future time', async () => {
  const { install, answers } = findBundle('in_progress');
  const { deviceId, stepId } = answers[0];
  const code = await requestAuthorizationCode(server.url, 'technician@example.com');
  const { accessToken } = (await exchangeCode(server.url, code)).body;
  const phone = createPhone({ url: server.url, accessToken, installId: install.id, deviceId });

  const { body } = await phone.saveAnswer(stepId, null, { updatedAt: new Date().toISOString() });

  assert.equal(body.results[0].outcome, 'applied');
});
