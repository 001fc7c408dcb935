import { Router } from 'express';
import { z } from 'zod';
import { listActiveTechnicians } from '../../features/accounts/list-queries.js';
import {
  applyBulkChange,
  listSelectedInstalls,
  MAX_BULK_COUNT,
  previewBulkChange,
} from '../../features/scheduling/bulk.js';
import { formatCount } from '../../infrastructure/text-format.js';
import { createJsonSchema, createListSchema } from '../form-schemas.js';
import { createDraftForm, getIdempotencyKey, handleForm, redirectWithMessage } from '../forms.js';
import { readInstallQuery } from '../install-filters.js';
import { cancellationSchema, scheduleSchema, technicianSchema } from '../install-schemas.js';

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

/** Moves, reassigns or cancels the installs that the query selects: a form, a preview, a confirmation. */
export function createBulkChangeRouter(context) {
  const { pool } = context;

  async function loadSelection(request, response, next) {
    const { action, isAllSelected, installId } = selectionSchema.parse(request.query);
    const filters = readInstallQuery(request, response);
    Object.assign(response.locals, {
      action,
      ...ACTION_PAGES[action],
      installs: await listSelectedInstalls(pool, {
        filters,
        installIds: isAllSelected ? undefined : installId,
      }),
      listUrl: `/office/installs${response.locals.getListUrl({})}`,
    });
    next();
  }

  async function showForm(_request, response) {
    response.render('installs/bulk', { technicians: await listActiveTechnicians(pool) });
  }

  async function submitForm(request, response) {
    const { action, schema, installs, pastTense, listUrl, account } = response.locals;
    const { previewedInstalls, _isEdit, ...values } = request.body;
    if (_isEdit) {
      response.locals.form = createDraftForm(values);
      return showForm(request, response);
    }
    const change = { ...schema.parse(values), action };
    if (!previewedInstalls) {
      const preview = await previewBulkChange(pool, installs, change);
      return response.render('installs/bulk-preview', { ...preview, change, values });
    }

    const confirmedInstalls = createJsonSchema(previewedInstallsSchema).parse(previewedInstalls);
    await applyBulkChange(context, {
      installs: confirmedInstalls,
      change,
      actorId: account.id,
      idempotencyKey: getIdempotencyKey(request),
    });
    return redirectWithMessage(
      response,
      listUrl,
      `${formatCount(confirmedInstalls.length, 'install')} ${pastTense}.`,
    );
  }

  return Router().use(loadSelection).get('/', showForm).post('/', handleForm(submitForm, showForm));
}
