import { weakMapMemoize } from '@reduxjs/toolkit';

import { buildGuideIndex } from '@domain/guide-search/index.js';

import { getGuide } from '../storage/tables.js';

const buildIndex = weakMapMemoize((guide) => buildGuideIndex(guide?.sections ?? []));

/** Returns the search index of the phone's guide. It is built on first use, and never at launch. */
export function getGuideIndex(tables) {
  return buildIndex(getGuide(tables));
}
