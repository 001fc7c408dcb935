import { getWireColorHex } from '../../../../domain/wiring.js';
import { splitIntoChunks } from '../../../infrastructure/chunks.js';
import { capitalizeText } from '../../../infrastructure/text-format.js';
import { MISSING_TEXT } from './format.js';
import { layOutCell, sumHeights } from './layout.js';
import { drawLines, drawSingleLine } from './text.js';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './theme.js';

const TERMINALS_PER_ROW = 8;
const TERMINAL_WIDTH = CONTENT_WIDTH / TERMINALS_PER_ROW;
const STRIP_HEIGHT = 20;
const WIRE_WIDTH = 6;
const COPPER_LENGTH = 5;
const INSULATION_LENGTH = 22;
const LABEL_OFFSET = STRIP_HEIGHT + COPPER_LENGTH + INSULATION_LENGTH + 3;
const LABEL_INSET = 2;
const TERMINAL_STYLE = { font: 'bold', size: 9, color: COLORS.onHeader };
const COLOR_NAME_STYLE = { ...TEXT_STYLES.strong, size: 9 };
const DESCRIPTION_STYLE = { ...TEXT_STYLES.caption, size: 7.5 };

function createLabel({ color }, description) {
  const texts = [
    { text: capitalizeText(color?.trim() || MISSING_TEXT), style: COLOR_NAME_STYLE },
    { text: description ?? '', style: DESCRIPTION_STYLE },
  ];
  return layOutCell({
    width: TERMINAL_WIDTH - 2 * LABEL_INSET,
    texts: texts.map((text) => ({ ...text, align: 'center' })),
  });
}

/** The outline keeps a white wire visible. A typed colour name has a dashed outline and no fill. */
function drawWire(document, color, centerX, y) {
  const hex = getWireColorHex(color);
  document.rect(centerX - 1, y, 2, COPPER_LENGTH).fill(getWireColorHex('bare'));
  document.save().lineWidth(0.6);
  if (!hex) document.dash(1.5);
  document
    .roundedRect(centerX - WIRE_WIDTH / 2, y + COPPER_LENGTH, WIRE_WIDTH, INSULATION_LENGTH, 2)
    .fillAndStroke(hex ?? COLORS.background, COLORS.textMuted)
    .restore();
}

function createStrip(wires) {
  const labelHeight = Math.max(...wires.map(({ label }) => sumHeights(label)));
  const draw = (document, y) => {
    document
      .roundedRect(0, y, wires.length * TERMINAL_WIDTH, STRIP_HEIGHT, 4)
      .fill(COLORS.terminal);
    wires.forEach(({ terminal, color, label }, index) => {
      const x = index * TERMINAL_WIDTH;
      const name = { text: terminal, style: TERMINAL_STYLE, align: 'center' };
      drawSingleLine(document, name, x, y + 5, TERMINAL_WIDTH);
      drawWire(document, color, x + TERMINAL_WIDTH / 2, y + STRIP_HEIGHT);
      drawLines(document, label, x + LABEL_INSET, y + LABEL_OFFSET);
    });
  };
  return { height: LABEL_OFFSET + labelHeight + 6, draw };
}

/**
 * Draws a wiring answer as terminal strips with a coloured, named wire on each terminal.
 * @param {{ terminal: string, color: string | null }[]} pairs
 * @returns {import('./layout.js').Block[]}
 */
export function createWiringDiagram(step, pairs) {
  const findIndex = ({ terminal }) => step.terminals.findIndex(({ id }) => id === terminal);
  const wires = pairs
    .toSorted((first, second) => findIndex(first) - findIndex(second))
    .map((pair) => ({
      ...pair,
      label: createLabel(pair, step.terminals[findIndex(pair)]?.description),
    }));
  return splitIntoChunks(wires, TERMINALS_PER_ROW).map(createStrip);
}
