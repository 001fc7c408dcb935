import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';

const ENV = {
  DATABASE_URL: 'postgres://127.0.0.1/lineset',
  TOKEN_SECRET: 't'.repeat(32),
  SESSION_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/lineset',
  PUBLIC_URL: 'https://lineset.example.com/',
  REDIRECT_URIS: 'lineset://auth',
};

test('listens on loopback by default', () => {
  assert.equal(readConfig(ENV).host, '127.0.0.1');
});

test('trusts one proxy by default with an https address', () => {
  assert.equal(readConfig(ENV).trustedProxyCount, 1);
});

test('trusts no proxy by default with an http address', () => {
  assert.equal(readConfig({ ...ENV, PUBLIC_URL: 'http://127.0.0.1' }).trustedProxyCount, 0);
});

test('allows no other origin by default', () => {
  assert.deepEqual(readConfig(ENV).corsOrigins, []);
});

test('treats an empty variable as unset', () => {
  assert.equal(readConfig({ ...ENV, PORT: '' }).port, 3000);
});

test('names every missing variable', () => {
  assert.throws(() => readConfig({}), new RegExp(Object.keys(ENV).join(', ')));
});

for (const [name, value] of Object.entries({
  TOKEN_SECRET: 'short',
  PUBLIC_URL: 'https://example.com/lineset',
  REDIRECT_URIS: 'sign-in',
  PORT: '70000',
  TRUST_PROXY: 'true',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'verbose',
})) {
  test(`rejects ${name}=${value}, naming the variable`, () => {
    assert.throws(() => readConfig({ ...ENV, [name]: value }), new RegExp(`${name} must`));
  });
}
