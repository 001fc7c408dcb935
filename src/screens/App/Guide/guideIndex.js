import { weakMapMemoize } from '@reduxjs/toolkit';

import { buildGuideIndex } from '@domain/guide-search/index';

/** Returns the search index of `guide`. It is built on first use, so it never delays launch. */
export const getGuideIndex = weakMapMemoize((guide) => buildGuideIndex(guide.sections));
