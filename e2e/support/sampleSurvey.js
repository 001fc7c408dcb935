import { UNUSED_SERIALS } from '../../dev/seed/serials.js';
import templates from '../../dev/seed/templates.json' with { type: 'json' };
import { getStepsOfType, getVisibleSteps } from '../../server/domain/steps.js';

/** @typedef {{ step: object, value: unknown }} SurveyEntry `value` holds photo ids on a photo step */

/**
 * Returns what a technician enters for each device of a sample install, with an unused serial.
 * @param {{ devices: object[] }} sampleInstall an entry of SAMPLE_INSTALLS
 * @returns {{ label: string, equipmentType: string, serial: string, entries: SurveyEntry[] }[]}
 */
export function getSampleSurveys({ devices }) {
  return devices.map(({ label, equipmentType, answers, photos }, index) => {
    const serial = UNUSED_SERIALS[equipmentType][index];
    const steps = getStepsOfType(templates.steps, equipmentType);
    const entries = getVisibleSteps(steps, (stepId) => answers[stepId]).map((step) => ({
      step,
      value: step.isSerial ? serial : (answers[step.id] ?? photos[step.id] ?? null),
    }));
    return { label, equipmentType, serial, entries };
  });
}

export function findSampleSurvey(sampleInstall, label) {
  return getSampleSurveys(sampleInstall).find((survey) => survey.label === label);
}
