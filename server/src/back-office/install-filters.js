import { z } from 'zod';
import { INSTALL_STATUSES } from '../../domain/install-status.js';
import { VIEWS } from '../features/installs/filters.js';
import { SORT_ORDERS } from '../features/installs/list-queries.js';
import { createFilterSchema, readListQuery } from './lists.js';

const FILTER_SCHEMAS = {
  view: createFilterSchema(z.enum(Object.keys(VIEWS))),
  status: createFilterSchema(z.enum(INSTALL_STATUSES)),
  from: createFilterSchema(z.iso.date()),
  to: createFilterSchema(z.iso.date()),
  technicianId: createFilterSchema(z.guid()),
  firm: createFilterSchema(z.string().min(1)),
  sort: createFilterSchema(z.enum(Object.keys(SORT_ORDERS))),
  direction: createFilterSchema(z.enum(['ascending', 'descending'])),
};

/** The label and empty state of each view. One that `isTab` is always offered. */
export const VIEW_PAGES = {
  due: { label: 'Due', isTab: true, emptyTitle: 'Nothing is due' },
  today: { label: 'Today', isTab: true, emptyTitle: 'No installs today' },
  overdue: { label: 'Overdue', isTab: true, emptyTitle: 'Nothing is overdue' },
  unassigned: { label: 'Unassigned', isTab: true, emptyTitle: 'Every install has a technician' },
  needsReassignment: { label: 'Needs reassigning', emptyTitle: 'Nothing needs reassigning' },
  endedEarly: { label: 'Ended early', emptyTitle: 'No visit ended early' },
  awaitingReview: { label: 'Awaiting review', isTab: true, emptyTitle: 'Nothing awaits review' },
  active: { label: 'Unfinished', emptyTitle: 'Nothing is unfinished' },
  scheduled: { label: 'Not cancelled', emptyTitle: 'Nothing is scheduled' },
  cancelled: { label: 'Cancelled', isTab: true, emptyTitle: 'No cancelled installs' },
  all: { label: 'All', isTab: true, emptyTitle: 'No installs yet' },
};

/** Parses the filters that the Installs list, its bulk actions and its exports share. */
export function readInstallQuery(request, response) {
  return { ...readListQuery(request, response, FILTER_SCHEMAS), today: response.locals.today };
}

export function hasFilters({ search, status, from, to, technicianId, firm }) {
  return Boolean(search || status || from || to || technicianId || firm);
}
