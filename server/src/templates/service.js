/** Returns the steps of a published template version. */
export async function getTemplateSteps({ templatesByVersion }, client, version) {
  if (!templatesByVersion.has(version)) {
    const { rows } = await client.query('SELECT steps FROM template_versions WHERE version = $1', [
      version,
    ]);
    templatesByVersion.set(version, rows[0].steps);
  }
  return templatesByVersion.get(version);
}

export function findDeviceStep(steps, { equipmentType }, stepId) {
  return steps.find((step) => step.id === stepId && step.equipmentType === equipmentType);
}
