import { formatMegabytes } from '../../infrastructure/text-format.js';

/** Refuses a source file. The message is for the person who supplied it. */
export class SourceError extends Error {
  /** @param {{ line?: number, cause?: unknown }} [options] */
  constructor(message, { line, cause } = {}) {
    super(message, { cause });
    this.name = 'SourceError';
    this.line = line;
  }
}

/** @param {string} subject the start of the message, such as "The file is" */
export function assertSizeWithinLimit(subject, bytes, maxBytes) {
  if (bytes > maxBytes) {
    throw new SourceError(`${subject} larger than the limit of ${formatMegabytes(maxBytes)}.`);
  }
}

/** @param {string} pluralNoun what is counted, such as "sections" */
export function assertCountWithinLimit(pluralNoun, count, maxCount) {
  if (count > maxCount) {
    throw new SourceError(`There are more than ${maxCount.toLocaleString('en')} ${pluralNoun}.`);
  }
}
