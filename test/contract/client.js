import { SAMPLE_PICTURE, SAMPLE_SIGNATURE } from '../../dev/fakes/images.js';
import { VALID_WIRING } from '../support/visit.js';

const createId = () => crypto.randomUUID();

/** Adds one function for each request to a target. `fields` override a valid request's fields. */
export function createClient(backend, target) {
  const { api, adapters, installId, deviceId } = target;
  let timeMs = Date.now() - 60_000;
  const getNextTime = () => new Date(timeMs++).toISOString();
  const createRequest = (fields) => ({ itemId: createId(), installId, deviceId, ...fields });

  const client = {
    ...target,
    getBundle: () => api.getBundle(installId),
    getDevice: async () => (await client.getBundle()).devices.find(({ id }) => id === deviceId),
    getStatus: async () => (await api.getInstallStatus(installId)).status,

    /** Resolves to the answer's own result. */
    async sendAnswer(stepId, value, fields) {
      const item = { itemId: createId(), deviceId, stepId, value, updatedAt: getNextTime() };
      const { results } = await api.sendAnswers({ installId, items: [{ ...item, ...fields }] });
      return results[0];
    },

    saveDevice(fields) {
      const times = { createdAt: getNextTime(), updatedAt: getNextTime() };
      const device = { deviceId: createId(), equipmentType: 'thermostat', label: 'Patio' };
      return api.saveDevice(createRequest({ ...device, ...times, ...fields }));
    },

    deleteDevice: (id) => api.deleteDevice(createRequest({ deviceId: id })),

    /** Answers the steps that commissioning needs, and commissions the device. */
    async commissionDevice(serial) {
      await client.sendAnswer('serial', serial);
      await client.sendAnswer('wiring', VALID_WIRING);
      return api.commissionDevice(createRequest({ serial }));
    },

    registerSerial: () => backend.registerSerial(),

    /** Resolves to the response, with the `mediaId`. */
    async uploadPhoto(fields) {
      const path = 'photo.jpg';
      const { bytes } = await adapters.files.importFile(SAMPLE_PICTURE.uri, path);
      const photo = { mediaId: createId(), stepId: 'photos', path, bytes, takenAt: getNextTime() };
      const request = createRequest({ ...photo, ...fields });
      return { mediaId: request.mediaId, ...(await api.uploadPhoto(request)) };
    },

    /** Resolves to the response, with the `mediaId`. */
    async uploadSignature(fields) {
      const path = 'signature.png';
      await adapters.files.writeBase64(path, SAMPLE_SIGNATURE.base64Png);
      const times = { signedAt: getNextTime(), updatedAt: getNextTime() };
      const signature = { mediaId: createId(), managerName: 'Dana Ortiz', readBack: [], path };
      const request = createRequest({ ...signature, ...times, ...fields });
      return { mediaId: request.mediaId, ...(await api.uploadSignature(request)) };
    },

    deleteMedia: (mediaId) => api.deleteMedia(createRequest({ mediaId })),

    /** Meets every submit condition, and resolves to the uploads that a submit lists. */
    async completeInstall() {
      await client.commissionDevice(await client.registerSerial());
      await client.sendAnswer('setpoint', { text: '21', unit: '°C' });
      const photo = await client.uploadPhoto();
      const signature = await client.uploadSignature();
      return { photoIds: [photo.mediaId], signatureId: signature.mediaId };
    },

    submitInstall: (fields) => api.submitInstall(createRequest(fields)),

    async completeAndSubmit() {
      const uploads = await client.completeInstall();
      await client.submitInstall(uploads);
      return uploads;
    },

    sendMessage(questionId, fields) {
      const message = {
        id: createId(),
        text: 'Any news?',
        photoIds: [],
        rings: [],
        isClosing: false,
      };
      return api.sendMessage(
        createRequest({ ...message, questionId, createdAt: getNextTime(), ...fields }),
      );
    },

    escalateQuestion(fields) {
      const question = { id: createId(), stepId: 'wiring', kind: 'question', text: 'Which wire?' };
      return api.escalateQuestion(
        createRequest({ ...question, createdAt: getNextTime(), ...fields }),
      );
    },
  };
  return client;
}
