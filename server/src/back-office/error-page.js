import { ZodError } from 'zod';
import { AppError } from '../infrastructure/errors.js';

const PAGES_BY_STATUS = {
  400: {
    title: 'That request didn’t make sense',
    text: 'Check the address, or go back and try again.',
  },
  403: { title: 'This form has expired', text: 'Go back, reload the page and send it again.' },
  404: { title: 'We can’t find that page', text: new AppError('record_not_found').message },
  413: { title: 'That was too much to send', text: 'Go back, shorten the text and try again.' },
  500: {
    title: 'Something went wrong',
    text: 'The server couldn’t finish. Try again in a moment.',
  },
};

const TITLES_BY_ERROR_CODE = {
  admin_required: 'Admins only',
  selection_too_large: 'That’s too many at once',
  preview_not_found: 'This preview isn’t available',
  link_expired: 'This link no longer works',
};

/** SQLSTATE class 22: a value from the URL, such as an id or a cursor, is not of its column's type. */
const DATA_EXCEPTION_CODE = /^22[0-9A-Z]{3}$/;

function getStatus(error) {
  if (error instanceof ZodError) return 400;
  if (DATA_EXCEPTION_CODE.test(error.code)) return 404;
  return error.status >= 400 && error.status < 500 ? error.status : 500;
}

export function showErrorPage(error, request, response, next) {
  if (response.headersSent) return next(error);
  const status = getStatus(error);
  // The request logger reads `response.err`.
  if (status === 500) response.err = error;

  const { title, text } = PAGES_BY_STATUS[status] ?? PAGES_BY_STATUS[400];
  return response
    .status(status)
    .type('html')
    .render('error', {
      title: TITLES_BY_ERROR_CODE[error.code] ?? title,
      text: error instanceof AppError ? error.message : text,
      canRetry: status === 500,
      isPost: request.method === 'POST',
    });
}
