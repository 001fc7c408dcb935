import { describeException } from '../../infrastructure/incident-labels.js';
import { createCaptionedPhotoRows } from './device-section.js';
import { createLabelledRow } from './summary-sections.js';
import { COLORS, TEXT_STYLES } from './theme.js';

function createExceptionBlocks(document, exception, attachmentImages) {
  const { subject, summary, detail, note } = describeException(exception);
  const color = exception.type === 'finding' ? COLORS.warning : COLORS.text;
  const photos = attachmentImages
    .filter(({ ownerId }) => ownerId === exception.incident?.id)
    .map(({ image }) => ({ image, caption: subject }));
  const lines =
    exception.type === 'unrated'
      ? [{ text: detail }]
      : [
          { text: summary, style: { ...TEXT_STYLES.strong, color } },
          { text: detail, style: TEXT_STYLES.muted },
          { text: note },
        ];
  return [
    createLabelledRow(document, [{ text: subject }], lines),
    ...createCaptionedPhotoRows(document, photos),
  ];
}

function createSection(title, types) {
  const createBlocks = (document, { exceptions, attachmentImages }) =>
    exceptions
      .filter(({ type }) => types.includes(type))
      .flatMap((exception) => createExceptionBlocks(document, exception, attachmentImages));
  return { title, createBlocks };
}

/** The sections that head the report. One with no exception is left out. */
export const EXCEPTION_SECTIONS = [
  createSection('Problems and untested checks', ['finding', 'not_tested']),
  createSection('Not installed', ['not_installed']),
  createSection('Units replaced', ['replacement']),
  createSection('Check results', ['unrated']),
];
