import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { after, test } from 'node:test';
import { findActiveAccount } from '../../src/features/accounts/queries.js';
import { createPhone } from '../support/phone.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const { url, context, close } = await startUpgradedServer();
after(close);

const encodePart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Release 1's tokens have no `typ` header and no `sid` claim. */
function createRelease1Token({ id, role, sessionVersion }) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { role, sessionVersion, sub: id, iat, exp: iat + 15 * 60 };
  const content = `${encodePart({ alg: 'HS256' })}.${encodePart(claims)}`;
  const hmac = createHmac('sha256', context.config.tokenSecret).update(content);
  return `${content}.${hmac.digest('base64url')}`;
}

test('accepts an access token that release 1 issued', async () => {
  const { me } = RELEASE_1_RESPONSES;
  const accessToken = createRelease1Token(await findActiveAccount(context.pool, me.id));

  const { body } = await createPhone({ url, accessToken }).send('get', '/me').expect(200);

  assert.deepEqual(body, me);
});
