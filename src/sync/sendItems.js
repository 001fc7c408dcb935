import { isInstallStarted } from '@domain/install-status.js';
import { markSubmitStarted, renewSubmit } from '@repositories/edits/submits.js';
import { getBundle, getOutboxItems } from '@repositories/storage/tables.js';

import { isBlockingSubmit } from './outboxSchedule.js';

function toRequest({ id, installId, deviceId, payload }) {
  return { itemId: id, installId, deviceId, ...payload };
}

/** Converts a client error with one of `statuses` to a result, which completes the item. */
function mapErrorToResult(statuses) {
  return (error) => {
    if (!error.isClientError || !statuses.includes(error.status)) throw error;
    return { error, revision: error.details?.revision ?? 0 };
  };
}

async function sendAnswers({ api }, items) {
  const { revision, results } = await api.sendAnswers({
    installId: items[0].installId,
    items: items.map(({ id, deviceId, payload }) => ({ itemId: id, deviceId, ...payload })),
  });
  return new Map(results.map((result) => [result.itemId, { ...result, revision }]));
}

/**
 * A signature that another phone took, or whose retention has ended, is named without its file. With
 * the file, naming also stores a drawing that the server has lost, so it gives that drawing's author.
 */
async function sendSignature({ api, account }, item, uploadOptions) {
  const request = { authorId: item.payload.drawingAuthorId, ...toRequest(item) };
  try {
    if (await account.files.exists(request.path)) {
      return await api.uploadSignature({ ...request, ...uploadOptions });
    }
    return { ...(await api.nameSignature(request)), isNameOnly: true };
  } catch (error) {
    if (error.code !== 'signature_name_locked') throw error;
    return { error };
  }
}

/**
 * A reply to a flag that a restore has lost reaches the install team as a question on its step.
 * Another account's would be stored under this one, so it is left to its author's phone.
 */
function sendFlagReply({ api, account }, item) {
  const { flagId, authorId = account.accountId, ...reply } = toRequest(item);
  return api.replyToFlag({ ...reply, flagId, authorId }).catch((error) => {
    if (error.code !== 'flag_not_found') throw error;
    if (authorId !== account.accountId) return { error };
    return api.escalateQuestion({ ...reply, kind: 'question' });
  });
}

/** Pulls the install, and resolves to whether that leaves work to send ahead of its submit. */
async function pullBlockingWork({ account, pullInstall }, installId) {
  await pullInstall(installId);
  return getOutboxItems(account.database.getTables(), installId).some(isBlockingSubmit);
}

/**
 * Pulls first, so that no review starts on a server that has lost some of the work. The submit
 * is queued again when the server finds a damaged image that this phone can send again.
 */
async function sendSubmit(context, item) {
  const { api, account } = context;
  if (await pullBlockingWork(context, item.installId)) return null;
  if (!(await markSubmitStarted(account, item))) return null;
  const response = await api.submitInstall(toRequest(item)).catch(mapErrorToResult([409, 422]));
  const isImageMissing = response.error?.code === 'uploads_missing';
  if (!isImageMissing || !(await pullBlockingWork(context, item.installId))) return response;
  await renewSubmit(account, item);
  return null;
}

const SEND_FUNCTIONS = {
  device: ({ api }, item) => api.saveDevice(toRequest(item)),
  photo: ({ api }, item, uploadOptions) =>
    api.uploadPhoto({ ...toRequest(item), ...uploadOptions }),
  signature: sendSignature,
  deletion: ({ api }, item) =>
    item.payload.mediaId ? api.deleteMedia(toRequest(item)) : api.deleteDevice(toRequest(item)),
  commission: ({ api }, item) =>
    api.commissionDevice(toRequest(item)).catch(mapErrorToResult([422])),
  question: ({ api }, item) => api.escalateQuestion(toRequest(item)),
  incident: ({ api }, item) => api.saveIncident({ ...toRequest(item), incident: item.payload }),
  message: ({ api }, item) => api.sendMessage(toRequest(item)),
  flagReply: sendFlagReply,
  submit: sendSubmit,
};

/** The office can move an install to another template before this phone's first write arrives. */
function addTemplateVersion(context, installId) {
  const bundle = getBundle(context.account.database.getTables(), installId);
  if (!bundle || isInstallStarted(bundle.install.status)) return context;
  return { ...context, api: context.api.withTemplateVersion(bundle.install.templateVersion) };
}

/**
 * Sends one request: a batch of answers, or one item of another kind.
 * @param {{ onProgress: Function, signal: AbortSignal }} uploadOptions
 * @returns {Promise<Map<string, object>>} the response to each item, by item id
 */
export async function sendItems(syncContext, items, uploadOptions) {
  const [item] = items;
  const context = addTemplateVersion(syncContext, item.installId);
  if (item.kind === 'answer') return sendAnswers(context, items);
  const response = await SEND_FUNCTIONS[item.kind](context, item, uploadOptions);
  return new Map(response ? [[item.id, response]] : []);
}
