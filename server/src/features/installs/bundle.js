import { getMediaKey } from '../../../domain/media-key.js';
import { INCIDENT_LIST_JSON } from './incident-queries.js';
import { INSTALL_JSON } from './queries.js';
import { getThreadJson } from './thread-queries.js';

const HISTORY_TYPES = [
  'assigned',
  'reassigned',
  'rescheduled',
  'started',
  'signed',
  'submitted',
  'returned',
  'approved',
  'device_removed',
  'device_not_installed',
  'device_reinstated',
  'unit_replaced',
  'left_early',
  'resumed',
];

/** SQL for the API's Device, given `devices d`. */
export const DEVICE_JSON = `json_build_object(
  'id', d.id, 'installId', d.install_id, 'equipmentType', d.equipment_type, 'label', d.label,
  'origin', d.origin, 'createdAt', format_instant(d.created_at),
  'updatedAt', format_instant(d.updated_at), 'serial', coalesce(d.serial, d.released_serial),
  'serialReleasedAt', format_instant(d.serial_released_at),
  'commissionState', d.commission_state, 'commissionError', d.commission_error,
  'commissionErrorCode', d.commission_error_code, 'serialHolder', d.serial_holder,
  'commissionAttemptedAt', format_instant(d.commission_attempted_at),
  'commissionResetAt', format_instant(d.commission_reset_at),
  'version', d.version, 'authorId', d.author_id, 'conflicts', d.conflicts,
  'platformDeviceId', d.platform_device_id)`;

/** SQL for the API's Answer, given `answers a`. */
export const ANSWER_JSON = `json_build_object('deviceId', a.device_id, 'stepId', a.step_id,
  'value', a.value, 'updatedAt', format_instant(a.updated_at), 'version', a.version,
  'authorId', a.author_id, 'conflicts', a.conflicts)`;

/** SQL for the API's Flag, given `flags f`. */
export const FLAG_JSON = `json_build_object('id', f.id, 'deviceId', f.device_id,
  'stepId', f.step_id, 'comment', f.comment, 'spanishComment', f.spanish_comment, 'kind', f.kind,
  'createdAt', format_instant(f.created_at), 'flaggedState', f.flagged_state, 'rings', f.rings,
  'messages', ${getThreadJson('f')})`;

