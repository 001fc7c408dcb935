import { isInstallOpen } from '../../../../domain/install-status.js';
import { createEquipmentSummary, createEquipmentTable } from './equipment-lists.js';
import {
  createBriefExceptionRow,
  createBriefRemovalRow,
  filterExceptions,
  NOT_INSTALLED_TYPES,
  PROBLEM_TYPES,
} from './exception-sections.js';
import { createHeading, createMutedParagraph, createSpacer, sumHeights } from './layout.js';
import { createSignOffBlock } from './sign-off.js';
import { createSiteBlocks } from './site-summary.js';

const MAX_ROW_COUNT = 12;
const ABRIDGED_NAME_LINE_COUNT = 3;

function createSection(title, blocks, emptyText) {
  const content = blocks.length > 0 ? blocks : [createMutedParagraph(emptyText)];
  return [createSpacer(10), createHeading(title), ...content];
}

function limitRows(rows, rowCount) {
  if (rows.length <= rowCount) return rows;
  const count = rowCount > 0 ? `${rows.length - rowCount} more` : rows.length;
  return [
    ...rows.slice(0, rowCount),
    createMutedParagraph(`${count} listed on the following pages.`),
  ];
}

/** A survey with no outcomes cannot tell a passed check from a failed one. */
function describeNoProblems(report) {
  const hasUnratedChecks = filterExceptions(report, ['unrated']).length > 0;
  return hasUnratedChecks ? 'See “Check results” for the answer to each check.' : 'None reported.';
}

/**
 * Lays out what was installed, the problems, what was not installed and the signature within
 * `height`. To fit, the equipment table first becomes a summary, then the lists are shortened, and only
 * then the site's names.
 * @param {import('./report.js').Report} report
 * @returns {{ blocks: import('./layout.js').Block[], deferredTable: import('./layout.js').Block[] }}
 *   `deferredTable` is the equipment table if it did not fit, and otherwise empty
 */
export function createFirstPage(report, height) {
  const fullSiteBlocks = createSiteBlocks(report);
  const table = createEquipmentTable(report);
  const problemRows = filterExceptions(report, PROBLEM_TYPES).map(createBriefExceptionRow);
  const notInstalledRows = [
    ...filterExceptions(report, NOT_INSTALLED_TYPES).map(createBriefExceptionRow),
    ...report.removedDevices.map(createBriefRemovalRow),
  ];
  const signOffBlock = createSignOffBlock(report);
  // Until the work is submitted, the list includes devices that are only planned.
  const equipmentTitle = isInstallOpen(report.install.status) ? 'Equipment' : 'Installed';
  const createBlocks = (equipmentBlocks, rowCount, siteBlocks = fullSiteBlocks) => [
    ...siteBlocks,
    ...createSection(equipmentTitle, equipmentBlocks, 'No device is installed.'),
    ...createSection('Problems', limitRows(problemRows, rowCount), describeNoProblems(report)),
    ...createSection('Not installed', limitRows(notInstalledRows, rowCount), 'None.'),
    ...createSection('Manager sign-off', [signOffBlock]),
  ];

  const fullBlocks = createBlocks(table, Infinity);
  if (sumHeights(fullBlocks) <= height) return { blocks: fullBlocks, deferredTable: [] };

  const [longSummary, shortSummary] = [3, 1].map((lineCount) =>
    createEquipmentSummary(report, lineCount),
  );
  const candidates = [createBlocks(longSummary, Infinity)];
  for (let rowCount = MAX_ROW_COUNT; rowCount >= 0; rowCount -= 1) {
    candidates.push(createBlocks(shortSummary, rowCount));
  }
  const blocks =
    candidates.find((each) => sumHeights(each) <= height) ??
    createBlocks(shortSummary, 0, createSiteBlocks(report, ABRIDGED_NAME_LINE_COUNT));
  return { blocks, deferredTable: table };
}
