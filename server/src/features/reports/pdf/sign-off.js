import { formatCount } from '../../../infrastructure/text-format.js';
import { formatInstant } from './format.js';
import { loadSignature } from './images.js';
import { createMutedParagraph, layOutCell, sumHeights } from './layout.js';
import { drawLines, drawSingleLine } from './text.js';
import { COLORS, CONTENT_WIDTH, CORNER_RADIUS, TEXT_STYLES } from './theme.js';

const BOX = { width: 158, height: 64, padding: 6, gap: 12 };

function describeChanges({ length }) {
  if (length === 0) {
    const text = 'No device, identifier or setpoint has changed since signing.';
    return { text, style: TEXT_STYLES.caption };
  }
  return {
    text: `${formatCount(length, 'change')} since signing: see “Changed after signing”.`,
    style: { ...TEXT_STYLES.strong, color: COLORS.warning },
  };
}

async function drawSignature(document, signature, y) {
  const { width, height, padding } = BOX;
  const content = await loadSignature(signature);
  if (content) {
    const fit = [width - 2 * padding, height - 2 * padding];
    document.image(content, padding, y + padding, { fit, align: 'center', valign: 'center' });
  } else {
    const text = { text: 'Signature image unavailable', style: TEXT_STYLES.missing };
    drawSingleLine(document, { ...text, align: 'center' }, 0, y + height / 2 - 7, width);
  }
  document.roundedRect(0, y, width, height, CORNER_RADIUS).lineWidth(0.75).stroke(COLORS.border);
}

/** @returns {import('./layout.js').Block} */
export function createSignOffBlock({ signature, changesSinceSigning, timeZone }) {
  if (!signature) return createMutedParagraph('The site manager has not signed yet.');

  const detailsX = BOX.width + BOX.gap;
  const lines = layOutCell({
    width: CONTENT_WIDTH - detailsX,
    texts: [
      { text: 'Signed for the site by', style: TEXT_STYLES.caption },
      { text: signature.managerName || 'Name not recorded', style: TEXT_STYLES.subheading },
      { text: formatInstant(signature.signedAt, timeZone), style: TEXT_STYLES.muted },
      describeChanges(changesSinceSigning),
    ],
  });
  const height = Math.max(BOX.height, sumHeights(lines));
  return {
    height: height + 4,
    async draw(document, y) {
      await drawSignature(document, signature, y + 4);
      drawLines(document, lines, detailsX, y + 4 + (height - sumHeights(lines)) / 2);
    },
  };
}
