import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildPreview } from '../../e2e/support/previewBuild.js';
import { readGuide } from '../../server/src/features/publishing/index.js';
import { renderSampleImages } from '../seed/images.js';
import { resolveProjectPath } from '../support/paths.js';

export const GALLERY_DIRECTORY = resolveProjectPath('dist/gallery');

/** Returns the sample guide and images, which only Node can render, as JSON for the page. */
async function renderContent() {
  const [{ sections, images }, { photosById, signature }] = await Promise.all([
    readGuide(resolveProjectPath('dev/seed/guide')),
    renderSampleImages(),
  ]);
  const getJpegUri = (jpeg) => `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return {
    guide: { version: 1, sections, images: images.map(({ content, ...image }) => image) },
    guideImages: Object.fromEntries(
      images.map(({ key, content }) => [key, Buffer.from(content).toString('base64')]),
    ),
    photoUris: Object.fromEntries(
      Object.entries(photosById).map(([id, jpeg]) => [id, getJpegUri(jpeg)]),
    ),
    signatureBase64: signature.toString('base64'),
  };
}

/** Writes the gallery's page, bundle and content to GALLERY_DIRECTORY. */
export async function buildGallery() {
  const [content] = await Promise.all([
    renderContent(),
    buildPreview({ entryFile: 'dev/gallery/index.js', outputDirectory: GALLERY_DIRECTORY }),
  ]);
  await cp(resolveProjectPath('dev/gallery/public'), GALLERY_DIRECTORY, { recursive: true });
  await cp(
    resolveProjectPath('assets/splash-icon.png'),
    path.join(GALLERY_DIRECTORY, 'splash-icon.png'),
  );
  await writeFile(path.join(GALLERY_DIRECTORY, 'content.json'), JSON.stringify(content));
}
