import { isDeepStrictEqual } from 'node:util';
import { AppError } from '../../infrastructure/errors.js';
import { assertItemUnchanged, changeDraft, getDraft } from '../drafts/service.js';
import { GUIDE_LIMITS } from '../guide-conversion/limits.js';
import { measureText } from '../guide-conversion/text-size.js';
import { formatQuestions, keepEditorFields, listDroppedExamples } from '../guide/editor-fields.js';
import { createSectionId, keepSectionIds, renameSectionLinks } from '../guide/section-id.js';
import { insertIntoChapter, keepChapterEquipment, mergeSections } from '../guide/section-order.js';
import { listImageSources } from '../guide/section-problems.js';
import { answerFromDraft } from '../guide/service.js';
import { findGuideImage, saveGuideImages } from './guide-images.js';
import { inspectGuide } from './guide-source.js';
import { assertNoProblems } from './problems.js';

const MAX_STORED_WARNING_COUNT = 5000;

const measureGuide = (sections) => ({ sectionCount: sections.length, ...measureText(sections) });

/** Release 1 had no limits, so a guide can already exceed one. It may then shrink, but not grow. */
function assertWithinLimits(sections, previousSections) {
  const size = measureGuide(sections);
  const previousSize = measureGuide(previousSections);
  const isOverLimit = (name, limit) => size[name] > Math.max(limit, previousSize[name]);
  if (isOverLimit('sectionCount', GUIDE_LIMITS.sectionCount)) {
    throw new AppError('too_many_sections', { limit: GUIDE_LIMITS.sectionCount });
  }
  if (
    isOverLimit('textLength', GUIDE_LIMITS.textBytes) ||
    isOverLimit('lineCount', GUIDE_LIMITS.lineCount)
  ) {
    throw new AppError('guide_too_long', {
      maxBytes: GUIDE_LIMITS.textBytes,
      maxLineCount: GUIDE_LIMITS.lineCount,
    });
  }
}

/** Returns draft content with `sections`, and with only the images that they show. */
function replaceSections(content, sections, addedImages = []) {
  assertWithinLimits(sections, content.sections);
  const imagesByKey = new Map(
    [...content.images, ...addedImages].map((image) => [image.key, image]),
  );
  const keys = new Set(sections.flatMap(({ imageKeys }) => imageKeys));
  return { ...content, sections, images: [...keys].map((key) => imagesByKey.get(key)) };
}

function describeDroppedExamples({ title, questions, isSectionDropped }) {
  return isSectionDropped
    ? `No section has the heading or the text of “${title}”, so it left the draft with its example questions. If it was rewritten, add them to the new section: ${formatQuestions(questions)}.`
    : `The file has its own example questions for “${title}”, so these left the draft: ${formatQuestions(questions)}.`;
}

/**
 * Converts an uploaded file into the guide's draft. The draft changes only if all of it succeeds.
 * @param {{ actorId: string, revision: number, mode: 'replace' | 'add', sourcePath: string,
 *   uploadName: string }} upload
 * @returns {Promise<{ sectionCount: number, imageCount: number, replacedCount: number }>}
 *   `replacedCount` counts the added sections that took the place of one with the same id
 * @throws {import('./problems.js').ContentError}
 * @throws {AppError} draft_changed, too_many_sections, guide_too_long
 */
export async function importGuideDraft(
  context,
  { mode, sourcePath, uploadName, ...edit },
  onProgress,
) {
  const guide = await inspectGuide(context, { sourcePath, uploadName }, onProgress);
  assertNoProblems(guide.problems);
  const images = await saveGuideImages(context, guide.images);

  let replacedCount;
  await changeDraft(context, 'guide', edit, (content, { publishedContent }) => {
    const isNewEdition = mode === 'replace';
    const matched = keepSectionIds(guide.sections, content.sections, { isNewEdition });
    const uploaded = keepEditorFields(matched, content.sections);
    const sections = mode === 'add' ? mergeSections(content.sections, uploaded) : uploaded;
    replacedCount =
      mode === 'add' ? content.sections.length + uploaded.length - sections.length : 0;
    if (isDeepStrictEqual(sections, publishedContent.sections)) return publishedContent;
    const warnings = [
      ...((mode === 'add' && content.warnings) || []),
      ...guide.warnings,
      ...listDroppedExamples(sections, content.sections).map((dropped) => ({
        file: uploadName,
        message: describeDroppedExamples(dropped),
      })),
    ];
    return {
      ...replaceSections(content, sections, images),
      warnings: warnings.slice(-MAX_STORED_WARNING_COUNT),
    };
  });
  return {
    sectionCount: guide.sections.length,
    imageCount: images.length,
    replacedCount,
  };
}

