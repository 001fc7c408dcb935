import { z } from 'zod';
import { MAX_MESSAGE_PHOTO_COUNT } from '../../domain/conversation.js';
import { createJsonSchema, createOptionalTextSchema, MAX_COMMENT_LENGTH } from './form-schemas.js';
import { ringSchema } from './rings.js';

// A flag is three fields, `flag:<key>`, `reason:<key>` and `rings:<key>`. See `getFlagKey`.
const FLAG_FIELD_NAME = /^flag:(([^:]+):(.+))$/;

const commentSchema = createOptionalTextSchema(MAX_COMMENT_LENGTH);
const reasonIdSchema = z.guid().nullable().catch(null);
const ringsSchema = createJsonSchema(z.array(ringSchema).max(MAX_MESSAGE_PHOTO_COUNT)).catch([]);

const decisionSchema = z.object({
  decision: z.enum(['approve', 'return', 'approve-and-next', 'return-and-next']),
  submittedAt: z.iso.datetime(),
  comment: commentSchema,
});

export const getFlagKey = (deviceId, stepId) => `${deviceId}:${stepId}`;

export const getFlagLabel = (device, step) => `${device.label} · ${step.label}`;

/** Returns which saved reasons a step is offered. */
export const getFlagScope = (step) => (step.kind === 'photo' ? 'photo' : 'answer');

/** Names the browser's copy of a reviewer's unsent form. */
export const getDraftKey = (accountId, installId) => `${accountId}:${installId}`;

function readFlagFields(values) {
  return Object.keys(values)
    .map((name) => FLAG_FIELD_NAME.exec(name))
    .filter(Boolean)
    .map(([name, key, deviceId, stepId]) => ({
      name,
      key,
      deviceId,
      stepId,
      reasonId: reasonIdSchema.parse(values[`reason:${key}`]),
      rings: ringsSchema.parse(values[`rings:${key}`]),
    }));
}

/** @returns {import('../features/reviews/flags.js').Flag[]} */
export function parseFlags(body) {
  const fields = readFlagFields(body);
  const requiredSchema = commentSchema.refine(
    Boolean,
    'Say what needs attention, or remove the flag.',
  );
  const comments = z
    .record(z.string(), requiredSchema)
    .parse(Object.fromEntries(fields.map(({ name }) => [name, body[name]])));
  return fields.map(({ name, key: _key, ...flag }) => ({ ...flag, comment: comments[name] }));
}

export function parseComment(body) {
  return decisionSchema.pick({ comment: true }).parse(body).comment;
}

export function parseDecisionForm(body) {
  const { decision, ...fields } = decisionSchema.parse(body);
  return {
    ...fields,
    flags: parseFlags(body),
    isReturn: decision.startsWith('return'),
    opensNext: decision.endsWith('-and-next'),
  };
}

/** A cleared checkbox is not posted, so the form also says whether it had one. */
export function isFollowUpDeclined({ isFollowUpOffered, hasFollowUp }) {
  return Boolean(isFollowUpOffered) && !hasFollowUp;
}

/** Returns the flags of a rejected post for their editors, without the rings of deleted photos. */
export function listTypedFlags(values, devices) {
  return readFlagFields(values).map(({ deviceId, stepId, rings, ...flag }) => {
    const { device, steps = [] } = devices.find((entry) => entry.device.id === deviceId) ?? {};
    const { step, photoIds = [] } = steps.find((entry) => entry.step.id === stepId) ?? {};
    return {
      ...flag,
      label: step ? getFlagLabel(device, step) : 'A step that is no longer in this install',
      scope: step ? getFlagScope(step) : 'answer',
      rings: rings.filter(({ mediaId }) => photoIds.includes(mediaId)),
    };
  });
}
