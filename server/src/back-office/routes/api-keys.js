import { Router } from 'express';
import { z } from 'zod';
import { findApiKey, listApiKeys } from '../../features/api-keys/queries.js';
import {
  createApiKey,
  MAX_KEY_NAME_LENGTH,
  renameApiKey,
  revokeApiKey,
} from '../../features/api-keys/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { createRequiredTextSchema } from '../form-schemas.js';
import { getIdempotencyKey, handleForm, redirectWithMessage, UNCHANGED_MESSAGE } from '../forms.js';

const ACCESS_LEVELS = {
  read: {
    label: 'Read only',
    description: 'Follows commissioned devices, with their sites, wiring and setpoints.',
  },
  write: {
    label: 'Read and write',
    description: 'Also registers shipped serials, and reports which devices are online.',
  },
};

const nameSchema = z.object({
  name: createRequiredTextSchema(MAX_KEY_NAME_LENGTH, 'Name the system that will use this key.'),
});
const keySchema = nameSchema.extend({
  access: z.enum(Object.keys(ACCESS_LEVELS), 'Choose what the key may do.'),
});

function getKeyTarget({ params }, response) {
  return { keyId: params.keyId, actorId: response.locals.account.id };
}

export function createApiKeyRouter(context) {
  const { pool } = context;

  async function showList(_request, response) {
    response.render('api-keys/list', { keys: await listApiKeys(pool), ACCESS_LEVELS });
  }

  function showNewKeyForm(_request, response) {
    response.render('api-keys/new', { ACCESS_LEVELS });
  }

  async function renderKey(response, keyId, secret = null) {
    const apiKey = requireRecord(await findApiKey(pool, keyId));
    response.render('api-keys/show', {
      apiKey,
      secret,
      ACCESS_LEVELS,
      pageUrl: `/office/api-keys/${keyId}`,
    });
  }

  const showKey = ({ params }, response) => renderKey(response, params.keyId);

  /** Shows the secret in the response to the post, because a redirect would have to store it. */
  async function submitNewKey(request, response) {
    const { id, secret } = await createApiKey(context, {
      ...keySchema.parse(request.body),
      id: getIdempotencyKey(request),
      actorId: response.locals.account.id,
    });
    if (secret) return renderKey(response, id, secret);
    const message =
      'This key was already shown. If you didn’t copy it, revoke it and create another.';
    return redirectWithMessage(response, `/office/api-keys/${id}`, message);
  }

  async function submitName(request, response) {
    const target = getKeyTarget(request, response);
    const isChanged = await renameApiKey(context, { ...target, ...nameSchema.parse(request.body) });
    const message = isChanged ? 'Name saved.' : UNCHANGED_MESSAGE;
    await redirectWithMessage(response, `/office/api-keys/${target.keyId}`, message);
  }

  async function submitRevocation(request, response) {
    await revokeApiKey(context, getKeyTarget(request, response));
    await redirectWithMessage(response, '/office/api-keys', 'Key revoked. It no longer works.');
  }

  return Router()
    .get('/', showList)
    .get('/new', showNewKeyForm)
    .post('/new', handleForm(submitNewKey, showNewKeyForm))
    .get('/:keyId', showKey)
    .post('/:keyId', handleForm(submitName, showKey))
    .post('/:keyId/revoke', handleForm(submitRevocation, showKey));
}
