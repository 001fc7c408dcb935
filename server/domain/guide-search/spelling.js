import { findOccurrences } from './bm25.js';
import { getBigrams, getTerm, isStopWord } from './terms.js';

// A correction is one edit, and never changes the first letter. Short words differ from other real
// words by one edit ("brake", "break"), so they accept fewer kinds of edit than long ones.
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;
const MIN_LENGTH_FOR_INSERTION = 5;
const MIN_LENGTH_FOR_SUBSTITUTION = 7;

function getSectionCount(guideIndex, word) {
  return guideIndex.sectionCounts.get(getTerm(word)) ?? 0;
}

function getTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function isLikelyTypo(word, candidate) {
  // "wher" is "where".
  const isTruncatedStopWord = isStopWord(candidate) && candidate.length > word.length;
  if (isTruncatedStopWord && word.length > MIN_WORD_LENGTH) return true;
  const minLength =
    candidate.length === word.length ? MIN_LENGTH_FOR_SUBSTITUTION : MIN_LENGTH_FOR_INSERTION;
  return word.length >= minLength;
}

function findCorrection(guideIndex, word) {
  const candidates = [
    ...getTranspositions(word).filter((candidate) => guideIndex.words.has(candidate)),
    ...[...guideIndex.words.fuzzyGet(word, 1).keys()].filter((candidate) =>
      isLikelyTypo(word, candidate),
    ),
  ];
  return candidates
    .filter((candidate) => candidate[0] === word[0])
    .sort(
      (first, second) => getSectionCount(guideIndex, second) - getSectionCount(guideIndex, first),
    )[0];
}

function hasPhrase(guideIndex, words) {
  const [bigram] = getBigrams(words.map(getTerm));
  return findOccurrences(guideIndex, 'bigrams', bigram).length > 0;
}

/** Splits "heatpump" when the guide writes "heat pump". */
function splitCompound(guideIndex, word) {
  return Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)]).find(
    (parts) => parts.every((part) => part.length > 1) && hasPhrase(guideIndex, parts),
  );
}

/** Joins "dead band" when the guide writes "deadband". */
function joinCompounds(guideIndex, words) {
  const result = [];
  for (const word of words) {
    const pair = [result.at(-1) ?? '', word];
    const isCompound =
      pair.every((part) => part.length > 1 && !/\d/.test(part)) &&
      getSectionCount(guideIndex, pair.join('')) > 0 &&
      !hasPhrase(guideIndex, pair);
    if (isCompound) result[result.length - 1] += word;
    else result.push(word);
  }
  return result;
}

function correctWord(guideIndex, word) {
  const hasCorrectableLength = word.length >= MIN_WORD_LENGTH && word.length <= MAX_WORD_LENGTH;
  if (guideIndex.words.has(word) || !hasCorrectableLength || /\d/.test(word)) return word;
  return splitCompound(guideIndex, word) ?? findCorrection(guideIndex, word) ?? word;
}

/**
 * Returns `words` in the guide's spelling. A word with a digit is never changed: E05 is not a typo
 * of E04.
 */
export function correctSpelling(guideIndex, words) {
  return joinCompounds(guideIndex, words).flatMap((word) => correctWord(guideIndex, word));
}
