import { buildGuideIndex } from '../../domain/guide-search/index.js';
import { findGuideVersion, getGuide } from './queries.js';

/** Returns the search index of the newest guide, built once per version, or null with no guide. */
export async function findGuideIndex({ pool, guideIndexesByVersion }) {
  const version = await findGuideVersion(pool);
  if (version === null) {
    return null;
  }
  if (!guideIndexesByVersion.has(version)) {
    const { sections } = await getGuide(pool, version);
    guideIndexesByVersion.clear();
    guideIndexesByVersion.set(version, buildGuideIndex(sections));
  }
  return guideIndexesByVersion.get(version);
}
