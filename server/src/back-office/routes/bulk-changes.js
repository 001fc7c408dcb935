import querystring from 'node:querystring';
import { Router } from 'express';
import { z } from 'zod';
import { listActiveTechnicians } from '../../features/accounts/list-queries.js';
import {
  applyBulkChange,
  listSelectedInstalls,
  MAX_BULK_COUNT,
  previewBulkChange,
} from '../../features/scheduling/bulk.js';
import { findBulkPreview, saveBulkPreview } from '../../features/scheduling/preview-queries.js';
import { AppError } from '../../infrastructure/errors.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { formatCount } from '../../infrastructure/text-format.js';
import { createJsonSchema, createListSchema } from '../form-schemas.js';
import { EMPTY_FORM, handleForm, redirectWithMessage } from '../forms.js';
import { readInstallQuery } from '../install-filters.js';
import { cancellationSchema, scheduleSchema, technicianSchema } from '../install-schemas.js';

const BULK_URL = '/office/installs/bulk';
const MAX_DAY_COUNT = 365;
const DAY_COUNT_MESSAGE = `Enter a whole number of days, from -${MAX_DAY_COUNT} to ${MAX_DAY_COUNT}.`;

const moveSchema = z.discriminatedUnion(
  'moveMode',
  [
    z.object({
      moveMode: z.literal('days'),
      dayCount: z
        .string()
        .trim()
        .regex(/^[+-]?\d+$/, DAY_COUNT_MESSAGE)
        .transform(Number)
        .refine((dayCount) => Math.abs(dayCount) <= MAX_DAY_COUNT, DAY_COUNT_MESSAGE),
    }),
    scheduleSchema.extend({ moveMode: z.literal('date') }),
  ],
  'Choose how to move them.',
);

const ACTION_PAGES = {
  move: { schema: moveSchema, verb: 'Move', pastTense: 'moved' },
  reassign: { schema: technicianSchema, verb: 'Reassign', pastTense: 'reassigned' },
  cancel: { schema: cancellationSchema, verb: 'Cancel', pastTense: 'cancelled' },
  restore: { schema: z.object({}), verb: 'Restore', pastTense: 'back on the schedule' },
};

const selectionSchema = z.object({
  action: z.enum(Object.keys(ACTION_PAGES)),
  isAllSelected: z.string().optional(),
  installId: createListSchema(z.guid()),
});

const previewedInstallsSchema = z
  .array(
    z.object({
      id: z.guid(),
      scheduledDate: z.iso.date(),
      technicianId: z.guid().nullable(),
      isDuplicate: z.boolean().optional(),
    }),
  )
  .max(MAX_BULK_COUNT);

const formatResult = (count, pastTense) => `${formatCount(count, 'install')} ${pastTense}.`;

/** Gives the views the action and the URLs of a selection, which is the form's query. */
function readSelection(query, response) {
  const { action, isAllSelected, installId } = selectionSchema.parse(query);
  const filters = readInstallQuery({ query }, response);
  Object.assign(response.locals, {
    action,
    ...ACTION_PAGES[action],
    formUrl: `${BULK_URL}?${querystring.stringify(query)}`,
    listUrl: `/office/installs${response.locals.getListUrl({})}`,
  });
  return { filters, installIds: isAllSelected ? undefined : installId };
}

function parseChange({ locals: { action, schema } }, formValues) {
  return { ...schema.parse(formValues), action };
}

function showAppliedPreview({ appliedAt, appliedCount }, response) {
  const { pastTense, listUrl } = response.locals;
  const title = 'This change is already made';
  response.render('applied', {
    title,
    section: 'installs',
    heading: title,
    summary: formatResult(appliedCount, pastTense),
    appliedAt,
    link: { href: listUrl, label: 'Go to Installs' },
  });
}

/** Moves, reassigns or cancels the installs that the query selects: a form, a preview, a confirmation. */
export function createBulkChangeRouter(context) {
  const { pool } = context;

  async function loadSelection({ query }, response, next) {
    response.locals.installs = await listSelectedInstalls(pool, readSelection(query, response));
    next();
  }

  async function loadPreview({ params: { previewId } }, response, next) {
    const preview = await findBulkPreview(pool, {
      previewId,
      accountId: response.locals.account.id,
    });
    if (!preview) throw new AppError('preview_not_found');
    const selection = readSelection(preview.selection, response);
    if (preview.appliedAt) return showAppliedPreview(preview, response);
    Object.assign(response.locals, {
      preview,
      previewUrl: `${BULK_URL}/${previewId}`,
      installs: await listSelectedInstalls(pool, selection),
    });
    return next();
  }

  /** Starts with the values of the preview, if there is one. */
  async function showForm(_request, response) {
    const { preview, form = EMPTY_FORM } = response.locals;
    response.render('installs/bulk', {
      form: { ...form, values: { ...preview?.formValues, ...form.values } },
      technicians: await listActiveTechnicians(pool),
    });
  }

  async function submitForm({ body, query }, response) {
    const { account, installs } = response.locals;
    const { _csrf, _formId, _pageUrl, ...formValues } = body;
    // Throws what the form must show, such as a date that is out of range.
    await previewBulkChange(pool, installs, parseChange(response, formValues));
    const id = await saveBulkPreview(pool, {
      accountId: account.id,
      selection: query,
      formValues,
    });
    response.redirect(303, `${BULK_URL}/${id}`);
  }

  async function renderPreview(_request, response) {
    const { installs, preview } = response.locals;
    const change = parseChange(response, preview.formValues);
    const result = await previewBulkChange(pool, installs, change);
    const fingerprint = getFingerprint(preview.formValues);
    response.render('installs/bulk-preview', { ...result, change, fingerprint });
  }

  /** A change that is no longer valid, such as one to a deactivated technician, shows its form. */
  const showPreview = handleForm(renderPreview, showForm);

  async function submitConfirmation({ body }, response) {
    const { account, preview, previewUrl, pastTense, listUrl } = response.locals;
    if (body.fingerprint !== getFingerprint(preview.formValues))
      throw new AppError('preview_edited');
    const installs = createJsonSchema(previewedInstallsSchema).parse(body.previewedInstalls);
    const isApplied = await applyBulkChange(context, {
      previewId: preview.id,
      installs,
      change: parseChange(response, preview.formValues),
      actorId: account.id,
    });
    if (!isApplied) return response.redirect(303, previewUrl);
    return redirectWithMessage(response, listUrl, formatResult(installs.length, pastTense));
  }

  return Router()
    .get('/', loadSelection, showForm)
    .post('/', loadSelection, handleForm(submitForm, showForm))
    .get('/:previewId', loadPreview, showPreview)
    .post('/:previewId', loadPreview, handleForm(submitConfirmation, showPreview))
    .get('/:previewId/edit', loadPreview, showForm);
}
