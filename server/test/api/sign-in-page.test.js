import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { getAuthorizePath } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';

const { url, close } = await startTestServer();
after(close);

const getPage = (parameters) => supertest(url).get(getAuthorizePath(parameters));

test('uses the app’s language, not the browser’s', async () => {
  const { text } = await getPage({ ui_locales: 'es' }).set('Accept-Language', 'en');

  assert.match(text, /<html lang="es"[^]*Contraseña/);
});

test('uses the browser’s language when the app names none', async () => {
  const { text } = await getPage().set('Accept-Language', 'es-MX');

  assert.match(text, /<html lang="es"/);
});

test('uses English for a language that it lacks', async () => {
  const { text } = await getPage({ ui_locales: 'fi' }).set('Accept-Language', 'fi');

  assert.match(text, /<html lang="en"/);
});

test('reports a wrong password in the app’s language', async () => {
  const { text } = await supertest(url)
    .post(getAuthorizePath({ ui_locales: 'es' }))
    .type('form')
    .send({ email: 'nobody@example.com', password: 'wrong' });

  assert.match(text, /no coinciden con una cuenta activa/);
});

for (const [theme, expectedTheme] of [
  ['dark', 'dark'],
  ['"><b>', 'system'],
]) {
  test(`renders theme=${theme} as ${expectedTheme}`, async () => {
    const { text } = await getPage({ theme });

    assert.ok(text.includes(`data-theme="${expectedTheme}"`));
  });
}
