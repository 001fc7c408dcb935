import { promisify } from 'node:util';
import { Router } from 'express';
import { z } from 'zod';
import { verifyCredentials } from '../../features/accounts/credentials.js';
import { MAX_EMAIL_LENGTH } from '../../features/accounts/email.js';
import { isTimeZone } from '../../infrastructure/calendar.js';
import { AppError } from '../../infrastructure/errors.js';
import { createRequiredTextSchema } from '../form-schemas.js';
import { handleForm } from '../forms.js';
import { redirectWithSession, verifyCsrfToken, verifySignOutForm } from '../session.js';

const signInSchema = z.object({
  email: createRequiredTextSchema(MAX_EMAIL_LENGTH, 'Enter your email.'),
  password: z.string('Enter your password.').min(1, 'Enter your password.'),
  unsentForm: z.string().optional(),
  timeZone: z.string().refine(isTimeZone).optional().catch(undefined),
});

/** Why the user is on the sign-in page, by the `reason` query parameter. */
const SIGN_OUT_REASONS = new Map([
  ['actionDropped', 'You were signed out, so that wasn’t saved. Sign in and try it again.'],
  [
    'reviewer',
    'You are now a reviewer, and a new role signs you out. Sign in again to continue without the admins’ pages.',
  ],
  [
    'technician',
    'You are now a technician, so you can use the Lineset app but not the back office. Another admin can change that.',
  ],
  ['deactivated', 'You deactivated your own account. Another admin can reactivate it.'],
]);

/** Only a back-office path is accepted, so that a crafted link cannot redirect to another site. */
const returnPathSchema = z.string().startsWith('/office/').catch('/office');

function regenerateSession({ session }) {
  return promisify(session.regenerate).call(session);
}

/** A sign-out after the session ended loses nothing, so it gets no notice. */
function skipIfSignedOut(_request, response, next) {
  return response.locals.account ? next() : response.redirect(303, '/office/sign-in');
}

export function createSignInRouter(context) {
  function showSignIn(request, response) {
    const returnTo = returnPathSchema.parse(request.query.returnTo);
    if (response.locals.account && request.method === 'GET') return response.redirect(returnTo);
    return response.render('sign-in', {
      returnTo,
      reason: SIGN_OUT_REASONS.get(request.query.reason),
    });
  }

  async function signIn(request, response) {
    const { unsentForm, timeZone, ...credentials } = signInSchema.parse(request.body);
    const account = await verifyCredentials(context, { ...credentials, ipAddress: request.ip });
    if (account.role === 'technician') throw new AppError('office_access_denied');

    await regenerateSession(request);
    request.session.accountId = account.id;
    request.session.sessionVersion = account.sessionVersion;
    request.session.timeZone = timeZone;
    const returnTo = returnPathSchema.parse(request.query.returnTo);
    if (unsentForm) request.session.unsentForm = { url: returnTo, query: unsentForm };
    await redirectWithSession(response, returnTo);
  }

  async function signOut(request, response) {
    await regenerateSession(request);
    response.redirect(303, '/office/sign-in');
  }

  return Router()
    .get('/sign-in', showSignIn)
    .post('/sign-in', verifyCsrfToken, handleForm(signIn, showSignIn))
    .post('/sign-out', skipIfSignedOut, verifySignOutForm, signOut);
}
