import { isDeepStrictEqual } from 'node:util';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { recordAuditEvent } from '../audit/queries.js';
import { incrementDraftRevision, lockPublishing } from '../drafts/queries.js';
import { findLatestGuide, insertGuide } from '../guide/queries.js';
import { findLatestTemplate, insertTemplate, listTemplatesInUse } from '../templates/queries.js';
import { inspectGuideDirectory } from './guide-directory.js';
import { assertNoProblems } from './problems.js';
import { getSectionLinks } from './step-rules.js';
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

function findRemovedSections(directory, sections, templateVersions) {
  // With no section at all, the directory itself has already been reported.
  if (sections.length === 0) return [];

  const sectionIds = new Set(sections.map(({ id }) => id));
  const problemsBySectionId = new Map();
  for (const { version, steps } of templateVersions) {
    for (const step of steps) {
      for (const { sectionId } of getSectionLinks(step)) {
        if (sectionIds.has(sectionId)) continue;
        problemsBySectionId.set(sectionId, {
          file: directory,
          message: `Section "${sectionId}" is missing, but step "${step.id}" of template version ${version} links to it`,
        });
      }
    }
  }
  return [...problemsBySectionId.values()];
}

/** A section's version is the guide version in which it last changed. */
function addSectionVersion(section, previousSections, guideVersion) {
  const previous = previousSections.find(({ id }) => id === section.id);
  const isUnchanged = isDeepStrictEqual({ ...section, version: previous?.version }, previous);
  return isUnchanged ? previous : { ...section, version: guideVersion };
}

/**
 * Publishes a directory of Markdown and images as the guide, unless it equals the latest version.
 * @returns {Promise<{ version: number, isChanged: boolean, sectionCount: number, imageCount: number }>}
 * @throws {import('./problems.js').ContentError} listing every problem; nothing is changed
 */
export async function publishGuide({ pool, mediaStore }, directory) {
  const draft = await inspectGuideDirectory(directory);
  const counts = { sectionCount: draft.sections.length, imageCount: draft.images.length };

  return withTransaction(pool, async (client) => {
    await lockPublishing(client);
    const templateVersions = await listTemplatesInUse(client);
    assertNoProblems([
      ...draft.problems,
      ...findRemovedSections(directory, draft.sections, templateVersions),
    ]);

    const latest = await findLatestGuide(client);
    const version = (latest?.version ?? 0) + 1;
    const sections = draft.sections.map((section) =>
      addSectionVersion(section, latest?.sections ?? [], version),
    );
    // Image keys are content hashes, so equal sections also have equal images.
    if (isDeepStrictEqual(sections, latest?.sections)) {
      return { version: latest.version, isChanged: false, ...counts };
    }

    // The files are on disk before the version that lists them commits.
    await Promise.all(
      draft.images.map(({ key, content }) => mediaStore.saveGuideImage(key, content)),
    );
    const images = draft.images.map(({ key, bytes, width, height }) => ({
      key,
      bytes,
      width,
      height,
    }));
    await insertGuide(client, { version, sections, images });
    await incrementDraftRevision(client, 'guide');
    await recordAuditEvent(client, { type: 'guide_published', detail: { version } });
    return { version, isChanged: true, ...counts };
  });
}
