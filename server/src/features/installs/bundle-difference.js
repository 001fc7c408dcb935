import { getFingerprint } from '../../infrastructure/fingerprint.js';

/** 72 bits in base64. The phone sends every digest with each pull, so they are kept short. */
const DIGEST_LENGTH = 12;
const PAGE_ITEM_COUNT = 20;

const getPageKey = (_item, index) => String(Math.floor(index / PAGE_ITEM_COUNT)).padStart(6, '0');

/**
 * The lists that grow with the install, and the key of each item's part. The phone joins a list's
 * parts in key order, so a key must never decrease along the list. Answers are sorted by device;
 * devices and photos by time, so a new one usually changes only the last page.
 */
const KEY_GETTERS = {
  answers: ({ deviceId }) => deviceId,
  devices: getPageKey,
  photos: getPageKey,
};

function splitField(field, value) {
  const getKey = KEY_GETTERS[field];
  if (!getKey || value.length === 0) return [{ field, key: null, content: value }];

  const parts = [];
  value.forEach((item, index) => {
    const key = getKey(item, index);
    if (parts.at(-1)?.key !== key) parts.push({ field, key, content: [] });
    parts.at(-1).content.push(item);
  });
  return parts;
}

function addDigest(part) {
  return { ...part, digest: getFingerprint(part).slice(0, DIGEST_LENGTH) };
}

/**
 * Returns the API's BundleDifference between the parts that a phone has and `bundle`. It depends on
 * content alone, not on revisions or on stored state, so it also holds after a restore.
 * @param {string[]} knownDigests the digests of the phone's parts
 */
export function getBundleDifference(bundle, knownDigests) {
  const parts = Object.entries(bundle)
    .flatMap(([field, value]) => splitField(field, value))
    .map(addDigest);
  const known = new Set(knownDigests);
  const current = new Set(parts.map(({ digest }) => digest));
  return {
    newParts: parts.filter(({ digest }) => !known.has(digest)),
    staleDigests: knownDigests.filter((digest) => !current.has(digest)),
  };
}
