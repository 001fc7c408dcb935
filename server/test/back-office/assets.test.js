import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const requestPath = (path) => supertest(server.url).get(path);

test("a page's assets are immutable, so the next page requests none of them", async () => {
  const { text } = await requestPath('/office/sign-in').expect(200);
  const assetPaths = text.match(/\/assets\/[^"]+/g);

  assert.ok(assetPaths.length > 0);
  for (const assetPath of assetPaths) {
    await requestPath(assetPath)
      .expect(200)
      .expect('Cache-Control', /immutable/);
  }
});

for (const assetPath of ['/assets/versions/another/lineset.css', '/assets/lineset.css']) {
  test(`${assetPath} is revalidated on each use`, async () => {
    await requestPath(assetPath).expect(200).expect('Cache-Control', 'public, max-age=0');
  });
}
