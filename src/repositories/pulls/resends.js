import { getEvidenceTime } from '../storage/evidenceTime.js';
import { putResendCounts } from '../storage/installs.js';
import { getEditChanges } from '../storage/records.js';
import { listInstallRows } from '../storage/tables.js';
import { findLostWork, listDeliveredWork } from './lostWork.js';

const isImage = ({ kind, payload }) => kind !== 'deletion' && payload.mediaId !== undefined;

/** Returns the edits that send `records` again. An image can be sent only from its retained file. */
function createResendEdits(account, tables, { id: installId, reviewedAt }, records) {
  const paths = new Map(
    listInstallRows(tables.uploads, installId).map(({ id, path }) => [id, path]),
  );
  const createdAt = getEvidenceTime(tables, account.clock);
  return records
    .filter((record) => !isImage(record) || paths.has(record.payload.mediaId))
    .map((record) => ({
      ...record,
      installId,
      createdAt,
      payload: {
        ...record.payload,
        ...(isImage(record) && { path: paths.get(record.payload.mediaId) }),
        ...(record.kind === 'submit' && { reviewedAt }),
      },
    }));
}

/** Returns the changes that queue what `bundle` shows the server to have lost or damaged. */
export function getResendChanges(account, tables, bundle, confirmedRecords) {
  const { install } = bundle;
  const { lostRecords, damagedRecords } = findLostWork(tables, bundle, confirmedRecords);
  const lostEdits = createResendEdits(account, tables, install, lostRecords);
  const edits = [...lostEdits, ...createResendEdits(account, tables, install, damagedRecords)];
  const changes = edits.length > 0 ? getEditChanges(account, tables, edits) : [];
  if (lostRecords.length === 0) return changes;

  const itemCount = lostEdits.length;
  const counts = { itemCount, missingImageCount: lostRecords.length - itemCount };
  return [...changes, putResendCounts(tables.installs[install.id], counts)];
}

/** A former assignee cannot read what a restore has lost, so these changes queue all of its copy. */
export function getFullResendChanges(account, tables, { id, summary }) {
  const edits = createResendEdits(account, tables, summary, listDeliveredWork(tables, id));
  return edits.length > 0 ? getEditChanges(account, tables, edits) : [];
}
