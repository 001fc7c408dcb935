import { upgradeBundle } from './migration.js';
import { putRow } from './tables.js';

function parseDocument(text) {
  const content = JSON.parse(text);
  return content.install ? upgradeBundle(content) : content;
}

/** Reads JSON files, and skips an unreadable one: the server has a copy to download again. */
export async function readDocuments({ files }, paths) {
  const results = await Promise.allSettled(
    paths.map(async (path) => ({ id: path, content: parseDocument(await files.readText(path)) })),
  );
  return results
    .filter(({ status }) => status === 'fulfilled')
    .map(({ value }) => putRow('documents', value));
}
