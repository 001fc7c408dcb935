import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { AppError } from '../infrastructure/errors.js';
import { createJsonSchema } from './form-schemas.js';
import { redirectWithSession } from './session.js';

export const EMPTY_FORM = Object.freeze({ values: {}, fieldErrors: {}, message: null });
export const UNCHANGED_MESSAGE = 'Nothing changed.';

/** Returns the view's `form` for values that were typed, and neither checked nor saved. */
export function createDraftForm(values, message = null) {
  return { ...EMPTY_FORM, values, message };
}

/** Maps an error code to the field that shows its message. Other errors go above the form. */
const FIELD_NAMES_BY_ERROR_CODE = {
  date_out_of_range: 'scheduledDate',
  email_taken: 'email',
  reason_exists: 'label',
  section_id_taken: 'id',
  site_exists: 'name',
  technician_unavailable: 'technicianId',
};

/**
 * Wraps a multer middleware. An error with one of `rejectionCodes` sets `isUploadRejected`, and the
 * form then shows it. Mount it ahead of the CSRF check, whose token precedes the files.
 */
export function createUploadParser(parseMultipartForm, rejectionCodes) {
  return (request, response, next) => {
    parseMultipartForm(request, response, (error) => {
      response.locals.isUploadRejected = rejectionCodes.includes(error?.code);
      if (!error || response.locals.isUploadRejected) return next();
      return next(Object.assign(error, { status: 400 }));
    });
  };
}

/** Returns the stored values that an edit form showed, from the `shown-values` partial. */
export function getShownValues({ body }) {
  return createJsonSchema(z.record(z.string(), z.unknown()).optional()).parse(body.shownValues);
}

/**
 * Merges another user's changes into a stale form. A field that only they changed takes their value.
 * A field that both changed keeps the typed value, and has theirs as its `conflicts` entry.
 */
function mergeStaleForm(typedValues, { storedValues, newValues, shownValues }) {
  const values = { ...typedValues, shownValues: JSON.stringify(storedValues) };
  const conflicts = {};
  for (const [name, storedValue] of Object.entries(storedValues)) {
    if (storedValue === shownValues[name] || storedValue === newValues[name]) continue;
    if (newValues[name] === shownValues[name]) values[name] = storedValue ?? '';
    else conflicts[name] = storedValue ?? '';
  }
  return { values, conflicts };
}

/** @returns {{ fieldErrors: object, message: string | null, status: number } | null} */
function mapErrorToForm(error) {
  if (error instanceof z.ZodError) {
    const entries = error.issues.map(({ path, message }) => [path[0], message]).reverse();
    const message = 'Check the marked fields and try again.';
    return { status: 422, fieldErrors: Object.fromEntries(entries), message };
  }
  if (!(error instanceof AppError)) return null;
  const fieldName = FIELD_NAMES_BY_ERROR_CODE[error.code];
  return fieldName
    ? { status: error.status, fieldErrors: { [fieldName]: error.message }, message: null }
    : { status: error.status, fieldErrors: {}, message: error.message };
}

/**
 * Returns a handler that runs `submitForm`. When a schema or a service rejects the form, it runs
 * `showPage` instead, with the typed values and the errors in the view's `form`.
 * @param {import('express').RequestHandler} submitForm
 * @param {import('express').RequestHandler} showPage
 */
export function handleForm(submitForm, showPage) {
  return async (request, response) => {
    try {
      await submitForm(request, response);
    } catch (error) {
      const formErrors = mapErrorToForm(error);
      if (!formErrors) throw error;
      response.locals.form = { ...formErrors, values: request.body };
      if (error.code === 'record_changed') {
        Object.assign(response.locals.form, mergeStaleForm(request.body, error.details));
      }
      await showPage(request, response.status(formErrors.status));
    }
  };
}

/**
 * Returns a UUID that is the same only when one rendering of a form is posted again with the same
 * values. Each rendering has its own `_formId`, and a post without one is never a repeat.
 */
export function getIdempotencyKey({ body }) {
  const { _csrf, _formId, ...values } = body;
  const { success, data: formId } = z.uuid().safeParse(_formId);
  return success ? createNameBasedUuid(JSON.stringify(values), formId) : undefined;
}

/** Redirects after a successful post. The next page shows `message` once. */
export function redirectWithMessage(response, url, message) {
  response.req.session.flashMessage = message;
  return redirectWithSession(response, url);
}
