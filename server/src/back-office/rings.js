import { z } from 'zod';

const FIELD_PREFIX = 'ring:';

const fractionSchema = z.coerce.number().min(0).max(1);
const pointSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.tuple([fractionSchema, fractionSchema]));

export const ringSchema = z.object({ mediaId: z.guid(), x: fractionSchema, y: fractionSchema });

/**
 * Reads the rings that `scripts/rings.js` adds to a form, as fields `ring:<media id>` of `x,y`.
 * @returns {import('../../domain/conversation.js').Ring[]}
 */
export function readRings(values) {
  return Object.entries(values)
    .filter(([name]) => name.startsWith(FIELD_PREFIX))
    .flatMap(([name, value]) => {
      const { success, data } = pointSchema.safeParse(value);
      return success ? { mediaId: name.slice(FIELD_PREFIX.length), x: data[0], y: data[1] } : [];
    });
}
