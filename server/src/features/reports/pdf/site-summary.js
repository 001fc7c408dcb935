import { countExceptions } from '../../../../domain/exceptions.js';
import { isInstallApproved } from '../../../../domain/install-status.js';
import { formatAddress } from '../../../../domain/site.js';
import { formatCount } from '../../../infrastructure/text-format.js';
import { formatDate } from './format.js';
import { createFactRows, createNotice, createParagraph, createSpacer } from './layout.js';
import { layOutText } from './text.js';
import { CONTENT_WIDTH, TEXT_STYLES } from './theme.js';

const DRAFT_REASONS = {
  assigned: 'Work at this site has not started.',
  in_progress: 'Work at this site is in progress, so details may change.',
  submitted: 'The work is complete and is waiting for the install team’s review.',
  returned: 'The work is being finished after the install team’s review, so details may change.',
};

function describeApproval({ install, approverName, evaluation, timeZone }) {
  const date = formatDate(install.reviewedAt, timeZone);
  const releaseCount = evaluation.devices.filter(({ device }) => device.serialReleasedAt).length;
  return [
    `${approverName ?? 'The install team'} reviewed the wiring and photos, and approved this install on ${date}.`,
    releaseCount > 0 &&
      `Released since then, and marked in this report: ${formatCount(releaseCount, 'serial')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function getStatusNotice(report) {
  const { install, exceptions } = report;
  if (install.cancellation) {
    return { tone: 'warning', title: 'Draft: cancelled', text: 'This install was cancelled.' };
  }
  if (!isInstallApproved(install.status)) {
    return {
      tone: 'warning',
      title: 'Draft: not yet approved',
      text: DRAFT_REASONS[install.status],
    };
  }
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
  const text = describeApproval(report);
  return caveats.length === 0
    ? { tone: 'success', title: 'Approved', text }
    : { tone: 'warning', title: `Approved, with ${caveats.join(', ')}`, text };
}

function getTitle(text, maxLineCount) {
  const title = { text, style: TEXT_STYLES.title };
  const isLong = layOutText(title, CONTENT_WIDTH).length > 1;
  return isLong ? { text, style: TEXT_STYLES.heading, maxLineCount } : title;
}

/**
 * The site's access notes are left out, because they can hold door and alarm codes.
 * @param {number} [maxLineCount] of each name and of the address
 */
export function createSiteBlocks(report, maxLineCount) {
  const { install, technicianNames } = report;
  const { site } = install;
  const address = [site.storeNumber && `Store ${site.storeNumber}`, formatAddress(site)];
  const facts = [
    { label: 'Scheduled date', text: formatDate(install.scheduledDate) },
    {
      label: technicianNames.length > 1 ? 'Technicians' : 'Technician',
      text: technicianNames.join('\n') || 'Unassigned',
    },
    {
      label: 'Site contact',
      text: [site.contactName, site.contactPhone].filter(Boolean).join(' · '),
    },
  ].map((fact) => ({ ...fact, maxLineCount }));
  return [
    createParagraph([
      getTitle(site.name, maxLineCount),
      { text: address.filter(Boolean).join(' · '), style: TEXT_STYLES.muted, maxLineCount },
    ]),
    ...createFactRows(facts, facts.length),
    createSpacer(4),
    createNotice(getStatusNotice(report)),
  ];
}
