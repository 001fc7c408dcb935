import express, { Router } from 'express';
import { z } from 'zod';
import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { LIMITS } from '../../../domain/limits.js';
import { getDraft } from '../../features/drafts/service.js';
import { GUIDE_LIMITS } from '../../features/guide-conversion/limits.js';
import { findSectionProblems } from '../../features/guide/section-problems.js';
import {
  askGuideDraft,
  attachImages,
  deleteDraftSection,
  saveDraftSection,
} from '../../features/publishing/guide-draft.js';
import { storeGuideImage } from '../../features/publishing/guide-images.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { diffText } from '../draft-pages.js';
import { createTextSchema } from '../form-schemas.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { GUIDE_DRAFT_URL, loadGuideDraft, SECTIONS_URL } from '../guide-draft-view.js';
import { renderGuideSection } from '../guide-markdown.js';
import {
  formatSection,
  getFormValues,
  getSectionFields,
  listPassageOptions,
  sectionSchema,
  unfinishedSectionSchema,
} from '../section-form.js';

const UNSAVED_SECTION_ID = 'unsaved';

const fingerprintSchema = z.object({ fingerprint: z.string() });
const newSectionQuerySchema = z.object({ chapter: z.string().default('') });
const questionSchema = z.object({
  question: createTextSchema(LIMITS.questionLength),
  askedOn: z.enum(EQUIPMENT_TYPES).nullable().catch(null),
  sectionId: z.string().optional(),
});

const findSection = ({ sections }, sectionId) => sections.find(({ id }) => id === sectionId);

/** The section editor, and the requests that its script makes. */
export function createGuideSectionRouter(context) {
  async function createPreview(body, { sections }) {
    const { section } = await attachImages(context, { body });
    return {
      html: renderGuideSection(body, SECTIONS_URL),
      problems: findSectionProblems(section, new Set(sections.map(({ id }) => id))),
      passageOptions: listPassageOptions(body),
    };
  }

  /** Returns how the typed section differs from the one that another editor has saved. */
  function diffConflict(savedSection, typedValues) {
    const typedSection = getSectionFields(sectionSchema.parse(typedValues));
    if (!savedSection) return null;
    // The form does not edit the chapter's equipment, so saving keeps it.
    const { chapterEquipmentTypes, ...theirSection } = savedSection;
    return diffText(formatSection(theirSection), formatSection(typedSection));
  }

  // A section that only the published guide has opens too, so that it can be put back.
  async function showEditor({ params: { sectionId }, query }, response) {
    const view = await loadGuideDraft(context);
    const { content, publishedContent } = view.draft;
    const { values: typedValues, status } = response.locals.form ?? { values: {} };
    const savedSection = findSection(content, sectionId);
    const isBlank = !sectionId || 'body' in typedValues;
    const blankSection = isBlank && { ...newSectionQuerySchema.parse(query), body: '' };
    const section = requireRecord(
      savedSection ?? findSection(publishedContent, sectionId) ?? blankSection,
    );
    const values = getFormValues(section, typedValues);
    const hasConflict = status === 409;

    response.render('guide-draft/section', {
      ...view,
      sectionId,
      savedSection,
      values,
      // After a conflict has been shown, saving again replaces the other editor's version.
      fingerprint: (!hasConflict && typedValues.fingerprint) || getFingerprint(savedSection),
      conflictParts: hasConflict && diffConflict(savedSection, typedValues),
      preview: await createPreview(values.body, content),
      maxImageBytes: GUIDE_LIMITS.imageBytes,
    });
  }

  async function submitSection({ body, params }, response) {
    const id = await saveDraftSection(context, {
      ...fingerprintSchema.parse(body),
      actorId: response.locals.account.id,
      sectionId: params.sectionId,
      fields: getSectionFields(sectionSchema.parse(body)),
    });
    await redirectWithMessage(response, `${SECTIONS_URL}/${id}`, 'Saved to the draft.');
  }

  async function showDeletion({ params }, response) {
    const view = await loadGuideDraft(context);
    const savedSection = requireRecord(findSection(view.draft.content, params.sectionId));
    const fingerprint = getFingerprint(savedSection);
    response.render('guide-draft/delete-section', { ...view, savedSection, fingerprint });
  }

  async function submitDeletion({ body, params: { sectionId } }, response) {
    const actorId = response.locals.account.id;
    await deleteDraftSection(context, { ...fingerprintSchema.parse(body), actorId, sectionId });
    await redirectWithMessage(response, GUIDE_DRAFT_URL, 'The section was deleted from the draft.');
  }

  async function sendPreview({ body: form }, response) {
    const { body } = unfinishedSectionSchema.pick({ body: true }).parse(form);
    const { content } = await getDraft(context.pool, 'guide');
    response.json(await createPreview(body, content));
  }

  async function submitImage({ body }, response) {
    try {
      response.json(await storeGuideImage(context, Buffer.isBuffer(body) ? body : Buffer.alloc(0)));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      response.status(error.status).json(error);
    }
  }

  async function sendAnswer({ body: form }, response) {
    const { question, askedOn, sectionId } = questionSchema.parse(form);
    const unsavedSection = form.body && {
      ...getSectionFields(unfinishedSectionSchema.parse(form)),
      id: sectionId || UNSAVED_SECTION_ID,
    };
    const { sections, result } = await askGuideDraft(context, {
      text: question,
      equipmentType: askedOn,
      unsavedSection,
    });
    const sectionIds = result.answer ? result.citations : (result.suggestions ?? []);
    response.render('guide-draft/_answer', {
      answer: result.answer,
      sections: sectionIds.map((id) => {
        const { title } = findSection({ sections }, id);
        return { title, url: id === unsavedSection?.id ? null : `${SECTIONS_URL}/${id}` };
      }),
    });
  }

  const parseImage = express.raw({ limit: GUIDE_LIMITS.imageBytes });
  const editorPaths = ['/new-section', '/sections/:sectionId'];
  return Router()
    .get(editorPaths, showEditor)
    .post(editorPaths, handleForm(submitSection, showEditor))
    .get('/sections/:sectionId/delete', showDeletion)
    .post('/sections/:sectionId/delete', handleForm(submitDeletion, showDeletion))
    .post('/preview', sendPreview)
    .post('/images', parseImage, submitImage)
    .post('/answer', sendAnswer);
}
