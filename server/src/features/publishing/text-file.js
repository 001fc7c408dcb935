import fs from 'node:fs/promises';

/** Reads a UTF-8 file without its byte order mark, with LF line endings. */
export async function readTextFile(filePath) {
  const bytes = await fs.readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch (cause) {
    throw new Error('The file is not UTF-8. Save it with the UTF-8 encoding.', { cause });
  }
}
