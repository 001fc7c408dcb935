import { NOT_COMMISSIONED } from '@domain/commissioning.js';

import { STEP_DEFAULTS } from '../../dev/fakes/bundles.js';

/** A short thermostat survey. */
const SAMPLE_STEPS = [
  { id: 'serial', kind: 'identifier', label: 'Serial', pattern: '[0-9A-F]{12}', isSerial: true },
  { id: 'setpoint', kind: 'setpoint', label: 'Setpoint', min: -30, max: 30, unit: '°C' },
  { id: 'photo', kind: 'photo', label: 'Installed photo', minPhotos: 1 },
  { id: 'note', kind: 'note', label: 'Note', required: false },
].map((step, index) => ({
  ...STEP_DEFAULTS,
  equipmentType: 'thermostat',
  prompt: step.label,
  order: index + 1,
  ...step,
}));

export const SAMPLE_GUIDE = {
  version: 1,
  sections: [{ id: 'safety', title: 'Safety', chapter: 'Start', body: 'Text', imageKeys: [] }],
  images: [],
};

const CREATED_AT = '2026-01-05T08:00:00.000Z';

/** Creates the bundle of an assigned install with `deviceCount` unanswered thermostats. */
export function createSampleBundle({ deviceCount = 2 } = {}) {
  const [installId, siteId] = [crypto.randomUUID(), crypto.randomUUID()];
  const devices = Array.from({ length: deviceCount }, (_, index) => ({
    id: crypto.randomUUID(),
    installId,
    equipmentType: 'thermostat',
    label: `Thermostat ${index + 1}`,
    origin: 'office',
    createdAt: new Date(Date.parse(CREATED_AT) + index).toISOString(),
    updatedAt: CREATED_AT,
    ...NOT_COMMISSIONED,
  }));
  const install = {
    id: installId,
    siteId,
    site: { id: siteId, name: 'Harbor Grill', addressLine: '1 Pier Road', city: 'Portland' },
    scheduledDate: '2026-01-06',
    status: 'assigned',
    templateVersion: 1,
    reviewComment: null,
    reviewedAt: null,
    revision: 1,
    deviceCount,
    flagCount: 0,
  };
  const content = { answers: [], photos: [], signature: null, flags: [], history: [] };
  return { install, steps: SAMPLE_STEPS, devices, ...content, guideVersion: SAMPLE_GUIDE.version };
}
