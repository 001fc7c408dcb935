import fs from 'node:fs/promises';
import path from 'node:path';
import { replaceImageUrls } from '../../../domain/markdown-references.js';
import { renderGuideImage } from './guide-image.js';
import { assertNoProblems } from './problems.js';
import { parseSectionFile } from './section-file.js';

const REMOTE_URL = /^([a-z][a-z0-9+.-]*:|\/\/)/i;
const naturalOrder = new Intl.Collator('en', { numeric: true });

async function listSectionFiles(directory) {
  const relativePaths = await fs.readdir(directory, { recursive: true });
  const isHidden = (relativePath) => relativePath.split(path.sep).some((name) => name[0] === '.');
  const filePaths = relativePaths
    .filter((relativePath) => /\.md$/i.test(relativePath) && !isHidden(relativePath))
    .sort(naturalOrder.compare)
    .map((relativePath) => path.join(directory, relativePath));
  if (filePaths.length === 0) throw new Error('The directory has no .md file');
  return filePaths;
}

function resolveImagePath(directory, sectionPath, url) {
  if (REMOTE_URL.test(url)) {
    throw new Error(
      'A remote image is not available offline. Put the file in the guide directory.',
    );
  }
  const imagePath = path.resolve(path.dirname(sectionPath), decodeURIComponent(url));
  if (!imagePath.startsWith(path.resolve(directory) + path.sep)) {
    throw new Error('The file is outside the guide directory');
  }
  return imagePath;
}

/** Adds the rendered image, or the error that prevented it, to each of a file's references. */
function renderImages(directory, { file, images }) {
  return Promise.all(
    images.map(async (reference) => {
      try {
        const image = await renderGuideImage(resolveImagePath(directory, file, reference.url));
        return { ...reference, key: image.key, image };
      } catch (error) {
        return { ...reference, error };
      }
    }),
  );
}

function* findReferenceProblems({ file, frontMatter, links, images }, sourcesById) {
  const firstSource = sourcesById.get(frontMatter.id);
  if (frontMatter.id && firstSource.file !== file) {
    yield { field: 'id', message: `"${frontMatter.id}" is already the id of ${firstSource.file}` };
  }
  for (const { field, sectionId } of links) {
    if (!sourcesById.has(sectionId)) {
      yield { field, message: `The guide has no section "${sectionId}"` };
    }
  }
  for (const { field, url, error } of images) {
    if (error) {
      const reason = error.code === 'ENOENT' ? 'The file does not exist' : error.message;
      yield { field, message: `Image "${url}": ${reason}` };
    }
  }
}

function createSection({ frontMatter, markdown, images }) {
  const keys = images.map(({ key }) => key);
  const body = replaceImageUrls(markdown, keys).trim();
  return { ...frontMatter, body, imageKeys: [...new Set(keys)] };
}

/**
 * Parses a guide directory, renders its images and collects its problems. The sections and images
 * are complete only when it has none.
 * @returns {Promise<{ sections: object[], images: object[],
 *   problems: import('./problems.js').Problem[] }>}
 */
export async function inspectGuideDirectory(directory) {
  let filePaths;
  try {
    filePaths = await listSectionFiles(directory);
  } catch ({ message }) {
    return { sections: [], images: [], problems: [{ file: directory, message }] };
  }

  const sources = await Promise.all(
    filePaths.map(async (file) => {
      const source = { file, ...(await parseSectionFile(file)) };
      return { ...source, images: await renderImages(directory, source) };
    }),
  );
  // Reversed, so that the map holds the first file with each id.
  const sourcesById = new Map(
    sources.toReversed().map((source) => [source.frontMatter.id, source]),
  );
  const images = sources.flatMap((source) => source.images).flatMap(({ image }) => image ?? []);

  return {
    sections: sources.map(createSection),
    images: [...new Map(images.map((image) => [image.key, image])).values()],
    problems: sources.flatMap((source) =>
      [...source.problems, ...findReferenceProblems(source, sourcesById)].map((problem) => ({
        file: source.file,
        ...problem,
      })),
    ),
  };
}

/**
 * Returns a guide directory's sections in reading order, and its images with their `content`.
 * @throws {import('./problems.js').ContentError}
 */
export async function readGuideDirectory(directory) {
  const { sections, images, problems } = await inspectGuideDirectory(directory);
  assertNoProblems(problems);
  return { sections, images };
}
