import { isEmailAddress } from '../accounts/email.js';

const MAX_QUOTED_LENGTH = 60;
const COUNT = /^\+?\d+([.,]0{1,2}|([.,]\d+)?E\+\d+)?$/i;

export const FORMAT_ADVICE = 'Format the column as Text and enter the original again.';

/** A cell that cannot be imported. The message is for the person who imports the file. */
export class CellError extends Error {}

/** Replaces control characters, which would break a message's line or drive the terminal. */
export function quoteCell(text) {
  const excerpt = text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{Cc}/gu, ' ');
  return text.length > MAX_QUOTED_LENGTH ? `“${excerpt}…”` : `“${excerpt}”`;
}

/** Removes the `'` prefix or the `="…"` wrapper that makes a spreadsheet keep a value as text. */
export function removeTextMarker(text) {
  return /^="(.*)"$/.exec(text)?.[1] ?? text.replace(/^'/, '');
}

/** Rejects the marks that a spreadsheet writes in place of a value that it could not keep. */
export function assertIntactText(text) {
  if (/^#(N\/A|NAME\?|REF!|VALUE!|DIV\/0!|NUM!|ERROR!|#{2,})$/.test(text)) {
    throw new CellError(`${quoteCell(text)} is a spreadsheet error. Type the value again.`);
  }
  if (/^\d([.,]\d+E[+-]?|E\+)\d+$/i.test(text)) {
    throw new CellError(
      `A spreadsheet turned this into the number ${text}, which loses digits. ${FORMAT_ADVICE}`,
    );
  }
}

/** @returns {string | null} `null` for an empty cell */
export function parseTextCell(text, { maxLength, isMultiline = false }) {
  assertIntactText(text);
  const printableText = text.replace(/[^\P{Cc}\s]/gu, '');
  const value = isMultiline ? printableText : printableText.replace(/\s+/g, ' ');
  if (value.length > maxLength) {
    throw new CellError(`This has ${value.length} characters. Shorten it to ${maxLength}.`);
  }
  return value || null;
}

/** An empty cell and a dash mean none. `1.000` is rejected: it is one or a thousand by locale. */
export function parseCountCell(cellText) {
  const text = cellText.normalize('NFKC');
  if (/^\p{Pd}?$/u.test(text)) return 0;
  const count = COUNT.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!Number.isInteger(count)) {
    throw new CellError(`${quoteCell(cellText)} is not a number of devices. Write a whole number.`);
  }
  return count;
}

/** Accepts `Name <address>`, as mail programs copy it. */
export function parseEmailCell(text) {
  assertIntactText(text);
  const email = (/<(.*)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/i, '').toLowerCase();
  if (!isEmailAddress(email)) throw new CellError(`${quoteCell(text)} is not an email address.`);
  return email;
}

/** Removes the apostrophes with which an export keeps text from being a number or a formula. */
export function unescapeExportedText(text) {
  return text
    .replace(/^'(?=[\d.,]+(E[+-]?\d+)?$)/i, '')
    .replace(/(^|[;\t\n])'(?=[ "]*[=+\-@＝＋－＠])/g, '$1');
}
