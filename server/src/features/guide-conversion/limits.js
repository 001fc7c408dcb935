const MEGABYTE = 1024 * 1024;

export const GUIDE_LIMITS = Object.freeze({
  /** The uploaded file. */
  uploadBytes: 100 * MEGABYTE,
  /** A zip's or a Word file's entries, inflated. Also the images as phones download them. */
  inflatedBytes: 250 * MEGABYTE,
  /** All Markdown files together, and all sections together. */
  textBytes: 10 * MEGABYTE,
  /** A Word file's XML, which is about ten times the size of its text. */
  wordXmlBytes: 30 * MEGABYTE,
  imageBytes: 25 * MEGABYTE,
  entryCount: 20_000,
  /** Of one Markdown file, and of all sections together. Also a Word file's paragraphs. */
  lineCount: 200_000,
  /** Of one Markdown file, as is `markCount`. */
  headingCount: 20_000,
  markCount: 1_000_000,
  sectionCount: 2000,
  /** The characters of one section's body. */
  sectionLength: 200_000,
  /** Of all sections together, as is `wordCount`: see `measureIndex`. */
  passageCount: 50_000,
  wordCount: 100_000,
  imageCount: 5000,
});
