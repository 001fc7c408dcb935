import { isSerialChange, NOT_COMMISSIONED } from '@domain/commissioning.js';
import { evaluateInstall } from '@domain/evaluation.js';
import { getNextStatus, isInstallOpen } from '@domain/install-status.js';
import { getMediaKey } from '@domain/media-key.js';
import { findDeviceStep } from '@domain/steps.js';
import { findSubmitBlockers, isSubmitOutdated } from '@domain/submit.js';
import { listEdits, mergeEdit } from '@domain/versions.js';
import * as guards from '@domain/write-guards.js';

import {
  createClientError,
  findDevice,
  getEditingState,
  markEdited,
  omitId,
  throwIfError,
} from './bundleEdits.js';
import {
  deleteAttachment,
  saveIncident,
  uploadAttachment,
  withdrawEarlyDepartures,
} from './incidentWrites.js';
import { replyToFlag } from './reviews.js';

function addTombstone(bundle, field, id) {
  bundle[field] = [...(bundle[field] ?? []), id];
}

function saveAnswer(bundle, { itemId, ...answer }) {
  const { deviceId, stepId, value } = answer;
  const stored = bundle.answers.find((row) => row.deviceId === deviceId && row.stepId === stepId);
  const [current, ...conflicts] = mergeEdit(listEdits(stored), answer);
  if (current !== answer) {
    stored.conflicts = conflicts;
    return { itemId, outcome: 'superseded', answer: stored };
  }

  const device = findDevice(bundle, deviceId);
  const error = guards.findSaveAnswerError(getEditingState(bundle), device, answer);
  if (error) return { itemId, outcome: 'refused', error: { ...error, message: error.code } };

  if (isSerialChange(findDeviceStep(bundle.steps, device, stepId), stored?.value, value)) {
    Object.assign(device, NOT_COMMISSIONED, { commissionResetAt: answer.updatedAt });
  }
  bundle.answers = [...bundle.answers.filter((row) => row !== stored), { ...answer, conflicts }];
  markEdited(bundle);
  return { itemId, outcome: 'applied' };
}

/**
 * The fake server's writes. Each changes a bundle in place and returns its response, without the
 * revision. They run the domain's rules, and test/contract compares them with the real server.
 * The fake has no device registry or idempotency keys, and keeps no conflicting label or signature.
 */
