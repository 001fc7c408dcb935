import path from 'node:path/posix';
import { GUIDE_LIMITS } from './limits.js';

/** The files in which Sphinx, MkDocs, mdBook, GitBook, Docsify and GitHub list a site's pages. */
const CONTENTS_PATH = /(^|\/)(mkdocs\.ya?ml|summary\.md|_sidebar\.md|index\.(rst|md)|readme\.md)$/i;
const INDEX_PATH = /(^|\/)(_?index|readme)\.\w+$/i;
const MAX_CANDIDATE_COUNT = 5;
/** A Markdown link's target, or the end of `page`, `Title <page.md>` and `- Title: page.md`. */
const PAGE_MENTION = /\]\(([^()#\s]{1,200})|(?<![^\s<'"])([^\s<>()'"]{1,200})[>'"]?[ \r]*$/gm;

const getDepth = (file) => file.path.split('/').length;
const removeExtension = (filePath) => filePath.replace(/\.(md|markdown|mdx)$/i, '');

/** Moves each index page ahead of the other documents of its directory. */
function moveIndexesFirst(documents) {
  const ordered = [];
  for (const document of documents) {
    const directoryPrefix = document.path.slice(0, document.path.lastIndexOf('/') + 1);
    const index = INDEX_PATH.test(document.path)
      ? ordered.findIndex((other) => other.path.startsWith(directoryPrefix))
      : -1;
    ordered.splice(index === -1 ? ordered.length : index, 0, document);
  }
  return ordered;
}

/** Returns the documents that `file` mentions, in order of first mention. */
async function listMentionedDocuments(file, documents) {
  if ((await file.getSize()) > GUIDE_LIMITS.textBytes) return [];
  const documentsByStem = new Map(
    documents.map((document) => [removeExtension(document.path), document]),
  );
  // MkDocs keeps its pages in docs/, beside its configuration.
  const directory = path.join(path.dirname(file.path), /\.ya?ml$/.test(file.path) ? 'docs' : '');
  const mentions = String(await file.read()).matchAll(PAGE_MENTION);
  const mentioned = Array.from(mentions, ([, linkTarget, lastWord]) =>
    documentsByStem.get(removeExtension(path.join(directory, linkTarget ?? lastWord))),
  );
  return [...new Set(mentioned.filter(Boolean))];
}

/**
 * Orders documents as the outermost file that lists most of them does. A home page stays first,
 * and the unlisted documents follow in order of path.
 * @template {{ path: string }} Document
 * @param {Document[]} documents in order of path
 * @param {import('./source-files.js').SourceFile[]} files
 * @returns {Promise<{ documents: Document[], contentsFile?: import('./source-files.js').SourceFile }>}
 */
export async function sortDocuments(documents, files) {
  const ordered = moveIndexesFirst(documents);
  const homePages = ordered.slice(0, 1).filter((document) => INDEX_PATH.test(document.path));
  const candidates = files
    .filter((file) => CONTENTS_PATH.test(file.path))
    .sort(
      (first, second) =>
        getDepth(first) - getDepth(second) ||
        INDEX_PATH.test(first.path) - INDEX_PATH.test(second.path),
    );

  for (const contentsFile of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const listed = await listMentionedDocuments(contentsFile, documents);
    if (listed.length * 2 > documents.length) {
      return { documents: [...new Set([...homePages, ...listed, ...ordered])], contentsFile };
    }
  }
  return { documents: ordered };
}
