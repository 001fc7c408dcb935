import { groupByEquipmentType } from '../../../../domain/equipment.js';
import { EQUIPMENT_LABELS } from '../../../infrastructure/labels.js';
import { describeRelease, formatStepValue } from './format.js';
import {
  createFactRows,
  createHeading,
  createParagraph,
  createRow,
  createSpacer,
} from './layout.js';
import { createPhotoRows } from './photo-rows.js';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './theme.js';
import { createWiringDiagram } from './wiring-diagram.js';

const FACT_COLUMN_COUNT = 4;
const HEADER_INSET = 10;
const STATE_WIDTH = 240;

function createHeader(device, timeZone) {
  const { label, equipmentType, commissionState, platformDeviceId } = device;
  const state =
    commissionState === 'commissioned'
      ? { text: 'Commissioned', style: { ...TEXT_STYLES.strong, color: COLORS.success } }
      : { text: 'Not commissioned', style: TEXT_STYLES.muted };
  const platformId = platformDeviceId ? `Platform ID ${platformDeviceId}` : '';
  const stateTexts = [
    state,
    { text: platformId, style: TEXT_STYLES.caption },
    describeRelease(device, timeZone),
  ];
  const cells = [
    {
      width: CONTENT_WIDTH - 2 * HEADER_INSET - STATE_WIDTH,
      texts: [
        { text: label, style: { ...TEXT_STYLES.subheading, color: COLORS.header } },
        { text: EQUIPMENT_LABELS[equipmentType], style: TEXT_STYLES.caption },
      ],
    },
    { width: STATE_WIDTH, texts: stateTexts.map((text) => ({ ...text, align: 'right' })) },
  ];
  const fill = COLORS.primaryContainer;
  return createRow(cells, { padding: 6, inset: HEADER_INSET, fill, isKeptWithNext: true });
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

function createWiringBlocks({ step, value }) {
  const label = { text: step.label, style: TEXT_STYLES.caption };
  return [createParagraph([label], { isKeptWithNext: true }), ...createWiringDiagram(step, value)];
}

/** The photos of hidden steps are left out. */
function listStepPhotos(steps, photos) {
  return steps.flatMap(({ step }) =>
    photos
      .filter(({ stepId }) => stepId === step.id)
      .map((photo) => ({ ...photo, caption: step.label })),
  );
}

function createDeviceBlocks({ device, steps }, { photosByDeviceId, timeZone }) {
  const wirings = steps.filter((each) => each.step.kind === 'wiring' && isDrawn(each));
  const notes = steps.filter(({ step, status }) => step.kind === 'note' && status === 'valid');
  return [
    createHeader(device, timeZone),
    createSpacer(4),
    ...createFactRows(getFacts(steps), FACT_COLUMN_COUNT),
    ...wirings.flatMap(createWiringBlocks),
    ...createPhotoRows(listStepPhotos(steps, photosByDeviceId.get(device.id) ?? [])),
    ...notes.map(({ step, value }) =>
      createParagraph([{ text: step.label, style: TEXT_STYLES.caption }, { text: value }]),
    ),
  ];
}

/**
 * @param {import('./report.js').Report} report
 * @returns {import('./pagination.js').Section[]} one for each installed device
 */
export function createDeviceSections(report) {
  const heading = [createHeading('Device details'), createSpacer(6)];
  return groupByEquipmentType(report.evaluation.devices)
    .flatMap((group) => group.devices)
    .map((evaluation, index) => ({
      title: evaluation.device.label,
      isKeptTogether: true,
      blocks: [
        createSpacer(14),
        ...(index === 0 ? heading : []),
        ...createDeviceBlocks(evaluation, report),
      ],
    }));
}
