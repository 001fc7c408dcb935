import { saveSignature } from '@store/thunks';

import { SAMPLE_INSTALLS } from '../../seed/installs';
import { UNUSED_SERIALS } from '../../seed/serials';
import { saveManagerName } from '../../thunks';
import { getInstant } from '../sampleData';

/** Answers a device of the reference site as the sample does, and leaves it not commissioned. */
export async function completeDevice(app, label, serial) {
  const { devices } = SAMPLE_INSTALLS.reference;
  const index = devices.findIndex((device) => device.label === label);
  const { equipmentType, answers, photos } = devices[index];
  const serialStep = app.bundle.steps.find(
    (step) => step.isSerial && step.equipmentType === equipmentType,
  );
  for (const [stepId, photoIds] of Object.entries(photos)) {
    for (const photoId of photoIds) await app.addPhoto(label, stepId, photoId);
  }
  await app.saveAnswers(label, {
    [serialStep.id]: serial ?? UNUSED_SERIALS[equipmentType][index],
    ...answers,
  });
}

export async function signInstall(app) {
  const { installId, bundle } = app;
  await app.dispatch(saveManagerName({ installId, managerName: bundle.install.site.contactName }));
  await app.dispatch(saveSignature({ installId, base64Png: app.content.signatureBase64 }));
}

/** Flags a step from the back office. `kind` is `return` or `advice`. */
export function addFlag(app, { label, stepId, kind, comment }) {
  const deviceId = app.getDevice(label).id;
  return app.changeInOffice(({ flags }) => {
    const id = crypto.randomUUID();
    flags.push({ id, deviceId, stepId, kind, comment, createdAt: getInstant(5) });
  });
}
