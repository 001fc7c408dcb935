import { Router } from 'express';
import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../features/accounts/passwords.js';
import { getPasswordLink, setPasswordByLink } from '../../features/accounts/links.js';
import { handleForm } from '../forms.js';
import { verifyCsrfToken } from '../session.js';

const tokenSchema = z.string().catch('');

const passwordSchema = z
  .object({
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
      .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    message: 'The two passwords don’t match.',
  });

/** The page behind invitation and password reset links, for every role. */
export function createSetPasswordRouter(context) {
  async function showForm(request, response) {
    const link = await getPasswordLink(context.pool, tokenSchema.parse(request.query.token));
    response.render('set-password', { link, minLength: MIN_PASSWORD_LENGTH });
  }

  async function setPassword(request, response) {
    const { password } = passwordSchema.parse(request.body);
    const token = tokenSchema.parse(request.query.token);
    const link = await setPasswordByLink(context, { token, password });
    response.render('password-set', { link });
  }

  return Router()
    .get('/set-password', showForm)
    .post('/set-password', verifyCsrfToken, handleForm(setPassword, showForm));
}
