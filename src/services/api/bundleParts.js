/**
 * @typedef {import('./schema').components['schemas']} Schemas
 *
 * @typedef {object} PartEntry where the content of one of the server's parts is in a bundle
 * @property {string} field
 * @property {string | null} key null when the part is the whole field
 * @property {string} digest
 * @property {[number, number]} [range] the start and end index in the field's list
 *
 * @typedef {Schemas['Bundle'] & { partIndex?: PartEntry[] }} IndexedBundle
 */

const getPartIndex = (bundle) => bundle?.partIndex ?? [];

/** @param {IndexedBundle | null} [bundle] one that release 1 stored has no index, so no digests */
export function listPartDigests(bundle) {
  return getPartIndex(bundle).map(({ digest }) => digest);
}

function splitBundle(bundle) {
  return getPartIndex(bundle).map(({ range, ...part }) => ({
    ...part,
    content: range ? bundle[part.field].slice(...range) : bundle[part.field],
  }));
}

/** Compares by code unit, as the API specifies. `localeCompare` would follow the phone's locale. */
function compareKeys(first, second) {
  const [firstKey, secondKey] = [first.key ?? '', second.key ?? ''];
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

function joinParts(parts) {
  const bundle = { partIndex: [] };
  for (const { content, ...entry } of [...parts].sort(compareKeys)) {
    if (entry.key === null) {
      bundle[entry.field] = content;
      bundle.partIndex.push(entry);
    } else {
      bundle[entry.field] ??= [];
      const list = bundle[entry.field];
      bundle.partIndex.push({ ...entry, range: [list.length, list.length + content.length] });
      list.push(...content);
    }
  }
  return bundle;
}

/**
 * Rebuilds the server's whole bundle. `previousBundle` is not modified.
 * @param {IndexedBundle | null | undefined} previousBundle the one whose digests were sent
 * @param {Schemas['BundleDifference']} difference
 * @returns {IndexedBundle}
 */
export function applyBundleDifference(previousBundle, { newParts, staleDigests }) {
  const stale = new Set(staleDigests);
  const keptParts = splitBundle(previousBundle).filter(({ digest }) => !stale.has(digest));
  return joinParts([...keptParts, ...newParts]);
}
