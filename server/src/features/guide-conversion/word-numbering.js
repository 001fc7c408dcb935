const LINKED_STYLE = /<w:pStyle w:val="([^"]*)"/;

/** Returns the ids of the styles that a numbering part links to a level that shows no number. */
export function listUnnumberedStyleIds(numberingXml) {
  return numberingXml
    .split('<w:lvl ')
    .filter((level) => level.includes('<w:numFmt w:val="none"'))
    .flatMap((level) => LINKED_STYLE.exec(level)?.[1] ?? []);
}

/**
 * Returns whether a heading of mammoth's document has an automatic number. mammoth also calls a
 * level with no number ordered, and LibreOffice links every heading style to one.
 */
export function hasNumberedHeading(document, unnumberedStyleIds) {
  return document.children.some(
    ({ styleId, styleName, numbering }) =>
      /^heading/i.test(styleName ?? styleId ?? '') &&
      numbering?.isOrdered &&
      !unnumberedStyleIds.includes(numbering.paragraphStyleId),
  );
}
