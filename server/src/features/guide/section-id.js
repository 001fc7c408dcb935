import { createHash } from 'node:crypto';
import { MAX_ID_LENGTH } from './section-schema.js';

const HASH_LENGTH = 6;
const SECTION_LINK = /\]\(#([a-z0-9-]+)\)/g;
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

function getUnnumberedName({ chapter, title }) {
  const names = chapter === title ? [title] : [chapter, title];
  return names.map((name) => name.replace(LEADING_NUMBER, '')).join(' ');
}

/**
 * Derives a section's id from its chapter and title without their numbers, so that it survives
 * edits to the text, reordering and renumbering.
 * @param {{ chapter: string, title: string }} section
 * @param {(id: string) => boolean} isTaken
 */
export function createSectionId({ chapter, title }, isTaken) {
  const unnumberedName = getUnnumberedName({ chapter, title });
  let id = createSlug(unnumberedName);
  if (isTaken(id)) id = createSlug(chapter === title ? title : `${chapter} ${title}`);
  for (let number = 2; isTaken(id); number += 1) id = createSlug(`${unnumberedName} ${number}`);
  return id;
}

/** Points each link to a section at the id that `newIds` has for it. */
export function renameSectionLinks(body, newIds) {
  return body.replace(SECTION_LINK, (link, id) =>
    newIds.has(id) ? `](#${newIds.get(id)})` : link,
  );
}

/** The targets of links are left out, because they change with the headings. */
const getText = ({ body }) => body.replace(SECTION_LINK, ']');

/**
 * Gives each uploaded section the id of the previous section that it continues, so that surveys' links
 * and citations still open it. That is the one with its heading, or in a new edition of the whole
 * guide, the one with its text. An id that a section file states is left as it is.
 * @param {{ isNewEdition: boolean }} options
 */
export function keepSectionIds(sections, previousSections, { isNewEdition }) {
  const previousIds = new Set(previousSections.map(({ id }) => id));
  const usedIds = new Set(sections.map(({ id }) => id));
  const newSections = sections.filter(
    (section) =>
      !previousIds.has(section.id) && section.id === createSectionId(section, () => false),
  );
  const keptIds = new Map();
  for (const getKey of isNewEdition ? [getUnnumberedName, getText] : [getUnnumberedName]) {
    const idsByKey = new Map(previousSections.map((section) => [getKey(section), section.id]));
    for (const section of newSections) {
      const previousId = idsByKey.get(getKey(section));
      if (!previousId || usedIds.has(previousId) || keptIds.has(section.id)) continue;
      keptIds.set(section.id, previousId);
      usedIds.add(previousId);
    }
  }
  return sections.map((section) => ({
    ...section,
    id: keptIds.get(section.id) ?? section.id,
    body: renameSectionLinks(section.body, keptIds),
  }));
}
