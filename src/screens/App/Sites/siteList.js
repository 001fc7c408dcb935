import {
  canChangeDevices,
  INSTALL_STATUS,
  isInstallOpen,
  isInstallReturned,
} from '@domain/install-status';
import { normalizeText } from '@domain/text';

const GROUP_ORDER = [
  'attention',
  'overdue',
  'today',
  'upcoming',
  'cancelled',
  INSTALL_STATUS.SUBMITTED,
  INSTALL_STATUS.APPROVED,
];

function getGroup(install, today) {
  const { status, scheduledDate, isReassigned, submit } = install;
  // Today's cancellation stays where the technician looks before setting off.
  if (install.cancellation && !isReassigned) return scheduledDate === today ? 'today' : 'cancelled';
  if (isInstallReturned(status) || isReassigned || submit.error) return 'attention';
  if (!canChangeDevices(status)) return status;
  if (scheduledDate === today) return 'today';
  return scheduledDate < today ? 'overdue' : 'upcoming';
}

/**
 * Groups installs into the sections of the Sites list, each by date and then name.
 * @param {object[]} installs
 * @param {string} today `YYYY-MM-DD`
 * @returns {{ key: string, data: object[] }[]}
 */
export function groupInstalls(installs, today) {
  const sorted = [...installs].sort(
    (first, second) =>
      Date.parse(first.scheduledDate) - Date.parse(second.scheduledDate) ||
      first.site.name.localeCompare(second.site.name),
  );
  return GROUP_ORDER.map((key) => ({
    key,
    data: sorted.filter((install) => getGroup(install, today) === key),
  })).filter((section) => section.data.length > 0);
}

/** Keeps the installs whose site has every word of `query`, ignoring case, accents and apostrophes. */
export function filterInstalls(installs, query) {
  const words = normalizeText(query).split(' ').filter(Boolean);
  if (words.length === 0) return installs;
  return installs.filter(({ site }) => {
    const siteText = normalizeText(
      [site.name, site.storeNumber, site.addressLine, site.city, site.contactName].join(' '),
    );
    return words.every((word) => siteText.includes(word));
  });
}

/** Returns the open installs due by `lastDate` (`YYYY-MM-DD`) that are not ready offline. */
export function findDueDownloads(installs, lastDate) {
  return installs.filter(
    ({ status, scheduledDate, offlineReady, isReassigned, cancellation }) =>
      isInstallOpen(status) &&
      scheduledDate <= lastDate &&
      !offlineReady &&
      !isReassigned &&
      !cancellation,
  );
}
