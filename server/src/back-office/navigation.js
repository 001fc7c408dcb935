import { getQueueCounts } from '../features/installs/list-queries.js';

const MAX_BADGE_COUNT = 99;

const ITEMS = [
  { id: 'overview', path: '', label: 'Overview', icon: 'chart-column' },
  { id: 'reviews', label: 'Review queue', icon: 'clipboard-check', countName: 'reviewCount' },
  { id: 'questions', label: 'Questions', icon: 'comments', countName: 'questionCount' },
  { id: 'installs', label: 'Installs', icon: 'screwdriver-wrench' },
  { id: 'sites', label: 'Sites', icon: 'location-dot' },
  { id: 'registry', label: 'Device registry', icon: 'barcode' },
  { id: 'published', label: 'Guide and surveys', icon: 'book-open' },
  { id: 'accounts', label: 'Accounts', icon: 'user-group', isAdminOnly: true },
  { id: 'audit', label: 'Audit log', icon: 'clock-rotate-left', isAdminOnly: true },
];

function formatBadge(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;
}

/** Gives the layout its navigation items and the message of the preceding redirect. */
export function loadNavigation({ pool }) {
  return async (request, response, next) => {
    const counts = await getQueueCounts(pool, MAX_BADGE_COUNT + 1);
    const isAdmin = response.locals.account.role === 'admin';
    response.locals.navigationItems = ITEMS.filter((item) => isAdmin || !item.isAdminOnly).map(
      (item) => ({ ...item, badge: formatBadge(counts[item.countName]) }),
    );
    response.locals.flashMessage = request.session.flashMessage;
    delete request.session.flashMessage;
    next();
  };
}
