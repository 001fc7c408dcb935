import { listUnheardDevices } from '../../domain/check-ins.js';
import { isInstallApproved } from '../../domain/install-status.js';
import { formatAnswer } from '../../domain/read-back.js';
import { describeReadBackChange } from '../infrastructure/labels.js';
import { formatElapsedTime } from './view-helpers.js';

const WARNING = { type: 'warning', icon: 'circle-exclamation', tone: 'warning' };
const DAMAGE = { type: 'damage', icon: 'file-circle-exclamation', tone: 'error' };
const REPLY = { type: 'reply', icon: 'reply', tone: 'primary' };
const SIGNING_CHANGE = { type: 'signing_change', icon: 'signature', tone: 'warning' };
const UNHEARD = { type: 'unheard', icon: 'link-slash', tone: 'warning' };

/** More than this many share one row, because a dead gateway silences the whole site. */
const MAX_UNHEARD_ROW_COUNT = 3;

function listStepExceptions({ device }, { step, value, warnings, photoIds }, context) {
  const target = { device, step, subject: device.label };
  const isDamaged = photoIds?.some((id) => context.damagedPhotoIds.has(id));
  const answer = step.kind === 'setpoint' ? ` ${formatAnswer(step, value)}` : '';
  return [
    ...(isDamaged ? [{ ...target, ...DAMAGE, summary: 'A photo is damaged' }] : []),
    ...warnings.map(({ message }) => ({
      ...target,
      ...WARNING,
      summary: `${step.label}${answer}`,
      detail: message,
    })),
    ...context.answeredAdvice
      .filter(({ deviceId, stepId }) => deviceId === device.id && stepId === step.id)
      .map(({ comment, messages }) => ({
        ...target,
        ...REPLY,
        summary: 'Reply to advice',
        detail: comment,
        note: messages.map(({ text }) => `“${text}”`).join('\n'),
      })),
  ];
}

/** After approval, a silence is the platform's concern and not the install's. */
function listUnheardExceptions({ bundle, evaluation }, checkIns) {
  if (isInstallApproved(bundle.install.status)) return [];
  const devices = evaluation.devices.map(({ device }) => device);
  const exceptions = listUnheardDevices(checkIns, devices).map(({ device, heardAt }) => ({
    ...UNHEARD,
    device,
    subject: device.label,
    summary: heardAt ? `Last heard ${formatElapsedTime(heardAt)} ago` : 'Not heard from yet',
    detail: 'It is commissioned, but your platform doesn’t hear it.',
  }));
  if (exceptions.length <= MAX_UNHEARD_ROW_COUNT) return exceptions;
  const subject = `${exceptions.length} of ${devices.length} devices`;
  const detail = exceptions.map(({ device }) => device.label).join(', ');
  return [{ ...UNHEARD, subject, summary: 'Not heard from', detail }];
}

/**
 * Lists what a reviewer should look at first: the visit's exceptions, and then devices that are not
 * heard from, damaged photos, warnings, replies to advice, and changes since signing.
 * @param {Awaited<ReturnType<import('./install-view.js').loadInstallView>>} view
 */
export function listReviewExceptions(view, { changesSinceSigning, answeredAdvice, checkIns }) {
  const damagedPhotos = view.bundle.photos.filter(({ isDamaged }) => isDamaged);
  const context = { damagedPhotoIds: new Set(damagedPhotos.map(({ id }) => id)), answeredAdvice };
  const stepExceptions = view.devices
    .filter(({ notInstalled }) => !notInstalled)
    .flatMap((evaluation) =>
      evaluation.steps.flatMap((step) => listStepExceptions(evaluation, step, context)),
    );
  const signingException = {
    ...SIGNING_CHANGE,
    subject: 'Manager sign-off',
    summary: 'Changed after signing',
    detail: changesSinceSigning.map(describeReadBackChange).join('\n'),
    href: '#signature',
  };
  return [
    ...view.exceptions,
    ...listUnheardExceptions(view, checkIns),
    ...stepExceptions,
    ...(changesSinceSigning.length > 0 ? [signingException] : []),
  ];
}
