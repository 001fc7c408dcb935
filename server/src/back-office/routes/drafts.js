import { Router } from 'express';
import { z } from 'zod';
import { getDraft, resetDraft } from '../../features/drafts/service.js';
import { DRAFT_PAGES, revisionSchema } from '../draft-pages.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { createGuideDraftRouter } from './guide-draft.js';
import { createGuideSectionRouter } from './guide-sections.js';
import { createGuideUploadRouter } from './guide-upload.js';
import { createSurveyDraftRouter } from './survey-draft.js';

const resetQuerySchema = z.object({ version: z.coerce.number().int().positive().optional() });

function createResetRouter(context, kind) {
  const draftPage = DRAFT_PAGES[kind];

  async function showReset({ query }, response) {
    const { version = null } = resetQuerySchema.parse(query);
    const draft = await getDraft(context.pool, kind);
    if (!version && !draft.isEdited && !response.locals.form)
      return response.redirect(draftPage.url);
    return response.render('drafts/reset', { draftPage, draft, version });
  }

  async function submitReset({ body, query }, response) {
    const edit = { ...revisionSchema.parse(body), ...resetQuerySchema.parse(query) };
    await resetDraft(context, kind, { ...edit, actorId: response.locals.account.id });
    const message = edit.version
      ? `Version ${edit.version} is now the draft. Phones get it when you publish.`
      : 'The draft was discarded.';
    await redirectWithMessage(response, draftPage.url, message);
  }

  return Router().get('/reset', showReset).post('/reset', handleForm(submitReset, showReset));
}

/** The admins' pages for the guide's and the surveys' drafts. */
export function createDraftRouter(context) {
  const router = Router();
  for (const kind of Object.keys(DRAFT_PAGES)) {
    router.use(`/${kind}`, createResetRouter(context, kind));
  }
  router.use(
    '/guide',
    createGuideDraftRouter(context),
    createGuideSectionRouter(context),
    createGuideUploadRouter(context),
  );
  router.use('/surveys', createSurveyDraftRouter(context));
  return router;
}
