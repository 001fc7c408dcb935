import { isDeepStrictEqual } from 'node:util';
import { findDetachedExamples } from '../../../domain/guide-search/index.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import {
  clearOfficeBaseVersion,
  incrementDraftRevision,
  lockPublishing,
} from '../drafts/queries.js';
import { publishDraft } from '../drafts/service.js';
import { listIndexSizeProblems } from '../guide-conversion/index-size.js';
import { formatQuestions, keepEditorFields, listDroppedExamples } from '../guide/editor-fields.js';
import { findLatestGuide, insertGuide } from '../guide/queries.js';
import { keepSectionIds } from '../guide/section-id.js';
import { listTemplatesInUse } from '../templates/queries.js';
import { saveGuideImages } from './guide-images.js';
import { inspectGuide } from './guide-source.js';
import { assertOfficeEditsKept, recordCarriedQuestions } from './office-edits.js';
import { assertNoProblems } from './problems.js';
import { getSectionLinks } from './step-rules.js';

const CHECK_TASK = {
  moduleUrl: new URL('guide-draft-tasks.js', import.meta.url),
  exportName: 'checkSections',
};
const MEASURE_TASK = {
  moduleUrl: new URL('../guide-conversion/index-size.js', import.meta.url),
  exportName: 'measureIndex',
};

/**
 * Returns the sections that a survey in use links to and `sections` lacks.
 * @returns {Promise<{ sectionId: string, step: object, version: number }[]>}
 */
async function listMissingSections(client, sections) {
  const sectionIds = new Set(sections.map(({ id }) => id));
  const linksBySectionId = new Map();
  for (const { version, steps } of await listTemplatesInUse(client)) {
    for (const step of steps) {
      for (const { sectionId } of getSectionLinks(step)) {
        if (!sectionIds.has(sectionId))
          linksBySectionId.set(sectionId, { sectionId, step, version });
      }
    }
  }
  return [...linksBySectionId.values()];
}

/** Inserts the next version, unless the content equals the latest. Needs the publishing lock. */
async function insertNextVersion(client, { sections: draftSections, images }, actorId) {
  const latest = await findLatestGuide(client);
  const version = (latest?.version ?? 0) + 1;
  const previousById = new Map(latest?.sections.map((section) => [section.id, section]));
  // A section's version is the guide version in which it last changed.
  const sections = draftSections.map((section) => {
    const previous = previousById.get(section.id);
    const isUnchanged = isDeepStrictEqual({ ...section, version: previous?.version }, previous);
    return isUnchanged ? previous : { ...section, version };
  });

  const counts = { sectionCount: sections.length, imageCount: images.length };
  // Image keys are content hashes, so equal sections also have equal images.
  if (isDeepStrictEqual(sections, latest?.sections)) {
    return { version: latest.version, isChanged: false, ...counts };
  }
  await insertGuide(client, { version, sections, images });
  await recordAuditEvent(client, { type: 'guide_published', actorId, detail: { version } });
  return { version, isChanged: true, ...counts };
}

/** A command cannot ask which passage now answers an example whose own passage was rewritten. */
function removeDetachedExamples(section) {
  const detachedExamples = section.examples ? findDetachedExamples(section) : [];
  if (detachedExamples.length === 0) return section;
  const { examples: allExamples, ...fields } = section;
  const examples = allExamples.filter((example) => !detachedExamples.includes(example));
  return { ...fields, ...(examples.length > 0 && { examples }) };
}

/**
 * Publishes a directory, a zip, a Word file or a Markdown file, unless it equals the latest version.
 * A section keeps what was added to it in the office, and each example question that cannot be kept
 * is a warning. The draft is never changed.
 * @param {{ shouldReplaceOfficeEdits?: boolean, onProgress?: Function,
 *   onWarning?: (warning: import('./problems.js').Problem) => void }} [options]
 * @returns {Promise<{ version: number, isChanged: boolean, sectionCount: number, imageCount: number }>}
 * @throws {import('./problems.js').ContentError} listing every problem; nothing is changed
 * @throws {import('./office-edits.js').OfficeEditsError} unless `shouldReplaceOfficeEdits`
 */
export async function publishGuide(context, sourcePath, options = {}) {
  const { shouldReplaceOfficeEdits, onWarning, onProgress } = options;
  const guide = await inspectGuide(context, { sourcePath }, onProgress);
  for (const warning of guide.warnings) onWarning?.(warning);

  return withTransaction(context.pool, async (client) => {
    await lockPublishing(client);
    const latest = await findLatestGuide(client);
    const previousSections = latest?.sections ?? [];
    const matched = keepSectionIds(guide.sections, previousSections, { isNewEdition: true });
    const sections = keepEditorFields(matched, previousSections).map(removeDetachedExamples);
    // With no section at all, the source itself has already been reported.
    const missingSections = sections.length > 0 ? await listMissingSections(client, sections) : [];
    assertNoProblems([
      ...guide.problems,
      ...missingSections.map(({ sectionId, step, version }) => ({
        file: sourcePath,
        message: `Section "${sectionId}" is missing, but step "${step.id}" of template version ${version} links to it`,
      })),
    ]);
    if (!shouldReplaceOfficeEdits) await assertOfficeEditsKept(client, 'guide', { sections });

    for (const { title, questions } of listDroppedExamples(sections, previousSections)) {
      const message = `These example questions of “${title}” are dropped, and stay in version ${latest.version}: ${formatQuestions(questions)}`;
      onWarning?.({ file: sourcePath, message });
    }

    // The files are on disk before the version that lists them commits.
    const images = await saveGuideImages(context, guide.images);
    const result = await insertNextVersion(client, { sections, images });
    if (result.isChanged) await incrementDraftRevision(client, 'guide');
    await recordCarriedQuestions(client, { previousSections, sourceSections: matched, sections });
    await clearOfficeBaseVersion(client, 'guide');
    return result;
  });
}

/** Release 1 had no limits, so the published guide can exceed one. The draft may then be as large. */
async function listSizeProblems(workerPool, client, indexSize) {
  if (listIndexSizeProblems(indexSize).length === 0) return [];
  const published = await findLatestGuide(client);
  const publishedSize = await workerPool.run(MEASURE_TASK, published?.sections ?? []);
  return listIndexSizeProblems(indexSize, publishedSize).map((message) => ({ message }));
}

/**
 * Returns what prevents the guide's draft from being published.
 * @returns {Promise<{ sectionId?: string, line?: number, message: string }[]>}
 */
export async function listGuideDraftProblems({ workerPool }, client, { sections }) {
  const { problems, indexSize } = await workerPool.run(CHECK_TASK, sections);
  problems.push(...(await listSizeProblems(workerPool, client, indexSize)));
  if (sections.length === 0) problems.push({ message: 'The guide needs at least one section.' });
  for (const { sectionId, step, version } of await listMissingSections(client, sections)) {
    const message =
      `The survey step “${step.label}” (version ${version}, still in use) links to this section, but the draft doesn’t have it. ` +
      `Open it to put it back, or give another section the link name “${sectionId}”.`;
    problems.push({ sectionId, message });
  }
  return problems;
}

/**
 * @param {{ actorId: string, revision: number }} edit
 * @throws {AppError} draft_changed, draft_has_problems
 */
export function publishGuideDraft(context, edit) {
  return publishDraft(context, 'guide', edit, async (client, content) => {
    const problems = await listGuideDraftProblems(context, client, content);
    if (problems.length > 0) throw new AppError('draft_has_problems');
    return insertNextVersion(client, content, edit.actorId);
  });
}
