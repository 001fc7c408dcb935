const LINE_BREAK = /\r\n?|\n/;
const TABLE_DELIMITER_ROW = /^[ \t|:-]+$/;

/** Returns an upper bound of the length that tables gain when each row repeats their headings. */
function measureRepeatedHeadings(lines) {
  let length = 0;
  let headingLength = 0;
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') headingLength = 0;
    length += headingLength;
    if (TABLE_DELIMITER_ROW.test(line) && lines[index - 1]?.includes('|')) {
      headingLength = Math.max(headingLength, lines[index - 1].replace(/\s+/g, ' ').length);
    }
  }
  return length;
}

/**
 * Measures the text that a guide's search index reads, without parsing it: the bodies, a table's
 * headings once for each row, and each example question as a line.
 * @returns {{ textLength: number, lineCount: number }}
 */
export function measureText(sections) {
  const size = { textLength: 0, lineCount: 0 };
  for (const { body, examples = [] } of sections) {
    const lines = body.split(LINE_BREAK);
    const questions = examples.flatMap((example) => example.questions);
    size.textLength += body.length + measureRepeatedHeadings(lines) + questions.join('').length;
    size.lineCount += lines.length + questions.length;
  }
  return size;
}
