import { defaultHandlers, toMdast } from 'hast-util-to-mdast';
import { gfmStrikethroughToMarkdown } from 'mdast-util-gfm-strikethrough';
import { gfmTableToMarkdown } from 'mdast-util-gfm-table';
import { toMarkdown } from 'mdast-util-to-markdown';
import { hasContent, isBlankText, isElement, replaceElements } from './hast.js';

const MARKDOWN_OPTIONS = {
  bullet: '-',
  rule: '-',
  resourceLink: true,
  extensions: [gfmTableToMarkdown({ tablePipeAlign: false }), gfmStrikethroughToMarkdown()],
};

/** A line break in a table cell is written as the character reference `&#xA;`. */
function convertCell(state, cell) {
  const node = defaultHandlers.td(state, cell);
  node.children = node.children.map((child) =>
    child.type === 'break' ? { type: 'text', value: '\n' } : child,
  );
  return node;
}

/** Markdown would show a break at either end of a block as a backslash. */
function trimBreaks(element) {
  const isContent = (node) => !isElement(node, 'br') && !isBlankText(node);
  const { children } = element;
  if (!children.some((node) => isElement(node, 'br'))) return element;
  const [start, end] = [children.findIndex(isContent), children.findLastIndex(isContent) + 1];
  element.children = start === -1 ? [] : children.slice(start, end);
  if (/^(p|li|h[1-6]|t[dh]|blockquote|div|d[dt])$/.test(element.tagName)) return element;
  return [...children.slice(0, Math.max(start, 0)), element, ...children.slice(end)];
}

function convertBlocks(blocks) {
  const root = { type: 'root', children: blocks };
  replaceElements(root, trimBreaks);
  const tree = toMdast(root, { handlers: { td: convertCell, th: convertCell } });
  return toMarkdown(tree, MARKDOWN_OPTIONS);
}

/** Groups blocks into runs to convert, and line ranges of the source to keep as written. */
function groupBlocks(blocks, lines) {
  const groups = [];
  for (const block of blocks) {
    const previous = groups.at(-1);
    const [start, end] = block.properties.dataSource?.split('-').map(Number) ?? [];
    if (!end) {
      if (previous?.blocks) previous.blocks.push(block);
      else groups.push({ blocks: [block] });
    } else if (previous?.end && lines.slice(previous.end, start).join('').trim() === '') {
      previous.end = end;
    } else {
      groups.push({ start, end });
    }
  }
  return groups;
}

/**
 * Returns a section's text as the Markdown that phones render.
 * @param {import('./outline.js').OutlineSection} section with its links and images resolved
 */
export function createSectionBody({ blocks, document: { lines } }) {
  const shownBlocks = blocks.filter((block) => isElement(block, 'hr') || hasContent(block));
  return groupBlocks(shownBlocks, lines)
    .map((group) =>
      group.blocks ? convertBlocks(group.blocks) : lines.slice(group.start, group.end).join('\n'),
    )
    .map((markdown) => markdown.trimEnd())
    .join('\n\n');
}
