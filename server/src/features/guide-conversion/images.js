import path from 'node:path/posix';
import querystring from 'node:querystring';
import { h } from 'hastscript';
import pMap from 'p-map';
import { findByTagName } from './hast.js';
import { GUIDE_LIMITS } from './limits.js';
import { createPathLookup } from './path-lookup.js';
import { renderGuideImage } from './render-image.js';
import { assertCountWithinLimit, assertSizeWithinLimit, SourceError } from './source-error.js';

// sharp shares libuv's four threads with the file writes of phones' uploads.
const RENDER_CONCURRENCY = 2;
const REMOTE_URL = /^(https?:)?\/\//i;
const DATA_URL = /^data:[^,]*?(;base64)?,/i;
const IMAGE_FILE_NAME = /^\S+\.(png|jpe?g|gif|webp|svg)$/i;

function createDataUrlFile(url) {
  const [prefix, base64Marker] = DATA_URL.exec(url);
  const data = querystring.unescape(url.slice(prefix.length));
  const content = Buffer.from(data, base64Marker ? 'base64' : 'utf8');
  return { getSize: async () => content.length, read: async () => content };
}

/** @returns {{ name: string, file?: import('./source-files.js').SourceFile, reason?: string }} */
function locateImage({ document }, { properties }, lookUpFile, hasFiles) {
  const { src = '', dataEmbedded, dataUndefinedLabel } = properties;
  const embeddedFile = document.embeddedImages[dataEmbedded];
  if (embeddedFile) return { name: properties.alt || src, file: embeddedFile };
  if (DATA_URL.test(src))
    return { name: properties.alt || 'embedded', file: createDataUrlFile(src) };
  if (dataUndefinedLabel) {
    const reason = `No line defines it, as "[${dataUndefinedLabel}]: picture.png" would.`;
    return { name: dataUndefinedLabel, reason };
  }
  const file = lookUpFile(document.path, src.trim());
  if (file) return { name: src, file };
  if (!hasFiles) return { name: src, reason: 'Upload a zip of the Markdown file and its images.' };
  const isOutside = path.join(path.dirname(document.path), src).startsWith('../');
  const reason = isOutside
    ? 'The file is outside the guide directory.'
    : 'The file does not exist.';
  return { name: src.replace(/^\//, ''), reason };
}

async function renderFile(file) {
  try {
    assertSizeWithinLimit('It is', await file.getSize(), GUIDE_LIMITS.imageBytes);
    return { image: await renderGuideImage(await file.read(), path.basename(file.path ?? '')) };
  } catch (error) {
    return { reason: error instanceof SourceError ? error.message : 'The file can’t be read.' };
  }
}

async function renderFiles(files, onProgress) {
  assertCountWithinLimit('images', files.length, GUIDE_LIMITS.imageCount);
  const resultsByFile = new Map();
  let totalBytes = 0;
  async function addResult(file) {
    const result = await renderFile(file);
    totalBytes += result.image?.bytes ?? 0;
    assertSizeWithinLimit('Together, the images are', totalBytes, GUIDE_LIMITS.inflatedBytes);
    resultsByFile.set(file, result);
    onProgress({ stage: 'images', doneCount: resultsByFile.size, totalCount: files.length });
  }
  await pMap(files, addResult, { concurrency: RENDER_CONCURRENCY });
  return resultsByFile;
}

/** Editors fill in a pasted picture's file name as its alt text, which would be a poor caption. */
function getDescription({ document }, { properties: { alt, title } }) {
  const description = (alt || title || '').replace(/\s+/g, ' ').trim();
  return IMAGE_FILE_NAME.test(description) && !document.isSectionFile ? '' : description;
}

function linkRemoteImage({ section, element }, report) {
  const { src, dataLine: line } = element.properties;
  report.addWarning(
    { file: section.document.path, line, field: section.title },
    `Image "${src}" is on the web, so it became a link. Add the file to show it offline.`,
  );
  const href = src.replace(/^\/\//, 'https://');
  Object.assign(element, h('a', { href }, getDescription(section, element) || 'Picture'));
}

/**
 * Renders the sections' images, and points each `<img>` at its key, in place.
 * @param {import('./outline.js').OutlineSection[]} sections
 * @returns {Promise<object[]>} the distinct images with their `content`, in order of first use
 */
export async function resolveImages(sections, { files, report, onProgress }) {
  const lookUpFile = createPathLookup(files);
  const references = [];
  for (const section of sections) {
    for (const element of section.blocks.flatMap((block) => findByTagName(block, 'img'))) {
      if (REMOTE_URL.test(element.properties.src)) linkRemoteImage({ section, element }, report);
      else
        references.push({
          section,
          element,
          ...locateImage(section, element, lookUpFile, files.length > 0),
        });
    }
  }
  const usedFiles = new Set(references.flatMap(({ file }) => file ?? []));
  const resultsByFile = await renderFiles([...usedFiles], onProgress);

  const imagesByKey = new Map();
  for (const reference of references) {
    const { section, element, name, file } = reference;
    const { image, reason } = resultsByFile.get(file) ?? reference;
    const alt = getDescription(section, element);
    if (!image) {
      report.addBrokenReference(section, element, `Image "${name}" was left out. ${reason}`);
      Object.assign(
        element,
        h('em', alt ? `Picture not available: ${alt}` : 'Picture not available'),
      );
      continue;
    }
    const { isAnimated, ...storedImage } = image;
    if (isAnimated) {
      const location = {
        file: section.document.path,
        line: element.properties.dataLine,
        field: section.title,
      };
      report.addWarning(location, `Image "${name}" is animated. Only its first frame is shown.`);
    }
    element.properties = { src: image.key, alt };
    imagesByKey.set(image.key, storedImage);
  }
  return [...imagesByKey.values()];
}
