import { z } from 'zod';
import { CHECK_OUTCOMES } from '../../../domain/checks.js';
import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { LIMITS } from '../../../domain/limits.js';
import { COMMISSION_STEP_ID } from '../../../domain/steps.js';
import { WIRE_COLORS } from '../../../domain/wiring.js';
import { createTextSchema, idSchema } from '../guide/section-schema.js';

/** The fields that only one kind of step may set. */
export const FIELDS_BY_KIND = {
  identifier: ['pattern', 'formatHint', 'isSerial'],
  wiring: ['terminals', 'wiringRules'],
  setpoint: ['min', 'max', 'unit', 'standardValue', 'isDifference', 'gapRule'],
  photo: ['minPhotos', 'examplePhoto'],
  choice: ['options', 'isFunctionalCheck', 'outcomes'],
  note: [],
};

const defaultToNull = (schema) => schema.nullable().default(null);

const terminalIdSchema = createTextSchema(8);
const shortTextSchema = createTextSchema(80);
const longTextSchema = createTextSchema(300);

const terminalSchema = z.strictObject({
  id: terminalIdSchema,
  description: shortTextSchema,
  required: z.boolean().default(false),
  usualColor: defaultToNull(z.enum(Object.keys(WIRE_COLORS))),
});

const wiringRuleSchema = z.strictObject({
  terminal: terminalIdSchema,
  needs: terminalIdSchema,
  message: longTextSchema,
  guideSectionId: defaultToNull(idSchema),
});

const gapRuleSchema = z.strictObject({
  stepId: idSchema,
  minGap: z.number().min(0),
  message: longTextSchema,
  guideSectionId: defaultToNull(idSchema),
});

const imageSchema = z.strictObject({
  key: z.string(),
  bytes: z.int(),
  width: z.int(),
  height: z.int(),
});

export const stepSchema = z
  .strictObject({
    id: idSchema.refine(
      (id) => id !== COMMISSION_STEP_ID,
      `"${COMMISSION_STEP_ID}" is reserved for the last page of every device`,
    ),
    equipmentType: z.enum(EQUIPMENT_TYPES),
    order: z.int(),
    kind: z.enum(Object.keys(FIELDS_BY_KIND)),
    prompt: longTextSchema,
    label: shortTextSchema,
    hint: defaultToNull(longTextSchema),
    required: z.boolean(),
    guideSectionId: defaultToNull(idSchema),
    showWhen: defaultToNull(
      z.strictObject({ stepId: idSchema, options: z.array(shortTextSchema).min(1) }),
    ),
    pattern: defaultToNull(longTextSchema),
    formatHint: defaultToNull(shortTextSchema),
    isSerial: z.boolean().default(false),
    min: defaultToNull(z.number()),
    max: defaultToNull(z.number()),
    unit: defaultToNull(createTextSchema(12)),
    standardValue: defaultToNull(z.number()),
    isDifference: z.boolean().default(false),
    gapRule: defaultToNull(gapRuleSchema),
    minPhotos: defaultToNull(z.int().min(1).max(LIMITS.photosPerStep)),
    examplePhoto: defaultToNull(imageSchema),
    options: defaultToNull(z.array(shortTextSchema)),
    isFunctionalCheck: z.boolean().default(false),
    outcomes: defaultToNull(z.record(shortTextSchema, z.enum(CHECK_OUTCOMES))),
    troubleshootingSectionId: defaultToNull(idSchema),
    terminals: z.array(terminalSchema).default([]),
    wiringRules: z.array(wiringRuleSchema).default([]),
    translations: defaultToNull(z.strictObject({ es: z.record(z.string(), longTextSchema) })),
  })
  .transform((step) =>
    step.kind === 'photo' ? { ...step, minPhotos: step.minPhotos ?? 1 } : step,
  );

/** Steps are parsed one by one, so that one malformed step does not hide the others' problems. */
export const templateFileSchema = z.strictObject({ steps: z.array(z.unknown()).min(1) });
