import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/support/database.js';
import { assertServerPackages } from '../../dev/support/prerequisites.js';
import {
  createServerEnvironment,
  prepareSampleDatabase,
} from '../../dev/support/serverEnvironment.js';
import { buildPreview } from './previewBuild.js';

/** Seeds the database and media directory that each test copies, and builds the preview. */
export default async function setUpTestRun({ isMinified = false } = {}) {
  assertServerPackages();
  const databaseName = `lineset_e2e_template_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lineset-e2e-template-'));

  async function tearDownTestRun() {
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  }

  try {
    await prepareSampleDatabase(
      createServerEnvironment({
        databaseUrl: getDatabaseUrl(databaseName),
        mediaDirectory,
        serverUrl: 'http://127.0.0.1:3000',
      }),
    );
    if (!process.env.SKIP_PREVIEW_BUILD) await buildPreview({ isMinified });
  } catch (error) {
    await tearDownTestRun();
    throw error;
  }

  // Playwright's workers inherit this process's environment.
  process.env.E2E_TEMPLATE_DATABASE = databaseName;
  process.env.E2E_TEMPLATE_MEDIA_DIRECTORY = mediaDirectory;
  return tearDownTestRun;
}
