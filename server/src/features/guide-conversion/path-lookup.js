import path from 'node:path/posix';
import querystring from 'node:querystring';

/** Authors on Windows and macOS never see a difference of case, separator or Unicode form. */
const foldPath = (filePath) => filePath.replaceAll('\\', '/').normalize('NFC').toLowerCase();

/**
 * Returns a function that finds the entry that a document's reference names, or undefined.
 * A reference that starts with `/` matches the end of a path, because a site's or a vault's root
 * can be any directory.
 * @template {{ path: string }} Entry
 * @param {Entry[]} entries
 * @returns {(documentPath: string, reference: string) => Entry | undefined}
 */
export function createPathLookup(entries) {
  const entriesByName = new Map();
  for (const entry of entries) {
    const name = path.basename(foldPath(entry.path));
    if (!entriesByName.has(name)) entriesByName.set(name, []);
    entriesByName.get(name).push(entry);
  }

  function findEntry(documentPath, reference) {
    const sameNameEntries = entriesByName.get(path.basename(foldPath(reference))) ?? [];
    const targetPath = path.join(path.dirname(documentPath), reference.replaceAll('\\', '/'));
    const match =
      sameNameEntries.find((entry) => entry.path === targetPath) ??
      sameNameEntries.find((entry) => foldPath(entry.path) === foldPath(targetPath));
    if (match || !reference.startsWith('/')) return match;
    const matches = sameNameEntries.filter((entry) =>
      foldPath(`/${entry.path}`).endsWith(foldPath(reference)),
    );
    return matches.length === 1 ? matches[0] : undefined;
  }

  // Unlike decodeURIComponent, querystring.unescape leaves a stray "%" as it is.
  return (documentPath, reference) =>
    findEntry(documentPath, querystring.unescape(reference.replace(/[?#].*/, ''))) ??
    findEntry(documentPath, reference);
}
