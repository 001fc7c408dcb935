import { sumHeights } from './layout.js';

/**
 * @typedef {{ title: string, blocks: import('./layout.js').Block[], isKeptTogether?: boolean }} Section
 * @typedef {{ blocks: import('./layout.js').Block[], continuedTitle?: string }} Page
 */

// A taller block is split between pages, and starts wherever MIN_SPLIT_HEIGHT is free.
const MAX_UNBROKEN_HEIGHT = 240;
const MIN_SPLIT_HEIGHT = 80;

const isSplittable = (block) => Boolean(block.split) && block.height > MAX_UNBROKEN_HEIGHT;

/** Returns the height that must be free for `blocks[index]` to start on a page. */
function getOpeningHeight(blocks, index) {
  const block = blocks[index];
  if (!block) return 0;
  if (isSplittable(block)) return MIN_SPLIT_HEIGHT;
  return block.height + (block.isKeptWithNext ? getOpeningHeight(blocks, index + 1) : 0);
}

/**
 * @param {Section[]} sections
 * @returns {Page[]}
 */
export function paginateSections(sections, pageHeight) {
  const pages = [];
  let freeHeight = 0;

  function startPage(continuedTitle) {
    pages.push({ blocks: [], continuedTitle });
    freeHeight = pageHeight;
  }

  function placeBlock(block, title) {
    if (block.height > freeHeight && block.split) {
      const [firstPart, rest] = block.split(freeHeight);
      pages.at(-1).blocks.push(firstPart);
      startPage(title);
      placeBlock(rest, title);
    } else {
      pages.at(-1).blocks.push(block);
      freeHeight -= block.height;
    }
  }

  for (const { title, blocks, isKeptTogether } of sections) {
    const height = sumHeights(blocks);
    if (isKeptTogether && height > freeHeight && height <= pageHeight) startPage();
    blocks.forEach((block, index) => {
      if (getOpeningHeight(blocks, index) > freeHeight) startPage(index > 0 ? title : undefined);
      placeBlock(block, title);
    });
  }
  return pages;
}
