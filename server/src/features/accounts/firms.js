import { normalizeText } from '../../../domain/text.js';
import { listFirms } from './list-queries.js';

/**
 * Returns a function that maps a firm's name to the spelling that accounts already have, so that one
 * firm has one name. A new firm keeps the first spelling that the function is given.
 * @param {string} [excludedAccountId] an account whose own spelling may change
 * @returns {Promise<(firm: string | null) => string | null>}
 */
export async function createFirmResolver(client, excludedAccountId) {
  const firms = await listFirms(client, excludedAccountId);
  const firmsByKey = new Map(firms.map((firm) => [normalizeText(firm), firm]));
  return function resolveFirm(firm) {
    if (!firm) return null;
    const key = normalizeText(firm);
    if (!firmsByKey.has(key)) firmsByKey.set(key, firm);
    return firmsByKey.get(key);
  };
}
