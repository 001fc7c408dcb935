import * as answers from '@repositories/edits/answers.js';
import * as attachments from '@repositories/edits/attachments.js';
import * as commissioning from '@repositories/edits/commissioning.js';
import * as devices from '@repositories/edits/devices.js';
import * as flagReplies from '@repositories/edits/flagReplies.js';
import * as incidents from '@repositories/edits/incidents.js';
import { wrapStorageErrors } from '@repositories/errors.js';
import * as photos from '@repositories/edits/photos.js';
import * as questions from '@repositories/edits/questions.js';
import * as signatures from '@repositories/edits/signatures.js';
import * as submits from '@repositories/edits/submits.js';

import { createAccountThunk } from './accountThunk.js';

// Each thunk resolves once its edit is stored, and rejects, with nothing shown, when it is not.

function createEditThunk(saveEdit) {
  return createAccountThunk(async ({ account, sync }, edit) => {
    const result = await saveEdit(account, edit);
    sync.sendNow();
    return result;
  });
}

/** For edits that a text field saves on every keystroke. */
function createTypingThunk(saveEdit) {
  return createAccountThunk(async ({ account, sync }, edit) => {
    await saveEdit(account, edit);
    sync.sendAfterTypingPause();
  });
}

/** For edits that store a `picture` from the camera. */
function createPictureThunk(savePhoto) {
  return createAccountThunk(async ({ account, sync, imageResizer }, { picture, ...target }) => {
    const { uri } = await wrapStorageErrors(() => imageResizer.resizePhoto(picture));
    const photoId = await savePhoto(account, { ...target, sourceUri: uri });
    sync.sendNow();
    return photoId;
  });
}

/** For edits that are work on site: the first one after leaving early resumes the visit. */
function withResumedVisit(saveEdit) {
  return async (account, edit) => {
    if (incidents.hasLeftEarly(account.database.getTables(), edit.installId)) {
      await incidents.resumeVisit(account, edit);
    }
    return saveEdit(account, edit);
  };
}

export const saveIncident = createTypingThunk(incidents.saveIncident);
export const saveAnswer = createTypingThunk(withResumedVisit(answers.saveAnswer));
export const saveManagerNameDraft = createTypingThunk(signatures.saveManagerNameDraft);

export const addDevices = createEditThunk(withResumedVisit(devices.addDevices));
export const renameDevice = createEditThunk(devices.renameDevice);
export const deleteDevice = createEditThunk(devices.deleteDevice);
export const commissionDevice = createEditThunk(withResumedVisit(commissioning.commissionDevice));
export const deletePhoto = createEditThunk(photos.deletePhoto);
export const applyManagerNameDraft = createEditThunk(signatures.applyManagerNameDraft);
export const saveSignature = createEditThunk(withResumedVisit(signatures.saveSignature));
export const deleteSignature = createEditThunk(signatures.deleteSignature);
export const submitInstall = createEditThunk(withResumedVisit(submits.submitInstall));
export const replaceUnit = createEditThunk(withResumedVisit(incidents.replaceUnit));
export const withdrawIncident = createEditThunk(incidents.withdrawIncident);
export const resumeVisit = createEditThunk(incidents.resumeVisit);
export const cancelSubmit = createEditThunk(submits.cancelSubmit);
export const replyToFlag = createEditThunk(flagReplies.replyToFlag);
export const sendMessage = createEditThunk(questions.sendMessage);

/** Takes `{ installId, deviceId, stepId, picture }`, and resolves to the photo's id. */
export const addPhoto = createPictureThunk(withResumedVisit(photos.addPhoto));

/** Like `addPhoto`, and deletes the photo `replacedPhotoId`. */
export const retakePhoto = createPictureThunk(withResumedVisit(photos.retakePhoto));

/** Takes `{ installId, ownerId, picture }`, and resolves to the attachment's id. */
export const addAttachment = createPictureThunk(attachments.addAttachment);
export const deleteAttachment = createEditThunk(attachments.deleteAttachment);
export const deleteAttachmentsOf = createEditThunk(attachments.deleteAttachmentsOf);
