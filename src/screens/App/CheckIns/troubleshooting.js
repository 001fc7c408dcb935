const TROUBLESHOOTING_TITLE = /troubleshoot|soluci[oó]n de problemas/i;

/**
 * Returns the id of the guide section for a device that is not heard from: the one that its serial
 * step names, or else that of one of its checks, or else the guide's first on troubleshooting.
 * @param {import('@domain/evaluation').StepEvaluation[]} stepEvaluations
 */
export function findTroubleshootingSectionId(stepEvaluations, guide) {
  const steps = stepEvaluations.map(({ step }) => step);
  const namingSteps = steps.filter((step) => step.troubleshootingSectionId);
  const step = namingSteps.find(({ isSerial }) => isSerial) ?? namingSteps[0];
  const isAboutTroubleshooting = ({ title, chapter }) =>
    TROUBLESHOOTING_TITLE.test(`${chapter} ${title}`);
  return step?.troubleshootingSectionId ?? guide?.sections.find(isAboutTroubleshooting)?.id;
}
