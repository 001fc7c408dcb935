import { randomUUID } from 'node:crypto';
import { createAccessToken } from '../../src/features/accounts/access-tokens.js';
import {
  createInstall,
  createOfficeDevice,
  createTestAccount,
  registerSerial,
} from './factories.js';
import { createPhone } from './phone.js';

export const VALID_WIRING = [{ terminal: 'R', color: 'red' }];

/** A new technician, with one assigned install that has one thermostat, and their phone. */
export async function createAssignedInstall({ url, context }) {
  const technician = await createTestAccount(context);
  const accessToken = createAccessToken(context, technician);
  const installId = await createInstall(context, technician.id);
  const deviceId = await createOfficeDevice(context, installId);
  const phone = createPhone({ url, accessToken, installId, deviceId });
  return { technician, accessToken, installId, deviceId, phone };
}

/** The thermostat's answers are valid, with `serial` or a newly registered one. */
export async function createAnsweredInstall(server, serial) {
  const scenario = await createAssignedInstall(server);
  const { phone } = scenario;
  const answeredSerial = serial ?? (await registerSerial(server.context));
  await phone
    .saveAnswers([
      phone.createAnswerItem('serial', answeredSerial),
      phone.createAnswerItem('wiring', VALID_WIRING),
      phone.createAnswerItem('setpoint', { text: '21', unit: '°C' }),
    ])
    .expect(200);
  return { ...scenario, serial: answeredSerial };
}

/** Every submit condition is met. `uploads` is the submit request's body. */
export async function createCompleteInstall(server) {
  const scenario = await createAnsweredInstall(server);
  const { phone, serial } = scenario;
  const [photoId, signatureId] = [randomUUID(), randomUUID()];
  await phone.commission(serial).expect(200);
  await phone.uploadPhoto({ mediaId: photoId }).expect(200);
  await phone.uploadSignature({ mediaId: signatureId }).expect(200);
  return { ...scenario, photoId, signatureId, uploads: { photoIds: [photoId], signatureId } };
}

export async function createSubmittedInstall(server) {
  const scenario = await createCompleteInstall(server);
  await scenario.phone.submit(scenario.uploads).expect(200);
  return scenario;
}

/** Puts a submitted install into the state that a reviewer's return with one flag leaves. */
export async function returnInstall({ pool }, { installId, deviceId }, stepId) {
  await pool.query(
    `WITH flag AS (
       INSERT INTO flags (install_id, device_id, step_id, comment, kind)
       VALUES ($1, $2, $3, 'Redo this step', 'return'))
     UPDATE installs
     SET status = 'returned', review_comment = 'One fix', reviewed_at = now(), revision = revision + 1
     WHERE id = $1`,
    [installId, deviceId, stepId],
  );
}

export async function createReturnedInstall(server, flaggedStepId) {
  const scenario = await createSubmittedInstall(server);
  await returnInstall(server.context, scenario, flaggedStepId);
  return scenario;
}

export async function markDeviceRemoved({ pool }, deviceId) {
  await pool.query(`UPDATE devices SET removed_at = now() WHERE id = $1`, [deviceId]);
}

export async function reassignInstall({ pool }, installId, technicianId) {
  await pool.query(
    `UPDATE installs
     SET former_technician_ids = former_technician_ids || technician_id, technician_id = $2
     WHERE id = $1`,
    [installId, technicianId],
  );
}

export async function deactivateAccount({ pool }, accountId) {
  await pool.query('UPDATE accounts SET is_active = false WHERE id = $1', [accountId]);
}
