import { randomUUID } from 'node:crypto';
import { readFieldValue } from './office-client.js';

export const getReviewPath = ({ installId }) => `/installs/${installId}/review`;

/** Opens the review page, and returns a function that posts its decision form. */
export async function openReview(office, scenario) {
  const path = getReviewPath(scenario);
  const submittedAt = readFieldValue(await office.readPage(path), 'submittedAt');
  return (fields) => office.postForm(path, { submittedAt, ...fields });
}

export async function postDecision(office, scenario, fields) {
  return (await openReview(office, scenario))(fields);
}

/** Returns the form fields of one flag. */
export function getFlagFields(
  { deviceId },
  stepId,
  { comment = 'Redo this', reasonId, rings } = {},
) {
  const key = `${deviceId}:${stepId}`;
  return {
    [`flag:${key}`]: comment,
    [`reason:${key}`]: reasonId ?? '',
    [`rings:${key}`]: JSON.stringify(rings ?? []),
  };
}

/** Opens the review page, and returns a function that presses its "Looks good". */
export async function openClearance(office, { installId, deviceId }) {
  const html = await office.readPage(getReviewPath({ installId }));
  const fingerprint = readFieldValue(html, 'fingerprint') ?? '';
  return () => office.postForm(`/installs/${installId}/clearances`, { deviceId, fingerprint });
}

export async function clearDevice(office, scenario) {
  return (await openClearance(office, scenario))();
}

/** Sends the heartbeat of an open review page, and returns a function that closes the page. */
export async function reportPresence(office, { installId }) {
  const token = readFieldValue(await office.readPage('/reviews'), '_csrf');
  const path = `/office/installs/${installId}/presence/${randomUUID()}`;
  await office.agent.put(path).set('X-CSRF-Token', token).expect(200);
  return () => office.agent.delete(path).set('X-CSRF-Token', token).expect(204);
}

export function replyToFlag({ installId, phone }, flagId, fields) {
  const reply = {
    id: randomUUID(),
    text: 'That is a reflection',
    createdAt: new Date().toISOString(),
  };
  return phone
    .send('post', `/installs/${installId}/flags/${flagId}/messages`)
    .send({ ...reply, ...fields });
}
