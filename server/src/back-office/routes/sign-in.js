import { promisify } from 'node:util';
import { Router } from 'express';
import { z } from 'zod';
import { verifyCredentials } from '../../features/accounts/credentials.js';
import { MAX_EMAIL_LENGTH } from '../../features/accounts/email.js';
import { AppError } from '../../infrastructure/errors.js';
import { createRequiredTextSchema, handleForm } from '../forms.js';
import {
  redirectWithSession,
  requireAccount,
  verifyCsrfToken,
  verifySignOutForm,
} from '../session.js';

const signInSchema = z.object({
  email: createRequiredTextSchema(MAX_EMAIL_LENGTH, 'Enter your email.'),
  password: z.string('Enter your password.').min(1, 'Enter your password.'),
  unsentForm: z.string().optional(),
});

/** Only a back-office path is accepted, so that a crafted link cannot redirect to another site. */
const returnPathSchema = z.string().startsWith('/office/').catch('/office');

function regenerateSession({ session }) {
  return promisify(session.regenerate).call(session);
}

export function createSignInRouter(context) {
  function showSignIn(request, response) {
    const returnTo = returnPathSchema.parse(request.query.returnTo);
    if (response.locals.account && request.method === 'GET') return response.redirect(returnTo);
    return response.render('sign-in', { returnTo });
  }

  async function signIn(request, response) {
    const { unsentForm, ...credentials } = signInSchema.parse(request.body);
    const account = await verifyCredentials(context, { ...credentials, ipAddress: request.ip });
    if (account.role === 'technician') throw new AppError('office_access_denied');

    await regenerateSession(request);
    request.session.accountId = account.id;
    request.session.sessionVersion = account.sessionVersion;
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
    .post('/sign-out', requireAccount, verifySignOutForm, signOut);
}
