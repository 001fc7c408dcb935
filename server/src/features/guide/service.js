import { buildGuideIndex } from '../../../domain/guide-search/index.js';
import { findGuide, findLatestGuideVersion } from './queries.js';

/** Returns the search index of the newest guide, built once per version, or null with no guide. */
export async function findGuideIndex({ pool, guideIndexesByVersion }) {
  const version = await findLatestGuideVersion(pool);
  if (version === null) {
    return null;
  }
  if (!guideIndexesByVersion.has(version)) {
    const { sections } = await findGuide(pool, version);
    guideIndexesByVersion.clear();
    guideIndexesByVersion.set(version, buildGuideIndex(sections));
  }
  return guideIndexesByVersion.get(version);
}
