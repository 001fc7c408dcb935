import { parseIdentifier, removeSeparators } from '../../../domain/identifier.js';
import { findLatestTemplate } from '../templates/queries.js';
import { listRegistryEntries } from './queries.js';

/** Finds serials by their start, or by a whole label, which is read as the phone's scanner reads it. */
export async function searchRegistry(client, { search, ...position }) {
  const steps = (await findLatestTemplate(client))?.steps ?? [];
  const patterns = steps.filter((step) => step.isSerial).map((step) => step.pattern);
  const typedPrefix = parseIdentifier(search, null) ?? search.toUpperCase();
  const otherPrefixes = [
    removeSeparators(typedPrefix),
    ...patterns.map((pattern) => parseIdentifier(search, pattern)),
  ].filter(Boolean);
  return listRegistryEntries(client, [...new Set([typedPrefix, ...otherPrefixes])], position);
}
