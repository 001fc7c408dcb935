import { splitIntoChunks } from '../../infrastructure/chunks.js';

export const BATCH_ROW_COUNT = 1000;

/** Splits rows so that no statement and no turn of the event loop grows with the file. */
export function getBatches(rows) {
  return splitIntoChunks(rows, BATCH_ROW_COUNT);
}
