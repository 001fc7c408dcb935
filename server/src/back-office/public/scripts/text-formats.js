const TABLE = '| Terminal | Use |\n| --- | --- |\n| C | 24 V common |';

/** Replaces the selection as typing would, so that Undo works and an `input` event fires. */
export function insertText(textarea, text) {
  textarea.focus();
  document.execCommand('insertText', false, text);
}

export const getSelectedText = ({ value, selectionStart, selectionEnd }) =>
  value.slice(selectionStart, selectionEnd);

/** Inserts `before + placeholder + after`, and selects the placeholder. */
function insertTemplate(textarea, before, placeholder, after) {
  insertText(textarea, before + placeholder + after);
  const end = textarea.selectionEnd - after.length;
  textarea.setSelectionRange(end - placeholder.length, end);
}

/** Inserts a paragraph of its own after the selection. */
export function insertBlock(textarea, before, placeholder = '', after = '') {
  const { value, selectionEnd } = textarea;
  textarea.selectionStart = selectionEnd;
  const separator =
    selectionEnd === 0 || value.slice(0, selectionEnd).endsWith('\n\n') ? '' : '\n\n';
  insertTemplate(textarea, separator + before, placeholder, `${after}\n\n`);
}

function prefixLines(textarea, getPrefix) {
  const { value, selectionStart, selectionEnd } = textarea;
  const lineEnd = value.indexOf('\n', selectionEnd);
  textarea.setSelectionRange(
    value.slice(0, selectionStart).lastIndexOf('\n') + 1,
    lineEnd === -1 ? value.length : lineEnd,
  );
  const lines = getSelectedText(textarea).split('\n');
  insertText(textarea, lines.map((line, index) => getPrefix(index) + line).join('\n'));
}

function makeBold(textarea) {
  // A double click also selects the space after a word, which Markdown does not allow in bold.
  const [, before, text, after] = /^(\s*)(.*?)(\s*)$/s.exec(getSelectedText(textarea));
  insertTemplate(textarea, `${before}**`, text || 'bold text', `**${after}`);
}

/** The toolbar's actions on a Markdown textarea, by `data-format`. */
export const TEXT_FORMATS = {
  bold: makeBold,
  heading: (textarea) => prefixLines(textarea, () => '### '),
  bullets: (textarea) => prefixLines(textarea, () => '- '),
  steps: (textarea) => prefixLines(textarea, (index) => `${index + 1}. `),
  warning: (textarea) => prefixLines(textarea, () => '> '),
  table: (textarea) => insertBlock(textarea, TABLE),
  webLink: (textarea) =>
    insertTemplate(
      textarea,
      `[${getSelectedText(textarea) || 'link text'}](`,
      'https://example.com',
      ')',
    ),
};
