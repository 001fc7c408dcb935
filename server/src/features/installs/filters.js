import {
  ACTIVE_STATUSES,
  canChangeDevices,
  INSTALL_STATUS,
  OPEN_STATUSES,
} from '../../../domain/install-status.js';
import { joinConditions } from '../../infrastructure/database/parameters.js';
import { searchSites } from '../sites/search-queries.js';

/**
 * @typedef {object} InstallFilters each one is optional
 * @property {keyof typeof VIEWS} [view]
 * @property {string} [today] `YYYY-MM-DD` in the user's time zone; required by `today` and `overdue`
 * @property {string} [search] matches the site
 * @property {string} [status] excludes cancelled installs, except in the `cancelled` view
 * @property {string} [from] the earliest scheduled date
 * @property {string} [to] the latest scheduled date
 * @property {string} [technicianId]
 * @property {string} [firm]
 * @property {string} [siteId]
 */

function hasStatusIn(statuses) {
  return `cancelled_at IS NULL AND installs.status IN (${statuses.map((status) => `'${status}'`)})`;
}

const IS_DUE = hasStatusIn(OPEN_STATUSES);
export const IS_ACTIVE = hasStatusIn(ACTIVE_STATUSES);
export const IS_AWAITING_REVIEW = `installs.status = '${INSTALL_STATUS.SUBMITTED}'`;
export const NEEDS_REASSIGNMENT = `${IS_ACTIVE} AND technician_id IN (
  SELECT id FROM accounts WHERE role <> 'technician' OR NOT is_active)`;

/**
 * The technician left before finishing, and nobody has resumed or rescheduled the visit since. An
 * offline phone can report the departure after the office has rescheduled.
 */
const ENDED_EARLY = `installs.id IN (
  SELECT install_id FROM incidents
  WHERE kind = 'early_departure' AND withdrawn_at IS NULL AND NOT EXISTS (
    SELECT FROM audit_events AS later
    WHERE later.install_id = incidents.install_id AND later.type = 'rescheduled'
      AND later.created_at > incidents.recorded_at))`;

/** The named subsets of installs. One that `isHistory` is listed latest first. */
export const VIEWS = {
  due: { getCondition: () => IS_DUE },
  today: { getCondition: (addToday) => `cancelled_at IS NULL AND scheduled_date = ${addToday()}` },
  overdue: {
    getCondition: (addToday) =>
      `${hasStatusIn(OPEN_STATUSES.filter(canChangeDevices))} AND scheduled_date < ${addToday()}`,
  },
  unassigned: { getCondition: () => `${IS_ACTIVE} AND technician_id IS NULL` },
  needsReassignment: { getCondition: () => NEEDS_REASSIGNMENT },
  endedEarly: { getCondition: () => `${IS_DUE} AND ${ENDED_EARLY}` },
  awaitingReview: { getCondition: () => IS_AWAITING_REVIEW },
  active: { getCondition: () => IS_ACTIVE },
  scheduled: { getCondition: () => 'cancelled_at IS NULL' },
  cancelled: { getCondition: () => 'cancelled_at IS NOT NULL', isHistory: true },
  all: { getCondition: () => 'true', isHistory: true },
};

/**
 * Runs the filters' site search, and adds their values to `parameters`.
 * @param {InstallFilters} filters
 * @param {{ isInDateOrder?: boolean }} [options] whether the query is ordered by `scheduled_date`
 * @returns SQL conditions on `installs`: `getCondition()` for all the filters,
 *   `getPageConditions()` for the same as fields of a `PageQuery`, and for counting several views,
 *   `isBroadSearch`, `sharedCondition` and `getViewCondition(view)`
 */
export async function resolveFilters(client, filters, parameters, { isInDateOrder = false } = {}) {
  const { today, search, status, from, to, technicianId, firm, siteId } = filters;
  const { add } = parameters;
  const siteSearch = await searchSites(client, search, { isInDateOrder });
  const searchCondition = siteSearch.getCondition(parameters);
  const fieldCondition = joinConditions([
    status && `installs.status = ${add(status)}`,
    from && `scheduled_date >= ${add(from)}`,
    to && `scheduled_date <= ${add(to)}`,
    technicianId && `technician_id = ${add(technicianId)}`,
    firm && `technician_id IN (SELECT id FROM accounts WHERE firm = ${add(firm)})`,
    siteId && `site_id = ${add(siteId)}`,
  ]);
  const getViewCondition = (view) =>
    joinConditions([
      VIEWS[view].getCondition(() => add(today)),
      status && view !== 'cancelled' && 'cancelled_at IS NULL',
    ]);
  const getFilterCondition = () =>
    `${fieldCondition} AND ${getViewCondition(filters.view ?? 'all')}`;
  return {
    isBroadSearch: siteSearch.isBroad,
    sharedCondition: `${searchCondition} AND ${fieldCondition}`,
    getViewCondition,
    getCondition: () => `${searchCondition} AND ${getFilterCondition()}`,
    getPageConditions: () => ({
      where: getFilterCondition(),
      searchConditions: [searchCondition],
      isBroadSearch: siteSearch.isBroad,
      gistCondition: isInDateOrder && siteSearch.isBroad ? searchCondition : null,
    }),
  };
}
