import { SourceError } from './source-error.js';

/**
 * Decodes a UTF-8 file without its byte order mark, with LF line endings.
 * @throws {SourceError}
 */
export function decodeText(content) {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch (cause) {
    throw new SourceError('The file is not UTF-8. Save it with the UTF-8 encoding.', { cause });
  }
  if (text.includes('\0')) {
    throw new SourceError('The file is not text. Save it with the UTF-8 encoding.');
  }
  return text.replace(/\r\n?/g, '\n');
}
