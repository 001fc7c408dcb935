import { readFile } from 'node:fs/promises';
import { Router } from 'express';
import multer from 'multer';
import Papa from 'papaparse';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits.js';
import { DATE_ORDERS } from '../../features/imports/date-cell.js';
import { countChanges, hashPlan } from '../../features/imports/plan.js';
import { findUpload, insertUpload } from '../../features/imports/queries.js';
import {
  confirmUpload,
  FILE_TOO_LARGE_MESSAGE,
  listColumns,
  previewImport,
  saveColumnMatches,
} from '../../features/imports/service.js';
import { formatRowCount, formatSummary } from '../../features/imports/summary.js';
import { createDraftForm, createUploadParser, EMPTY_FORM, redirectWithMessage } from '../forms.js';
import { requireAdmin } from '../session.js';
import { createInvitationLinkRouter, LINKS_URL, storeInvitations } from './invitation-links.js';

const PAGES = {
  installs: { title: 'Import installs', section: 'installs', sectionLabel: 'Installs' },
  serials: { title: 'Import serials', section: 'registry', sectionLabel: 'Device registry' },
  accounts: { title: 'Import accounts', section: 'accounts', sectionLabel: 'Accounts' },
};

const NOT_FOUND_MESSAGE =
  'A preview is kept for a day, and opens only for the person who made it. Choose the file to make a new one.';
const OUTDATED_MESSAGE =
  'Nothing was imported, because something changed in Lineset after your preview. Check this new one.';

/** The planner's choices are in a preview's query string, so Back returns to the earlier choice. */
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
  const importUrl = `/office/imports/${kind}`;
  const listUrl = `/office/${PAGES[kind].section}`;
  const viewData = { ...PAGES[kind], kind, columns, importUrl };
  const columnKeySchema = z.enum(['', ...columns.map(({ key }) => key)]);

  function showFileError(response, status, message) {
    const form = { ...EMPTY_FORM, fieldErrors: { file: message } };
    response.status(status).render('imports/upload', { ...viewData, form });
  }

  function getUploadUrl({ id, options = {} }, path = '') {
    const query = String(new URLSearchParams(options));
    return `${importUrl}/uploads/${id}${path}${query && `?${query}`}`;
  }

  function showPlan(response, upload, plan) {
    const data = { ...viewData, DATE_ORDERS, getUploadUrl, upload, plan };
    if (plan.errors.length > 0) return response.status(422).render('imports/errors', data);
    return response.render('imports/preview', {
      ...data,
      planHash: hashPlan(plan),
      summary: formatSummary(kind, plan.counts, { isPreview: true }),
      submitLabel: countChanges(plan) > 0 && `Import ${formatRowCount(kind, countChanges(plan))}`,
    });
  }

  function showAppliedUpload(upload, { session }, response) {
    const hasLinks = session.invitations?.some(({ uploadId }) => uploadId === upload.id);
    response.render('applied', {
      ...viewData,
      heading: `${upload.fileName} is already imported`,
      summary: upload.summary,
      appliedAt: upload.appliedAt,
      link: hasLinks
        ? { href: LINKS_URL, label: 'Get the invitation links' }
        : { href: listUrl, label: `Go to ${viewData.sectionLabel}` },
    });
  }

  /** Returns a handler that passes the account's upload to `handle`, unless it has been imported. */
  function withUpload(handle) {
    return async (request, response) => {
      const { uploadId } = request.params;
      const accountId = response.locals.account.id;
      const upload = await findUpload(pool, { uploadId, accountId, kind });
      if (!upload) {
        return showFileError(response, 410, NOT_FOUND_MESSAGE);
      }
      if (upload.appliedAt) return showAppliedUpload(upload, request, response);
      return handle({ ...upload, options: optionsSchema.parse(request.query) }, request, response);
    };
  }

  function showForm(_request, response) {
    response.render('imports/upload', viewData);
  }

  async function showPreview(upload, _request, response) {
    showPlan(response, upload, await previewImport(context, upload));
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

    const id = await insertUpload(pool, {
      kind,
      fileName: file.originalname,
      content: file.buffer,
      accountId: response.locals.account.id,
    });
    return response.redirect(303, getUploadUrl({ id }));
  }

  async function submitColumns(upload, { body }, response) {
    const { headers } = await previewImport(context, upload);
    const matchedHeaders = headers.map((header) => ({
      ...header,
      key: columnKeySchema.parse(body[`column${header.index}`] ?? header.key),
    }));
    await saveColumnMatches(context, kind, matchedHeaders);
    response.redirect(303, getUploadUrl(upload));
  }

  async function submitConfirmation(upload, { body, session }, response) {
    const actorId = response.locals.account.id;
    const result = await confirmUpload(context, { ...upload, actorId, planHash: body.planHash });
    // A repeat leaves the session alone, because the first request may be storing its links there.
    if (result.isRepeat) return response.redirect(303, getUploadUrl(upload));
    if (result.isOutdated) {
      if (result.errors.length === 0) response.locals.form = createDraftForm({}, OUTDATED_MESSAGE);
      return showPlan(response.status(409), upload, result);
    }

    const hasLinks = result.invitations?.length > 0;
    if (hasLinks) storeInvitations(context.config, session, upload.id, result.invitations);
    const summary = formatSummary(kind, result.counts);
    return redirectWithMessage(response, hasLinks ? LINKS_URL : listUrl, summary);
  }

  return Router()
    .get('/', showForm)
    .post('/', submitUpload)
    .get('/sample.csv', sendSample)
    .get('/uploads/:uploadId', withUpload(showPreview))
    .post('/uploads/:uploadId/columns', withUpload(submitColumns))
    .post('/uploads/:uploadId/confirm', withUpload(submitConfirmation));
}

export function createImportRouter(context) {
  const router = Router().use('/accounts', requireAdmin, createInvitationLinkRouter(context));
  for (const kind of Object.keys(PAGES)) router.use(`/${kind}`, createKindRouter(context, kind));
  return router;
}
