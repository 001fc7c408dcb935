import { getSearchedTerms, getTerm, splitWords } from './terms.js';

// "How far", "how often" and "what size" ask for a quantity, which a passage can state without
// any word of the question: "60 m", "every 6 hours", "18 AWG".

const getTerms = (words) => words.split(' ').map(getTerm);

const LENGTH_UNITS = 'mm cm meter inch feet';
const TIME_UNITS = 'second minute hour day week month year';

/** Each quantity's adjectives (after "how"), nouns and units. */
const QUANTITIES = [
  ['far high close deep wide tall', 'distance height length clearance', LENGTH_UNITS],
  ['long', 'duration', `${LENGTH_UNITS} ${TIME_UNITS}`],
  ['often frequently soon', 'interval', TIME_UNITS],
  ['hot cold warm', 'temperature', 'celsius fahrenheit degree'],
  ['', 'volt', 'volt'],
  ['big large', 'size', `${LENGTH_UNITS} gauge amp va ton`],
].map((lists) => {
  const [adjectives, nouns, units] = lists.map(getTerms);
  return { adjectives, nouns, units };
});

const LIST_MARKER_PATTERN = /^\d+\. /gm;
const FREQUENCY_WORDS = ['once', 'twice', 'every'];

// The term of a number word, such as "three", is its digits.
const isNumber = (word) => FREQUENCY_WORDS.includes(word) || /^\d/.test(getTerm(word));

/**
 * Returns the terms that follow a number in `text`: the units and the counted nouns.
 * @param {string[]} textWords The result of `splitWords(text)`.
 */
export function findCountedTerms(text, textWords) {
  const unnumberedText = text.replace(LIST_MARKER_PATTERN, '');
  const words = unnumberedText === text ? textWords : splitWords(unnumberedText);
  const countedWords = words.flatMap((word, index) =>
    isNumber(word) ? words.slice(index + 1, index + 3) : [],
  );
  return getSearchedTerms(countedWords);
}

/** Returns the units that measure a noun such as "height", or none for any other term. */
export function getUnits(term) {
  return QUANTITIES.find(({ nouns }) => nouns.includes(term))?.units ?? [];
}

/**
 * Returns the quantity that a question asks for, or null.
 * @returns {{ term: string, units: string[] }|null} Empty `units` accept any number.
 */
export function findAskedQuantity(words) {
  const terms = words.map(getTerm);
  for (const [index, word] of words.entries()) {
    const [term, countedTerm] = terms.slice(index + 1);
    const phrase = `${word} ${words[index + 1]}`;
    if (phrase === 'how much') return { term, units: [] };
    if (phrase === 'how many' && countedTerm) return { term, units: [countedTerm] };
    const quantity = QUANTITIES.find(
      ({ adjectives, nouns }) =>
        (word === 'how' && adjectives.includes(term)) || (word === 'what' && nouns.includes(term)),
    );
    if (quantity) return { term, units: quantity.units };
  }
  return null;
}

/** Whether the passage states the quantity that the query asks for, if it asks for one. */
export function hasAskedQuantity({ quantity }, { countedTerms }) {
  if (!quantity) return true;
  return quantity.units.length === 0
    ? countedTerms.length > 0
    : quantity.units.some((unit) => countedTerms.includes(unit));
}
