import { recordAuditEvent } from '../audit/queries.js';

export function recordAccountEvent(client, { type, actorId, account, ...detail }) {
  return recordAuditEvent(client, {
    type,
    actorId,
    detail: { accountId: account.id, email: account.email, ...detail },
  });
}
