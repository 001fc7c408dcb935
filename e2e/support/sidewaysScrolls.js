/** Describes each of an office page, its tables and its tabs that is wider than its box. */
export function listSidewaysScrolls(page) {
  return page
    .locator('html, .table-scroll, .tabs')
    .evaluateAll((elements) =>
      elements
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
        .map(
          ({ className, scrollWidth, clientWidth }) =>
            `${className || 'The page'} is ${scrollWidth} px wide in a box of ${clientWidth} px`,
        ),
    );
}
