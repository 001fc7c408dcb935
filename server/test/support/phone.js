import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { getMediaKey } from '../../domain/media-key.js';
import { JPEG, PNG } from './images.js';

let previousTimestampMs = 0;

/** Returns an instant that is later than every earlier one, as the app's clock does. */
export function createTimestamp() {
  previousTimestampMs = Math.max(Date.now() + 1, previousTimestampMs + 1);
  return new Date(previousTimestampMs).toISOString();
}

/**
 * Sends the app's requests for one install, with valid defaults: `deviceId` is the default device,
 * and every write gets a new item id unless `itemId` is given. Methods return supertest requests.
 */
export function createPhone({ url, accessToken, installId, deviceId }) {
  function send(method, path, itemId = randomUUID()) {
    const request = supertest(url)[method](path).set('Idempotency-Key', itemId);
    return accessToken ? request.auth(accessToken, { type: 'bearer' }) : request;
  }

  function upload({ itemId, file, ...fields }) {
    const request = send('post', '/media', itemId).field({
      installId,
      mediaId: randomUUID(),
      ...fields,
    });
    return file ? request.attach('file', file, 'image') : request;
  }

  const createAnswerItem = (stepId, value, overrides) => ({
    itemId: randomUUID(),
    deviceId,
    stepId,
    value,
    updatedAt: createTimestamp(),
    ...overrides,
  });
  const saveAnswers = (items) => send('post', '/outbox/answers').send({ installId, items });
  const getMediaPath = (mediaId) => `/media/${getMediaKey(installId, mediaId)}`;

  return {
    send,
    createAnswerItem,
    saveAnswers,
    saveAnswer: (...item) => saveAnswers([createAnswerItem(...item)]),

    /** Resolves with the bundle itself. */
    readBundle: async () => (await send('get', `/installs/${installId}/bundle`).expect(200)).body,

    saveDevice: (id, { itemId, ...fields } = {}) =>
      send('put', `/installs/${installId}/devices/${id}`, itemId).send({
        equipmentType: 'thermostat',
        label: 'Kitchen',
        createdAt: createTimestamp(),
        updatedAt: createTimestamp(),
        ...fields,
      }),
    deleteDevice: (id) => send('delete', `/installs/${installId}/devices/${id}`),
    commission: (serial, { itemId, id = deviceId } = {}) =>
      send('post', `/devices/${id}/commission`, itemId).send({ installId, serial }),

    uploadPhoto: (fields) =>
      upload({
        kind: 'photo',
        deviceId,
        stepId: 'photos',
        takenAt: createTimestamp(),
        file: JPEG,
        ...fields,
      }),
    uploadSignature: (fields) =>
      upload({
        kind: 'signature',
        managerName: 'Dana Ortiz',
        signedAt: createTimestamp(),
        updatedAt: createTimestamp(),
        readBack: '[]',
        file: PNG,
        ...fields,
      }),
    downloadMedia: (mediaId) => send('get', getMediaPath(mediaId)),
    deleteMedia: (mediaId) => send('delete', getMediaPath(mediaId)),

    submit: ({ itemId, photoIds = [], signatureId = randomUUID(), ...fields } = {}) =>
      send('post', `/installs/${installId}/submit`, itemId).send({
        photoIds,
        signatureId,
        ...fields,
      }),

    saveIncident: ({ id = randomUUID(), itemId, ...fields } = {}) =>
      send('put', `/installs/${installId}/incidents/${id}`, itemId).send({
        kind: 'finding',
        deviceId,
        note: 'The contactor is burnt.',
        recordedAt: createTimestamp(),
        ...fields,
      }),
    uploadAttachment: (ownerId, fields) =>
      upload({ kind: 'attachment', ownerId, takenAt: createTimestamp(), file: JPEG, ...fields }),

    ask: (text, fields) =>
      send('post', '/assistant/ask').send({ questionId: randomUUID(), installId, text, ...fields }),
    escalate: (text, { itemId, ...fields } = {}) =>
      send('post', '/questions', itemId).send({
        id: randomUUID(),
        installId,
        kind: 'question',
        text,
        createdAt: createTimestamp(),
        ...fields,
      }),
  };
}
