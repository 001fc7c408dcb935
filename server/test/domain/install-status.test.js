import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getNextStatus, INSTALL_STATUSES, isInstallOpen } from '../../domain/install-status.js';

const listStatusesAllowing = (event) =>
  INSTALL_STATUSES.filter((status) => getNextStatus(status, event) !== null);

test('starts an assigned install on its first edit', () => {
  assert.equal(getNextStatus('assigned', 'edit'), 'in_progress');
});

test('keeps an install returned while it is edited', () => {
  assert.equal(getNextStatus('returned', 'edit'), 'returned');
});

for (const event of ['edit', 'submit']) {
  test(`allows ${event} in the open statuses only`, () => {
    assert.deepEqual(listStatusesAllowing(event), INSTALL_STATUSES.filter(isInstallOpen));
  });
}

for (const event of ['approve', 'return']) {
  test(`allows ${event} on a submitted install only`, () => {
    assert.deepEqual(listStatusesAllowing(event), ['submitted']);
  });
}
