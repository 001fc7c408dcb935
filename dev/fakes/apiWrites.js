import { getMediaKey } from '@domain/media-key.js';
import { NOT_COMMISSIONED } from '@domain/commissioning.js';
import { ApiError } from '@services/api/errors.js';

/** Creates the error that the real client rejects with when the API answers 4xx. */
export function createClientError(status, code, message, details) {
  return new ApiError(code, message, { status, details, isClientError: true });
}

const findDevice = (bundle, deviceId) => bundle.devices.find(({ id }) => id === deviceId);
const omitId = (rows, id) => rows.filter((row) => row.id !== id);

function saveAnswer(bundle, { itemId, ...answer }) {
  const { deviceId, stepId } = answer;
  const others = bundle.answers.filter((row) => row.deviceId !== deviceId || row.stepId !== stepId);
  bundle.answers = [...others, answer];
  const device = findDevice(bundle, deviceId);
  const isSerial = bundle.steps.some((step) => step.id === stepId && step.isSerial);
  if (device && isSerial) Object.assign(device, NOT_COMMISSIONED);
  return { itemId, outcome: 'applied' };
}

/**
 * The fake server's writes. Each changes a bundle in place and returns its response, without the
 * revision. They apply none of the real server's checks, except to refuse `rejectedSerials`.
 */
export function createBundleWrites({ rejectedSerials, getNow }) {
  return {
    sendAnswers: (bundle, { items }) => ({
      results: items.map((item) => saveAnswer(bundle, item)),
    }),

    saveDevice(bundle, { installId, deviceId: id, equipmentType, label, createdAt, updatedAt }) {
      const newDevice = { id, installId, equipmentType, origin: 'technician', createdAt };
      if (!findDevice(bundle, id)) bundle.devices.push({ ...newDevice, ...NOT_COMMISSIONED });
      return { device: Object.assign(findDevice(bundle, id), { label, updatedAt }) };
    },

    deleteDevice(bundle, { deviceId }) {
      bundle.devices = omitId(bundle.devices, deviceId);
    },

    commissionDevice(bundle, { deviceId, serial }) {
      const device = findDevice(bundle, deviceId);
      Object.assign(device, NOT_COMMISSIONED, { commissionAttemptedAt: getNow() });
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

    uploadPhoto(bundle, { installId, mediaId: id, deviceId, stepId, bytes, takenAt }) {
      const remoteKey = getMediaKey(installId, id);
      const photo = { id, deviceId, stepId, remoteKey, bytes, takenAt };
      bundle.photos = [...omitId(bundle.photos, id), photo];
      return { remoteKey, outcome: 'applied' };
    },

    uploadSignature(bundle, { installId, mediaId: id, ...fields }) {
      const { managerName, signedAt, updatedAt, readBack } = fields;
      const remoteKey = getMediaKey(installId, id);
      bundle.signature = { id, installId, managerName, remoteKey, signedAt, updatedAt, readBack };
      return { remoteKey, outcome: 'applied' };
    },

    deleteMedia(bundle, { mediaId }) {
      bundle.photos = omitId(bundle.photos, mediaId);
      if (bundle.signature?.id === mediaId) bundle.signature = null;
    },

    submitInstall(bundle, { installId }) {
      Object.assign(bundle.install, { status: 'submitted', reviewComment: null, flagCount: 0 });
      bundle.flags = [];
      return { id: installId, status: 'submitted', reviewComment: null };
    },
  };
}
