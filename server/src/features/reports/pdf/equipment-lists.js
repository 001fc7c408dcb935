import { groupByEquipmentType } from '../../../../domain/equipment.js';
import { EQUIPMENT_LABELS } from '../../../infrastructure/labels.js';
import { describeRelease, formatStepValue } from './format.js';
import { createLabelledRow, createRow, createSpacer, LABEL_WIDTH } from './layout.js';
import { COLORS, CONTENT_WIDTH, TEXT_STYLES } from './theme.js';

const IDENTIFIER_WIDTH = 120;
const COLUMN_STYLE = { ...TEXT_STYLES.caption, size: 9 };
const GROUP_STYLE = { ...COLUMN_STYLE, font: 'bold', color: COLORS.primary };

function getGroupTitle({ equipmentType, devices }) {
  return `${EQUIPMENT_LABELS[equipmentType]}s · ${devices.length}`;
}

function createTableRow([labelTexts, identifierTexts, setpointTexts], options) {
  const cells = [
    { width: LABEL_WIDTH, texts: labelTexts },
    { width: IDENTIFIER_WIDTH, texts: identifierTexts },
    { width: CONTENT_WIDTH - LABEL_WIDTH - IDENTIFIER_WIDTH, texts: setpointTexts },
  ];
  return createRow(cells, { hasRule: true, padding: 2.5, ...options });
}

function createDeviceRow({ device, steps }, timeZone) {
  const getAnswered = (kind) =>
    steps.filter(
      ({ step, status, isBlank }) => step.kind === kind && (isBlank || status === 'valid'),
    );
  const setpoints = getAnswered('setpoint').map(
    (evaluation) =>
      `${evaluation.step.label}: ${formatStepValue(evaluation).text.replaceAll(' ', '\u00A0')}`,
  );
  return createTableRow([
    [{ text: device.label }],
    getAnswered('identifier').map(formatStepValue),
    [{ text: setpoints.join(' · ') }, describeRelease(device, timeZone)],
  ]);
}

function createGroupHeader(group) {
  const hasSetpoints = group.devices.some(({ steps }) =>
    steps.some(({ step }) => step.kind === 'setpoint'),
  );
  const columns = [
    [{ text: getGroupTitle(group), style: GROUP_STYLE }],
    [{ text: 'Identifier', style: COLUMN_STYLE }],
    [{ text: hasSetpoints ? 'Setpoints' : '', style: COLUMN_STYLE }],
  ];
  return createTableRow(columns, { isKeptWithNext: true });
}

/** Lists each installed device with its identifiers and setpoints: what the manager signs for. */
export function createEquipmentTable({ evaluation, timeZone }) {
  return groupByEquipmentType(evaluation.devices).flatMap((group) => [
    createSpacer(3),
    createGroupHeader(group),
    ...group.devices.map((each) => createDeviceRow(each, timeZone)),
  ]);
}

/** Returns a row for each equipment type, with as many of its devices' names as fit. */
export function createEquipmentSummary({ evaluation }, maxLineCount) {
  return groupByEquipmentType(evaluation.devices).map((group) =>
    createLabelledRow(
      [{ text: getGroupTitle(group), style: { ...GROUP_STYLE, size: 10 } }],
      [{ text: group.devices.map(({ device }) => device.label).join(', '), maxLineCount }],
    ),
  );
}
