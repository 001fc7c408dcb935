import { listDuplicateIncidents, listIncidentEdits } from './incidents.js';
import { formatAnswer } from './read-back.js';
import { includesEdit } from './versions.js';

/**
 * An edit that lost to a concurrent one with other content.
 * @typedef {object} Conflict
 * @property {'answer' | 'label' | 'signature' | 'incident'} type
 * @property {object} [device]
 * @property {object} [step]
 * @property {import('./incidents.js').Incident} [incident] the one that won; its note is the text
 * @property {object} edit the edit that lost
 * @property {string | null} text its content, for display; null for a cleared answer
 * @property {string | null} keptText the content that won
 * @property {unknown} [keptValue] the answer that won
 * @property {string | null} authorName
 */

export function findAuthorName(authors, authorId) {
  return authors.find(({ id }) => id === authorId)?.displayName ?? null;
}

function listAnswerConflicts({ steps, devices, answers }) {
  return answers.flatMap(({ deviceId, stepId, value, conflicts = [] }) =>
    conflicts.map((edit) => {
      const device = devices.find(({ id }) => id === deviceId);
      const step = steps.find(({ id }) => id === stepId);
      const format = (each) => (step ? formatAnswer(step, each) || null : null);
      return {
        type: 'answer',
        device,
        step,
        edit,
        text: format(edit.value),
        keptText: format(value),
        keptValue: value,
      };
    }),
  );
}

function listLabelConflicts({ devices }) {
  return devices.flatMap((device) =>
    (device.conflicts ?? []).map((edit) => ({
      type: 'label',
      device,
      edit,
      text: edit.label,
      keptText: device.label,
    })),
  );
}

/** Lists the edits that lost to `incident`, its duplicates' included, and that say something else. */
function listLosingEdits(incidents, incident) {
  const duplicates = listDuplicateIncidents(incidents, incident);
  const isDuplicateKept = incidents.indexOf(duplicates.at(-1)) > incidents.indexOf(incident);
  if (isDuplicateKept) return [];

  const duplicateEdits = duplicates
    .flatMap(listIncidentEdits)
    .filter((edit) => !includesEdit([incident], edit));
  const isDifferent = ({ reason, note }) =>
    incident.isWithdrawn || reason !== incident.reason || note !== incident.note;
  return [...(incident.conflicts ?? []), ...duplicateEdits].filter(
    (edit) => !edit.isWithdrawn && (edit.reason || edit.note) && isDifferent(edit),
  );
}

/** A withdrawn finding can still describe a fault. The other kinds no longer apply once withdrawn. */
function listIncidentConflicts({ steps, devices, incidents }) {
  return incidents
    .filter(({ kind, isWithdrawn }) => kind === 'finding' || !isWithdrawn)
    .flatMap((incident) =>
      listLosingEdits(incidents, incident).map((edit) => ({
        type: 'incident',
        device: devices.find(({ id }) => id === incident.deviceId),
        step: steps.find(({ id }) => id === incident.stepId),
        incident,
        edit,
        text: edit.note || null,
        keptText: incident.note || null,
      })),
    )
    .filter(({ device, incident }) => device || incident.deviceId === null);
}

/**
 * @param {{ steps: object[], devices: object[], answers: object[], signature: object | null,
 *   incidents: object[], conflictingSignatures: object[], authors: object[] }} bundle
 * @returns {Conflict[]}
 */
export function listConflicts(bundle) {
  const signatureConflicts = bundle.conflictingSignatures.map((edit) => ({
    type: 'signature',
    edit,
    text: edit.managerName || null,
    keptText: bundle.signature.managerName || null,
  }));
  return [...listAnswerConflicts(bundle), ...listLabelConflicts(bundle)]
    .filter(({ text, keptText }) => text !== keptText)
    .concat(listIncidentConflicts(bundle), signatureConflicts)
    .map((conflict) => ({
      ...conflict,
      authorName: findAuthorName(bundle.authors, conflict.edit.authorId),
    }));
}
