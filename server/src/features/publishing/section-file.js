import { VFile } from 'vfile';
import { matter } from 'vfile-matter';
import { findDetachedExamples } from '../../../domain/guide-search/index.js';
import { inspectMarkdown } from '../../../domain/markdown-references.js';
import { getSchemaProblems } from './problems.js';
import { frontMatterSchema } from './schemas.js';
import { readTextFile } from './text-file.js';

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

  for (const { passage } of error ? [] : findDetachedExamples({ ...frontMatter, body: markdown })) {
    problems.push({ field: 'examples', message: `No passage contains "${passage}"` });
  }

  const addField = ({ lineNumber, ...item }) => ({
    ...item,
    field: `line ${lineNumber + lineOffset}`,
  });
  const body = inspectMarkdown(markdown);
  return {
    frontMatter,
    markdown,
    links: body.links.map(addField),
    images: body.images.map(addField),
    problems: [...problems, ...body.problems.map(addField)],
  };
}
