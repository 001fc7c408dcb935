import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAccessToken } from '../../src/features/accounts/access-tokens.js';
import { findActiveAccount } from '../../src/features/accounts/queries.js';
import { signInToOffice } from '../support/office-client.js';
import { createPhone } from '../support/phone.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';
import { getReviewPath, replyToFlag } from '../support/reviews.js';

const server = await startUpgradedServer();
after(server.close);

test('shows a reply to an open flag of release 1 to the reviewer', async () => {
  const { install, flags } = RELEASE_1_RESPONSES.bundles.returned;
  const installId = install.id;
  const technician = await findActiveAccount(server.context.pool, install.technicianId);
  const accessToken = createAccessToken(server.context, technician);
  const phone = createPhone({ url: server.url, accessToken, installId });

  await replyToFlag({ installId, phone }, flags[0].id, { text: 'Tightened it' }).expect(200);

  const html = await (await signInToOffice(server)).readPage(getReviewPath({ installId }));
  assert.ok(html.includes(flags[0].comment) && html.includes('Tightened it'));
});
