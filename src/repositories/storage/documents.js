import { putRow } from './tables.js';

/** Reads JSON files, and skips an unreadable one: the server has a copy to download again. */
export async function readDocuments({ files }, paths) {
  const results = await Promise.allSettled(
    paths.map(async (path) => ({ id: path, content: JSON.parse(await files.readText(path)) })),
  );
  return results
    .filter(({ status }) => status === 'fulfilled')
    .map(({ value }) => putRow('documents', value));
}
