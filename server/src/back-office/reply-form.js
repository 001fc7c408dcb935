import multer from 'multer';
import { z } from 'zod';
import { MAX_MESSAGE_PHOTO_COUNT } from '../../domain/conversation.js';
import { LIMITS } from '../../domain/limits.js';
import { AppError } from '../infrastructure/errors.js';
import { createRequiredTextSchema, createTextSchema, MAX_COMMENT_LENGTH } from './form-schemas.js';
import { createUploadParser } from './forms.js';
import { readRings } from './rings.js';

const UPLOAD_ERROR_CODES = ['LIMIT_FILE_SIZE', 'LIMIT_UNEXPECTED_FILE'];
const UPLOAD_RING_PREFIX = 'upload-';

const parseMultipartForm = multer({
  limits: { fileSize: LIMITS.mediaBytes, fields: 100 },
  // A signed-out post keeps its typed text for after the sign-in, and none of its files.
  fileFilter: (request, _file, callback) => callback(null, Boolean(request.res.locals.account)),
}).array('photos', MAX_MESSAGE_PHOTO_COUNT);

export const parseReplyUpload = createUploadParser(parseMultipartForm, UPLOAD_ERROR_CODES);

/** A page has one form for each question, and field names double as element ids. */
export function getReplyFieldName(questionId) {
  return `reply:${questionId}`;
}

const exampleSchema = createRequiredTextSchema(LIMITS.questionLength, 'Type the question.');
const createChoiceSchema = (message) => z.string(message).min(1, message);

const LESSON_SCHEMAS = {
  passage: z
    .object({ example: exampleSchema, passage: createChoiceSchema('Choose a passage.') })
    .transform(({ example, passage }) => {
      const [sectionId, ...words] = passage.split(' ');
      return { question: example, sectionId, excerpt: words.join(' ') };
    }),
  reply: z
    .object({ example: exampleSchema, section: createChoiceSchema('Choose a section.') })
    .transform(({ example, section }) => ({ question: example, sectionId: section })),
};

const optionsSchema = z.object({
  lesson: z.enum(['passage', 'reply']).optional().catch(undefined),
  intent: z.enum(['close']).optional().catch(undefined),
  seenMessageCount: z.coerce.number().int().min(0).catch(0),
});

/** Returns the `reply` argument of `replyToQuestion`. */
export function readReplyForm({ body, files = [], params }, response) {
  if (response.locals.isUploadRejected) {
    const limits = { count: MAX_MESSAGE_PHOTO_COUNT, megabytes: LIMITS.mediaBytes / 2 ** 20 };
    throw new AppError('reply_photos_rejected', limits);
  }
  const { lesson: lessonType, intent, seenMessageCount } = optionsSchema.parse(body);
  const rings = readRings(body);
  const hasPhotos = files.length + rings.length > 0;
  const isTextOptional = lessonType ? lessonType === 'passage' : intent === 'close' && !hasPhotos;
  const fieldName = getReplyFieldName(params.questionId);
  const textSchema = isTextOptional
    ? createTextSchema(MAX_COMMENT_LENGTH)
    : createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Type a reply first.');
  const { [fieldName]: text } = z.object({ [fieldName]: textSchema }).parse(body);

  return {
    text,
    seenMessageCount,
    isClosing: intent === 'close',
    rings: rings.filter(({ mediaId }) => z.guid().safeParse(mediaId).success),
    photos: files.map(({ buffer }, index) => {
      const ring = rings.find(({ mediaId }) => mediaId === `${UPLOAD_RING_PREFIX}${index}`);
      return { content: buffer, ring: ring && { x: ring.x, y: ring.y } };
    }),
    lesson: lessonType ? { ...LESSON_SCHEMAS[lessonType].parse(body), newText: text } : null,
  };
}
