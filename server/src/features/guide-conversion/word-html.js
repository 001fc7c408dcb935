import mammoth from 'mammoth';
import { getText, parseHtml } from './hast.js';
import { GUIDE_LIMITS } from './limits.js';
import { assertCountWithinLimit, assertSizeWithinLimit, SourceError } from './source-error.js';
import { markListNumbers } from './word-list-numbers.js';
import { hasNumberedHeading, listUnnumberedStyleIds } from './word-numbering.js';
import { listZipFiles } from './zip-archive.js';

const CALLOUT_STYLES = ['Quot', 'Block Quot', 'Intense Quote', 'Warning', 'Caution', 'Danger'];

/** Adds Word's and LibreOffice's other built-in styles to mammoth's defaults. */
const STYLE_MAP = [
  "p[style-name='Title'] => p.document-title:fresh",
  "p[style-name^='toc '] => p.contents-entry:fresh",
  "p[style-name^='Contents '] => p.contents-entry:fresh",
  "p[style-name='Caption'] => p.caption:fresh",
  "p[style-name='Table Heading'] => p:fresh > strong",
  "p[style-name='Preformatted Text'] => pre:separator('\\n')",
  "p[style-name='HTML Preformatted'] => pre:separator('\\n')",
  "p[style-name^='Code'] => pre:separator('\\n')",
  "r[style-name='Strong Emphasis'] => strong",
  "r[style-name='Emphasis'] => em",
  "r[style-name='Source Text'] => code",
  ...CALLOUT_STYLES.map((name) => `p[style-name^='${name}'] => blockquote > p:fresh`),
];

/** The parts with text that mammoth does not read. */
const OMITTED_PARTS = [
  [/^word\/header\d*\.xml$/, 'The page header'],
  [/^word\/footer\d*\.xml$/, 'The page footer'],
  [/^word\/comments\.xml$/, 'The reviewers’ comments'],
  [/^word\/charts\/chart\d*\.xml$/, 'A chart (save it as a picture to keep it)'],
  [/^word\/diagrams\/data\d*\.xml$/, 'A SmartArt diagram (save it as a picture to keep it)'],
];
const BINARY_PART = /^(word\/)?(media|embeddings|fonts)\//;
const TEXT_RUN = /<(?:w:t|a:t|c:v)(?: [^<>]*)?>([^<]*)/g;
const QUOTED_TEXT_LENGTH = 200;
const HEADING_NUMBER_WARNING =
  'The automatic heading numbers were left out, so a reference such as “see 3.2” needs a link or the section’s name.';

function reportOmittedPart(partPath, xml, addWarning) {
  const [, partName] = OMITTED_PARTS.find(([pattern]) => pattern.test(partPath)) ?? [];
  if (!partName) return;
  const runs = Array.from(xml.matchAll(TEXT_RUN), ([, text]) => text);
  const text = getText(parseHtml(runs.join(' ')));
  if (/\p{L}/u.test(text)) {
    addWarning(`${partName} was left out: "${text.slice(0, QUOTED_TEXT_LENGTH)}".`);
  }
}

/**
 * Inflates every part once, because mammoth's own unzipping trusts the declared sizes.
 * @returns {Promise<{ numberingXml: string }>}
 */
async function inspectParts(content, addWarning) {
  let xmlBytes = 0;
  let numberingXml = '';
  for (const part of await listZipFiles(content)) {
    const bytes = await part.getSize();
    if (BINARY_PART.test(part.path)) {
      assertSizeWithinLimit('A picture or an attachment is', bytes, GUIDE_LIMITS.uploadBytes);
      await part.verify();
      continue;
    }
    xmlBytes += bytes;
    assertSizeWithinLimit('The document’s text is', xmlBytes, GUIDE_LIMITS.wordXmlBytes);
    const xml = String(await part.read());
    assertCountWithinLimit(
      'paragraphs',
      xml.match(/<w:p[ >/]/g)?.length ?? 0,
      GUIDE_LIMITS.lineCount,
    );
    reportOmittedPart(part.path, xml, addWarning);
    if (part.path === 'word/numbering.xml') numberingXml = xml;
  }
  return { numberingXml };
}

/** Returns a warning for a mammoth message about lost content, and null for one about styles. */
function describeMessage({ message }) {
  if (/style|unlikely to display/i.test(message)) return null;
  if (/oMath/.test(message)) return 'An equation was left out. Type it as text to keep it.';
  if (/element was ignored: (v:|office-word:|\{urn:schemas-microsoft-com)/.test(message)) {
    return 'A shape drawn in Word was left out. Save it as a picture to keep it.';
  }
  if (/element was ignored: w:(tblPrEx|perm\w+|move\w+Range\w+)$/.test(message)) return null;
  return `Part of the document was left out (${message}).`;
}

/**
 * Converts a Word file to HTML. Each image's `data-embedded` is its index in `embeddedImages`.
 * @param {Buffer} content
 * @param {(message: string) => void} addWarning
 * @returns {Promise<{ html: string, embeddedImages: import('./source-files.js').SourceFile[] }>}
 * @throws {SourceError}
 */
export async function renderWordFile(content, addWarning) {
  if (content.toString('latin1', 0, 2) !== 'PK') {
    throw new SourceError(
      'This is not a .docx file, or it has a password. Open it and save it as a Word file (.docx) without one.',
    );
  }
  const { numberingXml } = await inspectParts(content, addWarning);

  function transformDocument(document) {
    if (hasNumberedHeading(document, listUnnumberedStyleIds(numberingXml)))
      addWarning(HEADING_NUMBER_WARNING);
    return document;
  }

  const embeddedImages = [];
  const convertImage = mammoth.images.imgElement((image) => {
    const read = () => image.readAsBuffer();
    embeddedImages.push({ read, getSize: async () => (await read()).length });
    return { src: image.contentType ?? 'picture', 'data-embedded': `${embeddedImages.length - 1}` };
  });
  const options = {
    styleMap: STYLE_MAP,
    convertImage,
    transformDocument,
    includeEmbeddedStyleMap: false,
  };
  const { value: html, messages } = await mammoth
    .convertToHtml({ buffer: markListNumbers(content) }, options)
    .catch((cause) => {
      throw new SourceError('The Word file can’t be read. Open it and save it again.', { cause });
    });
  for (const message of messages.map(describeMessage)) if (message) addWarning(message);
  return { html, embeddedImages };
}
