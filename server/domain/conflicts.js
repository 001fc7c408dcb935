import { formatAnswer } from './read-back.js';

/**
 * An edit that lost to a concurrent one with other content.
 * @typedef {object} Conflict
 * @property {'answer' | 'label' | 'signature'} type
 * @property {object} [device]
 * @property {object} [step]
 * @property {object} edit the edit that lost
 * @property {string | null} text its content, for display; null for a cleared answer
 * @property {string | null} keptText the content that won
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

/**
 * @param {{ steps: object[], devices: object[], answers: object[], signature: object | null,
 *   conflictingSignatures: object[], authors: object[] }} bundle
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
    .concat(signatureConflicts)
    .map((conflict) => ({
      ...conflict,
      authorName: findAuthorName(bundle.authors, conflict.edit.authorId),
    }));
}
