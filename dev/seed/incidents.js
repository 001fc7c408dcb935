import { randomUUID } from 'node:crypto';
import { INCIDENT_DEFAULTS } from '../../server/domain/incidents.js';
import { findDevice } from '../../server/src/features/devices/queries.js';
import { describeIncidentEvent } from '../../server/src/features/incidents/events.js';
import { upsertIncident } from '../../server/src/features/incidents/queries.js';
import { markSerialFaulty } from '../../server/src/features/registry/fault-queries.js';
import { insertHistoryEvent, storeMedia } from './visit.js';

/** Marks a spare serial as the faulty unit that the device's own one replaced. */
async function replaceUnit({ client, availableSerials }, { equipmentType, serial }, reason) {
  const previousSerial = availableSerials[equipmentType].pop();
  await markSerialFaulty(client, { serial: previousSerial, equipmentType, reason });
  return { previousSerial, serial };
}

async function recordIncident(visit, { deviceLabel, photos = [], ...fields }) {
  const { client, installId, accounts, images, advanceClock } = visit;
  const deviceId = visit.deviceIdsByLabel[deviceLabel] ?? null;
  const device = deviceId && (await findDevice(client, installId, deviceId));
  const serials =
    fields.kind === 'replacement' && (await replaceUnit(visit, device, fields.reason));
  const recordedAt = advanceClock(3);
  const identity = { id: randomUUID(), deviceId, recordedAt, updatedAt: recordedAt };
  const incident = { ...INCIDENT_DEFAULTS, ...identity, ...fields, ...serials };
  await upsertIncident(client, installId, { ...incident, authorId: accounts.technician.id });

  for (const photoId of photos) {
    await storeMedia(visit, images.photosById[photoId], {
      kind: 'attachment',
      contentType: 'image/jpeg',
      capturedAt: advanceClock(1),
      ownerId: incident.id,
    });
  }
  const event = describeIncidentEvent({ incident, device });
  if (!event) return;
  const { type, detail } = event;
  await insertHistoryEvent(visit, {
    type,
    actor: accounts.technician,
    at: incident.recordedAt,
    text: detail.text,
  });
}

/** @param {import('./visit.js').Visit} visit */
export async function recordIncidents(visit, { incidents = [] }) {
  for (const incident of incidents) await recordIncident(visit, incident);
}
