import { getDraft } from '../../src/features/drafts/service.js';
import { publishGuide, publishTemplates } from '../../src/features/publishing/index.js';
import {
  createSectionText,
  createStep,
  createSvg,
  writeDirectory,
  writeTemplateFile,
} from './content-files.js';
import { readFieldValue } from './office-client.js';

export const DRAFT_PATH = '/drafts/guide';
export const FILES = {
  '1.md': createSectionText('safety', 'Switch off power. See [wiring](#wiring).').replace(
    'chapter:',
    'chapterEquipmentTypes: [gateway]\nchapter:',
  ),
  '2.md': createSectionText('wiring', 'Terminal C is the 24 V common.\n\n![Plate](a.svg)'),
  'a.svg': createSvg(),
};

export const createFields = (fields) => ({
  title: 'Title',
  chapter: 'Basics',
  body: 'Text',
  ...fields,
});

/**
 * Publishes `FILES`, and a survey that links to the section `wiring`. Returns the admin's actions on
 * the draft, and `resetGuide`, which returns to that state.
 */
export async function setUpGuideDraft({ context, office }) {
  await publishGuide(context, await writeDirectory(FILES));
  await publishTemplates(
    context,
    await writeTemplateFile([createStep({ guideSectionId: 'wiring' })]),
  );

  const getGuideDraft = () => getDraft(context.pool, 'guide');
  const getSections = async () => (await getGuideDraft()).content.sections;
  const getSectionIds = async () => (await getSections()).map(({ id }) => id);

  const resetGuide = () =>
    context.pool.query(
      'DELETE FROM guide_versions WHERE version > 1; UPDATE drafts SET content = NULL, office_base_version = NULL',
    );

  /** Opens a page, and returns a function that posts its form with its hidden fields. */
  async function openForm(path, client = office) {
    const html = await client.readPage(DRAFT_PATH + path);
    const [fingerprint, revision] = ['fingerprint', 'revision'].map((name) =>
      readFieldValue(html, name),
    );
    return (fields) => client.postForm(DRAFT_PATH + path, { fingerprint, revision, ...fields });
  }

  const submitForm = async (path, fields) => (await openForm(path))(fields);
  const saveSection = (id, fields) => submitForm(`/sections/${id}`, createFields(fields));

  async function postFile(path, content, query) {
    const html = await office.readPage(`${DRAFT_PATH}/upload`);
    return office.agent
      .post(`/office${DRAFT_PATH}${path}`)
      .query({ revision: readFieldValue(html, 'revision'), ...query })
      .set('X-CSRF-Token', readFieldValue(html, '_csrf'))
      .type('application/octet-stream')
      .responseType('blob')
      .send(Buffer.from(content));
  }

  return {
    resetGuide,
    getGuideDraft,
    getSections,
    getSectionIds,
    openForm,
    submitForm,
    saveSection,
    postFile,
  };
}
