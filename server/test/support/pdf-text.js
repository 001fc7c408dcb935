import { extractText } from 'unpdf';

/** Returns a PDF's text on one line, with single spaces. */
export async function readPdfText(content) {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
