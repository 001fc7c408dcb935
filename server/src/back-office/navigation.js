import { getQueueCounts } from '../features/installs/list-queries.js';
import { isScriptRequest } from './session.js';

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
  { id: 'api-keys', label: 'API keys', icon: 'key', isAdminOnly: true },
  { id: 'audit', label: 'Audit log', icon: 'clock-rotate-left', isAdminOnly: true },
];

function formatBadge(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;
}

/** Returns the menu's badges by item id, and their total as the start of a tab's title. */
async function getCounts(pool) {
  const counts = await getQueueCounts(pool, MAX_BADGE_COUNT + 1);
  const countedItems = ITEMS.filter(({ countName }) => countName);
  const totalCount = countedItems.reduce((sum, { countName }) => sum + counts[countName], 0);
  return {
    badges: Object.fromEntries(
      countedItems.map(({ id, countName }) => [id, formatBadge(counts[countName])]),
    ),
    titlePrefix: totalCount > 0 ? `(${formatBadge(totalCount)}) ` : '',
  };
}

/** Returns the handler that `scripts/live-lists.js` polls. */
export function createCountsHandler({ pool }) {
  return async (_request, response) => response.json(await getCounts(pool));
}

/** Returns middleware that gives the layout its menu, and the message of the preceding redirect. */
export function createNavigationLoader({ pool }) {
  return async (request, response, next) => {
    const { badges, titlePrefix } = await getCounts(pool);
    const isAdmin = response.locals.account.role === 'admin';
    response.locals.navigationItems = ITEMS.filter((item) => isAdmin || !item.isAdminOnly).map(
      (item) => ({ ...item, badge: badges[item.id] }),
    );
    response.locals.titlePrefix = titlePrefix;
    response.locals.flashMessage = request.session.flashMessage;
    // Another tab's poll can arrive between a redirect and its page.
    if (!isScriptRequest(request)) delete request.session.flashMessage;
    next();
  };
}
