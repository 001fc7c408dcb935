import { formatAnswer } from '../../domain/read-back.js';
import { describeReadBackChange } from '../infrastructure/labels.js';

const WARNING = { type: 'warning', icon: 'circle-exclamation', tone: 'warning' };
const DAMAGE = { type: 'damage', icon: 'file-circle-exclamation', tone: 'error' };
const REPLY = { type: 'reply', icon: 'reply', tone: 'primary' };
const SIGNING_CHANGE = { type: 'signing_change', icon: 'signature', tone: 'warning' };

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

/**
 * Lists what a reviewer should look at first: the visit's exceptions, and then damaged photos,
 * warnings, replies to advice, and changes since signing.
 * @param {Awaited<ReturnType<import('./install-view.js').loadInstallView>>} view
 */
export function listReviewExceptions(view, { changesSinceSigning, answeredAdvice }) {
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
    ...stepExceptions,
    ...(changesSinceSigning.length > 0 ? [signingException] : []),
  ];
}
