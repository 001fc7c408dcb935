import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import '../src/server.js';

// The report's renderer imports sharp, and the guide's converter mammoth. Both have CommonJS files.
const loadedPaths = Object.keys(createRequire(import.meta.url).cache);

for (const packageName of ['sharp', 'mammoth']) {
  test(`the server starts without loading ${packageName}`, () => {
    const isOfPackage = (path) => path.includes(`/node_modules/${packageName}`);

    assert.deepEqual(loadedPaths.filter(isOfPackage), []);
  });
}
