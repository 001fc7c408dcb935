import querystring from 'node:querystring';
import { createDraftForm } from './forms.js';
import { csrf, getPageUrl, isScriptRequest, redirectWithSession } from './session.js';

// A form that is posted after its session ended is not applied. Its page is shown again with the
// typed values, after a sign-in if one is needed.

/** Returns the typed values of a post from one of our pages as a query string, else ''. */
function serializeTypedValues(request) {
  if (!request.body?._csrf || request.get('Sec-Fetch-Site') !== 'same-origin') return '';
  const fields = Object.entries(request.body);
  const typedFields = fields.filter(([name]) => !name.startsWith('_'));
  // The marker keeps the string non-empty for an action with no fields, such as Deactivate.
  return querystring.stringify({ ...Object.fromEntries(typedFields), _isUnsent: true });
}

/** Answers a signed-out post with the sign-in page, whose form carries the typed values. */
export function preserveFormValues(request, response, next) {
  const unsentForm = !response.locals.account && serializeTypedValues(request);
  if (!unsentForm) return next();
  const form = createDraftForm(
    { unsentForm },
    'You were signed out, so that wasn’t saved. Sign in to get back to it, with anything you typed.',
  );
  return response.status(401).render('sign-in', { form, returnTo: getPageUrl(request) });
}

/** Handles a form of an earlier session, posted after a sign-in in another tab. */
export function preserveStaleFormValues(request, response, next) {
  const unsentForm = !csrf.isRequestValid(request) && serializeTypedValues(request);
  if (!unsentForm) return next();
  request.session.unsentForm = { url: getPageUrl(request), query: unsentForm };
  return redirectWithSession(response, getPageUrl(request));
}

export function restoreFormValues(request, response, next) {
  if (isScriptRequest(request)) return next();
  const { session, originalUrl } = request;
  const { unsentForm } = session;
  delete session.unsentForm;
  if (unsentForm?.url === originalUrl) {
    const values = querystring.parse(unsentForm.query, '&', '=', { maxKeys: 0 });
    response.locals.form = createDraftForm(
      values,
      'This wasn’t saved, because you had been signed out. Check it and send it again.',
    );
  }
  return next();
}
