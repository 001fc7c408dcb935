import { listShownAttachments } from '../../../../domain/attachments.js';
import { describeException } from '../../../infrastructure/incident-labels.js';
import { describeReadBackChange, EQUIPMENT_LABELS } from '../../../infrastructure/labels.js';
import { createLabelledRow, createParagraph, createRule } from './layout.js';
import { createPhotoRows } from './photo-rows.js';
import { COLORS, TEXT_STYLES } from './theme.js';

const NO_REASON_TEXT = 'No reason was recorded.';

/** The exception types of each list. The first two lists are also on page 1. */
export const PROBLEM_TYPES = ['finding', 'not_tested'];
export const NOT_INSTALLED_TYPES = ['not_installed'];

export function filterExceptions({ exceptions }, types) {
  return exceptions.filter(({ type }) => types.includes(type));
}

function getSummaryStyle({ type }) {
  return { ...TEXT_STYLES.strong, color: type === 'finding' ? COLORS.warning : COLORS.text };
}

function createBriefRow(subject, headline, note) {
  return createLabelledRow(
    [{ text: subject, maxLineCount: 2 }],
    [
      { ...headline, maxLineCount: 1 },
      { text: note.replace(/\s+/g, ' '), style: TEXT_STYLES.muted, maxLineCount: 2 },
    ],
  );
}

/** Returns a row of at most three lines, for page 1. */
export function createBriefExceptionRow(exception) {
  const { subject, summary, detail, note } = describeException(exception);
  const text = [exception.type !== 'not_installed' && summary, detail].filter(Boolean).join(' · ');
  return createBriefRow(subject, { text, style: getSummaryStyle(exception) }, note);
}

export function createBriefRemovalRow({ label, reason }) {
  const headline = { text: 'Removed from this install', style: TEXT_STYLES.strong };
  return createBriefRow(label, headline, reason ?? NO_REASON_TEXT);
}

function createExceptionBlocks(exception, report) {
  const { subject, summary, detail, note } = describeException(exception);
  const photos = listShownAttachments(report, exception.incident?.id).map((attachment) => ({
    ...attachment,
    caption: subject,
  }));
  const texts =
    exception.type === 'unrated'
      ? [{ text: detail }]
      : [
          { text: summary, style: getSummaryStyle(exception) },
          { text: detail, style: TEXT_STYLES.muted },
          { text: note },
        ];
  const row = createLabelledRow([{ text: subject }], texts, {
    hasRule: false,
    isKeptWithNext: true,
  });
  return [row, ...createPhotoRows(photos), createRule()];
}

function createRemovalRow({ label, equipmentType, reason }) {
  return createLabelledRow(
    [{ text: label }, { text: EQUIPMENT_LABELS[equipmentType], style: TEXT_STYLES.caption }],
    [{ text: reason ?? NO_REASON_TEXT }],
  );
}

function createChangeRow(change) {
  return createParagraph([{ text: describeReadBackChange(change) }], { hasRule: true });
}

/**
 * Lists in full how the install differs from a perfect visit. A section can have no blocks.
 * @param {import('./report.js').Report} report
 * @returns {import('./pagination.js').Section[]}
 */
export function createExceptionSections(report) {
  const createBlocks = (types) =>
    filterExceptions(report, types).flatMap((each) => createExceptionBlocks(each, report));
  return [
    { title: 'Problems and untested checks', blocks: createBlocks(PROBLEM_TYPES) },
    { title: 'Devices not installed', blocks: createBlocks(NOT_INSTALLED_TYPES) },
    { title: 'Removed from this install', blocks: report.removedDevices.map(createRemovalRow) },
    { title: 'Units replaced', blocks: createBlocks(['replacement']) },
    { title: 'Changed after signing', blocks: report.changesSinceSigning.map(createChangeRow) },
    { title: 'Check results', blocks: createBlocks(['unrated']) },
  ];
}
