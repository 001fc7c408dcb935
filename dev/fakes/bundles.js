import { evaluateInstall } from '@domain/evaluation.js';
import { getMediaKey } from '@domain/media-key.js';
import { buildReadBack } from '@domain/read-back.js';
import { NOT_COMMISSIONED } from '@domain/commissioning.js';
import { findActiveIncident, INCIDENT_DEFAULTS } from '@domain/incidents.js';
import { getLocalDate } from '@utils/dates.js';

import { SEEDED_SERIALS } from '../seed/serials.js';
import templates from '../seed/templates.json';

const HOUR_MS = 60 * 60 * 1000;
const PHOTO_BYTES = 620_000;
const REVIEW_STATUSES = ['submitted', 'returned', 'approved'];

/** The fields that the server fills in when a template file omits them. */
export const STEP_DEFAULTS = {
  hint: null,
  required: true,
  guideSectionId: null,
  showWhen: null,
  pattern: null,
  formatHint: null,
  isSerial: false,
  min: null,
  max: null,
  unit: null,
  minPhotos: null,
  options: null,
  isFunctionalCheck: false,
  outcomes: null,
  troubleshootingSectionId: null,
  terminals: [],
  wiringRules: [],
};

const STEPS = templates.steps.map((step) => ({ ...STEP_DEFAULTS, ...step }));

const createId = () => globalThis.crypto.randomUUID();

/** Records a sample device's answers and photos, and commissions it. */
function completeDevice(bundle, device, { answers, photos }, { serial, at }) {
  const deviceId = device.id;
  const serialStep = STEPS.find(
    (step) => step.isSerial && step.equipmentType === device.equipmentType,
  );
  for (const [stepId, value] of Object.entries({ ...answers, [serialStep.id]: serial })) {
    bundle.answers.push({ deviceId, stepId, value, updatedAt: at });
  }
  for (const [stepId, samplePhotoIds] of Object.entries(photos)) {
    for (const samplePhotoId of samplePhotoIds) {
      const id = createId();
      const remoteKey = getMediaKey(bundle.install.id, id);
      bundle.photos.push({
        id,
        deviceId,
        stepId,
        remoteKey,
        bytes: PHOTO_BYTES,
        takenAt: at,
        samplePhotoId,
      });
    }
  }
  Object.assign(device, {
    serial,
    commissionState: 'commissioned',
    commissionAttemptedAt: at,
    platformDeviceId: createId(),
  });
}

function addIncident(bundle, { deviceLabel, photos: _photos, ...fields }, recordedAt) {
  const device = bundle.devices.find(({ label }) => label === deviceLabel);
  const serials = fields.kind === 'replacement' && {
    previousSerial: SEEDED_SERIALS[device.equipmentType].at(-1),
    serial: device.serial,
  };
  const identity = {
    id: createId(),
    deviceId: device?.id ?? null,
    recordedAt,
    updatedAt: recordedAt,
  };
  bundle.incidents.push({ ...INCIDENT_DEFAULTS, ...identity, ...fields, ...serials });
  bundle.install.earlyDeparture = findActiveIncident(bundle.incidents, 'early_departure');
}

function addHistoryEvent(bundle, type, at, detail = null) {
  bundle.history.push({ id: createId(), type, at, actorName: null, detail });
}

/** Adds the site contact's signature for the bundle's current read-back. */
export function signBundle(bundle, signedAt) {
  const id = createId();
  const { id: installId, site } = bundle.install;
  bundle.signature = {
    id,
    installId,
    managerName: site.contactName,
    remoteKey: getMediaKey(installId, id),
    signedAt,
    updatedAt: signedAt,
    readBack: buildReadBack(evaluateInstall(bundle)),
  };
  addHistoryEvent(bundle, 'signed', signedAt, site.contactName);
}

function reviewBundle(bundle, { comment, flags }, reviewedAt) {
  bundle.flags = flags.map(({ deviceLabel, ...flag }) => ({
    ...flag,
    id: createId(),
    deviceId: bundle.devices.find(({ label }) => label === deviceLabel).id,
    kind: 'return',
    createdAt: reviewedAt,
  }));
  Object.assign(bundle.install, { reviewComment: comment, reviewedAt, flagCount: flags.length });
  addHistoryEvent(bundle, bundle.install.status, reviewedAt, comment);
}

/**
 * Builds the bundle that the server would send for an entry of SAMPLE_INSTALLS. Each photo also has
 * the `samplePhotoId` of its drawing.
 * @param {object} sample
 * @param {object} [options]
 * @param {number} [options.completedCount] how many devices are answered and commissioned; by
 *   default none in an assigned install, and otherwise all
 */
export function buildBundle(
  { status, dayOffset, site, devices, review, incidents = [] },
  { nowMs = Date.now(), completedCount = status === 'assigned' ? 0 : devices.length } = {},
) {
  const getInstant = (hoursAgo) => new Date(nowMs - hoursAgo * HOUR_MS).toISOString();
  const [installId, siteId] = [createId(), createId()];
  const bundle = {
    install: {
      id: installId,
      siteId,
      site: { id: siteId, ...site },
      scheduledDate: getLocalDate(nowMs, dayOffset),
      status,
      templateVersion: 1,
      reviewComment: null,
      reviewedAt: null,
      revision: 1,
      earlyDeparture: null,
      deviceCount: devices.length,
      flagCount: 0,
    },
    steps: STEPS,
    devices: devices.map(({ label, equipmentType }, index) => ({
      id: createId(),
      installId,
      equipmentType,
      label,
      origin: 'office',
      createdAt: new Date(Date.parse(getInstant(96)) + index).toISOString(),
      updatedAt: getInstant(96),
      ...NOT_COMMISSIONED,
    })),
    answers: [],
    photos: [],
    incidents: [],
    attachments: [],
    signature: null,
    flags: [],
    history: [],
  };

  devices.slice(0, completedCount).forEach((sampleDevice, index) => {
    if (sampleDevice.isLeftOut) return;
    const serial = SEEDED_SERIALS[sampleDevice.equipmentType][index];
    completeDevice(bundle, bundle.devices[index], sampleDevice, { serial, at: getInstant(4) });
  });
  incidents.forEach((incident) => addIncident(bundle, incident, getInstant(3.5)));
  if (REVIEW_STATUSES.includes(status)) {
    signBundle(bundle, getInstant(3));
    addHistoryEvent(bundle, 'submitted', getInstant(2.9));
  }
  if (review) reviewBundle(bundle, review, getInstant(1));
  return bundle;
}
