import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import yazl from 'yazl';
import { convertGuide } from '../../src/features/guide-conversion/convert-guide.js';
import { assertNoProblems, formatProblem } from '../../src/features/publishing/problems.js';
import { writeDirectory } from './content-files.js';

export function createBitmap(width = 100) {
  return sharp({ create: { width, height: 100, channels: 3, background: 'red' } });
}

/** @param {Record<string, string | Buffer>} contentByPath */
export function createZip(contentByPath) {
  const zip = new yazl.ZipFile();
  for (const [entryPath, content] of Object.entries(contentByPath)) {
    zip.addBuffer(Buffer.from(content), entryPath);
  }
  zip.end();
  return buffer(zip.outputStream);
}

/** Returns ten section bodies that together hold at least `wordCount` different numbers. */
export function createNumberSections(wordCount) {
  const length = Math.ceil(wordCount / 10);
  return Array.from({ length: 10 }, (_section, sectionIndex) =>
    Array.from({ length }, (_word, index) => sectionIndex * length + index).join(' '),
  );
}

/** Converts on this thread, with each warning as the CLI prints it. Rejects on a problem. */
async function readSource(input) {
  const { problems, warnings, ...guide } = await convertGuide(input);
  assertNoProblems(problems);
  return { ...guide, warnings: warnings.map(formatProblem) };
}

/** Converts a directory of `{ relativePath: content }`. */
export async function readFiles(contentByPath) {
  return readSource({ sourcePath: await writeDirectory(contentByPath) });
}

/** Converts one file as the back office does. */
export async function readUpload(uploadName, content) {
  const directory = await writeDirectory({ upload: content });
  return readSource({ sourcePath: path.join(directory, 'upload'), uploadName });
}

/** Converts a one-section document, whose `markdown` starts on line 2 of `a.md`. */
export async function readBody(markdown, otherFiles) {
  const { sections, ...guide } = await readFiles({ 'a.md': `# A\n${markdown}`, ...otherFiles });
  return { ...guide, body: sections[0].body };
}
