const SECTION_LINK_PREFIX = '#';

/** Returns the id of the section that a guide link opens, or null for any other link. */
export function getLinkedSectionId(href) {
  return href.startsWith(SECTION_LINK_PREFIX) ? href.slice(SECTION_LINK_PREFIX.length) : null;
}

/** Reports whether a guide link opens outside the app: a web page, an email or a call. */
export function isWebLink(href) {
  return /^(https?:\/\/|mailto:|tel:)\S/i.test(href);
}
