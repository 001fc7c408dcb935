import { Router } from 'express';
import { z } from 'zod';
import { MAX_EMAIL_LENGTH } from '../../features/accounts/email.js';
import { findAccount, listAccounts } from '../../features/accounts/list-queries.js';
import {
  changeRole,
  createPasswordLink,
  deactivateAccount,
  inviteAccount,
  reactivateAccount,
} from '../../features/accounts/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  handleForm,
  redirectWithMessage,
} from '../forms.js';
import { ROLES } from '../labels.js';
import { readListQuery } from '../lists.js';

const roleSchema = z.object({ role: z.enum(Object.keys(ROLES), 'Choose a role.') });

const invitationSchema = roleSchema.extend({
  displayName: createRequiredTextSchema(80, 'Enter the person’s name.'),
  email: createTextSchema(MAX_EMAIL_LENGTH).pipe(
    z.email('Enter an address such as name@example.com.'),
  ),
});

function getAccountTarget({ params }, response) {
  return { accountId: params.accountId, actorId: response.locals.account.id };
}

function redirectToAccount(response, { accountId }, message) {
  return redirectWithMessage(response, `/office/accounts/${accountId}`, message);
}

export function createAccountRouter(context) {
  const { pool, config } = context;

  async function showList(request, response) {
    const page = await listAccounts(pool, readListQuery(request, response));
    response.render('accounts/list', { page });
  }

  function showInvitation(_request, response) {
    response.render('accounts/invite');
  }

  /** Shows a link that was just created once: afterwards only its hash is stored. */
  async function showAccount({ params, session }, response) {
    const person = requireRecord(await findAccount(pool, params.accountId));
    const { newLink } = session;
    delete session.newLink;
    response.render('accounts/show', {
      person,
      linkUrl:
        newLink?.accountId === person.id &&
        `${config.publicUrl}/office/set-password?token=${newLink.token}`,
    });
  }

  async function submitInvitation({ body, session }, response) {
    const actorId = response.locals.account.id;
    session.newLink = await inviteAccount(context, { ...invitationSchema.parse(body), actorId });
    await redirectToAccount(response, session.newLink, 'Account created.');
  }

  async function submitLink(request, response) {
    request.session.newLink = await createPasswordLink(
      context,
      getAccountTarget(request, response),
    );
    await redirectToAccount(
      response,
      request.params,
      'Link created. Earlier links no longer work.',
    );
  }

  async function submitRole(request, response) {
    const { role } = roleSchema.parse(request.body);
    await changeRole(context, { ...getAccountTarget(request, response), role });
    await redirectToAccount(response, request.params, 'Role saved.');
  }

  async function submitDeactivation(request, response) {
    await deactivateAccount(context, getAccountTarget(request, response));
    await redirectToAccount(response, request.params, 'Account deactivated.');
  }

  async function submitReactivation(request, response) {
    await reactivateAccount(context, getAccountTarget(request, response));
    await redirectToAccount(response, request.params, 'Account reactivated.');
  }

  return Router()
    .get('/', showList)
    .get('/new', showInvitation)
    .post('/new', handleForm(submitInvitation, showInvitation))
    .get('/:accountId{/role}', showAccount)
    .post('/:accountId/link', handleForm(submitLink, showAccount))
    .post('/:accountId/role', handleForm(submitRole, showAccount))
    .post('/:accountId/deactivate', handleForm(submitDeactivation, showAccount))
    .post('/:accountId/reactivate', handleForm(submitReactivation, showAccount));
}
