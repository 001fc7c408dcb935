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
 * @property {SourceFile[]} [visibleFiles] A zip's or a directory's files that are not hidden.
 */

const MARKDOWN_PATH = /\.(md|markdown|mdx)$/i;
const WORD_PATH = /\.docx$/i;
const SKIPPED_DIRECTORY = /(^|\/)(\.git|node_modules)$/;
const HIDDEN_PATH = /(^|\/)(\.|~\$|__MACOSX\/|node_modules\/)/;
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

/** Lists files breadth first, and stops once it has seen more entries than the limit. */
async function listDirectoryFiles(rootDirectory, readNames = fs.readdir) {
  const files = [];
  const entryPaths = await readNames(rootDirectory);
  for (const entryPath of entryPaths) {
    const filePath = path.join(rootDirectory, entryPath);
    const stats = await fs.stat(filePath).catch(() => null);
    if (stats?.isFile()) files.push(createDiskFile(filePath, entryPath));
    if (!stats?.isDirectory() || SKIPPED_DIRECTORY.test(entryPath)) continue;
    for (const name of await readNames(filePath)) entryPaths.push(`${entryPath}/${name}`);
    if (entryPaths.length > GUIDE_LIMITS.entryCount)
      return { files, entryCount: entryPaths.length };
  }
  return { files, entryCount: entryPaths.length };
}

async function openDirectory(directory) {
  const { files, entryCount } = await listDirectoryFiles(directory);
  assertCountWithinLimit('files', entryCount, GUIDE_LIMITS.entryCount);
  return createCollection(files);
}

/** A lone Markdown file can be in any directory, so one that is huge or unreadable is no error. */
async function listSiblingFiles(filePath) {
  const readNames = (directory) => fs.readdir(directory).catch(() => []);
  return (await listDirectoryFiles(path.dirname(filePath), readNames)).files;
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
function createCollection(files) {
  const visibleFiles = files
    .filter((file) => !HIDDEN_PATH.test(file.path))
    .sort((first, second) => naturalOrder.compare(first.path, second.path));
  const markdownFiles = visibleFiles.filter((file) => MARKDOWN_PATH.test(file.path));
  const documents = markdownFiles.length > 0 ? markdownFiles : visibleFiles.filter(isWordFile);
  if (documents.length === 0) {
    throw new SourceError(`There is no .md file or .docx file in it. Upload ${ACCEPTED_FORMATS}.`);
  }
  assertCountWithinLimit('documents', documents.length, GUIDE_LIMITS.sectionCount);
  return { documents, files, visibleFiles };
}

async function openFile({ sourcePath, uploadName }) {
  const file = createDiskFile(sourcePath, uploadName ?? path.basename(sourcePath));
  assertSizeWithinLimit('The file is', await file.getSize(), GUIDE_LIMITS.uploadBytes);
  if (/\.zip$/i.test(file.path)) return createCollection(await listZipFiles(await file.read()));
  if (isWordFile(file)) return { documents: [file], files: [] };
  if (!MARKDOWN_PATH.test(file.path)) throw createUnsupportedError(file.path);
  const files = uploadName ? [] : await listSiblingFiles(sourcePath);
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
  const source = await (stats.isDirectory() ? openDirectory(input.sourcePath) : openFile(input));

  let textBytes = 0;
  for (const file of source.documents) textBytes += isWordFile(file) ? 0 : await file.getSize();
  assertSizeWithinLimit('The text is', textBytes, GUIDE_LIMITS.textBytes);
  return source;
}
