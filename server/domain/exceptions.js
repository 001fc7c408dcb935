import { listActiveIncidents } from './incidents.js';

/**
 * A way in which an install differs from a perfect visit.
 * @typedef {object} Exception
 * @property {string} key unique within the install
 * @property {'finding' | 'not_installed' | 'not_tested' | 'replacement' | 'unrated'} type `unrated`
 *   is the answer to a check whose template has no outcomes
 * @property {object | null} device null for a finding on the site
 * @property {object | null} step the check
 * @property {string | null} answer the check's answer
 * @property {import('./incidents.js').Incident | null} incident its reason, note and photos
 * @property {string | null} [serial] the serial that took the place of `incident.previousSerial`
 */

const TYPE_ORDER = ['finding', 'not_installed', 'not_tested', 'replacement', 'unrated'];

function createIncidentException(device, incident) {
  return { key: incident.id, type: incident.kind, device, step: null, answer: null, incident };
}

/** Returns the finding that describes a check's answer, or null. */
export function findCheckFinding(incidents, stepId) {
  const findings = listActiveIncidents(incidents, 'finding');
  return findings.filter((finding) => finding.stepId === stepId).at(-1) ?? null;
}

/** A check's finding applies only while the answer is a problem. */
function listCheckExceptions({ device, steps, incidents }) {
  return steps
    .filter(({ outcome }) => outcome !== null && outcome !== 'passed')
    .map(({ step, value, outcome }) => ({
      key: `${device.id}:${step.id}`,
      type: outcome === 'problem' ? 'finding' : outcome,
      device,
      step,
      answer: value,
      incident: outcome === 'problem' ? findCheckFinding(incidents, step.id) : null,
    }));
}

/**
 * The new serial is read from what followed, because it may have been corrected since. When two
 * phones replaced the same unit, what follows the first is the old serial again, so it keeps its own.
 */
function listReplacements({ device, serial, incidents }) {
  return listActiveIncidents(incidents, 'replacement').map((incident, index, replacements) => {
    const laterSerial = replacements[index + 1]?.previousSerial ?? serial;
    const isNewSerial = laterSerial && laterSerial !== incident.previousSerial;
    return {
      ...createIncidentException(device, incident),
      serial: isNewSerial ? laterSerial : incident.serial,
    };
  });
}

/**
 * The checks of a device that is not installed no longer apply, but a reported finding does.
 * @param {import('./evaluation.js').DeviceEvaluation} evaluation
 * @returns {Exception[]}
 */
export function listDeviceExceptions(evaluation) {
  const { device, incidents, notInstalled } = evaluation;
  const reportedFindings = listActiveIncidents(incidents, 'finding').filter(
    ({ stepId }) => !stepId,
  );
  return [
    ...(notInstalled
      ? [{ ...createIncidentException(device, notInstalled), key: `${device.id}:not_installed` }]
      : listCheckExceptions(evaluation)),
    ...reportedFindings.map((finding) => createIncidentException(device, finding)),
    ...listReplacements(evaluation),
  ];
}

/** @returns {Exception[]} */
export function listSiteExceptions({ siteIncidents }) {
  return listActiveIncidents(siteIncidents, 'finding').map((finding) =>
    createIncidentException(null, finding),
  );
}

/**
 * Lists what Checkout, the review page and the report show first, most serious first.
 * @param {import('./evaluation.js').InstallEvaluation} evaluation
 * @returns {Exception[]}
 */
export function listExceptions(evaluation) {
  const exceptions = [
    ...listSiteExceptions(evaluation),
    ...evaluation.allDevices.flatMap(listDeviceExceptions),
  ];
  return TYPE_ORDER.flatMap((type) => exceptions.filter((exception) => exception.type === type));
}

export function countExceptions(exceptions, type) {
  return exceptions.filter((exception) => exception.type === type).length;
}
