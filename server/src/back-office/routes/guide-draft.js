import { Router } from 'express';
import { z } from 'zod';
import { getDraft } from '../../features/drafts/service.js';
import {
  deleteChapter,
  findChapter,
  getChapterEquipment,
  moveChapter,
  moveSection,
  updateChapter,
} from '../../features/guide/section-order.js';
import { createGuideArchive } from '../../features/publishing/guide-archive.js';
import { rearrangeDraftSections } from '../../features/publishing/guide-draft.js';
import {
  listGuideDraftProblems,
  publishGuideDraft,
} from '../../features/publishing/guide-publication.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { CHANGE_CHIPS, describeChanges, revisionSchema } from '../draft-pages.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import {
  describeSourceMessage,
  GUIDE_DRAFT_URL,
  loadGuideDraft,
  SECTIONS_URL,
} from '../guide-draft-view.js';
import { chapterSchema, formatSection, getEquipmentValues } from '../section-form.js';
import { sendStream } from '../send-stream.js';

const MOVE_FUNCTIONS = { section: moveSection, chapter: moveChapter };

/** A move button's value is `unit:sectionId:direction`. */
const moveSchema = z
  .string()
  .transform((value) => value.split(':'))
  .pipe(
    z.tuple([z.enum(['section', 'chapter']), z.string().regex(/^[\w-]+$/), z.enum(['up', 'down'])]),
  );

const describeSection = (section) => ({
  title: section.title,
  subtitle: section.chapter,
  url: `${SECTIONS_URL}/${section.id}`,
  text: formatSection(section),
});

function describeDraftProblem({ content, publishedContent }, { sectionId, line, message }) {
  const section = [content, publishedContent]
    .map(({ sections }) => sections.find(({ id }) => id === sectionId))
    .find(Boolean);
  const name = section?.title ?? sectionId ?? 'The draft';
  return {
    location: line ? `${name}, line ${line}` : name,
    message,
    url: section && describeSection(section).url,
  };
}

/** The guide draft's contents page, its chapters, its review and its download. */
export function createGuideDraftRouter(context) {
  async function showContents(_request, response) {
    const view = await loadGuideDraft(context);
    response.render('guide-draft/contents', {
      ...view,
      chipsById: new Map(view.changes.map(({ id, type }) => [id, CHANGE_CHIPS[type]])),
      warnings: (view.draft.content.warnings ?? []).map(describeSourceMessage),
    });
  }

  async function submitMove({ body }, response) {
    const [unit, sectionId, direction] = moveSchema.parse(body.move);
    await rearrangeDraftSections(context, { actorId: response.locals.account.id }, (sections) =>
      MOVE_FUNCTIONS[unit](sections, sectionId, direction === 'up' ? -1 : 1),
    );
    response.redirect(303, `${GUIDE_DRAFT_URL}#${unit}-${sectionId}-${direction}`);
  }

  async function showChapter({ params }, response) {
    const view = await loadGuideDraft(context);
    const sections = requireRecord(findChapter(view.draft.content.sections, params.sectionId));
    const equipment = getEquipmentValues(
      getChapterEquipment(sections),
      response.locals.form?.values ?? {},
    );
    response.render('guide-draft/chapter', { ...view, sections, equipment });
  }

  async function submitChapter({ body, params }, response) {
    const edit = { ...revisionSchema.parse(body), actorId: response.locals.account.id };
    const fields = chapterSchema.parse(body);
    await rearrangeDraftSections(context, edit, (sections) =>
      updateChapter(sections, params.sectionId, fields),
    );
    await redirectWithMessage(response, GUIDE_DRAFT_URL, 'Saved to the draft.');
  }

  async function submitChapterDeletion({ body, params }, response) {
    const edit = { ...revisionSchema.parse(body), actorId: response.locals.account.id };
    await rearrangeDraftSections(context, edit, (sections) =>
      deleteChapter(sections, params.sectionId),
    );
    await redirectWithMessage(response, GUIDE_DRAFT_URL, 'The chapter was deleted from the draft.');
  }

  async function showReview(_request, response) {
    const { draft, changes, ...view } = await loadGuideDraft(context);
    const problems = await listGuideDraftProblems(context, context.pool, draft.content);
    response.render('drafts/review', {
      ...view,
      draft,
      changes: describeChanges(changes, describeSection),
      problems: problems.map((problem) => describeDraftProblem(draft, problem)),
      warnings: draft.content.warnings?.map(describeSourceMessage),
      effect: 'Every phone downloads it the next time that it syncs.',
    });
  }

  async function submitReview({ body }, response) {
    const edit = { ...revisionSchema.parse(body), actorId: response.locals.account.id };
    const { version } = await publishGuideDraft(context, edit);
    await redirectWithMessage(
      response,
      '/office/published',
      `Guide version ${version} is published.`,
    );
  }

  async function sendArchive(_request, response) {
    const { content } = await getDraft(context.pool, 'guide');
    await sendStream(createGuideArchive(context, content), response.attachment('guide-draft.zip'));
  }

  return Router()
    .get('/', showContents)
    .post('/move', submitMove)
    .get('/chapters/:sectionId', showChapter)
    .post('/chapters/:sectionId', handleForm(submitChapter, showChapter))
    .post('/chapters/:sectionId/delete', handleForm(submitChapterDeletion, showChapter))
    .get('/review', showReview)
    .post('/review', handleForm(submitReview, showReview))
    .get('/download', sendArchive);
}
