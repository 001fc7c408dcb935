const MAX_MESSAGE_LENGTH = 400;

/**
 * @typedef {{ file: string, line?: number | string, field?: string }} Location
 * @typedef {{ file: string, field?: string, message: string }} Message `field` is a line number, a
 *   front matter key, or the heading of a Word document's section.
 * @typedef {ReturnType<typeof createReport>} Report
 */

const getLineNumber = ({ field }) => Number(/^line (\d+)$/.exec(field)?.[1] ?? 0);

function sortMessages(messagesByKey) {
  return [...messagesByKey.values()].sort(
    (first, second) =>
      first.file.localeCompare(second.file, 'en', { numeric: true }) ||
      getLineNumber(first) - getLineNumber(second),
  );
}

/** Collects a conversion's problems, which refuse it, and its warnings, which do not. */
export function createReport() {
  const problemsByKey = new Map();
  const warningsByKey = new Map();

  function addMessage(messagesByKey, { file, line, field }, text) {
    const message =
      text.length > MAX_MESSAGE_LENGTH ? `${text.slice(0, MAX_MESSAGE_LENGTH)}…` : text;
    const entry = { file, field: line ? `line ${line}` : field, message };
    messagesByKey.set(JSON.stringify(entry), entry);
  }

  return {
    /** @param {Location} location */
    addProblem: (location, message) => addMessage(problemsByKey, location, message),
    /** @param {Location} location */
    addWarning: (location, message) => addMessage(warningsByKey, location, message),

    /**
     * Reports a link or an image that leads nowhere. A section file was written for Lineset, so
     * there it is a mistake to correct. Other documents often refer to the rest of a website.
     * @param {import('./outline.js').OutlineSection} section
     * @param {import('hast').Element} element
     */
    addBrokenReference({ document, title }, element, message) {
      const location = { file: document.path, line: element.properties.dataLine, field: title };
      addMessage(document.isSectionFile ? problemsByKey : warningsByKey, location, message);
    },

    /** @returns {{ problems: Message[], warnings: Message[] }} */
    getMessages: () => ({
      problems: sortMessages(problemsByKey),
      warnings: sortMessages(warningsByKey),
    }),
  };
}
