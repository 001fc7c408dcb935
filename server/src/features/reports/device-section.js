import { splitIntoChunks } from '../../infrastructure/chunks.js';
import { EQUIPMENT_LABELS } from '../../infrastructure/labels.js';
import { formatStepValue } from './format.js';
import {
  createFactRows,
  createParagraph,
  createRow,
  createSpacer,
  drawSingleLine,
  joinBlocks,
} from './layout.js';
import { COLORS, PAGE, TEXT_STYLES } from './theme.js';
import { createWiringDiagram } from './wiring-diagram.js';

const FACT_COLUMN_COUNT = 4;
const PHOTOS_PER_ROW = 4;
const PHOTO_GAP = 8;
const PHOTO_WIDTH = (PAGE.contentWidth - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW;
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;
const HEADER_INSET = 10;
const STATE_WIDTH = 220;

function createHeader(document, { label, equipmentType, commissionState, platformDeviceId }) {
  const state =
    commissionState === 'commissioned'
      ? { text: 'Commissioned', style: { ...TEXT_STYLES.strong, color: COLORS.success } }
      : { text: 'Not commissioned', style: TEXT_STYLES.muted };
  const platformId = platformDeviceId ? `Platform ID ${platformDeviceId}` : '';
  const cells = [
    {
      width: PAGE.contentWidth - 2 * HEADER_INSET - STATE_WIDTH,
      lines: [
        { text: label, style: { ...TEXT_STYLES.subheading, color: COLORS.header } },
        { text: EQUIPMENT_LABELS[equipmentType], style: TEXT_STYLES.caption },
      ],
    },
    {
      width: STATE_WIDTH,
      lines: [
        { ...state, align: 'right' },
        { text: platformId, style: TEXT_STYLES.caption, align: 'right' },
      ],
    },
  ];
  const options = { padding: 6, inset: HEADER_INSET, fill: COLORS.primaryContainer };
  return joinBlocks([createRow(document, cells, options), createSpacer(4)]);
}

/** Wiring and photos that exist are drawn even when their step is incomplete. */
function isDrawn({ step, status }) {
  return ['wiring', 'photo'].includes(step.kind) && status !== 'empty';
}

function getFacts(steps) {
  return steps
    .filter((evaluation) => !isDrawn(evaluation))
    .filter(({ step, status, isBlank }) => isBlank || (status === 'valid' && step.kind !== 'note'))
    .map((evaluation) => ({ label: evaluation.step.label, ...formatStepValue(evaluation) }));
}

function createWiring(document, { step, value }) {
  const [firstStrip, ...otherStrips] = createWiringDiagram(document, step, value);
  const label = createParagraph(document, [{ text: step.label, style: TEXT_STYLES.caption }]);
  return [joinBlocks([label, firstStrip]), ...otherStrips];
}

/** Fits the whole photo in its frame: a crop could hide the wire that it is evidence of. */
function drawPhoto(document, { image, caption }, x, y) {
  document.rect(x, y, PHOTO_WIDTH, PHOTO_HEIGHT).fill(COLORS.background);
  if (image) {
    const fit = [PHOTO_WIDTH, PHOTO_HEIGHT];
    document.image(image, x, y, { fit, align: 'center', valign: 'center' });
  } else {
    const line = { text: 'Photo unavailable', style: TEXT_STYLES.caption, align: 'center' };
    drawSingleLine(document, line, x, y + PHOTO_HEIGHT / 2 - 5, PHOTO_WIDTH);
  }
  const line = { text: caption, style: TEXT_STYLES.caption };
  drawSingleLine(document, line, x, y + PHOTO_HEIGHT + 3, PHOTO_WIDTH);
}

/** @param {{ image: Buffer | null, caption: string }[]} captionedPhotos */
export function createCaptionedPhotoRows(document, captionedPhotos) {
  return splitIntoChunks(captionedPhotos, PHOTOS_PER_ROW).map((row) => ({
    height: PHOTO_HEIGHT + 20,
    draw: (y) =>
      row.forEach((photo, index) =>
        drawPhoto(document, photo, PAGE.left + index * (PHOTO_WIDTH + PHOTO_GAP), y + 4),
      ),
  }));
}

function createPhotoRows(document, steps, photos) {
  const captionedPhotos = steps.flatMap(({ step }) =>
    photos
      .filter(({ stepId }) => stepId === step.id)
      .map((photo) => ({ ...photo, caption: step.label })),
  );
  return createCaptionedPhotoRows(document, captionedPhotos);
}

/**
 * @param {import('../../../domain/evaluation.js').DeviceEvaluation} evaluation
 * @param {{ stepId: string, image: Buffer | null }[]} photos the device's photos
 * @returns {import('./layout.js').Block[]}
 */
export function createDeviceBlocks(document, evaluation, photos) {
  const { device, steps } = evaluation;
  const wirings = steps.filter((each) => each.step.kind === 'wiring' && isDrawn(each));
  const notes = steps.filter(({ step, status }) => step.kind === 'note' && status === 'valid');
  return [
    createHeader(document, device),
    ...createFactRows(document, getFacts(steps), FACT_COLUMN_COUNT),
    ...wirings.flatMap((wiring) => createWiring(document, wiring)),
    ...createPhotoRows(document, steps, photos),
    ...notes.map(({ step, value }) =>
      createParagraph(document, [
        { text: step.label, style: TEXT_STYLES.caption },
        { text: value },
      ]),
    ),
  ];
}
