import { weakMapMemoize } from '@reduxjs/toolkit';

import { splitPassages } from '@domain/guide-search/index';

const getPassages = weakMapMemoize((section) => splitPassages(section.body));

/**
 * Returns the params of `GuideSection` for a quotation. They hold its text and not its index,
 * because the guide can be replaced between the quotation and the tap.
 * @param {import('@domain/conversation').Quote} quote
 */
export function getQuoteParams({ sectionId, text }) {
  return { sectionId, quotedText: text };
}

/** Returns the passage of the quoted section that still has the quoted text, or null. */
export function findQuotedPassage(guide, { sectionId, text }) {
  const section = guide?.sections.find(({ id }) => id === sectionId);
  const passages = section ? getPassages(section) : [];
  const passageIndex = passages.findIndex((passage) => passage.text === text);
  return passageIndex === -1 ? null : { passageIndex, passage: passages[passageIndex] };
}
