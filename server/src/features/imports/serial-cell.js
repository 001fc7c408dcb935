import { parseIdentifier } from '../../../domain/identifier.js';
import { LIMITS } from '../../../domain/limits.js';
import {
  assertIntactText,
  CellError,
  FORMAT_ADVICE,
  parseTextCell,
  quoteCell,
  removeTextMarker,
} from './cell.js';

const MAX_LOST_ZERO_COUNT = 16;
const DIGITS = /^\d+$/;
const DECIMAL_NUMBER = /^\d+[.,]\d{1,2}$/;
// A spreadsheet keeps 15 significant digits and writes zeros for the rest.
const ROUNDED_NUMBER = /^[1-9]\d{14}0+$/;

function matchesWithLeadingZeros(text, pattern) {
  if (!DIGITS.test(text)) return false;
  for (let zeroCount = 1; zeroCount <= MAX_LOST_ZERO_COUNT; zeroCount += 1) {
    if (parseIdentifier('0'.repeat(zeroCount) + text, pattern)) return true;
  }
  return false;
}

/**
 * Returns a serial cell's text, unless a spreadsheet has rewritten it as a number. This must run
 * before `parseIdentifier`, which drops dots and would read `1.23456789E11` as a hex serial.
 * @throws {CellError}
 */
export function parseSerialCell(cellText) {
  const text = removeTextMarker(cellText);
  assertIntactText(text);
  if (DECIMAL_NUMBER.test(text)) {
    throw new CellError(`A spreadsheet turned this into the number ${text}. ${FORMAT_ADVICE}`);
  }
  return parseTextCell(text, { maxLength: LIMITS.identifierLength }) ?? '';
}

/**
 * Normalizes a serial as the phone does, so that the two match at commissioning.
 * @param {string} text
 * @param {{ pattern: string | null, formatHint: string | null }} serialStep
 * @returns {{ serial?: string, error?: string, warning?: string }}
 */
export function checkSerial(text, { pattern, formatHint }) {
  const serial = parseIdentifier(text, pattern);
  if (serial === null && matchesWithLeadingZeros(text, pattern)) {
    return {
      error: `${quoteCell(text)} is too short. A spreadsheet probably removed its leading zeros. ${FORMAT_ADVICE}`,
    };
  }
  if (serial === null) {
    return {
      error: `${quoteCell(text)} is not a serial of this equipment type. Expected: ${formatHint ?? pattern}.`,
    };
  }
  if (ROUNDED_NUMBER.test(text)) {
    return {
      serial,
      warning: `${quoteCell(text)} may have been rounded: spreadsheets keep only 15 digits. Compare it with the original.`,
    };
  }
  if (/^[1-9]\d*$/.test(text) && parseIdentifier(`0${text}`, pattern)) {
    return {
      serial,
      warning: `${quoteCell(text)} may have lost leading zeros in a spreadsheet. Compare it with the original.`,
    };
  }
  return { serial };
}
