import { buildGuideIndex } from '@domain/guide-search/index';

const indexesByGuide = new WeakMap();

/** Returns the search index of `guide`. It is built on first use, so it never delays launch. */
export function getGuideIndex(guide) {
  if (!indexesByGuide.has(guide)) indexesByGuide.set(guide, buildGuideIndex(guide.sections));
  return indexesByGuide.get(guide);
}
