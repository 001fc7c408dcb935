import { getMediaKey } from '../../../domain/media-key.js';
import { INCIDENT_LIST_JSON } from './incident-queries.js';
import { INSTALL_JSON } from './queries.js';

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
  'updatedAt', format_instant(d.updated_at), 'serial', d.serial,
  'commissionState', d.commission_state, 'commissionError', d.commission_error,
  'commissionErrorCode', d.commission_error_code,
  'commissionAttemptedAt', format_instant(d.commission_attempted_at),
  'platformDeviceId', d.platform_device_id)`;

/** SQL for the API's Answer, given `answers a`. */
export const ANSWER_JSON = `json_build_object('deviceId', a.device_id, 'stepId', a.step_id,
  'value', a.value, 'updatedAt', format_instant(a.updated_at))`;

// One statement reads one snapshot, so the content always matches the revision.
const BUNDLE_QUERY = `
  WITH current_devices AS (SELECT * FROM devices WHERE install_id = $1 AND removed_at IS NULL)
  SELECT
    ${INSTALL_JSON} AS install,
    (SELECT steps FROM template_versions WHERE version = i.template_version) AS steps,
    (SELECT coalesce(json_agg(${DEVICE_JSON} ORDER BY d.created_at, d.id), '[]')
     FROM current_devices d) AS devices,
    (SELECT coalesce(json_agg(${ANSWER_JSON} ORDER BY a.device_id, a.step_id), '[]')
     FROM answers a
     WHERE a.install_id = $1 AND a.device_id IN (SELECT id FROM current_devices)) AS answers,
    (SELECT coalesce(json_agg(json_build_object('id', m.id, 'deviceId', m.device_id,
       'stepId', m.step_id, 'bytes', m.bytes, 'isDamaged', m.is_damaged,
       'takenAt', format_instant(m.captured_at))
       ORDER BY m.captured_at, m.id), '[]')
     FROM media m
     WHERE m.install_id = $1 AND m.device_id IN (SELECT id FROM current_devices)) AS photos,
    ${INCIDENT_LIST_JSON} AS incidents,
    (SELECT coalesce(json_agg(json_build_object('id', m.id, 'ownerId', m.owner_id,
       'bytes', m.bytes, 'isDamaged', m.is_damaged, 'takenAt', format_instant(m.captured_at))
       ORDER BY m.created_at, m.id), '[]')
     FROM media m WHERE m.install_id = $1 AND m.kind = 'attachment') AS attachments,
    (SELECT json_build_object('id', m.id, 'installId', m.install_id,
       'managerName', m.manager_name, 'signedAt', format_instant(m.captured_at),
       'updatedAt', format_instant(i.signature_updated_at), 'readBack', m.read_back,
       'isDamaged', m.is_damaged)
     FROM media m WHERE m.install_id = $1 AND m.kind = 'signature') AS signature,
    (SELECT coalesce(json_agg(json_build_object('id', f.id, 'deviceId', f.device_id,
       'stepId', f.step_id, 'comment', f.comment, 'kind', f.kind,
       'createdAt', format_instant(f.created_at)) ORDER BY f.created_at, f.id), '[]')
     FROM flags f
     WHERE f.install_id = $1 AND f.closed_at IS NULL
       AND f.device_id IN (SELECT id FROM current_devices)) AS flags,
    (SELECT coalesce(json_agg(json_build_object('id', e.id, 'type', e.type,
       'at', format_instant(e.created_at), 'detail', e.detail ->> 'text',
       'actorName', (SELECT display_name FROM accounts WHERE id = e.actor_id))
       ORDER BY e.created_at, e.id), '[]')
     FROM audit_events e WHERE e.install_id = $1 AND e.type = ANY ($2)) AS history,
    (SELECT max(version) FROM guide_versions) AS "guideVersion"
  FROM installs i
  WHERE i.id = $1`;

/** Returns the API's Bundle, without the devices that the office removed, or null. */
export async function getBundle(client, installId) {
  const { rows } = await client.query({
    name: 'get-bundle',
    text: BUNDLE_QUERY,
    values: [installId, HISTORY_TYPES],
  });
  if (rows.length === 0) {
    return null;
  }
  const [bundle] = rows;
  const addRemoteKey = (media) => ({
    ...media,
    remoteKey: getMediaKey(bundle.install.id, media.id),
  });
  return {
    ...bundle,
    photos: bundle.photos.map(addRemoteKey),
    attachments: bundle.attachments.map(addRemoteKey),
    signature: bundle.signature && addRemoteKey(bundle.signature),
  };
}
