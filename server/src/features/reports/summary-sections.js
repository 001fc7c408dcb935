import { groupByEquipmentType } from '../../../domain/equipment.js';
import { countExceptions } from '../../../domain/exceptions.js';
import { isInstallApproved } from '../../../domain/install-status.js';
import { formatAddress } from '../../../domain/site.js';
import { describeReadBackChange, EQUIPMENT_LABELS } from '../../infrastructure/labels.js';
import { formatCount } from '../../infrastructure/text-format.js';
import { formatDate, formatInstant, formatStepValue } from './format.js';
import {
  createFactRows,
  createNotice,
  createParagraph,
  createRow,
  createSpacer,
  drawCell,
  joinBlocks,
} from './layout.js';
import { COLORS, CORNER_RADIUS, PAGE, TEXT_STYLES } from './theme.js';

const LABEL_WIDTH = 170;
const IDENTIFIER_WIDTH = 130;
const SIGNATURE_BOX = { width: 220, height: 84, padding: 8 };
const DRAFT_REASONS = {
  assigned: 'Work at this site has not started.',
  in_progress: 'Work at this site is in progress, so details may change.',
  submitted: 'The work is complete and is waiting for the install team’s review.',
  returned: 'The install team has asked the technician for corrections.',
};

export function createHeading(document, text) {
  return createParagraph(document, [{ text, style: TEXT_STYLES.heading }]);
}

function createMutedParagraph(document, text) {
  return createParagraph(document, [{ text, style: TEXT_STYLES.muted }]);
}

export function createLabelledRow(document, labelLines, valueLines) {
  const cells = [
    { width: LABEL_WIDTH, lines: labelLines },
    { width: PAGE.contentWidth - LABEL_WIDTH, lines: valueLines },
  ];
  return createRow(document, cells, { hasRule: true });
}

function createStatusNotice(document, { install, reviews, exceptions }) {
  if (!isInstallApproved(install.status)) {
    const text = DRAFT_REASONS[install.status];
    return createNotice(document, { tone: 'warning', title: 'Draft: not yet approved', text });
  }
  const reviewer = reviews.at(-1)?.reviewerName ?? 'The install team';
  const text = `${reviewer} reviewed the wiring and photos, and approved this install.`;
  const [findingCount, untestedCount, leftOutCount] = [
    'finding',
    'not_tested',
    'not_installed',
  ].map((type) => countExceptions(exceptions, type));
  const caveats = [
    findingCount > 0 && formatCount(findingCount, 'problem'),
    untestedCount > 0 && formatCount(untestedCount, 'untested check'),
    leftOutCount > 0 && `${formatCount(leftOutCount, 'device')} not installed`,
  ].filter(Boolean);
  return caveats.length === 0
    ? createNotice(document, { tone: 'success', title: 'Approved', text })
    : createNotice(document, {
        tone: 'warning',
        title: `Approved, with ${caveats.join(', ')}`,
        text,
      });
}

/** The site's access notes are left out, because they can hold door and alarm codes. */
export function createSiteBlocks(document, report) {
  const { install, technicianName, evaluation } = report;
  const { site } = install;
  const facts = [
    { label: 'Install date', text: formatDate(install.scheduledDate) },
    { label: 'Technician', text: technicianName ?? 'Unassigned' },
    {
      label: 'Site contact',
      text: [site.contactName, site.contactPhone].filter(Boolean).join('\n'),
    },
    { label: 'Devices', text: String(evaluation.devices.length) },
  ];
  return [
    createParagraph(document, [
      { text: site.name, style: TEXT_STYLES.title },
      {
        text: [site.storeNumber && `Store ${site.storeNumber}`, formatAddress(site)]
          .filter(Boolean)
          .join(' · '),
        style: { ...TEXT_STYLES.muted, size: 11 },
      },
    ]),
    createSpacer(4),
    ...createFactRows(document, facts, facts.length),
    createSpacer(6),
    createStatusNotice(document, report),
  ];
}

function createReadBackRow(document, { device, steps }) {
  const getAnswered = (kind) =>
    steps.filter(
      ({ step, status, isBlank }) => step.kind === kind && (isBlank || status === 'valid'),
    );
  const setpoints = getAnswered('setpoint').map(
    (evaluation) =>
      `${evaluation.step.label}: ${formatStepValue(evaluation).text.replaceAll(' ', '\u00A0')}`,
  );
  const cells = [
    { width: LABEL_WIDTH, lines: [{ text: device.label }] },
    { width: IDENTIFIER_WIDTH, lines: getAnswered('identifier').map(formatStepValue) },
    {
      width: PAGE.contentWidth - LABEL_WIDTH - IDENTIFIER_WIDTH,
      lines: [{ text: setpoints.join(' · ') }],
    },
  ];
  return createRow(document, cells, { hasRule: true, padding: 3.5 });
}

