/** Returns the step that is open in the topmost survey of the root stack, or `null`. */
export function findOpenStep(navigationState) {
  const surveyRoute = navigationState.routes.filter(({ name }) => name === 'Survey').pop();
  if (!surveyRoute) return null;
  const { installId, deviceId, stepId } = surveyRoute.params;
  return { installId, deviceId, stepId };
}

/** Returns a root stack with `openStep` on top of its install overview and Sites. */
export function buildOpenStepState(openStep) {
  return {
    routes: [
      { name: 'Main' },
      { name: 'Install', params: { installId: openStep.installId } },
      { name: 'Survey', params: openStep },
    ],
  };
}
