import { withTransaction } from '../../infrastructure/database/transaction.js';
import { recordAuditEvent } from '../audit/queries.js';
import { unmarkSerialFaulty } from './fault-queries.js';

/** Makes a faulty serial available again. Any other serial is left as it is. */
export function clearSerialFault({ pool }, { serial, actorId }) {
  return withTransaction(pool, async (client) => {
    if (!(await unmarkSerialFaulty(client, serial))) return;
    await recordAuditEvent(client, { type: 'fault_cleared', actorId, detail: { text: serial } });
  });
}
