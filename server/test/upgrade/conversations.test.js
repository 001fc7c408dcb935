import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const server = await startUpgradedServer();
after(server.close);

test('a release 1 reply becomes its conversation’s first message', async () => {
  const { id, reply } = RELEASE_1_RESPONSES.questions.find(({ status }) => status === 'replied');

  const { rows } = await server.context.pool.query(
    'SELECT text, is_from_team FROM messages WHERE thread_id = $1',
    [id],
  );

  assert.deepEqual(rows, [{ text: reply, is_from_team: true }]);
});
