import { isDeepStrictEqual } from 'node:util';
import { listSurveyedTypes } from '../../../domain/equipment.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { recordAuditEvent } from '../audit/queries.js';
import {
  clearOfficeBaseVersion,
  incrementDraftRevision,
  lockPublishing,
} from '../drafts/queries.js';
import { findLatestGuide } from '../guide/queries.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { moveUnstartedInstalls } from '../installs/template-queries.js';
import { findLatestTemplate, insertTemplate } from '../templates/queries.js';
import { saveGuideImages } from './guide-images.js';
import { assertOfficeEditsKept } from './office-edits.js';
import { stepSchema } from './schemas.js';
import { assertNoStepProblems, loadTemplateFile } from './template-file.js';
import { inspectSteps } from './template-steps.js';

function findBrokenLinks(sectionLinks, guide) {
  if (!guide && sectionLinks.length > 0) {
    return [{ message: 'The steps link to guide sections. Publish the guide first.' }];
  }
  return sectionLinks
    .filter(({ sectionId }) => !guide.sections.some(({ id }) => id === sectionId))
    .map(({ sectionId, ...location }) => ({
      ...location,
      message: `Guide version ${guide.version} has no section "${sectionId}"`,
    }));
}

/** Like `inspectSteps`, and also checks the steps' links against the latest guide. */
export async function inspectPublication(client, rawSteps) {
  const { steps, problems, sectionLinks } = inspectSteps(rawSteps);
  const brokenLinks = findBrokenLinks(sectionLinks, await findLatestGuide(client));
  return { steps, problems: [...problems, ...brokenLinks] };
}

/**
 * Makes valid steps the version that new installs use, unless they equal the latest. Call it under
 * the publishing lock, and `notifyMovedInstalls` after the commit.
 * @param {{ steps: object[], actorId?: string, shouldMoveInstalls?: boolean }} publication
 * @returns {Promise<{ version: number, isChanged: boolean, movedInstalls: object[] }>}
 */
export async function publishSteps(client, { steps, actorId, shouldMoveInstalls }) {
  const latest = await findLatestTemplate(client);
  // Parsing gives an earlier release's steps the defaults of the fields that they lack.
  const latestSteps = latest?.steps.map((step) => stepSchema.parse(step));
  const isChanged = !isDeepStrictEqual(steps, latestSteps);
  const version = (latest?.version ?? 0) + (isChanged ? 1 : 0);
  if (isChanged) {
    await insertTemplate(client, { version, steps });
    await incrementDraftRevision(client, 'surveys');
    await recordAuditEvent(client, { type: 'templates_published', actorId, detail: { version } });
  }
  const movedInstalls = shouldMoveInstalls
    ? await moveUnstartedInstalls(client, { version, equipmentTypes: listSurveyedTypes(steps) })
    : [];
  return { version, isChanged, movedInstalls };
}

/** Tells each technician about one of their moved installs, which makes their phone pull all. */
export async function notifyMovedInstalls(context, movedInstalls) {
  const activeInstalls = movedInstalls.filter(({ cancelledAt }) => !cancelledAt);
  const idsByTechnician = new Map(activeInstalls.map(({ id, technicianId }) => [technicianId, id]));
  for (const installId of idsByTechnician.values()) await publishInstallStatus(context, installId);
}

/**
 * Publishes a template file.
 * @param {{ shouldMoveInstalls?: boolean, shouldReplaceOfficeEdits?: boolean }} [options]
 * @returns {Promise<{ version: number, isChanged: boolean, stepCount: number, movedCount: number }>}
 * @throws {import('./problems.js').ContentError} listing every problem; nothing is changed
 * @throws {import('./office-edits.js').OfficeEditsError} unless `shouldReplaceOfficeEdits`
 */
export async function publishTemplates(context, filePath, options = {}) {
  const { shouldMoveInstalls, shouldReplaceOfficeEdits } = options;
  const file = await loadTemplateFile(filePath);
  const { movedInstalls, ...result } = await withTransaction(context.pool, async (client) => {
    await lockPublishing(client);
    const { steps, problems } = await inspectPublication(client, file.rawSteps);
    assertNoStepProblems(filePath, [...file.problems, ...problems]);
    if (!shouldReplaceOfficeEdits) await assertOfficeEditsKept(client, 'surveys', { steps });
    await saveGuideImages(context, file.images);
    await clearOfficeBaseVersion(client, 'surveys');
    return publishSteps(client, { steps, shouldMoveInstalls });
  });
  await notifyMovedInstalls(context, movedInstalls);
  return { ...result, stepCount: file.rawSteps.length, movedCount: movedInstalls.length };
}
