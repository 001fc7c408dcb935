import { assertStepInvariants } from '../invariants/continuous.js';
import { CONVERSATION_STEPS } from './conversations.js';
import { DEVICE_STEPS } from './devices.js';
import { ENVIRONMENT_STEPS } from './environment.js';
import { INCIDENT_STEPS } from './incidents.js';
import { NOTICE_STEPS } from './notices.js';
import { OFFICE_STEPS } from './office.js';
import { SERVER_FILE_STEPS } from './serverFiles.js';
import { SIGN_OFF_STEPS } from './signOff.js';
import { STORAGE_STEPS } from './storage.js';

const BASIC_STEPS = {
  ...DEVICE_STEPS,
  ...SIGN_OFF_STEPS,
  ...CONVERSATION_STEPS,
  ...STORAGE_STEPS,
  ...INCIDENT_STEPS,
  ...NOTICE_STEPS,
  ...OFFICE_STEPS,
  ...SERVER_FILE_STEPS,
  ...ENVIRONMENT_STEPS,
};

/** Returns a step that runs steps with one choice. A name after `other:` runs on the other phone. */
const createSequence = (names) => async (scope, choice) => {
  const otherPhone = scope.context.phones.find((phone) => phone !== scope.phone);
  for (const name of names) {
    const phone = name.startsWith('other:') ? otherPhone : scope.phone;
    await runStep({ ...scope, phone }, name.replace('other:', ''), choice);
  }
};

/** By name: `[weight, step names]`. Random steps seldom produce these sequences. */
const SEQUENCES = {
  sync: [6, ['recoverEnvironment', 'returnToForeground', 'deliverAll']],
  review: [2, ['recoverEnvironment', 'finishInstall', 'duplicateWrites', 'reviewInstall']],
  replyAfterReturn: [1, ['review', 'sync', 'replyToFlag']],
  fixAfterReturn: [1, ['addPhoto', 'review', 'sync', 'fixFlaggedStep']],
  editDeletedDevice: [
    1,
    [
      'addDevice',
      'sync',
      'other:sync',
      'other:deleteDevice',
      'other:sync',
      'editAddedDevice',
      'checkPull',
    ],
  ],
  truncateNewPhoto: [1, ['addPhoto', 'truncateUpload']],
  deleteOnFullDisk: [
    1,
    ['addPhoto', 'fillDisk', 'deletePhoto', 'recoverEnvironment', 'editAnswer', 'relaunch'],
  ],
  damageNewPhoto: [1, ['addPhoto', 'sync', 'damageImage', 'other:sync']],
  restoreAfterWork: [2, ['editAnswer', 'addPhoto', 'sync', 'restoreBackup', 'cleanUpFiles']],
  pullAfterRestore: [1, ['addPhoto', 'sync', 'restoreBackup', 'checkPull']],
  restoreAfterReassignment: [
    1,
    ['editAnswer', 'addPhoto', 'reassignInstall', 'createBackup', 'sync', 'restoreBackup', 'sync'],
  ],
  editNoteOnBoth: [1, ['reportFinding', 'sync', 'other:sync', 'editNote', 'other:editNote']],
  answerOnBoth: [5, ['editAnswer', 'other:editAnswer']],
  renameOnBoth: [1, ['renameDevice', 'other:renameDevice']],
  signOnBoth: [1, ['signInstall', 'other:signInstall']],
  answerAcrossReassignment: [
    2,
    ['reassignInstall', 'other:editAnswer', 'other:sync', 'editAnswer', 'sync'],
  ],
  repeatRejectedSubmit: [
    1,
    [
      'finishInstall',
      'other:addDevice',
      'other:sync',
      'duplicateWrites',
      'other:deleteDevice',
      'other:sync',
      'deliverLateRequests',
    ],
  ],
  deleteAcrossReassignment: [1, ['addPhoto', 'sync', 'deletePhoto', 'reassignInstall', 'sync']],
  sendAfterGracePeriod: [1, ['editAnswer', 'reassignInstall', 'endGracePeriod', 'sync']],
  submitOnBoth: [
    1,
    [
      'finishInstall',
      'cancelSubmit',
      'sync',
      'other:sync',
      'other:submitInstall',
      'submitInstall',
      'sync',
      'reviewInstall',
      'other:sync',
    ],
  ],
};

export const STEPS = {
  ...BASIC_STEPS,
  ...Object.fromEntries(
    Object.entries(SEQUENCES).map(([name, [weight, names]]) => [
      name,
      [weight, createSequence(names)],
    ]),
  ),
};

export async function runStep(scope, name, choice) {
  const { context } = scope;
  const [, step] = STEPS[name];
  await step(scope, choice);
  for (const phone of context.phones) await phone.waitUntilRunning();
  await assertStepInvariants(context);

  for (const model of context.models.filter(({ isUnderReview }) => isUnderReview)) {
    const isShown = (phone) => phone.getInstall(model.installId)?.status === 'submitted';
    model.isReviewKnownToPhone ||= context.phones.some(isShown);
  }
}