export function createBundleWrites({ rejectedSerials, getNow }) {
  return {
    sendAnswers: (bundle, { items }) => ({
      results: items.map((item) => saveAnswer(bundle, item)),
    }),

    saveDevice(bundle, { installId, deviceId: id, equipmentType, createdAt, ...edit }) {
      const { label, updatedAt, version } = edit;
      if (findDevice(bundle, id)) {
        throwIfError(guards.findRenameDeviceError(bundle.install));
      } else {
        throwIfError(guards.findAddDevicesError(bundle.install, bundle.devices.length + 1));
        const newDevice = { id, installId, equipmentType, origin: 'technician', createdAt };
        bundle.devices.push({ ...newDevice, ...NOT_COMMISSIONED });
      }
      markEdited(bundle);
      return { device: Object.assign(findDevice(bundle, id), { label, updatedAt, version }) };
    },

    deleteDevice(bundle, { deviceId }) {
      const device = findDevice(bundle, deviceId);
      if (device) throwIfError(guards.findDeleteDeviceError(bundle.install, device));
      addTombstone(bundle, 'deletedDeviceIds', deviceId);
      if (!device) return;
      bundle.devices = omitId(bundle.devices, deviceId);
      bundle.answers = bundle.answers.filter((answer) => answer.deviceId !== deviceId);
      bundle.photos = bundle.photos.filter((photo) => photo.deviceId !== deviceId);
      bundle.incidents = bundle.incidents.filter((incident) => incident.deviceId !== deviceId);
      markEdited(bundle);
    },

    commissionDevice(bundle, { deviceId, serial }) {
      throwIfError(guards.findInstallWriteError(bundle.install));
      const device = findDevice(bundle, deviceId);
      Object.assign(device, NOT_COMMISSIONED, { commissionAttemptedAt: getNow() });
      markEdited(bundle);
      if (!rejectedSerials.includes(serial)) {
        const platformDeviceId = `DEV-${serial.slice(-6)}`;
        Object.assign(device, { commissionState: 'commissioned', serial, platformDeviceId });
        return { device };
      }
      const code = 'serial_unknown';
      const message = `Serial ${serial} isn’t in the device registry. Check it against the label and try again.`;
      Object.assign(device, {
        commissionState: 'failed',
        commissionError: message,
        commissionErrorCode: code,
      });
      throw createClientError(422, code, message, { serial, revision: bundle.install.revision });
    },

    saveIncident,
    replyToFlag,

    uploadPhoto(bundle, request) {
      if (request.ownerId) return uploadAttachment(bundle, request);
      const { installId, mediaId: id, deviceId, stepId, bytes, takenAt } = request;
      const remoteKey = getMediaKey(installId, id);
      const photo = { id, deviceId, stepId, remoteKey, bytes, takenAt };
      const photos = [...omitId(bundle.photos, id), photo];
      const { length } = photos.filter((row) => row.deviceId === deviceId && row.stepId === stepId);
      const device = findDevice(bundle, deviceId);
      throwIfError(guards.findAddPhotoError(getEditingState(bundle), device, photo, length));
      bundle.photos = photos;
      markEdited(bundle);
      return { remoteKey, outcome: 'applied' };
    },

    uploadSignature(bundle, { installId, mediaId: id, ...fields }) {
      throwIfError(guards.findInstallWriteError(bundle.install));
      const { managerName, signedAt, timeZone = null, updatedAt, version, readBack } = fields;
      const stored = bundle.signature?.id === id ? bundle.signature : null;
      throwIfError(guards.findSignatureNameError(stored, managerName));
      const remoteKey = getMediaKey(installId, id);
      const replacedId = bundle.signature?.id ?? id;
      if (replacedId !== id) addTombstone(bundle, 'deletedMediaIds', replacedId);
      bundle.signature = {
        id,
        installId,
        managerName,
        remoteKey,
        signedAt,
        timeZone,
        updatedAt,
        version,
        readBack,
      };
      markEdited(bundle);
      return { remoteKey, outcome: 'applied' };
    },

    nameSignature(bundle, { mediaId, managerName, updatedAt, version }) {
      const { signature } = bundle;
      if (signature?.id !== mediaId) throwIfError({ code: 'media_not_found' });
      throwIfError(guards.findInstallWriteError(bundle.install));
      throwIfError(guards.findSignatureNameError(signature, managerName));
      Object.assign(signature, { managerName, updatedAt, version });
      markEdited(bundle);
      return { remoteKey: signature.remoteKey, outcome: 'applied' };
    },

    deleteMedia(bundle, { mediaId }) {
      const photo = bundle.photos.find(({ id }) => id === mediaId);
      const attachment = bundle.attachments.find(({ id }) => id === mediaId);
      if (attachment) {
        deleteAttachment(bundle, attachment);
      } else if (photo) {
        const device = findDevice(bundle, photo.deviceId);
        throwIfError(guards.findDeletePhotoError(getEditingState(bundle), device, photo));
        bundle.photos = omitId(bundle.photos, mediaId);
        markEdited(bundle);
      } else if (bundle.signature?.id === mediaId) {
        throwIfError(guards.findInstallWriteError(bundle.install));
        bundle.signature = null;
        markEdited(bundle);
      }
      addTombstone(bundle, 'deletedMediaIds', mediaId);
    },

    submitInstall(bundle, { installId, signatureId, reviewedAt }) {
      const { install, signature } = bundle;
      if (isInstallOpen(install.status)) {
        if (isSubmitOutdated(install, reviewedAt)) {
          throwIfError({ code: 'submit_outdated', details: { reviewedAt: install.reviewedAt } });
        }
        if (signature && bundle.deletedMediaIds?.includes(signatureId)) {
          throwIfError({ code: 'signature_replaced' });
        }
        const blockers = findSubmitBlockers({ evaluation: evaluateInstall(bundle), signature });
        if (blockers.length > 0) {
          throwIfError({ code: 'submit_conditions_unmet', details: { blockers } });
        }
        markEdited(bundle);
        const status = getNextStatus(install.status, 'submit');
        Object.assign(install, { status, reviewComment: null, flagCount: 0 });
        bundle.closedFlags = [...(bundle.closedFlags ?? []), ...bundle.flags];
        bundle.flags = [];
        withdrawEarlyDepartures(bundle);
      }
      return { id: installId, status: install.status, reviewComment: install.reviewComment };
    },
  };
}
