import { canChangeDevices, INSTALL_STATUS, isInstallReturned } from '@domain/install-status';
import { normalizeText } from '@domain/text';
import { isInstallDueSoon } from '@utils/dueInstalls';

const GROUP_ORDER = [
  'attention',
  'overdue',
  'today',
  'upcoming',
  'cancelled',
  INSTALL_STATUS.SUBMITTED,
  INSTALL_STATUS.APPROVED,
];

function getGroup(install, today, reminder) {
  const { status, scheduledDate, isReassigned, submit } = install;
  // Today's cancellation stays where the technician looks before setting off.
  if (install.cancellation && !isReassigned) return scheduledDate === today ? 'today' : 'cancelled';
  if (isInstallReturned(status) || isReassigned || install.isMissing || submit.error || reminder)
    return 'attention';
  if (!canChangeDevices(status)) return status;
  if (scheduledDate === today) return 'today';
  return scheduledDate < today ? 'overdue' : 'upcoming';
}

/**
 * Groups installs into the sections of the Sites list, each by date and then name.
 * @param {object[]} installs
 * @param {string} today `YYYY-MM-DD`
 * @param {Record<string, object | null>} reminders the result of `selectReminders`
 * @returns {{ key: string, data: object[] }[]}
 */
export function groupInstalls(installs, today, reminders) {
  const sorted = [...installs].sort(
    (first, second) =>
      Date.parse(first.scheduledDate) - Date.parse(second.scheduledDate) ||
      first.site.name.localeCompare(second.site.name),
  );
  return GROUP_ORDER.map((key) => ({
    key,
    data: sorted.filter((install) => getGroup(install, today, reminders[install.id]) === key),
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

/** Returns the installs that are due soon and not ready offline. */
export function findDueDownloads(installs, nowMs) {
  return installs.filter(
    (install) => isInstallDueSoon(install, nowMs) && !install.offlineReady && !install.isReassigned,
  );
}
