import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { z } from 'zod';
import { GUIDE_LIMITS } from '../../features/guide-conversion/limits.js';
import { importGuideDraft } from '../../features/publishing/guide-draft.js';
import { ContentError } from '../../features/publishing/index.js';
import { AppError } from '../../infrastructure/errors.js';
import { formatCount, formatMegabytes } from '../../infrastructure/text-format.js';
import { revisionSchema } from '../draft-pages.js';
import { createRequiredTextSchema } from '../form-schemas.js';
import { describeSourceMessage, GUIDE_DRAFT_URL, loadGuideDraft } from '../guide-draft-view.js';
import { saveSession } from '../session.js';

const PROGRESS_INTERVAL_MS = 250;
const MAX_SHOWN_PROBLEM_COUNT = 300;

const uploadQuerySchema = revisionSchema.extend({
  mode: z.enum(['replace', 'add']),
  uploadName: createRequiredTextSchema(255, 'Choose a file.'),
});

/** Keeps one byte past the limit, which is enough for the conversion to refuse the file. */
async function* truncateUpload(chunks) {
  let remainingBytes = GUIDE_LIMITS.uploadBytes + 1;
  for await (const chunk of chunks) {
    if (remainingBytes > 0) yield chunk.subarray(0, remainingBytes);
    remainingBytes -= chunk.length;
  }
}

function describeFailure(error, uploadName) {
  if (error instanceof ContentError) {
    return {
      problems: error.problems.slice(0, MAX_SHOWN_PROBLEM_COUNT).map(describeSourceMessage),
    };
  }
  if (!(error instanceof AppError)) throw error;
  const hint = error.code === 'draft_changed' ? ' Reload this page first.' : '';
  return { problems: [{ location: uploadName, message: error.message + hint }] };
}

function formatSummary(uploadName, { sectionCount, imageCount, replacedCount }) {
  const contents = `${formatCount(sectionCount, 'section')} and ${formatCount(imageCount, 'picture')}`;
  const replacements =
    replacedCount > 0
      ? ` It replaced ${formatCount(replacedCount, 'section')} with the same name.`
      : '';
  return `${uploadName} gave the draft ${contents}.${replacements} Phones get them when you publish.`;
}

/**
 * The upload page's script posts the file as the request's body. The response is JSON Lines:
 * `{ progress }` while it is converted, and then `{ url }` or `{ problems }`.
 */
export function createGuideUploadRouter(context) {
  async function showUpload(_request, response) {
    response.render('guide-draft/upload', {
      ...(await loadGuideDraft(context)),
      limits: GUIDE_LIMITS,
      formatMegabytes,
    });
  }

  async function convertUpload(request, response, upload) {
    let progress = { stage: 'documents' };
    // The regular writes also keep the connection from timing out.
    const timer = setInterval(
      () => response.write(`${JSON.stringify({ progress })}\n`),
      PROGRESS_INTERVAL_MS,
    );
    try {
      const counts = await importGuideDraft(context, upload, (update) => (progress = update));
      request.session.flashMessage = formatSummary(upload.uploadName, counts);
      await saveSession(request);
      return { url: GUIDE_DRAFT_URL };
    } catch (error) {
      return describeFailure(error, upload.uploadName);
    } finally {
      clearInterval(timer);
    }
  }

  async function submitUpload(request, response) {
    const options = {
      ...uploadQuerySchema.parse(request.query),
      actorId: response.locals.account.id,
    };
    const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'lineset-guide-'));
    try {
      const sourcePath = path.join(directory, 'upload');
      await pipeline(request, truncateUpload, createWriteStream(sourcePath));
      response.type('application/jsonl').set('X-Accel-Buffering', 'no');
      const result = await convertUpload(request, response, { ...options, sourcePath });
      response.end(`${JSON.stringify(result)}\n`);
    } finally {
      await fs.rm(directory, { recursive: true });
    }
  }

  return Router().get('/upload', showUpload).post('/upload', submitUpload);
}
