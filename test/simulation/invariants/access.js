import assert from 'node:assert/strict';

import { isSameValue } from '../Model.js';
import { getServerSnapshot, listValues } from '../snapshots.js';

// What an account that is not an install's assignee can read and write.

export function assertRequestIsRejected(request, reply, sender) {
  assert.ok(reply.status >= 400, `${request.name} by ${sender} got status ${reply.status}`);
}

/** Holds for a write by a former assignee. `before` and `after` are the server's bundles. */
export function assertAssigneeWorkIsKept(model, before, after) {
  const isUnchanged = after.install.revision === before.install.revision;
  assert.ok(isUnchanged || !model.isGracePeriodOver, 'A former assignee wrote after 7 days');

  const afterSnapshot = getServerSnapshot(after);
  for (const [key, [current]] of getServerSnapshot(before)) {
    const values = listValues(afterSnapshot, key);
    assert.ok(values.length > 0, `A former assignee deleted ${key}`);
    if (current.authorId !== before.install.technicianId) continue;
    assert.ok(isSameValue(values[0], current.value), `A former assignee replaced ${key}`);
  }
}

/** The response to a former assignee's write has another account's value only if the request had it. */
export function assertResponseRevealsNothing(phone, model, { name, init }, reply) {
  const texts = model.edits
    .filter((edit) => edit.phone.technician !== phone.technician && edit.value !== null)
    .map(({ value }) => JSON.stringify(value));
  const revealedText = texts.find(
    (text) => reply.bytes.includes(text) && !String(init.body).includes(text),
  );
  assert.ok(!revealedText, `${name} revealed ${revealedText} to a former assignee`);
}
