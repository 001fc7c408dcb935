// Links and images that editors accept and CommonMark leaves as literal text. The lengths are
// bounded, so that a long run of brackets is not rescanned at each one.

const SPACED_TARGET = /(!?)\[([^[\]\n]{0,500})\]\(((?:[^()\n]|\([^()\n]{0,50}\)){1,500})\)/y;
const WIKI_TARGET = /(!?)\[\[([^[\]|\n]{1,300})(?:\|([^[\]\n]{0,300}))?\]\]/y;
const UNDEFINED_IMAGE = /!\[([^[\]\n]{0,500})\]\[([^[\]\n]{0,100})\]/y;
const TITLE_OR_SIZE = /\s(?:["'].*["']|=\d*x\d*)$/;
const FILE_TARGET = /\.[a-z]{2,8}(#.*)?$/i;

function matchAtPosition(pattern, { src, pos, posMax }) {
  pattern.lastIndex = pos;
  const match = pattern.exec(src);
  return match && pattern.lastIndex <= posMax ? match : null;
}

/** `![wiring](My Photo.png)` and `[Safety](Read me first.md)` */
function matchSpacedTarget(state) {
  const [syntax, imageMarker, text, destination] = matchAtPosition(SPACED_TARGET, state) ?? [];
  const target = destination?.trim().replace(TITLE_OR_SIZE, '').trim();
  if (!syntax || !(imageMarker || FILE_TARGET.test(target))) return null;
  return { syntax, isImage: Boolean(imageMarker), text, target };
}

/** `![[wiring.png|300]]` and `[[Page#Heading|text]]`, which name a file in any directory. */
function matchWikiTarget(state) {
  const [syntax, imageMarker, name, alias = ''] = matchAtPosition(WIKI_TARGET, state) ?? [];
  if (!syntax) return null;
  const target = name.startsWith('#') ? name : `/${name}`;
  return imageMarker
    ? { syntax, isImage: true, text: /^[\dx]+$/.test(alias) ? '' : alias, target }
    : { syntax, isImage: false, text: alias || name, target };
}

/** `![diagram][fig1]` with no definition of `fig1` */
function matchUndefinedImage(state) {
  const [syntax, text, label] = matchAtPosition(UNDEFINED_IMAGE, state) ?? [];
  return syntax ? { syntax, isImage: true, text, target: '', label: label || text } : null;
}

function parseReference(state, isSilent) {
  if (isSilent || !'!['.includes(state.src[state.pos])) return false;
  const match = matchSpacedTarget(state) ?? matchWikiTarget(state) ?? matchUndefinedImage(state);
  if (!match) return false;

  const [text, target, label] = [match.text, match.target, match.label ?? ''].map(
    state.md.utils.escapeHtml,
  );
  state.push('html_inline', '', 0).content = match.isImage
    ? `<img src="${target}" alt="${text}" data-undefined-label="${label}">`
    : `<a href="${target}">${text}</a>`;
  state.pos += match.syntax.length;
  return true;
}

/** A markdown-it plugin. Its rule runs only where the standard link and image rules fail. */
export function lenientReferencesPlugin(parser) {
  parser.inline.ruler.after('image', 'lenient_reference', parseReference);
}
