import fs from 'node:fs/promises';
import path from 'node:path';
import { GUIDE_LIMITS } from './limits.js';
import { assertCountWithinLimit, assertSizeWithinLimit, SourceError } from './source-error.js';
import { listZipFiles } from './zip-archive.js';

/**
 * @typedef {object} SourceFile
 * @property {string} path Relative to the source's root, with forward slashes.
 * @property {() => Promise<number>} getSize
 * @property {() => Promise<Buffer>} read
 *
 * @typedef {object} Source
 * @property {SourceFile[]} documents The files to convert.
 * @property {SourceFile[]} files Every file that a document can refer to.
 */

const MARKDOWN_PATH = /\.(md|markdown|mdx)$/i;
const WORD_PATH = /\.docx$/i;
const IGNORED_PATH = /(^|\/)(\.|~\$|__MACOSX\/|node_modules\/)/;
const ACCEPTED_FORMATS = 'a Word file (.docx), a Markdown file, or a zip of Markdown and images';

const naturalOrder = new Intl.Collator('en', { numeric: true });

export const isWordFile = (file) => WORD_PATH.test(file.path);

function createDiskFile(filePath, relativePath) {
  return {
    path: relativePath,
    getSize: async () => (await fs.stat(filePath)).size,
    read: () => fs.readFile(filePath),
  };
}

async function listDirectoryFiles(directory) {
  const relativePaths = await fs.readdir(directory, { recursive: true });
  return relativePaths.map((relativePath) =>
    createDiskFile(path.join(directory, relativePath), relativePath.replaceAll(path.sep, '/')),
  );
}

function createUnsupportedError(fileName) {
  if (/\.pdf$/i.test(fileName)) {
    return new SourceError(
      `A PDF can’t be turned into a guide. Upload the document that it was made from: ${ACCEPTED_FORMATS}.`,
    );
  }
  if (/\.(doc|odt|rtf|pages)$/i.test(fileName)) {
    return new SourceError('Open this file, save it as a Word file (.docx), and upload that.');
  }
  return new SourceError(`This kind of file can’t be read. Upload ${ACCEPTED_FORMATS}.`);
}

/** Word files are converted only where there is no Markdown, which they would usually repeat. */
function createCollection(allFiles) {
  const files = allFiles
    .filter((file) => !IGNORED_PATH.test(file.path))
    .sort((first, second) => naturalOrder.compare(first.path, second.path));
  const markdownFiles = files.filter((file) => MARKDOWN_PATH.test(file.path));
  const documents = markdownFiles.length > 0 ? markdownFiles : files.filter(isWordFile);
  if (documents.length === 0) {
    throw new SourceError(`There is no .md file or .docx file in it. Upload ${ACCEPTED_FORMATS}.`);
  }
  assertCountWithinLimit('documents', documents.length, GUIDE_LIMITS.sectionCount);
  return { documents, files };
}

async function openFile({ sourcePath, uploadName }) {
  const file = createDiskFile(sourcePath, uploadName ?? path.basename(sourcePath));
  assertSizeWithinLimit('The file is', await file.getSize(), GUIDE_LIMITS.uploadBytes);
  if (/\.zip$/i.test(file.path)) return createCollection(await listZipFiles(await file.read()));
  if (isWordFile(file)) return { documents: [file], files: [] };
  if (!MARKDOWN_PATH.test(file.path)) throw createUnsupportedError(file.path);
  const files = uploadName ? [] : await listDirectoryFiles(path.dirname(sourcePath));
  return { documents: [file], files };
}

/**
 * Lists the files of a directory, a zip, a Word file or a Markdown file.
 * @param {{ sourcePath: string, uploadName?: string }} input `uploadName` is the original name of
 *   an uploaded file, which cannot refer to the files beside `sourcePath`
 * @returns {Promise<Source>}
 * @throws {SourceError}
 */
export async function openSource(input) {
  const stats = await fs.stat(input.sourcePath).catch((cause) => {
    throw new SourceError(cause.message, { cause });
  });
  const source = stats.isDirectory()
    ? createCollection(await listDirectoryFiles(input.sourcePath))
    : await openFile(input);

  let textBytes = 0;
  for (const file of source.documents) textBytes += isWordFile(file) ? 0 : await file.getSize();
  assertSizeWithinLimit('The text is', textBytes, GUIDE_LIMITS.textBytes);
  return source;
}
