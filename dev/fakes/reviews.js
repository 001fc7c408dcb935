import { EMPTY_MESSAGE } from '@domain/conversation.js';
import { findQuestionError } from '@domain/question.js';

import { throwIfError } from './bundleEdits.js';

export function replyToFlag(bundle, { flagId, id, text, createdAt }) {
  throwIfError(findQuestionError(text));
  const flag = bundle.flags.find((candidate) => candidate.id === flagId);
  if (!flag) throwIfError({ code: 'flag_not_found' });
  const messages = flag.messages ?? [];
  if (messages.some((message) => message.id === id)) return;
  flag.messages = [...messages, { ...EMPTY_MESSAGE, id, text, isFromTeam: false, createdAt }];
  bundle.install.revision += 1;
}

/** Puts a ring on the first photo of a bundle's flagged photo step, and returns the flag. */
export function ringFlaggedPhoto({ flags, photos }, point = { x: 0.58, y: 0.36 }) {
  const findPhoto = (flag) =>
    photos.find(({ deviceId, stepId }) => deviceId === flag.deviceId && stepId === flag.stepId);
  const flag = flags.find(findPhoto);
  return Object.assign(flag, { rings: [{ mediaId: findPhoto(flag).id, ...point }] });
}

/** Marks devices of a bundle as looking good. */
export function clearDevices(bundle, devices, reviewerName = 'Renée Cole') {
  const clearedAt = new Date().toISOString();
  bundle.clearances = devices.map(({ id }) => ({ deviceId: id, reviewerName, clearedAt }));
}

/** Makes a fake API report `queuePosition` for every install. */
export function setQueuePosition(api, queuePosition) {
  api.server.bundles.forEach(({ install }) => Object.assign(install, { queuePosition }));
}
