import { Router } from 'express';
import { getMinPhotos } from '../../../domain/answer.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { findGuide, findLatestGuide, listGuideVersions } from '../../features/guide/queries.js';
import { findTemplate, listTemplateVersions } from '../../features/templates/queries.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { renderGuideSection } from '../guide-markdown.js';

export function createPublishedRouter({ pool }) {
  async function showVersions(_request, response) {
    response.render('published/versions', {
      guides: await listGuideVersions(pool),
      templates: await listTemplateVersions(pool),
    });
  }

  async function showGuide({ params: { version, sectionId } }, response) {
    const guide = requireRecord(
      version === 'current' ? await findLatestGuide(pool) : await findGuide(pool, version),
    );
    const guideSection = requireRecord(
      sectionId ? guide.sections.find(({ id }) => id === sectionId) : guide.sections[0],
    );
    const guideUrl = `/office/published/guide/${guide.version}`;
    const bodyHtml = renderGuideSection(guideSection.body, guideUrl);
    response.render('published/guide', { guide, guideSection, guideUrl, bodyHtml });
  }

  async function showTemplates({ params }, response) {
    const template = requireRecord(await findTemplate(pool, params.version));
    response.render('published/templates', { template, getStepsOfType, getMinPhotos });
  }

  return Router()
    .get('/', showVersions)
    .get('/guide/:version{/:sectionId}', showGuide)
    .get('/templates/:version', showTemplates);
}
