import { Router } from 'express';
import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../../features/accounts/email.js';
import { createPasswordLink, getLinkUrl } from '../../features/accounts/links.js';
import { findAccount, listAccounts, listFirms } from '../../features/accounts/list-queries.js';
import {
  ACCOUNT_LIMITS,
  changeRole,
  deactivateAccount,
  inviteAccount,
  reactivateAccount,
  updateAccount,
} from '../../features/accounts/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../form-schemas.js';
import { getShownValues, handleForm, redirectWithMessage, UNCHANGED_MESSAGE } from '../forms.js';
import { ROLES } from '../labels.js';
import { readListQuery } from '../lists.js';
import { decryptToken, encryptToken } from '../session-tokens.js';

const roleSchema = z.object({ role: z.enum(Object.keys(ROLES), 'Choose a role.') });

const detailsSchema = z.object({
  firm: createOptionalTextSchema(ACCOUNT_LIMITS.firm),
  displayName: createRequiredTextSchema(ACCOUNT_LIMITS.displayName, 'Enter the person’s name.'),
  email: createTextSchema(MAX_EMAIL_LENGTH).pipe(
    z.email('Enter an address such as name@example.com.'),
  ),
});

const invitationSchema = detailsSchema.extend(roleSchema.shape);

function getAccountTarget({ params }, response) {
  return { accountId: params.accountId, actorId: response.locals.account.id };
}

function redirectToAccount(response, { accountId }, message) {
  return redirectWithMessage(response, `/office/accounts/${accountId}`, message);
}

function isOwnAccount({ params }, response) {
  return params.accountId === response.locals.account.id;
}

export function createAccountRouter(context) {
  const { pool, config } = context;

  async function showList(request, response) {
    const page = await listAccounts(pool, readListQuery(request, response));
    response.render('accounts/list', { page });
  }

  async function showInvitation(_request, response) {
    response.render('accounts/invite', { firms: await listFirms(pool) });
  }

  function storePasswordLink(session, { accountId, token }) {
    session.passwordLink = { accountId, encryptedToken: encryptToken(config, token) };
  }

  /** Shows a link that was just created once: afterwards only its hash is stored. */
  async function showAccount({ params, session }, response) {
    const person = requireRecord(await findAccount(pool, params.accountId));
    const { passwordLink } = session;
    delete session.passwordLink;
    response.render('accounts/show', {
      person,
      linkUrl:
        passwordLink?.accountId === person.id &&
        getLinkUrl(config, decryptToken(config, passwordLink.encryptedToken)),
    });
  }

  async function submitInvitation({ body, session }, response) {
    const actorId = response.locals.account.id;
    const link = await inviteAccount(context, { ...invitationSchema.parse(body), actorId });
    storePasswordLink(session, link);
    await redirectToAccount(response, link, 'Account created.');
  }

  async function showDetailsForm({ params }, response) {
    const person = requireRecord(await findAccount(pool, params.accountId));
    response.render('accounts/edit', { person, firms: await listFirms(pool) });
  }

  async function submitDetails(request, response) {
    const isChanged = await updateAccount(context, {
      ...getAccountTarget(request, response),
      ...detailsSchema.parse(request.body),
      shownValues: getShownValues(request),
    });
    await redirectToAccount(
      response,
      request.params,
      isChanged ? 'Account saved.' : UNCHANGED_MESSAGE,
    );
  }

  async function submitLink(request, response) {
    const link = await createPasswordLink(context, getAccountTarget(request, response));
    storePasswordLink(request.session, link);
    await redirectToAccount(
      response,
      request.params,
      'Link created. Earlier links no longer work.',
    );
  }

  async function submitRole(request, response) {
    const { role } = roleSchema.parse(request.body);
    const isChanged = await changeRole(context, {
      ...getAccountTarget(request, response),
      role,
      shownValues: getShownValues(request),
    });
    if (isChanged && isOwnAccount(request, response))
      return response.redirect(303, `/office/sign-in?reason=${role}`);
    return redirectToAccount(
      response,
      request.params,
      isChanged ? 'Role saved.' : UNCHANGED_MESSAGE,
    );
  }

  async function submitDeactivation(request, response) {
    await deactivateAccount(context, getAccountTarget(request, response));
    if (isOwnAccount(request, response))
      return response.redirect(303, '/office/sign-in?reason=deactivated');
    return redirectToAccount(response, request.params, 'Account deactivated.');
  }

  async function submitReactivation(request, response) {
    await reactivateAccount(context, getAccountTarget(request, response));
    await redirectToAccount(response, request.params, 'Account reactivated.');
  }

  return Router()
    .get('/', showList)
    .get('/new', showInvitation)
    .post('/new', handleForm(submitInvitation, showInvitation))
    .get('/:accountId/edit', showDetailsForm)
    .post('/:accountId/edit', handleForm(submitDetails, showDetailsForm))
    .get('/:accountId{/:action}', showAccount)
    .post('/:accountId/link', handleForm(submitLink, showAccount))
    .post('/:accountId/role', handleForm(submitRole, showAccount))
    .post('/:accountId/deactivate', handleForm(submitDeactivation, showAccount))
    .post('/:accountId/reactivate', handleForm(submitReactivation, showAccount));
}
