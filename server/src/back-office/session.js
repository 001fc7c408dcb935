import { promisify } from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import { csrfSync } from 'csrf-sync';
import session from 'express-session';
import { z } from 'zod';
import { findActiveAccount } from '../features/accounts/queries.js';
import { getToday } from '../infrastructure/calendar.js';
import { AppError } from '../infrastructure/errors.js';

const IDLE_TIMEOUT_MS = 12 * 60 * 60 * 1000;
const POLL_PATH = /\/(revision|counts)$/;
const HEARTBEAT_PATH = /\/presence\/[^/]+$/;
const PostgresStore = connectPgSimple(session);

export const csrf = csrfSync({
  size: 32,
  getTokenFromRequest: (request) => request.get('X-CSRF-Token') ?? request.body?._csrf,
});

export const verifyCsrfToken = csrf.csrfSynchronisedProtection;

/** Detects a request that a page's script sends by itself. Older browsers omit the header. */
export function isPoll(request) {
  const isScripted = request.get('Sec-Fetch-Dest') === 'empty' || POLL_PATH.test(request.path);
  return (request.method === 'GET' && isScripted) || HEARTBEAT_PATH.test(request.path);
}

/** A script's request, such as an editor's preview, must leave what the session holds for the next page. */
export function isScriptRequest(request) {
  return isPoll(request) || Boolean(request.get('X-CSRF-Token'));
}

function createSession({ config, pool }, { isRolling }) {
  const isSecure = config.publicUrl.startsWith('https:');
  return session({
    name: 'lineset_office',
    secret: config.sessionSecret,
    store: new PostgresStore({
      pool,
      tableName: 'office_sessions',
      // `runMaintenance` deletes expired sessions.
      pruneSessionInterval: false,
      disableTouch: !isRolling,
    }),
    resave: false,
    saveUninitialized: false,
    rolling: isRolling,
    // Reads X-Forwarded-Proto even with TRUST_PROXY=0, which is about the client's address.
    proxy: isSecure,
    cookie: {
      path: '/office',
      httpOnly: true,
      sameSite: 'lax',
      secure: isSecure,
      maxAge: IDLE_TIMEOUT_MS,
    },
  });
}

/** Loads the session. Only the user's own requests extend it, so an unattended page times out. */
export function createSessionMiddleware(context) {
  const rollingSession = createSession(context, { isRolling: true });
  const fixedSession = createSession(context, { isRolling: false });
  return (request, response, next) =>
    (isPoll(request) ? fixedSession : rollingSession)(request, response, next);
}

/**
 * Like `verifyCsrfToken`, but also accepts the token of an earlier session from one of our pages,
 * which a tab that was opened before the current sign-in holds.
 */
export function verifySignOutForm(request, response, next) {
  const isOwnPage = (request.get('Sec-Fetch-Site') ?? 'same-origin') === 'same-origin';
  return isOwnPage && request.body?._csrf ? next() : verifyCsrfToken(request, response, next);
}

/**
 * Stores the changed session before the response. express-session otherwise sends the headers first,
 * and the browser's next request can read the session as it was.
 */
export function saveSession({ session: requestSession }) {
  return promisify(requestSession.save).call(requestSession);
}

export async function redirectWithSession(response, url) {
  await saveSession(response.req);
  response.redirect(303, url);
}

/** Returns the URL of the page that a request is for. For a post, that is the page of its form. */
export function getPageUrl({ body, originalUrl }) {
  return z.string().startsWith('/office/').catch(originalUrl).parse(body?._pageUrl);
}

/** Returns middleware that sets `response.locals.account`, unless its sessions were revoked. */
export function createAccountLoader({ pool }) {
  return async (request, response, next) => {
    const { accountId, sessionVersion } = request.session;
    const account = accountId ? await findActiveAccount(pool, accountId) : null;
    response.locals.account = account?.sessionVersion === sessionVersion ? account : null;
    response.locals.pageUrl = getPageUrl(request);
    response.locals.isPost = request.method === 'POST';
    response.locals.today = getToday(request.session.timeZone);
    response.locals.getCsrfToken = () => csrf.generateToken(request);
    next();
  };
}

export function requireAccount(request, response, next) {
  if (response.locals.account) return next();
  const query = new URLSearchParams({ returnTo: getPageUrl(request) });
  if (request.method === 'POST') query.set('reason', 'actionDropped');
  return response.redirect(303, `/office/sign-in?${query}`);
}

export function requireAdmin(_request, response, next) {
  if (response.locals.account.role !== 'admin') throw new AppError('admin_required');
  next();
}
