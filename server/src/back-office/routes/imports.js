import { readFile } from 'node:fs/promises';
import { Router } from 'express';
import multer from 'multer';
import Papa from 'papaparse';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { formatInvitationCsv } from '../../features/exports/invitation-export.js';
import { DATE_ORDERS } from '../../features/imports/date-cell.js';
import { countChanges, hashPlan } from '../../features/imports/plan.js';
import { findUpload, insertUpload, updateUpload } from '../../features/imports/queries.js';
import {
  FILE_TOO_LARGE_MESSAGE,
  listColumns,
  previewImport,
  runImport,
  saveColumnMatches,
} from '../../features/imports/service.js';
import { formatRowCount, formatSummary } from '../../features/imports/summary.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { createDraftForm, createUploadParser, EMPTY_FORM, redirectWithMessage } from '../forms.js';
import { requireAdmin } from '../session.js';

const PAGES = {
  installs: { title: 'Import installs', section: 'installs', sectionLabel: 'Installs' },
  serials: { title: 'Import serials', section: 'registry', sectionLabel: 'Device registry' },
  accounts: { title: 'Import accounts', section: 'accounts', sectionLabel: 'Accounts' },
};
const LINKS_URL = '/office/imports/accounts/links';

const uploadIdSchema = z.object({ uploadId: z.guid() });
const optionsSchema = z.object({
  dateOrder: z.enum(Object.keys(DATE_ORDERS)).optional(),
  skipInvalid: z.stringbool().optional(),
});

const parseMultipartForm = multer({
  limits: { fileSize: LIMITS.csvBytes, files: 1, fields: 5 },
  defParamCharset: 'utf8',
}).single('file');

export const parseImportUpload = createUploadParser(parseMultipartForm, ['LIMIT_FILE_SIZE']);

function createKindRouter(context, kind) {
  const { pool } = context;
  const columns = listColumns(kind);
  const viewData = { ...PAGES[kind], kind, columns, importUrl: `/office/imports/${kind}` };
  const columnKeySchema = z.enum(['', ...columns.map(({ key }) => key)]);

  function showFileError(response, status, message) {
    const form = { ...EMPTY_FORM, fieldErrors: { file: message } };
    response.status(status).render('imports/upload', { ...viewData, form });
  }

  /** Shows a plan, and records it as the one that a confirmation may apply. */
  async function showPlan(response, upload, plan) {
    await updateUpload(pool, { ...upload, planHash: hashPlan(plan) });
    const data = { ...viewData, DATE_ORDERS, upload, plan };
    if (plan.errors.length > 0) return response.status(422).render('imports/errors', data);
    return response.render('imports/preview', {
      ...data,
      summary: formatSummary(kind, plan.counts, { isPreview: true }),
      submitLabel: countChanges(plan) > 0 && `Import ${formatRowCount(kind, countChanges(plan))}`,
    });
  }

  /** Returns a handler that passes the account's upload, which `getValues` names, to `handle`. */
  function withUpload(handle, getValues = (request) => request.body) {
    return async (request, response) => {
      const { uploadId } = uploadIdSchema.parse(getValues(request, response));
      const accountId = response.locals.account.id;
      const upload = await findUpload(pool, { uploadId, accountId, kind });
      if (upload) return handle(upload, request, response);
      return showFileError(response, 410, 'That preview has expired. Choose the file again.');
    };
  }

  const showRestoredPreview = withUpload(
    async (upload, _request, response) =>
      showPlan(response, upload, await previewImport(context, upload)),
    (_request, response) => response.locals.form.values,
  );

  /** A form that was posted after the session ended leads back to its preview. */
  function showForm(request, response) {
    if (response.locals.form?.values.uploadId) return showRestoredPreview(request, response);
    return response.render('imports/upload', viewData);
  }

  async function sendSample(_request, response) {
    const sample = await readFile(
      new URL(`../../features/imports/samples/${kind}.csv`, import.meta.url),
    );
    response.attachment(`lineset-${kind}-sample.csv`).send(Papa.BYTE_ORDER_MARK + sample);
  }

  async function submitUpload({ file }, response) {
    if (response.locals.isUploadRejected)
      return showFileError(response, 413, FILE_TOO_LARGE_MESSAGE);
    if (!file) return showFileError(response, 422, 'Choose a CSV file or an Excel workbook.');

    const fields = { kind, fileName: file.originalname, content: file.buffer, options: {} };
    const id = await insertUpload(pool, { ...fields, accountId: response.locals.account.id });
    return showPlan(response, { ...fields, id }, await previewImport(context, fields));
  }

  async function submitOptions(storedUpload, { body }, response) {
    const options = { ...storedUpload.options, ...optionsSchema.parse(body) };
    const upload = { ...storedUpload, options };
    await showPlan(response, upload, await previewImport(context, upload));
  }

  async function submitColumns(upload, { body }, response) {
    const { headers } = await previewImport(context, upload);
    const matchedHeaders = headers.map((header) => ({
      ...header,
      key: columnKeySchema.parse(body[`column${header.index}`] ?? header.key),
    }));
    await saveColumnMatches(context, kind, matchedHeaders);
    await showPlan(response, upload, await previewImport(context, upload));
  }

  async function submitConfirmation(upload, { session }, response) {
    const plan = await runImport(context, { ...upload, actorId: response.locals.account.id });
    if (plan.isOutdated) {
      const message =
        'Nothing was imported, because something changed in Lineset after your preview. Check this new one.';
      response.status(409).locals.form = createDraftForm({}, message);
    }
    if (plan.isOutdated || plan.errors.length > 0) return showPlan(response, upload, plan);

    // Only the links' hashes are in the database, so the session holds them for the download.
    const hasNewLinks = plan.invitations?.length > 0;
    if (hasNewLinks) session.invitations = plan.invitations;
    const isRepeat = kind === 'accounts' && session.invitations && countChanges(plan) === 0;
    const url = hasNewLinks || isRepeat ? LINKS_URL : `/office/${viewData.section}`;
    return redirectWithMessage(response, url, formatSummary(kind, plan.counts));
  }

  return Router()
    .get(['/', '/options', '/columns', '/confirm'], showForm)
    .get('/sample.csv', sendSample)
    .post('/', submitUpload)
    .post('/options', withUpload(submitOptions))
    .post('/columns', withUpload(submitColumns))
    .post('/confirm', withUpload(submitConfirmation));
}

export function createImportRouter(context) {
  function showLinks({ session }, response) {
    const invitations = requireRecord(session.invitations);
    response.render('imports/links', { ...PAGES.accounts, invitations });
  }

  function sendLinks({ session }, response) {
    const content = formatInvitationCsv(context.config, requireRecord(session.invitations));
    response.attachment('lineset-invitation-links.csv').send(content);
  }

  const router = Router()
    .use('/accounts', requireAdmin)
    .get('/accounts/links', showLinks)
    .get('/accounts/links.csv', sendLinks);
  for (const kind of Object.keys(PAGES)) router.use(`/${kind}`, createKindRouter(context, kind));
  return router;
}
