import { stringify } from 'yaml';
import yazl from 'yazl';
import { groupChapters } from '../guide/section-order.js';

function createSectionFile({ body, imageKeys, version, ...frontMatter }) {
  const markdown = imageKeys.reduce(
    (text, key) => text.replaceAll(`](${key})`, `](../images/${key})`),
    body,
  );
  return `---\n${stringify(frontMatter, { lineWidth: 0 })}---\n\n${markdown}\n`;
}

const formatOrdinal = (index) => String(index + 1).padStart(2, '0');

/**
 * Returns a stream of the guide as a zip of section files and images, which `import-guide` reads.
 * @param {{ sections: object[], images: { key: string }[] }} guide
 * @returns {import('node:stream').Readable}
 */
export function createGuideArchive({ mediaStore }, { sections, images }) {
  const zip = new yazl.ZipFile();
  zip.on('error', (error) => zip.outputStream.destroy(error));
  for (const [chapterIndex, chapter] of groupChapters(sections).entries()) {
    const name = chapter[0].chapter.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
    const directory = [formatOrdinal(chapterIndex), ...name].join('-');
    for (const [index, section] of chapter.entries()) {
      const filePath = `${directory}/${formatOrdinal(index)}-${section.id}.md`;
      // Compressing starts at once for every buffer, which would fill the thread pool.
      zip.addBuffer(Buffer.from(createSectionFile(section)), filePath, { compress: false });
    }
  }
  for (const { key } of images) {
    zip.addFile(mediaStore.getGuideImagePath(key), `images/${key}`, { compress: false });
  }
  zip.end();
  return zip.outputStream;
}