/**
 * Completes an edited section with the stored images that its body shows.
 * @returns {Promise<{ section: object, images: import('./guide-images.js').GuideImage[] }>}
 */
export async function attachImages(context, fields) {
  const sources = listImageSources(fields.body);
  const images = (await Promise.all(sources.map((key) => findGuideImage(context, key)))).filter(
    Boolean,
  );
  return { section: { ...fields, imageKeys: images.map(({ key }) => key) }, images };
}

function renameLinks(sections, previousId, id) {
  return sections.map((section) => ({
    ...section,
    body: renameSectionLinks(section.body, new Map([[previousId, id]])),
  }));
}

/**
 * Adds a section to the guide's draft, or replaces one. Links to it follow a change of its id.
 * @param {{ actorId: string, sectionId?: string, fingerprint: string, fields: object }} edit
 *   `fields` is the section without `imageKeys`; with no `id`, one is derived from its title
 * @returns {Promise<string>} the section's id
 * @throws {AppError} draft_changed, section_id_taken, too_many_sections, guide_too_long
 */
export async function saveDraftSection(context, { actorId, sectionId, fingerprint, fields }) {
  const { section: editedSection, images } = await attachImages(context, fields);
  let id;
  await changeDraft(context, 'guide', { actorId }, (content, draft) => {
    const previous = content.sections.find((section) => section.id === sectionId);
    // A form that is posted twice finds its own result.
    const savedId = fields.id || sectionId;
    const identicalSection = content.sections.find((section) =>
      isDeepStrictEqual(section, { ...editedSection, id: savedId || section.id }),
    );
    if (identicalSection && (!previous || previous === identicalSection)) {
      id = identicalSection.id;
      return content;
    }
    assertItemUnchanged(draft, previous, fingerprint);
    const otherSections = content.sections.filter((section) => section !== previous);
    const isTaken = (candidate) => otherSections.some((section) => section.id === candidate);
    id = fields.id || sectionId || createSectionId(fields, isTaken);
    if (isTaken(id)) throw new AppError('section_id_taken');

    const section = { ...editedSection, id };
    const sections =
      previous?.chapter === section.chapter
        ? content.sections.map((other) => (other === previous ? section : other))
        : insertIntoChapter(otherSections, section);
    const linkedSections =
      previous && previous.id !== id ? renameLinks(sections, previous.id, id) : sections;
    return replaceSections(content, keepChapterEquipment(linkedSections, previous), images);
  });
  return id;
}

/**
 * @param {{ actorId: string, sectionId: string, fingerprint: string }} edit
 * @throws {AppError} draft_changed
 */
export function deleteDraftSection(context, { actorId, sectionId, fingerprint }) {
  return changeDraft(context, 'guide', { actorId }, (content, draft) => {
    const section = content.sections.find(({ id }) => id === sectionId);
    assertItemUnchanged(draft, section, fingerprint);
    const sections = content.sections.filter((other) => other !== section);
    return replaceSections(content, keepChapterEquipment(sections, section));
  });
}

/**
 * Reorders, renames or deletes sections of the guide's draft.
 * @param {{ actorId: string, revision?: number }} edit
 * @param {(sections: object[]) => object[]} getNextSections
 */
export function rearrangeDraftSections(context, edit, getNextSections) {
  return changeDraft(context, 'guide', edit, (content) =>
    replaceSections(content, getNextSections(content.sections)),
  );
}

/**
 * Answers as the assistant would once both drafts are published.
 * @param {{ text: string, equipmentType: string | null, unsavedSection?: object }} question
 *   `unsavedSection` takes the place of the draft's section with its id
 * @returns {Promise<{ sections: object[], result: ReturnType<typeof import('../../../domain/guide-search/index.js').answerQuestion> }>}
 */
export async function askGuideDraft(context, { unsavedSection, ...question }) {
  const { content } = await getDraft(context.pool, 'guide');
  const { steps } = (await getDraft(context.pool, 'surveys')).content;
  const sections = mergeSections(content.sections, unsavedSection ? [unsavedSection] : []);
  const result = await answerFromDraft(context, { sections, steps }, question);
  return { sections, result };
}
