import { fileURLToPath } from 'node:url';
import ejs from 'ejs';
import express, { Router } from 'express';
import { verifyCredentials } from '../features/accounts/credentials.js';
import { issueAuthorizationCode } from '../features/accounts/sessions.js';
import { disableCaching } from '../infrastructure/http/cache-control.js';
import { createSignInSecurityHeaders } from '../infrastructure/http/security-headers.js';
import { getSignInAppearance } from './sign-in-text.js';

const VIEW_PATH = fileURLToPath(new URL('views/sign-in.ejs', import.meta.url));
const CLIENT_ID = 'lineset-app';
const MAX_STATE_LENGTH = 512;
const MAX_FORM_BYTES = 8 * 1024;

function findInvalidParameter(query, { redirectUris }) {
  const { code_challenge: codeChallenge, state = '' } = query;
  const validity = {
    response_type: query.response_type === 'code',
    client_id: query.client_id === CLIENT_ID,
    redirect_uri: redirectUris.includes(query.redirect_uri),
    code_challenge: typeof codeChallenge === 'string' && /^[\w-]{43}$/.test(codeChallenge),
    code_challenge_method: query.code_challenge_method === 'S256',
    state: typeof state === 'string' && state.length <= MAX_STATE_LENGTH,
  };
  return Object.keys(validity).find((name) => !validity[name]);
}

function getFormText(request, name) {
  const value = request.body?.[name];
  return typeof value === 'string' ? value : '';
}

function getRedirectUrl({ redirect_uri: redirectUri, state }, code) {
  const url = new URL(redirectUri);
  url.searchParams.set('code', code);
  if (state) {
    url.searchParams.set('state', state);
  }
  return url.href;
}

async function renderPage(response, status, { email = '', error, invalidParameter }) {
  const locals = { email, invalidParameter, ...getSignInAppearance(response.req, error) };
  const html = await ejs.renderFile(VIEW_PATH, locals, { cache: true });
  response.status(status).send(html);
}

/** The authorization endpoint of RFC 8252. It keeps no session, so every sign-in asks who it is. */
export function createSignInPageRouter(context) {
  const router = Router();

  router.use(disableCaching, createSignInSecurityHeaders(context.config));

  router.use(async (request, response, next) => {
    const invalidParameter = findInvalidParameter(request.query, context.config);
    if (invalidParameter) {
      await renderPage(response, 400, { invalidParameter });
    } else {
      next();
    }
  });

  router.get('/', (_request, response) => renderPage(response, 200, {}));

  router.post('/', express.urlencoded({ limit: MAX_FORM_BYTES }), async (request, response) => {
    const account = await verifyCredentials(context, {
      email: getFormText(request, 'email'),
      password: getFormText(request, 'password'),
      ipAddress: request.ip,
    });
    const code = await issueAuthorizationCode(context, {
      accountId: account.id,
      codeChallenge: request.query.code_challenge,
      redirectUri: request.query.redirect_uri,
    });
    response.redirect(303, getRedirectUrl(request.query, code));
  });

  router.use(async (error, request, response, _next) => {
    const isClientError = error.status < 500;
    if (!isClientError) {
      response.err = error;
    }
    if (error.code === 'too_many_attempts') {
      response.set('Retry-After', error.details.retryAfterSeconds);
    }
    await renderPage(response, isClientError ? error.status : 500, {
      email: getFormText(request, 'email'),
      error,
    });
  });

  return router;
}
