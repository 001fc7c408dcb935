import fs from 'node:fs/promises';
import path from 'node:path';
import { decodeText } from '../guide-conversion/decode-text.js';
import { renderGuideImage } from '../guide-conversion/render-image.js';
import { assertNoProblems, ContentError, getSchemaProblems } from './problems.js';
import { templateFileSchema } from './schemas.js';
import { inspectSteps } from './template-steps.js';

// A downloaded file embeds its example photos. The name makes each publish unchanged again.
const EMBEDDED_IMAGE = /^data:image\/\w+(?:;name=([\w.]+))?;base64,/;

async function readExamplePhoto(source, directory) {
  const [prefix, name] = EMBEDDED_IMAGE.exec(source) ?? [];
  return prefix
    ? renderGuideImage(Buffer.from(source.slice(prefix.length), 'base64'), name)
    : renderGuideImage(await fs.readFile(path.resolve(directory, source)));
}

async function readRawSteps(file) {
  let json;
  try {
    json = JSON.parse(decodeText(await fs.readFile(file)));
  } catch ({ message }) {
    throw new ContentError([{ file, message }]);
  }
  const { data, error } = templateFileSchema.safeParse(json);
  if (error) throw new ContentError(getSchemaProblems(error).map((each) => ({ file, ...each })));
  return data.steps;
}

/**
 * Reads a template file, and renders the example photos that it names.
 * @returns {Promise<{ rawSteps: unknown[], images: object[],
 *   problems: import('./template-steps.js').StepProblem[] }>} `problems` are those of the photos
 * @throws {ContentError} unless the file is a JSON object with a list of steps
 */
export async function loadTemplateFile(filePath) {
  const rawSteps = await readRawSteps(filePath);
  const images = [];
  const problems = [];
  for (const [stepIndex, step] of rawSteps.entries()) {
    if (!step?.examplePhoto) continue;
    try {
      const image = await readExamplePhoto(String(step.examplePhoto), path.dirname(filePath));
      const { key, bytes, width, height } = image;
      step.examplePhoto = { key, bytes, width, height };
      images.push(image);
    } catch ({ message }) {
      step.examplePhoto = null;
      problems.push({ stepIndex, field: 'examplePhoto', message });
    }
  }
  return { rawSteps, images, problems };
}

/**
 * @param {import('./template-steps.js').StepProblem[]} problems
 * @throws {ContentError} that locates each problem in the file
 */
export function assertNoStepProblems(file, problems) {
  assertNoProblems(
    problems.map(({ stepIndex, field, message }) => {
      const location = stepIndex === undefined ? 'steps' : `steps[${stepIndex}]`;
      return { file, field: field ? `${location}.${field}` : location, message };
    }),
  );
}

/**
 * Returns a template file's steps as the API sends them, without checking their guide links.
 * @throws {ContentError}
 */
export async function readTemplateFile(filePath) {
  const file = await loadTemplateFile(filePath);
  const { steps, problems } = inspectSteps(file.rawSteps);
  assertNoStepProblems(filePath, [...file.problems, ...problems]);
  return steps;
}

/** Returns the text of a template file that publishes as `steps`. */
export async function formatTemplateFile({ mediaStore }, steps) {
  async function embedExamplePhoto(step) {
    if (!step.examplePhoto) return step;
    const { key } = step.examplePhoto;
    const base64 = await fs.readFile(mediaStore.getGuideImagePath(key), 'base64');
    const subtype = key.endsWith('.png') ? 'png' : 'jpeg';
    return { ...step, examplePhoto: `data:image/${subtype};name=${key};base64,${base64}` };
  }
  return JSON.stringify({ steps: await Promise.all(steps.map(embedExamplePhoto)) }, null, 2);
}
