import { Router } from 'express';
import { z } from 'zod';
import { findFlagReason, listFlagReasons } from '../../features/flag-reasons/queries.js';
import {
  deleteFlagReason,
  MAX_REASON_LABEL_LENGTH,
  saveFlagReason,
} from '../../features/flag-reasons/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_COMMENT_LENGTH,
} from '../form-schemas.js';
import { getShownValues, handleForm, redirectWithMessage } from '../forms.js';

const LIST_URL = '/office/flag-reasons';
const SCOPE_LABELS = { photo: 'Photos', answer: 'Wiring and answers', any: 'Every step' };

const reasonSchema = z.object({
  label: createRequiredTextSchema(MAX_REASON_LABEL_LENGTH, 'Enter a short name.'),
  comment: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Enter what the technician will read.'),
  spanishComment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  scope: z.enum(Object.keys(SCOPE_LABELS), 'Choose where to offer it.'),
});

export function createFlagReasonRouter(context) {
  const { pool } = context;

  async function showList(_request, response) {
    response.render('flag-reasons/list', { reasons: await listFlagReasons(pool), SCOPE_LABELS });
  }

  async function showForm({ params: { reasonId } }, response) {
    const reason = reasonId ? requireRecord(await findFlagReason(pool, reasonId)) : {};
    response.render('flag-reasons/form', { reason, SCOPE_LABELS });
  }

  async function submitForm(request, response) {
    await saveFlagReason(context, {
      ...reasonSchema.parse(request.body),
      id: request.params.reasonId,
      actorId: response.locals.account.id,
      shownValues: getShownValues(request),
    });
    await redirectWithMessage(response, LIST_URL, 'Reason saved.');
  }

  async function submitDeletion({ params: { reasonId } }, response) {
    await deleteFlagReason(context, { reasonId, actorId: response.locals.account.id });
    await redirectWithMessage(response, LIST_URL, 'Reason deleted. Flags that used it keep it.');
  }

  return Router()
    .get('/', showList)
    .get(['/new', '/:reasonId'], showForm)
    .post(['/new', '/:reasonId'], handleForm(submitForm, showForm))
    .post('/:reasonId/delete', submitDeletion);
}
