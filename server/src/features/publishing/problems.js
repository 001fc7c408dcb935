import { z } from 'zod';
import { formatCount } from '../../infrastructure/text-format.js';

/**
 * @typedef {object} Problem
 * @property {string} file
 * @property {string} [field] A path such as `steps[3].min`, a front matter key or a line number.
 * @property {string} message
 */

export function formatProblem({ file, field, message }) {
  return [file, field, message].filter(Boolean).join(': ');
}

/** Rejects a publication. Its message lists every problem, one per line. */
export class ContentError extends Error {
  /** @param {Problem[]} problems */
  constructor(problems) {
    const count = formatCount(problems.length, 'problem');
    super([`Found ${count}. Nothing was published.`, ...problems.map(formatProblem)].join('\n'));
    this.name = 'ContentError';
    this.problems = problems;
  }
}

/**
 * @param {Problem[]} problems
 * @throws {ContentError} when there is at least one
 */
export function assertNoProblems(problems) {
  if (problems.length > 0) throw new ContentError(problems);
}

/** Converts a failed zod parse to `{ field, message }` entries under `parentPath`. */
export function getSchemaProblems(zodError, parentPath = []) {
  return zodError.issues.map(({ path, message }) => ({
    field: z.core.toDotPath([...parentPath, ...path]),
    message,
  }));
}
