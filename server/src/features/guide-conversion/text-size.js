/**
 * Measures the bodies of a whole guide. Its search index grows with both figures, because each
 * line can be a passage, and `GUIDE_LIMITS` keeps that index within a worker's heap.
 * @returns {{ textLength: number, lineCount: number }}
 */
export function measureText(sections) {
  return {
    textLength: sections.reduce((sum, { body }) => sum + body.length, 0),
    lineCount: sections.reduce((sum, { body }) => sum + body.split('\n').length, 0),
  };
}
