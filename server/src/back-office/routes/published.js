import { Router } from 'express';
import { getMinPhotos } from '../../../domain/answer.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { getDraftSummaries } from '../../features/drafts/queries.js';
import {
  findGuide,
  findLatestGuide,
  findLatestGuideVersion,
  findLatestGuideWithSection,
  listGuideVersions,
} from '../../features/guide/queries.js';
import { createGuideArchive } from '../../features/publishing/guide-archive.js';
import { formatTemplateFile } from '../../features/publishing/template-file.js';
import { findTemplate, listTemplateVersions } from '../../features/templates/queries.js';
import { findPatternWarning } from '../../features/templates/unsafe-patterns.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { DRAFT_PAGES } from '../draft-pages.js';
import { renderGuideSection } from '../guide-markdown.js';
import { sendStream } from '../send-stream.js';

export function createPublishedRouter(context) {
  const { pool } = context;

  async function showVersions(_request, response) {
    response.render('published/versions', {
      DRAFT_PAGES,
      drafts: await getDraftSummaries(pool),
      patternWarning: await findPatternWarning(pool),
      guides: await listGuideVersions(pool),
      templates: await listTemplateVersions(pool),
    });
  }

  /** The survey of a finished install can link to a section that the current guide has dropped. */
  function findRequestedGuide({ version, sectionId }) {
    if (version !== 'current') return findGuide(pool, version);
    return sectionId ? findLatestGuideWithSection(pool, sectionId) : findLatestGuide(pool);
  }

  async function showGuide({ params }, response) {
    const { sectionId } = params;
    const guide = requireRecord(await findRequestedGuide(params));
    const guideSection = requireRecord(
      sectionId ? guide.sections.find(({ id }) => id === sectionId) : guide.sections[0],
    );
    const guideUrl = `/office/published/guide/${guide.version}`;
    const bodyHtml = renderGuideSection(guideSection.body, guideUrl);
    const latestVersion = await findLatestGuideVersion(pool);
    response.render('published/guide', { guide, guideSection, guideUrl, bodyHtml, latestVersion });
  }

  async function showTemplates({ params }, response) {
    const template = requireRecord(await findTemplate(pool, params.version));
    response.render('published/templates', { template, getStepsOfType, getMinPhotos });
  }

  async function sendGuideArchive({ params }, response) {
    const guide = requireRecord(await findGuide(pool, params.version));
    response.attachment(`guide-version-${guide.version}.zip`);
    await sendStream(createGuideArchive(context, guide), response);
  }

  async function sendTemplateFile({ params }, response) {
    const { version, steps } = requireRecord(await findTemplate(pool, params.version));
    response
      .attachment(`surveys-version-${version}.json`)
      .send(await formatTemplateFile(context, steps));
  }

  return Router()
    .get('/', showVersions)
    .get('/guide/:version{/:sectionId}', showGuide)
    .get('/templates/:version', showTemplates)
    .get('/downloads/guide/:version', sendGuideArchive)
    .get('/downloads/templates/:version', sendTemplateFile);
}
