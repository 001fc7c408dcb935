/** Splits `items` into consecutive arrays of at most `chunkLength`. */
export function splitIntoChunks(items, chunkLength) {
  return Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkLength, (chunkIndex + 1) * chunkLength),
  );
}
