import { randomUUID } from 'node:crypto';
import { evaluateInstall } from '../../../domain/evaluation.js';
import { parseIdentifier } from '../../../domain/identifier.js';
import { findInstallWriteError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordDeviceChanges } from '../change-feed/recording-queries.js';
import {
  bindSerial,
  findSerialHolder,
  markCommissionFailed,
} from '../devices/commission-queries.js';
import { findDevice, findDeviceState } from '../devices/queries.js';
import { withdrawRequestedIncidents } from '../incidents/queries.js';
import { assertNotCancelled } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { deleteIdempotencyKey } from '../installs/write-queries.js';
import { withInstallWrite } from '../installs/write.js';
import { lockRegistrySerial } from '../registry/queries.js';

async function getDeviceEvaluation(client, installId, deviceId) {
  const { allDevices } = evaluateInstall(await getBundle(client, installId));
  return allDevices.find(({ device }) => device.id === deviceId);
}

/** Unlike `evaluation.serial`, this is also set when another device has the same serial. */
function getAnsweredSerial(evaluation) {
  const serialStep = evaluation.steps.find(({ step }) => step.isSerial);
  return serialStep?.value ? parseIdentifier(serialStep.value, serialStep.step.pattern) : null;
}

async function findBindingError({ client, install }, { device, commissionBlockers }, serial) {
  if (commissionBlockers.length > 0) {
    const stepIds = commissionBlockers.map(({ step }) => step.id);
    return new AppError('device_incomplete', { serial, stepIds });
  }
  const entry = await lockRegistrySerial(client, serial);
  if (!entry) {
    return new AppError('serial_unknown', { serial });
  }
  const { equipmentType } = device;
  if (entry.equipmentType !== equipmentType) {
    const registeredType = entry.equipmentType;
    return new AppError('serial_wrong_type', { serial, registeredType, equipmentType });
  }
  if (entry.isFaulty) {
    return new AppError('serial_faulty', { serial });
  }
  const holder = await findSerialHolder(client, serial);
  if (!holder) {
    return null;
  }
  // Another technician's sites are not disclosed.
  const { technicianId, ...serialHolder } = holder;
  const isOwnSite = technicianId === install.technicianId;
  return new AppError('serial_already_bound', isOwnSite ? { serial, serialHolder } : { serial });
}

/** Binds the serial, or stores and returns the rejection. */
async function attemptBinding({ client, install, markEdited }, deviceId, serial) {
  const installId = install.id;
  const state = await findDeviceState(client, installId, deviceId);
  if (!state) {
    throw new AppError('device_not_found', { deviceId });
  }
  if (state.isRemoved || state.serial === serial) {
    return null;
  }
  assertNoError(findInstallWriteError(install));
  assertNotCancelled(install);
  // A phone that asked with a question has no Undo, and commissions the device instead.
  await withdrawRequestedIncidents(client, installId, deviceId);
  const evaluation = await getDeviceEvaluation(client, installId, deviceId);
  if (evaluation.notInstalled) {
    throw new AppError('device_not_installed', { serial, revision: install.revision });
  }
  if (getAnsweredSerial(evaluation) !== serial) {
    throw new AppError('serial_changed', { serial, revision: install.revision });
  }

  const rejection = await findBindingError({ client, install }, evaluation, serial);
  if (rejection) {
    await markCommissionFailed(client, { installId, deviceId, error: rejection });
  } else {
    await bindSerial(client, { installId, deviceId, serial, platformDeviceId: randomUUID() });
    await recordDeviceChanges(client, installId, [deviceId]);
  }
  await markEdited();
  return rejection;
}

/**
 * Commissions the device with `serial`, which must still be its answer. A rejection is committed
 * as the device's state before it is thrown, and a retry of the same item is evaluated again.
 */
export async function commissionDevice(context, requestContext, { deviceId, serial }) {
  const { installId, itemId } = requestContext;
  const { revision, device, error } = await withInstallWrite(
    context,
    requestContext,
    async (write) => {
      const rejection = write.isReplay ? null : await attemptBinding(write, deviceId, serial);
      if (rejection) {
        await deleteIdempotencyKey(write.client, installId, itemId);
        return { error: rejection };
      }
      return { device: await findDevice(write.client, installId, deviceId) };
    },
  );
  if (error) {
    throw new AppError(error.code, { ...error.details, revision });
  }
  return { revision, device };
}
