import { z } from 'zod';

export const MAX_SEARCH_LENGTH = 120;

const cursorSchema = z
  .string()
  .transform((text) => Buffer.from(text, 'base64url').toString().split('\0'))
  .optional()
  .catch(undefined);

const listQuerySchema = z.object({
  search: z
    .string()
    .transform((text) => text.replaceAll('\0', '').trim().slice(0, MAX_SEARCH_LENGTH))
    .catch(''),
  after: cursorSchema,
  before: cursorSchema,
});

/** A missing, empty or malformed filter is `null`. */
export const createFilterSchema = (schema) => schema.nullable().catch(null);

function encodeParameter(value) {
  return Array.isArray(value) ? Buffer.from(value.join('\0')).toString('base64url') : value;
}

/**
 * Parses a list page's search, cursor and filters. The view gets them too, with `getListUrl(changes)`,
 * which returns the list's first page with some parameters changed.
 * @param {Record<string, z.ZodType>} [filterSchemas]
 */
export function readListQuery(request, response, filterSchemas = {}) {
  const query = listQuerySchema.extend(filterSchemas).parse(request.query);
  const { search, after, before, ...filters } = query;

  function getListUrl(changes) {
    const parameters = Object.entries({ search, ...filters, ...changes })
      .filter(([, value]) => value)
      .map(([name, value]) => [name, encodeParameter(value)]);
    return `?${new URLSearchParams(parameters)}`;
  }

  Object.assign(response.locals, { search, filters, getListUrl });
  return { search, after, before, ...filters };
}
