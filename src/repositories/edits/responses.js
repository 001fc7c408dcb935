import { getCorrectedTimeMs } from '../storage/evidenceTime.js';
import { commitAndRemoveFiles } from '../storage/mediaFiles.js';
import { findRecord } from '../storage/records.js';
import { handleAnswerResponse } from './answers.js';
import { handleCommissionResponse } from './commissioning.js';
import { handleDeletionResponse, handleDeviceResponse } from './devices.js';
import { handleFlagReplyResponse } from './flagReplies.js';
import { findQueuedItems, getSyncedChanges } from './outbox.js';
import { handleUploadResponse } from './photos.js';
import { handleQuestionResponse } from './questions.js';
import { handleSignatureResponse } from './signatures.js';
import { handleSubmitResponse } from './submits.js';

/** Handles a response that has only the install's new revision. */
function handleRevisionResponse(context, { revision }) {
  return { changes: getSyncedChanges(context, { revision }) };
}

/**
 * By outbox kind. A handler converts the server's response to one item into table changes, and an
 * optional notice for the technician.
 * @type {Record<string, (context: { tables: object, item: object, record: object, now: string },
 *   response: object) => { changes: object[], notice?: object | false }>}
 */
const RESPONSE_HANDLERS = {
  answer: handleAnswerResponse,
  device: handleDeviceResponse,
  deletion: handleDeletionResponse,
  photo: handleUploadResponse,
  signature: handleSignatureResponse,
  commission: handleCommissionResponse,
  question: handleQuestionResponse,
  message: handleQuestionResponse,
  flagReply: handleFlagReplyResponse,
  incident: handleRevisionResponse,
  submit: handleSubmitResponse,
};

/**
 * Records the server's responses. An item that left the outbox while in flight is ignored: its
 * record was deleted, discarded or replaced.
 * @param {import('../storage/records.js').OutboxItem[]} items one request's items
 * @param {Map<string, object>} responses by item id; an item that was not sent has none
 * @returns {Promise<object[]>} the notices to show
 */
export function storeResponses(account, items, responses) {
  return account.database.runExclusive(async (tables, commit) => {
    const now = new Date(getCorrectedTimeMs(tables, account.clock)).toISOString();
    const outcomes = findQueuedItems(tables, items)
      .filter(({ id }) => responses.has(id))
      .map((item) => {
        const context = { tables, item, record: findRecord(tables, item, item.refId), now };
        return { item, ...RESPONSE_HANDLERS[item.kind](context, responses.get(item.id)) };
      });

    await commitAndRemoveFiles(
      account,
      commit,
      outcomes.flatMap(({ changes }) => changes),
    );

    return outcomes
      .filter(({ notice }) => notice)
      .map(({ item: { installId, deviceId }, notice }) => ({ installId, deviceId, ...notice }));
  });
}