// One statement reads one snapshot, so the content always matches the revision.
const BUNDLE_QUERY = `
  WITH current_devices AS (SELECT * FROM devices WHERE install_id = $1 AND removed_at IS NULL)
  SELECT
    ${INSTALL_JSON} AS install,
    (SELECT steps FROM template_versions WHERE version = i.template_version) AS steps,
    (SELECT coalesce(json_agg(${DEVICE_JSON} ORDER BY d.created_at, d.id), '[]')
     FROM devices d WHERE d.install_id = $1) AS devices,
    ARRAY(SELECT id FROM current_devices) AS "currentDeviceIds",
    (SELECT coalesce(json_agg(${ANSWER_JSON} ORDER BY a.device_id, a.step_id), '[]')
     FROM answers a WHERE a.install_id = $1) AS answers,
    (SELECT coalesce(json_agg(json_build_object('id', m.id, 'deviceId', m.device_id,
       'stepId', m.step_id, 'bytes', m.bytes, 'isDamaged', m.is_damaged,
       'takenAt', format_instant(m.captured_at), 'authorId', m.author_id)
       ORDER BY m.captured_at, m.id), '[]')
     FROM media m WHERE m.install_id = $1 AND m.kind = 'photo') AS photos,
    (SELECT coalesce(json_agg(json_build_object('id', m.id, 'installId', m.install_id,
       'managerName', m.manager_name, 'signedAt', format_instant(m.captured_at),
       'updatedAt', format_instant(coalesce(m.updated_at, m.captured_at)), 'readBack', m.read_back,
       'timeZone', m.time_zone, 'isDamaged', m.is_damaged, 'version', m.version,
       'authorId', m.author_id)
       ORDER BY m.is_conflict, m.updated_at DESC), '[]')
     FROM media m WHERE m.install_id = $1 AND m.kind = 'signature') AS signatures,
    ${INCIDENT_LIST_JSON} AS incidents,
    (SELECT coalesce(json_agg(json_build_object('id', m.id, 'ownerId', m.owner_id,
       'bytes', m.bytes, 'isDamaged', m.is_damaged, 'takenAt', format_instant(m.captured_at),
       'authorId', m.author_id) ORDER BY m.created_at, m.id), '[]')
     FROM media m WHERE m.install_id = $1 AND m.kind = 'attachment') AS attachments,
    ARRAY(SELECT record_id FROM tombstones WHERE install_id = $1 AND is_device) AS "deletedDeviceIds",
    ARRAY(SELECT record_id FROM tombstones WHERE install_id = $1 AND NOT is_device) AS "deletedMediaIds",
    (SELECT coalesce(json_agg(json_build_object('id', id, 'displayName', display_name)), '[]')
     FROM accounts WHERE id = ANY (i.former_technician_ids || i.technician_id)) AS authors,
    (SELECT coalesce(json_agg(${FLAG_JSON} ORDER BY f.created_at, f.id), '[]')
     FROM flags f
     WHERE f.install_id = $1 AND f.closed_at IS NULL
       AND f.device_id IN (SELECT id FROM current_devices)) AS flags,
    (SELECT coalesce(json_agg(json_build_object('id', f.id, 'deviceId', f.device_id,
       'stepId', f.step_id, 'messages', ${getThreadJson('f')}) ORDER BY f.created_at, f.id), '[]')
     FROM flags f
     WHERE f.install_id = $1
       AND (f.closed_at IS NOT NULL OR f.device_id NOT IN (SELECT id FROM current_devices)))
      AS "closedFlags",
    (SELECT coalesce(json_agg(json_build_object('deviceId', c.device_id,
       'clearedAt', format_instant(c.cleared_at),
       'reviewerName', (SELECT display_name FROM accounts WHERE id = c.reviewer_id))
       ORDER BY c.cleared_at), '[]')
     FROM device_clearances c WHERE c.install_id = $1) AS clearances,
    (SELECT coalesce(json_agg(json_build_object('id', e.id, 'type', e.type,
       'at', format_instant(e.created_at), 'detail', e.detail ->> 'text',
       'actorName', (SELECT display_name FROM accounts WHERE id = e.actor_id))
       ORDER BY e.created_at, e.id), '[]')
     FROM audit_events e WHERE e.install_id = $1 AND e.type = ANY ($2)) AS history,
    (SELECT max(version) FROM guide_versions) AS "guideVersion"
  FROM installs i
  WHERE i.id = $1`;

/** Returns the API's Bundle, or null. The devices that the office removed are apart, in `removed`. */
export async function getBundle(client, installId) {
  const { rows } = await client.query({
    name: 'get-bundle',
    text: BUNDLE_QUERY,
    values: [installId, HISTORY_TYPES],
  });
  if (rows.length === 0) {
    return null;
  }
  const [{ currentDeviceIds, signatures, ...bundle }] = rows;
  const addRemoteKey = (media) => ({
    ...media,
    remoteKey: getMediaKey(bundle.install.id, media.id),
  });
  const currentIds = new Set(currentDeviceIds);
  const selectContent = (isCurrent) => ({
    devices: bundle.devices.filter(({ id }) => currentIds.has(id) === isCurrent),
    answers: bundle.answers.filter(({ deviceId }) => currentIds.has(deviceId) === isCurrent),
    photos: bundle.photos
      .filter(({ deviceId }) => currentIds.has(deviceId) === isCurrent)
      .map(addRemoteKey),
  });
  const [signature = null, ...conflictingSignatures] = signatures.map(addRemoteKey);
  return {
    ...bundle,
    ...selectContent(true),
    removed: selectContent(false),
    attachments: bundle.attachments.map(addRemoteKey),
    signature,
    conflictingSignatures,
  };
}
