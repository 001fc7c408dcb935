import { withTransaction } from '../../infrastructure/database/transaction.js';
import { recordAuditEvent } from '../audit/queries.js';
import { incrementDraftRevision, lockPublishing } from '../drafts/queries.js';
import { findLatestGuide } from '../guide/queries.js';
import { findLatestTemplate, insertTemplate } from '../templates/queries.js';
import { assertNoProblems } from './problems.js';
import { inspectTemplateFile } from './template-file.js';

function findBrokenLinks(file, sectionLinks, guide) {
  if (!guide && sectionLinks.length > 0) {
    return [{ file, message: 'The steps link to guide sections. Publish the guide first.' }];
  }
  return sectionLinks
    .filter(({ sectionId }) => !guide.sections.some(({ id }) => id === sectionId))
    .map(({ field, sectionId }) => ({
      file,
      field,
      message: `Guide version ${guide.version} has no section "${sectionId}"`,
    }));
}

/**
 * Publishes a template file as the version that new installs use, unless it equals the latest.
 * @returns {Promise<{ version: number, isChanged: boolean, stepCount: number }>}
 * @throws {import('./problems.js').ContentError} listing every problem; nothing is changed
 */
export async function publishTemplates({ pool }, filePath) {
  const { steps, sectionLinks, problems } = await inspectTemplateFile(filePath);

  return withTransaction(pool, async (client) => {
    await lockPublishing(client);
    const guide = await findLatestGuide(client);
    assertNoProblems([...problems, ...findBrokenLinks(filePath, sectionLinks, guide)]);

    const latest = await findLatestTemplate(client);
    if (JSON.stringify(steps) === JSON.stringify(latest?.steps)) {
      return { version: latest.version, isChanged: false, stepCount: steps.length };
    }
    const version = (latest?.version ?? 0) + 1;
    await insertTemplate(client, { version, steps });
    await incrementDraftRevision(client, 'surveys');
    await recordAuditEvent(client, { type: 'templates_published', detail: { version } });
    return { version, isChanged: true, stepCount: steps.length };
  });
}
