import { promisify } from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import { csrfSync } from 'csrf-sync';
import session from 'express-session';
import { findActiveAccount } from '../features/accounts/queries.js';
import { AppError } from '../infrastructure/errors.js';

const IDLE_TIMEOUT_MS = 12 * 60 * 60 * 1000;
const PostgresStore = connectPgSimple(session);

export const csrf = csrfSync({ size: 32, getTokenFromRequest: (request) => request.body?._csrf });

export const verifyCsrfToken = csrf.csrfSynchronisedProtection;

export function createSessionMiddleware({ config, pool }) {
  return session({
    name: 'lineset_office',
    secret: config.sessionSecret,
    // `runMaintenance` deletes expired sessions.
    store: new PostgresStore({ pool, tableName: 'office_sessions', pruneSessionInterval: false }),
    resave: false,
    saveUninitialized: false,
    rolling: true,
    cookie: {
      path: '/office',
      httpOnly: true,
      sameSite: 'lax',
      secure: config.publicUrl.startsWith('https:'),
      maxAge: IDLE_TIMEOUT_MS,
    },
  });
}

/**
 * Redirects once the changed session is stored. express-session otherwise sends the headers first,
 * and the browser's next request can read the session as it was.
 */
export async function redirectWithSession(response, url) {
  const { session: requestSession } = response.req;
  await promisify(requestSession.save).call(requestSession);
  response.redirect(303, url);
}

/** Sets `response.locals.account`, unless the account's sessions were revoked after its sign-in. */
export function loadAccount({ pool }) {
  return async (request, response, next) => {
    const { accountId, sessionVersion } = request.session;
    const account = accountId ? await findActiveAccount(pool, accountId) : null;
    response.locals.account = account?.sessionVersion === sessionVersion ? account : null;
    response.locals.getCsrfToken = () => csrf.generateToken(request);
    next();
  };
}

export function requireAccount(request, response, next) {
  if (response.locals.account) return next();
  const returnTo = request.method === 'GET' ? request.originalUrl : '/office';
  return response.redirect(303, `/office/sign-in?${new URLSearchParams({ returnTo })}`);
}

export function requireAdmin(_request, response, next) {
  if (response.locals.account.role !== 'admin') throw new AppError('admin_required');
  next();
}
