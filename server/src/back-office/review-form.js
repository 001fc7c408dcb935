import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema, MAX_COMMENT_LENGTH } from './forms.js';

const FLAG_FIELD_NAME = /^flag:([^:]+):(.+)$/;

const optionalCommentSchema = createOptionalTextSchema(MAX_COMMENT_LENGTH);
const adviceSchema = createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Say what needs attention.');

const decisionSchema = z
  .object({
    decision: z.enum(['approve', 'return']),
    submittedAt: z.iso.datetime(),
    comment: optionalCommentSchema,
  })
  .refine(({ decision, comment }) => decision === 'approve' || comment !== null, {
    path: ['comment'],
    message: 'Tell the technician why you are returning it.',
  });

export function getFlagFieldName(deviceId, stepId) {
  return `flag:${deviceId}:${stepId}`;
}

function parseFlags(body, commentSchema) {
  const fields = Object.entries(body).filter(([name]) => FLAG_FIELD_NAME.test(name));
  const comments = z.record(z.string(), commentSchema).parse(Object.fromEntries(fields));
  return Object.entries(comments)
    .filter(([, comment]) => comment !== null)
    .map(([name, comment]) => {
      const [, deviceId, stepId] = FLAG_FIELD_NAME.exec(name);
      return { deviceId, stepId, comment };
    });
}

/** Parses the decision form, in which every step with a comment is a flag. */
export function parseDecisionForm(body) {
  return { ...decisionSchema.parse(body), flags: parseFlags(body, optionalCommentSchema) };
}

/** A cleared checkbox is not posted, so the form also says whether it had one. */
export function isFollowUpDeclined({ isFollowUpOffered, hasFollowUp }) {
  return Boolean(isFollowUpOffered) && !hasFollowUp;
}

/** Parses the form of one step, on an install in progress. */
export function parseAdviceForm(body) {
  const [flag] = z.tuple([z.any()]).parse(parseFlags(body, adviceSchema));
  return flag;
}

function getStepLabelsByFieldName(devices) {
  return new Map(
    devices.flatMap(({ device, steps }) =>
      steps.map(({ step }) => [
        getFlagFieldName(device.id, step.id),
        `${device.label} · ${step.label}`,
      ]),
    ),
  );
}

/** Returns a field for each typed flag whose step is not among `pageDevices`. */
export function getOtherFlagFields(values, devices, pageDevices) {
  const labels = getStepLabelsByFieldName(devices);
  const pageLabels = getStepLabelsByFieldName(pageDevices);
  return Object.keys(values)
    .filter((name) => FLAG_FIELD_NAME.test(name) && values[name] && !pageLabels.has(name))
    .map((name) => ({
      name,
      label: labels.get(name) ?? 'A step that is no longer in this install',
    }));
}

/** Returns the comments typed into a rejected form, for a page that no longer has their fields. */
export function getTypedComments(values) {
  return Object.entries(values)
    .filter(([name, text]) => text && (name === 'comment' || FLAG_FIELD_NAME.test(name)))
    .map(([, text]) => text);
}