function createGroupHeader(document, { equipmentType, devices }) {
  const hasSetpoints = devices.some(({ steps }) =>
    steps.some(({ step }) => step.kind === 'setpoint'),
  );
  const title = `${EQUIPMENT_LABELS[equipmentType]}s · ${devices.length}`;
  const style = { ...TEXT_STYLES.caption, size: 9 };
  const cells = [
    {
      width: LABEL_WIDTH,
      lines: [{ text: title, style: { ...style, font: 'bold', color: COLORS.primary } }],
    },
    { width: IDENTIFIER_WIDTH, lines: [{ text: 'Identifier', style }] },
    { width: IDENTIFIER_WIDTH, lines: [{ text: hasSetpoints ? 'Setpoints' : '', style }] },
  ];
  return joinBlocks([createSpacer(5), createRow(document, cells, { hasRule: true, padding: 3 })]);
}

export function createReadBackBlocks(document, { evaluation }) {
  if (evaluation.devices.length === 0) {
    return [
      createMutedParagraph(
        document,
        evaluation.allDevices.length > 0
          ? 'No device is installed.'
          : 'This install has no devices yet.',
      ),
    ];
  }
  return groupByEquipmentType(evaluation.devices).flatMap((group) => {
    const [firstRow, ...otherRows] = group.devices.map((each) => createReadBackRow(document, each));
    return [joinBlocks([createGroupHeader(document, group), firstRow]), ...otherRows];
  });
}

export function createRemovedDeviceBlocks(document, { removedDevices }) {
  return removedDevices.map(({ label, equipmentType, reason }) =>
    createLabelledRow(
      document,
      [{ text: label }, { text: EQUIPMENT_LABELS[equipmentType], style: TEXT_STYLES.caption }],
      [{ text: reason ?? 'No reason was recorded.' }],
    ),
  );
}

function createSignatureBlock(document, { managerName, signedAt, image }) {
  const { width, height, padding } = SIGNATURE_BOX;
  const details = {
    width: PAGE.contentWidth - width - 20,
    lines: [
      { text: 'Signed for the site by', style: TEXT_STYLES.caption },
      { text: managerName || 'Name not recorded', style: TEXT_STYLES.subheading },
      { text: formatInstant(signedAt), style: TEXT_STYLES.muted },
      { text: image ? '' : 'The signature image is unavailable.', style: TEXT_STYLES.missing },
    ],
  };
  const draw = (y) => {
    if (image) {
      const fit = [width - 2 * padding, height - 2 * padding];
      document.image(image, PAGE.left + padding, y + padding, {
        fit,
        align: 'center',
        valign: 'center',
      });
    }
    document
      .roundedRect(PAGE.left, y, width, height, CORNER_RADIUS)
      .lineWidth(0.75)
      .stroke(COLORS.border);
    drawCell(document, details, PAGE.left + width + 20, y + 2 * padding);
  };
  return { height: height + 6, draw };
}

export function createSignOffBlocks(document, { signature, changesSinceSigning }) {
  if (!signature) return [createMutedParagraph(document, 'The site manager has not signed yet.')];

  const signatureBlock = createSignatureBlock(document, signature);
  const [firstChange, ...otherChanges] = changesSinceSigning.map((change) =>
    createParagraph(document, [{ text: describeReadBackChange(change) }], { hasRule: true }),
  );
  if (!firstChange) {
    const text = 'No device, identifier or setpoint has changed since signing.';
    return [signatureBlock, createMutedParagraph(document, text)];
  }
  const style = { ...TEXT_STYLES.strong, color: COLORS.warning };
  const title = createParagraph(document, [{ text: 'Changed after signing', style }], {
    hasRule: true,
  });
  return [signatureBlock, joinBlocks([title, firstChange]), ...otherChanges];
}

export function createReviewBlocks(document, { reviews }) {
  if (reviews.length === 0) {
    return [createMutedParagraph(document, 'The install team has not reviewed this install yet.')];
  }
  return reviews.map(({ decision, comment, reviewerName, createdAt }) => {
    const isApproved = isInstallApproved(decision);
    const style = { ...TEXT_STYLES.strong, color: isApproved ? COLORS.success : COLORS.text };
    return createLabelledRow(
      document,
      [
        { text: isApproved ? 'Approved' : 'Returned for corrections', style },
        { text: formatInstant(createdAt), style: TEXT_STYLES.caption },
      ],
      [{ text: reviewerName, style: TEXT_STYLES.strong }, { text: comment ?? '' }],
    );
  });
}
