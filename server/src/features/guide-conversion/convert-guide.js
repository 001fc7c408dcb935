import path from 'node:path/posix';
import { findDetachedExamples } from '../../../domain/guide-search/index.js';
import { createSectionId } from '../guide/section-id.js';
import { documentFieldsSchema, frontMatterSchema } from '../guide/section-schema.js';
import { readDocument } from './documents.js';
import { findByTagName, hasContent } from './hast.js';
import { resolveImages } from './images.js';
import { listIndexSizeProblems, measureIndex } from './index-size.js';
import { GUIDE_LIMITS } from './limits.js';
import { resolveLinks } from './links.js';
import { splitDocument } from './outline.js';
import { sortDocuments } from './reading-order.js';
import { createReport } from './report.js';
import { createSectionBody } from './section-body.js';
import { assertCountWithinLimit, assertSizeWithinLimit, SourceError } from './source-error.js';
import { openSource } from './source-files.js';
import { measureText } from './text-size.js';

const OTHER_DOCUMENT_PATH = /\.(pdf|docx?|odt|rtf|rst|adoc|html?|txt)$/i;

/** Runs `operation`, and reports a SourceError as a problem of `file`. */
async function reportSourceErrors(report, file, operation) {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    report.addProblem({ file, line: error.line }, error.message);
    return null;
  }
}

async function readDocuments(source, report, onProgress) {
  const documents = [];
  for (const [index, file] of source.documents.entries()) {
    onProgress({ stage: 'documents', doneCount: index, totalCount: source.documents.length });
    documents.push(await reportSourceErrors(report, file.path, () => readDocument(file, report)));
  }
  return documents.filter(Boolean);
}

/** Section files are in order of path. Other documents follow their table of contents. */
async function orderDocuments(documents, source, report) {
  if (!source.visibleFiles || documents.every(({ isSectionFile }) => isSectionFile))
    return documents;

  const { documents: sortedDocuments, contentsFile } = await sortDocuments(
    documents,
    source.visibleFiles,
  );
  for (const file of source.visibleFiles) {
    if (
      OTHER_DOCUMENT_PATH.test(file.path) &&
      file !== contentsFile &&
      !source.documents.includes(file)
    ) {
      report.addWarning({ file: file.path }, 'This file is not Markdown, so it was left out.');
    }
  }
  return sortedDocuments;
}

/** Returns the valid front matter, or undefined. */
function parseFrontMatter(schema, document, report) {
  const { data, error } = schema.safeParse(document.frontMatter);
  for (const { path: fieldPath, message } of error?.issues ?? []) {
    report.addProblem({ file: document.path, field: fieldPath.join('.') }, message);
  }
  return data;
}

function createDeclaredSection(document, report) {
  const frontMatter = parseFrontMatter(frontMatterSchema, document, report);
  if (!document.blocks.some(hasContent)) {
    report.addProblem({ file: document.path }, 'The section has no text.');
  }
  const { id, title, chapter, ...fields } = frontMatter ?? { id: document.frontMatter.id };
  return { id, title, chapter, fields, document, headings: [], blocks: document.blocks };
}

function listSections(documents, report) {
  const directories = documents.map((document) => path.dirname(document.path));
  // A directory that holds every document names the guide, not a chapter.
  const isChapterDirectory = (directory) =>
    directory !== '.' && !directories.every((other) => `${other}/`.startsWith(`${directory}/`));

  return documents.flatMap((document, index) => {
    if (document.isSectionFile) return createDeclaredSection(document, report);
    const directory = directories[index];
    const sections = splitDocument(document, {
      isOnlyDocument: documents.length === 1,
      directoryName: isChapterDirectory(directory) ? path.basename(directory) : undefined,
    });
    if (sections.length === 0) {
      report.addWarning(
        { file: document.path },
        'There is no text to read, so the file was left out.',
      );
    }
    const fields = parseFrontMatter(documentFieldsSchema, document, report);
    return sections.map((section) => ({ ...section, fields }));
  });
}

function assignIds(sections, report) {
  const pathsById = new Map();
  for (const { id, document } of sections.filter((section) => section.document.isSectionFile)) {
    if (pathsById.has(id)) {
      const message = `"${id}" is already the id of ${pathsById.get(id)}`;
      report.addProblem({ file: document.path, field: 'id' }, message);
    } else {
      pathsById.set(id, document.path);
    }
  }
  for (const section of sections.filter(({ document }) => !document.isSectionFile)) {
    section.id = createSectionId(section, (id) => pathsById.has(id));
    pathsById.set(section.id, section.document.path);
  }
}

function createGuideSection(section, report) {
  const { id, title, chapter, fields, blocks, document } = section;
  const images = blocks.flatMap((block) => findByTagName(block, 'img'));
  const imageKeys = [...new Set(images.map(({ properties }) => properties.src))];
  const guideSection = {
    id,
    title,
    chapter,
    ...fields,
    body: createSectionBody(section),
    imageKeys,
  };
  for (const { passage } of guideSection.examples ? findDetachedExamples(guideSection) : []) {
    report.addProblem(
      { file: document.path, field: 'examples' },
      `No passage contains "${passage}"`,
    );
  }
  return guideSection;
}

/** Repeated cells and reference links can make the result far longer than its source. */
function assertGuideWithinLimits(sections) {
  const { textLength, lineCount } = measureText(sections);
  const textSubject = 'With each table’s headings counted once for every row, the text is';
  assertSizeWithinLimit(textSubject, textLength, GUIDE_LIMITS.textBytes);
  assertCountWithinLimit('lines', lineCount, GUIDE_LIMITS.lineCount);
  const longSection = sections.find(({ body }) => body.length > GUIDE_LIMITS.sectionLength);
  if (longSection) {
    throw new SourceError(
      `The section “${longSection.title}” has more than ${GUIDE_LIMITS.sectionLength.toLocaleString('en')} characters. Split it with headings of its own level.`,
    );
  }
  const problems = listIndexSizeProblems(measureIndex(sections));
  if (problems.length > 0) throw new SourceError(problems.join(' '));
}

async function convertSource(input, report, onProgress) {
  const source = await openSource(input);
  const documents = await readDocuments(source, report, onProgress);
  const sections = listSections(await orderDocuments(documents, source, report), report);
  if (sections.length === 0 && documents.length > 0)
    throw new SourceError('There is no text in it.');
  assertCountWithinLimit('sections', sections.length, GUIDE_LIMITS.sectionCount);

  assignIds(sections, report);
  resolveLinks(sections, report);
  const images = await resolveImages(sections, { files: source.files, report, onProgress });
  const guideSections = sections.map((section) => createGuideSection(section, report));
  assertGuideWithinLimits(guideSections);
  return { sections: guideSections, images };
}

/**
 * Converts a directory, a zip, a Word file or a Markdown file to guide sections and images. They
 * are complete only when there is no problem. This is slow: a server runs it in a worker.
 * @param {{ sourcePath: string, uploadName?: string }} input see `openSource`
 * @param {(progress: { stage: 'documents' | 'images', doneCount: number, totalCount: number }) => void} [onProgress]
 * @returns {Promise<{ sections: object[], images: object[],
 *   problems: import('./report.js').Message[], warnings: import('./report.js').Message[] }>}
 */
export async function convertGuide(input, onProgress = () => {}) {
  const report = createReport();
  const guide = await reportSourceErrors(report, input.uploadName ?? input.sourcePath, () =>
    convertSource(input, report, onProgress),
  );
  return { sections: [], images: [], ...guide, ...report.getMessages() };
}
