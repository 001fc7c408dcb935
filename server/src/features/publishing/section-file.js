import { fromMarkdown } from 'mdast-util-from-markdown';
import { visit } from 'unist-util-visit';
import { VFile } from 'vfile';
import { matter } from 'vfile-matter';
import { getSchemaProblems } from './problems.js';
import { frontMatterSchema } from './schemas.js';
import { readTextFile } from './text-file.js';

function findSyntaxError(node) {
  if (node.type === 'html') return 'HTML is not supported. Use Markdown.';
  if (node.type === 'definition') return 'Write links and images inline, as [text](target).';
  if (node.type === 'image' && !node.alt.trim()) return `Image "${node.url}" needs alt text`;
  if (node.type === 'link' && !node.url.startsWith('#')) {
    return `Expected a link to a section, as #section-id, received "${node.url}"`;
  }
  return null;
}

async function splitFrontMatter(filePath) {
  const text = await readTextFile(filePath);
  const file = new VFile(text);
  matter(file, { strip: true });
  const markdown = String(file);
  const lineOffset = text.split('\n').length - markdown.split('\n').length;
  return { frontMatter: file.data.matter, markdown, lineOffset };
}

/**
 * Parses one Markdown file. `links` and `images` are its references, which the caller resolves;
 * each has the `field` (a line number) to report a problem with.
 */
export async function parseSectionFile(filePath) {
  let parts;
  try {
    parts = await splitFrontMatter(filePath);
  } catch ({ message }) {
    const problems = [{ message: message.split('\n')[0] }];
    return { frontMatter: {}, markdown: '', links: [], images: [], problems };
  }

  const { markdown, lineOffset } = parts;
  const { data: frontMatter = parts.frontMatter, error } = frontMatterSchema.safeParse(
    parts.frontMatter,
  );
  const problems = error ? getSchemaProblems(error) : [];
  if (markdown.trim() === '') problems.push({ message: 'The section has no text' });

  const links = [];
  const images = [];
  visit(fromMarkdown(markdown), (node) => {
    const { type, url, alt, position } = node;
    const field = `line ${position.start.line + lineOffset}`;
    const message = findSyntaxError(node);
    if (message) problems.push({ field, message });
    else if (type === 'link') links.push({ field, sectionId: url.slice(1) });
    else if (type === 'image') images.push({ field, url, alt, position });
  });
  return { frontMatter, markdown, links, images, problems };
}

/**
 * Returns `markdown` with each image's path replaced by its key.
 * @param {{ alt: string, key: string, position: object }[]} images in document order
 */
export function replaceImagePaths(markdown, images) {
  let body = markdown;
  // Replacing from the end keeps the earlier offsets valid.
  for (const { alt, key, position } of images.toReversed()) {
    const escapedAlt = alt.replace(/[\\[\]|]/g, '\\$&').replaceAll('\n', ' ');
    const before = body.slice(0, position.start.offset);
    body = `${before}![${escapedAlt}](${key})${body.slice(position.end.offset)}`;
  }
  return body;
}
