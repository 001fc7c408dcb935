import { addCalendarDays, getToday } from '../../src/infrastructure/calendar.js';
import { createInstall } from './factories.js';
import { getRedirectPath, readFieldValue } from './office-client.js';

/** Creates an install at a site of its own. `dayOffset` is its date in days from today. */
export async function createPlannedInstall(
  context,
  {
    technicianId = null,
    siteName = 'Harbor Grill',
    dayOffset = 1,
    status = 'assigned',
    cancellationReason = null,
  } = {},
) {
  const installId = await createInstall(context, technicianId);
  await context.pool.query(
    `WITH install AS (
       UPDATE installs SET scheduled_date = $3, status = $4, cancellation_reason = $5::text,
         cancelled_at = CASE WHEN $5 IS NOT NULL THEN now() END, submitted_at = now()
       WHERE id = $1 RETURNING site_id)
     UPDATE sites SET name = $2 WHERE id = (SELECT site_id FROM install)`,
    [installId, siteName, addCalendarDays(getToday(), dayOffset), status, cancellationReason],
  );
  return installId;
}

/** Returns the text of each row's link on a list page. */
export function readRowTitles(html) {
  return [...html.matchAll(/class="row-link"[^>]*>([^<]*)/g)].map(([, title]) => title);
}

/** Returns a hidden field's value as a browser would post it. */
export function readHiddenValue(html, name) {
  return readFieldValue(html, name).replaceAll('&#34;', '"').replaceAll('&amp;', '&');
}

/** Returns the fields that a bulk change's preview posts. */
export function readConfirmationFields(html) {
  return {
    fingerprint: readHiddenValue(html, 'fingerprint'),
    previewedInstalls: readHiddenValue(html, 'previewedInstalls'),
  };
}

/** Sends a bulk change's form. Returns its preview, and a function that confirms it. */
export async function previewBulkChange(office, formPath, fields) {
  const path = getRedirectPath(await office.postForm(formPath, fields));
  const html = await office.readPage(path);
  return { path, html, confirmChange: () => office.postForm(path, readConfirmationFields(html)) };
}
