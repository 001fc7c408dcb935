import { readFile } from 'node:fs/promises';
import { Router } from 'express';
import multer from 'multer';
import Papa from 'papaparse';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { findUpload, insertUpload } from '../../features/imports/queries.js';
import {
  FILE_TOO_LARGE_MESSAGE,
  previewImport,
  runImport,
} from '../../features/imports/service.js';
import { formatRowCount, formatSummary } from '../../features/imports/summary.js';
import { EMPTY_FORM, redirectWithMessage } from '../forms.js';

const PREVIEW_ROW_COUNT = 50;
const PAGES = {
  installs: { title: 'Import installs', section: 'installs', sectionLabel: 'Installs' },
  serials: { title: 'Import serials', section: 'registry', sectionLabel: 'Device registry' },
};

const confirmationSchema = z.object({ uploadId: z.guid() });

const parseMultipartForm = multer({
  limits: { fileSize: LIMITS.csvBytes, files: 1, fields: 5 },
  defParamCharset: 'utf8',
}).single('file');

/** Parses the upload form. Mount it ahead of the CSRF check, whose token precedes the file. */
export function parseImportUpload(request, response, next) {
  parseMultipartForm(request, response, (error) => {
    response.locals.isFileTooLarge = error?.code === 'LIMIT_FILE_SIZE';
    if (!error || response.locals.isFileTooLarge) return next();
    return next(Object.assign(error, { status: 400 }));
  });
}

/** Puts the rows that change something first. */
function getPreviewRows(rows) {
  const changedRows = rows.filter(({ action }) => action !== 'skip');
  const skippedRows = rows.filter(({ action }) => action === 'skip');
  return changedRows.concat(skippedRows).slice(0, PREVIEW_ROW_COUNT);
}

function createKindRouter(context, kind) {
  const { pool } = context;
  const viewData = { ...PAGES[kind], kind, importUrl: `/office/imports/${kind}` };

  function showForm(_request, response) {
    response.render('imports/upload', viewData);
  }

  function showFileError(response, status, message) {
    const form = { ...EMPTY_FORM, fieldErrors: { file: message } };
    response.status(status).render('imports/upload', { ...viewData, form });
  }

  function showErrors(response, fileName, plan) {
    response.status(422).render('imports/errors', { ...viewData, fileName, plan });
  }

  async function sendSample(_request, response) {
    const sample = await readFile(
      new URL(`../../features/imports/samples/${kind}.csv`, import.meta.url),
    );
    response.attachment(`lineset-${kind}-sample.csv`).send(Papa.BYTE_ORDER_MARK + sample);
  }

  async function submitUpload({ file }, response) {
    if (response.locals.isFileTooLarge) return showFileError(response, 413, FILE_TOO_LARGE_MESSAGE);
    if (!file) return showFileError(response, 422, 'Choose a CSV file.');

    const upload = { kind, fileName: file.originalname, content: file.buffer };
    const plan = await previewImport(context, upload);
    if (plan.errors.length > 0) return showErrors(response, upload.fileName, plan);

    const changeCount = plan.counts.add + plan.counts.update;
    const accountId = response.locals.account.id;
    return response.render('imports/preview', {
      ...viewData,
      fileName: upload.fileName,
      plan,
      rows: getPreviewRows(plan.rows),
      summary: formatSummary(kind, plan.counts, { isPreview: true }),
      submitLabel: `Import ${formatRowCount(kind, changeCount)}`,
      uploadId: changeCount > 0 ? await insertUpload(pool, { ...upload, accountId }) : null,
    });
  }

  // The file is checked again, because the database may have changed since its preview.
  async function submitConfirmation({ body }, response) {
    const { uploadId } = confirmationSchema.parse(body);
    const actorId = response.locals.account.id;
    const upload = await findUpload(pool, { uploadId, accountId: actorId, kind });
    if (!upload)
      return showFileError(response, 410, 'That preview has expired. Choose the file again.');

    const plan = await runImport(context, { ...upload, kind, actorId });
    if (plan.errors.length > 0) return showErrors(response, upload.fileName, plan);
    return redirectWithMessage(
      response,
      `/office/${viewData.section}`,
      formatSummary(kind, plan.counts),
    );
  }

  return Router()
    .get('/', showForm)
    .get('/sample.csv', sendSample)
    .post('/', submitUpload)
    .post('/confirm', submitConfirmation)
    .get('/confirm', (_request, response) => response.redirect(viewData.importUrl));
}

export function createImportRouter(context) {
  const router = Router();
  for (const kind of Object.keys(PAGES)) router.use(`/${kind}`, createKindRouter(context, kind));
  return router;
}
