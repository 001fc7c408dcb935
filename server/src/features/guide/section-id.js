import { createHash } from 'node:crypto';
import { MAX_ID_LENGTH } from './section-schema.js';

const HASH_LENGTH = 6;
const LEADING_NUMBER = /^(?:(?:chapter|section|step) +)?\d+(?:\.\d+)*[.):]? +(?=\S)/i;

/** A hash of `text` keeps the slug distinct where letters or length had to be dropped. */
function createSlug(text) {
  const letters = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
  const slug = (letters.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
  const isComplete =
    slug !== '' && slug.length <= MAX_ID_LENGTH && !/[^\P{L}a-z]/u.test(letters.toLowerCase());
  if (isComplete) return slug;
  const hash = createHash('sha256').update(text).digest('hex').slice(0, HASH_LENGTH);
  const prefix = slug.slice(0, MAX_ID_LENGTH - HASH_LENGTH - 1).replace(/-$/, '');
  return prefix ? `${prefix}-${hash}` : hash;
}

/**
 * Derives a section's id from its chapter and title without their numbers, so that it survives
 * edits to the text, reordering and renumbering.
 * @param {{ chapter: string, title: string }} section
 * @param {(id: string) => boolean} isTaken
 */
export function createSectionId({ chapter, title }, isTaken) {
  const names = chapter === title ? [title] : [chapter, title];
  const unnumberedName = names.map((name) => name.replace(LEADING_NUMBER, '')).join(' ');
  let id = createSlug(unnumberedName);
  if (isTaken(id)) id = createSlug(names.join(' '));
  for (let number = 2; isTaken(id); number += 1) id = createSlug(`${unnumberedName} ${number}`);
  return id;
}
