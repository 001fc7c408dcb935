import { LIMITS } from '../../domain/limits.js';
import { AppError } from '../infrastructure/errors.js';
import { formatMegabytes } from '../infrastructure/text-format.js';

const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

// Replacements for the validator's messages that repeat the field or quote a regular expression.
const REASONS_BY_KEYWORD = {
  required: 'is required',
  pattern: 'has an invalid format or character',
};

/** Turns the validator's `/body/items/3/updatedAt` into `items.3.updatedAt`. */
function getFieldName(errorPath) {
  const [location, ...names] = errorPath.split('/').filter(Boolean);
  return names.join('.') || location;
}

function toValidationError({ path, message, errorCode }) {
  const [keyword] = errorCode.split('.');
  const reason = REASONS_BY_KEYWORD[keyword] ?? message;
  return new AppError('invalid_request', { field: getFieldName(path), reason });
}

/** Translates the errors of Express, its body parser and the OpenAPI validator. */
function toApiError(error) {
  if (error instanceof AppError) {
    return error;
  }
  if (error.status === 413) {
    return new AppError('body_too_large', { limit: formatMegabytes(LIMITS.jsonBodyBytes) });
  }
  if (error.status in CODES_BY_STATUS) {
    return new AppError(CODES_BY_STATUS[error.status]);
  }
  if (error.status === 400 && error.errors?.[0].errorCode) {
    return toValidationError(error.errors[0]);
  }
  if (error.status >= 400 && error.status < 500) {
    // The body parser's errors have a `type`. The rest come from decoding the path.
    const field = error.type ? 'body' : 'path';
    return new AppError('invalid_request', { field, reason: 'is malformed' });
  }
  return new AppError('internal_error');
}

export function handleError(error, _request, response, _next) {
  const apiError = toApiError(error);
  // The request logger reads these. A rejected request's error is not logged: it can quote the body.
  response.locals.errorCode = apiError.code;
  if (apiError.status >= 500) {
    response.err = error;
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (apiError.status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (apiError.status === 429) {
    response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  response.status(apiError.status).type('json').set('Cache-Control', 'no-store');
  response.json(apiError.toJSON());
}
