import path from 'node:path/posix';
import querystring from 'node:querystring';
import { isWebLink } from '../../../domain/guide-links.js';
import { findByTagName, findElements, getHeadingLevel, getText, hasContent } from './hast.js';
import { createPathLookup } from './path-lookup.js';

const URL_SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const PAGE_SUFFIXES = ['', '.md', '.mdx', '/index.md', '/README.md'];

/** Sites differ in the punctuation that they keep in a heading's anchor, so none is compared. */
function foldAnchor(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listAnchors(section) {
  const nodes = [...section.headings, ...section.blocks];
  return nodes.flatMap((node) =>
    findElements(node, () => true).flatMap((element) => {
      const { id, name } = element.properties;
      return [id, name, getHeadingLevel(element) && getText(element)].filter(Boolean).map(String);
    }),
  );
}

/** Returns `{ path, firstSectionId, sectionIdsByAnchor }` for each document. */
function indexPages(sections) {
  const pagesByDocument = new Map();
  for (const section of sections) {
    const { document, id } = section;
    if (!pagesByDocument.has(document)) {
      const page = { path: document.path, firstSectionId: id, sectionIdsByAnchor: new Map() };
      pagesByDocument.set(document, { ...page, repeatCounts: new Map() });
    }
    const { sectionIdsByAnchor, repeatCounts } = pagesByDocument.get(document);
    for (const anchor of listAnchors(section).map(foldAnchor)) {
      // The second "Wiring" heading of a page is `#wiring-1`.
      const repeatCount = repeatCounts.get(anchor) ?? 0;
      repeatCounts.set(anchor, repeatCount + 1);
      sectionIdsByAnchor.set(anchor + (repeatCount || ''), id);
    }
  }
  return pagesByDocument;
}

function createTargetResolver(sections) {
  const pagesByDocument = indexPages(sections);
  const sectionIds = new Set(sections.map(({ id }) => id));
  const lookUpPage = createPathLookup([...pagesByDocument.values()]);

  function findPage(document, reference) {
    if (reference === '') return pagesByDocument.get(document);
    const stem = reference.replace(/(\.html?|\/)$/, '');
    // A site that serves `page.md` as `page/` resolves links from one level deeper.
    const origins = [document.path, path.join(document.path, 'index')];
    return origins
      .flatMap((origin) => PAGE_SUFFIXES.map((suffix) => lookUpPage(origin, stem + suffix)))
      .find(Boolean);
  }

  /** @returns {{ sectionId?: string, message?: string }} both, for a link that is approximate */
  return (document, href) => {
    const [reference, fragment = ''] = href.split('#');
    const page = findPage(document, reference);
    if (!page)
      return { message: `The link to "${href}" leads outside the guide. Only its text is kept.` };

    const anchorSectionId = page.sectionIdsByAnchor.get(foldAnchor(querystring.unescape(fragment)));
    const namedSectionId = reference === '' && sectionIds.has(fragment) ? fragment : undefined;
    const sectionId = document.isSectionFile
      ? (namedSectionId ?? anchorSectionId)
      : (anchorSectionId ?? namedSectionId);
    if (sectionId || fragment === '') return { sectionId: sectionId ?? page.firstSectionId };
    if (reference === '') return { message: `The guide has no section "${fragment}".` };
    const message = `${page.path} has no heading "${fragment}", so the link opens its first section.`;
    return { sectionId: page.firstSectionId, message };
  };
}

/** Returns the link's target in the published guide, or null to keep only its content. */
function resolveLink(link, section, resolveTarget, report) {
  const { href: target, dataLine: line } = link.properties;
  if (target === undefined || !hasContent(link)) return null;
  const href = target
    .trim()
    .replace(/^\/\//, 'https://')
    .replace(/^www\./, 'https://www.');
  if (isWebLink(href)) return href;
  // A link from a picture to its full-size file has no use: a tap enlarges every picture.
  if (getText(link) === '') return null;
  if (URL_SCHEME.test(href)) {
    const location = { file: section.document.path, line, field: section.title };
    report.addWarning(location, `The link to "${href}" can’t be opened. Only its text is kept.`);
    return null;
  }
  const { sectionId, message } = resolveTarget(section.document, href);
  if (message) report.addBrokenReference(section, link, message);
  return sectionId ? `#${sectionId}` : null;
}

/** Phones cannot show an image inside a link, so the link follows its images. */
function moveImagesOutOfLink(link, images) {
  const label = getText(link) || images[0].properties.alt || link.properties.href;
  const textLink = { ...link, children: [{ type: 'text', value: label }] };
  const children = [...images, { type: 'text', value: ' ' }, textLink];
  Object.assign(link, { tagName: 'span', properties: {}, children });
}

/**
 * Turns links between documents and to headings into `#section-id` links, in place.
 * @param {import('./outline.js').OutlineSection[]} sections with their ids
 * @param {import('./report.js').Report} report
 */
export function resolveLinks(sections, report) {
  const resolveTarget = createTargetResolver(sections);
  for (const section of sections) {
    for (const block of section.blocks) {
      for (const link of findByTagName(block, 'a')) {
        const href = resolveLink(link, section, resolveTarget, report);
        if (href !== link.properties.href) delete block.properties.dataSource;
        Object.assign(link, { tagName: href ? 'a' : 'span', properties: { href } });
        const images = findByTagName(link, 'img');
        if (href && images.length > 0) moveImagesOutOfLink(link, images);
      }
    }
  }
}
