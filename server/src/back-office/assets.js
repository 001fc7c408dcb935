import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));
const LOGO_DIRECTORY = fileURLToPath(new URL('../../assets', import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/roboto'),
);

function hashDirectories(directories) {
  const hash = createHash('sha256');
  for (const directory of directories) {
    for (const name of readdirSync(directory, { recursive: true }).sort()) {
      const filePath = path.join(directory, name);
      if (statSync(filePath).isFile()) hash.update(name).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

const ASSETS_VERSION = hashDirectories([PUBLIC_DIRECTORY, LOGO_DIRECTORY]);

/** The prefix of a page's asset links. It changes with any asset, so the responses are immutable. */
export const ASSETS_PATH = `/assets/versions/${ASSETS_VERSION}`;

function createFileRouter(cacheOptions) {
  return Router()
    .use('/roboto', express.static(FONT_DIRECTORY, { maxAge: '7d' }))
    .use(express.static(PUBLIC_DIRECTORY, cacheOptions))
    .use(express.static(LOGO_DIRECTORY, cacheOptions));
}

/**
 * Serves the styles, scripts, logo and font of the server-rendered pages. Mount at `/assets`.
 * During an upgrade a page can request another version, which gets these files, but not as immutable.
 */
export function createAssetsRouter() {
  return Router()
    .use(`/versions/${ASSETS_VERSION}`, createFileRouter({ maxAge: '1y', immutable: true }))
    .use('/versions/:version', createFileRouter())
    .use(createFileRouter());
}
