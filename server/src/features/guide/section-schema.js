import { z } from 'zod';
import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { LIMITS } from '../../../domain/limits.js';

export const MAX_ID_LENGTH = 64;
export const MAX_TITLE_LENGTH = 120;
export const MAX_CHAPTER_LENGTH = 80;
export const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(ID_PATTERN, 'Expected lower-case letters and digits joined by hyphens');
export const createTextSchema = (maxLength) => z.string().trim().min(1).max(maxLength);
const equipmentTypesSchema = z.array(z.enum(EQUIPMENT_TYPES));

const passageExamplesSchema = z.strictObject({
  passage: z.string().trim().min(1),
  questions: z.array(createTextSchema(LIMITS.questionLength)).min(1),
});

/** The front matter of a file that is one section. */
export const frontMatterSchema = z.strictObject({
  id: idSchema,
  title: createTextSchema(MAX_TITLE_LENGTH),
  chapter: createTextSchema(MAX_CHAPTER_LENGTH),
  equipmentTypes: equipmentTypesSchema.optional(),
  chapterEquipmentTypes: equipmentTypesSchema.optional(),
  examples: z.array(passageExamplesSchema).optional(),
});

/** The front matter of any other document applies to all of its sections. Other keys are ignored. */
export const documentFieldsSchema = z.object({ equipmentTypes: equipmentTypesSchema.optional() });
