/** In points. */
export const PAPER_SIZES = Object.freeze({
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
});
