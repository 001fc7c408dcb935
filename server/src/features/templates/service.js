import { listSurveyedTypes } from '../../../domain/equipment.js';
import { findLatestTemplate, findTemplate } from './queries.js';

/** Returns the steps of a published template version. */
export async function getTemplateSteps({ templatesByVersion }, client, version) {
  if (!templatesByVersion.has(version)) {
    const { steps } = await findTemplate(client, version);
    templatesByVersion.set(version, steps);
  }
  return templatesByVersion.get(version);
}

/** Lists the equipment types that a new install can have. */
export async function listPlannableTypes(client) {
  return listSurveyedTypes((await findLatestTemplate(client))?.steps ?? []);
}
