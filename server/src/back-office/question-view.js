import { hasMessageContent, isWithdrawn } from '../../domain/conversation.js';
import { formatAnswer } from '../../domain/read-back.js';
import { getBundle } from '../features/installs/bundle.js';
import { getFingerprint } from '../infrastructure/fingerprint.js';
import { getReplyFieldName } from './reply-form.js';
import { formatElapsedTime } from './view-helpers.js';

export function getQuestionChip(question) {
  if (isWithdrawn(question)) return { label: 'Withdrawn', icon: 'rotate-left', tone: 'neutral' };
  if (question.closedAt) return { label: 'Closed', icon: 'check-double', tone: 'neutral' };
  if (question.status === 'replied') return { label: 'Replied', icon: 'check', tone: 'success' };
  const lastReplyIndex = question.messages?.findLastIndex(({ isFromTeam }) => isFromTeam) ?? -1;
  const { createdAt } = lastReplyIndex === -1 ? question : question.messages[lastReplyIndex + 1];
  return { label: `Open for ${formatElapsedTime(createdAt)}`, icon: 'clock', tone: 'warning' };
}

function describeQuestion(question, bundle) {
  const step = bundle.steps.find(({ id }) => id === question.stepId);
  const isOfStep = ({ deviceId, stepId }) => deviceId === question.deviceId && stepId === step?.id;
  const stepPhotos = bundle.photos.filter(isOfStep);
  const value = step?.kind === 'photo' ? stepPhotos.length : bundle.answers.find(isOfStep)?.value;
  const mediaIds = [...bundle.photos, ...bundle.attachments].map(({ id }) => id);
  const details = {
    ...question,
    chip: getQuestionChip(question),
    messages: question.messages.map((message) => ({
      ...message,
      hasContent: hasMessageContent(message),
    })),
    currentAnswer: step && formatAnswer(step, value ?? null),
    // On other steps, the device's photos show the wiring that the question is about.
    photos:
      stepPhotos.length > 0
        ? stepPhotos
        : bundle.photos.filter(({ deviceId }) => deviceId === question.deviceId),
    areStepPhotos: stepPhotos.length > 0,
    storedPhotoIds: [question, ...question.messages]
      .flatMap(({ photoIds }) => photoIds)
      .filter((id) => mediaIds.includes(id)),
  };
  return {
    ...details,
    install: bundle.install,
    step,
    url: `/office/questions/${question.installId}/${question.id}`,
    replyFieldName: getReplyFieldName(question.id),
    version: getFingerprint(details),
  };
}

/** Adds the install, the step, and the step's current answer and photos to each question. */
export async function describeQuestions(pool, questions) {
  const bundlesById = new Map();
  for (const installId of new Set(questions.map((question) => question.installId))) {
    bundlesById.set(installId, await getBundle(pool, installId));
  }
  return questions.map((question) =>
    describeQuestion(question, bundlesById.get(question.installId)),
  );
}
