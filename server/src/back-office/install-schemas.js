import { z } from 'zod';
import { EQUIPMENT_TYPES } from '../../domain/equipment.js';
import { LIMITS } from '../../domain/limits.js';
import { planDevices } from '../features/scheduling/planned-devices.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_COMMENT_LENGTH,
  splitLines,
} from './form-schemas.js';

const COUNT_MESSAGE = `Enter a number from 0 to ${LIMITS.devicesPerInstall}.`;

const countSchema = z.coerce
  .number(COUNT_MESSAGE)
  .int(COUNT_MESSAGE)
  .min(0, COUNT_MESSAGE)
  .max(LIMITS.devicesPerInstall, COUNT_MESSAGE)
  .default(0);

const labelsSchema = createTextSchema(LIMITS.devicesPerInstall * LIMITS.deviceLabelLength)
  .transform(splitLines)
  .refine(
    (labels) => labels.every((label) => label.length <= LIMITS.deviceLabelLength),
    `Keep each name to ${LIMITS.deviceLabelLength} characters.`,
  );

export const scheduleSchema = z.object({
  scheduledDate: z.iso.date('Enter a date.').startsWith('20', 'Enter a year from 2000 to 2099.'),
});

export const technicianSchema = z.object({
  technicianId: z.union(
    [z.guid(), z.literal('none').transform(() => null)],
    'Choose a technician.',
  ),
});

export const cancellationSchema = z.object({
  reason: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Say why it is cancelled.'),
});

export const deviceSchema = z.object({
  equipmentType: z.enum(EQUIPMENT_TYPES, 'Choose a type.'),
  label: createRequiredTextSchema(LIMITS.deviceLabelLength, 'Enter a name for the device.'),
});

export const removalSchema = z.object({
  reason: createRequiredTextSchema(MAX_COMMENT_LENGTH, 'Say why the device is being removed.'),
});

export const installSchema = z
  .object({
    ...technicianSchema.shape,
    ...scheduleSchema.shape,
    ...Object.fromEntries(
      EQUIPMENT_TYPES.flatMap((equipmentType) => [
        [`${equipmentType}Count`, countSchema],
        [`${equipmentType}Labels`, labelsSchema],
      ]),
    ),
  })
  .transform(({ technicianId, scheduledDate, ...fields }) => ({
    technicianId,
    scheduledDate,
    devices: EQUIPMENT_TYPES.flatMap((equipmentType) =>
      planDevices(equipmentType, fields[`${equipmentType}Count`], fields[`${equipmentType}Labels`]),
    ),
  }));
